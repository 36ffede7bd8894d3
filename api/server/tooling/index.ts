import { desc, eq } from 'drizzle-orm';
import { DONE } from '@/api/contract/common';
import { ApiError } from '@/api/contract/errors';
import { MAX_SAVED_CHUCKS, toolingRoutes, type SavedChuck } from '@/api/contract/tooling';
import { chuckKey } from '@/utils/fit/chuck';
import type { Fitment, Register } from '../fitment';
import { onlyRow, type Db } from '../platform/database';
import { found } from '../platform/errors';
import type { Platform } from '../platform/platform';
import { lockUser } from '../platform/user-lock';
import { identify, namesOf } from './naming';
import { savedChucks, type SavedChuckRow } from './tables';

const NOT_FOUND = 'Патрон не найден';

function readChucks(db: Db, userId: string): Promise<SavedChuckRow[]> {
  return db
    .select()
    .from(savedChucks)
    .where(eq(savedChucks.userId, userId))
    .orderBy(desc(savedChucks.position));
}

async function update(tx: Db, id: string, values: Partial<SavedChuckRow>): Promise<SavedChuckRow> {
  return onlyRow(await tx.update(savedChucks).set(values).where(eq(savedChucks.id, id)).returning());
}

/** A buyer's first chuck is the primary one. */
async function insert(
  tx: Db,
  saved: SavedChuckRow[],
  values: typeof savedChucks.$inferInsert,
): Promise<SavedChuckRow> {
  if (saved.length >= MAX_SAVED_CHUCKS)
    throw new ApiError('conflict', `Можно сохранить до ${MAX_SAVED_CHUCKS} патронов. Удалите ненужные`);
  const [row] = await tx
    .insert(savedChucks)
    .values({ ...values, isPrimary: saved.length === 0 })
    .onConflictDoNothing({ target: savedChucks.id })
    .returning();
  // The id is taken by another buyer's chuck.
  return found(row, NOT_FOUND);
}

export async function registerTooling(
  { http, db, clock, photos }: Platform,
  { fitment }: { fitment: Fitment },
): Promise<void> {
  const present = (row: SavedChuckRow, register: Register): SavedChuck => ({
    ...row,
    ...namesOf(row, register),
    platePhotoUrl: row.photoId && photos.link(row.photoId),
    createdAt: row.createdAt.toISOString(),
  });

  /** One buyer's changes take turns, so that exactly one chuck stays primary. */
  function change<Result>(
    userId: string,
    write: (tx: Db, saved: SavedChuckRow[]) => Promise<Result>,
  ): Promise<Result> {
    return db.transaction(async (tx) => {
      await lockUser(tx, userId);
      return write(tx, await readChucks(tx, userId));
    });
  }

  http.handle(toolingRoutes.listChucks, async ({ user, query }) => {
    const register = await fitment.register();
    return {
      items: (await readChucks(db, user.id)).slice(0, query.limit).map((row) => present(row, register)),
    };
  });

  http.handle(toolingRoutes.saveChuck, async ({ user, body }) => {
    const register = await fitment.register();
    if (!register.resolve(body.chuck))
      throw new ApiError('invalid_input', 'Укажите модель патрона или его размеры');
    if (body.photoId) await photos.requireOwned(body.photoId, user.id);
    const row = await change(
      user.id,
      async (tx, saved) =>
        saved.find(({ chuck }) => chuckKey(chuck) === chuckKey(body.chuck)) ??
        insert(tx, saved, { ...body, userId: user.id, createdAt: clock.now() }),
    );
    return present(row, register);
  });

  http.handle(toolingRoutes.putChuck, async ({ user, params: { id }, body }) => {
    const register = await fitment.register();
    if (body.photoId) await photos.requireOwned(body.photoId, user.id);
    const row = await change(user.id, (tx, saved) => {
      const before = saved.find((one) => one.id === id);
      const values = { ...body, chuck: identify(body, before?.chuck ?? {}, register) };
      return before
        ? update(tx, id, values)
        : insert(tx, saved, { ...values, id, userId: user.id, createdAt: clock.now() });
    });
    return present(row, register);
  });

  http.handle(toolingRoutes.setPrimaryChuck, ({ user, params }) =>
    change(user.id, async (tx, saved) => {
      const chosen = found(
        saved.find(({ id }) => id === params.id),
        NOT_FOUND,
      );
      const former = saved.find(({ isPrimary }) => isPrimary);
      if (former) await update(tx, former.id, { isPrimary: false });
      await update(tx, chosen.id, { isPrimary: true });
      return DONE;
    }),
  );

  http.handle(toolingRoutes.deleteChuck, ({ user, params }) =>
    change(user.id, async (tx, saved) => {
      const removed = found(
        saved.find(({ id }) => id === params.id),
        NOT_FOUND,
      );
      const newest = saved.find((one) => one !== removed);
      await tx.delete(savedChucks).where(eq(savedChucks.id, removed.id));
      if (removed.isPrimary && newest) await update(tx, newest.id, { isPrimary: true });
      return DONE;
    }),
  );
}
