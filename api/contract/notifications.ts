import { z } from 'zod';
import { done, id, listOf, timestamp } from './common';
import { route } from './route';

export const NOTIFICATION_KINDS = [
  'order_confirmed',
  'order_shipped',
  'order_delivered',
  'price_drop',
  'back_in_stock',
] as const;
export type NotificationKind = (typeof NOTIFICATION_KINDS)[number];

export const notification = z.object({
  id: z.int(),
  kind: z.enum(NOTIFICATION_KINDS),
  title: z.string(),
  body: z.string(),
  /** The screen that a tap opens. */
  path: z.string(),
  /** The order or product. */
  subjectId: id,
  sentAt: timestamp,
});
export type Notification = z.infer<typeof notification>;

const toggles = z.object({ orderStatus: z.boolean(), priceDrop: z.boolean(), backInStock: z.boolean() });
export type NotificationToggles = z.infer<typeof toggles>;

export const notificationPrefs = toggles.extend({
  /** Whether the buyer has ever answered about price and stock alerts, which are opt-in. */
  alertsAnswered: z.boolean(),
});
export type NotificationPrefs = z.infer<typeof notificationPrefs>;

export const pushDevice = z.object({
  platform: z.enum(['ios', 'android']),
  token: z.string().regex(/^[\w:.-]{8,1024}$/),
});
export type PushDevice = z.infer<typeof pushDevice>;

export const notificationRoutes = {
  listNotifications: route({
    method: 'GET',
    path: '/notifications',
    summary: 'Notifications that have gone out, newest first. Held ones are not among them',
    query: z.object({ limit: z.coerce.number<number>().int().min(1).max(1000).default(30) }),
    response: listOf(notification),
  }),
  getNotificationPrefs: route({
    method: 'GET',
    path: '/notifications/prefs',
    summary: 'Which notifications the buyer gets',
    response: notificationPrefs,
  }),
  saveNotificationPrefs: route({
    method: 'PATCH',
    path: '/notifications/prefs',
    summary: 'Switch kinds of notification on or off',
    body: toggles.partial(),
    response: notificationPrefs,
  }),
  registerDevice: route({
    method: 'PUT',
    path: '/notifications/device',
    summary: 'Send pushes to this phone until its session ends',
    body: pushDevice,
    response: done.extend({
      /** False when the shop has no keys for this platform, and the app must raise notifications itself. */
      serverPushes: z.boolean(),
    }),
  }),
};
