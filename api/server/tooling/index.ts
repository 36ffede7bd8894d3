import { and, desc, eq } from 'drizzle-orm';
import { DONE } from '@/api/contract/common';
import { ApiError } from '@/api/contract/errors';
import { MAX_SAVED_CHUCKS, toolingRoutes, type SavedChuck } from '@/api/contract/tooling';
import { chuckKey } from '@/utils/fit/chuck';
import type { Fitment, Register } from '../fitment';
import { onlyRow, type Db } from '../platform/database';
import { found } from '../platform/errors';
import type { Platform } from '../platform/platform';
import { lockUser } from '../platform/user-lock';
import { savedChucks } from './tables';

type Row = typeof savedChucks.$inferSelect;

function readChucks(db: Db, userId: string): Promise<Row[]> {
  return db
    .select()
    .from(savedChucks)
    .where(eq(savedChucks.userId, userId))
    .orderBy(desc(savedChucks.createdAt));
}

function present(row: Row, register: Register): SavedChuck {
  const { title, diameterMm } = register.resolve(row.chuck) ?? register.unknown;
  return { ...row, title, diameterMm };
}

export async function registerTooling(
  { http, db, clock }: Platform,
  { fitment }: { fitment: Fitment },
): Promise<void> {
  http.handle(toolingRoutes.listChucks, async ({ user, query }) => {
    const register = await fitment.register();
    return {
      items: (await readChucks(db, user.id)).slice(0, query.limit).map((row) => present(row, register)),
    };
  });

  http.handle(toolingRoutes.saveChuck, async ({ user, body: { chuck } }) => {
    const register = await fitment.register();
    if (!register.resolve(chuck))
      throw new ApiError('invalid_input', 'Укажите модель патрона или его размеры');
    const row = await db.transaction(async (tx) => {
      await lockUser(tx, user.id);
      const saved = await readChucks(tx, user.id);
      const same = saved.find((one) => chuckKey(one.chuck) === chuckKey(chuck));
      if (same) return same;
      if (saved.length >= MAX_SAVED_CHUCKS)
        throw new ApiError('conflict', `Можно сохранить до ${MAX_SAVED_CHUCKS} патронов. Удалите ненужные`);
      return onlyRow(
        await tx.insert(savedChucks).values({ userId: user.id, chuck, createdAt: clock.now() }).returning(),
      );
    });
    return present(row, register);
  });

  http.handle(toolingRoutes.deleteChuck, async ({ user, params }) => {
    const own = and(eq(savedChucks.id, params.id), eq(savedChucks.userId, user.id));
    found((await db.delete(savedChucks).where(own).returning())[0], 'Патрон не найден');
    return DONE;
  });
}
