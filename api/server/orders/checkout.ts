import { and, eq, sql } from 'drizzle-orm';
import type { z } from 'zod';
import { ApiError } from '@/api/contract/errors';
import type { newOrder } from '@/api/contract/orders';
import { formatMoney, sum } from '@/utils/money';
import { moscowDay } from '@/utils/moscow-time';
import { totalsOf } from '@/utils/orders/totals';
import { pointsCap } from '@/utils/points';
import { availableOf, lockProducts, moveStock, type Quantity } from '../catalog/stock';
import type { ProductRow } from '../catalog/tables';
import { onlyRow } from '../platform/database';
import { found } from '../platform/errors';
import { prepared, preparedInsert } from '../platform/prepared';
import { lockUser } from '../platform/user-lock';
import { deferralDaysOf, requireRoomForOrder } from './credit';
import { goodsOf } from './goods';
import { invoiceIfReady, readTerms } from './invoicing';
import type { Parts } from './parts';
import { orders, type OrderRow } from './tables';
import { taskOf } from './tasks';

type Request = z.output<typeof newOrder>;

const findByKey = prepared('order_by_key', (db) =>
  db
    .select()
    .from(orders)
    .where(
      and(
        eq(orders.userId, sql.placeholder('userId')),
        eq(orders.idempotencyKey, sql.placeholder('idempotencyKey')),
      ),
    ),
);
const takeNumber = prepared('next_order_number', (db) =>
  db.select({ number: sql`number`.mapWith(Number) }).from(sql`nextval('order_numbers') as number`),
);
const insertOrder = preparedInsert('insert_order', orders);

/** Refuses with every product that is short, and what is left of it. */
export function requireStock(rows: Map<string, ProductRow>, lines: readonly Quantity[]): void {
  const wanted = (id: string): number =>
    sum(lines.filter((line) => line.productId === id).map((line) => line.qty));
  const short = [...rows.values()].filter((row) => availableOf(row) < wanted(row.id));
  if (short.length === 0) return;
  const names = short.map((row) => `«${row.name}» — осталось ${availableOf(row)}`);
  const details = short.map((row) => ({ productId: row.id, stockQty: availableOf(row) }));
  throw new ApiError('out_of_stock', `Не хватает на складе: ${names.join('; ')}`, { details });
}

function requireSeenTotal(totalKopecks: number, rows: Map<string, ProductRow>, request: Request): void {
  if (totalKopecks === request.expectedTotalKopecks) return;
  const seen = new Map(request.seenPrices?.map((line) => [line.productId, line.priceKopecks]));
  const changed = [...rows.values()].filter((row) => seen.get(row.id) !== row.priceKopecks);
  const prices = changed.map((row) => ` «${row.name}» стоит ${formatMoney(row.priceKopecks)}.`).join('');
  const details = {
    totalKopecks,
    lines: changed.map(({ id, priceKopecks }) => ({ productId: id, priceKopecks })),
  };
  throw new ApiError(
    'total_changed',
    `Сумма заказа теперь ${formatMoney(totalKopecks)}.${prices} Проверьте и подтвердите снова`,
    { details },
  );
}

/** One transaction, under the buyer's lock: a second tab or a retry waits, and then finds this order. */
export async function placeOrder(
  parts: Parts,
  userId: string,
  idempotencyKey: string,
  request: Request,
): Promise<OrderRow> {
  const { db, cart, companies, delivery, fitment, points, clock } = parts;
  const [terms, shelf] = [await readTerms(parts), await fitment.shelf()];

  return db.transaction(async (tx) => {
    await lockUser(tx, userId);
    const [placed] = await findByKey(tx, { userId, idempotencyKey });
    if (placed) return placed;

    const now = clock.now();
    const { name, inn, kpp, legalAddress, docEmail } = await companies.requireProfile(
      tx,
      userId,
      request.profileId,
    );
    const inCart = await cart.readLines(tx, userId);
    if (inCart.length === 0)
      throw new ApiError('cart_empty', 'Корзина пуста. Если вы уже подтвердили заказ, он в списке заказов');
    const deferralDays =
      request.payment === 'deferred' ? await deferralDaysOf(tx, userId, moscowDay(now)) : null;
    if (request.payment === 'deferred' && deferralDays === null) {
      throw new ApiError('forbidden', 'Отсрочка платежа вам сейчас недоступна. Выберите оплату по счёту');
    }
    await requireRoomForOrder(tx, userId, terms.maxUnpaidOrders);
    const shipping = await delivery.check(tx, { userId, choice: request.delivery, lines: inCart });

    const rows = await lockProducts(tx, inCart);
    requireStock(rows, inCart);
    const locked = inCart.map((line) => ({
      ...line,
      row: found(rows.get(line.productId), 'Товар не найден'),
    }));
    const { vatRatePercent } = terms;
    const goods = goodsOf(shelf, locked, vatRatePercent);
    const cap = pointsCap(sum(goods.map((line) => line.priceKopecks * line.qty)));
    if (request.pointsUsed > cap)
      throw new ApiError('points_exceeded', `Баллами можно оплатить до 30% товаров: не больше ${cap}`);
    const { lines, totalKopecks } = totalsOf(goods, {
      points: request.pointsUsed,
      deliveryKopecks: shipping.priceKopecks ?? 0,
      vatRatePercent,
    });
    requireSeenTotal(totalKopecks, rows, request);

    const draft: OrderRow = {
      ...{ userId, idempotencyKey, docEmail, lines, totalKopecks, deferralDays, vatRatePercent },
      id: crypto.randomUUID(),
      number: onlyRow(await takeNumber(tx, {})).number,
      profileId: request.profileId,
      status: 'created',
      buyer: { name, inn, kpp, legalAddress },
      pointsUsed: request.pointsUsed,
      pointsEarned: 0,
      deliveryMethod: shipping.method,
      deliveryTitle: shipping.title,
      deliveryKopecks: shipping.priceKopecks,
      paidKopecks: 0,
      payBy: null,
      invoiceVersion: 1,
      isCancelRequested: false,
      // The buyer's tick vouches for a `check`. A part that the rules reject always goes to a manager.
      isFitOpen: lines.some(({ fit }) => fit === 'none' || (fit === 'check' && !request.fitCompared)),
      isReserved: true,
      shipmentPrompt: null,
      task: null,
      timeline: [{ text: 'Заказ создан', at: now.toISOString() }],
      createdAt: now,
    };
    if (draft.pointsUsed > 0) await points.spend(tx, { userId, orderId: draft.id, points: draft.pointsUsed });
    await moveStock(tx, 'reserve', lines);
    await delivery.keep(tx, draft.id, shipping);
    await cart.clear(tx, userId);
    const order = await invoiceIfReady(tx, parts, draft, terms);
    await insertOrder(tx, { ...order, task: taskOf(order, moscowDay(now)) });
    return order;
  });
}
