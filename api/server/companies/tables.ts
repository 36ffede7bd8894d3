import { pgTable, text, unique, uuid } from 'drizzle-orm/pg-core';
import { moment, userReference } from '../platform/tables';

export const buyerProfiles = pgTable(
  'buyer_profiles',
  {
    id: uuid().primaryKey().defaultRandom(),
    userId: userReference(),
    inn: text().notNull(),
    kpp: text(),
    ogrn: text().notNull(),
    name: text().notNull(),
    legalAddress: text().notNull(),
    docEmail: text().notNull(),
    /** The default is the one chosen last, or else the oldest: so there is always exactly one. */
    chosenAt: moment(),
    createdAt: moment().notNull(),
  },
  (table) => [unique().on(table.userId, table.inn, table.kpp).nullsNotDistinct()],
);
