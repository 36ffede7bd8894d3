import { and, eq, ne, sum, type SQL } from 'drizzle-orm';
import { ApiError } from '@/api/contract/errors';
import type { PointsSummary } from '@/api/contract/points';
import { cashback, tierFor } from '@/utils/points';
import type { Clock } from '../platform/clock';
import type { Db } from '../platform/database';
import { lockUser } from '../platform/user-lock';
import { paidGoods, pointsEntries } from './tables';

interface OfOrder {
  userId: string;
  orderId: string;
}

/** Every change is safe to repeat, takes `lockUser`, and does nothing for an erased account. */
export interface Points {
  summary(db: Db, userId: string): Promise<PointsSummary>;
  /** Makes the order's spending exactly `points`, taking or returning the difference. The 30% cap is the caller's. */
  spend(tx: Db, order: OfOrder & { points: number }): Promise<void>;
  revert(tx: Db, order: OfOrder): Promise<void>;
  /** Counts a paid order's goods toward the tier. Zero takes them out again, after a refund. */
  countPaid(tx: Db, order: OfOrder & { goodsKopecks: number }): Promise<void>;
  /** Credits a delivered and paid order once, at the tier that the buyer's other orders give. */
  earn(tx: Db, order: OfOrder & { goodsKopecks: number }): Promise<number>;
}

async function sumEntries(db: Db, where: SQL | undefined): Promise<number> {
  const [row] = await db
    .select({ total: sum(pointsEntries.delta) })
    .from(pointsEntries)
    .where(where);
  return Number(row?.total ?? 0);
}

async function sumPaid(db: Db, userId: string, exceptOrderId?: string): Promise<number> {
  const [row] = await db
    .select({ total: sum(paidGoods.goodsKopecks) })
    .from(paidGoods)
    .where(
      and(eq(paidGoods.userId, userId), exceptOrderId ? ne(paidGoods.orderId, exceptOrderId) : undefined),
    );
  return Number(row?.total ?? 0);
}

export function createLedger(clock: Clock): Points {
  const balanceOf = (db: Db, userId: string): Promise<number> =>
    sumEntries(db, eq(pointsEntries.userId, userId));

  const spend: Points['spend'] = async (tx, { userId, orderId, points }) => {
    if (!(await lockUser(tx, userId))) return;
    const spent = -(await sumEntries(
      tx,
      and(eq(pointsEntries.orderId, orderId), ne(pointsEntries.reason, 'earn')),
    ));
    const delta = spent - points;
    if (delta === 0) return;
    const balance = await balanceOf(tx, userId);
    if (balance + delta < 0) {
      throw new ApiError('points_exceeded', `Баллов не хватает: на счёте ${balance}`, {
        details: { balance },
      });
    }
    const reason = delta < 0 ? 'spend' : 'revert';
    await tx.insert(pointsEntries).values({ userId, orderId, delta, reason, createdAt: clock.now() });
  };

  return {
    spend,
    revert: (tx, order) => spend(tx, { ...order, points: 0 }),
    async summary(db, userId) {
      const paidKopecks = await sumPaid(db, userId);
      return { balance: await balanceOf(db, userId), tier: tierFor(paidKopecks).tier, paidKopecks };
    },
    async countPaid(tx, { userId, orderId, goodsKopecks }) {
      if (!(await lockUser(tx, userId))) return;
      await tx
        .insert(paidGoods)
        .values({ userId, orderId, goodsKopecks })
        .onConflictDoUpdate({ target: paidGoods.orderId, set: { goodsKopecks } });
    },
    async earn(tx, { userId, orderId, goodsKopecks }) {
      if (!(await lockUser(tx, userId))) return 0;
      const earned = await sumEntries(
        tx,
        and(eq(pointsEntries.orderId, orderId), eq(pointsEntries.reason, 'earn')),
      );
      if (earned > 0) return earned;
      const delta = cashback(goodsKopecks, tierFor(await sumPaid(tx, userId, orderId)));
      if (delta > 0) {
        await tx
          .insert(pointsEntries)
          .values({ userId, orderId, delta, reason: 'earn', createdAt: clock.now() });
      }
      return delta;
    },
  };
}
