import { sql } from 'drizzle-orm';
import { index, jsonb, pgTable, uuid } from 'drizzle-orm/pg-core';
import type { PlateCorrection, PlateReading } from '@/api/contract/plates';
import { moment, userReference } from '../platform/tables';

export const plateScans = pgTable(
  'plate_scans',
  {
    id: uuid().primaryKey().defaultRandom(),
    userId: userReference(),
    photoId: uuid().notNull(),
    reading: jsonb().$type<PlateReading>().notNull(),
    correction: jsonb().$type<PlateCorrection>(),
    /** The register model that the photo shows: the buyer's word if they corrected it, else the reader's. */
    chuckModelId: uuid(),
    createdAt: moment().notNull(),
  },
  (table) => [
    index().on(table.userId, table.createdAt),
    index('plate_scans_missed_index')
      .on(table.createdAt)
      .where(sql`chuck_model_id is null or correction is not null`),
  ],
);
