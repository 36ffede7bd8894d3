import { router } from 'expo-router';
import { useState, type ReactNode } from 'react';
import { useOfficeModels } from '@/api/client/office-catalog';
import type { OfficeModel } from '@/api/contract/office-catalog';
import {
  Badge,
  Button,
  EmptyState,
  List,
  QueryState,
  Row,
  SearchField,
  Text,
  Touchable,
} from '@/components/ui';
import { modelTitle } from '@/utils/chuck-title';
import { blanksOf } from '@/utils/fit/chuck';
import { formatFact } from '@/utils/fit/mounting';
import { formatDiameter } from '@/utils/format';
import { Cell } from '../Cell';
import { OfficeScreen } from '../OfficeScreen';
import { useModelSearch } from './model-search';

const MOUNTING = ['serration', 'slotMm', 'bolt', 'spacingMm'] as const;
const open = (id: string): void => router.push({ pathname: '/office/register/[id]', params: { id } });

function Certainty({ model }: { model: OfficeModel }): ReactNode {
  if (model.isConfirmed) return <Badge tone="success" label="Подтверждён" />;
  const hasBlanks = model.mountKind !== 'solid' && blanksOf(model).length > 0;
  return (
    <Badge
      tone={hasBlanks ? 'info' : 'warning'}
      label={hasBlanks ? 'Не хватает размеров' : 'Не подтверждён'}
    />
  );
}

function ModelRow({ model }: { model: OfficeModel }): ReactNode {
  const facts = MOUNTING.map((key) => (model[key] === null ? '?' : formatFact(model, key)));
  return (
    <Touchable role="link" onPress={() => open(model.id)}>
      <Row wrap padding="md" gap="md">
        <Cell
          share={1.5}
          main={<Text variant="strong">{modelTitle(model)}</Text>}
          note={formatDiameter(model.diameterMm)}
        />
        <Cell
          share={2}
          main={<Text>{model.mountKind === 'solid' ? 'Цельные кулачки' : facts.join(' · ')}</Text>}
        />
        <Cell main={<Certainty model={model} />} />
      </Row>
    </Touchable>
  );
}

export default function RegisterPage(): ReactNode {
  const [typed, setTyped] = useState('');
  const register = useOfficeModels();
  const models = useModelSearch(register.data?.items, typed);
  const add = { label: 'Добавить модель', icon: 'plus', onPress: () => open('new') } as const;
  return (
    <OfficeScreen title="Реестр патронов" actions={<Button variant="onChrome" {...add} />}>
      <SearchField
        label="Поиск патрона"
        placeholder="Марка или модель"
        value={typed}
        onChangeText={setTyped}
      />
      <QueryState query={register}>
        {() =>
          models.length === 0 ? (
            <EmptyState icon="search" title="Такой модели нет" action={add} />
          ) : (
            <List>
              {models.map((model) => (
                <ModelRow key={model.id} model={model} />
              ))}
            </List>
          )
        }
      </QueryState>
    </OfficeScreen>
  );
}
