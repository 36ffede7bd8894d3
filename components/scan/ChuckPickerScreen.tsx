import { router } from 'expo-router';
import { useDeferredValue, useState, type ReactNode } from 'react';
import { useRouteQuery } from '@/api/client/queries';
import { chuckRoutes } from '@/api/contract/chucks';
import { Chip, EmptyState, QueryState, Row, Screen, SearchField } from '@/components/ui';
import { brandTitle } from '@/utils/chuck-title';
import { ModelList, OtherWays } from './ModelList';

export default function ChuckPickerScreen(): ReactNode {
  const [typed, setTyped] = useState('');
  const [brand, setBrand] = useState<string>();
  const q = useDeferredValue(typed.trim().slice(0, 100));
  const models = useRouteQuery(
    chuckRoutes.listChuckModels,
    { query: { q, limit: 1000 } },
    { keepPrevious: true },
  );
  return (
    <Screen title="Выбор патрона">
      <SearchField
        label="Марка или модель патрона"
        placeholder="Например, B-208"
        value={typed}
        onChangeText={setTyped}
      />
      <QueryState query={models}>
        {({ items }) => {
          const shown = q ? items : items.filter((model) => model.brand === brand);
          return (
            <>
              {!q && (
                <Row wrap>
                  {[...new Set(items.map((model) => model.brand))].map((name) => (
                    <Chip
                      key={name}
                      label={brandTitle(name)}
                      selected={name === brand}
                      onPress={() => setBrand(name)}
                    />
                  ))}
                </Row>
              )}
              {shown.length > 0 && (
                <ModelList
                  models={shown}
                  onChoose={({ id }) =>
                    router.push({ pathname: '/chuck/jaws', params: { chuckModelId: id } })
                  }
                />
              )}
              {items.length === 0 && (
                <EmptyState
                  icon="search"
                  title="Такой модели нет"
                  message="Проверьте написание или измерьте крепление."
                />
              )}
            </>
          );
        }}
      </QueryState>
      <OtherWays about={typed} />
    </Screen>
  );
}
