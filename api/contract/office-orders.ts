import { z } from 'zod';
import { done, email, id, idParams, kopecks, pageOf, pageQuery } from './common';
import { order, orderStatus } from './orders';
import { route } from './route';

const MAX_KOPECKS = 1e13;
const onOrder = { access: 'manager', method: 'POST', params: idParams, response: order } as const;

export const officeOrderRoutes = {
  listOrders: route({
    method: 'GET',
    path: '/office/orders',
    summary: 'All orders, newest first',
    access: 'manager',
    query: pageQuery.extend({ status: orderStatus.optional() }),
    response: pageOf(order),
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
  grantDeferral: route({
    method: 'PUT',
    path: '/office/deferrals',
    summary: 'Give a buyer deferred payment for so many days. Zero takes it away',
    access: 'manager',
    body: z.object({ email, days: z.int().min(0).max(365) }),
    response: done,
  }),
};
