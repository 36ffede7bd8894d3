import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useRouteMutation } from '@/api/client/queries';
import { useSavedChucks } from '@/api/client/tooling';
import { toolingRoutes, type SavedChuck } from '@/api/contract/tooling';
import { RequireAccount } from '@/components/account/RequireAccount';
import {
  Badge,
  Button,
  confirm,
  EmptyState,
  ErrorNotice,
  IconButton,
  QueryState,
  Row,
  Screen,
} from '@/components/ui';
import { chuckKey } from '@/utils/fit/chuck';
import { addChuck } from './chuck-draft';
import { ChuckCard } from './ChuckCard';

const TITLE = 'Моя оснастка';

function OwnChuck({ saved }: { saved: SavedChuck }): ReactNode {
  const { id, chuck, title, isPrimary } = saved;
  const remove = useRouteMutation(toolingRoutes.deleteChuck, [toolingRoutes.listChucks]);
  const star = useRouteMutation(toolingRoutes.setPrimaryChuck, [toolingRoutes.listChucks]);
  async function askToRemove(): Promise<void> {
    if (await confirm({ title: 'Удалить патрон?', message: title, confirmLabel: 'Удалить', danger: true }))
      remove.mutate({ params: { id } });
  }
  const mark = (
    <IconButton
      icon="star"
      color={isPrimary ? 'accentText' : 'muted'}
      filled={isPrimary}
      label={`${isPrimary ? 'Основной патрон' : 'Сделать основным'}: ${title}`}
      onPress={() => star.mutate({ params: { id } })}
    />
  );
  return (
    <ChuckCard saved={saved} mark={mark}>
      <ErrorNotice error={remove.error ?? star.error} />
      <Row wrap justify="space-between">
        {chuckKey(chuck) ? (
          <Row gap="lg" wrap style={{ flexShrink: 1 }}>
            <Button
              variant="link"
              label="Кулачки"
              onPress={() => router.push({ pathname: '/chuck/jaws', params: chuck })}
            />
            <Button
              variant="link"
              label="Крепёж"
              spokenLabel="Запасной крепёж"
              onPress={() => router.push({ pathname: '/spares', params: chuck })}
            />
          </Row>
        ) : (
          <Badge label="Нет в справочнике" />
        )}
        <Row gap="none">
          <IconButton
            icon="edit"
            color="muted"
            label={`Изменить: ${title}`}
            onPress={() => router.push({ pathname: '/chuck/edit', params: { id } })}
          />
          <IconButton icon="trash" color="muted" label={`Удалить: ${title}`} onPress={askToRemove} />
        </Row>
      </Row>
    </ChuckCard>
  );
}

export default function ToolingScreen(): ReactNode {
  const chucks = useSavedChucks();
  return (
    <RequireAccount title={TITLE}>
      <Screen title={TITLE} footer={<Button icon="plus" label="Добавить патрон" onPress={addChuck} />}>
        <QueryState query={chucks}>
          {({ items }) =>
            items.length > 0 ? (
              items.map((saved) => <OwnChuck key={saved.id} saved={saved} />)
            ) : (
              <EmptyState
                icon="wrench"
                title="Патронов пока нет"
                message="Сохраните свои патроны, чтобы заказывать к ним кулачки одним нажатием."
                action={{
                  label: 'Определить по фото',
                  variant: 'secondary',
                  icon: 'camera',
                  onPress: () => router.push('/scan/plate'),
                }}
              />
            )
          }
        </QueryState>
      </Screen>
    </RequireAccount>
  );
}
