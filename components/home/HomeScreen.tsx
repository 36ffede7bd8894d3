import { router } from 'expo-router';
import { useState, type ReactNode } from 'react';
import { useRouteQuery } from '@/api/client/queries';
import { useSavedChucks } from '@/api/client/tooling';
import { pointsRoutes } from '@/api/contract/points';
import { TYPE_TITLES } from '@/api/contract/product-titles';
import type { ProductType } from '@/api/contract/products';
import { formatPoints, MAX_POINTS_PERCENT, tierFor } from '@/utils/points';
import { SEARCH_FIELD } from '../catalog/wording';
import { ProductDrawing } from '../drawings/ProductDrawing';
import { ChuckCard } from '../tooling/ChuckCard';
import {
  Button,
  Card,
  Icon,
  List,
  ListRow,
  Row,
  Screen,
  SearchField,
  Section,
  Stack,
  Text,
  Touchable,
} from '../ui';

const SECTIONS: { title: string; rows: ProductType[][] }[] = [
  {
    title: 'Кулачки',
    rows: [
      ['soft', 'hardened', 'aluminium'],
      ['aluminium_sector', 'steel_sector'],
    ],
  },
  { title: 'Крепёж и оснастка', rows: [['tnut', 'screw', 'boring_fixture']] },
];

const SHORTCUTS = [
  { icon: 'list', label: 'По модели', path: '/chuck/pick' },
  { icon: 'ruler', label: 'По замерам', path: '/chuck/measure' },
  { icon: 'barcode', label: 'Сканировать штрихкод', path: '/scan/barcode' },
] as const;

function openCatalog(params: { q?: string; type?: ProductType }): void {
  router.navigate({ pathname: '/catalog', params });
}

function KindTile({ type }: { type: ProductType }): ReactNode {
  return (
    <Touchable role="link" onPress={() => openCatalog({ type })} style={{ flex: 1 }}>
      <Card padding="xs" gap="none" align="center" style={{ flexGrow: 1 }}>
        <ProductDrawing
          thumbnail
          product={{ type, subtype: null, piecesPerSet: 3, mounting: null, thread: null, sizes: {} }}
        />
        <Text variant="caption" align="center">
          {TYPE_TITLES[type]}
        </Text>
      </Card>
    </Touchable>
  );
}

function Balance(): ReactNode {
  const points = useRouteQuery(pointsRoutes.getPoints, {}, { offline: true }).data;
  if (!points) return null;
  const { title, percent } = tierFor(points.paidKopecks);
  return (
    <List>
      <ListRow
        icon="points"
        title={`${formatPoints(points.balance)} · ${title}`}
        subtitle={`Возвращаем ${percent}% баллами. Ими можно оплатить до ${MAX_POINTS_PERCENT}% стоимости товаров`}
        onPress={() => router.push('/points')}
      />
    </List>
  );
}

function PrimaryChuck(): ReactNode {
  const primary = useSavedChucks().data?.items.find(({ isPrimary }) => isPrimary);
  if (!primary) return null;
  return (
    <Section title="Основной патрон">
      <ChuckCard saved={primary} mark={<Icon name="star" color="accentText" filled />} />
    </Section>
  );
}

export function HomeScreen(): ReactNode {
  const [q, setQ] = useState('');
  const banner = (
    <>
      <SearchField
        {...SEARCH_FIELD}
        value={q}
        onChangeText={setQ}
        onSubmitEditing={() => openCatalog({ q })}
      />
      <Stack gap="xs">
        <Text variant="title" color="onChrome">
          Подбор по фото патрона
        </Text>
        <Text variant="small" color="onChromeMuted">
          Прочитаем маркировку и покажем кулачки, сухари и винты именно для него.
        </Text>
      </Stack>
      <Button icon="camera" label="Сфотографировать патрон" onPress={() => router.push('/scan/plate')} />
      <Row wrap>
        {SHORTCUTS.map(({ path, ...look }) => (
          <Button key={path} grow variant="onChrome" {...look} onPress={() => router.push(path)} />
        ))}
      </Row>
    </>
  );
  return (
    <Screen title="Кулачки для токарных патронов" banner={banner}>
      <Stack gap="sm">
        <PrimaryChuck />
        <List>
          <ListRow
            icon="wrench"
            title="Моя оснастка"
            subtitle="Ваши патроны и повтор заказа"
            onPress={() => router.push('/tooling')}
          />
        </List>
        <Balance />
      </Stack>
      {SECTIONS.map(({ title, rows }) => (
        <Section key={title} title={title}>
          {rows.map((types) => (
            <Row key={types[0]} align="stretch">
              {types.map((type) => (
                <KindTile key={type} type={type} />
              ))}
            </Row>
          ))}
        </Section>
      ))}
    </Screen>
  );
}
