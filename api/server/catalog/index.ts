import { isDeepStrictEqual } from 'node:util';
import { releaseSpareMemory } from '../platform/memory';
import type { Platform } from '../platform/platform';
import { shareRuns } from '../platform/share-runs';
import { followChanges, type Snapshot } from './changes';
import { createFilters, type Filters } from './filters';
import { availableOf, hasOneOfIds } from './stock';
import { products, type ProductRow } from './tables';

/**
 * The products, in this process's memory. Prices and stock move inside its rows. Any other change makes a new
 * catalog, so whatever is worked out from the rest of a row may be kept for as long as the catalog is.
 */
export interface Catalog {
  /** In the order in which they are shown. */
  onSale: readonly ProductRow[];
  filters: Filters;
  /** A withdrawn product too. */
  find(id: string): ProductRow | undefined;
}

// Requests are answered between the batches of a large read.
const BATCH = 1000;
const LARGE_READ = 10_000;

function catalogOf(rows: Map<string, ProductRow>): Catalog {
  const filters = createFilters([...rows.values()].sort((one, other) => one.position - other.position));
  return { onSale: filters.onSale.take(), filters, find: (id) => rows.get(id) };
}

/** Moves the price and stock of a held row. False when more than these has changed. */
function moveFigures(catalog: Catalog, fresh: ProductRow): boolean {
  const held = catalog.find(fresh.id);
  const { priceKopecks, onHand, reserved } = fresh;
  const figures = { priceKopecks, onHand, reserved };
  if (!held || !isDeepStrictEqual({ ...held, ...figures }, fresh)) return false;
  if (availableOf(held) > 0 !== availableOf(fresh) > 0) catalog.filters.recountStock();
  Object.assign(held, figures);
  return true;
}

/** Gives the catalog with every change committed before the call. Call it before a transaction opens. */
export async function openCatalog({ db, broadcast }: Platform): Promise<() => Promise<Catalog>> {
  const readChanges = await followChanges(db);
  const byIds = db.select().from(products).where(hasOneOfIds).prepare('products_by_ids');
  let rows = new Map<string, ProductRow>();
  let catalog = catalogOf(rows);
  let seen: Snapshot | undefined;
  let gaps = 0;
  let gapsSeen = 0;
  // The database may have come back as a replica or from a backup, where our snapshot means nothing.
  broadcast.onGap(() => gaps++);

  return shareRuns(async () => {
    const gapsNow = gaps;
    const since = gapsNow === gapsSeen ? seen : undefined;
    const { snapshot, productIds } = await readChanges(since);
    const gone = new Set(since ? productIds : rows.keys());
    const edited: ProductRow[] = [];
    for (let from = 0; from < productIds.length; from += BATCH) {
      for (const row of await byIds.execute({ ids: productIds.slice(from, from + BATCH) })) {
        gone.delete(row.id);
        if (!moveFigures(catalog, row)) edited.push(row);
      }
    }
    if (edited.length > 0 || gone.size > 0) {
      rows = new Map(rows);
      for (const id of gone) rows.delete(id);
      for (const row of edited) rows.set(row.id, row);
      catalog = catalogOf(rows);
    }
    if (productIds.length > LARGE_READ) setImmediate(() => void releaseSpareMemory());
    [seen, gapsSeen] = [snapshot, gapsNow];
    return catalog;
  });
}
