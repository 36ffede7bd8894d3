import { eq, sql } from 'drizzle-orm';
import { boolean, index, integer, jsonb, pgTable, primaryKey, text, unique, uuid } from 'drizzle-orm/pg-core';
import type { ChuckRef } from '@/utils/fit/chuck';
import { moment, userReference } from '../platform/tables';
import type { Memory } from './consultant/request';

export const chatThreads = pgTable(
  'chat_threads',
  {
    /** The buyer's id. */
    id: userReference().primaryKey(),
    mode: text({ enum: ['ai', 'manager'] })
      .notNull()
      .default('ai'),
    state: text({ enum: ['open', 'escalated', 'closed'] })
      .notNull()
      .default('open'),
    lastSeq: integer().notNull().default(0),
    /** Since when the buyer has waited for a manager's reply. */
    waitingSince: moment(),
    memory: jsonb().$type<Memory>().notNull().default({}),
    updatedAt: moment().notNull(),
  },
  (table) => [
    index()
      .on(table.waitingSince)
      .where(eq(table.mode, sql`'manager'`)),
  ],
);

export const chatMessages = pgTable(
  'chat_messages',
  {
    threadId: uuid()
      .notNull()
      .references(() => chatThreads.id, { onDelete: 'cascade' }),
    seq: integer().notNull(),
    id: uuid().notNull().defaultRandom(),
    sender: text({ enum: ['user', 'ai', 'manager'] }).notNull(),
    text: text().notNull(),
    photoId: uuid(),
    productIds: uuid().array().notNull().default([]),
    chuck: jsonb().$type<ChuckRef>(),
    choices: text().array().notNull().default([]),
    awaitsConsultant: boolean().notNull().default(false),
    createdAt: moment().notNull(),
  },
  (table) => [primaryKey({ columns: [table.threadId, table.seq] }), unique().on(table.threadId, table.id)],
);

export type ThreadRow = typeof chatThreads.$inferSelect;
export type MessageRow = typeof chatMessages.$inferSelect;
