import { Chat, defaultTheme, type MessageType, type Theme } from '@flyerhq/react-native-chat-ui';
import type { ReactNode } from 'react';
import type { Unsent } from '@/api/client/chat-socket';
import type { ChatMessage } from '@/api/contract/chat';
import { formatMoment } from '@/utils/moscow-time';
import { Button, Stack, typography, useColors } from '../ui';
import { Advice, AdviceSummary } from './Advice';
import { Bubble, UnsentBubble } from './Bubble';

interface Props {
  /** Whose messages stand on the right. */
  reader: 'user' | 'manager';
  /** Newest first. */
  messages: ChatMessage[];
  unsent: Unsent[];
  onChoose?(text: string): void;
  onShowEarlier?(): void;
}

type Entry = { sent: ChatMessage } | { unsent: Unsent };

const AUTHORS = { user: 'Покупатель', ai: 'Консультант', manager: 'Менеджер' };

function entryOf(id: string, sender: string, createdAt: string, metadata: Entry): MessageType.Custom {
  return { type: 'custom', id, author: { id: sender }, createdAt: Date.parse(createdAt), metadata };
}

function useChatTheme(): Theme {
  const { background, muted } = useColors();
  return {
    ...defaultTheme,
    colors: { ...defaultTheme.colors, background },
    fonts: { ...defaultTheme.fonts, dateDividerTextStyle: { ...typography.caption, color: muted } },
  };
}

/** The library lays out, groups and dates the messages. Its own input has no labels and cannot be disabled. */
export default function MessageList({ reader, messages, unsent, onChoose, onShowEarlier }: Props): ReactNode {
  const waiting = unsent.filter(({ message }) => !messages.some(({ id }) => id === message.id));
  const entries = [
    ...waiting.map((one) => entryOf(one.message.id, reader, one.createdAt, { unsent: one })).reverse(),
    ...messages.map((sent) => entryOf(sent.id, sent.sender, sent.createdAt, { sent })),
  ];

  function renderEntry({ id, metadata }: MessageType.Custom, width: number): ReactNode {
    const entry = metadata as Entry;
    if ('unsent' in entry) return <UnsentBubble {...entry.unsent} />;
    const { sender, text, imageUrl } = entry.sent;
    const isAdvice = sender === 'ai';
    return (
      <>
        <Bubble author={sender === reader ? null : AUTHORS[sender]} text={text} imageUrl={imageUrl} />
        {isAdvice && reader === 'user' && (
          <Advice
            message={entry.sent}
            width={width}
            onChoose={id === entries[0]?.id ? onChoose : undefined}
          />
        )}
        {isAdvice && reader === 'manager' && <AdviceSummary message={entry.sent} />}
      </>
    );
  }

  return (
    <Chat
      user={{ id: reader }}
      messages={entries}
      locale="ru"
      theme={useChatTheme()}
      usePreviewData={false}
      customDateHeaderText={(moment) => formatMoment(new Date(moment))}
      customBottomComponent={() => null}
      onSendPress={() => undefined}
      renderCustomMessage={renderEntry}
      renderBubble={({ child }) => <Stack gap="xs">{child}</Stack>}
      flatListProps={{
        role: 'log',
        'aria-label': 'Сообщения',
        keyboardShouldPersistTaps: 'handled',
        showsVerticalScrollIndicator: true,
        ...(onShowEarlier && {
          ListFooterComponent: (
            <Button variant="link" label="Показать более ранние" onPress={onShowEarlier} />
          ),
        }),
      }}
    />
  );
}
