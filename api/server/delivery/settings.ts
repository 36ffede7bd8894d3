import { fullAddress, type CarrierMethod, type PickupTerms } from '@/api/contract/delivery';
import { deliverySettingsRoutes, type BoxList, type Warehouse } from '@/api/contract/delivery-settings';
import { addWorkingDays, nextWorkingMoment, type Calendar } from '@/utils/calendar';
import { moscowDay, type Day } from '@/utils/moscow-time';
import type { Box } from '@/utils/packing';
import type { User } from '../platform/http';
import type { Platform } from '../platform/platform';
import { createShopSetting } from '../platform/shop-settings';

// The cartons are the post's standard sizes. A full crate stays under 100 kg, where oversize rates may begin.
const INITIAL_BOXES: Box[] = [
  { name: 'Коробка S', lengthMm: 260, widthMm: 170, heightMm: 80, tareG: 200, maxLoadG: 6000 },
  { name: 'Коробка M', lengthMm: 300, widthMm: 200, heightMm: 150, tareG: 400, maxLoadG: 15_000 },
  { name: 'Коробка L', lengthMm: 400, widthMm: 270, heightMm: 180, tareG: 700, maxLoadG: 29_000 },
  { name: 'Ящик', lengthMm: 600, widthMm: 400, heightMm: 300, tareG: 7000, maxLoadG: 90_000 },
];
const INITIAL_HANDLING_DAYS = 1;

export interface DeliveryTerms {
  boxes: Box[];
  warehouse: Warehouse | null;
  calendar: Calendar;
}

export interface DeliverySettings {
  /** May query the database, so call it before a transaction opens. */
  get(): Promise<DeliveryTerms>;
  saveWarehouse(warehouse: Warehouse, manager: Pick<User, 'email'>): Promise<void>;
}

/** The day on which an order that is released at `moment` is packed and can leave. */
export function readyDay(moment: Date, { warehouse, calendar }: DeliveryTerms): Day {
  const start = moscowDay(nextWorkingMoment(moment, calendar));
  return addWorkingDays(start, warehouse?.handlingDays ?? INITIAL_HANDLING_DAYS, calendar);
}

export function pickupTerms(moment: Date, terms: DeliveryTerms): PickupTerms {
  const { warehouse } = terms;
  return {
    warehouse: warehouse && {
      address: fullAddress(warehouse.place, warehouse.address),
      hours: warehouse.hours,
    },
    readyDay: readyDay(moment, terms),
  };
}

export function serveSettings(platform: Platform, connected: CarrierMethod[]): DeliverySettings {
  const { http } = platform;
  const boxes = createShopSetting<BoxList>(platform, {
    key: 'boxes',
    title: 'коробки',
    initial: { boxes: INITIAL_BOXES },
  });
  const warehouse = createShopSetting<{ warehouse: Warehouse | null }>(platform, {
    key: 'warehouse',
    title: 'склад',
    initial: { warehouse: null },
  });
  const settings: DeliverySettings = {
    get: async () => ({
      ...(await boxes.get()),
      ...(await warehouse.get()),
      calendar: await platform.settings.calendar.get(),
    }),
    saveWarehouse: async (value, manager) => void (await warehouse.save({ warehouse: value }, manager)),
  };

  http.handle(deliverySettingsRoutes.getDeliverySettings, async () => ({
    ...(await settings.get()),
    connected,
  }));
  http.handle(deliverySettingsRoutes.saveBoxes, ({ body, user }) => boxes.save(body, user));
  http.handle(deliverySettingsRoutes.saveWarehouse, async ({ body, user }) => {
    await settings.saveWarehouse(body, user);
    return body;
  });
  return settings;
}
