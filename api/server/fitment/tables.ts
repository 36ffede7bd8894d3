import { boolean, doublePrecision, integer, pgTable, text, unique, uuid } from 'drizzle-orm/pg-core';
import type { MountKind } from '@/utils/fit/chuck';
import type { Serration } from '@/utils/fit/mounting';

export const chuckModels = pgTable(
  'chuck_models',
  {
    id: uuid().primaryKey().defaultRandom(),
    brand: text().notNull(),
    model: text().notNull(),
    aliases: text().array().notNull().default([]),
    diameterMm: doublePrecision().notNull(),
    bodyDiameterMm: doublePrecision(),
    jawCount: integer(),
    mountKind: text().$type<MountKind>(),
    serration: text().$type<Serration>(),
    slotMm: doublePrecision(),
    bolt: text(),
    spacingMm: doublePrecision(),
    /** Models of one family take the same T-nuts. */
    slotFamily: text().notNull(),
    maxRpm: integer(),
    /** For this model's jaw screws, from its own maker. It is never shown without its source. */
    torqueNm: doublePrecision(),
    torqueSource: text(),
    evidence: text({ enum: ['source', 'partial', 'recalled', 'shop'] }).notNull(),
    source: text(),
    isConfirmed: boolean().notNull().default(false),
  },
  (table) => [unique().on(table.brand, table.model)],
);

export type ChuckModelRow = typeof chuckModels.$inferSelect;
