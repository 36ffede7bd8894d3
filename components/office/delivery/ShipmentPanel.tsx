import type { ReactNode } from 'react';
import { useOfficeDelivery, useOrderCommand } from '@/api/client/office-orders';
import {
  pickupCodeInput,
  shipmentRoutes,
  trackingNumberInput,
  type OfficeDelivery,
} from '@/api/contract/shipments';
import { DestinationFacts, TrackingView } from '@/components/delivery/DeliveryStatus';
import { Badge, Card, Divider, Notice, QueryState, Text } from '@/components/ui';
import { formatMoment } from '@/utils/moscow-time';
import { formatPacking, summarize } from '@/utils/packing';
import { FieldAction } from '../FieldAction';
import { BookingForm, BoxContents } from './BookingForm';
import { ShipmentActions } from './ShipmentActions';

interface Props {
  orderId: string;
  delivery: OfficeDelivery;
}

function Pickup({ orderId, delivery: { holdReason, pickupCheckedAt } }: Props): ReactNode {
  const check = useOrderCommand(shipmentRoutes.checkPickupCode);
  if (pickupCheckedAt)
    return <Badge tone="success" label={`Код верный, проверен ${formatMoment(pickupCheckedAt)}`} />;
  if (holdReason) return <Badge label={holdReason} />;
  return (
    <FieldAction
      isMain
      label="Код получения"
      hint="Его называет покупатель. Проверьте также паспорт и доверенность."
      action="Проверить код"
      inputMode="numeric"
      rule={pickupCodeInput.shape.code}
      onSubmit={(code) => check.mutateAsync({ params: { id: orderId }, body: { code } })}
    />
  );
}

function Shipping({ orderId, delivery: { shipment, boxes, holdReason, bookingObstacle } }: Props): ReactNode {
  const setNumber = useOrderCommand(shipmentRoutes.setTrackingNumber);
  const state = shipment?.state;
  const isFree = state !== 'booking' && state !== 'unsure' && state !== 'booked';
  const canBook = isFree && !holdReason && !bookingObstacle;
  const takesNumber =
    isFree || state === 'unsure' || (shipment?.byHand && shipment.tracking?.stage === 'booked');
  return (
    <>
      {shipment?.tracking && <TrackingView tracking={shipment.tracking} />}
      {shipment && <ShipmentActions key={shipment.id} shipment={shipment} />}
      {isFree && holdReason && <Badge label={holdReason} />}
      {!holdReason && bookingObstacle && (
        <Notice
          tone="warning"
          title={bookingObstacle}
          message="Оформите отправку у перевозчика сами и введите трек-номер."
        />
      )}
      {boxes.length > 0 && (
        <>
          <Divider />
          <Text variant="strong">
            {formatPacking(summarize(boxes.map(({ weightG }) => ({ weightG, count: 1 }))))}
          </Text>
          {canBook ? (
            <BookingForm orderId={orderId} boxes={boxes} />
          ) : (
            boxes.map((box, index) => <BoxContents key={index} box={box} index={index} />)
          )}
        </>
      )}
      {takesNumber && !holdReason && (
        <>
          <Divider />
          <FieldAction
            label="Трек-номер"
            hint="Если отправление оформлено в кабинете или в отделении перевозчика."
            action="Сохранить номер"
            rule={trackingNumberInput.shape.trackingNo}
            onSubmit={(trackingNo) =>
              setNumber.mutateAsync({ params: { id: orderId }, body: { trackingNo } })
            }
          />
        </>
      )}
    </>
  );
}

export function ShipmentPanel({ orderId }: { orderId: string }): ReactNode {
  return (
    <QueryState query={useOfficeDelivery(orderId)}>
      {(delivery) =>
        delivery.destination ? (
          <Card>
            <DestinationFacts destination={delivery.destination} />
            <Shipping orderId={orderId} delivery={delivery} />
          </Card>
        ) : (
          <Card>
            <Text variant="strong">Самовывоз</Text>
            <Pickup orderId={orderId} delivery={delivery} />
          </Card>
        )
      }
    </QueryState>
  );
}
