import { facet, type Facet, type FacetCounts } from '@/api/contract/facets';
import { isJaw, productType, subtype, type ProductFilters } from '@/api/contract/products';
import { pitchOf } from '@/utils/fit/mounting';
import { Selection } from './selection';
import { availableOf } from './stock';
import type { ProductRow } from './tables';
import { createWordIndex } from './word-index';

export type Products = Selection<ProductRow>;

export interface Filters {
  /** Withdrawn products too. */
  all: Products;
  onSale: Products;
  /** Looks among those on sale, unless it is told where. */
  select(filters: ProductFilters, within?: Products): Products;
  /** A filter's own choice is left out of its counts, so that they say what another choice would give. */
  count(filters: ProductFilters, within?: Products): FacetCounts;
  /** Some product has run out or come back. */
  recountStock(): void;
}

type Value = string | number | boolean;

/** What each filter compares and counts by. Null where a product has no such value. */
const VALUES: Record<Facet, (row: ProductRow) => Value | null> = {
  type: (row) => row.type,
  subtype: (row) => row.subtype,
  pitch: (row) => pitchOf(row.serration),
  chuckInch: (row) => row.chuckInch,
  material: (row) => row.material,
  inStock: (row) => availableOf(row) > 0 || null,
  thread: (row) => row.bolt,
  tongueMm: (row) => row.slotMm,
  lengthMm: (row) => row.sizes.lengthMm ?? null,
  pinMm: (row) => row.sizes.pinMm ?? null,
};

// Only one kind of accessory is filtered by each of these, so they are counted only within a kind.
const ACCESSORY_FACETS: Facet[] = ['thread', 'tongueMm', 'lengthMm', 'pinMm'];
const LISTED_ORDER: Value[] = [...productType.options, ...subtype.options];
const NATURAL_ORDER = new Intl.Collator('en', { numeric: true });

function inShownOrder(one: Value, other: Value): number {
  const listed = LISTED_ORDER.indexOf(one) - LISTED_ORDER.indexOf(other);
  return listed || NATURAL_ORDER.compare(String(one), String(other));
}

/** Filters over one list of products. Each is indexed when it is first used. */
export function createFilters(rows: readonly ProductRow[]): Filters {
  const all = Selection.all(rows);
  const onSale = all.filter(({ isWithdrawn }) => !isWithdrawn);
  const none = all.filter(() => false);
  const indexes = new Map<Facet, Map<Value, Products>>();
  const matchWords = createWordIndex(rows);

  function indexOf(name: Facet): Map<Value, Products> {
    const index =
      indexes.get(name) ??
      new Map([...Selection.byValue(rows, VALUES[name])].sort(([one], [other]) => inShownOrder(one, other)));
    indexes.set(name, index);
    return index;
  }

  function matchChoices(filters: ProductFilters, within: Products, except?: Facet): Products {
    return facet.options.reduce((left, name) => {
      const chosen = name !== except && filters[name];
      return chosen ? left.and(indexOf(name).get(chosen) ?? none) : left;
    }, within);
  }

  return {
    all,
    onSale,
    select: (filters, within = onSale) => matchChoices(filters, matchWords(filters.q ?? '', within)),
    count(filters, within = onSale) {
      const found = matchWords(filters.q ?? '', within);
      const isOfAccessories = filters.type && !isJaw({ type: filters.type });
      function countBy(name: Facet): FacetCounts[Facet] {
        if (!isOfAccessories && ACCESSORY_FACETS.includes(name)) return [];
        const others = matchChoices(filters, found, name);
        return [...indexOf(name)]
          .map(([value, having]) => ({ value: String(value), count: having.count(others) }))
          .filter(({ count }) => count > 0);
      }
      return Object.fromEntries(facet.options.map((name) => [name, countBy(name)])) as FacetCounts;
    },
    recountStock: () => void indexes.delete('inStock'),
  };
}
