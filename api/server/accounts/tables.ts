import { index, integer, pgTable, primaryKey, text } from 'drizzle-orm/pg-core';
import { moment, userReference } from '../platform/tables';

export const signInCodes = pgTable('sign_in_codes', {
  email: text().primaryKey(),
  digest: text().notNull(),
  guesses: integer().notNull(),
  consentVersion: text().notNull(),
  requestedAt: moment().notNull(),
});

export const identities = pgTable(
  'identities',
  {
    provider: text({ enum: ['yandex', 'google'] }).notNull(),
    subject: text().notNull(),
    userId: userReference(),
  },
  (table) => [primaryKey({ columns: [table.provider, table.subject] }), index().on(table.userId)],
);

export const consents = pgTable(
  'consents',
  {
    userId: userReference(),
    version: text().notNull(),
    givenAt: moment().notNull(),
  },
  (table) => [primaryKey({ columns: [table.userId, table.version] })],
);
