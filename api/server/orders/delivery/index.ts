import { shipmentChanged } from '../../delivery';
import { lockOrder, saveOrder } from '../changes';
import type { Parts } from '../parts';
import { serveBuyerDelivery } from './buyer-routes';
import { serveOfficeDelivery } from './office-routes';

/** The parts of delivery that need a cart or an order. */
export function serveOrderDelivery(parts: Parts): void {
  const { db, jobs, delivery } = parts;
  serveBuyerDelivery(parts);
  serveOfficeDelivery(parts);

  jobs.subscribe(shipmentChanged, 'orders', ({ orderId }) =>
    db.transaction(async (tx) => {
      const order = await lockOrder(tx, orderId);
      const { prompt } = await delivery.readShipmentState(tx, orderId);
      await saveOrder(tx, parts, { ...order, shipmentPrompt: prompt });
    }),
  );
}
