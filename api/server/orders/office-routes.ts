import { eq } from 'drizzle-orm';
import { ApiError } from '@/api/contract/errors';
import { officeOrderRoutes, type OfficeOrder } from '@/api/contract/office-orders';
import { CLOSING_TITLES } from '@/api/contract/orders';
import { formatMoney } from '@/utils/money';
import { recordChange } from '../platform/changes';
import { onlyRow, type Db } from '../platform/database';
import type { User } from '../platform/http';
import { amendOrder } from './amendment';
import { lockOrder, moveOrder, recordPayment, saveOrder } from './changes';
import { settleUndelivered } from './delivery/undelivered';
import { documentAddressOf, invoiceIfReady, noted, readTerms, sumsOf } from './invoicing';
import type { Parts } from './parts';
import { presentOrders, readOrder, readPage } from './present';
import { reviewOrder } from './review';
import { matchesSearch } from './search';
import { orders, type OrderRow } from './tables';

// Counting every match of a hundred thousand orders would take far longer than reading the page.
const COUNTED_AHEAD = 200;

function requireClosable({ status }: OfficeOrder): void {
  if (status !== 'created' && status !== 'cancelled') return;
  throw new ApiError('conflict', 'Закрывающие документы добавляют к подтверждённому заказу');
}

export function serveOffice(parts: Parts): void {
  const { http, db, clock, documents } = parts;

  /** Whatever the change adds to the timeline is also recorded under the manager's name. */
  async function change(
    id: string,
    manager: User,
    apply: (tx: Db, order: OrderRow) => Promise<OrderRow>,
  ): Promise<OfficeOrder> {
    const saved = await db.transaction(async (tx) => {
      const locked = await lockOrder(tx, id);
      const before = { ...locked, docEmail: await documentAddressOf(tx, locked) };
      const after = await saveOrder(tx, parts, await apply(tx, before));
      for (const { text } of after.timeline.slice(before.timeline.length))
        await recordChange(tx, manager, `order:${id}`, text);
      return after;
    });
    return onlyRow(await presentOrders(parts, [saved]));
  }

  http.handle(officeOrderRoutes.listOrders, async ({ query }) =>
    readPage(parts, await matchesSearch(parts, query), query, COUNTED_AHEAD),
  );
  http.handle(officeOrderRoutes.reviewOrder, ({ params }) => reviewOrder(parts, params.id));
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

  http.handle(officeOrderRoutes.amendOrder, async ({ params, body, user }) => {
    const known = { terms: await readTerms(parts), shelf: await parts.fitment.shelf() };
    return change(params.id, user, (tx, order) => amendOrder(tx, parts, order, body, known));
  });

  http.handle(officeOrderRoutes.declineCancellation, ({ params, user }) =>
    change(params.id, user, async (_tx, order) => {
      if (!order.isCancelRequested)
        throw new ApiError('conflict', 'Покупатель не просит отменить этот заказ');
      return noted({ ...order, isCancelRequested: false }, 'Менеджер оставил заказ в силе', clock.now());
    }),
  );

  http.handle(officeOrderRoutes.attachDocument, async ({ params: { id, kind }, file, user }) => {
    requireClosable(await readOrder(parts, eq(orders.id, id)));
    const fileKey = await documents.storeUpload(file.bytes);
    return change(id, user, async (tx, order) => {
      const title = `${CLOSING_TITLES[kind]} к заказу № ${order.number}`;
      await documents.attach(tx, { orderId: id, kind, title, fileKey }, order.docEmail);
      return noted(order, `Добавлен документ: ${CLOSING_TITLES[kind]}`, clock.now());
    });
  });

  http.handle(officeOrderRoutes.resendDocument, ({ params: { id }, body: { documentId }, user }) =>
    change(id, user, async (tx, order) => {
      if (!order.docEmail) throw new ApiError('conflict', 'Покупатель удалил аккаунт, и его адрес стёрт');
      const title = await documents.mailAgain(tx, { orderId: id, id: documentId }, order.docEmail);
      await recordChange(tx, user, `order:${id}`, `Отправлен ещё раз: ${title}`);
      return order;
    }),
  );
}
