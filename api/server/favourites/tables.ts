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
    /** The price in the last alert that went out. */
    notifiedPriceKopecks: bigint({ mode: 'number' }),
    /** At any time since it was added. */
    wasOutOfStock: boolean().notNull(),
    /** When the alerts last looked. */
    isSoldOut: boolean().notNull(),
    addedAt: moment().notNull(),
  },
  (table) => [primaryKey({ columns: [table.userId, table.productId] })],
);
