import { randomUUID } from 'expo-crypto';
import { useState, type ReactNode } from 'react';
import { useOrderCommand } from '@/api/client/office-orders';
import { officeOrderRoutes, type OfficeOrder } from '@/api/contract/office-orders';
import { Badge, Button, Card, Section } from '@/components/ui';
import { formatAmount, formatMoney } from '@/utils/money';
import { UNDONE_STATUSES } from '@/utils/orders/status';
import { FieldAction } from '../FieldAction';
import { roubles } from './roubles';

/** Give it `paidKopecks` as its key: each payment then gets a new id, and a retry the same one. */
export function Payment({ order }: { order: OfficeOrder }): ReactNode {
  const record = useOrderCommand(officeOrderRoutes.recordPayment);
  const [id] = useState(randomUUID);
  const [isRefunding, setIsRefunding] = useState(false);
  const isUndone = UNDONE_STATUSES.includes(order.status);
  const due = (isUndone ? 0 : order.totalKopecks) - order.paidKopecks;
  if (order.payBy === null) return null;
  const actions = [
    { sign: 1, max: due, action: 'Записать оплату', label: 'Сумма, ₽', left: 'Осталось получить' },
    {
      sign: -1,
      max: due < 0 ? -due : order.paidKopecks,
      action: 'Записать возврат',
      label: 'Сумма возврата, ₽',
      left: due < 0 ? 'Осталось вернуть' : 'Получено',
    },
  ].filter(({ sign, max }) => max > 0 && (sign > 0 || due < 0 || isRefunding));
  if (actions.length === 0 && order.paidKopecks === 0) return null;
  return (
    <Section title="Оплата">
      <Card>
        {due === 0 && <Badge tone="success" label="Оплачен полностью" />}
        {actions.map(({ sign, max, action, label, left }) => (
          <FieldAction
            key={sign}
            {...{ action, label }}
            isMain={
              order.status !== 'created' &&
              sign === Math.sign(due) &&
              (due < 0 || order.payment === 'invoice')
            }
            hint={`${left} ${formatMoney(max)}`}
            inputMode="decimal"
            initial={formatAmount(max)}
            rule={roubles}
            onSubmit={(amount) =>
              record.mutateAsync({ params: { id: order.id }, body: { id, amountKopecks: sign * amount } })
            }
          />
        ))}
        {order.paidKopecks > 0 && due >= 0 && !isRefunding && (
          <Button variant="secondary" label="Вернуть оплату" onPress={() => setIsRefunding(true)} />
        )}
      </Card>
    </Section>
  );
}
