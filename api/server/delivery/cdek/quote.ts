import { z } from 'zod';
import { CarrierError, type Price, type QuoteRequest } from '../carrier';
import { cannotCarry, isRefusal } from '../transport/http';
import { idText, inCentimetres, toKopecks, totalWeightG } from '../transport/values';
import { problems, type CdekClient } from './client';
import type { CdekDirectory, End } from './directory';

/** Quotes and bookings share it: a shop's tariff is refused in an order of another type. */
const ONLINE_SHOP = 1;
const GROUPAGE_ORDER = 2;

// Each family lists office to office, office to door, door to office and door to door.
const GROUPAGE = { codes: ['751', '750', '749', '748'], fromG: 70_000, toG: Infinity };
const FAMILIES = [
  { codes: ['136', '137', '138', '139'], fromG: 0, toG: 50_000 },
  { codes: ['234', '233', '232', '231'], fromG: 0, toG: 50_000 },
  { codes: ['62', '122', '123', '121'], fromG: 0, toG: Infinity },
  { codes: ['483', '482', '481', '480'], fromG: 0, toG: Infinity },
  GROUPAGE,
];

const NO_TARIFF = /^err_(result_service|invalid_tariff|pvz)|location_not_recognized/i;

const priced = z.object({ total_sum: z.number().positive(), period_min: z.int(), period_max: z.int() });
const tariffList = z.object({
  tariff_codes: z.array(
    z.object({ tariff_code: idText, result: z.looseObject({ errors: problems }).nullish() }),
  ),
});

export function orderTypesOf(tariff: string): { type: number; additional_order_types?: number[] } {
  return {
    type: ONLINE_SHOP,
    ...(GROUPAGE.codes.includes(tariff) && { additional_order_types: [GROUPAGE_ORDER] }),
  };
}

export function endsOf(directory: CdekDirectory, { from, to }: QuoteRequest): Promise<[End, End]> {
  return Promise.all([directory.endOf(from, !from.pointCode), directory.endOf(to, to.mode === 'door')]);
}

export async function cheapestPrice(
  client: CdekClient,
  request: QuoteRequest,
  [from, to]: [End, End],
): Promise<Price> {
  const weightG = totalWeightG(request.boxes);
  const column = (request.from.pointCode ? 0 : 2) + (request.to.mode === 'door' ? 1 : 0);
  const tariffs = FAMILIES.filter((family) => weightG >= family.fromG && weightG <= family.toG)
    .filter((family) => family !== GROUPAGE || (from.takesGroupage && to.takesGroupage))
    .flatMap(({ codes }) => codes[column] ?? []);

  async function pricesOf(wanted: string[]): Promise<Price[]> {
    if (!wanted[0]) return [];
    const reply = await client
      .call('POST', '/v2/calculator/tariffAndService', tariffList, {
        ...orderTypesOf(wanted[0]),
        from_location: { code: from.cityCode },
        to_location: { code: to.cityCode },
        packages: request.boxes.map((box) => ({ weight: box.weightG, ...inCentimetres(box) })),
        // A shop's order is always insured, but the calculator counts that only when asked.
        services: [{ code: 'INSURANCE', parameter: String(request.valueKopecks / 100) }],
      })
      .catch((error: unknown) => {
        if (isRefusal(error) && NO_TARIFF.test(error.code)) return { tariff_codes: [] };
        throw error;
      });
    const offered = reply.tariff_codes.filter(
      ({ tariff_code, result }) => wanted.includes(tariff_code) && !result?.errors?.length,
    );
    const prices = offered.flatMap(({ tariff_code: tariff, result }): Price[] => {
      const { data } = priced.safeParse(result);
      if (!data) return [];
      const days = { minDays: data.period_min, maxDays: data.period_max, dayKind: 'working' } as const;
      return [{ tariff, priceKopecks: toKopecks(data.total_sum), ...days }];
    });
    if (offered.length > 0 && prices.length === 0)
      throw new CarrierError('refused', 'в ответе нет суммы', 'no_sum');
    return prices;
  }

  const lists = await Promise.all(
    [false, true].map((isGroupage) =>
      pricesOf(tariffs.filter((code) => GROUPAGE.codes.includes(code) === isGroupage)),
    ),
  );
  const [cheapest] = lists.flat().toSorted((a, b) => a.priceKopecks - b.priceKopecks);
  if (cheapest) return cheapest;
  const where = request.to.mode === 'door' ? 'до двери' : 'до пункта выдачи';
  throw cannotCarry(`У СДЭК нет тарифа ${where} для такого груза по этому маршруту`);
}
