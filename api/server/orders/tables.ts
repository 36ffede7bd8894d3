import { isNotNull, sql } from 'drizzle-orm';
import {
  bigint,
  boolean,
  date,
  index,
  integer,
  jsonb,
  pgSequence,
  pgTable,
  text,
  unique,
  uuid,
} from 'drizzle-orm/pg-core';
import type { DeliveryMethod } from '@/api/contract/delivery';
import type { OrderLine } from '@/api/contract/orders';
import type { OrderStatus } from '@/utils/orders/status';
import type { OrderTask } from '@/utils/orders/tasks';
import type { ShipmentPrompt } from '../delivery/shipment-state';
import type { Invoice } from '../documents/invoice';
import { moment, userReference, users } from '../platform/tables';

export const orderNumbers = pgSequence('order_numbers', { startWith: 1001 });

export interface TimelineEntry {
  text: string;
  at: string;
}

export const orders = pgTable(
  'orders',
  {
    id: uuid().primaryKey().defaultRandom(),
    number: integer().notNull().unique(),
    /** Null once the buyer's account is erased. */
    userId: uuid().references(() => users.id, { onDelete: 'set null' }),
    idempotencyKey: text().notNull(),
    /** No foreign key: the buyer may delete the profile, of which `buyer` and `docEmail` are a copy. */
    profileId: uuid(),
    status: text().$type<OrderStatus>().notNull(),
    buyer: jsonb().$type<Invoice['buyer']>().notNull(),
    docEmail: text(),
    lines: jsonb().$type<OrderLine[]>().notNull(),
    pointsUsed: integer().notNull(),
    pointsEarned: integer().notNull().default(0),
    deliveryMethod: text().$type<DeliveryMethod>().notNull(),
    deliveryTitle: text().notNull(),
    /** Null while a manager has yet to set it. */
    deliveryKopecks: bigint({ mode: 'number' }),
    vatRatePercent: integer(),
    totalKopecks: bigint({ mode: 'number' }).notNull(),
    /** The sum of the order's payments, kept beside them under the order's lock. */
    paidKopecks: bigint({ mode: 'number' }).notNull().default(0),
    /** Null for prepayment. */
    deferralDays: integer(),
    /** Null until the invoice is issued. */
    payBy: date(),
    /** Of the current invoice, or of the next while there is none. */
    invoiceVersion: integer().notNull().default(1),
    isFitOpen: boolean().notNull(),
    isCancelRequested: boolean().notNull().default(false),
    /** Whether the lines are counted in the products' reserved stock. */
    isReserved: boolean().notNull(),
    shipmentPrompt: text().$type<ShipmentPrompt>(),
    /** Written by `taskOf`, so that the office can list what waits for a manager. */
    task: text().$type<OrderTask>(),
    timeline: jsonb().$type<TimelineEntry[]>().notNull(),
    createdAt: moment().notNull(),
  },
  (table) => [
    unique().on(table.userId, table.idempotencyKey),
    index().on(table.userId, table.number),
    index().on(table.status, table.number),
    index('orders_underpaid')
      .on(table.number)
      .where(sql`paid_kopecks < total_kopecks and status not in ('cancelled', 'returned')`),
    index('orders_by_inn').on(sql`(buyer ->> 'inn')`),
    index('orders_by_name').using('gin', sql`(buyer ->> 'name') gin_trgm_ops`),
    index('orders_with_task').on(table.number).where(isNotNull(table.task)),
  ],
);

export type OrderRow = typeof orders.$inferSelect;

export const payments = pgTable(
  'payments',
  {
    /** Chosen by the caller, so that a repeated request records nothing twice. */
    id: uuid().primaryKey(),
    orderId: uuid()
      .notNull()
      .references(() => orders.id),
    /** Negative for a refund. */
    amountKopecks: bigint({ mode: 'number' }).notNull(),
    recordedAt: moment().notNull(),
  },
  (table) => [index().on(table.orderId)],
);

export const deferrals = pgTable('deferrals', {
  userId: userReference().primaryKey(),
  days: integer().notNull(),
});
