import { z } from 'zod';
import { parsePhone } from '@/utils/phone';
import { day, done, id, idParams, kopecks, listOf, requiredText } from './common';
import { route } from './route';

export const CARRIER_METHODS = ['courier_network', 'freight', 'post'] as const;
export const carrierMethod = z.enum(CARRIER_METHODS);
export type CarrierMethod = z.infer<typeof carrierMethod>;

export const deliveryMethod = z.enum([...CARRIER_METHODS, 'pickup']);
export type DeliveryMethod = z.infer<typeof deliveryMethod>;

export const METHOD_TITLES: Record<DeliveryMethod, string> = {
  courier_network: 'СДЭК',
  freight: 'Деловые Линии',
  post: 'Почта России',
  pickup: 'Самовывоз',
};

const POINT_TITLES: Record<CarrierMethod, string> = {
  courier_network: 'до пункта выдачи',
  freight: 'до терминала',
  post: 'до отделения',
};

/** To the recipient's door, or to the carrier's pickup point, terminal or post office. */
export const deliveryMode = z.enum(['point', 'door']);
export type DeliveryMode = z.infer<typeof deliveryMode>;

/** «СДЭК, до пункта выдачи». */
export function deliveryTitle(method: CarrierMethod, mode: DeliveryMode): string {
  return `${METHOD_TITLES[method]}, ${mode === 'door' ? 'до двери' : POINT_TITLES[method]}`;
}

const postalCode = z.string().regex(/^\d{6}$/, 'В индексе 6 цифр');

/** A town or village. One that was typed by hand has only its name. */
export const place = z.object({
  name: requiredText(120, 'Укажите город'),
  /** The region and district, which tell same-named towns apart. */
  region: z.string().max(200).nullable(),
  postalCode: postalCode.nullable(),
  fiasId: z.guid().nullable(),
  kladrId: z
    .string()
    .regex(/^\d{13}$/)
    .nullable(),
});
export type Place = z.infer<typeof place>;

export function placeTitle({ name, region }: Place): string {
  return region ? `${name}, ${region}` : name;
}

/** The street and house within a place. */
export const streetAddress = z.object({
  line: requiredText(200, 'Укажите улицу и дом').regex(/\d|б\/н/i, 'Добавьте номер дома'),
  postalCode: postalCode.nullable(),
});
export type StreetAddress = z.infer<typeof streetAddress>;

/** The address as it is written on a parcel. */
export function fullAddress(where: Place, address: StreetAddress): string {
  return [address.postalCode, where.region, where.name, address.line].filter(Boolean).join(', ');
}

export const recipient = z.object({
  name: requiredText(100, 'Укажите, кто получит заказ'),
  phone: requiredText(40, 'Укажите телефон получателя').refine(
    (typed) => parsePhone(typed) !== null,
    'Введите российский номер, например 8 912 345-67-89',
  ),
});
export type Recipient = z.infer<typeof recipient>;

const pointCode = z.string().min(1).max(40);

export const pickupPoint = z.object({
  code: z.string(),
  name: z.string(),
  address: z.string(),
  hours: z.string(),
});
export type PickupPoint = z.infer<typeof pickupPoint>;

export const carrierChoice = z.object({
  method: carrierMethod,
  /** The quote that the buyer saw. It holds the place, the point and the price. */
  quoteId: z.uuid('Рассчитайте доставку'),
  mode: deliveryMode,
  /** Needed for delivery to the door. */
  address: streetAddress.optional(),
  recipient,
  /** The carrier gave no price, and a manager will set it. */
  managerPrice: z.boolean().optional(),
});
export type CarrierChoice = z.infer<typeof carrierChoice>;

/** The `delivery` of a new order. It never carries a price. */
export const deliveryChoice = z.discriminatedUnion(
  'method',
  [z.object({ method: z.literal('pickup') }), carrierChoice],
  'Выберите способ доставки',
);
export type DeliveryChoice = z.infer<typeof deliveryChoice>;

/** How an order is packed: «2 места, 31 кг». */
export const packingSummary = z.object({ pieces: z.int(), weightG: z.int() });
export type PackingSummary = z.infer<typeof packingSummary>;

