import { sql } from 'drizzle-orm';
import { boolean, index, integer, jsonb, pgTable, text, uniqueIndex, uuid } from 'drizzle-orm/pg-core';
import type {
  CarrierMethod,
  DeliveryMode,
  PickupPoint,
  Place,
  QuoteGap,
  Recipient,
  StreetAddress,
} from '@/api/contract/delivery';
import type { ShipmentState, Stage, TimelineStep } from '@/api/contract/shipments';
import type { Goods } from '@/utils/packing';
import { moment, userReference } from '../platform/tables';

/** A carrier's price and term, and the tariff that must be booked to get them. */
export interface Price {
  priceKopecks: number;
  tariff: string;
  minDays: number;
  maxDays: number;
  dayKind: 'working' | 'calendar';
}

export type Answer = { kind: 'priced'; price: Price } | Pick<QuoteGap, 'kind' | 'reason'>;
export type Offer = Answer & { method: CarrierMethod; mode: DeliveryMode };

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
    byHand: boolean().notNull().default(false),
    trackingNos: jsonb().$type<string[]>().notNull().default([]),
    stage: text().$type<Stage>(),
    timeline: jsonb().$type<TimelineStep[]>().notNull().default([]),
    problem: text(),
    createdAt: moment().notNull(),
  },
  (table) => [
    uniqueIndex().on(table.orderId, table.attempt),
    uniqueIndex('one_live_shipment')
      .on(table.orderId)
      .where(sql`${table.state} in ('booking', 'unsure', 'booked')`),
  ],
);

export type OrderDeliveryRow = typeof orderDeliveries.$inferSelect;
export type Shipment = typeof shipments.$inferSelect;
