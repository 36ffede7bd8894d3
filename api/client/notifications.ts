import AsyncStorage from '@react-native-async-storage/async-storage';
import { useQuery, type UseMutationResult, type UseQueryResult } from '@tanstack/react-query';
import { useEffect } from 'react';
import { notificationRoutes, type Notification, type NotificationPrefs } from '@/api/contract/notifications';
import { MINUTE_MS } from '@/utils/moscow-time';
import { pushGateway } from './push-gateway';
import { routeKey, useRouteMutation, useRouteQuery } from './queries';
import { onSignOut, useSession } from './session';
import type { CallInput } from './transport';

const { listNotifications, getNotificationPrefs, saveNotificationPrefs, registerDevice } = notificationRoutes;
const SEEN_KEY = 'seen-notifications';

export function useNotificationPrefs(): UseQueryResult<NotificationPrefs> {
  return useRouteQuery(getNotificationPrefs, {}, { offline: true });
}

export function useSaveNotificationPrefs(): UseMutationResult<
  NotificationPrefs,
  Error,
  CallInput<typeof saveNotificationPrefs>
> {
  return useRouteMutation(saveNotificationPrefs, [getNotificationPrefs]);
}

export function useNotifications(): UseQueryResult<{ items: Notification[] }> {
  return useRouteQuery(listNotifications);
}

/** Who shows this device's notifications. Worked out again whenever the app comes back, as a token may change. */
export function usePushDelivery(): 'server' | 'app' | 'forbidden' | undefined {
  const isBuyer = useSession(({ account }) => account?.role === 'buyer');
  return useQuery({
    queryKey: routeKey(registerDevice),
    enabled: isBuyer,
    async queryFn() {
      if (!(await pushGateway.requestPermission())) return 'forbidden';
      const token = await pushGateway.token();
      return token && (await pushGateway.register(token)) ? 'server' : 'app';
    },
  }).data;
}

let raising = Promise.resolve();

/** The first list that a device reads only marks where it starts: old news is not raised. */
async function raiseUnseen(items: Notification[]): Promise<void> {
  const seen = JSON.parse((await AsyncStorage.getItem(SEEN_KEY)) ?? 'null') as number[] | null;
  await AsyncStorage.setItem(SEEN_KEY, JSON.stringify(items.map(({ id }) => id)));
  const unseen = seen ? items.filter(({ id }) => !seen.includes(id)) : [];
  for (const notification of unseen.reverse()) await pushGateway.schedule(notification);
}

/** Where the server cannot push, the open app asks each minute for what has gone out and raises it. */
export function useLocalNotifications(): void {
  const delivery = usePushDelivery();
  const isLocal = delivery === 'app';
  const items = useRouteQuery(listNotifications, {}, { enabled: isLocal, refetchInterval: MINUTE_MS }).data
    ?.items;
  useEffect(() => {
    if (isLocal && items) raising = raising.then(() => raiseUnseen(items)).catch(() => undefined);
  }, [isLocal, items]);
}

onSignOut(() => {
  raising = raising
    .then(() => Promise.all([AsyncStorage.removeItem(SEEN_KEY), pushGateway.dismissAll()]))
    .then(
      () => undefined,
      () => undefined,
    );
});
