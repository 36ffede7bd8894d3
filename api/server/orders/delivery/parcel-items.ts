import { inArray } from 'drizzle-orm';
import { products, type ProductRow } from '../../catalog/tables';
import { quantitiesOf, type Line } from '../../delivery/choice';
import type { ParcelItem } from '../../delivery/parcel';
import type { Db } from '../../platform/database';
import type { OrderRow } from '../tables';

// Aluminium's, so that a part whose size the catalog omits gets room to spare.
const LIGHTEST_G_PER_MM3 = 0.0027;

function toItem(row: ProductRow, qty: number): ParcelItem {
  const { id: productId, sku, name, priceKopecks, weightG, piecesPerSet, sizes } = row;
  const cube = Math.cbrt(weightG / piecesPerSet / LIGHTEST_G_PER_MM3);
  const side = (known: number | undefined): number => Math.max(1, Math.ceil(known ?? cube));
  return {
    ...{ productId, sku, name, priceKopecks, weightG, piecesPerSet, qty },
    lengthMm: side(sizes.lengthMm),
    widthMm: side(sizes.widthMm),
    heightMm: side(sizes.heightMm),
  };
}

export function parcelItems(lines: readonly Line[], rows: readonly ProductRow[]): ParcelItem[] {
  return [...quantitiesOf(lines)].flatMap(([productId, qty]) => {
    const row = rows.find(({ id }) => id === productId);
    return row ? toItem(row, qty) : [];
  });
}

/** Today's masses and sizes, with the names and prices that were ordered. */
export async function orderedItems(db: Db, { lines }: OrderRow): Promise<ParcelItem[]> {
  const ids = lines.map(({ productId }) => productId);
  const rows = await db.select().from(products).where(inArray(products.id, ids));
  const asOrdered = rows.map((row) => ({ ...row, ...lines.find(({ productId }) => productId === row.id) }));
  return parcelItems(lines, asOrdered);
}
