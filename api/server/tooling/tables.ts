import { index, jsonb, pgTable, uuid } from 'drizzle-orm/pg-core';
import type { ChuckRef } from '@/utils/fit/chuck';
import { moment, userReference } from '../platform/tables';

export const savedChucks = pgTable(
  'saved_chucks',
  {
    id: uuid().primaryKey().defaultRandom(),
    userId: userReference(),
    chuck: jsonb().$type<ChuckRef>().notNull(),
    createdAt: moment().notNull(),
  },
  (table) => [index().on(table.userId)],
);
