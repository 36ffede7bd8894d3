import type { UseQueryResult } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { ActivityIndicator } from 'react-native';
import { messageOf, NoAnswerError } from '@/api/client/transport';
import { Button, type ButtonProps } from './buttons';
import { Icon, type IconName } from './Icon';
import { Card, Row, Stack } from './layout';
import { Text } from './Text';
import { space, useColors } from './theme';

export type Tone = 'info' | 'success' | 'warning' | 'danger';

const inkOf = (tone: Tone): Exclude<Tone, 'info'> | 'muted' => (tone === 'info' ? 'muted' : tone);

/** A state as a word, an icon and a colour. */
export function Badge({
  label,
  tone = 'info',
  icon,
}: {
  label: string;
  tone?: Tone;
  icon?: IconName;
}): ReactNode {
  return (
    <Row gap="xs" style={{ flexShrink: 1 }}>
      <Icon name={icon ?? tone} color={inkOf(tone)} small />
      <Text variant="small" color={inkOf(tone)}>
        {label}
      </Text>
    </Row>
  );
}

export function Notice({
  tone = 'info',
  title,
  message,
  children,
}: {
  tone?: Tone;
  title?: string;
  message?: string;
  children?: ReactNode;
}): ReactNode {
  const borderColor = useColors()[inkOf(tone)];
  return (
    <Card role={tone === 'danger' ? 'alert' : undefined} padding="md" gap="sm" style={{ borderColor }}>
      <Row align="flex-start">
        <Icon name={tone} color={inkOf(tone)} />
        <Stack gap="xs" grow>
          {!!title && <Text variant="strong">{title}</Text>}
          {!!message && <Text variant="small">{message}</Text>}
        </Stack>
      </Row>
      {children}
    </Card>
  );
}

/** A failed action, shown beside its button. Nothing while there is no error. */
export function ErrorNotice({ error }: { error: unknown }): ReactNode {
  return error ? <Notice tone="danger" message={messageOf(error)} /> : null;
}

export function EmptyState({
  icon,
  title,
  message,
  action,
}: {
  icon: IconName;
  title: string;
  message?: string;
  action?: ButtonProps;
}): ReactNode {
  return (
    <Stack align="center" padding="xl" style={{ paddingVertical: space.xxl }}>
      <Card padding="md">
        <Icon name={icon} color="muted" />
      </Card>
      <Text variant="heading" align="center">
        {title}
      </Text>
      {!!message && (
        <Text color="muted" align="center">
          {message}
        </Text>
      )}
      {action && <Button {...action} />}
    </Stack>
  );
}

export function Loading(): ReactNode {
  return (
    <ActivityIndicator
      aria-label="Загрузка"
      size="large"
      color={useColors().muted}
      style={{ padding: space.xxl }}
    />
  );
}

interface QueryStateProps<Data> {
  query: Pick<UseQueryResult<Data>, 'data' | 'error' | 'isFetching'> & { refetch(): unknown };
  children(data: Data): ReactNode;
}

/** Shows data as soon as there is any, also when reading it again has failed. */
export function QueryState<Data>({ query, children }: QueryStateProps<Data>): ReactNode {
  const retry = {
    label: 'Повторить',
    variant: 'secondary',
    icon: 'retry',
    onPress: () => query.refetch(),
  } as const;
  if (query.data !== undefined) {
    // A lost connection has its own bar, and ends in a new reading by itself.
    const isLate = query.error instanceof NoAnswerError && query.error.timedOut;
    return (
      <>
        {isLate && (
          <Notice tone="warning" message="Сервер не ответил за 10 секунд. Данные могли устареть.">
            <Button {...retry} loading={query.isFetching} />
          </Notice>
        )}
        {children(query.data)}
      </>
    );
  }
  if (!query.error || query.isFetching) return <Loading />;
  return (
    <EmptyState icon="warning" title="Не удалось загрузить" message={messageOf(query.error)} action={retry} />
  );
}
