import { eq, sql } from 'drizzle-orm';
import type { CartLine } from '@/utils/cart';
import type { Db } from '../platform/database';
import { prepared, preparedInsert } from '../platform/prepared';
import { cartAdditions, cartLines } from './tables';

export type StoredLine = CartLine & { id: string; position: number };

const { placeholder } = sql;
const [id, userId, qty] = [placeholder('id'), placeholder('userId'), placeholder('qty')];

const selectLines = prepared('cart_lines', (db) => {
  const { id, productId, qty, chuck, position } = cartLines;
  return db
    .select({ id, productId, qty, chuck, position })
    .from(cartLines)
    .where(eq(cartLines.userId, userId))
    .orderBy(position);
});

export function readLines(db: Db, userId: string): Promise<StoredLine[]> {
  return selectLines(db, { userId });
}

export const insertLine = preparedInsert('insert_cart_line', cartLines);

export const updateLine = prepared('update_cart_line', (db) =>
  db
    .update(cartLines)
    .set({ qty: sql`${qty}` })
    .where(eq(cartLines.id, id)),
);

export const deleteLine = prepared('delete_cart_line', (db) =>
  db.delete(cartLines).where(eq(cartLines.id, id)),
);

export const deleteLines = prepared('delete_cart_lines', (db) =>
  db.delete(cartLines).where(eq(cartLines.userId, userId)),
);

/** Returns no row for an addition that was already applied. */
export const insertAddition = prepared('insert_cart_addition', (db) =>
  db
    .insert(cartAdditions)
    .values({ userId, id, appliedAt: placeholder('appliedAt') })
    .onConflictDoNothing()
    .returning({ id: cartAdditions.id }),
);
