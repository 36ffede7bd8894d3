import { and, eq } from 'drizzle-orm';
import { orderRoutes } from '@/api/contract/orders';
import { moscowDay } from '@/utils/moscow-time';
import { onlyRow } from '../platform/database';
import type { Platform } from '../platform/platform';
import { requestCancellation } from './cancellation-request';
import { placeOrder } from './checkout';
import { deferralDaysOf } from './credit';
import { serveDeferrals } from './deferral-routes';
import { serveOrderDelivery } from './delivery';
import { serveJournal } from './journal-routes';
import { serveOffice } from './office-routes';
import type { Below } from './parts';
import { presentOrders, readOrder, readPage } from './present';
import { orders } from './tables';
import { scheduleUpkeep } from './upkeep';

export async function registerOrders(platform: Platform, below: Below): Promise<void> {
  const parts = { ...platform, ...below };
  const { http, db, clock } = platform;

  http.handle(orderRoutes.placeOrder, async ({ user, headers, body }) => {
    const placed = await placeOrder(parts, user.id, headers['idempotency-key'], body);
    return onlyRow(await presentOrders(parts, [placed]));
  });
  http.handle(orderRoutes.getCheckoutTerms, async ({ user }) => ({
    deferralDays: await deferralDaysOf(db, user.id, moscowDay(clock.now())),
  }));
  http.handle(orderRoutes.listOrders, ({ user, query }) =>
    readPage(parts, eq(orders.userId, user.id), query),
  );
  http.handle(orderRoutes.getOrder, ({ user, params }) =>
    readOrder(parts, and(eq(orders.id, params.id), eq(orders.userId, user.id))),
  );
  http.handle(orderRoutes.requestCancellation, async ({ user, params }) =>
    onlyRow(await presentOrders(parts, [await requestCancellation(parts, user.id, params.id)])),
  );
  serveOffice(parts);
  serveDeferrals(parts);
  serveJournal(parts);
  serveOrderDelivery(parts);
  scheduleUpkeep(parts);
}
