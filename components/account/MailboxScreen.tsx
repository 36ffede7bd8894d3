import type { ReactNode } from 'react';
import { useRouteQuery } from '@/api/client/queries';
import { useSession } from '@/api/client/session';
import { demoRoutes } from '@/api/contract/shop';
import { formatMoment } from '@/utils/moscow-time';
import { Badge, Card, EmptyState, QueryState, Screen, Text } from '../ui';
import { RequireAccount } from './RequireAccount';

const TITLE = 'Почта демо';

export function MailboxScreen(): ReactNode {
  const to = useSession(({ account }) => account?.email ?? '');
  const mail = useRouteQuery(
    demoRoutes.listMail,
    { query: { to } },
    { enabled: to !== '', refetchInterval: 3000 },
  );
  return (
    <RequireAccount title={TITLE}>
      <Screen title={TITLE}>
        <QueryState query={mail}>
          {({ items }) =>
            items.length === 0 ? (
              <EmptyState
                icon="mail"
                title="Писем пока нет"
                message="Оформите заказ, и здесь появится счёт."
              />
            ) : (
              items.map(({ subject, text, attachments, sentAt }) => (
                <Card key={sentAt + subject} gap="sm">
                  <Text variant="caption" color="muted">
                    {formatMoment(sentAt)}
                  </Text>
                  <Text variant="strong">{subject}</Text>
                  <Text variant="small" selectable>
                    {text.trim()}
                  </Text>
                  {attachments.map((name) => (
                    <Badge key={name} icon="document" label={name} />
                  ))}
                </Card>
              ))
            )
          }
        </QueryState>
      </Screen>
    </RequireAccount>
  );
}
