import { asc, eq, lt } from 'drizzle-orm';
import type { CarrierMethod, Place } from '@/api/contract/delivery';
import { ApiError } from '@/api/contract/errors';
import { DAY_MS, HOUR_MS } from '@/utils/moscow-time';
import type { Platform } from '../platform/platform';
import type { CarrierPoint } from './carrier';
import { cacheKey, placeFields, type Connections } from './connections';
import { carrierPoints } from './tables';

const FRESH_FOR_MS = 20 * HOUR_MS;
const KEPT_UNUSED_MS = 60 * DAY_MS;
const REFRESHED_PER_RUN = 100;

export interface Points {
  /** The stored list, however old. Only a place's first buyer waits for the carrier. */
  inPlace(method: CarrierMethod, place: Place): Promise<CarrierPoint[]>;
}

export function createPoints({ db, clock, jobs }: Platform, connections: Connections): Points {
  async function download(method: CarrierMethod, place: Place): Promise<CarrierPoint[] | null> {
    const carrier = connections.get(method);
    if (!carrier || !(await connections.mayCall(carrier, 'points'))) return null;
    return carrier.points(place).catch((error: unknown) => {
      connections.failureOf(carrier, error);
      return null;
    });
  }

  jobs.schedule('refresh-carrier-points', '41 * * * *', async () => {
    const ago = (ms: number): Date => new Date(clock.now().getTime() - ms);
    await db.delete(carrierPoints).where(lt(carrierPoints.usedAt, ago(KEPT_UNUSED_MS)));
    const stale = await db
      .select({ key: carrierPoints.key, method: carrierPoints.method, place: carrierPoints.place })
      .from(carrierPoints)
      .where(lt(carrierPoints.fetchedAt, ago(FRESH_FOR_MS)))
      .orderBy(asc(carrierPoints.fetchedAt))
      .limit(REFRESHED_PER_RUN);
    const failing = new Set<CarrierMethod>();
    for (const { key, method, place } of stale) {
      const points = failing.has(method) ? null : await download(method, place);
      if (!points) {
        failing.add(method);
        continue;
      }
      // A town does not lose all its points overnight: an empty list is more likely a broken reply.
      await db
        .update(carrierPoints)
        .set({ fetchedAt: clock.now(), ...(points.length > 0 && { points }) })
        .where(eq(carrierPoints.key, key));
    }
  });

  return {
    async inPlace(method, place) {
      const key = cacheKey(method, placeFields(place));
      const now = clock.now();
      const [stored] = await db.select().from(carrierPoints).where(eq(carrierPoints.key, key));
      if (stored) {
        if (now.getTime() - stored.usedAt.getTime() > DAY_MS) {
          await db.update(carrierPoints).set({ usedAt: now }).where(eq(carrierPoints.key, key));
        }
        return stored.points;
      }
      const points = await download(method, place);
      if (!points) {
        throw new ApiError(
          'unavailable',
          'Список пунктов сейчас недоступен. Повторите или выберите доставку до двери',
        );
      }
      await db
        .insert(carrierPoints)
        .values({ key, method, place, points, fetchedAt: now, usedAt: now })
        .onConflictDoNothing();
      return points;
    },
  };
}
