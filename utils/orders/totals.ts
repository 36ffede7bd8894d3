import { includedVat, spread, sum } from '../money';
import { KOPECKS_PER_POINT } from '../points';

export interface LineSums {
  discountKopecks: number;
  totalKopecks: number;
  vatKopecks: number;
}

export interface Totals<Line> {
  lines: (Line & LineSums)[];
  subtotalKopecks: number;
  /** After the points: what cashback and the tier count. */
  goodsKopecks: number;
  deliveryVatKopecks: number;
  vatKopecks: number;
  totalKopecks: number;
}

/** Points are spread over the goods before VAT. VAT is rounded on each line, and the lines are added up. */
export function totalsOf<Line extends { priceKopecks: number; qty: number }>(
  goods: readonly Line[],
  terms: { points: number; deliveryKopecks: number; vatRatePercent: number | null },
): Totals<Line> {
  const vatOf = (gross: number): number => includedVat(gross, terms.vatRatePercent ?? 0);
  const listed = goods.map(({ priceKopecks, qty }) => priceKopecks * qty);
  const discounts = spread(terms.points * KOPECKS_PER_POINT, listed);
  const lines = goods.map((line, index) => {
    const discountKopecks = discounts[index] ?? 0;
    const totalKopecks = line.priceKopecks * line.qty - discountKopecks;
    return { ...line, discountKopecks, totalKopecks, vatKopecks: vatOf(totalKopecks) };
  });
  const goodsKopecks = sum(lines.map((line) => line.totalKopecks));
  const deliveryVatKopecks = vatOf(terms.deliveryKopecks);
  return {
    lines,
    goodsKopecks,
    deliveryVatKopecks,
    subtotalKopecks: sum(listed),
    vatKopecks: sum(lines.map((line) => line.vatKopecks)) + deliveryVatKopecks,
    totalKopecks: goodsKopecks + terms.deliveryKopecks,
  };
}
