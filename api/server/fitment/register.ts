import { readFile } from 'node:fs/promises';
import { indexChuckNames, type ChuckNames } from '@/utils/chuck-names';
import { chuckKey, resolveChuck, type Chuck, type ChuckRef } from '@/utils/fit/chuck';
import { found } from '../platform/errors';
import { packagePath } from '../platform/package-path';
import type { Platform } from '../platform/platform';
import { createSharedCache, type SharedCache } from '../platform/shared-cache';
import { chuckModels, type ChuckModelRow } from './tables';

export interface KnownChuck extends Chuck {
  slotFamily: string | null;
}

/** One version of the chuck register. */
export interface Register {
  models: ChuckModelRow[];
  names: ChuckNames<ChuckModelRow>;
  /** Each model as the fit rules see it. */
  chucks: KnownChuck[];
  /** A chuck of which nothing is known. */
  unknown: KnownChuck;
  /** Null when the reference is empty, and a 404 when its model is unknown. */
  resolve(ref: ChuckRef | null | undefined): KnownChuck | null;
}

/** The rows that ship with the package. No T-slot section is known, so each model is its own family. */
export async function readShippedRegister(): Promise<ChuckModelRow[]> {
  const rows = JSON.parse(
    await readFile(packagePath('assets/register/chucks.json'), 'utf8'),
  ) as ChuckModelRow[];
  return rows.map((row) => ({ ...row, slotFamily: `${row.brand} ${row.model}` }));
}

function indexRegister(models: ChuckModelRow[]): Register {
  const byId = new Map(models.map((model) => [model.id, model]));
  const known = (row: ChuckModelRow | undefined, ref: ChuckRef): KnownChuck => ({
    ...resolveChuck(row, ref),
    slotFamily: row?.slotFamily ?? null,
  });
  return {
    models,
    names: indexChuckNames(models),
    chucks: models.map((model) => known(model, {})),
    unknown: known(undefined, {}),
    resolve(ref) {
      if (!ref || !chuckKey(ref)) return null;
      return known(
        ref.chuckModelId ? found(byId.get(ref.chuckModelId), 'Такой модели патрона нет') : undefined,
        ref,
      );
    },
  };
}

export async function openRegister(platform: Platform): Promise<SharedCache<Register>> {
  const { db } = platform;
  // Rows that are already there stay as the shop has them.
  await db
    .insert(chuckModels)
    .values(await readShippedRegister())
    .onConflictDoNothing();
  return createSharedCache(platform, 'register', async () =>
    indexRegister(
      await db
        .select()
        .from(chuckModels)
        .orderBy(chuckModels.brand, chuckModels.diameterMm, chuckModels.model),
    ),
  );
}
