import * as Notifications from 'expo-notifications';
import { Platform } from 'react-native';
import { notificationRoutes, pushDevice } from '@/api/contract/notifications';
import type { PushGateway } from './push-gateway-types';
import { call } from './session';

// The server's pushes name this channel too.
const CHANNEL_ID = 'default';
const SCREEN = /^\/(orders|products)\/[\da-f-]{36}$/;

Notifications.setNotificationHandler({
  handleNotification: async () => ({
    shouldShowBanner: true,
    shouldShowList: true,
    shouldPlaySound: false,
    shouldSetBadge: false,
  }),
});

function pathOf({ request }: Notifications.Notification): string | undefined {
  const path = request.content.data?.path;
  return typeof path === 'string' && SCREEN.test(path) ? path : undefined;
}

export const pushGateway: PushGateway = {
  async requestPermission() {
    // Android shows its prompt only once a channel exists.
    if (Platform.OS === 'android') {
      const channel = { name: 'Заказы и избранное', importance: Notifications.AndroidImportance.DEFAULT };
      await Notifications.setNotificationChannelAsync(CHANNEL_ID, channel);
    }
    const { status, granted } = await Notifications.getPermissionsAsync();
    return status === 'undetermined' ? (await Notifications.requestPermissionsAsync()).granted : granted;
  },
  // It rejects in Expo Go, and on Android with no Firebase project or no Google services.
  token: () =>
    Notifications.getDevicePushTokenAsync().then(
      ({ type, data }) => pushDevice.safeParse({ platform: type, token: data }).data ?? null,
      () => null,
    ),
  register: async (body) => (await call(notificationRoutes.registerDevice, { body })).serverPushes,
  async schedule({ id, title, body, path }) {
    await Notifications.scheduleNotificationAsync({
      identifier: String(id),
      content: { title, body, data: { path } },
      trigger: Platform.OS === 'android' ? { channelId: CHANNEL_ID } : null,
    });
  },
  onReceive(listener) {
    const subscription = Notifications.addNotificationReceivedListener((notification) => {
      const [{ title, body }, path] = [notification.request.content, pathOf(notification)];
      if (path) listener({ title: title ?? '', body: body ?? '', path }, true);
    });
    return () => subscription.remove();
  },
  onOpen(listener) {
    function open(response: Notifications.NotificationResponse | null): void {
      const path = response && pathOf(response.notification);
      if (!path) return;
      Notifications.clearLastNotificationResponse();
      listener(path);
    }
    open(Notifications.getLastNotificationResponse());
    const subscription = Notifications.addNotificationResponseReceivedListener(open);
    return () => subscription.remove();
  },
  dismissAll: () => Notifications.dismissAllNotificationsAsync(),
};
