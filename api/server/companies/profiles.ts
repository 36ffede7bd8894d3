import { and, eq, sql } from 'drizzle-orm';
import type { z } from 'zod';
import { kindOfInn, MAX_PROFILES, type BuyerProfile, type profileInput } from '@/api/contract/companies';
import { ApiError } from '@/api/contract/errors';
import { onlyRow, type Db } from '../platform/database';
import { found } from '../platform/errors';
import { prepared } from '../platform/prepared';
import { lockUser } from '../platform/user-lock';
import { buyerProfiles } from './tables';

const profilesOfUser = prepared('profiles_of_user', (db) =>
  db
    .select()
    .from(buyerProfiles)
    .where(eq(buyerProfiles.userId, sql.placeholder('userId')))
    .orderBy(sql`${buyerProfiles.chosenAt} desc nulls last`, buyerProfiles.createdAt),
);

export async function listProfiles(db: Db, userId: string): Promise<BuyerProfile[]> {
  const rows = await profilesOfUser(db, { userId });
  return rows.map(({ id, inn, kpp, ogrn, name, legalAddress, docEmail }, index) => ({
    ...{ id, inn, kpp, ogrn, name, legalAddress, docEmail },
    kind: kindOfInn(inn),
    isDefault: index === 0,
  }));
}

export async function requireProfile(db: Db, userId: string, profileId: string): Promise<BuyerProfile> {
  const profiles = await listProfiles(db, userId);
  return found(
    profiles.find(({ id }) => id === profileId),
    'Реквизиты не найдены. Выберите другие или добавьте новые',
  );
}

/** Changes the profile `id`, or without one saves a new profile. */
export async function saveProfile(
  tx: Db,
  { userId, id, now }: { userId: string; id?: string; now: Date },
  { kind: _kind, isDefault, ...details }: z.output<typeof profileInput>,
): Promise<BuyerProfile> {
  await lockUser(tx, userId);
  if (id) await requireProfile(tx, userId, id);
  const saved = await listProfiles(tx, userId);
  const twin = saved.find(({ inn, kpp }) => inn === details.inn && kpp === details.kpp);
  if (id && twin && twin.id !== id)
    throw new ApiError('conflict', 'Реквизиты с такими ИНН и КПП уже сохранены');
  const existingId = id ?? twin?.id;
  if (!existingId && saved.length >= MAX_PROFILES) {
    throw new ApiError('conflict', `Можно сохранить до ${MAX_PROFILES} организаций. Удалите ненужные`);
  }

  const values = { ...details, ...(isDefault && { chosenAt: now }) };
  const written = existingId
    ? await tx.update(buyerProfiles).set(values).where(eq(buyerProfiles.id, existingId)).returning()
    : await tx
        .insert(buyerProfiles)
        .values({ ...values, userId, createdAt: now })
        .returning();
  return requireProfile(tx, userId, onlyRow(written).id);
}

export async function deleteProfile(db: Db, userId: string, id: string): Promise<void> {
  const [deleted] = await db
    .delete(buyerProfiles)
    .where(and(eq(buyerProfiles.id, id), eq(buyerProfiles.userId, userId)))
    .returning();
  found(deleted, 'Реквизиты не найдены');
}
