import { deliveryTitle, type LastChoice } from '@/api/contract/delivery';
import type { DestinationView, OfficeDelivery, Tracking } from '@/api/contract/shipments';
import type { Calendar } from '@/utils/calendar';
import { formatDayAndMonth, moscowDay } from '@/utils/moscow-time';
import { trackingUrl } from './carrier';
import { addressOf } from './choice';
import { arrivalOf } from './options';
import { timelineOf } from './shipment-state';
import type { OrderDeliveryRow, Shipment, ShipmentBox } from './tables';

function storageWarning({ method, stage, keptUntil }: Shipment): string | null {
  if (stage !== 'ready_for_pickup') return null;
  const until = keptUntil ? `до ${formatDayAndMonth(keptUntil)} включительно` : 'в ближайшие дни';
  return method === 'freight'
    ? `Заберите груз ${until}: дальше хранение на терминале платное`
    : `Заберите заказ ${until}: после срока хранения он вернётся к нам`;
}

/** Null until the carrier has given a number, and after a cancellation. */
export function trackingOf(shipment: Shipment | undefined): Tracking | null {
  if (!shipment?.stage || shipment.state === 'cancelled') return null;
  return {
    stage: shipment.stage,
    numbers: shipment.trackingNos.map((number) => ({ number, url: trackingUrl(shipment.method, number) })),
    timeline: timelineOf(shipment),
    storageWarning: storageWarning(shipment),
  };
}

export function destinationOf(
  destination: OrderDeliveryRow,
  tracking: Tracking | null,
  calendar: Calendar,
): DestinationView {
  const { method, mode, point, recipient, price } = destination;
  const left =
    tracking?.stage === 'in_transit' && tracking.timeline.find(({ stage }) => stage === 'in_transit');
  return {
    title: deliveryTitle(method, mode),
    mode,
    address: addressOf(destination),
    pointHours: point?.hours ?? null,
    recipient,
    expected: price && left ? arrivalOf(price, moscowDay(left.at), calendar) : null,
  };
}

export function officeBoxes(boxes: ShipmentBox[]): OfficeDelivery['boxes'] {
  return boxes.map((box) => ({
    ...box,
    contents: box.items.map(({ sku, name, qty }) => `${sku} · ${name} × ${qty}`),
  }));
}

export function officeShipment(shipment: Shipment): OfficeDelivery['shipment'] {
  return {
    ...shipment,
    byHand: shipment.booking === null && shipment.trackingNos.length > 0,
    note: shipment.booking?.note ?? null,
    tracking: trackingOf(shipment),
  };
}

export function lastChoiceOf({ recipient, point, ...destination }: OrderDeliveryRow): LastChoice | null {
  return recipient && { ...destination, recipient, pointCode: point?.code ?? null };
}
