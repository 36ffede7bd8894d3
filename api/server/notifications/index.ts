import { and, desc, eq, isNotNull } from 'drizzle-orm';
import { DONE } from '@/api/contract/common';
import { notificationRoutes } from '@/api/contract/notifications';
import type { Platform } from '../platform/platform';
import { createDevices } from './devices';
import type { NotificationsConfig } from './environment';
import { createOutbox, screenOf, type Notifications } from './outbox';
import { readPrefs, savePrefs } from './prefs';
import { notifications } from './tables';

export type { Notifications };

export async function registerNotifications(
  platform: Platform,
  config: NotificationsConfig,
): Promise<Notifications> {
  const { http, db, clock } = platform;
  const devices = createDevices(platform, config);

  http.handle(notificationRoutes.listNotifications, async ({ user, query }) => {
    const sent = await db
      .select()
      .from(notifications)
      .where(and(eq(notifications.userId, user.id), isNotNull(notifications.sentAt)))
      .orderBy(desc(notifications.sentAt), desc(notifications.id))
      .limit(query.limit);
    return {
      items: sent.map((row) => ({
        ...row,
        path: screenOf(row),
        sentAt: (row.sentAt ?? row.createdAt).toISOString(),
      })),
    };
  });
  http.handle(notificationRoutes.getNotificationPrefs, ({ user }) => readPrefs(db, user.id));
  http.handle(notificationRoutes.saveNotificationPrefs, async ({ user, body }) => {
    await savePrefs(db, user.id, body, clock.now());
    return readPrefs(db, user.id);
  });
  http.handle(notificationRoutes.registerDevice, async ({ user, body }) => ({
    ...DONE,
    serverPushes: await devices.register(user.sessionId, body),
  }));

  return createOutbox(platform, devices.push);
}
