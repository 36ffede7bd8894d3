import { and, eq, inArray, isNotNull, lte, sql } from 'drizzle-orm';
import { DONE } from '@/api/contract/common';
import { ApiError } from '@/api/contract/errors';
import { shipmentRoutes, STAGE_TITLES, type Stage } from '@/api/contract/shipments';
import { DAY_MS, HOUR_MS, MINUTE_MS } from '@/utils/moscow-time';
import type { Job } from '../platform/jobs';
import type { Platform } from '../platform/platform';
import type { Carrier, History } from './carrier';
import type { Connections } from './connections';
import { changeShipment, lockShipment, timelineOf } from './shipment-state';
import { orderDeliveries, shipments } from './tables';
import { buildTimeline } from './timeline';

const pollShipment: Job<{ shipmentId: string }> = { name: 'poll-shipment' };

const NOT_TRACKED = 'У отправления нет действующего трек-номера';
const POLLS_PER_TICK = 200;
const POLLED_FOR_MS = 120 * DAY_MS;
const PROMPTS_PER_SHIPMENT = { name: 'webhook-polls', max: 10, perMinutes: 10 };

const FINAL: (Stage | undefined)[] = ['delivered', 'returned', 'cancelled'];
const TROUBLE: Stage[] = ['lost', 'returning', 'cancelled', 'returned'];
// Of several boxes, the one in trouble or the one furthest behind speaks for all.
const SPEAKS_FIRST: Stage[] = [
  'lost',
  'returning',
  'booked',
  'in_transit',
  'ready_for_pickup',
  'cancelled',
  'returned',
  'delivered',
];

/** One history for a shipment whose boxes travel under their own numbers. */
export function foldHistories(histories: readonly History[]): History {
  const boxes = histories
    .map((history) => ({ ...history, stage: buildTimeline(history.events).at(-1)?.stage ?? 'booked' }))
    .toSorted((a, b) => SPEAKS_FIRST.indexOf(a.stage) - SPEAKS_FIRST.indexOf(b.stage));
  const stages = [...new Set(boxes.map(({ stage }) => stage))];
  const haveParted = stages.length > 1 && stages.some((stage) => TROUBLE.includes(stage));
  const parted = `Места идут по-разному: ${stages.map((stage) => STAGE_TITLES[stage].toLowerCase()).join('; ')}`;
  return {
    events: boxes[0]?.events ?? [],
    alerts: [...histories.flatMap(({ alerts }) => alerts), ...(haveParted ? [parted] : [])],
    keptUntil: histories.flatMap(({ keptUntil }) => keptUntil ?? []).sort()[0] ?? null,
  };
}

function pollInterval({ quotas: { tracking } }: Carrier): number {
  const isDailyQuota = tracking !== null && tracking.perMinutes * MINUTE_MS >= DAY_MS;
  return isDailyQuota ? 8 * HOUR_MS : HOUR_MS;
}

export function serveTracking({ http, db, jobs, clock, limits }: Platform, connections: Connections): void {
  /** Gives what kept it from asking, or null. */
  async function poll(shipmentId: string): Promise<string | null> {
    const [row] = await db
      .select({ polled: shipments, mode: orderDeliveries.mode })
      .from(shipments)
      .innerJoin(orderDeliveries, eq(orderDeliveries.orderId, shipments.orderId))
      .where(and(eq(shipments.id, shipmentId), eq(shipments.state, 'booked')));
    if (!row) return NOT_TRACKED;
    const { polled, mode } = row;
    const carrier = connections.get(polled.method);
    if (!carrier) return 'Перевозчик не подключён. Проверьте номер на его сайте';
    if (!(await connections.mayCall(carrier, 'tracking', polled.trackingNos.length))) {
      return 'Лимит запросов к перевозчику исчерпан. Статус обновится позже';
    }

    const polledAt = clock.now();
    let history: History;
    try {
      history = foldHistories(await Promise.all(polled.trackingNos.map((no) => carrier.track(no, mode))));
    } catch (error) {
      return connections.failureOf(carrier, error).message;
    }

    await db.transaction(async (tx) => {
      const shipment = await lockShipment(tx, shipmentId);
      const isOvertaken = shipment.polledAt !== null && shipment.polledAt > polledAt;
      if (shipment.state !== 'booked' || isOvertaken || shipment.trackingNos[0] !== polled.trackingNos[0])
        return;
      const { events, alerts, keptUntil } = history;
      const carrierEvents = events.length > 0 ? events : shipment.carrierEvents;
      const isOver =
        FINAL.includes(timelineOf({ ...shipment, carrierEvents }).at(-1)?.stage) ||
        polledAt.getTime() - shipment.createdAt.getTime() > POLLED_FOR_MS;
      await changeShipment(tx, jobs, shipment, {
        carrierEvents,
        keptUntil,
        polledAt,
        nextPollAt: isOver ? null : new Date(polledAt.getTime() + pollInterval(carrier)),
        ...(alerts.length > shipment.alertsSeen && { problem: alerts.at(-1), alertsSeen: alerts.length }),
      });
    });
    return null;
  }

  jobs.work(pollShipment, async ({ shipmentId }) => void (await poll(shipmentId)));

  jobs.schedule('poll-due-shipments', '*/5 * * * *', () =>
    db.transaction(async (tx) => {
      const now = clock.now();
      const due = tx
        .select({ id: shipments.id })
        .from(shipments)
        .where(and(lte(shipments.nextPollAt, now), inArray(shipments.method, connections.methods)))
        .orderBy(shipments.nextPollAt)
        .limit(POLLS_PER_TICK);
      // A poll that fails is tried again in an hour. One that succeeds sets its own next time.
      const taken = await tx
        .update(shipments)
        .set({ nextPollAt: new Date(now.getTime() + HOUR_MS) })
        .where(inArray(shipments.id, due))
        .returning({ shipmentId: shipments.id });
      for (const shipment of taken) await jobs.send(tx, pollShipment, shipment);
    }),
  );

  http.handle(shipmentRoutes.refreshShipment, async ({ params }) => {
    const obstacle = await poll(params.id);
    if (obstacle) throw new ApiError(obstacle === NOT_TRACKED ? 'conflict' : 'unavailable', obstacle);
    return DONE;
  });

  // Always 200: CDEK drops a subscription whose address refuses.
  http.handle(shipmentRoutes.cdekWebhook, async ({ body: { uuid = '' } }) => {
    const [shipment] = await db
      .select({ shipmentId: shipments.id })
      .from(shipments)
      .where(
        and(
          isNotNull(shipments.nextPollAt),
          eq(shipments.method, 'courier_network'),
          sql`jsonb_exists(${shipments.booking} -> 'ids', ${uuid})`,
        ),
      );
    if (shipment && (await limits.allows(PROMPTS_PER_SHIPMENT, shipment.shipmentId))) {
      await jobs.send(db, pollShipment, shipment);
    }
    return DONE;
  });
}
