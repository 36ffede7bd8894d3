import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { Linking } from 'react-native';
import { useOfficeOrder } from '@/api/client/office-orders';
import { serverUrl } from '@/api/client/transport';
import { Contents, Summary } from '@/components/orders/OrderParts';
import { Button, Card, Facts, QueryState, Screen, Section } from '@/components/ui';
import { Columns } from '../Columns';
import { ShipmentPanel } from '../delivery/ShipmentPanel';
import { NextStep, Payment } from './OrderActions';

export default function OrderPage(): ReactNode {
  const query = useOfficeOrder(useLocalSearchParams<{ id: string }>().id);
  return (
    <Screen wide title={query.data ? `Заказ № ${query.data.number}` : 'Заказ'}>
      <QueryState query={query}>
        {(order) => (
          <Columns>
            <>
              <NextStep order={order} />
              <Payment key={`${order.paidKopecks} ${order.totalKopecks} ${order.status}`} order={order} />
              <Section title="Доставка">
                <ShipmentPanel orderId={order.id} />
              </Section>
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
                    ]}
                  />
                  {order.documents.map(({ id, title, pdfUrl }) => (
                    <Button
                      key={id}
                      variant="secondary"
                      icon="document"
                      label={title}
                      onPress={() => void Linking.openURL(serverUrl(pdfUrl))}
                    />
                  ))}
                </Card>
              </Section>
              <Contents order={order} />
            </>
          </Columns>
        )}
      </QueryState>
    </Screen>
  );
}
