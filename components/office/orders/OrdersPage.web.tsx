import { router } from 'expo-router';
import { useState, type ReactNode } from 'react';
import { useOfficeOrders } from '@/api/client/office-orders';
import { METHOD_TITLES } from '@/api/contract/delivery';
import type { OfficeOrder } from '@/api/contract/office-orders';
import { StatusChip } from '@/components/orders/StatusChip';
import {
  Button,
  Chip,
  EmptyState,
  List,
  QueryState,
  Row,
  Screen,
  SearchField,
  size,
  Stack,
  Text,
  Touchable,
} from '@/components/ui';
import { formatMoney } from '@/utils/money';
import { formatMoment } from '@/utils/moscow-time';
import { ORDER_STATUSES, STATUS_TITLES, type OrderStatus } from '@/utils/orders/status';
import { TaskBadge } from './TaskBadge';

const PAGE = 50;
const FILTERS = { waiting: 'Ждут менеджера', all: 'Все', ...STATUS_TITLES };
type Filter = 'waiting' | 'all' | OrderStatus;

function Cell({ share = 1, main, note }: { share?: number; main: ReactNode; note?: string }): ReactNode {
  return (
    <Stack gap="none" style={{ flexGrow: share, flexBasis: (size.side / 2) * share }}>
      {main}
      {note && (
        <Text variant="small" color="muted">
          {note}
        </Text>
      )}
    </Stack>
  );
}

function OrderRow({ order }: { order: OfficeOrder }): ReactNode {
  const unpaid = order.payment === 'deferred' ? 'отсрочка' : 'не оплачен';
  return (
    <Touchable
      role="link"
      onPress={() => router.push({ pathname: '/office/orders/[id]', params: { id: order.id } })}
    >
      <Row wrap padding="md" gap="md">
        <Cell main={<Text variant="strong">№ {order.number}</Text>} note={formatMoment(order.createdAt)} />
        <Cell share={2} main={<Text>{order.buyerName}</Text>} note={METHOD_TITLES[order.delivery.method]} />
        <Cell
          main={<Text variant="strong">{formatMoney(order.totalKopecks)}</Text>}
          note={order.paid ? 'оплачен' : unpaid}
        />
        <Cell main={<StatusChip status={order.status} />} />
        <Cell share={1.5} main={<TaskBadge task={order.task} />} />
      </Row>
    </Touchable>
  );
}

export default function OrdersPage(): ReactNode {
  const [{ filter, number, offset }, setView] = useState({
    filter: 'waiting' as Filter,
    number: '',
    offset: 0,
  });
  const narrowed = {
    waiting: filter === 'waiting',
    status: ORDER_STATUSES.find((status) => status === filter),
  };
  const orders = useOfficeOrders({
    limit: PAGE,
    offset,
    ...(Number(number) ? { number: Number(number) } : narrowed),
  });
  const turn = (pages: number): void => setView({ filter, number, offset: offset + pages * PAGE });
  const actions = (
    <Row>
      <Button
        variant="onChrome"
        icon="truck"
        label="Склад и коробки"
        onPress={() => router.push('/office/delivery')}
      />
      <Button
        variant="onChrome"
        icon="filters"
        label="Настройки"
        onPress={() => router.push('/office/settings')}
      />
    </Row>
  );

  return (
    <Screen wide title="Заказы" actions={actions}>
      <Stack>
        <SearchField
          label="Номер заказа"
          placeholder="Номер заказа"
          inputMode="numeric"
          maxLength={9}
          value={number}
          onChangeText={(typed) => setView({ filter: 'all', number: typed.replace(/\D/g, ''), offset: 0 })}
        />
        <Row wrap>
          {(['waiting', 'all', ...ORDER_STATUSES] as const).map((one) => (
            <Chip
              key={one}
              label={FILTERS[one]}
              selected={one === filter}
              onPress={() => setView({ filter: one, number: '', offset: 0 })}
            />
          ))}
        </Row>
      </Stack>
      <QueryState query={orders}>
        {({ items, total }) => (
          <>
            {items.length === 0 ? (
              <EmptyState
                icon="list"
                title={filter === 'waiting' ? 'Всё разобрано' : 'Таких заказов нет'}
                message="Новые заказы появятся здесь сами."
              />
            ) : (
              <List>
                {items.map((order) => (
                  <OrderRow key={order.id} order={order} />
                ))}
              </List>
            )}
            {(total > PAGE || offset > 0) && (
              <Row justify="space-between">
                <Button variant="secondary" label="Новее" disabled={offset === 0} onPress={() => turn(-1)} />
                <Text color="muted">Всего {total}</Text>
                <Button
                  variant="secondary"
                  label="Старше"
                  disabled={offset + PAGE >= total}
                  onPress={() => turn(1)}
                />
              </Row>
            )}
          </>
        )}
      </QueryState>
    </Screen>
  );
}
