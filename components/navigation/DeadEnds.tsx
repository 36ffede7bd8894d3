import { router, type ErrorBoundaryProps } from 'expo-router';
import { useEffect, type ReactNode } from 'react';
import { reportCrash } from '@/api/client/crash-reports';
import { EmptyState, Screen, Stack, useColors } from '../ui';

export function NotFoundScreen(): ReactNode {
  const action = { label: 'На главную', onPress: () => router.replace('/') };
  return (
    <Screen title="Страница не найдена">
      <EmptyState icon="search" title="Такой страницы нет" action={action} />
    </Screen>
  );
}

export function CrashScreen({ error, retry }: ErrorBoundaryProps): ReactNode {
  useEffect(() => reportCrash(error), [error]);
  return (
    <Stack grow justify="center" style={{ backgroundColor: useColors().background }}>
      <EmptyState
        icon="warning"
        title="Экран не открылся"
        message="Проверьте подключение и попробуйте ещё раз."
        action={{ label: 'Повторить', onPress: () => void retry() }}
      />
    </Stack>
  );
}
