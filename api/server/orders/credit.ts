import { and, count, eq, inArray, lt, sql } from 'drizzle-orm';
import { ApiError } from '@/api/contract/errors';
import type { Day } from '@/utils/moscow-time';
import { OPEN_STATUSES } from '@/utils/orders/status';
import { onlyRow, type Db } from '../platform/database';
import { prepared } from '../platform/prepared';
import { deferrals, orders } from './tables';

export const isUnderpaid = lt(orders.paidKopecks, orders.totalKopecks);

/** Spelled as its partial index is. */
export const isOwed = sql`${isUnderpaid} and ${orders.status} not in ('cancelled', 'returned')`;

/** The days of deferral that the buyer has today: none while a debt is overdue. */
export async function deferralDaysOf(db: Db, userId: string, today: Day): Promise<number | null> {
  const [granted] = await db.select().from(deferrals).where(eq(deferrals.userId, userId));
  if (!granted) return null;
  const isDebt = inArray(orders.status, ['shipped', 'delivered']);
  const overdue = await db.$count(
    orders,
    and(eq(orders.userId, userId), isDebt, isUnderpaid, lt(orders.payBy, today)),
  );
  return overdue > 0 ? null : granted.days;
}

const countUnpaid = prepared('count_unpaid_orders', (db) =>
  db
    .select({ unpaid: count() })
    .from(orders)
    .where(
      and(eq(orders.userId, sql.placeholder('userId')), inArray(orders.status, OPEN_STATUSES), isUnderpaid),
    ),
);

/** Unpaid orders hold stock, so one buyer may have only so many. */
export async function requireRoomForOrder(tx: Db, userId: string, maxUnpaid: number): Promise<void> {
  if (onlyRow(await countUnpaid(tx, { userId })).unpaid < maxUnpaid) return;
  throw new ApiError(
    'too_many_unpaid_orders',
    `Неоплаченных заказов уже ${maxUnpaid}. Оплатите один из них или попросите менеджера отменить лишний`,
  );
}
