#!/usr/bin/env node
import { existsSync } from 'node:fs';
import type { Command } from './commands/command';
import { OperatorError } from './platform/environment';
import { packagePath } from './platform/package-path';

const COMMANDS: Record<string, () => Promise<{ run: Command }>> = {
  demo: () => import('./commands/demo'),
  serve: () => import('./commands/serve'),
  manager: () => import('./commands/manager'),
  import: () => import('./commands/import'),
  plate: () => import('./commands/plate'),
  check: () => import('./commands/check'),
};

const HELP = `Usage: jaw-shop COMMAND

  demo [--lan]              Run the demo shop: embedded database, demo catalog, local mailbox and
                            carriers. --lan opens it to phones on this network. Honours PORT and DATA_DIR.
  serve                     Run the real shop, on PostgreSQL. Several may run at once.
  manager EMAIL [--revoke]  Give an address the manager's role, or take it away.
  import FILE [--dry-run]   Apply an XLSX, XLS or CSV price list, or only read it. Prints its rows and errors
                            as JSON. Without DATABASE_URL it works on the demo's catalog.
  plate PHOTO...            Read chuck markings, and print one JSON line for each photo.
  check                     Try the settings of mail, the bucket and the carriers. It sends and books nothing.

manager, import and check work on the real shop, or with --demo on the demo's data. The real shop's
settings come from the environment and from ./.env.

Example settings: ${packagePath('.env.example')}
Manual:           ${packagePath('docs/operating.md')}`;

function isOperatorsMistake(error: unknown): error is Error {
  const { code } = error as NodeJS.ErrnoException;
  return (
    error instanceof OperatorError || /^(ERR_PARSE_ARGS|EADDR|EACCES|ECONNREFUSED|ENOENT)/.test(code ?? '')
  );
}

const [name = '--help', ...args] = process.argv.slice(2);
const load = Object.hasOwn(COMMANDS, name) ? COMMANDS[name] : undefined;

if ([name, ...args].some((word) => word === '--help' || word === '-h')) {
  console.log(HELP);
} else if (!load) {
  console.error(`Unknown command: ${name}\n\n${HELP}`);
  process.exitCode = 2;
} else {
  try {
    // The demo must never reach the real shop's database, bucket or mail.
    if (name !== 'demo' && !args.includes('--demo') && existsSync('.env')) process.loadEnvFile();
    await (await load()).run(args);
  } catch (error) {
    console.error(isOperatorsMistake(error) ? error.message : error);
    process.exit(1);
  }
}
