import { bigint, boolean, pgTable, primaryKey, uuid } from 'drizzle-orm/pg-core';
import { products } from '../catalog/tables';
import { moment, userReference } from '../platform/tables';

export const favourites = pgTable(
  'favourites',
  {
    userId: userReference(),
    productId: uuid()
      .notNull()
      .references(() => products.id, { onDelete: 'cascade' }),
    priceAtAddKopecks: bigint({ mode: 'number' }).notNull(),
    wasOutOfStock: boolean().notNull(),
    addedAt: moment().notNull(),
  },
  (table) => [primaryKey({ columns: [table.userId, table.productId] })],
);
