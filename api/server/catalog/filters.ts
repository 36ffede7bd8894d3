import { and, eq, gt, like, type SQL } from 'drizzle-orm';
import type { ProductFilters } from '@/api/contract/products';
import { matchesWords } from './search';
import { products } from './tables';

export const isOnSale = eq(products.isWithdrawn, false);

export function matchesFilters(filters: ProductFilters): SQL | undefined {
  const { q, type, subtype, pitch, chuckInch, material, inStock } = filters;
  const conditions = [
    isOnSale,
    q && matchesWords(q),
    type && eq(products.type, type),
    subtype && eq(products.subtype, subtype),
    pitch && like(products.serration, `%x${pitch.slice(1)}`),
    chuckInch && eq(products.chuckInch, chuckInch),
    material && eq(products.material, material),
    inStock && gt(products.onHand, products.reserved),
  ];
  return and(...conditions.filter((condition) => typeof condition === 'object'));
}
