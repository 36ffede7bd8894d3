// Runs a command with TEST_DATABASE_URL set: to its own value, or else to a throwaway local PostgreSQL.
import { spawnSync } from 'node:child_process';
import { startPostgres } from './postgres';

const [command = '', ...args] = process.argv.slice(2);
const postgres = process.env.TEST_DATABASE_URL ? null : await startPostgres();
try {
  const env = { ...process.env, ...(postgres && { TEST_DATABASE_URL: postgres.url }) };
  process.exitCode = spawnSync(command, args, { stdio: 'inherit', env }).status ?? 1;
} finally {
  await postgres?.remove();
}
