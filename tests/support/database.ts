import { randomUUID } from 'node:crypto';
import pg from 'pg';

/** Set by `npm run test:postgres`. Without it, tests run on the embedded database. */
export const POSTGRES_URL = process.env.TEST_DATABASE_URL;

export async function query(url: string, text: string, values?: unknown[]) {
  const client = new pg.Client(url);
  await client.connect();
  try {
    return (await client.query(text, values)).rows;
  } finally {
    await client.end();
  }
}

/** A new, empty database on a PostgreSQL server. */
export async function createDatabase(serverUrl = POSTGRES_URL!) {
  const name = `test_${randomUUID().replaceAll('-', '')}`;
  await query(serverUrl, `create database ${name}`);
  const url = new URL(serverUrl);
  url.pathname = name;
  return { url: url.href, drop: () => query(serverUrl, `drop database ${name} with (force)`) };
}
