import { isDeepStrictEqual } from 'node:util';
import { and, desc, eq, inArray } from 'drizzle-orm';
import type { ShipmentState, Stage, TimelineStep } from '@/api/contract/shipments';
import type { Db } from '../platform/database';
import { found } from '../platform/errors';
import type { Jobs, Topic } from '../platform/jobs';
import { shipments, type Shipment } from './tables';
import { buildTimeline } from './timeline';

/** What a carrier's news asks of the manager, who alone moves the order. */
export type ShipmentPrompt = 'handed_over' | 'delivered' | 'lost' | 'returned' | 'problem';

export interface ShipmentNews {
  trackingNo: string | null;
  prompt: ShipmentPrompt | null;
}

/** Jobs may run out of order, so a subscriber reads the news afresh with `readShipmentState`. */
export const shipmentChanged: Topic<{ orderId: string }> = { topic: 'shipment-changed' };

/** The states in which the carrier has, or may have, a booking. An order has one such shipment at most. */
export const LIVE_STATES: ShipmentState[] = ['booking', 'unsure', 'booked'];

export function isLive(shipment: Shipment | undefined): boolean {
  return shipment !== undefined && LIVE_STATES.includes(shipment.state);
}

const PROMPTS: Record<Stage, ShipmentPrompt | null> = {
  booked: null,
  in_transit: 'handed_over',
  ready_for_pickup: 'handed_over',
  delivered: 'delivered',
  returning: 'problem',
  returned: 'returned',
  lost: 'lost',
  cancelled: 'problem',
};

export async function latestShipment(db: Db, orderId: string): Promise<Shipment | undefined> {
  const [shipment] = await db
    .select()
    .from(shipments)
    .where(eq(shipments.orderId, orderId))
    .orderBy(desc(shipments.attempt))
    .limit(1);
  return shipment;
}

export function newsOf(shipment: Shipment | undefined): ShipmentNews {
  if (!shipment || !isLive(shipment)) {
    return { trackingNo: null, prompt: shipment?.state === 'failed' ? 'problem' : null };
  }
  const ofStage = shipment.stage && PROMPTS[shipment.stage];
  const isSettled = ofStage !== null && ofStage !== 'handed_over';
  return {
    trackingNo: shipment.trackingNos.join(', ') || null,
    prompt: shipment.problem && !isSettled ? 'problem' : ofStage,
  };
}

export async function closeShipments(tx: Db, orderId: string): Promise<void> {
  await tx
    .update(shipments)
    .set({ state: 'closed', request: null, nextPollAt: null })
    .where(and(eq(shipments.orderId, orderId), inArray(shipments.state, [...LIVE_STATES, 'failed'])));
}

export function timelineOf(shipment: Pick<Shipment, 'ownEvents' | 'carrierEvents'>): TimelineStep[] {
  return buildTimeline([...shipment.ownEvents, ...shipment.carrierEvents]);
}

export async function lockShipment(tx: Db, id: string): Promise<Shipment> {
  const [shipment] = await tx.select().from(shipments).where(eq(shipments.id, id)).for('update');
  return found(shipment, 'Отправление не найдено');
}

/** Changes a locked shipment, derives its stage, and tells the order when there is news. */
export async function changeShipment(
  tx: Db,
  jobs: Jobs,
  shipment: Shipment,
  change: Partial<Shipment>,
): Promise<void> {
  const stage = timelineOf({ ...shipment, ...change }).at(-1)?.stage ?? null;
  await tx
    .update(shipments)
    .set({ ...change, stage })
    .where(eq(shipments.id, shipment.id));
  if (!isDeepStrictEqual(newsOf(shipment), newsOf({ ...shipment, ...change, stage }))) {
    await jobs.publish(tx, shipmentChanged, { orderId: shipment.orderId });
  }
}

/** The change by which a shipment gets its numbers, and is polled from then on. */
export function asBooked(trackingNos: string[], now: Date): Partial<Shipment> {
  return {
    state: 'booked',
    trackingNos,
    request: null,
    problem: null,
    carrierEvents: [],
    ownEvents: [{ stage: 'booked', at: now.toISOString(), location: null }],
    alertsSeen: 0,
    nextPollAt: now,
  };
}
