import type { OrderLine } from '@/api/contract/orders';
import { unitOf } from '@/api/contract/products';
import type { ChuckRef } from '@/utils/fit/chuck';
import type { LineSums } from '@/utils/orders/totals';
import type { Quantity } from '../catalog/stock';
import type { ProductRow } from '../catalog/tables';
import type { Shelf } from '../fitment';

export type Goods = Omit<OrderLine, keyof LineSums>;

/** The lines as an order keeps them: a later change to a product does not reach them. */
export function goodsOf(
  shelf: Shelf,
  lines: (Quantity & { row: ProductRow; chuck: ChuckRef | null })[],
  vatRatePercent: number | null,
): Goods[] {
  return shelf.describe(lines).map(({ product, productId, qty, chuck, chuckTitle }) => ({
    ...{ productId, qty, chuck, chuckTitle, vatRatePercent },
    sku: product.sku,
    name: product.name,
    unit: unitOf(product),
    priceKopecks: product.priceKopecks,
    fit: product.fit ?? null,
  }));
}
