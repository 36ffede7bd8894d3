import { index, integer, jsonb, pgTable, primaryKey, uuid } from 'drizzle-orm/pg-core';
import type { ChuckRef } from '@/utils/fit/chuck';
import { products } from '../catalog/tables';
import { moment, userReference } from '../platform/tables';

export const cartLines = pgTable(
  'cart_lines',
  {
    id: uuid().primaryKey().defaultRandom(),
    userId: userReference(),
    productId: uuid()
      .notNull()
      .references(() => products.id),
    qty: integer().notNull(),
    chuck: jsonb().$type<ChuckRef>(),
    position: integer().notNull(),
    addedAt: moment().notNull(),
  },
  (table) => [index().on(table.userId)],
);

/** Remembered so that an addition whose reply was lost is not summed twice. */
export const cartAdditions = pgTable(
  'cart_additions',
  {
    userId: userReference(),
    id: uuid().notNull(),
    conflicts: uuid().array().notNull().default([]),
    appliedAt: moment().notNull(),
  },
  (table) => [primaryKey({ columns: [table.userId, table.id] })],
);
