import { z } from 'zod';
import { day, done, id, idParams, timestamp } from './common';
import { deliveryMethod, deliveryMode, recipient } from './delivery';
import { boxMass, boxSize } from './delivery-settings';
import { route } from './route';

export const MAX_BOXES = 255;

/** Where a parcel is, whichever carrier has it. */
export const stage = z.enum([
  'booked',
  'in_transit',
  'ready_for_pickup',
  'delivered',
  'returning',
  'returned',
  'lost',
  'cancelled',
]);
export type Stage = z.infer<typeof stage>;

export const STAGE_TITLES: Record<Stage, string> = {
  booked: 'Отправление оформлено',
  in_transit: 'В пути',
  ready_for_pickup: 'Ждёт в пункте выдачи',
  delivered: 'Вручено получателю',
  returning: 'Возвращается на склад',
  returned: 'Вернулось на склад',
  lost: 'Утеряно перевозчиком',
  cancelled: 'Отправление отменено',
};

export const timelineStep = z.object({ stage, at: timestamp, location: z.string().nullable() });
export type TimelineStep = z.infer<typeof timelineStep>;

export const tracking = z.object({
  stage,
  /** The post gives each box a number. */
  numbers: z.array(z.object({ number: z.string(), url: z.string() })),
  /** Oldest first. */
  timeline: z.array(timelineStep),
  storageWarning: z.string().nullable(),
});
export type Tracking = z.infer<typeof tracking>;

const destination = z.object({
  title: z.string(),
  mode: deliveryMode,
  /** The door's or the point's. Null once the buyer's contacts are erased. */
  address: z.string().nullable(),
  pointHours: z.string().nullable(),
  recipient: recipient.nullable(),
  /** While the parcel is on its way, where the carrier named a term. */
  expected: z.object({ earliestDay: day, latestDay: day }).nullable(),
});
export type DestinationView = z.infer<typeof destination>;

export const orderDelivery = z.object({
  method: deliveryMethod,
  pickup: z
    .object({
      warehouse: z.object({ address: z.string(), hours: z.string() }).nullable(),
      /** These two are null until the order is confirmed, and paid or deferred, and again once it is closed. */
      readyDay: day.nullable(),
      code: z.string().nullable(),
    })
    .nullable(),
  destination: destination.nullable(),
  tracking: tracking.nullable(),
});
export type OrderDelivery = z.infer<typeof orderDelivery>;

export const measuredBox = boxSize.extend({ weightG: boxMass });
export type MeasuredBox = z.infer<typeof measuredBox>;

/** `unsure`: the carrier may or may not have the booking, and a manager must look. */
export const shipmentState = z.enum(['booking', 'unsure', 'failed', 'booked', 'cancelled', 'closed']);
export type ShipmentState = z.infer<typeof shipmentState>;

export const officeDelivery = z.object({
  method: deliveryMethod,
  destination: destination.nullable(),
  /** Why the goods may not leave now. Null when they may. */
  holdReason: z.string().nullable(),
  /** Why the carrier cannot be booked from here. A tracking number can still be typed in. */
  bookingObstacle: z.string().nullable(),
  /** The shipment's boxes, or those proposed for it. */
  boxes: z.array(measuredBox.extend({ name: z.string(), contents: z.array(z.string()) })),
  shipment: z
    .object({
      id,
      state: shipmentState,
      /** Our number for it in the carrier's account. */
      reference: z.string(),
      /** Booked elsewhere, with its number typed in. */
      byHand: z.boolean(),
      /** What went wrong, and what to do. */
      problem: z.string().nullable(),
      /** What the carrier said with the booking. */
      note: z.string().nullable(),
      tracking: tracking.nullable(),
    })
    .nullable(),
  pickupCheckedAt: timestamp.nullable(),
});
export type OfficeDelivery = z.infer<typeof officeDelivery>;

export const bookingInput = z.object({
  /** The proposed boxes in their order, as the manager weighed and measured them. */
  boxes: z.array(measuredBox).min(1).max(MAX_BOXES).optional(),
});

export const trackingNumberInput = z.object({
  trackingNo: z
    .string()
    .trim()
    .toUpperCase()
    .regex(/^[\dA-Z][\dA-Z -]{4,38}[\dA-Z]$/, 'Введите номер из квитанции: цифры и латинские буквы'),
});

export const pickupCodeInput = z.object({
  code: z
    .string()
    .trim()
    .regex(/^\d{3} ?\d{3}$/, 'В коде 6 цифр'),
});

export const reportedStage = stage.extract(['delivered', 'returning', 'returned', 'lost']);

const office = { access: 'manager', params: idParams } as const;
const command = { ...office, method: 'POST', response: done } as const;

export const shipmentRoutes = {
  getOrderDelivery: route({
    method: 'GET',
    path: '/orders/:id/delivery',
    summary: 'Where an order goes and how far it has come, or where to collect it',
    params: idParams,
    response: orderDelivery,
  }),
  getOfficeDelivery: route({
    ...office,
    method: 'GET',
    path: '/office/orders/:id/delivery',
    summary: 'An order’s destination, boxes and latest shipment',
    response: officeDelivery,
  }),
  book: route({
    ...command,
    path: '/office/orders/:id/delivery/booking',
    summary: 'Book the order with its carrier. The carrier’s answer comes later',
    body: bookingInput,
  }),
  setTrackingNumber: route({
    ...command,
    path: '/office/orders/:id/delivery/tracking-number',
    summary: 'Track a shipment that was booked elsewhere',
    body: trackingNumberInput,
  }),
  checkPickupCode: route({
    ...command,
    path: '/office/orders/:id/delivery/pickup-code',
    summary: 'Check the code of whoever came to collect the order',
    body: pickupCodeInput,
  }),
  cancelShipment: route({
    ...command,
    path: '/office/shipments/:id/cancel',
    summary: 'Cancel with the carrier, or with `byHand` record that the carrier no longer has the booking',
    body: z.object({ byHand: z.boolean().default(false) }),
    response: z.object({
      /** What to do by hand. Null when the shipment is cancelled. */
      instruction: z.string().nullable(),
    }),
  }),
  refreshShipment: route({
    ...command,
    path: '/office/shipments/:id/refresh',
    summary: 'Ask the carrier where the parcel is',
  }),
  dismissProblem: route({
    ...command,
    path: '/office/shipments/:id/dismiss',
    summary: 'Mark a carrier’s warning as dealt with',
  }),
  reportStage: route({
    ...command,
    path: '/office/shipments/:id/stage',
    summary: 'Record an outcome that the carrier’s tracking does not show',
    body: z.object({ stage: reportedStage }),
  }),
  getLabels: route({
    ...office,
    method: 'GET',
    path: '/office/shipments/:id/labels',
    summary: 'The carrier’s labels for the boxes, each PDF in base64',
    response: z.object({ items: z.array(z.base64()) }),
  }),
  cdekWebhook: route({
    method: 'POST',
    path: '/delivery/webhooks/cdek',
    summary: 'CDEK’s news of an order. It is unsigned, so it only prompts a poll',
    access: 'public',
    body: z.object({ uuid: z.string().max(100).optional() }),
    response: done,
  }),
};
