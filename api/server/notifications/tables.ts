import { isNull } from 'drizzle-orm';
import { boolean, index, integer, pgTable, text, uuid } from 'drizzle-orm/pg-core';
import { NOTIFICATION_KINDS } from '../../contract/notifications';
import { moment, sessions, userReference } from '../platform/tables';

export const notifications = pgTable(
  'notifications',
  {
    id: integer().primaryKey().generatedAlwaysAsIdentity(),
    userId: userReference(),
    kind: text({ enum: NOTIFICATION_KINDS }).notNull(),
    subjectId: uuid().notNull(),
    title: text().notNull(),
    body: text().notNull(),
    createdAt: moment().notNull(),
    /** Null while it is held. */
    sentAt: moment(),
  },
  (table) => [index().on(table.userId, table.sentAt), index().on(table.id).where(isNull(table.sentAt))],
);

export const notificationPrefs = pgTable('notification_prefs', {
  userId: userReference().primaryKey(),
  orderStatus: boolean().notNull().default(true),
  priceDrop: boolean().notNull().default(false),
  backInStock: boolean().notNull().default(false),
  alertsAnsweredAt: moment(),
});

/** A phone belongs to a session, so that sign-out and erasure both end its pushes. */
export const pushDevices = pgTable('push_devices', {
  token: text().primaryKey(),
  platform: text({ enum: ['ios', 'android'] }).notNull(),
  sessionId: uuid()
    .notNull()
    .unique()
    .references(() => sessions.id, { onDelete: 'cascade' }),
});
