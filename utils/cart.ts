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
