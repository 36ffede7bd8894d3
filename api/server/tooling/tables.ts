import { sql } from 'drizzle-orm';
import {
  boolean,
  doublePrecision,
  index,
  integer,
  jsonb,
  pgTable,
  text,
  uniqueIndex,
  uuid,
} from 'drizzle-orm/pg-core';
import type { ChuckRef } from '@/utils/fit/chuck';
import { moment, photos, userReference } from '../platform/tables';

export const savedChucks = pgTable(
  'saved_chucks',
  {
    id: uuid().primaryKey().defaultRandom(),
    /** The order of saving, which two equal moments would not tell. */
    position: integer().notNull().generatedAlwaysAsIdentity(),
    userId: userReference(),
    chuck: jsonb().$type<ChuckRef>().notNull(),
    /** The buyer's own words. For a register model the register's are shown. */
    brand: text().notNull().default(''),
    model: text().notNull().default(''),
    diameterMm: doublePrecision(),
    photoId: uuid().references(() => photos.id, { onDelete: 'set null' }),
    notes: text().notNull().default(''),
    isPrimary: boolean().notNull().default(false),
    createdAt: moment().notNull(),
  },
  (table) => [
    index().on(table.userId),
    index().on(table.photoId),
    uniqueIndex('saved_chucks_one_primary')
      .on(table.userId)
      .where(sql`${table.isPrimary}`),
  ],
);

export type SavedChuckRow = typeof savedChucks.$inferSelect;
