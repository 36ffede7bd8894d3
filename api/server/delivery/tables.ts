import { sql } from 'drizzle-orm';
import { date, index, integer, jsonb, pgTable, text, uniqueIndex, uuid } from 'drizzle-orm/pg-core';
import type {
  CarrierMethod,
  DeliveryMode,
  PickupPoint,
  Place,
  Recipient,
  StreetAddress,
} from '@/api/contract/delivery';
import type { ShipmentState, Stage, TimelineStep } from '@/api/contract/shipments';
import type { Goods } from '@/utils/packing';
import { moment, userReference } from '../platform/tables';
import type { Answer, Booking, BookingBox, BookingRequest, CarrierPoint, Price } from './carrier';

export type Rate = Answer | { kind: 'pending'; reason: string };
export type Offer = Rate & { method: CarrierMethod; mode: DeliveryMode };

export type ShipmentBox = BookingBox & { name: string };

/** Carriers' answers, shared by all processes. A row without one means that a process is asking. */
export const carrierRates = pgTable('carrier_rates', {
  key: text().primaryKey(),
  answer: jsonb().$type<Answer>(),
  expiresAt: moment().notNull(),
});

/** The last good list of a carrier's points in a place. */
export const carrierPoints = pgTable('carrier_points', {
  key: text().primaryKey(),
  method: text().$type<CarrierMethod>().notNull(),
  place: jsonb().$type<Place>().notNull(),
  points: jsonb().$type<CarrierPoint[]>().notNull(),
  fetchedAt: moment().notNull(),
  usedAt: moment().notNull(),
});

/** What a buyer was shown, held until they confirm. */
export const deliveryQuotes = pgTable(
  'delivery_quotes',
  {
    id: uuid().primaryKey().defaultRandom(),
    userId: userReference(),
    goods: jsonb().$type<Goods[]>().notNull(),
    place: jsonb().$type<Place>().notNull(),
    postalCode: text(),
    point: jsonb().$type<PickupPoint & { method: CarrierMethod }>(),
    offers: jsonb().$type<Offer[]>().notNull(),
    expiresAt: moment().notNull(),
  },
  (table) => [index().on(table.userId)],
);

export const savedAddresses = pgTable(
  'saved_addresses',
  {
    id: uuid().primaryKey().defaultRandom(),
    userId: userReference(),
    /** The place and street in lower case, so that an address is saved once. */
    key: text().notNull(),
    place: jsonb().$type<Place>().notNull(),
    address: jsonb().$type<StreetAddress>(),
    recipient: jsonb().$type<Recipient>().notNull(),
    usedAt: moment().notNull(),
  },
  (table) => [uniqueIndex().on(table.userId, table.key)],
);

/** Where a carrier takes an order. Self-pickup has no row. Orders lie above this folder, hence no foreign key. */
export const orderDeliveries = pgTable('order_deliveries', {
  orderId: uuid().primaryKey(),
  method: text().$type<CarrierMethod>().notNull(),
  mode: text().$type<DeliveryMode>().notNull(),
  place: jsonb().$type<Place>().notNull(),
  point: jsonb().$type<PickupPoint>(),
  address: jsonb().$type<StreetAddress>(),
  /** Null once erased. */
  recipient: jsonb().$type<Recipient>(),
  /** Null when a manager set the cost. */
  price: jsonb().$type<Price>(),
  /** The goods for which the price was given. */
  goods: jsonb().$type<Goods[]>().notNull(),
});

export const pickupChecks = pgTable('pickup_checks', {
  orderId: uuid().primaryKey(),
  checkedAt: moment().notNull(),
});

export const shipments = pgTable(
  'shipments',
  {
    id: uuid().primaryKey().defaultRandom(),
    orderId: uuid().notNull(),
    /** Counts the order's shipments, from 1. */
    attempt: integer().notNull(),
    method: text().$type<CarrierMethod>().notNull(),
    state: text().$type<ShipmentState>().notNull(),
    /** Our number for it in the carrier's account. No two shipments share one. */
    reference: text().notNull(),
    boxes: jsonb().$type<ShipmentBox[]>().notNull(),
    /** What the booking job sends. It names people, so it is kept only until the job has its answer. */
    request: jsonb().$type<BookingRequest>(),
    /** When a request that the carrier may have taken went out. Written before it does. */
    sentAt: moment(),
    /** Null for a shipment that was booked elsewhere. */
    booking: jsonb().$type<Booking>(),
    trackingNos: jsonb().$type<string[]>().notNull().default([]),
    stage: text().$type<Stage>(),
    /** The carrier's latest history, whole, since a carrier may withdraw an event. */
    carrierEvents: jsonb().$type<TimelineStep[]>().notNull().default([]),
    /** The booking, and outcomes that a manager recorded. */
    ownEvents: jsonb().$type<TimelineStep[]>().notNull().default([]),
    keptUntil: date(),
    alertsSeen: integer().notNull().default(0),
    polledAt: moment(),
    nextPollAt: moment(),
    problem: text(),
    createdAt: moment().notNull(),
  },
  (table) => [
    uniqueIndex().on(table.orderId, table.attempt),
    index().on(table.nextPollAt),
    uniqueIndex('one_live_shipment')
      .on(table.orderId)
      .where(sql`${table.state} in ('booking', 'unsure', 'booked')`),
  ],
);

export type OrderDeliveryRow = typeof orderDeliveries.$inferSelect;
export type Shipment = typeof shipments.$inferSelect;
