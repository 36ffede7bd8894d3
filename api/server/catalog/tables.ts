import { sql } from 'drizzle-orm';
import {
  bigint,
  boolean,
  check,
  customType,
  doublePrecision,
  index,
  integer,
  jsonb,
  pgTable,
  text,
  uuid,
} from 'drizzle-orm/pg-core';
import type { Material, ProductType, Sizes, Subtype } from '@/api/contract/products';
import type { Serration } from '@/utils/fit/mounting';

export const products = pgTable(
  'products',
  {
    id: uuid().primaryKey().defaultRandom(),
    /** The order in which the catalog shows them. */
    position: integer().notNull().generatedByDefaultAsIdentity(),
    sku: text().notNull().unique(),
    barcodes: text().array().notNull().default([]),
    name: text().notNull(),
    type: text().$type<ProductType>().notNull(),
    subtype: text().$type<Subtype>(),
    material: text().$type<Material>().notNull(),
    priceKopecks: bigint({ mode: 'number' }).notNull(),
    onHand: integer().notNull().default(0),
    reserved: integer().notNull().default(0),
    weightG: integer().notNull(),
    piecesPerSet: integer().notNull(),
    chuckInch: integer(),
    diameterMm: doublePrecision(),
    serration: text().$type<Serration>(),
    /** A jaw's slot, or a T-nut's tongue. */
    slotMm: doublePrecision(),
    /** A jaw's bolt, or the thread of a nut or screw. */
    bolt: text(),
    spacingMm: doublePrecision(),
    /** The T-slot family that a nut is for. */
    slotFamily: text(),
    sizes: jsonb().$type<Sizes>().notNull().default({}),
    listedModelIds: uuid().array().notNull().default([]),
    photoIds: uuid().array().notNull().default([]),
    /** Written by `searchTextOf`. */
    searchText: text().notNull(),
    isWithdrawn: boolean().notNull().default(false),
  },
  (table) => [
    index().using('gin', table.listedModelIds),
    check('products_stock', sql`${table.reserved} >= 0 and ${table.onHand} >= 0`),
  ],
);

export type ProductRow = typeof products.$inferSelect;

const transactionId = customType<{ data: string }>({ dataType: () => 'xid8' });

/** The transaction that last wrote each product. A trigger keeps it: see changes.ts. */
export const productChanges = pgTable(
  'product_changes',
  { productId: uuid().primaryKey(), changedIn: transactionId().notNull() },
  (table) => [index().on(table.changedIn)],
);
