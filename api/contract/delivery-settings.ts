import { z } from 'zod';
import { optionalText, requiredText } from './common';
import { carrierMethod, place, recipient, streetAddress } from './delivery';
import { route } from './route';

const side = z.int('Целое число миллиметров').min(10, 'Не меньше 10 мм').max(3000, 'Не больше 3000 мм');
export const boxSize = z.object({ lengthMm: side, widthMm: side, heightMm: side });

export const boxMass = z.int('Укажите массу').min(1, 'Укажите массу').max(3_000_000, 'Не больше 3000 кг');

export const box = boxSize.extend({ name: requiredText(40), tareG: boxMass, maxLoadG: boxMass });

export const boxList = z.object({
  boxes: z.array(box).min(1, 'Нужна хотя бы одна коробка').max(20, 'Не больше 20 коробок'),
});
export type BoxList = z.infer<typeof boxList>;

export const warehouse = z.object({
  place,
  address: streetAddress,
  hours: requiredText(120, 'Укажите часы работы'),
  /** Whom a carrier calls about a parcel. */
  contact: recipient,
  handlingDays: z.int('Целое число дней').min(0).max(30, 'Не больше 30 дней'),
  /** The carrier's point to which the shop brings its parcels. Empty when the carrier collects them. */
  dropOffPoints: z.record(carrierMethod, optionalText(40)),
});
export type Warehouse = z.infer<typeof warehouse>;

const office = { access: 'manager' } as const;

export const deliverySettingsRoutes = {
  getDeliverySettings: route({
    ...office,
    method: 'GET',
    path: '/office/delivery',
    summary: 'The shop’s boxes, its warehouse and the carriers that it is connected to',
    response: boxList.extend({
      /** Null until a manager describes it. */
      warehouse: warehouse.nullable(),
      connected: z.array(carrierMethod),
    }),
  }),
  saveBoxes: route({
    ...office,
    method: 'PUT',
    path: '/office/delivery/boxes',
    summary: 'Change the boxes that orders are packed into',
    body: boxList,
    response: boxList,
  }),
  saveWarehouse: route({
    ...office,
    method: 'PUT',
    path: '/office/delivery/warehouse',
    summary: 'Change where orders are collected and sent from',
    body: warehouse,
    response: warehouse,
  }),
};
