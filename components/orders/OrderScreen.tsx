import { router, useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { useRouteQuery } from '@/api/client/queries';
import { orderRoutes, type Order } from '@/api/contract/orders';
import { RequireAccount } from '@/components/account/RequireAccount';
import { DeliveryStatus } from '@/components/delivery/DeliveryStatus';
import { Button, Notice, QueryState, Screen, Section } from '@/components/ui';
import { Contents, Summary } from './OrderParts';
import { OrderSpares } from './OrderSpares';

const WAITS = { fit: 'сверит размеры с вашим патроном', delivery_price: 'рассчитает доставку' };

function Details({ order }: { order: Order }): ReactNode {
  const waits = order.invoiceWaitsFor.map((reason) => WAITS[reason]).join(' и ');
  return (
    <>
      {!!waits && order.status === 'created' && (
        <Notice
          title="Счёт готовится"
          message={`Менеджер ${waits}, и счёт придёт на почту для документов.`}
        />
      )}
      <Summary order={order} />
      <Section title="Получение">
        <DeliveryStatus orderId={order.id} />
      </Section>
      <Contents order={order} />
      <OrderSpares lines={order.lines} />
    </>
  );
}

export default function OrderScreen(): ReactNode {
  const { id } = useLocalSearchParams<{ id: string }>();
  const order = useRouteQuery(
    orderRoutes.getOrder,
    { params: { id } },
    { offline: true, refetchInterval: 30_000 },
  );
  const invoice = order.data?.documents.find(({ kind }) => kind === 'invoice');
  const footer = invoice && (
    <Button
      icon="document"
      label="Открыть счёт"
      onPress={() => router.push({ pathname: '/document', params: { orderId: id, id: invoice.id } })}
    />
  );
  return (
    <RequireAccount title="Заказ">
      <Screen title={order.data ? `Заказ № ${order.data.number}` : 'Заказ'} footer={footer}>
        <QueryState query={order}>{(loaded) => <Details order={loaded} />}</QueryState>
      </Screen>
    </RequireAccount>
  );
}
