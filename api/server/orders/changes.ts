import { eq } from 'drizzle-orm';
import { ApiError } from '@/api/contract/errors';
import { formatMoney } from '@/utils/money';
import { moscowDay } from '@/utils/moscow-time';
import {
  NEXT_STATUSES,
  OPEN_STATUSES,
  STATUS_TITLES,
  UNDONE_STATUSES,
  type OrderStatus,
} from '@/utils/orders/status';
import { lockProducts, moveStock } from '../catalog/stock';
import type { Db } from '../platform/database';
import { found } from '../platform/errors';
import { lockUser } from '../platform/user-lock';
import { ANSWER_CANCELLATION_FIRST } from './delivery/release';
import { requireStock } from './checkout';
import { isPaid, mayLeave, noted, sumsOf } from './invoicing';
import type { Parts } from './parts';
import { orders, payments, type OrderRow } from './tables';
import { taskOf } from './tasks';

/** Locks the buyer and then the order, as checkout does, so that the two never wait for each other. */
export async function lockOrder(tx: Db, id: string): Promise<OrderRow> {
  const [seen] = await tx.select({ userId: orders.userId }).from(orders).where(eq(orders.id, id));
  if (seen?.userId) await lockUser(tx, seen.userId);
  return found(
    (await tx.select().from(orders).where(eq(orders.id, id)).for('no key update'))[0],
    'Заказ не найден',
  );
}

/** Stores a changed order, and settles all that follows from its status and payments. */
export async function saveOrder(
  tx: Db,
  { points, delivery, clock }: Parts,
  changed: OrderRow,
): Promise<OrderRow> {
  const order = { ...changed, task: taskOf(changed, moscowDay(clock.now())) };
  const { id: orderId, userId, status } = order;
  if (userId) {
    const isUndone = UNDONE_STATUSES.includes(status);
    const counts = isPaid(order) && !isUndone;
    const goods = { userId, orderId, goodsKopecks: counts ? sumsOf(order).goodsKopecks : 0 };
    await points.countPaid(tx, goods);
    if (counts && status === 'delivered') order.pointsEarned = await points.earn(tx, goods);
    if (isUndone) await points.revert(tx, goods);
  } else if (!OPEN_STATUSES.includes(status)) {
    order.docEmail = null;
    await delivery.eraseContacts(tx, [orderId]);
  }
  await tx.update(orders).set(order).where(eq(orders.id, orderId));
  return order;
}

export async function releaseStock(tx: Db, order: OrderRow): Promise<OrderRow> {
  if (!order.isReserved) return order;
  await lockProducts(tx, order.lines);
  await moveStock(tx, 'release', order.lines);
  return { ...order, isReserved: false };
}

async function shipStock(tx: Db, order: OrderRow): Promise<OrderRow> {
  if (!mayLeave(order)) throw new ApiError('conflict', 'Заказ не оплачен: отгружать его нельзя');
  const rows = await lockProducts(tx, order.lines);
  if (!order.isReserved) {
    requireStock(rows, order.lines);
    await moveStock(tx, 'reserve', order.lines);
  }
  await moveStock(tx, 'ship', order.lines);
  return { ...order, isReserved: false };
}

const PUSHES = {
  confirmed: 'order_confirmed',
  shipped: 'order_shipped',
  delivered: 'order_delivered',
} as const;

export async function moveOrder(
  tx: Db,
  parts: Parts,
  order: OrderRow,
  status: OrderStatus,
): Promise<OrderRow> {
  const title = STATUS_TITLES[status];
  if (!NEXT_STATUSES[order.status].includes(status)) {
    throw new ApiError('conflict', `Из статуса «${STATUS_TITLES[order.status]}» нельзя перейти в «${title}»`);
  }
  if (status === 'confirmed' && order.payBy === null) {
    throw new ApiError('conflict', 'Сначала проверьте размеры и укажите стоимость доставки');
  }
  if (status === 'cancelled' && (await parts.delivery.hasActiveShipment(tx, order.id))) {
    throw new ApiError('conflict', 'Сначала отмените заявку у перевозчика');
  }
  if (status === 'delivered' && (order.shipmentPrompt === 'lost' || order.shipmentPrompt === 'returned')) {
    throw new ApiError('conflict', 'Груз не дошёл до покупателя. Отправьте заказ заново или закройте его');
  }
  if (status === 'shipped' && order.isCancelRequested)
    throw new ApiError('conflict', ANSWER_CANCELLATION_FIRST);
  let moved = order;
  if (status === 'cancelled') moved = await releaseStock(tx, order);
  if (status === 'shipped') moved = await shipStock(tx, order);
  if (order.userId && status in PUSHES) {
    const kind = PUSHES[status as keyof typeof PUSHES];
    await parts.notifications.send(tx, {
      userId: order.userId,
      kind,
      subjectId: order.id,
      title: `Заказ № ${order.number}`,
      body: title,
    });
  }
  return noted(
    { ...moved, status, isCancelRequested: order.isCancelRequested && status !== 'cancelled' },
    title,
    parts.clock.now(),
  );
}

export async function recordPayment(
  tx: Db,
  order: OrderRow,
  payment: { id: string; amountKopecks: number },
  now: Date,
): Promise<OrderRow> {
  const recorded = await tx
    .insert(payments)
    .values({ ...payment, orderId: order.id, recordedAt: now })
    .onConflictDoNothing()
    .returning();
  if (recorded.length === 0) return order;
  const paidKopecks = order.paidKopecks + payment.amountKopecks;
  if (order.payBy === null) throw new ApiError('conflict', 'Счёт ещё не выставлен');
  if (paidKopecks < 0)
    throw new ApiError('conflict', `Вернуть можно не больше ${formatMoney(order.paidKopecks)}`);
  const what = payment.amountKopecks > 0 ? 'Получена оплата' : 'Возвращено';
  return noted({ ...order, paidKopecks }, `${what} ${formatMoney(Math.abs(payment.amountKopecks))}`, now);
}
