import { router, useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { useOrder } from '@/api/client/orders';
import { type Order } from '@/api/contract/orders';
import { RequireAccount } from '@/components/account/RequireAccount';
import { DeliveryStatus } from '@/components/delivery/DeliveryStatus';
import { Button, List, ListRow, Notice, QueryState, Screen, Section } from '@/components/ui';
import { formatMoment } from '@/utils/moscow-time';
import { Contents, Summary } from './OrderParts';
import { OrderRequests } from './OrderRequests';
import { OrderSpares } from './OrderSpares';

const WAITS = { fit: 'сверит размеры с вашим патроном', delivery_price: 'рассчитает доставку' };

function openDocument(orderId: string, id: string): void {
  router.push({ pathname: '/document', params: { orderId, id } });
}

function ClosingDocuments({ order }: { order: Order }): ReactNode {
  const closing = order.documents.filter(({ kind }) => kind !== 'invoice');
  if (closing.length === 0) return null;
  return (
    <Section title="Закрывающие документы">
      <List>
        {closing.map(({ id, title, sentAt }) => (
          <ListRow
            key={id}
            icon="document"
            title={title}
            subtitle={sentAt && `Отправлен на почту ${formatMoment(sentAt)}`}
            onPress={() => openDocument(order.id, id)}
          />
        ))}
      </List>
    </Section>
  );
}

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
      {order.isCancelRequested && (
        <Notice title="Вы попросили отменить заказ" message="Мы не отгрузим его, пока менеджер не ответит." />
      )}
      <Summary order={order} />
      <ClosingDocuments order={order} />
      <Section title="Получение">
        <DeliveryStatus orderId={order.id} />
      </Section>
      <Contents order={order} />
      <OrderSpares lines={order.lines} />
      <OrderRequests order={order} />
    </>
  );
}

export default function OrderScreen(): ReactNode {
  const { id } = useLocalSearchParams<{ id: string }>();
  const order = useOrder(id);
  const invoice = order.data?.documents.find(({ kind }) => kind === 'invoice');
  const footer = invoice && (
    <Button icon="document" label="Открыть счёт" onPress={() => openDocument(id, invoice.id)} />
  );
  return (
    <RequireAccount title="Заказ">
      <Screen title={order.data ? `Заказ № ${order.data.number}` : 'Заказ'} footer={footer}>
        <QueryState query={order}>{(loaded) => <Details order={loaded} />}</QueryState>
      </Screen>
    </RequireAccount>
  );
}
