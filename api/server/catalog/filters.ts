import { and, count, eq, sql, type SQL } from 'drizzle-orm';
import { facet, type Facet, type FacetCounts } from '@/api/contract/facets';
import { productType, subtype, type ProductFilters } from '@/api/contract/products';
import type { Db } from '../platform/database';
import { matchesWords } from './search';
import { products } from './tables';

export const isOnSale = eq(products.isWithdrawn, false);

/** What each filter compares and counts by. Null where a product has no such value. */
const VALUES: Record<Facet, SQL> = {
  type: sql`${products.type}`,
  subtype: sql`${products.subtype}`,
  pitch: sql`case right(${products.serration}, 3) when 'x60' then 'P60' when 'x90' then 'P90' end`,
  chuckInch: sql`${products.chuckInch}`,
  material: sql`${products.material}`,
  inStock: sql`nullif(${products.onHand} > ${products.reserved}, false)`,
  thread: sql`${products.bolt}`,
  tongueMm: sql`${products.slotMm}`,
  lengthMm: sql`(${products.sizes} ->> 'lengthMm')::float8`,
  pinMm: sql`(${products.sizes} ->> 'pinMm')::float8`,
};

// Only one kind of accessory is filtered by each of these, so they are counted only within a kind.
const ACCESSORY_FACETS: Facet[] = ['thread', 'tongueMm', 'lengthMm', 'pinMm'];
const LISTED_ORDER: string[] = [...productType.options, ...subtype.options];

export function matchesFilters(filters: ProductFilters): SQL | undefined {
  const chosen = facet.options.filter((name) => filters[name]);
  return and(
    isOnSale,
    filters.q ? matchesWords(filters.q) : undefined,
    ...chosen.map((name) => eq(VALUES[name], filters[name])),
  );
}

function inShownOrder(one: { value: string }, other: { value: string }): number {
  const listed = LISTED_ORDER.indexOf(one.value) - LISTED_ORDER.indexOf(other.value);
  return listed || one.value.localeCompare(other.value, 'en', { numeric: true });
}

/** A filter's own choice is left out of its counts, so that they say what another choice would give. */
export async function countFacets(db: Db, filters: ProductFilters, within?: SQL): Promise<FacetCounts> {
  async function countBy(name: Facet): Promise<FacetCounts[Facet]> {
    if (!filters.type && ACCESSORY_FACETS.includes(name)) return [];
    const rows = await db
      .select({ value: VALUES[name], count: count() })
      .from(products)
      .where(and(within, matchesFilters({ ...filters, [name]: undefined })))
      .groupBy(VALUES[name]);
    return rows
      .flatMap((row) => (row.value === null ? [] : { ...row, value: String(row.value) }))
      .sort(inShownOrder);
  }
  const counted = await Promise.all(facet.options.map(async (name) => [name, await countBy(name)]));
  return Object.fromEntries(counted) as FacetCounts;
}
