import { eq, sql } from 'drizzle-orm';
import type { Db } from './database';
import { prepared } from './prepared';
import { users } from './tables';

const lockRow = prepared('lock_user', (db) =>
  db
    .select({ id: users.id })
    .from(users)
    .where(eq(users.id, sql.placeholder('userId')))
    .for('no key update'),
);

/**
 * Makes one user's transactions take turns, for rules that span their rows: the cart, the points, a default.
 * Take it before any lock on products. False when the account has been erased.
 */
export async function lockUser(tx: Db, userId: string): Promise<boolean> {
  return (await lockRow(tx, { userId })).length > 0;
}
