import { and, count, desc, eq, isNotNull, isNull, or } from 'drizzle-orm';
import type { OfficePlateScan, PlateCorrection, PlateScan } from '@/api/contract/plates';
import { onlyRow } from '../platform/database';
import { found } from '../platform/errors';
import type { Platform } from '../platform/platform';
import { users } from '../platform/tables';
import type { ReadPhoto } from './reader';
import { plateScans } from './tables';

export interface Scans {
  keep(userId: string, photo: ReadPhoto): Promise<PlateScan>;
  correct(userId: string, id: string, correction: PlateCorrection): Promise<PlateScan>;
  latestOf(userId: string, chuckModelId: string | null): Promise<PlateScan | null>;
  listMissed(page: { limit: number; offset: number }): Promise<{ items: OfficePlateScan[]; total: number }>;
}

const isMissed = or(isNull(plateScans.chuckModelId), isNotNull(plateScans.correction));

export function createScans({ db, photos, clock }: Platform): Scans {
  function toScan({
    id,
    photoId,
    reading,
    correction,
    createdAt,
  }: typeof plateScans.$inferSelect): PlateScan {
    return {
      ...reading,
      id,
      photoId,
      photoUrl: photos.link(photoId),
      correction,
      createdAt: createdAt.toISOString(),
    };
  }

  return {
    async keep(userId, { reading, jpeg }) {
      const photoId = await photos.store(jpeg, userId);
      const scan = { userId, photoId, reading, chuckModelId: reading.chuckModelId, createdAt: clock.now() };
      return toScan(onlyRow(await db.insert(plateScans).values(scan).returning()));
    },
    async correct(userId, id, correction) {
      const [scan] = await db
        .update(plateScans)
        .set({ correction, chuckModelId: correction.chuckModelId ?? null })
        .where(and(eq(plateScans.id, id), eq(plateScans.userId, userId)))
        .returning();
      return toScan(found(scan, 'Снимок не найден'));
    },
    async latestOf(userId, chuckModelId) {
      const showsChuck = chuckModelId
        ? eq(plateScans.chuckModelId, chuckModelId)
        : isNull(plateScans.chuckModelId);
      const [scan] = await db
        .select()
        .from(plateScans)
        .where(and(eq(plateScans.userId, userId), showsChuck))
        .orderBy(desc(plateScans.createdAt))
        .limit(1);
      return scan ? toScan(scan) : null;
    },
    async listMissed({ limit, offset }) {
      const rows = await db
        .select({ scan: plateScans, buyerEmail: users.email })
        .from(plateScans)
        .innerJoin(users, eq(users.id, plateScans.userId))
        .where(isMissed)
        .orderBy(desc(plateScans.createdAt))
        .limit(limit)
        .offset(offset);
      const { total } = onlyRow(await db.select({ total: count() }).from(plateScans).where(isMissed));
      return { items: rows.map(({ scan, buyerEmail }) => ({ ...toScan(scan), buyerEmail })), total };
    },
  };
}
