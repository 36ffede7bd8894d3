import { Redirect, useLocalSearchParams } from 'expo-router';
import { useState, type ReactNode } from 'react';
import { useKit } from '@/api/client/products';
import { useRouteQuery } from '@/api/client/queries';
import { isJaw, productRoutes, type Product } from '@/api/contract/products';
import { openCart } from '@/components/cart/add-with-toast';
import { useChuckParam } from '@/components/catalog/params';
import { ProductRow } from '@/components/catalog/ProductRow';
import { askAboutChuck } from '@/components/scan/ModelList';
import {
  Button,
  Card,
  EmptyState,
  Notice,
  QueryState,
  RadioList,
  Screen,
  Section,
  Text,
} from '@/components/ui';
import type { ChuckRef } from '@/utils/fit/chuck';

function Fasteners({ chuck, jawId }: { chuck: ChuckRef; jawId: string }): ReactNode {
  return (
    <QueryState query={useKit(jawId, chuck)}>
      {({ lines, missing }) => (
        <Section title="Крепёж">
          {lines.map(
            ({ product, isOptional }) =>
              !isOptional && <ProductRow key={product.id} product={product} chuck={chuck} />,
          )}
          {missing.map(({ type, reason }) => (
            <Notice key={type} tone="warning" message={reason} />
          ))}
        </Section>
      )}
    </QueryState>
  );
}

function Spares({ chuck, jaws }: { chuck: ChuckRef; jaws: Product[] }): ReactNode {
  const ordered = useLocalSearchParams<{ ordered?: string }>().ordered?.split(',') ?? [];
  const orderedJaws = jaws.filter(({ id }) => ordered.includes(id));
  // A screw's length depends on the jaw, so the jaw is never guessed among several.
  const [jawId, setJawId] = useState(orderedJaws.length === 1 ? orderedJaws[0]?.id : undefined);
  const jaw = jaws.find(({ id }) => id === jawId);
  return (
    <>
      <Section title="Для каких кулачков">
        <Card>
          <Text variant={jaw ? 'strong' : 'small'}>
            {jaw?.name ?? 'Длина винта зависит от кулачка. Выберите те, что стоят на патроне.'}
          </Text>
          {jaw ? (
            <Button variant="link" label="Другие кулачки" onPress={() => setJawId(undefined)} />
          ) : (
            <RadioList
              label="Кулачки"
              value={jawId}
              options={jaws.map(({ id, name }) => ({ value: id, label: name }))}
              onChange={setJawId}
            />
          )}
        </Card>
      </Section>
      {jaw && <Fasteners chuck={chuck} jawId={jaw.id} />}
    </>
  );
}

export default function SparesScreen(): ReactNode {
  const chuck = useChuckParam();
  const fitting = useRouteQuery(
    productRoutes.listProducts,
    { query: { ...chuck, limit: 200 } },
    { enabled: chuck !== null },
  );
  if (!chuck) return <Redirect href="/tooling" />;
  const ask = { label: 'Спросить менеджера', onPress: () => askAboutChuck('нужен запасной крепёж') };
  return (
    <Screen
      title="Запасной крепёж"
      footer={<Button icon="cart" label="Перейти в корзину" onPress={openCart} />}
    >
      <QueryState query={fitting}>
        {({ items }) =>
          items.some(isJaw) ? (
            <Spares chuck={chuck} jaws={items.filter(isJaw)} />
          ) : (
            <EmptyState
              icon="wrench"
              title="Крепёж не подобрать"
              message="Мы не знаем кулачков для этого патрона."
              action={ask}
            />
          )
        }
      </QueryState>
    </Screen>
  );
}
