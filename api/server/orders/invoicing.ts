import { eq } from 'drizzle-orm';
import type { Order } from '@/api/contract/orders';
import type { Seller, TradeTerms } from '@/api/contract/settings';
import { addWorkingDays, type Calendar } from '@/utils/calendar';
import { addDays, moscowDay } from '@/utils/moscow-time';
import { totalsOf, type Totals } from '@/utils/orders/totals';
import { buyerProfiles } from '../companies/tables';
import type { Db } from '../platform/database';
import type { Parts } from './parts';
import type { OrderRow } from './tables';

export interface Terms extends TradeTerms {
  seller: Seller;
  calendar: Calendar;
}

/** Read before a transaction opens. */
export async function readTerms({ settings }: Parts): Promise<Terms> {
  return {
    ...(await settings.tradeTerms.get()),
    seller: await settings.seller.get(),
    calendar: await settings.calendar.get(),
  };
}

export function sumsOf({
  lines,
  pointsUsed,
  deliveryKopecks,
  vatRatePercent,
}: OrderRow): Totals<OrderRow['lines'][number]> {
  return totalsOf(lines, { points: pointsUsed, deliveryKopecks: deliveryKopecks ?? 0, vatRatePercent });
}

export function invoiceWaitsFor({ isFitOpen, deliveryKopecks }: OrderRow): Order['invoiceWaitsFor'] {
  return [
    ...(isFitOpen ? (['fit'] as const) : []),
    ...(deliveryKopecks === null ? (['delivery_price'] as const) : []),
  ];
}

export function isPaid({ payBy, paidKopecks, totalKopecks }: OrderRow): boolean {
  return payBy !== null && paidKopecks >= totalKopecks;
}

/** Goods are booked, shipped or handed over only when this holds. */
export function mayLeave(order: OrderRow): boolean {
  return isPaid(order) || (order.payBy !== null && order.deferralDays !== null);
}

export function noted(order: OrderRow, text: string, at: Date): OrderRow {
  return { ...order, timeline: [...order.timeline, { text, at: at.toISOString() }] };
}

/** The profile's address as it is today, or as it was at checkout when the profile is gone. */
export async function documentAddressOf(db: Db, { profileId, docEmail }: OrderRow): Promise<string | null> {
  const [profile] = profileId
    ? await db.select().from(buyerProfiles).where(eq(buyerProfiles.id, profileId))
    : [];
  return profile?.docEmail ?? docEmail;
}

/** Issues the invoice once nothing holds it back, and gives the order as it must then be stored. */
export async function invoiceIfReady(tx: Db, parts: Parts, order: OrderRow, terms: Terms): Promise<OrderRow> {
  if (order.payBy !== null || invoiceWaitsFor(order).length > 0) return order;
  const now = parts.clock.now();
  const date = moscowDay(now);
  const payBy =
    order.deferralDays === null
      ? addWorkingDays(date, terms.payWithinWorkingDays, terms.calendar)
      : addDays(date, order.deferralDays);
  const { lines, vatKopecks, totalKopecks } = sumsOf(order);
  const price = order.deliveryKopecks ?? 0;
  const service = {
    sku: '',
    name: order.deliveryTitle,
    unit: '—',
    qty: 1,
    priceKopecks: price,
    discountKopecks: 0,
    totalKopecks: price,
  };
  await parts.documents.issueInvoice(
    tx,
    { orderId: order.id, version: order.invoiceVersion },
    {
      ...{ date, payBy, vatKopecks, totalKopecks },
      number: order.invoiceVersion > 1 ? `${order.number}-${order.invoiceVersion}` : String(order.number),
      seller: terms.seller,
      buyer: order.buyer,
      lines: price > 0 ? [...lines, service] : lines,
      vatRatePercent: order.vatRatePercent,
      deliveryTerms: `${order.deliveryTitle}. ${order.deferralDays === null ? 'Отгрузка после полной оплаты.' : 'Отгрузка с отсрочкой платежа.'}`,
      isDemo: parts.demo !== null,
    },
    order.docEmail,
  );
  return noted(
    { ...order, payBy },
    order.invoiceVersion > 1 ? 'Выставлен новый счёт' : 'Счёт выставлен',
    now,
  );
}
