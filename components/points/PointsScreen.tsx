import { router } from 'expo-router';
import { useState, type ReactNode } from 'react';
import { useRouteQuery } from '@/api/client/queries';
import { pointsRoutes, type PointsSummary } from '@/api/contract/points';
import { formatMoney } from '@/utils/money';
import { formatMoment } from '@/utils/moscow-time';
import { formatPoints, MAX_POINTS_PERCENT, tierFor, TIERS } from '@/utils/points';
import { RequireAccount } from '../account/RequireAccount';
import { Button, Card, EmptyState, Facts, List, ListRow, QueryState, Screen, Section, Text } from '../ui';

const PAGE = 50;
const MAX_SHOWN = 1000;
const REASONS = { earn: 'Начислены за заказ', spend: 'Списаны на заказ', revert: 'Возвращены' };

function Balance({ summary: { balance, paidKopecks } }: { summary: PointsSummary }): ReactNode {
  const { title, percent } = tierFor(paidKopecks);
  const next = TIERS.find(({ fromKopecks }) => fromKopecks > paidKopecks);
  return (
    <Card>
      <Text variant="title">{formatPoints(balance)}</Text>
      <Facts
        items={[
          { label: 'Уровень', value: `${title}, ${percent}% баллами` },
          { label: 'Оплачено товаров', value: formatMoney(paidKopecks) },
          {
            label: `До ${next?.percent}% осталось`,
            value: next && formatMoney(next.fromKopecks - paidKopecks),
          },
        ]}
      />
      <Text variant="small" color="muted">
        Балл равен рублю скидки, до {MAX_POINTS_PERCENT}% стоимости товаров. Баллы приходят, когда заказ
        получен и оплачен.
      </Text>
    </Card>
  );
}

function History(): ReactNode {
  const [limit, setLimit] = useState(PAGE);
  const history = useRouteQuery(pointsRoutes.listPointsHistory, { query: { limit } }, { keepPrevious: true });
  const toCatalog = { label: 'В каталог', onPress: () => router.navigate('/catalog') };
  return (
    <QueryState query={history}>
      {({ items, total }) =>
        total === 0 ? (
          <EmptyState icon="points" title="Начислений пока нет" action={toCatalog} />
        ) : (
          <Section title="История">
            <List>
              {items.map(({ id, orderId, delta, reason, createdAt }) => (
                <ListRow
                  key={id}
                  title={`${delta > 0 ? '+' : ''}${formatPoints(delta)}`}
                  subtitle={`${REASONS[reason]}, ${formatMoment(createdAt)}`}
                  onPress={() => router.push({ pathname: '/orders/[id]', params: { id: orderId } })}
                />
              ))}
            </List>
            {limit < Math.min(total, MAX_SHOWN) && (
              <Button variant="secondary" label="Показать ещё" onPress={() => setLimit(limit + PAGE)} />
            )}
          </Section>
        )
      }
    </QueryState>
  );
}

export default function PointsScreen(): ReactNode {
  const summary = useRouteQuery(pointsRoutes.getPoints, {}, { offline: true });
  return (
    <RequireAccount title="Баллы">
      <Screen title="Баллы">
        <QueryState query={summary}>{(loaded) => <Balance summary={loaded} />}</QueryState>
        <History />
      </Screen>
    </RequireAccount>
  );
}
