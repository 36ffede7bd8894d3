import { randomUUID } from 'expo-crypto';
import type { ReactNode } from 'react';
import { ScrollView } from 'react-native';
import { useChatConnection, useMessages } from '@/api/client/chat';
import { OWN_THREAD } from '@/api/client/chat-draft';
import { sendMessage, useChatState } from '@/api/client/chat-socket';
import { useSession } from '@/api/client/session';
import { QueryState, Stack } from '../ui';
import { Composer } from './Composer';
import { Messages } from './Messages';

interface Props {
  threadId: string;
  addressee: string;
  /** Stands in place of the list until there is a message. `send` is absent while there is no connection. */
  renderEmpty?(send?: (text: string) => void): ReactNode;
}

/** A thread's messages and the field under them, for its buyer or for a manager. */
export function Conversation({ threadId, addressee, renderEmpty }: Props): ReactNode {
  const isOwn = useSession(({ account }) => account?.id === threadId);
  const canSend = useChatConnection();
  const history = useMessages(threadId);
  const unsent = useChatState((state) => state.unsent).filter(({ message }) => message.threadId === threadId);
  const send = canSend
    ? (text: string) => sendMessage({ id: randomUUID(), threadId, text }, null)
    : undefined;
  return (
    <Stack gap="none" grow>
      <Stack gap="none" grow>
        <QueryState query={history}>
          {(messages) =>
            messages.length + unsent.length === 0 ? (
              <ScrollView keyboardShouldPersistTaps="handled">{renderEmpty?.(send)}</ScrollView>
            ) : (
              <Messages
                reader={isOwn ? 'user' : 'manager'}
                messages={messages}
                unsent={unsent}
                onChoose={send}
                onShowEarlier={history.showEarlier}
              />
            )
          }
        </QueryState>
      </Stack>
      <Composer
        threadId={threadId}
        draftKey={isOwn ? OWN_THREAD : threadId}
        addressee={addressee}
        canSend={canSend}
      />
    </Stack>
  );
}
