import type { ReactNode } from 'react';
import type { Order } from '@/api/contract/orders';
import { LineFit } from '@/components/cart/LineFit';
import { Total } from '@/components/cart/Total';
import { OrderLineSheetLink } from '@/components/kits/MountingSheetLink';
import { Card, Facts, List, Row, Section, Stack, Text } from '@/components/ui';
import { formatMoney } from '@/utils/money';
import { formatDay, formatMoment } from '@/utils/moscow-time';
import { UNDONE_STATUSES } from '@/utils/orders/status';
import { KOPECKS_PER_POINT } from '@/utils/points';
import { orderedFor } from './ordered-for';
import { StatusChip } from './StatusChip';

export function Summary({ order }: { order: Order }): ReactNode {
  const { paid, paidKopecks, payBy, pointsUsed, pointsEarned, vatKopecks, delivery, status } = order;
  const isDue = payBy !== null && !paid && !UNDONE_STATUSES.includes(status);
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
          {
            label: 'Осталось оплатить',
            value: isDue && paidKopecks > 0 ? formatMoney(order.totalKopecks - paidKopecks) : null,
          },
          { label: 'Оплатить до', value: isDue ? formatDay(payBy) : null },
          { label: 'Начислено баллов', value: pointsEarned > 0 ? String(pointsEarned) : null },
        ]}
      />
      <Total label="Итого" kopecks={order.totalKopecks} />
    </Card>
  );
}

export function Contents({ order }: { order: Order }): ReactNode {
  return (
    <>
      <Section title="Товары">
        <List>
          {order.lines.map((line, index) => (
            <Stack key={index} padding="lg" gap="xs">
              <Text variant="strong">{line.name}</Text>
              <LineFit fit={line.fit} chuckTitle={line.chuckTitle} />
              {line.chuck && (
                <Row>
                  <OrderLineSheetLink
                    jawId={line.productId}
                    chuck={line.chuck}
                    ordered={orderedFor(line.chuck, order.lines)}
                  />
                </Row>
              )}
              <Row justify="space-between">
                <Text variant="small" color="muted">
                  {line.sku} · {line.qty} {line.unit}. × {formatMoney(line.priceKopecks)}
                  {line.discountKopecks > 0 && ` − ${formatMoney(line.discountKopecks)}`}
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
