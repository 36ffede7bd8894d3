import { router } from 'expo-router';
import { useState, type ReactNode } from 'react';
import { useRouteQuery } from '@/api/client/queries';
import { useSavedChucks } from '@/api/client/tooling';
import { chuckRoutes } from '@/api/contract/chucks';
import { modelTitle } from '@/utils/chuck-title';
import { chuckKey, type ChuckRef } from '@/utils/fit/chuck';
import { formatDiameter } from '@/utils/format';
import {
  Button,
  Card,
  EmptyState,
  IconButton,
  List,
  ListRow,
  QueryState,
  Row,
  SearchField,
  Section,
  Sheet,
  space,
  Stack,
  Text,
} from '../ui';
import { NO_CHUCK } from './params';

function ChuckSearch({ onPick }: { onPick(chuck: ChuckRef): void }): ReactNode {
  const [q, setQ] = useState('');
  const models = useRouteQuery(
    chuckRoutes.listChuckModels,
    { query: { q, limit: 40 } },
    { keepPrevious: true },
  );
  const saved = useSavedChucks().data?.items.filter(({ chuck }) => chuckKey(chuck)) ?? [];
  return (
    <>
      {saved.length > 0 && (
        <Section title="Моя оснастка">
          <List>
            {saved.map(({ id, title, chuck }) => (
              <ListRow key={id} title={title} onPress={() => onPick(chuck)} />
            ))}
          </List>
        </Section>
      )}
      <SearchField
        label="Марка или модель патрона"
        placeholder="Например, B-208"
        value={q}
        onChangeText={setQ}
      />
      <QueryState query={models}>
        {({ items }) =>
          items.length === 0 ? (
            <EmptyState
              icon="search"
              title="Такой модели нет"
              message="Попробуйте ввести только марку или номер."
            />
          ) : (
            <List>
              {items.map(({ id, brand, model, diameterMm }) => (
                <ListRow
                  key={id}
                  title={modelTitle({ brand, model })}
                  subtitle={formatDiameter(diameterMm)}
                  onPress={() => onPick({ chuckModelId: id })}
                />
              ))}
            </List>
          )
        }
      </QueryState>
    </>
  );
}

function ChosenChuck({ chuck }: { chuck: ChuckRef }): ReactNode {
  const facts = useRouteQuery(chuckRoutes.describeChuck, { query: chuck }, { offline: true }).data;
  return (
    <Card padding="xs" gap="none" style={{ paddingLeft: space.md }}>
      <Row>
        <Stack gap="none" grow>
          <Text variant="caption" color="muted">
            Ваш патрон
          </Text>
          <Text variant="strong">{facts?.title ?? '…'}</Text>
        </Stack>
        <IconButton icon="close" label="Убрать патрон" onPress={() => router.setParams(NO_CHUCK)} />
      </Row>
      {facts && facts.ask.length > 0 && (
        <Row>
          <Button
            variant="link"
            icon="ruler"
            label="Уточнить крепление"
            onPress={() => router.push({ pathname: '/chuck/jaws', params: chuck })}
          />
        </Row>
      )}
    </Card>
  );
}

/** Puts a chuck into the screen's address, shows it, and takes it out again. */
export function ChuckChoice({ chuck, label }: { chuck: ChuckRef | null; label: string }): ReactNode {
  const [isOpen, setOpen] = useState(false);
  function pick(picked: ChuckRef): void {
    setOpen(false);
    router.setParams(picked);
  }
  if (chuck) return <ChosenChuck chuck={chuck} />;
  return (
    <>
      <Button variant="secondary" icon="wrench" label={label} onPress={() => setOpen(true)} />
      <Sheet title="Ваш патрон" visible={isOpen} onClose={() => setOpen(false)}>
        <ChuckSearch onPick={pick} />
      </Sheet>
    </>
  );
}
