import { useLocalSearchParams } from 'expo-router';
import { useState, type ReactNode } from 'react';
import { useOfficeOrder, useOrderReview } from '@/api/client/office-orders';
import { Contents, Summary } from '@/components/orders/OrderParts';
import { Button, Card, ErrorNotice, Facts, QueryState, Screen, Section } from '@/components/ui';
import { isUnshipped } from '@/utils/orders/status';
import { ChangeLog } from '../changes/ChangeLog';
import { Columns } from '../Columns';
import { ShipmentPanel } from '../delivery/ShipmentPanel';
import { Amendment } from './Amendment';
import { FitReviews } from './FitReviews';
import { NextStep } from './NextStep';
import { OrderDocuments } from './OrderDocuments';
import { Payment } from './Payment';

export default function OrderPage(): ReactNode {
  const { id } = useLocalSearchParams<{ id: string }>();
  const [query, review] = [useOfficeOrder(id), useOrderReview(id)];
  const [isAmending, setIsAmending] = useState(false);
  const { customer, fits = [] } = review.data ?? {};
  return (
    <Screen wide title={query.data ? `Заказ № ${query.data.number}` : 'Заказ'}>
      <QueryState query={query}>
        {(order) => (
          <Columns>
            <>
              <ErrorNotice error={review.error} />
              {order.invoiceWaitsFor.includes('fit') && <FitReviews fits={fits} />}
              <NextStep order={order} />
              <Payment key={`${order.paidKopecks} ${order.totalKopecks} ${order.status}`} order={order} />
              <Section title="Доставка">
                <ShipmentPanel orderId={id} />
              </Section>
              <OrderDocuments order={order} />
              {!order.invoiceWaitsFor.includes('fit') && <FitReviews fits={fits} />}
              <ChangeLog subject={`order:${id}`} />
            </>
            <>
              <Section title="Заказ">
                <Summary order={order} />
                <Card>
                  <Facts
                    items={[
                      { label: 'ИНН', value: order.buyer.inn },
                      { label: 'КПП', value: order.buyer.kpp },
                      { label: 'Юридический адрес', value: order.buyer.legalAddress },
                      { label: 'Почта для документов', value: order.docEmail },
                      { label: 'Почта для входа', value: customer?.email },
                      {
                        label: 'Отсрочка',
                        value: customer?.deferralDays ? `${customer.deferralDays} дн.` : null,
                      },
                    ]}
                  />
                </Card>
                {isUnshipped(order.status) && order.paidKopecks === 0 && (
                  <Button
                    variant="secondary"
                    icon="edit"
                    label="Изменить заказ"
                    onPress={() => setIsAmending(true)}
                  />
                )}
                {isAmending && <Amendment order={order} onClose={() => setIsAmending(false)} />}
              </Section>
              <Contents order={order} />
            </>
          </Columns>
        )}
      </QueryState>
    </Screen>
  );
}