export const quoteOption = z.object({
  method: deliveryMethod,
  /** Null for self-pickup. */
  mode: deliveryMode.nullable(),
  /** What the buyer pays, with VAT and insurance. */
  priceKopecks: kopecks,
  /** Calendar days from today. */
  minDays: z.int(),
  maxDays: z.int(),
  earliestDay: day,
  latestDay: day,
  packing: packingSummary.nullable(),
  /** Among the carriers' options. */
  cheapest: z.boolean(),
  fastest: z.boolean(),
});
export type QuoteOption = z.infer<typeof quoteOption>;

export const quoteGap = z.object({
  method: carrierMethod,
  mode: deliveryMode,
  /** `refused` cannot be chosen. A manager prices `no_price`. Asking again fills in `pending`. */
  kind: z.enum(['refused', 'no_price', 'pending']),
  reason: z.string(),
});
export type QuoteGap = z.infer<typeof quoteGap>;

export const quote = z.object({
  id,
  place,
  /** The point that the request named. */
  point: pickupPoint.extend({ method: carrierMethod }).nullable(),
  options: z.array(quoteOption),
  /** The carriers that have no option at all. */
  unavailable: z.array(quoteGap),
  /** Every way, to a point or to the door, that has no price. */
  gaps: z.array(quoteGap),
});
export type Quote = z.infer<typeof quote>;

export const quoteRequest = z
  .object({
    city: place.shape.name.optional(),
    place: place.optional(),
    point: z.object({ method: carrierMethod, code: pointCode }).optional(),
    /** Of the door, where it is known. */
    postalCode: postalCode.optional(),
  })
  .refine((request) => request.city ?? request.place, { path: ['city'], error: 'Укажите город' });
export type QuoteRequest = z.infer<typeof quoteRequest>;

export const savedAddress = z.object({ id, place, address: streetAddress.nullable(), recipient });
export type SavedAddress = z.infer<typeof savedAddress>;

/** Where and when an order is collected. */
export const pickupTerms = z.object({
  /** Null until a manager has described it. */
  warehouse: z.object({ address: z.string(), hours: z.string() }).nullable(),
  readyDay: day,
});
export type PickupTerms = z.infer<typeof pickupTerms>;

export const lastChoice = z.object({
  method: carrierMethod,
  mode: deliveryMode,
  place,
  pointCode: z.string().nullable(),
  address: streetAddress.nullable(),
  recipient,
});
export type LastChoice = z.infer<typeof lastChoice>;

export const deliveryStart = z.object({
  pickup: pickupTerms,
  /** Null when the buyer has never ordered, or collected their last order. */
  last: lastChoice.nullable(),
  addresses: z.array(savedAddress),
});
export type DeliveryStart = z.infer<typeof deliveryStart>;

const typed = requiredText(200);

export const deliveryRoutes = {
  getDeliveryStart: route({
    method: 'GET',
    path: '/delivery',
    summary: 'What checkout starts from: self-pickup, the last choice and the saved addresses',
    response: deliveryStart,
  }),
  forgetAddress: route({
    method: 'DELETE',
    path: '/delivery/addresses/:id',
    summary: 'Forget a saved address. Ordering saves one',
    params: idParams,
    response: done,
  }),
  suggestPlaces: route({
    method: 'GET',
    path: '/delivery/places',
    summary: 'Towns and villages whose name starts so',
    query: z.object({ q: typed }),
    response: listOf(place),
  }),
  suggestStreets: route({
    method: 'POST',
    path: '/delivery/streets',
    summary: 'Streets and houses of a place',
    body: z.object({ place, q: typed }),
    response: listOf(
      z.object({ line: z.string(), postalCode: z.string().nullable(), hasHouse: z.boolean() }),
    ),
  }),
  quoteDelivery: route({
    method: 'POST',
    path: '/delivery/quotes',
    summary: 'Every way to deliver the cart to a city, by its name or as a chosen place',
    body: quoteRequest,
    response: quote,
  }),
  listPoints: route({
    method: 'GET',
    path: '/delivery/quotes/:id/points',
    summary: 'A carrier’s points in the quote’s place that take its parcel',
    params: idParams,
    query: z.object({
      method: carrierMethod,
      q: z.string().trim().max(100).default(''),
      limit: z.coerce.number<number>().int().min(1).max(1000).default(50),
    }),
    response: listOf(pickupPoint).extend({ total: z.int() }),
  }),
};
