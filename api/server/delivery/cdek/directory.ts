import { LRUCache } from 'lru-cache';
import { z } from 'zod';
import type { Place } from '@/api/contract/delivery';
import { DAY_MS } from '@/utils/moscow-time';
import type { CarrierPoint } from '../carrier';
import { cannotCarry } from '../transport/http';
import { limitOf, sideLimits, townInRegion } from '../transport/values';
import type { CdekClient } from './client';

const limit = z.number().nullish();

export const office = z.object({
  code: z.string(),
  name: z.string().nullish(),
  status: z.string().nullish(),
  work_time: z.string().nullish(),
  is_ltl: z.boolean().nullish(),
  location: z.object({ city_code: z.int(), city: z.string(), address: z.string() }),
  weight_min: limit,
  weight_max: limit,
  length_max: limit,
  width_max: limit,
  height_max: limit,
});
type Office = z.infer<typeof office>;

const city = z.object({ code: z.int(), region: z.string().nullish() });

export function toPoint({ code, location, ...rest }: Office): CarrierPoint {
  return {
    code,
    name: rest.name ?? code,
    city: location.city,
    address: `${location.city}, ${location.address}`,
    hours: rest.work_time ?? '',
    maxBoxWeightG: null,
    maxTotalWeightG: limitOf(rest.weight_max, 1000),
    minTotalWeightG: limitOf(rest.weight_min, 1000),
    maxSidesMm: sideLimits([rest.length_max, rest.width_max, rest.height_max], 10),
  };
}

/** One end of a route. */
export interface End {
  cityCode: number;
  takesGroupage: boolean;
}

export interface CdekDirectory {
  points(place: Place): Promise<CarrierPoint[]>;
  endOf(where: { place: Place; pointCode: string | null }, isDoor: boolean): Promise<End>;
}

export function createCdekDirectory(client: CdekClient): CdekDirectory {
  const kept = { max: 2000, ttl: DAY_MS, ignoreFetchAbort: true };
  const cities = new LRUCache<string, z.infer<typeof city>[]>({
    ...kept,
    fetchMethod: (filter) =>
      client.call('GET', `/v2/location/cities?country_codes=RU&${filter}`, z.array(city)),
  });
  const offices = new LRUCache<string, Office[]>({
    ...kept,
    fetchMethod: (code) => client.list('/v2/deliverypoints', { code }, office),
  });

  async function cityCodeOf(place: Place): Promise<number | undefined> {
    const [exact] = place.fiasId ? await cities.forceFetch(`fias_guid=${place.fiasId}`) : [];
    if (exact) return exact.code;
    return townInRegion(await cities.forceFetch(`city=${encodeURIComponent(place.name)}`), place)?.code;
  }

  return {
    async points(place) {
      const code = await cityCodeOf(place);
      if (code === undefined) return [];
      // Lockers have tariffs of their own and take one light box, so they are not offered.
      const query = { city_code: String(code), type: 'PVZ', is_handout: 'true' };
      const found = await client.list('/v2/deliverypoints', query, office);
      return found.filter(({ status }) => (status ?? 'ACTIVE') === 'ACTIVE').map(toPoint);
    },
    async endOf({ place, pointCode }, isDoor) {
      if (pointCode) {
        const [point] = await offices.forceFetch(pointCode);
        if (!point) throw cannotCarry(`У СДЭК нет пункта ${pointCode}`);
        return { cityCode: point.location.city_code, takesGroupage: point.is_ltl === true };
      }
      const cityCode = await cityCodeOf(place);
      if (cityCode === undefined) throw cannotCarry(`СДЭК не знает населённого пункта «${place.name}»`);
      return { cityCode, takesGroupage: isDoor };
    },
  };
}
