import { desc, type SQL } from 'drizzle-orm';
import type { OfficeOrder } from '@/api/contract/office-orders';
import { found } from '../platform/errors';
import { invoiceWaitsFor, isPaid, sumsOf } from './invoicing';
import type { Parts } from './parts';
import { orders, type OrderRow } from './tables';

/** A buyer's routes keep only the fields of their own schema. */
export async function presentOrders({ db, documents }: Parts, rows: OrderRow[]): Promise<OfficeOrder[]> {
  const issued = await documents.listFor(
    db,
    rows.map(({ id }) => id),
  );
  const unmailed = new Set(
    issued.filter(({ mail }) => mail === 'retrying' || mail === 'failed').map(({ orderId }) => orderId),
  );
  return rows.map((row) => ({
    ...row,
    ...sumsOf(row),
    number: String(row.number),
    createdAt: row.createdAt.toISOString(),
    buyerName: row.buyer.name,
    delivery: { method: row.deliveryMethod, title: row.deliveryTitle, priceKopecks: row.deliveryKopecks },
    payment: row.deferralDays === null ? 'invoice' : 'deferred',
    paid: isPaid(row),
    task: row.task ?? (unmailed.has(row.id) ? 'mail' : null),
    invoiceWaitsFor: invoiceWaitsFor(row),
    documents: issued.filter(({ orderId }) => orderId === row.id),
  }));
}

export async function readOrder(parts: Parts, where: SQL | undefined): Promise<OfficeOrder> {
  const [order] = await presentOrders(parts, await parts.db.select().from(orders).where(where));
  return found(order, 'Заказ не найден');
}

export async function readPage(
  parts: Parts,
  where: SQL | undefined,
  { limit, offset }: { limit: number; offset: number },
): Promise<{ items: OfficeOrder[]; total: number }> {
  const rows = await parts.db
    .select()
    .from(orders)
    .where(where)
    .orderBy(desc(orders.number))
    .limit(limit)
    .offset(offset);
  return { items: await presentOrders(parts, rows), total: await parts.db.$count(orders, where) };
}
