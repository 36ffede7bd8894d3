import { getTableColumns, sql } from 'drizzle-orm';
import { PgDatabase, PgDialect, type PgInsertValue, type PgSession, type PgTable } from 'drizzle-orm/pg-core';
import { NAMING, type Db } from './database';

interface Preparable<Result> {
  prepare(name: string): { execute(): Promise<Result> };
}

type Recipe = Parameters<PgSession['prepareQuery']>;

// A session that runs nothing, and hands back what it was asked to prepare.
const recorder = {
  prepareQuery(...recipe: Recipe) {
    const query = { recipe, setToken: () => query };
    return query;
  },
} as unknown as PgSession;
const builder = new PgDatabase(new PgDialect(NAMING), recorder, undefined) as unknown as Db;

/**
 * A query whose SQL is built once, and planned once on each connection. Unlike Drizzle's own `prepare`, it runs
 * in whichever transaction it is given. Outer joins are not supported.
 */
export function prepared<Result>(
  name: string,
  build: (db: Db) => Preparable<Result>,
): (db: Db, placeholders: Record<string, unknown>) => Promise<Result> {
  const { recipe } = build(builder).prepare(name) as unknown as { recipe: Recipe };
  return (db, placeholders) => db._.session.prepareQuery(...recipe).execute(placeholders) as Promise<Result>;
}

/** Inserts a whole row: no column takes its default. */
export function preparedInsert<Table extends PgTable>(
  name: string,
  table: Table,
): (db: Db, row: Table['$inferSelect']) => Promise<unknown> {
  const columns = Object.entries(getTableColumns(table));
  // Drizzle would encode a placeholder's null too, so the values are encoded here.
  const bare = Object.fromEntries(columns.map(([key]) => [key, sql`${sql.placeholder(key)}`]));
  const insert = prepared(name, (db) => db.insert(table).values(bare as PgInsertValue<Table>));
  return (db, row) => {
    const encoded = columns.map(([key, column]) => [
      key,
      row[key] === null ? null : column.mapToDriverValue(row[key]),
    ]);
    return insert(db, Object.fromEntries(encoded));
  };
}
