import { execFile } from 'node:child_process';
import { promisify } from 'node:util';
import { postgresProgram } from '@/scripts/postgres';

// The same commands as in docs/operating.md.
const run = (program: string, args: string[]) => promisify(execFile)(postgresProgram(program), args);

export const dumpDatabase = (url: string, file: string) =>
  run('pg_dump', ['--format=custom', `--file=${file}`, url]);

export const restoreDatabase = (url: string, file: string) =>
  run('pg_restore', ['--no-owner', '--no-acl', '--single-transaction', `--dbname=${url}`, file]);
