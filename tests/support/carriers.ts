import { randomUUID } from 'node:crypto';
import { afterEach, beforeEach, vi } from 'vitest';
import type { CarrierMethod, DeliveryMode, Place } from '@/api/contract/delivery';
import type { Answer, Booking, BookingRequest, Carrier, Price } from '@/api/server/delivery/carrier';
import { createCarriers } from '@/api/server/delivery/carriers';
import { originOf } from '@/api/server/delivery/connections';
import { deliveryEnvironment } from '@/api/server/delivery/environment';
import { startCarrierStandIns, type CarrierStandIns } from '@/api/server/demo/carriers';
import { demoPlace } from '@/api/server/demo/carriers/towns';
import { DEMO_WAREHOUSE } from '@/api/server/demo/carriers/warehouse';
import type { Variables } from '@/api/server/platform/environment';

export interface Trip {
  place?: Place;
  mode?: DeliveryMode;
  pointCode?: string;
  boxesKg?: number[];
}

export const typedPlace = (name: string): Place => ({
  name,
  region: null,
  postalCode: null,
  fiasId: null,
  kladrId: null,
});

export function priceOf(answer: Answer): Price {
  if (answer.kind !== 'priced') throw new Error(`No price: ${answer.reason}`);
  return answer.price;
}

/** One real adapter and fresh stand-ins for each test, with no shop around them. */
export function carrierForEachTest(method: CarrierMethod) {
  let standIns: CarrierStandIns;
  let carrier: Carrier;
  let offsetMs = 0;
  const connect = (variables: Variables = {}) =>
    createCarriers(deliveryEnvironment.parse({ ...standIns.variables, ...variables })).find(
      (one) => one.method === method,
    )!;

  beforeEach(async () => {
    offsetMs = 0;
    standIns = await startCarrierStandIns({ now: () => new Date(Date.now() + offsetMs) });
    carrier = connect();
    vi.spyOn(globalThis, 'fetch');
  });
  afterEach(async () => {
    vi.restoreAllMocks();
    await standIns.close();
  });

  function request({
    place = demoPlace('Екатеринбург'),
    mode = 'door',
    pointCode,
    boxesKg = [5],
  }: Trip = {}): BookingRequest {
    const item = { sku: 'SJ-200', name: 'Кулачки сырые', qty: 1, weightG: 900, priceKopecks: 500_000 };
    return {
      from: originOf(DEMO_WAREHOUSE, method),
      to: { mode, place, pointCode: pointCode ?? null, postalCode: null },
      boxes: boxesKg.map((kg) => ({
        lengthMm: 255,
        widthMm: 170,
        heightMm: 80,
        weightG: kg * 1000,
        items: [item],
      })),
      valueKopecks: item.priceKopecks * boxesKg.length,
      shipDay: '2027-01-12',
      reference: `JS-${randomUUID().slice(0, 8)}`,
      tariff: null,
      address: mode === 'door' ? { line: 'ул Мира, д 5', postalCode: null } : null,
      sender: { company: 'ООО «Кулачки-Демо»', inn: '7700000016', contact: DEMO_WAREHOUSE.contact },
      receiver: {
        company: 'АО «Завод 1/2»',
        inn: '7700000023',
        contact: { name: 'Снабженец', phone: '+79000000000' },
      },
    };
  }

  return {
    carrier: () => carrier,
    standIn: () => standIns[method],
    standIns: () => standIns,
    connect,
    request,
    advance: (ms: number) => void (offsetMs += ms),
    quote: (trip?: Trip) => carrier.quote(request(trip)),
    async book(order = request()): Promise<Booking> {
      const outcome = await carrier.book(order);
      if (outcome.kind !== 'booked') throw new Error('The booking is still pending');
      return outcome.booking;
    },
    /** Makes the next request to this path get this body. */
    replyOnce: (path: RegExp, body: unknown, status = 200) =>
      standIns[method].fail({
        kind: 'reply',
        path,
        status,
        times: 1,
        body: typeof body === 'string' ? body : JSON.stringify(body),
      }),
    /** The JSON bodies that the adapter has sent to this path. */
    sent: (path: RegExp) =>
      vi
        .mocked(fetch)
        .mock.calls.flatMap(([url, init]) =>
          path.test(String(url)) && init?.body ? [JSON.parse(String(init.body))] : [],
        ),
    count: (path: RegExp) => standIns[method].requests.filter((url) => path.test(url)).length,
  };
}
