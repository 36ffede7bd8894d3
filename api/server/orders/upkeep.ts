import { and, eq, inArray, isNotNull, isNull, lt, notInArray, type SQL } from 'drizzle-orm';
import { moscowDay } from '@/utils/moscow-time';
import { OPEN_STATUSES } from '@/utils/orders/status';
import type { Db } from '../platform/database';
import { accountErased } from '../platform/topics';
import { lockOrder, releaseStock, saveOrder } from './changes';
import { isOwed, isUnderpaid } from './credit';
import { isPaid, noted } from './invoicing';
import type { Parts } from './parts';
import { orders, type OrderRow } from './tables';

/** What happens to orders with no one asking: unpaid ones give up their stock, and erased buyers their contacts. */
export function scheduleUpkeep(parts: Parts): void {
  const { db, jobs, clock, notifications } = parts;

  async function changeEach(
    where: SQL | undefined,
    apply: (tx: Db, order: OrderRow) => Promise<OrderRow>,
  ): Promise<void> {
    for (const { id } of await db.select({ id: orders.id }).from(orders).where(where)) {
      await db.transaction(async (tx) => saveOrder(tx, parts, await apply(tx, await lockOrder(tx, id))));
    }
  }

  jobs.schedule('release-unpaid-orders', '5 * * * *', () => {
    const isLate = and(isUnderpaid, isNull(orders.deferralDays), lt(orders.payBy, moscowDay(clock.now())));
    return changeEach(
      and(inArray(orders.status, OPEN_STATUSES), eq(orders.isReserved, true), isLate),
      async (tx, order) =>
        isPaid(order) || !order.isReserved
          ? order
          : noted(await releaseStock(tx, order), 'Срок оплаты прошёл, резерв снят', clock.now()),
    );
  });

  // Saving an order works its task out again.
  jobs.schedule('flag-overdue-debts', '10 * * * *', () =>
    changeEach(
      and(isOwed, isNull(orders.task), lt(orders.payBy, moscowDay(clock.now()))),
      async (_tx, order) => order,
    ),
  );

  // Saving a closed order that has no buyer erases its contacts.
  jobs.subscribe(accountErased, 'orders', () =>
    changeEach(
      and(isNull(orders.userId), isNotNull(orders.docEmail), notInArray(orders.status, OPEN_STATUSES)),
      async (_tx, order) => order,
    ),
  );

  for (const status of ['confirmed', 'shipped'] as const) {
    notifications.keepIf(
      `order_${status}`,
      async ({ subjectId }) =>
        (await db.$count(orders, and(eq(orders.id, subjectId), eq(orders.status, status)))) > 0,
    );
  }
}
