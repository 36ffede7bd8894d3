import { router } from 'expo-router';
import { useState, type ReactNode } from 'react';
import { useOfficeOrders } from '@/api/client/office-orders';
import { METHOD_TITLES } from '@/api/contract/delivery';
import type { OfficeOrder } from '@/api/contract/office-orders';
import { StatusChip } from '@/components/orders/StatusChip';
import { Chip, Row, SearchField, Stack, Text, Touchable } from '@/components/ui';
import { formatMoney } from '@/utils/money';
import { formatMoment } from '@/utils/moscow-time';
import { ORDER_STATUSES, STATUS_TITLES } from '@/utils/orders/status';
import { Cell } from '../Cell';
import { OfficeScreen } from '../OfficeScreen';
import { PAGE_SIZE, PagedList } from '../PagedList';
import { TaskBadge } from './TaskBadge';

const FILTERS = {
  waiting: 'Ждут менеджера',
  all: 'Все',
  unpaid: 'Не оплачены',
  overdue: 'Просрочены',
  ...STATUS_TITLES,
};
type Filter = keyof typeof FILTERS;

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
  const [{ filter, q, offset }, setView] = useState({ filter: 'waiting' as Filter, q: '', offset: 0 });
  const orders = useOfficeOrders({
    ...{ q, offset, limit: PAGE_SIZE },
    waiting: filter === 'waiting',
    unpaid: filter === 'unpaid',
    overdue: filter === 'overdue',
    status: ORDER_STATUSES.find((status) => status === filter),
  });

  return (
    <OfficeScreen title="Заказы">
      <Stack>
        <SearchField
          label="Поиск заказа"
          placeholder="Номер, компания, ИНН или почта"
          value={q}
          onChangeText={(typed) => setView({ filter: q ? filter : 'all', q: typed, offset: 0 })}
        />
        <Row wrap>
          {(Object.keys(FILTERS) as Filter[]).map((one) => (
            <Chip
              key={one}
              label={FILTERS[one]}
              selected={one === filter}
              onPress={() => setView({ filter: one, q, offset: 0 })}
            />
          ))}
        </Row>
      </Stack>
      <PagedList
        query={orders}
        offset={offset}
        onTurn={(next) => setView({ filter, q, offset: next })}
        empty={{
          title: filter === 'waiting' && !q ? 'Всё разобрано' : 'Таких заказов нет',
          message: 'Новые заказы появятся здесь сами.',
        }}
      >
        {(order) => <OrderRow key={order.id} order={order} />}
      </PagedList>
    </OfficeScreen>
  );
}
