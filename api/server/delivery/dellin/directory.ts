import { LRUCache } from 'lru-cache';
import { z } from 'zod';
import type { Place } from '@/api/contract/delivery';
import { DAY_MS, HOUR_MS } from '@/utils/moscow-time';
import type { CarrierPoint } from '../carrier';
import { foldName } from '../places';
import { cannotCarry } from '../transport/http';
import { idText, limitOf, sideLimits, townInRegion } from '../transport/values';
import type { DellinClient } from './client';

const limit = z.number().nullish();
const terminal = z.object({
  id: idText,
  name: z.string(),
  address: z.string(),
  giveoutCargo: z.boolean(),
  calcSchedule: z.object({ arrival: z.string().nullish() }).nullish(),
  maxWeight: limit,
  maxShippingWeight: limit,
  maxLength: limit,
  maxWidth: limit,
  maxHeight: limit,
});

/** The terminals that hand cargo out, by their town's code. */
export const terminalFile = z
  .object({
    city: z
      .array(
        z.object({
          name: z.string(),
          code: z.string(),
          terminals: z.object({ terminal: z.array(terminal) }),
        }),
      )
      .min(1),
  })
  .transform(
    ({ city }) =>
      new Map(
        city.map(({ name, code, terminals }) => [
          code,
          terminals.terminal.filter(({ giveoutCargo }) => giveoutCargo).map((one) => toPoint(name, one)),
        ]),
      ),
  );

function toPoint(city: string, one: z.infer<typeof terminal>): CarrierPoint {
  return {
    code: one.id,
    name: one.name,
    city,
    address: `${city}, ${one.address}`,
    hours: one.calcSchedule?.arrival ?? '',
    maxBoxWeightG: limitOf(one.maxWeight, 1000),
    maxTotalWeightG: limitOf(one.maxShippingWeight, 1000),
    minTotalWeightG: null,
    maxSidesMm: sideLimits([one.maxLength, one.maxWidth, one.maxHeight], 1000),
  };
}

const fileLink = z.object({ hash: z.string(), url: z.url() });
const townList = z.object({
  cities: z.array(
    z.object({
      code: z.string(),
      aString: z.string(),
      searchString: z.string().nullish(),
      region_name: z.string().nullish(),
    }),
  ),
});
const formList = z.object({
  data: z.array(
    z.object({ uid: z.string(), name: z.string(), title: z.string().nullish(), innLength: limit }),
  ),
});

/** KLADR's code padded to 25 digits. With a region's leading zero Dellin answers 500. */
export function dellinCode(kladrId: string): string {
  return kladrId.padEnd(25, '0').replace(/^0/, '');
}

export interface DellinDirectory {
  codeOf(place: Place): Promise<string | undefined>;
  points(place: Place): Promise<CarrierPoint[]>;
  /** The id of the legal form with which a company's name begins. */
  formOf(company: string, inn: string): Promise<string>;
}

export function createDellinDirectory(client: DellinClient): DellinDirectory {
  const kept = { max: 500, ttl: DAY_MS, ignoreFetchAbort: true };
  const files = new LRUCache<'terminals', { hash: string; towns: z.output<typeof terminalFile> }>({
    ...kept,
    ttl: 6 * HOUR_MS,
    allowStaleOnFetchRejection: true,
    async fetchMethod(_key, last) {
      const { hash, url } = await client.call('/v3/public/terminals.json', fileLink);
      return last?.hash === hash ? last : { hash, towns: await client.download(url, terminalFile) };
    },
  });
  const towns = new LRUCache<string, z.infer<typeof townList>>({
    ...kept,
    fetchMethod: (q) => client.call('/v2/public/kladr.json', townList, { q, limit: 50 }),
  });
  const forms = new LRUCache<'forms', z.infer<typeof formList>>({
    ...kept,
    fetchMethod: () => client.call('/v1/references/opf_list.json', formList),
  });

  async function codeOf(place: Place): Promise<string | undefined> {
    if (place.kladrId) return dellinCode(place.kladrId);
    const named = (await towns.forceFetch(place.name)).cities
      .filter(({ searchString, aString }) => {
        const name = searchString ?? aString.replace(/ [а-я.-]+( \(.*)?$/, '');
        return foldName(name) === foldName(place.name);
      })
      .map(({ code, region_name }) => ({ code, region: region_name }));
    return townInRegion(named, place)?.code;
  }

  return {
    codeOf,
    async points(place) {
      const [code, file] = await Promise.all([codeOf(place), files.forceFetch('terminals')]);
      return file.towns.get(code ?? '') ?? [];
    },
    async formOf(company, inn) {
      // Only a sole trader has an INN of 12 digits, and the name may be the person's alone.
      const name = foldName(inn.length === 12 ? 'ИП ' : company).replace(/[«"]/, ' ');
      const form = (await forms.forceFetch('forms')).data
        .filter(({ innLength }) => !innLength || innLength === inn.length)
        .find((one) => [one.name, one.title].some((text) => text && name.startsWith(`${foldName(text)} `)));
      if (!form) throw cannotCarry(`«Деловые Линии» не знают правовой формы организации ${company}`);
      return form.uid;
    },
  };
}
