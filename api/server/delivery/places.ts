import { LRUCache } from 'lru-cache';
import { z } from 'zod';
import { deliveryRoutes, place as placeSchema, type Place } from '@/api/contract/delivery';
import { DAY_MS } from '@/utils/moscow-time';
import type { Platform } from '../platform/platform';
import { within } from '../platform/deadline';

const part = z.string().nullish();

export const addressSuggestion = z.object({
  data: z.object({
    postal_code: part,
    region: part,
    region_with_type: part,
    area_with_type: part,
    city: part,
    city_with_type: part,
    city_fias_id: part,
    city_kladr_id: part,
    settlement: part,
    settlement_fias_id: part,
    settlement_kladr_id: part,
    street_with_type: part,
    stead_type: part,
    stead: part,
    house_type: part,
    house: part,
    block_type: part,
    block: part,
    flat_type: part,
    flat: part,
  }),
});
type Suggestion = z.infer<typeof addressSuggestion>;

const joined = (parts: (string | null | undefined)[], separator: string): string =>
  parts.filter(Boolean).join(separator);

/** Null for a region or a district, to which nothing is delivered. */
export function placeOf({ data }: Suggestion): Place | null {
  const name = data.settlement ?? data.city;
  const around = [
    data.region === name ? null : data.region_with_type,
    data.area_with_type,
    data.settlement && data.city !== data.region ? data.city_with_type : null,
  ];
  const parsed = placeSchema.safeParse({
    name,
    region: joined(around, ', ') || null,
    postalCode: data.postal_code ?? null,
    fiasId: data.settlement_fias_id ?? data.city_fias_id ?? null,
    kladrId: data.settlement_kladr_id ?? data.city_kladr_id ?? null,
  });
  return parsed.data ?? null;
}

export function streetLineOf({ data }: Suggestion): string {
  const numbers = [
    [data.stead_type, data.stead],
    [data.house_type, data.house],
    [data.block_type, data.block],
    [data.flat_type, data.flat],
  ];
  return joined([data.street_with_type, ...numbers.map((number) => joined(number, ' '))], ', ');
}

export function foldName(name: string): string {
  return name.toLowerCase().replaceAll('ё', 'е');
}

const TOWN_PREFIX = /^(г|гор|город|с|село|п|пос|пгт|д|дер)[.\s]+/i;
const SUGGESTIONS_PER_USER = { name: 'address-suggestions', max: 300, perMinutes: 60 };
const LOOK_UP_MS = 800;

export interface Places {
  /** The best known place of exactly this name, or else the name alone, which the carriers look up. */
  byName(typed: string): Promise<Place>;
}

export function servePlaces({ http, dadata, limits }: Platform): Places {
  // Buyers type the same first letters, and DaData's free quota is 10,000 requests a day.
  const towns = new LRUCache<string, Place[]>({
    max: 2000,
    ttl: DAY_MS,
    ignoreFetchAbort: true,
    async fetchMethod(query) {
      const bounds = { from_bound: { value: 'city' }, to_bound: { value: 'settlement' } };
      const found = await dadata?.suggest('/suggest/address', { query, ...bounds }, addressSuggestion);
      const places = (found ?? []).flatMap((suggestion) => placeOf(suggestion) ?? []);
      return places.filter((one, index) => places.findIndex(({ fiasId }) => fiasId === one.fiasId) === index);
    },
  });

  http.handle(deliveryRoutes.suggestPlaces, async ({ user, query }) => {
    await limits.take(SUGGESTIONS_PER_USER, user.id);
    return { items: await towns.forceFetch(foldName(query.q)) };
  });

  http.handle(deliveryRoutes.suggestStreets, async ({ user, body: { place, q } }) => {
    await limits.take(SUGGESTIONS_PER_USER, user.id);
    const query = joined([place.region, place.name, q], ', ');
    const found = (await dadata?.suggest('/suggest/address', { query }, addressSuggestion)) ?? [];
    return {
      items: found
        .filter((suggestion) => placeOf(suggestion)?.name === place.name && streetLineOf(suggestion))
        .map((suggestion) => ({
          line: streetLineOf(suggestion),
          postalCode: suggestion.data.postal_code ?? null,
          hasHouse: Boolean(suggestion.data.house ?? suggestion.data.stead),
        })),
    };
  });

  return {
    async byName(typed) {
      const name = typed.replace(TOWN_PREFIX, '') || typed;
      const known = await within(
        LOOK_UP_MS,
        towns.forceFetch(foldName(name)).catch(() => []),
      );
      const unlisted = { name, region: null, postalCode: null, fiasId: null, kladrId: null };
      return known?.find((town) => foldName(town.name) === foldName(name)) ?? unlisted;
    },
  };
}
