import { eq, sql } from 'drizzle-orm';
import type { Db } from '../platform/database';
import { prepared } from '../platform/prepared';
import { products, type ProductRow } from './tables';

export interface Quantity {
  productId: string;
  qty: number;
}

export function availableOf({ isWithdrawn, onHand, reserved }: ProductRow): number {
  return isWithdrawn ? 0 : Math.max(0, onHand - reserved);
}

/** Takes the placeholder `ids`. */
export const hasOneOfIds = sql`${products.id} = any(${sql.placeholder('ids')}::uuid[])`;

const lockRows = prepared('lock_products', (db) =>
  db.select().from(products).where(hasOneOfIds).orderBy(products.id).for('no key update'),
);

/** Locks in the order of ids, so that two carts never wait for each other. */
export async function lockProducts(tx: Db, lines: readonly Quantity[]): Promise<Map<string, ProductRow>> {
  const rows = await lockRows(tx, { ids: lines.map(({ productId }) => productId) });
  return new Map(rows.map((row) => [row.id, row]));
}

const MOVES = { reserve: [1, 0], release: [-1, 0], ship: [-1, -1], restock: [0, 1] } as const;

const moveRows = prepared('move_stock', (db) => {
  const lines = sql`unnest(${sql.placeholder('ids')}::uuid[], ${sql.placeholder('quantities')}::int[])`;
  return db
    .update(products)
    .set({
      reserved: sql`${products.reserved} + ${sql.placeholder('reserved')} * moved.qty`,
      onHand: sql`greatest(0, ${products.onHand} + ${sql.placeholder('onHand')} * moved.qty)`,
    })
    .from(sql`(select id, sum(qty) as qty from ${lines} as line(id, qty) group by id) moved`)
    .where(eq(products.id, sql`moved.id`));
});

/** The caller holds `lockProducts`. One product may stand on several lines. */
export async function moveStock(tx: Db, move: keyof typeof MOVES, lines: readonly Quantity[]): Promise<void> {
  const [reserved, onHand] = MOVES[move];
  const [ids, quantities] = [lines.map(({ productId }) => productId), lines.map(({ qty }) => qty)];
  await moveRows(tx, { ids, quantities, reserved, onHand });
}
