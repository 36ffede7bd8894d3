import type { ChuckRef } from '@/utils/fit/chuck';
import { openCatalog } from '../catalog';
import type { Db } from '../platform/database';
import type { Platform } from '../platform/platform';
import { serveCodes } from './codes';
import { serveMountingSheets } from './mounting-sheets';
import { openRegister, type Register } from './register';
import { serveChucks, serveProducts } from './routes';
import { serveSetCheck } from './set-check';
import { createShelf, type Shelf, type Shelves } from './shelf';

export type { Register, Shelf };

export interface Fitment extends Shelves {
  /** Runs a transaction that edits the register, and makes every process read it again. */
  changeRegister<Result>(write: (tx: Db) => Promise<Result>): Promise<Result>;
  /** The ids of the products on sale that fit, in the catalog's order. */
  fittingIds(chuck: ChuckRef): Promise<string[]>;
}

export async function registerFitment(platform: Platform): Promise<Fitment> {
  const cache = await openRegister(platform);
  const readCatalog = await openCatalog(platform);
  let held: Shelf | undefined;

  const fitment: Fitment = {
    register: cache.get,
    changeRegister: cache.change,
    async shelf() {
      const [catalog, register] = await Promise.all([readCatalog(), cache.get()]);
      if (held?.catalog !== catalog || held.register !== register)
        held = createShelf(catalog, register, platform.photos);
      return held;
    },
    async fittingIds(ref) {
      const shelf = await fitment.shelf();
      const chuck = shelf.register.resolve(ref);
      const rows = chuck ? shelf.forChuck(chuck).fitting().take() : [];
      return rows.map(({ id }) => id);
    },
  };
  serveProducts(platform, fitment);
  serveChucks(platform, fitment);
  serveCodes(platform, fitment);
  serveSetCheck(platform, fitment);
  serveMountingSheets(platform, fitment);
  return fitment;
}
