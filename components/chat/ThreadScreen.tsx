import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { RequireAccount } from '../account/RequireAccount';
import { goBack, Screen } from '../ui';
import { ManagerThread } from './ManagerThread';

const TITLE = 'Диалог';

export default function ThreadScreen(): ReactNode {
  const { id } = useLocalSearchParams<{ id: string }>();
  return (
    <RequireAccount title={TITLE} reason="Войдите с почтой менеджера.">
      <Screen title={TITLE} scroll={false}>
        <ManagerThread id={id} onClosed={goBack} />
      </Screen>
    </RequireAccount>
  );
}
