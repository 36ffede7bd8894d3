import { and, desc, eq } from 'drizzle-orm';
import { deliveryRoutes } from '@/api/contract/delivery';
import { ApiError } from '@/api/contract/errors';
import { shipmentRoutes } from '@/api/contract/shipments';
import { listAddresses } from '../../delivery/addresses';
import { readDestination } from '../../delivery/dispatch';
import { pickupTerms } from '../../delivery/settings';
import { latestShipment } from '../../delivery/shipment-state';
import { destinationOf, lastChoiceOf, trackingOf } from '../../delivery/views';
import { found } from '../../platform/errors';
import type { Parts } from '../parts';
import { orders } from '../tables';
import { parcelItems } from './parcel-items';
import { holdReason } from './release';

export function serveBuyerDelivery({ http, db, clock, cart, delivery, fitment }: Parts): void {
  http.handle(deliveryRoutes.getDeliveryStart, async ({ user }) => {
    const [lastOrder] = await db
      .select({ id: orders.id })
      .from(orders)
      .where(eq(orders.userId, user.id))
      .orderBy(desc(orders.number))
      .limit(1);
    const destination = lastOrder && (await readDestination(db, lastOrder.id));
    return {
      pickup: pickupTerms(clock.now(), await delivery.settings.get()),
      last: destination ? lastChoiceOf(destination) : null,
      addresses: await listAddresses(db, user.id),
    };
  });

  http.handle(deliveryRoutes.quoteDelivery, async ({ user, body }) => {
    const lines = await cart.readLines(db, user.id);
    if (lines.length === 0) throw new ApiError('cart_empty', 'Корзина пуста: доставлять пока нечего');
    const shelf = await fitment.shelf();
    const rows = lines.map(({ productId }) => shelf.requireProduct(productId));
    return delivery.quote(user.id, body, parcelItems(lines, rows));
  });

  http.handle(shipmentRoutes.getOrderDelivery, async ({ user, params }) => {
    const [row] = await db
      .select()
      .from(orders)
      .where(and(eq(orders.id, params.id), eq(orders.userId, user.id)));
    const order = found(row, 'Заказ не найден');
    const terms = await delivery.settings.get();
    const method = order.deliveryMethod;
    const destination = await readDestination(db, order.id);
    if (destination) {
      const tracking = trackingOf(await latestShipment(db, order.id));
      return {
        method,
        pickup: null,
        tracking,
        destination: destinationOf(destination, tracking, terms.calendar),
      };
    }
    // The last thing that happens to an order before it is collected is what released it.
    const releasedAt = new Date(order.timeline.at(-1)?.at ?? order.createdAt);
    const { warehouse, readyDay } = pickupTerms(releasedAt, terms);
    const isWaiting = order.status === 'confirmed' && holdReason(order) === null;
    const release = isWaiting
      ? { readyDay, code: delivery.pickup.codeOf(order.id) }
      : { readyDay: null, code: null };
    return { method, pickup: { warehouse, ...release }, destination: null, tracking: null };
  });
}
