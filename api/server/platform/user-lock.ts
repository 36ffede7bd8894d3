import { eq } from 'drizzle-orm';
import type { Db } from './database';
import { users } from './tables';

/**
 * Makes one user's transactions take turns, for rules that span their rows: the cart, the points, a default.
 * Take it before any lock on products. False when the account has been erased.
 */
export async function lockUser(tx: Db, userId: string): Promise<boolean> {
  const locked = await tx
    .select({ id: users.id })
    .from(users)
    .where(eq(users.id, userId))
    .for('no key update');
  return locked.length > 0;
}
