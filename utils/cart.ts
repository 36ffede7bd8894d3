import { chuckKey, type ChuckRef } from './fit/chuck';

export const MAX_LINE_QTY = 999;
export const MAX_CART_LINES = 200;

/** One product may stand on several lines, each for another chuck. */
export interface CartLine {
  productId: string;
  qty: number;
  chuck: ChuckRef | null;
}

/** With no chuck named, the product's first line is meant. */
export function findLine<Line extends CartLine>(
  lines: readonly Line[],
  { productId, chuck }: { productId: string; chuck?: ChuckRef | null },
): Line | undefined {
  const ofProduct = lines.filter((line) => line.productId === productId);
  const exact = ofProduct.find((line) => chuckKey(line.chuck) === chuckKey(chuck));
  return exact ?? (chuckKey(chuck) ? undefined : ofProduct[0]);
}

export function addedQty(current: number, added: number): number {
  return Math.max(0, Math.min(MAX_LINE_QTY, current + added));
}

export interface QtyChange {
  /** Negative takes away. */
  qty: number;
  /** The quantity that the buyer was looking at. Without it the change is summed into any. */
  seenQty?: number;
}

/** Null for a conflict: the line was changed elsewhere, and to something else. That other change stands. */
export function changedQty(current: number, { qty, seenQty = current }: QtyChange): number | null {
  const wanted = addedQty(seenQty, qty);
  return current === seenQty || current === wanted ? wanted : null;
}
