import { z } from 'zod';
import { ORDER_TASKS } from '@/utils/orders/tasks';
import { done, email, id, idParams, kopecks, pageOf, pageQuery, queryFlag } from './common';
import { order, orderStatus } from './orders';
import { route } from './route';

export const officeOrder = order.extend({
  buyer: z.object({ inn: z.string(), kpp: z.string().nullable(), legalAddress: z.string() }),
  docEmail: z.string().nullable(),
  task: z.enum(ORDER_TASKS).nullable(),
});
export type OfficeOrder = z.infer<typeof officeOrder>;

const MAX_KOPECKS = 1e13;
const onOrder = { access: 'manager', method: 'POST', params: idParams, response: officeOrder } as const;

export const officeOrderRoutes = {
  listOrders: route({
    method: 'GET',
    path: '/office/orders',
    summary: 'Orders, newest first. `waiting` keeps those that wait for a manager',
    access: 'manager',
    query: pageQuery.extend({
      status: orderStatus.optional(),
      waiting: queryFlag.optional(),
      number: z.coerce.number<number>().int().min(1).max(2e9).optional(),
    }),
    response: pageOf(officeOrder),
  }),
  getOrder: route({ ...onOrder, method: 'GET', path: '/office/orders/:id', summary: 'Any order' }),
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
  grantDeferral: route({
    method: 'PUT',
    path: '/office/deferrals',
    summary: 'Give a buyer deferred payment for so many days. Zero takes it away',
    access: 'manager',
    body: z.object({ email, days: z.int().min(0).max(365) }),
    response: done,
  }),
};
