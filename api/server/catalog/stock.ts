import { inArray, sql } from 'drizzle-orm';
import type { Db } from '../platform/database';
import { products, type ProductRow } from './tables';

export interface Quantity {
  productId: string;
  qty: number;
}

export function availableOf({ isWithdrawn, onHand, reserved }: ProductRow): number {
  return isWithdrawn ? 0 : Math.max(0, onHand - reserved);
}

/** Locks in the order of ids, so that two carts never wait for each other. */
export async function lockProducts(tx: Db, lines: readonly Quantity[]): Promise<Map<string, ProductRow>> {
  const ids = lines.map(({ productId }) => productId);
  const rows = await tx
    .select()
    .from(products)
    .where(inArray(products.id, ids))
    .orderBy(products.id)
    .for('no key update');
  return new Map(rows.map((row) => [row.id, row]));
}

const MOVES = { reserve: [1, 0], release: [-1, 0], ship: [-1, -1], restock: [0, 1] } as const;

/** The caller holds `lockProducts`. One product may stand on several lines. */
export async function moveStock(tx: Db, move: keyof typeof MOVES, lines: readonly Quantity[]): Promise<void> {
  const [reserved, onHand] = MOVES[move];
  const moved = JSON.stringify(lines.map(({ productId, qty }) => ({ id: productId, qty })));
  await tx.execute(sql`
    update ${products}
    set reserved = reserved + ${reserved} * moved.qty, on_hand = greatest(0, on_hand + ${onHand} * moved.qty)
    from (select id, sum(qty) as qty from jsonb_to_recordset(${moved}::jsonb) as line(id uuid, qty int) group by id) moved
    where ${products.id} = moved.id`);
}
