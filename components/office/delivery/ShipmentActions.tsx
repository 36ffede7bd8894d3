import type { ReactNode } from 'react';
import { useOrderCommand } from '@/api/client/office-orders';
import { reportedStage, shipmentRoutes, STAGE_TITLES, type OfficeDelivery } from '@/api/contract/shipments';
import { Button, confirm, ErrorNotice, Notice, Row, Text } from '@/components/ui';

type Shipment = NonNullable<OfficeDelivery['shipment']>;

function saveLabels(files: string[], reference: string): void {
  files.forEach((file, index) => {
    const bytes = Uint8Array.from(atob(file), (char) => char.charCodeAt(0));
    const href = URL.createObjectURL(new Blob([bytes], { type: 'application/pdf' }));
    Object.assign(document.createElement('a'), { href, download: `${reference}-${index + 1}.pdf` }).click();
  });
}

export function ShipmentActions({ shipment }: { shipment: Shipment }): ReactNode {
  const labels = useOrderCommand(shipmentRoutes.getLabels);
  const refresh = useOrderCommand(shipmentRoutes.refreshShipment);
  const cancel = useOrderCommand(shipmentRoutes.cancelShipment);
  const report = useOrderCommand(shipmentRoutes.reportStage);
  const dismiss = useOrderCommand(shipmentRoutes.dismissProblem);
  const { id, state, problem, note, byHand, reference } = shipment;
  const params = { id };
  const stage = shipment.tracking?.stage;
  const isBooked = state === 'booked';
  const instruction = isBooked && cancel.data?.instruction;

  async function cancelAfterAsking(body: { byHand: boolean }): Promise<void> {
    const message = body.byHand
      ? 'Убедитесь, что у перевозчика нет этой заявки: иначе заказ можно оформить дважды.'
      : 'Заявка у перевозчика будет отозвана, а её ярлыки станут недействительны.';
    const question = {
      title: 'Отменить отправление?',
      message,
      confirmLabel: 'Да, отменить',
      cancelLabel: 'Оставить',
    };
    if (await confirm({ ...question, danger: true })) cancel.mutate({ params, body });
  }

  async function reportAfterAsking(outcome: (typeof reportedStage.options)[number]): Promise<void> {
    const question = { title: `${STAGE_TITLES[outcome]}?`, message: 'Покупатель увидит это в своём заказе.' };
    if (await confirm({ ...question, confirmLabel: 'Отметить' }))
      report.mutate({ params, body: { stage: outcome } });
  }

  const hasTurnedBack = stage === 'returning';
  const outcomes = reportedStage.options.filter(
    (one) => one !== stage && !(hasTurnedBack && one === 'delivered'),
  );
  return (
    <>
      {state === 'booking' && (
        <Notice
          title="Ждём ответа перевозчика"
          message="Страницу можно закрыть: заявка не потеряется и не повторится."
        />
      )}
      {problem && state !== 'closed' && (
        <Notice tone="danger" message={problem}>
          {isBooked && (
            <Button variant="secondary" label="Разобрано" onPress={() => dismiss.mutate({ params })} />
          )}
          {state === 'unsure' && (
            <Button
              variant="secondary"
              label="В кабинете заявки нет"
              onPress={() => cancelAfterAsking({ byHand: true })}
            />
          )}
        </Notice>
      )}
      {note && isBooked && stage === 'booked' && <Notice message={note} />}
      {instruction && (
        <Notice tone="warning" message={instruction}>
          <Button
            variant="secondary"
            label="Отменено у перевозчика"
            onPress={() => cancelAfterAsking({ byHand: true })}
          />
        </Notice>
      )}
      <ErrorNotice error={labels.error ?? refresh.error ?? cancel.error ?? report.error ?? dismiss.error} />
      {isBooked && (
        <Row wrap>
          {!byHand && stage === 'booked' && (
            <Button
              icon="document"
              label="Ярлыки"
              loading={labels.isPending}
              onPress={() =>
                labels.mutate({ params }, { onSuccess: ({ items }) => saveLabels(items, reference) })
              }
            />
          )}
          <Button
            variant="secondary"
            icon="retry"
            label="Обновить статус"
            loading={refresh.isPending}
            onPress={() => refresh.mutate({ params })}
          />
          {(stage === 'booked' || stage === 'cancelled') && (
            <Button
              variant="danger"
              label="Отменить отправление"
              loading={cancel.isPending}
              onPress={() => cancelAfterAsking({ byHand: false })}
            />
          )}
        </Row>
      )}
      {isBooked && stage !== 'delivered' && stage !== 'returned' && (
        <>
          <Text variant="small" color="muted">
            Если перевозчик сообщил итог сам, отметьте его:
          </Text>
          <Row wrap gap="lg" style={{ rowGap: 0 }}>
            {outcomes.map((outcome) => (
              <Button
                key={outcome}
                variant="link"
                label={STAGE_TITLES[outcome]}
                onPress={() => reportAfterAsking(outcome)}
              />
            ))}
          </Row>
        </>
      )}
    </>
  );
}
