import { inArray } from 'drizzle-orm';
import type { DeliveryChoice } from '@/api/contract/delivery';
import type { Db } from '../platform/database';
import type { Platform } from '../platform/platform';
import { saveAddress, serveAddresses } from './addresses';
import { checkChoice, type CheckedDelivery, type Line } from './choice';
import type { DeliveryConfig } from './environment';
import { servePlaces } from './places';
import { serveSettings, type DeliverySettings } from './settings';
import { closeShipments, isLive, latestShipment, newsOf, type ShipmentNews } from './shipment-state';
import { orderDeliveries } from './tables';

export type { CheckedDelivery };
export { shipmentChanged, type ShipmentNews, type ShipmentPrompt } from './shipment-state';

export interface Delivery {
  /** Checks the buyer's choice against the quote that the server holds. Self-pickup costs no query. */
  check(
    tx: Db,
    order: { userId: string; choice: DeliveryChoice; lines: readonly Line[] },
  ): Promise<CheckedDelivery>;
  keep(tx: Db, orderId: string, checked: CheckedDelivery): Promise<void>;
  /** While a carrier has, or may have, a booking, the order can be neither changed nor cancelled. */
  hasActiveShipment(db: Db, orderId: string): Promise<boolean>;
  readShipmentState(db: Db, orderId: string): Promise<ShipmentNews>;
  /** Stops following the order's shipment, so that it can be closed or booked again. */
  closeShipments(tx: Db, orderId: string): Promise<void>;
  eraseContacts(tx: Db, orderIds: string[]): Promise<void>;
  settings: DeliverySettings;
}

export async function registerDelivery(platform: Platform, _config: DeliveryConfig): Promise<Delivery> {
  const { clock } = platform;
  const settings = serveSettings(platform, []);
  servePlaces(platform);
  serveAddresses(platform);

  return {
    settings,
    closeShipments,
    check: (tx, order) => checkChoice(tx, order, clock.now()),
    async keep(tx, orderId, { userId, destination }) {
      if (!destination?.recipient) return;
      await tx.insert(orderDeliveries).values({ orderId, ...destination });
      await saveAddress(tx, userId, { ...destination, recipient: destination.recipient }, clock.now());
    },
    hasActiveShipment: async (db, orderId) => isLive(await latestShipment(db, orderId)),
    readShipmentState: async (db, orderId) => newsOf(await latestShipment(db, orderId)),
    async eraseContacts(tx, orderIds) {
      await tx
        .update(orderDeliveries)
        .set({ address: null, recipient: null })
        .where(inArray(orderDeliveries.orderId, orderIds));
    },
  };
}
