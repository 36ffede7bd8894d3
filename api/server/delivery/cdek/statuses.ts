import { z } from 'zod';
import type { Stage } from '@/api/contract/shipments';
import { moscowDay } from '@/utils/moscow-time';
import type { History } from '../carrier';
import { idText, moment, oldestFirst } from '../transport/values';
import { problems } from './client';

export const orderReply = z.object({
  entity: z.object({
    uuid: z.guid(),
    cdek_number: idText.nullish(),
    is_return: z.boolean().nullish(),
    shipment_point: z.string().nullish(),
    delivery_point: z.string().nullish(),
    keep_free_until: moment.nullish().catch(null),
    statuses: z
      .array(
        z.object({
          code: z.string(),
          date_time: moment,
          city: z.string().nullish(),
          reason_code: idText.nullish(),
          deleted: z.boolean().nullish(),
        }),
      )
      .nullish(),
  }),
  requests: z.array(z.object({ type: z.string(), state: z.string(), errors: problems })).default([]),
  related_entities: z.array(z.object({ type: z.string(), uuid: z.guid() })).nullish(),
});
export type OrderReply = z.infer<typeof orderReply>;

// The three `RETURNED_TO_` codes mean a parcel that is back on a shelf on its way to the buyer.
const CODES: Partial<Record<Stage, string>> = {
  booked: 'CREATED',
  in_transit: `RECEIVED_AT_SHIPMENT_WAREHOUSE READY_TO_SHIP_AT_SENDING_OFFICE READY_FOR_SHIPMENT_IN_SENDER_CITY
    TAKEN_BY_TRANSPORTER_FROM_SENDER_CITY PASSED_TO_CARRIER_AT_SENDING_OFFICE SENT_TO_SENDER_CITY
    ACCEPTED_IN_SENDER_CITY MET_AT_SENDING_OFFICE SENT_TO_TRANSIT_CITY SEND_TO_TRANSIT_OFFICE
    ACCEPTED_IN_TRANSIT_CITY MET_AT_TRANSIT_OFFICE ACCEPTED_AT_TRANSIT_WAREHOUSE
    ENTERED_TO_OFFICE_TRANSIT_WAREHOUSE READY_FOR_SHIPMENT_IN_TRANSIT_CITY READY_TO_SHIP_IN_TRANSIT_OFFICE
    TAKEN_BY_TRANSPORTER_FROM_TRANSIT_CITY PASSED_TO_CARRIER_AT_TRANSIT_OFFICE SENT_TO_RECIPIENT_CITY
    ACCEPTED_IN_RECIPIENT_CITY MET_AT_RECIPIENT_OFFICE ACCEPTED_AT_RECIPIENT_CITY_WAREHOUSE
    ENTERED_TO_DELIVERY_WAREHOUSE ENTERED_TO_WAREHOUSE_ON_DEMAND TAKEN_BY_COURIER
    RETURNED_TO_SENDER_CITY_WAREHOUSE RETURNED_TO_TRANSIT_WAREHOUSE RETURNED_TO_RECIPIENT_CITY_WAREHOUSE
    IN_CUSTOMS_INTERNATIONAL SHIPPED_TO_DESTINATION PASSED_TO_TRANSIT_CARRIER IN_CUSTOMS_LOCAL CUSTOMS_COMPLETE`,
  ready_for_pickup: 'ACCEPTED_AT_PICK_UP_POINT POSTOMAT_POSTED',
  delivered: 'DELIVERED POSTOMAT_RECEIVED',
  returning: 'NOT_DELIVERED POSTOMAT_SEIZED',
  cancelled: 'REMOVED',
};

const STAGES = new Map(
  Object.entries(CODES).flatMap(([stage, codes]) => codes.split(/\s+/).map((code) => [code, stage as Stage])),
);

const REASONS = new Map<string, { alert: string; stage?: Stage }>([
  ['20', { alert: 'СДЭК вручил заказ частично' }],
  ['26', { alert: 'СДЭК сообщает об утере отправления', stage: 'lost' }],
  ['27', { alert: 'СДЭК утилизировал отправление', stage: 'lost' }],
]);

/** A parcel that goes back travels as a second order, whose delivery is its return. */
export function historyOf(order: OrderReply, returnOrder?: OrderReply): History {
  const statuses = oldestFirst(
    [order, returnOrder].flatMap((reply) =>
      (reply?.entity.statuses ?? [])
        .filter(({ deleted }) => !deleted)
        .toReversed()
        .map(({ code, date_time: at, city, reason_code }) => {
          const reason = REASONS.get(reason_code ?? '');
          const stage = reason?.stage ?? STAGES.get(code);
          const isBack = reply === returnOrder || reply?.entity.is_return;
          return {
            at,
            location: city ?? null,
            alert: reason?.alert,
            stage: isBack ? onWayBack(stage) : stage,
          };
        }),
    ),
  );
  const { keep_free_until } = order.entity;
  return {
    events: statuses.flatMap(({ stage, at, location }) => (stage ? [{ stage, at, location }] : [])),
    alerts: statuses.flatMap(({ alert }) => alert ?? []),
    keptUntil: keep_free_until ? moscowDay(keep_free_until) : null,
  };
}

function onWayBack(stage: Stage | undefined): Stage | undefined {
  if (stage === 'delivered') return 'returned';
  if (stage === 'lost') return stage;
  return stage && stage !== 'cancelled' ? 'returning' : undefined;
}
