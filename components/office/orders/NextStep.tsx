import type { ReactNode } from 'react';
import { useOrderCommand } from '@/api/client/office-orders';
import { officeOrderRoutes, type OfficeOrder } from '@/api/contract/office-orders';
import { Button, Card, confirm, ErrorNotice, Row, Section, Text } from '@/components/ui';
import { isUnshipped, NEXT_STATUSES, type OrderStatus } from '@/utils/orders/status';
import { FieldAction } from '../FieldAction';
import { roubles } from './roubles';
import { TaskBadge } from './TaskBadge';

const MOVES: Partial<Record<OrderStatus, string>> = {
  confirmed: 'Подтвердить',
  shipped: 'Отметить отгрузку',
  delivered: 'Отметить получение',
};

export function NextStep({ order }: { order: OfficeOrder }): ReactNode {
  const move = useOrderCommand(officeOrderRoutes.moveOrder);
  const settle = useOrderCommand(officeOrderRoutes.settleOrder);
  const undelivered = useOrderCommand(officeOrderRoutes.settleUndelivered);
  const decline = useOrderCommand(officeOrderRoutes.declineCancellation);
  const { id, status, task } = order;
  const params = { id };
  const [next] = NEXT_STATUSES[status];
  if (!next) return <TaskBadge task={task} />;
  const waits = order.invoiceWaitsFor;
  const isUndelivered = status === 'shipped' && (task === 'lost' || task === 'returned');
  const isUnpaid = status === 'confirmed' && !order.paid && order.payment === 'invoice';

  async function afterAsking(confirmLabel: string, act: () => void): Promise<void> {
    const message = 'Это нельзя будет отменить. Баллы вернутся покупателю, а оплату нужно будет вернуть.';
    if (
      await confirm({
        title: `${confirmLabel}?`,
        message,
        confirmLabel,
        cancelLabel: 'Оставить',
        danger: true,
      })
    )
      act();
  }

  return (
    <Section title="Следующий шаг">
      <Card>
        <TaskBadge task={task} />
        {isUnpaid && <Text color="muted">Отгрузить можно после оплаты.</Text>}
        {waits.includes('fit') && (
          <Button
            label="Размеры сверены"
            loading={settle.isPending}
            onPress={() => settle.mutate({ params, body: { fitChecked: true } })}
          />
        )}
        {waits.includes('delivery_price') && (
          <FieldAction
            isMain={!waits.includes('fit')}
            label="Стоимость доставки, ₽"
            hint="С НДС и страховкой. После этого покупателю уйдёт счёт."
            action="Указать стоимость"
            inputMode="decimal"
            rule={roubles}
            onSubmit={(deliveryKopecks) => settle.mutateAsync({ params, body: { deliveryKopecks } })}
          />
        )}
        <ErrorNotice
          error={
            move.error ??
            decline.error ??
            undelivered.error ??
            (settle.variables?.body?.fitChecked && settle.error)
          }
        />
        <Row wrap>
          {isUndelivered && (
            <>
              <Button
                grow
                label="Отправить заново"
                loading={undelivered.isPending}
                onPress={() => undelivered.mutate({ params, body: { action: 'resend' } })}
              />
              <Button
                variant="danger"
                label="Закрыть как возврат"
                onPress={() =>
                  afterAsking('Закрыть как возврат', () =>
                    undelivered.mutate({ params, body: { action: 'close' } }),
                  )
                }
              />
            </>
          )}
          {waits.length === 0 && !isUndelivered && (
            <Button
              grow
              variant={
                task === 'confirm' || task === 'handed_over' || task === 'delivered' ? 'primary' : 'secondary'
              }
              label={MOVES[next] ?? ''}
              disabled={isUnpaid}
              loading={move.isPending}
              onPress={() => move.mutate({ params, body: { status: next } })}
            />
          )}
          {order.isCancelRequested && (
            <Button
              variant="secondary"
              label="Оставить заказ в силе"
              loading={decline.isPending}
              onPress={() => decline.mutate({ params })}
            />
          )}
          {isUnshipped(status) && (
            <Button
              variant="danger"
              label="Отменить заказ"
              onPress={() =>
                afterAsking('Отменить заказ', () => move.mutate({ params, body: { status: 'cancelled' } }))
              }
            />
          )}
        </Row>
      </Card>
    </Section>
  );
}
