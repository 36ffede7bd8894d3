import { useMutation } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { signOut } from '@/api/client/session';
import { ErrorNotice, IconButton, Screen } from '../ui';
import { Inbox } from './Inbox';
import { useIsInboxOnly } from './InboxOnly';

export default function InboxScreen(): ReactNode {
  const leave = useMutation({ mutationFn: signOut });
  const actions = useIsInboxOnly() && (
    <IconButton icon="signOut" label="Выйти" color="onChrome" onPress={leave.mutate} />
  );
  return (
    <Screen title="Чаты" actions={actions} scroll={false} wide>
      <ErrorNotice error={leave.error} />
      <Inbox />
    </Screen>
  );
}
