import { router, useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { useRouteQuery } from '@/api/client/queries';
import { orderRoutes, type Order } from '@/api/contract/orders';
import { RequireAccount } from '@/components/account/RequireAccount';
import { LineFit } from '@/components/cart/LineFit';
import { Total } from '@/components/cart/Total';
import {
  Button,
  Card,
  Facts,
  List,
  Notice,
  QueryState,
  Row,
  Screen,
  Section,
  Stack,
  Text,
} from '@/components/ui';
import { formatMoney } from '@/utils/money';
import { formatDay, formatMoment } from '@/utils/moscow-time';
import { KOPECKS_PER_POINT } from '@/utils/points';
import { StatusChip } from './StatusChip';

const WAITS = { fit: 'сверит размеры с вашим патроном', delivery_price: 'рассчитает доставку' };

function Summary({ order }: { order: Order }): ReactNode {
  const { paid, paidKopecks, payBy, pointsUsed, pointsEarned, vatKopecks, delivery, status } = order;
  const isDue = payBy !== null && !paid && status !== 'cancelled';
  return (
    <Card>
      <StatusChip status={status} />
      <Facts
        items={[
          { label: 'Покупатель', value: order.buyerName },
          {
            label: delivery.title,
            value:
              delivery.priceKopecks === null ? 'рассчитает менеджер' : formatMoney(delivery.priceKopecks),
          },
          {
            label: 'Скидка баллами',
            value: pointsUsed > 0 ? formatMoney(pointsUsed * KOPECKS_PER_POINT) : null,
          },
          { label: 'В том числе НДС', value: vatKopecks > 0 ? formatMoney(vatKopecks) : null },
          { label: 'Оплачено', value: paidKopecks > 0 ? formatMoney(paidKopecks) : null },
          { label: 'Оплатить до', value: isDue ? formatDay(payBy) : null },
          { label: 'Начислено баллов', value: pointsEarned > 0 ? String(pointsEarned) : null },
        ]}
      />
      <Total label="Итого" kopecks={order.totalKopecks} />
    </Card>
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
      <Summary order={order} />
      <Section title="Товары">
        <List>
          {order.lines.map((line, index) => (
            <Stack key={index} padding="lg" gap="xs">
              <Text variant="strong">{line.name}</Text>
              <LineFit fit={line.fit} chuckTitle={line.chuckTitle} />
              <Row justify="space-between">
                <Text variant="small" color="muted">
                  {line.qty} {line.unit}. × {formatMoney(line.priceKopecks)}
                </Text>
                <Text variant="strong">{formatMoney(line.totalKopecks)}</Text>
              </Row>
            </Stack>
          ))}
        </List>
      </Section>
      <Section title="История">
        <Card>
          {order.timeline.map(({ text, at }, index) => (
            <Facts key={index} items={[{ label: formatMoment(at), value: text }]} />
          ))}
        </Card>
      </Section>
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
