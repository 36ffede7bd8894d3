import { and, eq, isNull, lt } from 'drizzle-orm';
import type { NotificationKind } from '@/api/contract/notifications';
import { afterQuietHours } from '@/utils/calendar';
import { DAY_MS } from '@/utils/moscow-time';
import { onlyRow, type Db } from '../platform/database';
import type { Job } from '../platform/jobs';
import type { Platform } from '../platform/platform';
import { lockUser } from '../platform/user-lock';
import { isWanted } from './prefs';
import { notifications } from './tables';

/** Its text goes through Apple and Google, so it names an order or a product, never a person or a company. */
export interface NewNotification {
  userId: string;
  kind: NotificationKind;
  /** The order or product. */
  subjectId: string;
  title: string;
  body: string;
}

export type StoredNotification = typeof notifications.$inferSelect;

/** Replaces the held wording, as when the price has fallen further. */
interface Revision {
  title: string;
  body: string;
  /** Runs in the transaction that sends it. */
  onSent(tx: Db): Promise<void>;
}

/** False drops the notification. */
export type StillTrue = (held: StoredNotification) => Promise<boolean | Revision>;

export interface Notifications {
  /** Queues it in the caller's transaction, in place of a held one of the same kind and subject. */
  send(tx: Db, notification: NewNotification): Promise<void>;
  /** The check that runs, outside any transaction, just before a notification of this kind goes out. */
  keepIf(kind: NotificationKind, isStillTrue: StillTrue): void;
}

const releaseJob: Job<{ id: number }> = { name: 'release-notification' };
const KEPT_MS = 90 * DAY_MS;
const isHeld = isNull(notifications.sentAt);

export function createOutbox(
  { db, jobs, clock }: Platform,
  push: (tx: Db, sent: StoredNotification) => Promise<void>,
): Notifications {
  const checks = new Map<NotificationKind, StillTrue>();
  const isQuietNow = (now = clock.now()): boolean => afterQuietHours(now) > now;

  jobs.work(releaseJob, async ({ id }) => {
    const thisOne = and(eq(notifications.id, id), isHeld);
    const [held] = await db.select().from(notifications).where(thisOne);
    if (!held || isQuietNow()) return;
    const verdict =
      (await isWanted(db, held.userId, held.kind)) && ((await checks.get(held.kind)?.(held)) ?? true);
    if (!verdict) return void (await db.delete(notifications).where(thisOne));
    await db.transaction(async (tx) => {
      await lockUser(tx, held.userId);
      const revision = verdict === true ? undefined : verdict;
      const change = { title: revision?.title, body: revision?.body, sentAt: clock.now() };
      const [sent] = await tx.update(notifications).set(change).where(thisOne).returning();
      if (!sent) return;
      await revision?.onSent(tx);
      await push(tx, sent);
    });
  });

  // Every minute and not only at 09:00, in case the server was down then.
  jobs.schedule('release-held-notifications', '* * * * *', async () => {
    if (isQuietNow()) return;
    const held = await db
      .select({ id: notifications.id })
      .from(notifications)
      .where(isHeld)
      .orderBy(notifications.id);
    for (const { id } of held) await jobs.send(db, releaseJob, { id });
  });
  jobs.schedule('forget-old-notifications', '41 3 * * *', async () => {
    await db.delete(notifications).where(lt(notifications.sentAt, new Date(clock.now().getTime() - KEPT_MS)));
  });

  return {
    keepIf: (kind, isStillTrue) => void checks.set(kind, isStillTrue),
    async send(tx, notification) {
      const { userId, kind, subjectId } = notification;
      const { userId: user, kind: ofKind, subjectId: subject } = notifications;
      await tx
        .delete(notifications)
        .where(and(eq(user, userId), eq(ofKind, kind), eq(subject, subjectId), isHeld));
      const { id } = onlyRow(
        await tx
          .insert(notifications)
          .values({ ...notification, createdAt: clock.now() })
          .returning(),
      );
      await jobs.send(tx, releaseJob, { id });
    },
  };
}

export function screenOf({ kind, subjectId }: StoredNotification): string {
  return `${kind.startsWith('order_') ? '/orders' : '/products'}/${subjectId}`;
}
