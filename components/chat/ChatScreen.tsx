import type { ReactNode } from 'react';
import { useSetMode, useThread } from '@/api/client/chat';
import { useSession } from '@/api/client/session';
import { useIsOnline } from '@/api/client/transport';
import type { ChatThread } from '@/api/contract/chat';
import { formatMoment } from '@/utils/moscow-time';
import { RequireAccount } from '../account/RequireAccount';
import { Button, confirm, EmptyState, ErrorNotice, Notice, Screen, Stack } from '../ui';
import { Conversation } from './Conversation';
import InboxScreen from './InboxScreen';

const TITLE = 'Чат';
const EXAMPLES = ['Сырые кулачки на Kitagawa B-208', 'Сухари для HS-08'];

const LEAVING = {
  title: 'Завершить диалог с менеджером?',
  message: 'Вопросы без ответа уйдут из его очереди. Дальше будет отвечать консультант.',
  confirmLabel: 'Завершить',
};

function Welcome({ send }: { send?(text: string): void }): ReactNode {
  return (
    <Stack gap="none" padding="lg">
      <EmptyState
        icon="chat"
        title="Спросите консультанта"
        message="Напишите модель патрона и что к нему нужно, или пришлите фото маркировки. Сложный вопрос он передаст менеджеру."
      />
      <Stack gap="sm">
        {EXAMPLES.map((text) => (
          <Button key={text} variant="secondary" label={text} disabled={!send} onPress={() => send?.(text)} />
        ))}
      </Stack>
    </Stack>
  );
}

function Waiting({ state, managerBackAt }: ChatThread): ReactNode {
  if (managerBackAt) {
    const message = `Ближайшее: ${formatMoment(managerBackAt)} по Москве.`;
    return <Notice tone="warning" title="Менеджер ответит в рабочее время" message={message} />;
  }
  return state === 'escalated' && <Notice message="Вопрос у менеджера. Ответ появится здесь." />;
}

function BuyerChat({ id }: { id: string }): ReactNode {
  const thread = useThread(id).data;
  const setMode = useSetMode();
  const isWithManager = thread?.mode === 'manager';
  async function switchMode(): Promise<void> {
    if (isWithManager && !(await confirm(LEAVING))) return;
    setMode.mutate({ params: { id }, body: { mode: isWithManager ? 'ai' : 'manager' } });
  }
  const action = (
    <Button
      variant="onChrome"
      label={isWithManager ? 'К консультанту' : 'Менеджер'}
      disabled={!useIsOnline() || !thread}
      loading={setMode.isPending}
      onPress={switchMode}
    />
  );
  return (
    <Screen title={TITLE} actions={action} scroll={false}>
      <Stack role="status" padding={thread?.state === 'escalated' ? 'sm' : 'none'}>
        {thread && <Waiting {...thread} />}
      </Stack>
      <ErrorNotice error={setMode.error} />
      <Conversation
        threadId={id}
        addressee={isWithManager ? 'менеджеру' : 'консультанту'}
        renderEmpty={(send) => <Welcome send={send} />}
      />
    </Screen>
  );
}

export default function ChatScreen(): ReactNode {
  const account = useSession((session) => session.account);
  if (account?.role === 'manager') return <InboxScreen />;
  return (
    <RequireAccount title={TITLE} reason="Переписка с консультантом и менеджером хранится в аккаунте.">
      {account && <BuyerChat id={account.id} />}
    </RequireAccount>
  );
}
