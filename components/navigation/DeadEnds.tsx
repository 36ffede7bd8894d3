import { router, type ErrorBoundaryProps } from 'expo-router';
import type { ReactNode } from 'react';
import { EmptyState, Screen, Stack, useColors } from '../ui';

export function NotFoundScreen(): ReactNode {
  const action = { label: 'На главную', onPress: () => router.replace('/') };
  return (
    <Screen title="Страница не найдена">
      <EmptyState icon="search" title="Такой страницы нет" action={action} />
    </Screen>
  );
}

export function CrashScreen({ retry }: ErrorBoundaryProps): ReactNode {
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
