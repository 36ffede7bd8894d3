import { z } from 'zod';
import { MAX_CART_LINES } from '@/utils/cart';
import { ORDER_STATUSES } from '@/utils/orders/status';
import { chuckRef } from './chucks';
import { day, id, idParams, kopecks, pageOf, pageQuery, timestamp } from './common';
import { deliveryChoice, deliveryMethod } from './delivery';
import { fit } from './products';
import { route } from './route';

export const orderStatus = z.enum(ORDER_STATUSES);
const payment = z.enum(['invoice', 'deferred']);

export const closingKind = z.enum(['upd', 'vat_invoice', 'delivery_note']);
export type ClosingKind = z.infer<typeof closingKind>;

export const CLOSING_TITLES: Record<ClosingKind, string> = {
  upd: 'УПД',
  vat_invoice: 'Счёт-фактура',
  delivery_note: 'Накладная',
};

export const orderDocument = z.object({
  id,
  kind: z.enum(['invoice', ...closingKind.options]),
  title: z.string(),
  /** A signed link, good for an hour. */
  pdfUrl: z.string(),
  sentAt: timestamp.nullable(),
});

export const orderLine = z.object({
  productId: id,
  sku: z.string(),
  name: z.string(),
  unit: z.string(),
  qty: z.int(),
  priceKopecks: kopecks,
  /** The line's share of the points. */
  discountKopecks: kopecks,
  totalKopecks: kopecks,
  vatRatePercent: z.int().nullable(),
  vatKopecks: kopecks,
  chuck: chuckRef.nullable(),
  chuckTitle: z.string().nullable(),
  fit: fit.nullable(),
});
export type OrderLine = z.infer<typeof orderLine>;

export const order = z.object({
  id,
  number: z.string(),
  status: orderStatus,
  createdAt: timestamp,
  buyerName: z.string(),
  lines: z.array(orderLine),
  subtotalKopecks: kopecks,
  pointsUsed: z.int(),
  pointsEarned: z.int(),
  /** `priceKopecks` is null while a manager has yet to set it. */
  delivery: z.object({ method: deliveryMethod, title: z.string(), priceKopecks: kopecks.nullable() }),
  vatKopecks: kopecks,
  totalKopecks: kopecks,
  payment,
  paidKopecks: z.int(),
  paid: z.boolean(),
  payBy: day.nullable(),
  /** What a manager must settle before the invoice is issued. */
  invoiceWaitsFor: z.array(z.enum(['fit', 'delivery_price'])),
  timeline: z.array(z.object({ text: z.string(), at: timestamp })),
  documents: z.array(orderDocument),
  /** The buyer has asked to cancel, and a manager has yet to answer. */
  isCancelRequested: z.boolean(),
});
export type Order = z.infer<typeof order>;

export const newOrder = z.object({
  profileId: id,
  delivery: deliveryChoice,
  payment,
  pointsUsed: z.int().min(0).max(1e9).default(0),
  /** The total that the buyer saw. Any other is refused. */
  expectedTotalKopecks: kopecks,
  /** The prices that the buyer saw, so that a refusal can name the line. */
  seenPrices: z
    .array(z.object({ productId: id, priceKopecks: kopecks }))
    .max(MAX_CART_LINES)
    .optional(),
  /** The buyer compared the dimensions of every line whose fit is not confirmed. */
  fitCompared: z.boolean().default(false),
});

export const orderRoutes = {
  placeOrder: route({
    method: 'POST',
    path: '/orders',
    summary: 'Order the cart. The same Idempotency-Key gives the same order',
    headers: z.looseObject({
      'idempotency-key': z.string('Нужен заголовок Idempotency-Key').min(1).max(200),
    }),
    body: newOrder,
    response: order,
  }),
  getCheckoutTerms: route({
    method: 'GET',
    path: '/checkout',
    summary: 'The days of deferred payment that the buyer has today, if any',
    response: z.object({ deferralDays: z.int().nullable() }),
  }),
  listOrders: route({
    method: 'GET',
    path: '/orders',
    summary: 'The buyer’s orders, newest first',
    query: pageQuery,
    response: pageOf(order),
  }),
  getOrder: route({
    method: 'GET',
    path: '/orders/:id',
    summary: 'An order',
    params: idParams,
    response: order,
  }),
  requestCancellation: route({
    method: 'PUT',
    path: '/orders/:id/cancellation-request',
    summary: 'Ask a manager to cancel an order that has not been shipped',
    params: idParams,
    response: order,
  }),
  getDocument: route({
    method: 'GET',
    path: '/documents/:id/pdf',
    summary: 'A document, by the signed link that its order gives',
    access: 'public',
    params: idParams,
    query: z.object({ token: z.string().max(1000).optional() }),
    response: 'file',
  }),
};
