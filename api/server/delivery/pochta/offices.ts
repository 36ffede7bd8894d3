import { LRUCache } from 'lru-cache';
import { z } from 'zod';
import { placeTitle, type Place } from '@/api/contract/delivery';
import { DAY_MS } from '@/utils/moscow-time';
import type { CarrierPoint } from '../carrier';
import { foldName } from '../places';
import { idText } from '../transport/values';
import type { PochtaClient } from './client';

const time = z.string().transform((text) => text.slice(0, 5));
const flag = z.boolean().nullish();

export const postOffice = z.object({
  'postal-code': idText,
  region: z.string().nullish(),
  settlement: z.string().nullish(),
  'address-source': z.string().nullish(),
  latitude: z.number().nullish(),
  longitude: z.number().nullish(),
  'is-closed': flag,
  'is-temporary-closed': flag,
  'is-private-category': flag,
  'working-hours': z
    .array(
      z.object({
        'weekday-id': z.int(),
        'begin-worktime': time.nullish(),
        'end-worktime': time.nullish(),
        lunches: z.array(z.object({ 'begin-lunchtime': time, 'end-lunchtime': time })).nullish(),
      }),
    )
    .nullish(),
});
type PostOffice = z.infer<typeof postOffice>;

export const officeCodes = z.object({ postoffices: z.array(idText).default([]) });

const WEEKDAYS = ['Пн', 'Вт', 'Ср', 'Чт', 'Пт', 'Сб', 'Вс'];
const NEAREST_OFFICES = 500;

/** «Пн–Пт 10:00–19:00 (перерыв 14:00–15:00), Сб 10:00–16:00». */
function hoursOf(office: PostOffice): string {
  const runs: { days: string[]; hours: string }[] = [];
  for (const [index, day] of (office['working-hours'] ?? []).entries()) {
    const lunches = (day.lunches ?? []).map(
      (one) => ` (перерыв ${one['begin-lunchtime']}–${one['end-lunchtime']})`,
    );
    const hours = day['begin-worktime']
      ? `${day['begin-worktime']}–${day['end-worktime']}${lunches.join('')}`
      : '';
    const name = WEEKDAYS[day['weekday-id'] - 1] ?? WEEKDAYS[index] ?? '';
    const last = runs.at(-1);
    if (last?.hours === hours) last.days[1] = name;
    else runs.push({ days: [name], hours });
  }
  return runs.flatMap(({ days, hours }) => (hours ? `${days.join('–')} ${hours}` : [])).join(', ');
}

export function toPoint(office: PostOffice): CarrierPoint {
  const code = office['postal-code'];
  return {
    code,
    name: `Отделение ${code}`,
    city: office.settlement ?? '',
    address: [code, office.settlement, office['address-source']].filter(Boolean).join(', '),
    hours: hoursOf(office),
    maxBoxWeightG: null,
    maxTotalWeightG: null,
    minTotalWeightG: null,
    maxSidesMm: null,
  };
}

export interface PostOffices {
  byCode(code: string): Promise<PostOffice>;
  /** The office that serves a place. */
  of(place: Place): Promise<PostOffice | undefined>;
  points(place: Place): Promise<CarrierPoint[]>;
}

export function createPostOffices(client: PochtaClient): PostOffices {
  const kept = { max: 2000, ttl: DAY_MS, ignoreFetchAbort: true };
  const offices = new LRUCache<string, PostOffice>({
    ...kept,
    fetchMethod: (code) => client.call('GET', `/postoffice/1.0/${encodeURIComponent(code)}`, postOffice),
  });
  const searches = new LRUCache<string, z.infer<typeof officeCodes>>({
    ...kept,
    fetchMethod: (address) =>
      client.call(
        'GET',
        `/postoffice/1.0/by-address?${new URLSearchParams({ address, top: '1' })}`,
        officeCodes,
      ),
  });

  async function of(place: Place): Promise<PostOffice | undefined> {
    const [code] = (await searches.forceFetch(placeTitle(place))).postoffices;
    const office = code ? await offices.forceFetch(code) : undefined;
    // The search forgives mistakes, so for a name typed by hand only an office of that very name will do.
    return place.fiasId || foldName(office?.settlement ?? '') === foldName(place.name) ? office : undefined;
  }

  return {
    of,
    byCode: (code) => offices.forceFetch(code),
    async points(place) {
      const main = await of(place);
      if (!main) return [];
      // One search by position brings whole records. Asking for each index would spend the day's quota.
      const query = `latitude=${main.latitude}&longitude=${main.longitude}&filter=ALL&top=${NEAREST_OFFICES}`;
      const near = main.latitude
        ? await client.call('GET', `/postoffice/1.0/nearby?${query}`, z.array(postOffice))
        : [main];
      return near
        .filter((one) => one.settlement === main.settlement)
        .filter((one) => !one['is-closed'] && !one['is-temporary-closed'] && !one['is-private-category'])
        .map(toPoint);
    },
  };
}
