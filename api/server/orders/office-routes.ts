import { and, eq, isNotNull } from 'drizzle-orm';
import { DONE } from '@/api/contract/common';
import { ApiError } from '@/api/contract/errors';
import { officeOrderRoutes, type OfficeOrder } from '@/api/contract/office-orders';
import { formatMoney } from '@/utils/money';
import { recordChange } from '../platform/changes';
import { onlyRow, type Db } from '../platform/database';
import { found } from '../platform/errors';
import type { User } from '../platform/http';
import { users } from '../platform/tables';
import { lockOrder, moveOrder, recordPayment, saveOrder } from './changes';
import { settleUndelivered } from './delivery/undelivered';
import { invoiceIfReady, noted, readTerms, sumsOf } from './invoicing';
import type { Parts } from './parts';
import { presentOrders, readOrder, readPage } from './present';
import { deferrals, orders, type OrderRow } from './tables';

export function serveOffice(parts: Parts): void {
  const { http, db, clock } = parts;

  /** Whatever the change adds to the timeline is also recorded under the manager's name. */
  async function change(
    id: string,
    manager: User,
    apply: (tx: Db, order: OrderRow) => Promise<OrderRow>,
  ): Promise<OfficeOrder> {
    const saved = await db.transaction(async (tx) => {
      const before = await lockOrder(tx, id);
      const after = await saveOrder(tx, parts, await apply(tx, before));
      for (const { text } of after.timeline.slice(before.timeline.length))
        await recordChange(tx, manager, `order:${id}`, text);
      return after;
    });
    return onlyRow(await presentOrders(parts, [saved]));
  }

  http.handle(officeOrderRoutes.listOrders, ({ query: { status, waiting, number, ...page } }) => {
    const where = and(
      status && eq(orders.status, status),
      waiting ? isNotNull(orders.task) : undefined,
      number ? eq(orders.number, number) : undefined,
    );
    return readPage(parts, where, page);
  });
  http.handle(officeOrderRoutes.getOrder, ({ params }) => readOrder(parts, eq(orders.id, params.id)));
  http.handle(officeOrderRoutes.moveOrder, ({ params, body, user }) =>
    change(params.id, user, (tx, order) => moveOrder(tx, parts, order, body.status)),
  );
  http.handle(officeOrderRoutes.settleUndelivered, ({ params, body, user }) =>
    change(params.id, user, (tx, order) => settleUndelivered(tx, parts, order, body.action)),
  );
  http.handle(officeOrderRoutes.recordPayment, ({ params, body, user }) =>
    change(params.id, user, (tx, order) => recordPayment(tx, order, body, clock.now())),
  );

  http.handle(
    officeOrderRoutes.settleOrder,
    async ({ params, body: { fitChecked, deliveryKopecks }, user }) => {
      const terms = await readTerms(parts);
      return change(params.id, user, (tx, before) => {
        if (before.status !== 'created' || before.payBy !== null)
          throw new ApiError('conflict', 'Этот заказ уже не ждёт проверки');
        let order = before;
        if (fitChecked && order.isFitOpen)
          order = noted({ ...order, isFitOpen: false }, 'Менеджер сверил размеры', clock.now());
        if (deliveryKopecks !== undefined && order.deliveryKopecks === null) {
          order = noted(
            { ...order, deliveryKopecks },
            `Доставка рассчитана: ${formatMoney(deliveryKopecks)}`,
            clock.now(),
          );
        }
        return invoiceIfReady(tx, parts, { ...order, totalKopecks: sumsOf(order).totalKopecks }, terms);
      });
    },
  );

  http.handle(officeOrderRoutes.grantDeferral, ({ body: { email, days }, user }) =>
    db.transaction(async (tx) => {
      const { id: userId } = found(
        (await tx.select().from(users).where(eq(users.email, email)))[0],
        'Покупателя с таким адресом нет',
      );
      await tx.delete(deferrals).where(eq(deferrals.userId, userId));
      if (days > 0) await tx.insert(deferrals).values({ userId, days });
      await recordChange(tx, user, `customer:${userId}`, `Отсрочка платежа, дней: ${days}`);
      return DONE;
    }),
  );
}
