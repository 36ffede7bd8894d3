import { z } from 'zod';
import { CarrierError, type BookingRequest, type Carrier, type LookUp, type Party } from '../carrier';
import type { CdekConfig } from '../environment';
import { answerToRefusal, beforehand, isRefusal } from '../transport/http';
import { poll } from '../transport/poll';
import { inCentimetres, NO_HISTORY } from '../transport/values';
import { createCdekClient } from './client';
import { createCdekDirectory, type End } from './directory';
import { cheapestPrice, endsOf, orderTypesOf } from './quote';
import { historyOf, orderReply, type OrderReply } from './statuses';

export const printReply = z.object({
  entity: z.object({ uuid: z.guid(), statuses: z.array(z.object({ code: z.string() })).default([]) }),
});
const contractTariffs = z.object({ tariff_codes: z.array(z.unknown()) });

const REPEATED_NUMBER = /already_had_integration|is_not_unique/;
const TOO_LATE = 'Отмените заказ в кабинете СДЭК. Если посылка уже сдана, оформите отказ: возврат платный';

function contactOf({ company, inn, contact }: Party): object {
  const plain = (name: string) => name.replaceAll('/', ' ');
  const phones = [{ number: contact.phone }];
  return {
    company: plain(company),
    name: plain(contact.name),
    tin: inn,
    contragent_type: 'LEGAL_ENTITY',
    phones,
  };
}

function orderBody(request: BookingRequest, tariff: string, [origin, destination]: [End, End]): object {
  const { reference, from, to, address } = request;
  return {
    ...orderTypesOf(tariff),
    number: reference,
    tariff_code: Number(tariff),
    ...(from.pointCode
      ? { shipment_point: from.pointCode }
      : { from_location: { code: origin.cityCode, address: from.address.line } }),
    ...(to.mode === 'point'
      ? { delivery_point: to.pointCode }
      : { to_location: { code: destination.cityCode, address: address?.line } }),
    sender: contactOf(request.sender),
    recipient: contactOf(request.receiver),
    packages: request.boxes.map((box, index) => ({
      number: `${reference}-${index + 1}`,
      weight: box.weightG,
      ...inCentimetres(box),
      items: box.items.map((item) => ({
        name: item.name,
        ware_key: item.sku.replace(/[^\wА-я.,/-]/g, '_'),
        amount: item.qty,
        weight: Math.max(1, Math.round(item.weightG)),
        cost: Math.round(item.priceKopecks) / 100,
        payment: { value: 0 },
      })),
    })),
  };
}

export function outcomeOf({ entity, requests }: OrderReply, reference: string): LookUp {
  if (entity.cdek_number) {
    const collected = 'Вызовите курьера за посылкой в кабинете СДЭК';
    const note = entity.shipment_point ? null : collected;
    return {
      kind: 'booked',
      booking: { reference, ids: [entity.uuid], trackingNos: [entity.cdek_number], note },
    };
  }
  const failed = requests.find(({ type, state }) => type === 'CREATE' && state === 'INVALID');
  if (!failed && !entity.statuses?.some(({ code }) => code === 'INVALID')) return { kind: 'pending' };
  const errors = failed?.errors ?? [];
  if (errors.some(({ code }) => REPEATED_NUMBER.test(code))) {
    return { kind: 'unknown', reason: 'У СДЭК уже есть заказ с таким номером' };
  }
  return {
    kind: 'refused',
    reason: errors.map(({ message }) => message).join('; ') || 'СДЭК отклонил заказ',
  };
}

