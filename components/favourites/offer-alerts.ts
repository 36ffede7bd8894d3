import { invalidate } from '@/api/client/queries';
import { call } from '@/api/client/session';
import { notificationRoutes } from '@/api/contract/notifications';
import { confirm } from '../ui';

const { getNotificationPrefs, saveNotificationPrefs } = notificationRoutes;

/** Price and stock alerts are advertising, so they are off until the buyer agrees. An account is asked once. */
export async function offerAlerts(): Promise<void> {
  if ((await call(getNotificationPrefs)).alertsAnswered) return;
  const agrees = await confirm({
    title: 'Следить за избранным?',
    message: 'Сообщим, когда товар подешевеет или снова появится в наличии. Передумать можно в профиле.',
    confirmLabel: 'Да, сообщать',
    cancelLabel: 'Не нужно',
  });
  await call(saveNotificationPrefs, { body: { priceDrop: agrees, backInStock: agrees } });
  await invalidate(getNotificationPrefs);
}
