import type { ReactNode } from 'react';
import { useRouteQuery } from '@/api/client/queries';
import { deliverySettingsRoutes } from '@/api/contract/delivery-settings';
import { Notice, QueryState, Section } from '@/components/ui';
import { Columns } from '../Columns';
import { OfficeScreen } from '../OfficeScreen';
import { BoxesForm } from './BoxesForm';
import { WarehouseForm } from './WarehouseForm';

export default function DeliveryPage(): ReactNode {
  return (
    <OfficeScreen title="Склад и коробки">
      <QueryState query={useRouteQuery(deliverySettingsRoutes.getDeliverySettings)}>
        {({ warehouse, boxes, connected }) => (
          <Columns>
            <Section title="Склад">
              {!warehouse && (
                <Notice
                  tone="warning"
                  message="Пока склад не указан, покупатели не видят ни его адреса, ни цен перевозчиков."
                />
              )}
              <WarehouseForm saved={warehouse} connected={connected} />
            </Section>
            <Section title="Коробки">
              <BoxesForm boxes={boxes} />
            </Section>
          </Columns>
        )}
      </QueryState>
    </OfficeScreen>
  );
}
