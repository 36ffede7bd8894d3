import { afterEach, describe, expect, it, jest } from '@jest/globals';
import { QueryClientProvider } from '@tanstack/react-query';
import { act, fireEvent, waitFor } from '@testing-library/react-native';
import * as Notifications from 'expo-notifications';
import { Stack } from 'expo-router';
import { renderRouter, screen } from 'expo-router/testing-library';
import { Text } from 'react-native';
import { invalidate, queryClient } from '@/api/client/queries';
import { signIn, signOut } from '@/api/client/session';
import { notificationRoutes } from '@/api/contract/notifications';
import { BUYER_ID, fakeServer, FakeSocket, messageOf } from '@/tests/support/fake-chat-server';
import { MainTabs } from '../navigation/MainTabs';
import { NotificationWatch } from '../notifications/NotificationWatch';
import ChatScreen from './ChatScreen';
import { InboxOnly } from './InboxOnly';
import ThreadScreen from './ThreadScreen';

jest.mock('expo-crypto', () => ({ randomUUID: () => '22222222-58d4-4f0e-9d55-0d2f4c1f6a10' }));
jest.mock('expo-notifications', () => ({
  setNotificationHandler: jest.fn(),
  getPermissionsAsync: async () => ({ status: 'undetermined', granted: false }),
  requestPermissionsAsync: async () => ({ granted: true }),
  getDevicePushTokenAsync: async () => ({ type: 'ios', data: 'native-token' }),
  scheduleNotificationAsync: jest.fn(),
  dismissAllNotificationsAsync: jest.fn(),
  getLastNotificationResponse: jest.fn(),
  clearLastNotificationResponse: jest.fn(),
  addNotificationReceivedListener: () => ({ remove() {} }),
  addNotificationResponseReceivedListener: jest.fn(() => ({ remove() {} })),
}));

// With a cold cache, the first render compiles much of React Native.
jest.setTimeout(180_000);

const page = (name: string) =>
  function Page() {
    return <Text>{name}</Text>;
  };

async function launch(role: 'buyer' | 'manager', replies: Record<string, object>, initialUrl = '/') {
  const calls = fakeServer(role, replies);
  await signIn(`${role}@zavod.example`, '123456');
  const Frame = () => (
    <QueryClientProvider client={queryClient}>
      <Stack screenOptions={{ headerShown: false }} />
      <NotificationWatch />
      <InboxOnly />
    </QueryClientProvider>
  );
  await renderRouter(
    {
      _layout: Frame,
      '(tabs)/_layout': MainTabs,
      ...Object.fromEntries(
        ['index', 'catalog', 'cart', 'profile'].map((tab) => [`(tabs)/${tab}`, page(`Экран ${tab}`)]),
      ),
      '(tabs)/chat': ChatScreen,
      'chats/[id]': ThreadScreen,
      'orders/[id]': page('Экран заказа'),
      'products/[id]': page('Экран товара'),
    },
    { initialUrl },
  );
  return calls;
}

afterEach(async () => {
  await act(signOut);
  queryClient.clear();
  jest.clearAllMocks();
});

it('a manager has the inbox and nothing else, and answers from it', async () => {
  const thread = {
    id: BUYER_ID,
    mode: 'manager',
    state: 'escalated',
    buyerEmail: 'buyer@zavod.example',
    managerBackAt: null,
  };
  await launch(
    'manager',
    {
      '/office/chats': {
        total: 1,
        items: [{ ...thread, awaitsReply: true, preview: 'Вопрос', updatedAt: '2027-01-12T08:00:00.000Z' }],
      },
      [`/chat/threads/${BUYER_ID}`]: thread,
      [`/chat/threads/${BUYER_ID}/messages`]: { items: [messageOf(1)] },
    },
    `/products/${BUYER_ID}`,
  );
  const row = await screen.findByText('Ждёт ответа');
  expect([screen.queryByText('Экран товара'), screen.queryByRole('tab')]).toEqual([null, null]);
  await fireEvent.press(row);
  expect(await screen.findByText('Сообщение 1')).toBeTruthy();

  const [socket] = FakeSocket.opened;
  await fireEvent.changeText(screen.getByLabelText('Сообщение покупателю'), 'Ответ');
  await fireEvent.press(screen.getByLabelText('Отправить'));
  expect(socket.sent).toEqual([]);
  await act(() => socket.emit({ type: 'heartbeat' }));
  await fireEvent.press(screen.getByLabelText('Отправить'));
  expect(socket.sent).toMatchObject([{ threadId: BUYER_ID, text: 'Ответ' }]);
});

describe('a notification', () => {
  const path = `/orders/${BUYER_ID}`;
  const notice = (id: number) => ({
    id,
    path,
    kind: 'order_shipped',
    title: `Заказ № ${id}`,
    body: 'Отправлен',
    subjectId: BUYER_ID,
    sentAt: '2027-01-12T08:00:00.000Z',
  });
  const tapOn = (target: string) =>
    ({ notification: { request: { content: { data: { path: target } } } } }) as never;

  it('is raised once by the app when the server cannot push, and old ones are not', async () => {
    const feed = { items: [notice(1)] };
    const calls = await launch('buyer', {
      '/notifications/device': { ok: true, serverPushes: false },
      '/notifications': feed,
    });
    await waitFor(() => expect(calls).toContainEqual({ path: '/notifications' }));
    for (const items of [[notice(1)], [notice(2), notice(1)], [notice(2), notice(1)]]) {
      feed.items = items;
      await act(() => invalidate(notificationRoutes.listNotifications));
      await act(() => jest.advanceTimersByTimeAsync(10));
    }
    expect(jest.mocked(Notifications.scheduleNotificationAsync).mock.calls).toMatchObject([
      [{ content: { title: 'Заказ № 2', data: { path } } }],
    ]);
  });

  it('is left to the server when that can push to this phone', async () => {
    const calls = await launch('buyer', { '/notifications/device': { ok: true, serverPushes: true } });
    await act(() => jest.advanceTimersByTimeAsync(120_000));
    expect(calls.filter((call) => call.path.startsWith('/notifications'))).toEqual([
      { path: '/notifications/device', body: { platform: 'ios', token: 'native-token' } },
    ]);
  });

  it('opens its order or product at a tap, also the one that launched the app, and no other address', async () => {
    jest.mocked(Notifications.getLastNotificationResponse).mockReturnValueOnce(tapOn(path));
    await launch('buyer', {});
    expect(await screen.findByText('Экран заказа')).toBeTruthy();
    const [[tap]] = jest.mocked(Notifications.addNotificationResponseReceivedListener).mock.calls;
    await act(() => tap(tapOn('/catalog')));
    expect(screen.queryByText('Экран catalog')).toBeNull();
    await act(() => tap(tapOn(`/products/${BUYER_ID}`)));
    expect(await screen.findByText('Экран товара')).toBeTruthy();
  });
});
