import { eq } from 'drizzle-orm';
import { DONE } from '@/api/contract/common';
import { ApiError } from '@/api/contract/errors';
import { shipmentRoutes } from '@/api/contract/shipments';
import { readDestination } from '../../delivery/dispatch';
import { isLive, latestShipment } from '../../delivery/shipment-state';
import { destinationOf, officeBoxes, officeShipment, trackingOf } from '../../delivery/views';
import { recordChange } from '../../platform/changes';
import type { Db } from '../../platform/database';
import { found } from '../../platform/errors';
import type { User } from '../../platform/http';
import { lockOrder } from '../changes';
import type { Parts } from '../parts';
import { orders, type OrderRow } from '../tables';
import { orderedItems } from './parcel-items';
import { holdReason } from './release';

export function serveOfficeDelivery({ http, db, settings, delivery }: Parts): void {
  /** Unpaid goods do not leave: every way out of the warehouse passes here, under the order's lock. */
  function release(
    id: string,
    manager: User,
    summary: string,
    work: (tx: Db, order: OrderRow) => Promise<void>,
  ): Promise<typeof DONE> {
    return db.transaction(async (tx) => {
      const order = await lockOrder(tx, id);
      const reason = holdReason(order);
      if (reason) throw new ApiError('conflict', reason);
      await work(tx, order);
      await recordChange(tx, manager, `order:${id}`, summary);
      return DONE;
    });
  }

  http.handle(shipmentRoutes.getOfficeDelivery, async ({ params: { id } }) => {
    const order = found((await db.select().from(orders).where(eq(orders.id, id)))[0], 'Заказ не найден');
    const terms = await delivery.settings.get();
    const [destination, shipment] = [await readDestination(db, id), await latestShipment(db, id)];
    const proposal =
      destination && !isLive(shipment)
        ? delivery.dispatch.propose(destination, await orderedItems(db, order), terms)
        : null;
    return {
      method: order.deliveryMethod,
      destination: destination ? destinationOf(destination, trackingOf(shipment), terms.calendar) : null,
      holdReason: holdReason(order),
      bookingObstacle: proposal?.obstacle ?? null,
      boxes: officeBoxes((proposal ?? shipment)?.boxes ?? []),
      shipment: shipment ? officeShipment(shipment) : null,
      pickupCheckedAt: (await delivery.pickup.checkedAt(db, id))?.toISOString() ?? null,
    };
  });

  http.handle(shipmentRoutes.book, async ({ params, body, user }) => {
    const shop = { terms: await delivery.settings.get(), seller: await settings.seller.get() };
    return release(params.id, user, 'Заявка перевозчику', async (tx, order) => {
      const consignment = {
        orderId: order.id,
        number: String(order.number),
        buyer: { company: order.buyer.name, inn: order.buyer.inn },
        items: await orderedItems(tx, order),
      };
      await delivery.dispatch.book(tx, consignment, shop, body.boxes);
    });
  });

  http.handle(shipmentRoutes.setTrackingNumber, ({ params, body, user }) =>
    release(params.id, user, 'Трек-номер введён вручную', (tx, { id, number }) =>
      delivery.dispatch.setTrackingNumber(tx, { orderId: id, number: String(number) }, body.trackingNo),
    ),
  );

  http.handle(shipmentRoutes.checkPickupCode, ({ params, body, user }) =>
    release(params.id, user, 'Код самовывоза проверен', (tx, { id }) =>
      delivery.pickup.checkCode(tx, id, body.code),
    ),
  );
}
