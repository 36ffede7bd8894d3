import { sql } from 'drizzle-orm';
import { index, integer, jsonb, pgTable, text, unique, uuid } from 'drizzle-orm/pg-core';
import { moment } from '../platform/tables';
import type { Invoice } from './invoice';

/** Accounting records: they outlive the buyer's account. A new version replaces one, and none is ever changed. */
export const documents = pgTable(
  'documents',
  {
    id: uuid().primaryKey().defaultRandom(),
    orderId: uuid().notNull(),
    kind: text({ enum: ['invoice', 'upd', 'vat_invoice', 'delivery_note'] }).notNull(),
    version: integer().notNull().default(1),
    title: text().notNull(),
    /** What an invoice of ours says. An uploaded document has only its file. */
    invoice: jsonb().$type<Invoice>(),
    /** Set once, by whichever rendering finishes first. */
    fileKey: text(),
    /** The address that it has yet to reach. */
    mailTo: text(),
    sentAt: moment(),
    /** Set while the latest try to mail it has failed. */
    mailFailedAt: moment(),
    issuedAt: moment().notNull(),
    replacedAt: moment(),
  },
  (table) => [
    unique().on(table.orderId, table.kind, table.version),
    index('documents_unmailed')
      .on(table.orderId)
      .where(sql`mail_failed_at is not null`),
  ],
);

export type DocumentRow = typeof documents.$inferSelect;
