import { isJaw, type Product } from '@/api/contract/products';
import { chuckKey, type ChuckRef } from '@/utils/fit/chuck';
import type { ProductRow } from '../catalog/tables';
import type { Db } from '../platform/database';
import type { Platform } from '../platform/platform';
import { judgeFor, readCandidates } from './fitting';
import { serveMountingSheets } from './mounting-sheets';
import { presentProduct } from './present';
import { openRegister, type KnownChuck, type Register } from './register';
import { serveChucks, serveProducts } from './routes';
import { serveSetCheck } from './set-check';

export type { Register };

export interface Fitment {
  /** May query the database, so call it before a transaction opens. */
  register(): Promise<Register>;
  /** Runs a transaction that edits the register, and makes every process read it again. */
  changeRegister<Result>(write: (tx: Db) => Promise<Result>): Promise<Result>;
  /** The ids of the products on sale that fit, jaws first. */
  fittingIds(chuck: ChuckRef): Promise<string[]>;
  /** Gives each line its product as buyers see it, with its fit for the line's own chuck. */
  describe<Line extends { row: ProductRow; chuck: ChuckRef | null }>(
    db: Db,
    register: Register,
    lines: Line[],
  ): Promise<(Line & { product: Product; chuckTitle: string | null })[]>;
}

export async function registerFitment(platform: Platform): Promise<Fitment> {
  const cache = await openRegister(platform);
  serveProducts(platform, cache);
  serveChucks(platform, cache);
  serveSetCheck(platform, cache);
  serveMountingSheets(platform, cache);

  return {
    register: cache.get,
    changeRegister: cache.change,
    async fittingIds(ref) {
      const chuck = (await cache.get()).resolve(ref);
      if (!chuck) return [];
      const candidates = await readCandidates(platform.db, chuck);
      return candidates.filter(judgeFor(chuck, candidates)).map(({ id }) => id);
    },
    async describe(db, register, lines) {
      const inCart = lines.map(({ row }) => row);
      const judges = new Map<string, ReturnType<typeof judgeFor>>();
      async function fitOfLine(
        { row, chuck: ref }: (typeof lines)[number],
        chuck: KnownChuck,
      ): Promise<Product['fit']> {
        // A jaw or nut needs no other product to be judged, and a kit's screw is settled by its own jaw and nut.
        const settled = judgeFor(chuck, inCart)(row);
        if (settled || isJaw(row) || row.type === 'tnut') return settled ?? 'none';
        const judge = judges.get(chuckKey(ref)) ?? judgeFor(chuck, await readCandidates(db, chuck));
        judges.set(chuckKey(ref), judge);
        return judge(row) ?? 'none';
      }

      const described = [];
      for (const line of lines) {
        const chuck = register.resolve(line.chuck);
        const fit = chuck ? await fitOfLine(line, chuck) : undefined;
        const product: Product = { ...presentProduct(line.row, register, platform.photos), fit };
        described.push({ ...line, product, chuckTitle: chuck?.title ?? null });
      }
      return described;
    },
  };
}
