import { bigint, index, integer, pgTable, text, uuid } from 'drizzle-orm/pg-core';
import { moment, userReference } from '../platform/tables';

/** The ledger. A balance is its sum, and is stored nowhere else. */
export const pointsEntries = pgTable(
  'points_entries',
  {
    id: integer().primaryKey().generatedAlwaysAsIdentity(),
    userId: userReference(),
    orderId: uuid().notNull(),
    delta: integer().notNull(),
    reason: text({ enum: ['earn', 'spend', 'revert'] }).notNull(),
    createdAt: moment().notNull(),
  },
  (table) => [index().on(table.userId, table.id), index().on(table.orderId)],
);

export const paidGoods = pgTable(
  'paid_goods',
  {
    orderId: uuid().primaryKey(),
    userId: userReference(),
    goodsKopecks: bigint({ mode: 'number' }).notNull(),
  },
  (table) => [index().on(table.userId)],
);
