import { LRUCache } from 'lru-cache';
import { isJaw, type Product } from '@/api/contract/products';
import type { ChuckRef } from '@/utils/fit/chuck';
import { FIT_KEYS, type FitFacts } from '@/utils/fit/mounting';
import type { Catalog } from '../catalog';
import type { Products } from '../catalog/filters';
import type { ProductRow } from '../catalog/tables';
import { found } from '../platform/errors';
import type { Photos } from '../platform/photos';
import { couldServe, jawOf, judgeFor, oneOfEachShape, type Judge } from './fitting';
import { presentProduct } from './present';
import type { KnownChuck, Register } from './register';

/** What the shop has on sale for one chuck, in the catalog's order. */
export interface ChuckShelf {
  judge: Judge;
  fitting(): Products;
  jaws(): ProductRow[];
  /** Those from which its kits are made up. */
  accessories(): ProductRow[];
}

/** One version of the catalog beside one of the register. It queries nothing, so a transaction may use it. */
export interface Shelf {
  catalog: Catalog;
  register: Register;
  /** A withdrawn one too, or else a 404. */
  requireProduct(id: string): ProductRow;
  forChuck(chuck: KnownChuck): ChuckShelf;
  /** The mountings of the jaws on sale, smallest first. */
  mountings(): FitFacts[];
  present(row: ProductRow, fit?: Product['fit'] | null): Product;
  /** Gives each line its product as buyers see it, with its fit for the line's own chuck. */
  describe<Line extends { row: ProductRow; chuck: ChuckRef | null }>(
    lines: Line[],
  ): (Line & { product: Product; chuckTitle: string | null })[];
}

/** Both may query the database, so call them before a transaction opens. */
export interface Shelves {
  register(): Promise<Register>;
  /** Holds every change to the products that was committed before the call. */
  shelf(): Promise<Shelf>;
}

// Beyond the register's own models.
const REMEMBERED_MEASUREMENTS = 200;

function once<Value>(make: () => Value): () => Value {
  let made: Value | undefined;
  return () => (made ??= make());
}

const factsKey = (facts: FitFacts): string => FIT_KEYS.map((key) => facts[key]).join('|');

function bySize(one: FitFacts, other: FitFacts): number {
  const gap = (key: 'diameterMm' | 'slotMm' | 'jawCount'): number => (one[key] ?? 0) - (other[key] ?? 0);
  const bySerration = (one.serration ?? '').localeCompare(other.serration ?? '', 'en');
  return gap('diameterMm') || bySerration || gap('slotMm') || gap('jawCount');
}

export function createShelf(catalog: Catalog, register: Register, photos: Photos): Shelf {
  const { onSale } = catalog;
  const shapes = once(() => oneOfEachShape(onSale));
  const byChuck = new LRUCache<string, ChuckShelf, KnownChuck>({
    max: register.chucks.length + REMEMBERED_MEASUREMENTS,
    memoMethod(_key, _stale, { context: chuck }) {
      const judge = judgeFor(chuck, shapes());
      const fitting = once(() =>
        catalog.filters.onSale.filter((row) => (isJaw(row) || couldServe(row, chuck)) && judge(row)),
      );
      return {
        judge,
        fitting,
        jaws: once(() => fitting().take().filter(isJaw)),
        accessories: once(() => onSale.filter((row) => couldServe(row, chuck))),
      };
    },
  });
  const forChuck: Shelf['forChuck'] = (chuck) =>
    byChuck.memo(`${chuck.modelId}|${factsKey(chuck)}`, { context: chuck });
  const present: Shelf['present'] = (row, fit) => presentProduct(row, register, photos, fit ?? undefined);

  return {
    catalog,
    register,
    requireProduct: (id) => found(catalog.find(id), 'Товар не найден'),
    forChuck,
    present,
    mountings: once(() => {
      const jaws = shapes().filter(isJaw).map(jawOf);
      return [...new Map(jaws.map((jaw) => [factsKey(jaw), jaw])).values()].sort(bySize);
    }),
    describe(lines) {
      const rows = lines.map(({ row }) => row);
      return lines.map((line) => {
        const chuck = register.resolve(line.chuck);
        // A screw may be for a jaw on another line that is no longer on sale.
        const fit = chuck && (forChuck(chuck).judge(line.row) ?? judgeFor(chuck, rows)(line.row) ?? 'none');
        return { ...line, product: present(line.row, fit), chuckTitle: chuck?.title ?? null };
      });
    },
  };
}
