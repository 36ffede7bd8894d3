import { z } from 'zod';
import type { Day } from '@/utils/moscow-time';
import { CarrierError, type BookingOutcome, type Carrier } from '../carrier';
import type { PochtaConfig } from '../environment';
import { answerToRefusal, beforehand, isRefusal } from '../transport/http';
import { idText } from '../transport/values';
import { createPochtaClient } from './client';
import { createPostOffices } from './offices';
import { ordersOf, quoteParcels } from './parcels';
import { historyOf, readOperations } from './tracking';

const itemError = z.object({ code: z.string(), description: z.string().nullish() });
const created = z.object({
  orders: z.array(z.object({ 'result-id': idText, barcode: z.string() })).default([]),
  errors: z.array(z.object({ 'error-codes': z.array(itemError) })).default([]),
});
export const foundOrders = z.array(
  z.object({ id: idText, barcode: z.string(), 'order-num': z.string().nullish() }),
);
export const batchReply = z.object({
  batches: z.array(z.object({ 'batch-name': idText })).min(1),
  'result-ids': z.array(idText),
});
export const apiLimit = z.object({ 'allowed-count': z.int(), 'current-count': z.int() });

const BATCH_BY_HAND =
  'Перед сдачей проверьте в кабинете «Отправка», что посылки в партии и форма 103 отправлена';
const MINUTES_A_DAY = 1440;
const UNUSED_BARCODE = '00000000000000';

function booked(
  reference: string,
  parcels: { id: string; barcode: string }[],
  note: string | null,
): BookingOutcome {
  const [ids, trackingNos] = [parcels.map(({ id }) => id), parcels.map(({ barcode }) => barcode)];
  return { kind: 'booked', booking: { reference, ids, trackingNos, note } };
}

function ignoreRefusal(error: unknown): void {
  if (!isRefusal(error)) throw error;
}

export function createPochta(config: PochtaConfig, timeoutMs: number): Carrier {
  const client = createPochtaClient(config, timeoutMs);
  const offices = createPostOffices(client);

  async function search(
    list: 'backlog' | 'shipment',
    reference: string,
  ): Promise<z.infer<typeof foundOrders>> {
    const found = await client.call(
      'GET',
      `/1.0/${list}/search?query=${encodeURIComponent(reference)}`,
      foundOrders,
    );
    return found.filter((order) => order['order-num'] === reference);
  }

  /** In this order, so that parcels which are put into a batch meanwhile are still seen. */
  async function searchAll(reference: string): Promise<z.infer<typeof foundOrders>> {
    const found = [...(await search('backlog', reference)), ...(await search('shipment', reference))];
    return [...new Map(found.map((order) => [order.id, order])).values()];
  }

  /** Tells whether nothing is left under the reference. */
  async function remove(reference: string, ids: string[]): Promise<boolean> {
    await client.call('DELETE', '/1.0/backlog', z.object({}), ids.map(Number)).catch(ignoreRefusal);
    return (await searchAll(reference)).length === 0;
  }

  /** The office accepts parcels as a batch, announced by form 103. Tells whether all are in one. */
  async function announce(ids: string[], shipDay: Day): Promise<boolean> {
    const reply = await client.call(
      'POST',
      `/1.0/user/shipment?sending-date=${shipDay}`,
      batchReply,
      ids.map(Number),
    );
    for (const batch of reply.batches) {
      const path = `/1.0/batch/${encodeURIComponent(batch['batch-name'])}/checkin`;
      await client.call('POST', path, z.object({ 'error-code': z.never().optional() }));
    }
    return reply['result-ids'].length === ids.length;
  }

  return {
    method: 'post',
    quotas: {
      calls: { max: config.POCHTA_DAILY_CALLS, perMinutes: MINUTES_A_DAY },
      tracking: { max: config.POCHTA_DAILY_TRACKING_CALLS, perMinutes: MINUTES_A_DAY },
    },
    points: offices.points,
    quote: (request) => quoteParcels(client, offices, request).catch(answerToRefusal),

    async book(request) {
      const { reference, boxes, shipDay } = request;
      const body = await beforehand(ordersOf(client, offices, request));
      const { orders, errors } = await client.call('PUT', '/2.0/user/backlog', created, body);
      const parcels = orders.map(({ 'result-id': id, barcode }) => ({ id, barcode }));
      const ids = parcels.map(({ id }) => id);
      if (ids.length === boxes.length) {
        const isAnnounced = await announce(ids, shipDay).catch(() => false);
        return booked(reference, parcels, isAnnounced ? null : BATCH_BY_HAND);
      }
      // The post takes or refuses each box alone, and half an order must not stay booked.
      const problems = errors.flatMap((error) => error['error-codes']);
      const isClean = ids.length === 0 || (await remove(reference, ids).catch(() => false));
      const reasons = [...new Set(problems.map(({ code, description }) => description ?? code))].join('; ');
      if (isClean && problems[0]) throw new CarrierError('refused', reasons, problems[0].code);
      throw new CarrierError('unknown', 'Почта России оформила не все посылки', 'partial_booking');
    },

    async find(reference, boxCount) {
      const found = await searchAll(reference);
      if (found.length === 0) return { kind: 'absent' };
      if (found.length === boxCount) return booked(reference, found, BATCH_BY_HAND);
      return { kind: 'unknown', reason: `Посылок у Почты России: ${found.length}, а коробок: ${boxCount}` };
    },

    async labels({ reference, ids }) {
      const unbatched = (await search('backlog', reference)).map(({ id }) => id);
      const pathOf = (id: string) =>
        unbatched.includes(id) ? `/1.0/forms/backlog/${id}/forms` : `/1.0/forms/${id}/f7pdf?print-type=PAPER`;
      return Promise.all(ids.map((id) => client.download(pathOf(id))));
    },

    async cancel({ reference, ids }) {
      await client.call('POST', '/1.0/user/backlog', z.object({}), ids.map(Number)).catch(ignoreRefusal);
      if (await remove(reference, ids)) return { kind: 'cancelled' };
      const instruction =
        'Удалите посылки в кабинете «Отправка». Если они уже сданы, подайте в отделении заявление о возврате';
      return { kind: 'by_hand', instruction };
    },

    track: async (trackingNo, mode) =>
      historyOf(await readOperations(config, trackingNo.replaceAll(' ', ''), timeoutMs), mode),

    async check() {
      const limit = await client.call('GET', '/1.0/settings/limit', apiLimit);
      await readOperations(config, UNUSED_BARCODE, timeoutMs).catch(ignoreRefusal);
      return `signed in to Otpravka and to tracking; ${limit['current-count']} of ${limit['allowed-count']} daily calls used`;
    },
  };
}
