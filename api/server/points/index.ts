import { desc, eq } from 'drizzle-orm';
import { pointsRoutes } from '@/api/contract/points';
import type { Platform } from '../platform/platform';
import { createLedger, type Points } from './ledger';
import { pointsEntries } from './tables';

export type { Points };

export async function registerPoints({ http, db, clock }: Platform): Promise<Points> {
  const points = createLedger(clock);

  http.handle(pointsRoutes.getPoints, ({ user }) => points.summary(db, user.id));
  http.handle(pointsRoutes.listPointsHistory, async ({ user, query }) => {
    const own = eq(pointsEntries.userId, user.id);
    const entries = await db
      .select()
      .from(pointsEntries)
      .where(own)
      .orderBy(desc(pointsEntries.id))
      .limit(query.limit)
      .offset(query.offset);
    return {
      items: entries.map((entry) => ({ ...entry, createdAt: entry.createdAt.toISOString() })),
      total: await db.$count(pointsEntries, own),
    };
  });
  return points;
}
