import type { Platform } from '../platform/platform';
import type { NotificationsConfig } from './environment';
export type Notifications = object;

export async function registerNotifications(
  _platform: Platform,
  _config: NotificationsConfig,
): Promise<Notifications> {
  return {};
}
