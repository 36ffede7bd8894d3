import { inArray } from 'drizzle-orm';
import type { DeliveryChoice } from '@/api/contract/delivery';
import type { Db } from '../platform/database';
import type { Platform } from '../platform/platform';
import { saveAddress, serveAddresses } from './addresses';
import { workBookings } from './booking-job';
import { createCarriers } from './carriers';
import { checkChoice, type CheckedDelivery, type Line } from './choice';
import { createConnections } from './connections';
import { createDispatch, type Dispatch } from './dispatch';
import type { DeliveryConfig } from './environment';
import { createPickup, type Pickup } from './pickup';
import { servePlaces } from './places';
import { createPoints } from './points';
import { serveQuotes, type MakeQuote } from './quotes';
import { createRates } from './rates';
import { serveSettings, type DeliverySettings } from './settings';
import { serveShipments } from './shipment-routes';
import { closeShipments, isLive, latestShipment, newsOf, type ShipmentNews } from './shipment-state';
import { orderDeliveries } from './tables';
import { serveTracking } from './tracking';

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
  quote: MakeQuote;
  dispatch: Dispatch;
  pickup: Pickup;
}

export async function registerDelivery(platform: Platform, config: DeliveryConfig): Promise<Delivery> {
  const { clock } = platform;
  const connections = createConnections(platform, createCarriers(config));
  const settings = serveSettings(platform, connections.methods);
  const quote = serveQuotes(platform, {
    connections,
    settings,
    places: servePlaces(platform),
    points: createPoints(platform, connections),
    rates: createRates(platform, connections),
  });
  serveAddresses(platform);
  serveShipments(platform, connections);
  serveTracking(platform, connections);
  workBookings(platform, connections);

  return {
    settings,
    quote,
    dispatch: createDispatch(platform, connections),
    pickup: createPickup(platform),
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
