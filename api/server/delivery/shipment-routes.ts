import { eq } from 'drizzle-orm';
import { DONE } from '@/api/contract/common';
import { ApiError } from '@/api/contract/errors';
import { shipmentRoutes, STAGE_TITLES } from '@/api/contract/shipments';
import { recordChange } from '../platform/changes';
import { found } from '../platform/errors';
import type { User } from '../platform/http';
import type { Platform } from '../platform/platform';
import type { Carrier } from './carrier';
import type { Connections } from './connections';
import { changeShipment, lockShipment } from './shipment-state';
import { shipments, type Shipment } from './tables';

const CANCEL_ELSEWHERE = 'Отмените отправление в кабинете перевозчика, затем отметьте это здесь';

function requireBooked({ state }: Shipment): void {
  if (state !== 'booked') throw new ApiError('conflict', 'Отправление не оформлено или уже закрыто');
}

function requireCancellable({ state, stage }: Shipment): void {
  if (state === 'booking') throw new ApiError('conflict', 'Дождитесь ответа перевозчика');
  if (state === 'closed') throw new ApiError('conflict', 'Отправление уже закрыто');
  if (stage !== null && stage !== 'booked' && stage !== 'cancelled') {
    throw new ApiError('conflict', 'Груз уже у перевозчика. Закажите возврат в его кабинете или по телефону');
  }
}

/** A manager's actions on a shipment that need nothing from its order. */
export function serveShipments({ http, db, jobs, clock }: Platform, connections: Connections): void {
  async function read(id: string): Promise<Shipment> {
    const [shipment] = await db.select().from(shipments).where(eq(shipments.id, id));
    return found(shipment, 'Отправление не найдено');
  }

  function change(
    id: string,
    manager: User,
    summary: string,
    changeOf: (shipment: Shipment) => Partial<Shipment>,
  ): Promise<void> {
    return db.transaction(async (tx) => {
      const shipment = await lockShipment(tx, id);
      await changeShipment(tx, jobs, shipment, changeOf(shipment));
      await recordChange(tx, manager, `order:${shipment.orderId}`, summary);
    });
  }

  function askCarrier<Reply>(
    { method }: Shipment,
    ask: (carrier: Carrier) => Promise<Reply>,
  ): Promise<Reply> {
    const carrier = connections.require(method);
    return ask(carrier).catch((error: unknown) => {
      const { failure, message } = connections.failureOf(carrier, error);
      throw new ApiError(failure === 'refused' ? 'conflict' : 'unavailable', message);
    });
  }

  http.handle(shipmentRoutes.cancelShipment, async ({ params: { id }, body: { byHand }, user }) => {
    const shipment = await read(id);
    const { state, stage, booking } = shipment;
    if (state === 'cancelled') return { instruction: null };
    requireCancellable(shipment);
    if (!byHand && state !== 'failed' && stage !== 'cancelled') {
      if (!booking) return { instruction: CANCEL_ELSEWHERE };
      const reply = await askCarrier(shipment, (carrier) => carrier.cancel(booking));
      if (reply.kind === 'by_hand') return { instruction: reply.instruction };
    }
    await change(id, user, byHand ? 'Отправление отменено вручную' : STAGE_TITLES.cancelled, (locked) => {
      requireCancellable(locked);
      return { state: 'cancelled', problem: null, nextPollAt: null };
    });
    return { instruction: null };
  });

  http.handle(shipmentRoutes.reportStage, async ({ params, body: { stage }, user }) => {
    await change(params.id, user, `Отмечено вручную: ${STAGE_TITLES[stage].toLowerCase()}`, (shipment) => {
      requireBooked(shipment);
      return { ownEvents: [...shipment.ownEvents, { stage, at: clock.now().toISOString(), location: null }] };
    });
    return DONE;
  });

  http.handle(shipmentRoutes.dismissProblem, async ({ params, user }) => {
    await change(params.id, user, 'Предупреждение перевозчика разобрано', (shipment) => {
      requireBooked(shipment);
      return { problem: null };
    });
    return DONE;
  });

  http.handle(shipmentRoutes.getLabels, async ({ params }) => {
    const shipment = await read(params.id);
    const { booking, boxes } = shipment;
    requireBooked(shipment);
    if (!booking) throw new ApiError('conflict', 'Ярлыки этого отправления — в кабинете перевозчика');
    const files = await askCarrier(shipment, (carrier) => carrier.labels(booking, boxes.length));
    return { items: files.map((file) => file.toString('base64')) };
  });
}
