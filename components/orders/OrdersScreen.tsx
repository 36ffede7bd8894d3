import { router } from 'expo-router';
import { useState, type ReactNode } from 'react';
import { useRouteQuery } from '@/api/client/queries';
import { orderRoutes } from '@/api/contract/orders';
import { RequireAccount } from '@/components/account/RequireAccount';
import { Button, EmptyState, List, ListRow, QueryState, Row, Screen } from '@/components/ui';
import { formatMoney } from '@/utils/money';
import { formatDay, moscowDay } from '@/utils/moscow-time';
import { StatusChip } from './StatusChip';

const PAGE = 30;

export default function OrdersScreen(): ReactNode {
  const [offset, setOffset] = useState(0);
  const orders = useRouteQuery(orderRoutes.listOrders, { query: { limit: PAGE, offset } }, { offline: true });
  const toCatalog = { label: 'Открыть каталог', onPress: () => router.navigate('/catalog') };
  return (
    <RequireAccount title="Заказы">
      <Screen title="Заказы">
        <QueryState query={orders}>
          {({ items, total }) =>
            total === 0 ? (
              <EmptyState
                icon="box"
                title="Заказов пока нет"
                message="Здесь будут заказы, счета и документы."
                action={toCatalog}
              />
            ) : (
              <>
                <List>
                  {items.map(({ id, number, status, createdAt, totalKopecks }) => (
                    <ListRow
                      key={id}
                      title={`№ ${number} · ${formatMoney(totalKopecks)}`}
                      subtitle={formatDay(moscowDay(createdAt))}
                      trailing={<StatusChip status={status} />}
                      onPress={() => router.push({ pathname: '/orders/[id]', params: { id } })}
                    />
                  ))}
                </List>
                <Row>
                  {offset > 0 && (
                    <Button grow variant="secondary" label="Новее" onPress={() => setOffset(offset - PAGE)} />
                  )}
                  {offset + PAGE < total && (
                    <Button
                      grow
                      variant="secondary"
                      label="Старее"
                      onPress={() => setOffset(offset + PAGE)}
                    />
                  )}
                </Row>
              </>
            )
          }
        </QueryState>
      </Screen>
    </RequireAccount>
  );
}
