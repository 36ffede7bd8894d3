import { eq } from 'drizzle-orm';
import type { NotificationKind, NotificationPrefs, NotificationToggles } from '@/api/contract/notifications';
import type { Db } from '../platform/database';
import { notificationPrefs } from './tables';

const TOGGLE_OF: Record<NotificationKind, keyof NotificationToggles> = {
  order_confirmed: 'orderStatus',
  order_shipped: 'orderStatus',
  order_delivered: 'orderStatus',
  price_drop: 'priceDrop',
  back_in_stock: 'backInStock',
};

export async function readPrefs(db: Db, userId: string): Promise<NotificationPrefs> {
  const [row] = await db.select().from(notificationPrefs).where(eq(notificationPrefs.userId, userId));
  if (!row) return { orderStatus: true, priceDrop: false, backInStock: false, alertsAnswered: false };
  return { ...row, alertsAnswered: row.alertsAnsweredAt !== null };
}

export async function savePrefs(
  db: Db,
  userId: string,
  toggles: Partial<NotificationToggles>,
  now: Date,
): Promise<void> {
  const answersAlerts = toggles.priceDrop !== undefined || toggles.backInStock !== undefined;
  const values = { userId, ...toggles, ...(answersAlerts && { alertsAnsweredAt: now }) };
  await db
    .insert(notificationPrefs)
    .values(values)
    .onConflictDoUpdate({ target: notificationPrefs.userId, set: values });
}

export async function isWanted(db: Db, userId: string, kind: NotificationKind): Promise<boolean> {
  return (await readPrefs(db, userId))[TOGGLE_OF[kind]];
}
