import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useRouteMutation, useRouteQuery } from '@/api/client/queries';
import { toolingRoutes, type SavedChuck } from '@/api/contract/tooling';
import { RequireAccount } from '@/components/account/RequireAccount';
import {
  Button,
  Card,
  confirm,
  EmptyState,
  ErrorNotice,
  IconButton,
  QueryState,
  Row,
  Screen,
  Text,
} from '@/components/ui';
import { formatDiameter } from '@/utils/format';

const TITLE = 'Моя оснастка';

function ChuckCard({ saved: { id, chuck, title, diameterMm } }: { saved: SavedChuck }): ReactNode {
  const remove = useRouteMutation(toolingRoutes.deleteChuck, [toolingRoutes.listChucks]);
  async function askToRemove(): Promise<void> {
    if (await confirm({ title: 'Удалить патрон?', message: title, confirmLabel: 'Удалить', danger: true }))
      remove.mutate({ params: { id } });
  }
  return (
    <Card>
      <Row>
        <Text variant="heading" grow>
          {diameterMm ? `${title}, ${formatDiameter(diameterMm)}` : title}
        </Text>
        <IconButton icon="trash" color="muted" label={`Удалить: ${title}`} onPress={askToRemove} />
      </Row>
      <ErrorNotice error={remove.error} />
      <Row wrap>
        <Button
          grow
          variant="secondary"
          label="Кулачки"
          onPress={() => router.push({ pathname: '/chuck/jaws', params: chuck })}
        />
        <Button
          grow
          variant="secondary"
          label="Запасной крепёж"
          onPress={() => router.push({ pathname: '/spares', params: chuck })}
        />
      </Row>
    </Card>
  );
}

export default function ToolingScreen(): ReactNode {
  const chucks = useRouteQuery(toolingRoutes.listChucks, {}, { offline: true });
  return (
    <RequireAccount title={TITLE}>
      <Screen
        title={TITLE}
        footer={<Button icon="plus" label="Добавить патрон" onPress={() => router.push('/chuck/pick')} />}
      >
        <QueryState query={chucks}>
          {({ items }) =>
            items.length > 0 ? (
              items.map((saved) => <ChuckCard key={saved.id} saved={saved} />)
            ) : (
              <EmptyState
                icon="wrench"
                title="Патронов пока нет"
                message="Найдите свой патрон по фото или в списке и нажмите «Сохранить»."
              />
            )
          }
        </QueryState>
      </Screen>
    </RequireAccount>
  );
}
