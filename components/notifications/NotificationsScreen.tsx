import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useNotifications } from '@/api/client/notifications';
import { formatMoment } from '@/utils/moscow-time';
import { RequireAccount } from '../account/RequireAccount';
import { EmptyState, List, ListRow, QueryState, Screen } from '../ui';

const TITLE = 'Уведомления';

export default function NotificationsScreen(): ReactNode {
  return (
    <RequireAccount title={TITLE}>
      <Screen title={TITLE}>
        <QueryState query={useNotifications()}>
          {({ items }) =>
            items.length === 0 ? (
              <EmptyState
                icon="bell"
                title="Уведомлений пока нет"
                message="Здесь появятся новости о заказах и об избранных товарах."
                action={{ label: 'Открыть каталог', onPress: () => router.navigate('/catalog') }}
              />
            ) : (
              <List>
                {items.map(({ id, title, body, path, sentAt }) => (
                  <ListRow
                    key={id}
                    title={title}
                    subtitle={`${body}\n${formatMoment(sentAt)}`}
                    onPress={() => router.push(path)}
                  />
                ))}
              </List>
            )
          }
        </QueryState>
      </Screen>
    </RequireAccount>
  );
}
