import type { ReactNode } from 'react';
import { Linking } from 'react-native';
import { useOrderDelivery } from '@/api/client/delivery';
import {
  STAGE_TITLES,
  type DestinationView,
  type OrderDelivery,
  type Stage,
  type Tracking,
} from '@/api/contract/shipments';
import { formatDayAndMonth, formatMoment } from '@/utils/moscow-time';
import { formatPhone } from '@/utils/phone';
import { Button, Card, Divider, Facts, Icon, Notice, QueryState, Row, Stack, Text, type Tone } from '../ui';
import { formatArrival } from './WayList';

const TONES: Partial<Record<Stage, Exclude<Tone, 'info'>>> = {
  ready_for_pickup: 'success',
  delivered: 'success',
  returning: 'warning',
  returned: 'warning',
  lost: 'danger',
  cancelled: 'danger',
};

export function DestinationFacts({ destination }: { destination: DestinationView }): ReactNode {
  const { title, mode, address, pointHours, recipient, expected } = destination;
  return (
    <>
      <Text variant="strong">{title}</Text>
      <Facts
        items={[
          { label: mode === 'door' ? 'Адрес' : 'Пункт', value: address },
          { label: 'Часы работы', value: pointHours },
          { label: 'Получатель', value: recipient && `${recipient.name}, ${formatPhone(recipient.phone)}` },
          { label: 'Ожидается', value: expected && formatArrival(expected) },
        ]}
      />
    </>
  );
}

export function TrackingView({
  tracking: { numbers, timeline, storageWarning },
}: {
  tracking: Tracking;
}): ReactNode {
  return (
    <>
      <Divider />
      {storageWarning && <Notice tone="warning" message={storageWarning} />}
      {numbers.map(({ number, url }) => (
        <Row key={number} wrap justify="space-between">
          <Text variant="strong" selectable>{`Трек-номер ${number}`}</Text>
          <Button
            variant="link"
            label="На сайте перевозчика"
            spokenLabel={`Открыть ${number} на сайте перевозчика`}
            onPress={() => void Linking.openURL(url)}
          />
        </Row>
      ))}
      {[...timeline].reverse().map(({ stage, at, location }, index) => {
        const tone = TONES[stage];
        return (
          <Row key={at + stage + location} align="flex-start" gap="md">
            {index === 0 ? (
              <Icon name={tone ?? 'truck'} color={tone ?? 'text'} />
            ) : (
              <Icon name="check" color="muted" />
            )}
            <Stack gap="none" grow>
              <Text variant={index === 0 ? 'strong' : 'body'}>{STAGE_TITLES[stage]}</Text>
              <Text variant="small" color="muted">
                {[`${formatMoment(at)} МСК`, location].filter(Boolean).join(' · ')}
              </Text>
            </Stack>
          </Row>
        );
      })}
    </>
  );
}

function PickupView({
  pickup: { warehouse, readyDay, code },
}: {
  pickup: NonNullable<OrderDelivery['pickup']>;
}): ReactNode {
  return (
    <>
      <Text variant="strong">Самовывоз</Text>
      <Facts
        items={[
          { label: 'Склад', value: warehouse?.address ?? 'Адрес сообщит менеджер' },
          { label: 'Часы работы', value: warehouse?.hours },
          { label: 'Можно забрать', value: readyDay && `с ${formatDayAndMonth(readyDay)}` },
        ]}
      />
      {code && (
        <>
          <Divider />
          <Stack align="center" gap="xs">
            <Text variant="label" color="muted">
              Код получения
            </Text>
            <Text variant="title" selectable>{`${code.slice(0, 3)} ${code.slice(3)}`}</Text>
          </Stack>
          <Notice message="Назовите код на складе. Возьмите паспорт и доверенность от организации; директору и ИП доверенность не нужна." />
        </>
      )}
    </>
  );
}

export function DeliveryStatus({ orderId }: { orderId: string }): ReactNode {
  return (
    <QueryState query={useOrderDelivery(orderId)}>
      {({ pickup, destination, tracking }) => (
        <Card>
          {pickup && <PickupView pickup={pickup} />}
          {destination && <DestinationFacts destination={destination} />}
          {tracking && <TrackingView tracking={tracking} />}
        </Card>
      )}
    </QueryState>
  );
}