export function createCdek(config: CdekConfig, timeoutMs: number): Carrier {
  const client = createCdekClient(config, timeoutMs);
  const directory = createCdekDirectory(client);

  /** Null for an order that is missing or deleted. */
  const readOrder = (which: string): Promise<OrderReply | null> =>
    client.call('GET', `/v2/orders${which}`, orderReply).catch((error: unknown) => {
      if (isRefusal(error) && error.code.startsWith('v2_entity_not_found')) return null;
      throw error;
    });

  async function prepare(request: BookingRequest): Promise<object> {
    const ends = await endsOf(directory, request);
    return orderBody(request, request.tariff ?? (await cheapestPrice(client, request, ends)).tariff, ends);
  }

  return {
    method: 'courier_network',
    quotas: { calls: null, tracking: null },
    points: directory.points,
    quote: (request) =>
      endsOf(directory, request)
        .then((ends) => cheapestPrice(client, request, ends))
        .then((price) => ({ kind: 'priced', price }) as const, answerToRefusal),

    async book(request) {
      const body = await beforehand(prepare(request));
      const accepted = await client.call('POST', '/v2/orders', orderReply, body).catch((error: unknown) => {
        if (isRefusal(error) && (REPEATED_NUMBER.test(error.code) || /still_processed/.test(error.code)))
          return null;
        throw error;
      });
      // HTTP 202 is no booking. From here on a failure only means that the outcome is not known yet.
      const decided =
        accepted &&
        (await poll(async () => {
          const order = await readOrder(`/${accepted.entity.uuid}`);
          return order && outcomeOf(order, request.reference).kind !== 'pending' ? order : undefined;
        }).catch(() => undefined));
      const outcome = decided ? outcomeOf(decided, request.reference) : undefined;
      if (outcome?.kind === 'refused') throw new CarrierError('refused', outcome.reason, 'invalid_order');
      if (outcome?.kind !== 'booked') return { kind: 'pending' };
      const point = decided?.entity.delivery_point;
      if (!point || point === request.to.pointCode) return outcome;
      const note = [
        `СДЭК заменил пункт выдачи на ${point}. Сообщите об этом покупателю`,
        outcome.booking.note,
      ];
      return { ...outcome, booking: { ...outcome.booking, note: note.filter(Boolean).join('. ') } };
    },

    async find(reference) {
      const order = await readOrder(`?im_number=${encodeURIComponent(reference)}`);
      return order ? outcomeOf(order, reference) : { kind: 'absent' };
    },

    async labels({ ids }) {
      const body = { orders: ids.map((id) => ({ order_uuid: id })), format: 'A6' };
      const { entity } = await client.call('POST', '/v2/print/barcodes', printReply, body);
      const path = `/v2/print/barcodes/${entity.uuid}`;
      const end = await poll(async () => {
        const { statuses } = (await client.call('GET', path, printReply)).entity;
        return statuses.find(({ code }) => /^(READY|INVALID|REMOVED)$/.test(code))?.code;
      });
      if (end !== 'READY')
        throw new CarrierError('unavailable', 'СДЭК ещё не подготовил этикетки', 'no_label');
      // The reply's own link is not followed, so that the token goes to CDEK alone.
      return [await client.download(`${path}.pdf`)];
    },

    async cancel({ ids: [id] }) {
      try {
        await client.call('DELETE', `/v2/orders/${id}`, orderReply);
      } catch (error) {
        if (!isRefusal(error)) throw error;
        if (!error.code.startsWith('v2_entity_not_found')) return { kind: 'by_hand', instruction: TOO_LATE };
      }
      const isDeleted = await poll(async () => {
        const order = await readOrder(`/${id}`);
        if (!order || order.entity.statuses?.some(({ code }) => code === 'REMOVED')) return true;
        const state = order.requests.find(({ type }) => type === 'DELETE')?.state;
        return state === 'SUCCESSFUL' || state === 'INVALID' ? state === 'SUCCESSFUL' : undefined;
      });
      return isDeleted ? { kind: 'cancelled' } : { kind: 'by_hand', instruction: TOO_LATE };
    },

    async track(trackingNo) {
      const order = await readOrder(`?cdek_number=${encodeURIComponent(trackingNo)}`);
      if (!order) return NO_HISTORY;
      const back = order.related_entities?.find(({ type }) => type === 'return_order');
      return historyOf(order, (back && (await readOrder(`/${back.uuid}`))) ?? undefined);
    },

    async check() {
      const { tariff_codes } = await client.call('GET', '/v2/calculator/alltariffs', contractTariffs);
      return `signed in; the contract has ${tariff_codes.length} tariffs`;
    },
  };
}
