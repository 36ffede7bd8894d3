import { execFile } from 'node:child_process';
import { mkdtempSync, readdirSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { promisify } from 'node:util';
import { freePort } from './free-port';

/** A throwaway PostgreSQL on loopback. */
export interface Postgres {
  url: string;
  start(): Promise<void>;
  /** `immediate` ends it as a crash would, so that the next start must recover. */
  stop(mode: 'fast' | 'immediate'): Promise<void>;
  remove(): Promise<void>;
}

const DEBIAN_VERSIONS = '/usr/lib/postgresql';
const isRoot = process.getuid?.() === 0;
const run = promisify(execFile);

/** One of PostgreSQL's programs: in `PG_BIN`, or else where Debian puts them. */
export function postgresProgram(name: string): string {
  const folder =
    process.env.PG_BIN ?? path.join(DEBIAN_VERSIONS, readdirSync(DEBIAN_VERSIONS).at(-1) ?? '', 'bin');
  return path.join(folder, name);
}

async function runAsOwner(program: string, args: string[]): Promise<void> {
  const file = postgresProgram(program);
  // PostgreSQL refuses to run as root.
  const [command, prefix] = isRoot ? ['runuser', ['-u', 'postgres', '--', file]] : [file, []];
  await run(command, [...prefix, ...args], { cwd: tmpdir() });
}

export async function startPostgres(): Promise<Postgres> {
  const data = mkdtempSync(path.join(tmpdir(), 'jaw-shop-postgres-'));
  if (isRoot) await run('chown', ['postgres', data]);
  const port = await freePort();
  const options = `-p ${port} -c listen_addresses=127.0.0.1 -c unix_socket_directories='' -c max_connections=300`;
  const control = (...args: string[]): Promise<void> => runAsOwner('pg_ctl', ['-D', data, '-w', ...args]);
  const postgres: Postgres = {
    url: `postgres://shop@127.0.0.1:${port}/postgres`,
    start: () => control('-l', path.join(data, 'log'), '-o', options, 'start'),
    stop: (mode) => control('-m', mode, 'stop'),
    async remove() {
      await postgres.stop('immediate');
      rmSync(data, { recursive: true });
    },
  };
  await runAsOwner('initdb', [
    '-D',
    data,
    '-U',
    'shop',
    '-A',
    'trust',
    '-E',
    'UTF8',
    '--locale=C.UTF-8',
    '--no-sync',
  ]);
  await postgres.start();
  return postgres;
}
