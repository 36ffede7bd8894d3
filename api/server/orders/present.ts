import { desc, sql, type SQL } from 'drizzle-orm';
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
  return rows.map((row) => {
    const { lines, subtotalKopecks, vatKopecks, totalKopecks } = sumsOf(row);
    return {
      id: row.id,
      number: String(row.number),
      status: row.status,
      createdAt: row.createdAt.toISOString(),
      buyer: row.buyer,
      buyerName: row.buyer.name,
      docEmail: row.docEmail,
      lines,
      subtotalKopecks,
      pointsUsed: row.pointsUsed,
      pointsEarned: row.pointsEarned,
      delivery: { method: row.deliveryMethod, title: row.deliveryTitle, priceKopecks: row.deliveryKopecks },
      vatKopecks,
      totalKopecks,
      payment: row.deferralDays === null ? 'invoice' : 'deferred',
      paidKopecks: row.paidKopecks,
      paid: isPaid(row),
      payBy: row.payBy,
      task: row.task ?? (unmailed.has(row.id) ? 'mail' : null),
      invoiceWaitsFor: invoiceWaitsFor(row),
      timeline: row.timeline,
      documents: issued.filter(({ orderId }) => orderId === row.id),
      isCancelRequested: row.isCancelRequested,
    };
  });
}

export async function readOrder(parts: Parts, where: SQL | undefined): Promise<OfficeOrder> {
  const [order] = await presentOrders(parts, await parts.db.select().from(orders).where(where));
  return found(order, 'Заказ не найден');
}

/** Counts no further than `countAhead` orders past the page, and says so when there are more. */
export async function readPage(
  parts: Parts,
  where: SQL | undefined,
  { limit, offset }: { limit: number; offset: number },
  countAhead = 1_000_000,
): Promise<{ items: OfficeOrder[]; total: number; exceedsTotal: boolean }> {
  const { db } = parts;
  const rows = await db
    .select()
    .from(orders)
    .where(where)
    .orderBy(desc(orders.number))
    .limit(limit)
    .offset(offset);
  const isLastPage = rows.length < limit && (rows.length > 0 || offset === 0);
  const bound = offset + limit + countAhead;
  const matching = db
    .select({ one: sql`1` })
    .from(orders)
    .where(where)
    .limit(bound + 1);
  const [items, counted] = await Promise.all([
    presentOrders(parts, rows),
    isLastPage ? offset + rows.length : db.$count(sql`${matching} as matching`),
  ]);
  return { items, total: Math.min(counted, bound), exceedsTotal: counted > bound };
}
