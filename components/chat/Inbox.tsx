import { router } from 'expo-router';
import { useState, type ReactNode } from 'react';
import { ScrollView } from 'react-native';
import { useChatConnection, useInbox } from '@/api/client/chat';
import type { InboxThread } from '@/api/contract/chat';
import { formatMoment } from '@/utils/moscow-time';
import {
  Badge,
  Button,
  EmptyState,
  List,
  QueryState,
  Row,
  size,
  Stack,
  Text,
  Touchable,
  useColors,
  useIsWide,
} from '../ui';
import { ManagerThread } from './ManagerThread';

const PAGE_SIZE = 50;
const MAX_SHOWN = 1000;

function ThreadRow({
  thread,
  isOpen,
  onPress,
}: {
  thread: InboxThread;
  isOpen: boolean;
  onPress(): void;
}): ReactNode {
  const { sunken } = useColors();
  const { buyerEmail, preview, awaitsReply, updatedAt } = thread;
  return (
    <Touchable onPress={onPress} style={isOpen && { backgroundColor: sunken }}>
      <Stack gap="xs" padding="md">
        <Text variant="strong" numberOfLines={1}>
          {buyerEmail}
        </Text>
        <Text variant="small" numberOfLines={2}>
          {preview === null ? 'Позвал менеджера' : preview || 'Фото'}
        </Text>
        <Row justify="space-between" wrap>
          {awaitsReply ? (
            <Badge tone="warning" icon="clock" label="Ждёт ответа" />
          ) : (
            <Badge label="В работе" />
          )}
          <Text variant="caption" color="muted">
            {formatMoment(updatedAt)}
          </Text>
        </Row>
      </Stack>
    </Touchable>
  );
}

/** The threads handed to managers. A desktop shows the open one beside the list, and a phone on a screen of its own. */
export function Inbox(): ReactNode {
  useChatConnection();
  const [limit, setLimit] = useState(PAGE_SIZE);
  const [openId, setOpenId] = useState<string | null>(null);
  const isWide = useIsWide();
  const open = (id: string): void =>
    isWide ? setOpenId(id) : router.push({ pathname: '/chats/[id]', params: { id } });

  return (
    <QueryState query={useInbox(limit)}>
      {({ items, total }) => {
        if (total === 0 && !openId) {
          const message =
            'Когда покупатель позовёт менеджера или консультант не справится, диалог появится здесь.';
          return <EmptyState icon="chat" title="Вопросов нет" message={message} />;
        }
        const list = (
          <ScrollView style={isWide && { flexGrow: 0, width: size.side + 2 * size.target }}>
            <Stack padding="lg">
              <List>
                {items.map((thread) => (
                  <ThreadRow
                    key={thread.id}
                    thread={thread}
                    isOpen={thread.id === openId}
                    onPress={() => open(thread.id)}
                  />
                ))}
              </List>
              {items.length < total && limit < MAX_SHOWN && (
                <Button
                  variant="secondary"
                  label="Показать ещё"
                  onPress={() => setLimit(limit + PAGE_SIZE)}
                />
              )}
            </Stack>
          </ScrollView>
        );
        if (!isWide) return list;
        return (
          <Row grow gap="none" align="stretch">
            {list}
            <Stack grow gap="none">
              {openId ? (
                <ManagerThread key={openId} id={openId} onClosed={() => setOpenId(null)} />
              ) : (
                <EmptyState icon="chat" title="Выберите диалог" />
              )}
            </Stack>
          </Row>
        );
      }}
    </QueryState>
  );
}
