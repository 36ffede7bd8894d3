import { and, eq, isNull } from 'drizzle-orm';
import { MINUTE_MS } from '@/utils/moscow-time';
import type { Job } from '../platform/jobs';
import type { Platform } from '../platform/platform';
import type { Booking, BookingRequest, Carrier } from './carrier';
import type { Connections } from './connections';
import { asBooked, changeShipment, lockShipment } from './shipment-state';
import { shipments, type Shipment } from './tables';

export const bookShipment: Job<{ shipmentId: string; round: number }> = { name: 'book-shipment' };

// About ten minutes in all.
const ROUNDS = 16;
const MAX_PAUSE_SECONDS = 60;
// A request that timed out, or whose process was killed, may still be on its way through the carrier.
const IN_FLIGHT_MS = 3 * MINUTE_MS;

type Step =
  | { kind: 'booked'; booking: Booking }
  | { kind: 'refused' | 'unknown'; reason: string }
  | { kind: 'pending' };

const PENDING: Step = { kind: 'pending' };
const NO_ANSWER = 'Перевозчик не отвечает';

/**
 * Never books twice: `sentAt` is committed before a request leaves, and while it is set the job only looks the
 * booking up. It sends again only when the carrier surely has nothing.
 */
export function workBookings({ db, jobs, clock }: Platform, connections: Connections): void {
  /** False when another run of this job got there first. */
  async function moveSentAt(id: string, from: Date | null, to: Date | null): Promise<boolean> {
    const unchanged = from ? eq(shipments.sentAt, from) : isNull(shipments.sentAt);
    const moved = await db
      .update(shipments)
      .set({ sentAt: to })
      .where(and(eq(shipments.id, id), eq(shipments.state, 'booking'), unchanged))
      .returning({ id: shipments.id });
    return moved.length > 0;
  }

  async function send(carrier: Carrier, shipment: Shipment, request: BookingRequest): Promise<Step> {
    const sentAt = clock.now();
    if (!(await moveSentAt(shipment.id, shipment.sentAt, sentAt))) return PENDING;
    try {
      return await carrier.book(request);
    } catch (error) {
      const { failure, message } = connections.failureOf(carrier, error);
      if (failure === 'refused') return { kind: 'refused', reason: message };
      if (failure === 'unavailable') await moveSentAt(shipment.id, sentAt, null);
      return PENDING;
    }
  }

  async function advance(shipment: Shipment, request: BookingRequest): Promise<Step> {
    const carrier = connections.get(shipment.method);
    if (!carrier) return PENDING;
    if (!shipment.sentAt) return send(carrier, shipment, request);
    const hasSettled = clock.now().getTime() - shipment.sentAt.getTime() >= IN_FLIGHT_MS;
    const lookUp = await carrier.find(shipment.reference, request.boxes.length).catch((error: unknown) => {
      connections.failureOf(carrier, error);
      return PENDING;
    });
    if (lookUp.kind !== 'absent' && lookUp.kind !== 'unknown') return lookUp;
    if (!hasSettled) return PENDING;
    return lookUp.kind === 'absent' ? send(carrier, shipment, request) : lookUp;
  }

  function changeFor(step: Exclude<Step, { kind: 'pending' }>, { reference }: Shipment): Partial<Shipment> {
    if (step.kind === 'booked') {
      return { ...asBooked(step.booking.trackingNos, clock.now()), booking: step.booking };
    }
    const reason = step.reason.replace(/\.$/, '');
    return step.kind === 'refused'
      ? { state: 'failed', request: null, problem: `${reason}. Отправление не создано.` }
      : {
          state: 'unsure',
          request: null,
          problem: `${reason}. Поищите заказ ${reference} в кабинете перевозчика: если он есть, введите его трек-номер.`,
        };
  }

  jobs.work(bookShipment, async ({ shipmentId, round }) => {
    const [started] = await db.select().from(shipments).where(eq(shipments.id, shipmentId));
    if (started?.state !== 'booking' || !started.request) return;
    const step = await advance(started, started.request);

    await db.transaction(async (tx) => {
      const shipment = await lockShipment(tx, shipmentId);
      // A slow run may bring the booking after another has given it up.
      const isAwaited =
        shipment.state === 'booking' || (shipment.state === 'unsure' && step.kind === 'booked');
      if (!isAwaited) return;
      if (step.kind === 'pending' && round < ROUNDS) {
        const afterSeconds = Math.min(2 ** round / 2, MAX_PAUSE_SECONDS);
        return jobs.send(tx, bookShipment, { shipmentId, round: round + 1 }, { afterSeconds });
      }
      const givenUp = { kind: shipment.sentAt ? 'unknown' : 'refused', reason: NO_ANSWER } as const;
      await changeShipment(tx, jobs, shipment, changeFor(step.kind === 'pending' ? givenUp : step, shipment));
    });
  });
}
