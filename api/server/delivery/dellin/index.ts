import { LRUCache } from 'lru-cache';
import { z } from 'zod';
import { DAY_MS } from '@/utils/moscow-time';
import { CarrierError, type BookingOutcome, type BookingRequest, type Carrier, type Party } from '../carrier';
import type { DellinConfig } from '../environment';
import { answerToRefusal, asPdf, beforehand, isRefusal } from '../transport/http';
import { poll } from '../transport/poll';
import { idText, NO_HISTORY } from '../transport/values';
import { createDellinClient } from './client';
import { answerOf, calculation, consignmentOf } from './consignment';
import { createDellinDirectory } from './directory';
import { historyOf, statusHistory } from './statuses';

const account = z.object({
  data: z.object({ counteragents: z.array(z.object({ uid: z.string(), isCurrent: z.boolean().nullish() })) }),
});
const placed = z.object({ data: z.object({ requestID: idText }) });
const orderList = z.object({
  orders: z.array(
    z.object({
      orderId: idText,
      orderNumber: idText.nullish(),
      state: z.string(),
      declineReason: z.string().nullish(),
    }),
  ),
});
const labelFiles = z.object({ data: z.array(z.object({ base64: z.string() })).catch([]) });

const ORDER_NOT_FOUND = '717001';
const QUOTA = { max: 1600, perMinutes: 60 };

function booked(reference: string, number: string): BookingOutcome {
  return { kind: 'booked', booking: { reference, ids: [number], trackingNos: [number], note: null } };
}

function nullIfMissing(error: unknown): null {
  if (isRefusal(error) && error.code === ORDER_NOT_FOUND) return null;
  throw error;
}

export function createDellin(config: DellinConfig, timeoutMs: number): Carrier {
  const client = createDellinClient(config, timeoutMs);
  const directory = createDellinDirectory(client);
  const requesters = new LRUCache<'ours', { role: string; uid: string }>({
    max: 1,
    ttl: DAY_MS,
    async fetchMethod() {
      const { counteragents } = (await client.call('/v2/counteragents.json', account)).data;
      const ours = counteragents.find(({ isCurrent }) => isCurrent) ?? counteragents[0];
      if (!ours)
        throw new CarrierError('unavailable', 'В кабинете «Деловых Линий» нет организации', 'no_company');
      return { role: 'sender', uid: ours.uid };
    },
  });

  async function memberOf({ company, inn, contact }: Party): Promise<object> {
    return {
      counteragent: { form: await directory.formOf(company, inn), name: company, inn },
      contactPersons: [{ name: contact.name }],
      phoneNumbers: [{ number: `7${contact.phone.replace(/\D/g, '').slice(-10)}` }],
    };
  }

  async function orderBody(request: BookingRequest): Promise<object> {
    return {
      ...(await consignmentOf(directory, request, request.address)),
      inOrder: true,
      orderNumber: request.reference,
      members: {
        requester: await requesters.forceFetch('ours'),
        sender: await memberOf(request.sender),
        receiver: await memberOf(request.receiver),
      },
    };
  }

  const search = async (filter: object) =>
    (await client.call('/v3/orders.json', orderList, filter).catch(nullIfMissing))?.orders ?? [];

  return {
    method: 'freight',
    // Tracking and the other calls share one quota, of which tracking gets a fifth.
    quotas: { calls: { ...QUOTA, max: QUOTA.max * 0.8 }, tracking: { ...QUOTA, max: QUOTA.max * 0.2 } },
    points: directory.points,

    async quote(request) {
      try {
        const members = { requester: await requesters.forceFetch('ours') };
        const body = { ...(await consignmentOf(directory, request, null)), members };
        return answerOf(await client.call('/v2/calculator.json', calculation, body), request);
      } catch (error) {
        return answerToRefusal(error);
      }
    },

    async book(request) {
      const { data } = await client.call('/v2/request.json', placed, await beforehand(orderBody(request)));
      return booked(request.reference, data.requestID);
    },

    async find(reference) {
      const ours = (await search({ orderNumber: reference })).filter(
        ({ orderNumber }) => orderNumber === reference,
      );
      const [order] = ours;
      // That Dellin keeps our number is unconfirmed, so finding nothing does not prove that nothing was booked.
      if (!order || ours.length > 1) {
        return { kind: 'unknown', reason: '«Деловые Линии» не подтвердили, создан ли заказ' };
      }
      if (order.state !== 'declined') return booked(reference, order.orderId);
      return { kind: 'refused', reason: order.declineReason || '«Деловые Линии» отклонили заказ' };
    },

    async labels({ reference, ids: [orderID] }, boxCount) {
      const path = '/v2/request/cargo/shipment_labels';
      const cargoPlaces = [{ cargoPlace: reference, amount: boxCount }];
      await client.call(`${path}.json`, z.object({}), { orderID, cargoPlaces });
      const files = await poll(async () => {
        const { data } = await client.call(`${path}/get.json`, labelFiles, {
          orderID,
          type: 'pdf',
          format: 'a4',
        });
        return data.length > 0 ? data : undefined;
      });
      if (!files)
        throw new CarrierError('unavailable', '«Деловые Линии» ещё не подготовили этикетки', 'no_label');
      return files.map(({ base64 }) => asPdf(Buffer.from(base64, 'base64')));
    },

    // Dellin has no call that cancels a whole order.
    async cancel({ ids }) {
      const [order] = await search({ docIds: ids });
      if (order?.state === 'declined') return { kind: 'cancelled' };
      const instruction = `Отмените заказ № ${ids[0]} в кабинете «Деловых Линий» или по телефону`;
      return { kind: 'by_hand', instruction };
    },

    async track(trackingNo, mode) {
      const reply = await client
        .call('/v3/orders/statuses_history.json', statusHistory, { docIds: [trackingNo] })
        .catch(nullIfMissing);
      return reply ? historyOf(Object.values(reply.data.statusHistory).flat(), mode) : NO_HISTORY;
    },

    async check() {
      const { counteragents } = (await client.call('/v2/counteragents.json', account)).data;
      return `signed in; companies in the account: ${counteragents.length}`;
    },
  };
}
