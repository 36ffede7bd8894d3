import { useRouter } from 'expo-router';
import { useEffect } from 'react';
import { useLocalNotifications } from '@/api/client/notifications';
import { pushGateway } from '@/api/client/push-gateway';
import { queryClient } from '@/api/client/queries';
import { toast } from '../ui';

/** Raises notifications and follows a tap on one. The app has one, beside its navigator. */
export function NotificationWatch(): null {
  // The global router throws during the first render, which is when a tap that launched the app is followed.
  const router = useRouter();
  useLocalNotifications();
  useEffect(() => pushGateway.onOpen((path) => router.push(path)), [router]);
  useEffect(
    () =>
      pushGateway.onReceive(({ title, body, path }, isShown) => {
        // The order or the price that it speaks of may be on screen.
        void queryClient.invalidateQueries();
        if (!isShown) toast(`${title}. ${body}`, { label: 'Открыть', onPress: () => router.push(path) });
      }),
    [router],
  );
  return null;
}
