import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useSession } from '@/api/client/session';
import { EmptyState, Screen } from '../ui';

/** Shows its screen to a signed-in user. A guest is asked to sign in, and then comes back to it. */
export function RequireAccount({
  title,
  reason,
  children,
}: {
  title: string;
  reason?: string;
  children: ReactNode;
}): ReactNode {
  const account = useSession((session) => session.account);
  if (account) return children;
  return (
    <Screen title={title}>
      <EmptyState
        icon="profile"
        title="Нужно войти"
        message={reason ?? 'Пришлём код на почту, пароль не нужен.'}
        action={{ label: 'Войти', onPress: () => router.push('/sign-in') }}
      />
    </Screen>
  );
}
