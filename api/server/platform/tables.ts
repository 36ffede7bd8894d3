import type { NotNull } from 'drizzle-orm';
import {
  index,
  integer,
  jsonb,
  pgTable,
  text,
  timestamp,
  uuid,
  type PgTimestampBuilderInitial,
  type PgUUIDBuilderInitial,
} from 'drizzle-orm/pg-core';

/** A moment column. Give it `clock.now()`, so that tests can move time. */
export const moment = (): PgTimestampBuilderInitial<''> => timestamp({ withTimezone: true, mode: 'date' });

// Every concept's rows belong to a user, so the table is here. Erasure cascades from it.
export const users = pgTable('users', {
  id: uuid().primaryKey().defaultRandom(),
  email: text().notNull().unique(),
  displayName: text().notNull().default(''),
  role: text({ enum: ['buyer', 'manager'] })
    .notNull()
    .default('buyer'),
  createdAt: moment().notNull(),
});

/** The owner of a row that is erased with their account. */
export const userReference = (): NotNull<PgUUIDBuilderInitial<''>> =>
  uuid()
    .notNull()
    .references(() => users.id, { onDelete: 'cascade' });

export const sessions = pgTable(
  'sessions',
  {
    id: uuid().primaryKey().defaultRandom(),
    userId: userReference(),
    /** Counts rotations. A refresh token names the generation that it was issued for. */
    generation: integer().notNull().default(0),
    rotatedAt: moment().notNull(),
  },
  (table) => [index().on(table.userId)],
);

export const photos = pgTable(
  'photos',
  {
    id: uuid().primaryKey().defaultRandom(),
    /** Null for a public photo. No foreign key: the row outlives an erased owner until the file is gone. */
    ownerId: uuid(),
    createdAt: moment().notNull(),
  },
  (table) => [index().on(table.ownerId)],
);

export const shopSettings = pgTable('shop_settings', {
  key: text().primaryKey(),
  value: jsonb().notNull(),
});

export const managerChanges = pgTable(
  'manager_changes',
  {
    id: integer().primaryKey().generatedAlwaysAsIdentity(),
    subject: text().notNull(),
    summary: text().notNull(),
    manager: text().notNull(),
    at: moment().notNull().defaultNow(),
  },
  (table) => [index().on(table.subject, table.id)],
);

export const rateWindows = pgTable('rate_windows', {
  key: text().primaryKey(),
  used: integer().notNull(),
  endsAt: moment().notNull(),
});
