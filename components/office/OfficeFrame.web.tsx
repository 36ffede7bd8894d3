import { router, Slot } from 'expo-router';
import type { ReactNode } from 'react';
import { useSession } from '@/api/client/session';
import { RequireAccount } from '../account/RequireAccount';
import { EmptyState, Screen } from '../ui';

const TITLE = 'Кабинет менеджера';

/** Only spares a buyer the refusals: the server checks the role on every office route. */
export default function OfficeFrame(): ReactNode {
  const isManager = useSession(({ account }) => account?.role === 'manager');
  if (isManager) return <Slot />;
  const action = { label: 'В магазин', onPress: () => router.replace('/') };
  return (
    <RequireAccount title={TITLE} reason="Войдите с почтой менеджера.">
      <Screen title={TITLE}>
        <EmptyState icon="profile" title="Этот раздел только для менеджеров" action={action} />
      </Screen>
    </RequireAccount>
  );
}
