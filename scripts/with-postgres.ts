// Runs a command with TEST_DATABASE_URL set: to its own value, or else to a throwaway local PostgreSQL.
import { execFileSync, spawnSync } from 'node:child_process';
import { once } from 'node:events';
import { mkdtempSync, readdirSync, rmSync } from 'node:fs';
import { createServer, type AddressInfo } from 'node:net';
import { tmpdir } from 'node:os';
import path from 'node:path';

const DEBIAN_VERSIONS = '/usr/lib/postgresql';
const isRoot = process.getuid?.() === 0;

function runCommand(databaseUrl: string): void {
  const [command = '', ...args] = process.argv.slice(2);
  const env = { ...process.env, TEST_DATABASE_URL: databaseUrl };
  process.exitCode = spawnSync(command, args, { stdio: 'inherit', env }).status ?? 1;
}

function postgres(program: string, args: string[]): void {
  const folder =
    process.env.PG_BIN ?? path.join(DEBIAN_VERSIONS, readdirSync(DEBIAN_VERSIONS).at(-1) ?? '', 'bin');
  const file = path.join(folder, program);
  // PostgreSQL refuses to run as root.
  const [command, prefix] = isRoot ? ['runuser', ['-u', 'postgres', '--', file]] : [file, []];
  execFileSync(command, [...prefix, ...args], { cwd: tmpdir(), stdio: ['ignore', 'ignore', 'inherit'] });
}

async function freePort(): Promise<number> {
  const probe = createServer().listen(0, '127.0.0.1');
  await once(probe, 'listening');
  const { port } = probe.address() as AddressInfo;
  await once(probe.close(), 'close');
  return port;
}

if (process.env.TEST_DATABASE_URL) {
  runCommand(process.env.TEST_DATABASE_URL);
} else {
  const data = mkdtempSync(path.join(tmpdir(), 'jaw-shop-postgres-'));
  if (isRoot) execFileSync('chown', ['postgres', data]);
  const port = await freePort();
  const options = `-p ${port} -c listen_addresses=127.0.0.1 -c unix_socket_directories='' -c max_connections=300`;
  postgres('initdb', ['-D', data, '-U', 'shop', '-A', 'trust', '-E', 'UTF8', '--locale=C.UTF-8']);
  postgres('pg_ctl', ['-D', data, '-l', path.join(data, 'log'), '-w', '-o', options, 'start']);
  try {
    runCommand(`postgres://shop@127.0.0.1:${port}/postgres`);
  } finally {
    postgres('pg_ctl', ['-D', data, '-m', 'fast', 'stop']);
    rmSync(data, { recursive: true });
  }
}
