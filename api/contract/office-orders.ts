import { z } from 'zod';
import { MAX_CART_LINES } from '@/utils/cart';
import { FIT_KEYS } from '@/utils/fit/mounting';
import { ORDER_TASKS } from '@/utils/orders/tasks';
import { chuckRef, fitFacts } from './chucks';
import { done, email, id, idParams, kopecks, listOf, pageOf, pageQuery, queryFlag } from './common';
import { closingKind, order, orderDocument, orderStatus } from './orders';
import { plateScan } from './plates';
import { route } from './route';

/** `retrying` has failed and is tried again. `failed` has given up. `none` had no address. */
export const officeDocument = orderDocument.extend({
  mail: z.enum(['sending', 'retrying', 'failed', 'sent', 'none']),
});
export type OfficeDocument = z.infer<typeof officeDocument>;

export const officeOrder = order.extend({
  buyer: z.object({ inn: z.string(), kpp: z.string().nullable(), legalAddress: z.string() }),
  docEmail: z.string().nullable(),
  task: z.enum(ORDER_TASKS).nullable(),
  documents: z.array(officeDocument),
});
export type OfficeOrder = z.infer<typeof officeOrder>;

/** A line whose fit is not confirmed, with what a manager compares. */
const fitReview = z.object({
  sku: z.string(),
  name: z.string(),
  isRejected: z.boolean(),
  chuckTitle: z.string(),
  chuck: fitFacts,
  /** Which of the chuck's facts the buyer measured. The rest are the register's. */
  measured: z.array(z.enum(FIT_KEYS)),
  product: fitFacts,
  /** The buyer's latest photo of that chuck. */
  scan: plateScan.nullable(),
});
export type FitReview = z.infer<typeof fitReview>;

const customer = z.object({ email: z.string(), deferralDays: z.int() });

const MAX_KOPECKS = 1e13;
const onOrder = { access: 'manager', method: 'POST', params: idParams, response: officeOrder } as const;

export const officeOrderRoutes = {
  listOrders: route({
    method: 'GET',
    path: '/office/orders',
    summary: 'Orders, newest first. `q` is a number, a company’s name or INN, or the buyer’s e-mail',
    access: 'manager',
    query: pageQuery.extend({
      status: orderStatus.optional(),
      /** Those that wait for a manager. */
      waiting: queryFlag.optional(),
      unpaid: queryFlag.optional(),
      overdue: queryFlag.optional(),
      q: z.string().trim().max(254).optional(),
    }),
    response: pageOf(officeOrder).extend({
      /** The count stopped some way past this page, and more orders match. */
      exceedsTotal: z.boolean(),
    }),
  }),
  getOrder: route({ ...onOrder, method: 'GET', path: '/office/orders/:id', summary: 'Any order' }),
  reviewOrder: route({
    ...onOrder,
    method: 'GET',
    path: '/office/orders/:id/review',
    summary: 'The order’s buyer, and the scan and dimensions of each line whose fit is not confirmed',
    response: z.object({ customer: customer.nullable(), fits: z.array(fitReview) }),
  }),
  amendOrder: route({
    ...onOrder,
    method: 'PUT',
    path: '/office/orders/:id/lines',
    summary: 'Replace an unpaid order’s lines, and its invoice. Products that it had keep their prices',
    body: z.object({
      lines: z
        .array(z.object({ productId: id, qty: z.int().min(1).max(999), chuck: chuckRef.nullish() }))
        .min(1, 'В заказе должен остаться товар. Ненужный заказ отмените')
        .max(MAX_CART_LINES),
      deliveryKopecks: kopecks.max(MAX_KOPECKS).optional(),
    }),
  }),
  declineCancellation: route({
    ...onOrder,
    method: 'DELETE',
    path: '/office/orders/:id/cancellation-request',
    summary: 'Answer the buyer’s request to cancel by keeping the order',
  }),
  attachDocument: route({
    ...onOrder,
    path: '/office/orders/:id/documents/:kind',
    summary: 'Upload a closing document as PDF, and e-mail it. It replaces one of the same kind',
    params: idParams.extend({ kind: closingKind }),
    upload: 'file',
  }),
  resendDocument: route({
    ...onOrder,
    path: '/office/orders/:id/letters',
    summary: 'E-mail one of the order’s documents again',
    body: z.object({ documentId: id }),
  }),
  moveOrder: route({
    ...onOrder,
    path: '/office/orders/:id/status',
    summary: 'Move an order to its next status, or cancel it',
    body: z.object({ status: orderStatus }),
  }),
  recordPayment: route({
    ...onOrder,
    path: '/office/orders/:id/payments',
    summary: 'Record a payment, or with a negative amount a refund. The same `id` is recorded once',
    body: z.object({
      id,
      amountKopecks: z.int().min(-MAX_KOPECKS).max(MAX_KOPECKS).refine(Boolean, 'Укажите сумму'),
    }),
  }),
  settleOrder: route({
    ...onOrder,
    path: '/office/orders/:id/settlement',
    summary: 'Settle what the invoice waits for. It is issued when nothing is left open',
    body: z.object({
      fitChecked: z.literal(true).optional(),
      deliveryKopecks: kopecks.max(MAX_KOPECKS).optional(),
    }),
  }),
  settleUndelivered: route({
    ...onOrder,
    path: '/office/orders/:id/undelivered',
    summary: 'Send a lost or returned order again, or close it as returned',
    body: z.object({ action: z.enum(['resend', 'close']) }),
  }),
  listDeferrals: route({
    method: 'GET',
    path: '/office/deferrals',
    summary: 'The buyers who have deferred payment',
    access: 'manager',
    response: listOf(customer),
  }),
  grantDeferral: route({
    method: 'PUT',
    path: '/office/deferrals',
    summary: 'Give a buyer deferred payment for so many days. Zero takes it away',
    access: 'manager',
    body: z.object({ email, days: z.int().min(0).max(365) }),
    response: done,
  }),
};
