import { and, eq, lte } from 'drizzle-orm';
import {
  CARRIER_METHODS,
  deliveryMode,
  deliveryRoutes,
  type CarrierMethod,
  type Place,
  type Quote,
  type QuoteGap,
  type QuoteRequest,
} from '@/api/contract/delivery';
import { ApiError } from '@/api/contract/errors';
import { HOUR_MS, moscowDay } from '@/utils/moscow-time';
import { summarize } from '@/utils/packing';
import { onlyRow } from '../platform/database';
import { found } from '../platform/errors';
import type { Platform } from '../platform/platform';
import type { CarrierPoint } from './carrier';
import { originOf, type Connections } from './connections';
import { arrivalOf, datedFrom, markBest } from './options';
import { measuredBoxes, packFor, pointTakes, valueOf, type Parcel, type ParcelItem } from './parcel';
import { foldName, type Places } from './places';
import type { Points } from './points';
import type { Rates } from './rates';
import { readyDay, type DeliverySettings, type DeliveryTerms } from './settings';
import { deliveryQuotes, type Offer, type Rate } from './tables';

const ANSWER_WITHIN_MS = 2500;
const HELD_FOR_MS = 2 * HOUR_MS;
const NOT_CONNECTED: Rate = { kind: 'no_price', reason: 'Цена этого перевозчика не считается автоматически' };

// A carrier without a price is described by the gap that leaves the buyer most hope.
const GAP_ORDER: QuoteGap['kind'][] = ['pending', 'no_price', 'refused'];

interface Parts {
  connections: Connections;
  settings: DeliverySettings;
  places: Places;
  points: Points;
  rates: Rates;
}

export type MakeQuote = (userId: string, request: QuoteRequest, items: ParcelItem[]) => Promise<Quote>;

function present(
  offers: Offer[],
  parcels: Record<CarrierMethod, Parcel>,
  now: Date,
  terms: DeliveryTerms,
): Pick<Quote, 'options' | 'unavailable' | 'gaps'> {
  const [today, shipDay] = [moscowDay(now), readyDay(now, terms)];
  const priced = offers.flatMap((offer) => {
    const parcel = parcels[offer.method];
    if (offer.kind !== 'priced' || parcel.kind !== 'packed') return [];
    const { method, mode, price } = offer;
    const dates = datedFrom(today, arrivalOf(price, shipDay, terms.calendar));
    return { method, mode, priceKopecks: price.priceKopecks, packing: summarize(parcel.packed), ...dates };
  });
  const pickup = {
    ...({
      method: 'pickup',
      mode: null,
      priceKopecks: 0,
      packing: null,
      cheapest: false,
      fastest: false,
    } as const),
    ...datedFrom(today, { earliestDay: shipDay, latestDay: shipDay }),
  };
  const gaps = offers.filter((offer) => offer.kind !== 'priced');
  const byHope = gaps.toSorted((a, b) => GAP_ORDER.indexOf(a.kind) - GAP_ORDER.indexOf(b.kind));
  return {
    options: [...markBest(priced), pickup],
    unavailable: CARRIER_METHODS.filter(
      (method) => !priced.some((option) => option.method === method),
    ).flatMap((method) => byHope.find((gap) => gap.method === method) ?? []),
    gaps,
  };
}

export function serveQuotes(
  { http, db, clock, jobs }: Platform,
  { connections, settings, places, points, rates }: Parts,
): MakeQuote {
  async function pointsFor(method: CarrierMethod, place: Place, parcel: Parcel): Promise<CarrierPoint[]> {
    if (parcel.kind === 'refused') return [];
    const boxes = parcel.kind === 'packed' ? measuredBoxes(parcel.packed) : null;
    return (await points.inPlace(method, place)).filter((point) => !boxes || pointTakes(point, boxes));
  }

  async function requirePoint(
    { method, code }: NonNullable<QuoteRequest['point']>,
    place: Place,
    parcel: Parcel,
  ): Promise<Quote['point']> {
    const point = (await pointsFor(method, place, parcel)).find((one) => one.code === code);
    if (point) return { method, code, name: point.name, address: point.address, hours: point.hours };
    const message = 'Этот пункт не примет такой заказ. Выберите другой';
    throw new ApiError('invalid_input', message, { fields: { point: message } });
  }

  http.handle(deliveryRoutes.listPoints, async ({ user, params, query: { method, q, limit } }) => {
    const [held] = await db
      .select()
      .from(deliveryQuotes)
      .where(and(eq(deliveryQuotes.id, params.id), eq(deliveryQuotes.userId, user.id)));
    const { place, goods } = found(held, 'Расчёт доставки устарел. Выберите город ещё раз');
    const parcel = packFor(method, goods, (await settings.get()).boxes);
    const words = foldName(q).split(/[\s,.]+/);
    const matching = (await pointsFor(method, place, parcel)).filter(({ code, name, address }) => {
      const text = foldName(`${code} ${name} ${address}`);
      return words.every((word) => text.includes(word));
    });
    return { items: matching.slice(0, limit), total: matching.length };
  });

  jobs.schedule('forget-delivery-quotes', '53 * * * *', async () => {
    await db.delete(deliveryQuotes).where(lte(deliveryQuotes.expiresAt, clock.now()));
  });

  return async (userId, request, items) => {
    const answerBy = performance.now() + ANSWER_WITHIN_MS;
    const now = clock.now();
    const terms = await settings.get();
    const place = request.place ?? (await places.byName(request.city ?? ''));
    const postalCode = request.postalCode ?? null;
    const parcels = Object.fromEntries(
      CARRIER_METHODS.map((method) => [method, packFor(method, items, terms.boxes)]),
    ) as Record<CarrierMethod, Parcel>;
    const point = request.point
      ? await requirePoint(request.point, place, parcels[request.point.method])
      : null;

    async function rateOf({ method, mode }: Pick<Offer, 'method' | 'mode'>): Promise<Rate> {
      const [parcel, carrier] = [parcels[method], connections.get(method)];
      if (parcel.kind !== 'packed') return parcel;
      if (!carrier || !terms.warehouse) return NOT_CONNECTED;
      const pointCode = mode === 'point' && point?.method === method ? point.code : null;
      const asked = {
        from: originOf(terms.warehouse, method),
        to: { mode, place, pointCode, postalCode: mode === 'door' ? postalCode : null },
        boxes: measuredBoxes(parcel.packed),
        valueKopecks: valueOf(items),
        shipDay: readyDay(now, terms),
      };
      return rates.get(carrier, asked, { userId, waitMs: answerBy - performance.now() });
    }

    const ways = CARRIER_METHODS.flatMap((method) => deliveryMode.options.map((mode) => ({ method, mode })));
    const offers = await Promise.all(ways.map(async (way) => ({ ...way, ...(await rateOf(way)) })));
    const expiresAt = new Date(now.getTime() + HELD_FOR_MS);
    const { id } = onlyRow(
      await db
        .insert(deliveryQuotes)
        .values({ userId, goods: items, place, postalCode, point, offers, expiresAt })
        .returning({ id: deliveryQuotes.id }),
    );
    return { id, place, point, ...present(offers, parcels, now, terms) };
  };
}
