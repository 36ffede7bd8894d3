import { eq, or } from 'drizzle-orm';
import type { PushDevice } from '@/api/contract/notifications';
import { quietHoursStart } from '@/utils/calendar';
import type { Db } from '../platform/database';
import type { Job } from '../platform/jobs';
import type { Platform } from '../platform/platform';
import { sessions } from '../platform/tables';
import { apnsChannel } from './apns';
import type { NotificationsConfig } from './environment';
import { fcmChannel } from './fcm';
import { screenOf, type StoredNotification } from './outbox';
import { notifications, pushDevices } from './tables';

export interface Devices {
  /** False when there are no keys for the device's platform, and so nothing was kept. */
  register(sessionId: string, device: PushDevice): Promise<boolean>;
  /** Queues a push to each of the user's phones. */
  push(tx: Db, sent: StoredNotification): Promise<void>;
}

const pushJob: Job<{ id: number; sessionId: string }> = {
  name: 'push-notification',
  options: { retryLimit: 12 },
};

export function createDevices({ db, jobs, clock }: Platform, { apns, fcm }: NotificationsConfig): Devices {
  const channels = { ios: apns && apnsChannel(apns), android: fcm && fcmChannel(fcm) };

  jobs.work(pushJob, async ({ id, sessionId }) => {
    const [sent] = await db.select().from(notifications).where(eq(notifications.id, id));
    const [device] = await db.select().from(pushDevices).where(eq(pushDevices.sessionId, sessionId));
    if (!sent?.sentAt || !device) return;
    // A retry that has slipped into quiet hours is given up. The app's list still has the notification.
    const validForSeconds = Math.ceil(
      (quietHoursStart(sent.sentAt).getTime() - clock.now().getTime()) / 1000,
    );
    if (validForSeconds <= 0) return;
    const push = { id, title: sent.title, body: sent.body, path: screenOf(sent), validForSeconds };
    if ((await channels[device.platform]?.send(device.token, push)) === 'dead_token') {
      await db.delete(pushDevices).where(eq(pushDevices.token, device.token));
    }
  });

  return {
    async register(sessionId, device) {
      if (!channels[device.platform]) return false;
      await db.transaction(async (tx) => {
        // The phone may have changed hands, or its token may have changed.
        await tx
          .delete(pushDevices)
          .where(or(eq(pushDevices.token, device.token), eq(pushDevices.sessionId, sessionId)));
        await tx
          .insert(pushDevices)
          .values({ ...device, sessionId })
          .onConflictDoNothing();
      });
      return true;
    },
    async push(tx, { id, userId }) {
      const phones = await tx
        .select({ sessionId: sessions.id })
        .from(pushDevices)
        .innerJoin(sessions, eq(sessions.id, pushDevices.sessionId))
        .where(eq(sessions.userId, userId));
      for (const { sessionId } of phones) await jobs.send(tx, pushJob, { id, sessionId });
    },
  };
}
