import type { ReactNode } from 'react';
import { useSetMode, useThread } from '@/api/client/chat';
import { ApiError } from '@/api/contract/errors';
import { Button, confirm, EmptyState, Divider, ErrorNotice, QueryState, Row, Text } from '../ui';
import { Conversation } from './Conversation';

const CLOSING = {
  title: 'Завершить диалог?',
  message: 'Он уйдёт из списка, а покупателю снова будет отвечать консультант.',
  confirmLabel: 'Завершить диалог',
};

export function ManagerThread({ id, onClosed }: { id: string; onClosed(): void }): ReactNode {
  const thread = useThread(id);
  const setMode = useSetMode();
  async function close(): Promise<void> {
    if (await confirm(CLOSING))
      setMode.mutate({ params: { id }, body: { mode: 'ai' } }, { onSuccess: onClosed });
  }

  if (thread.error instanceof ApiError && thread.error.code === 'not_found') {
    return (
      <EmptyState
        icon="check"
        title="Диалог завершён"
        action={{ label: 'К списку', variant: 'secondary', onPress: onClosed }}
      />
    );
  }
  return (
    <QueryState query={thread}>
      {({ buyerEmail }) => (
        <>
          <Row padding="md">
            <Text variant="strong" selectable grow>
              {buyerEmail}
            </Text>
            <Button variant="secondary" label="Завершить" loading={setMode.isPending} onPress={close} />
          </Row>
          <ErrorNotice error={setMode.error} />
          <Divider />
          <Conversation threadId={id} addressee="покупателю" />
        </>
      )}
    </QueryState>
  );
}
