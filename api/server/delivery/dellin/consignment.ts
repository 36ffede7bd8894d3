import { z } from 'zod';
import { fullAddress, placeTitle, type StreetAddress } from '@/api/contract/delivery';
import type { MeasuredBox } from '@/api/contract/shipments';
import { sum } from '@/utils/money';
import { DAY_MS, type Day } from '@/utils/moscow-time';
import type { Answer, QuoteRequest } from '../carrier';
import { cannotCarry } from '../transport/http';
import { toKopecks, totalWeightG } from '../transport/values';
import type { DellinDirectory } from './directory';

const BY_ROAD = 'auto';
// The lower of the two thresholds that integrators report.
const OVERSIZE_FROM_G = 100_000;
const WORKING_HOURS = { worktimeStart: '09:00', worktimeEnd: '18:00' };

function volumeM3(boxes: MeasuredBox[]): number {
  return Math.ceil(sum(boxes.map((box) => box.lengthMm * box.widthMm * box.heightMm)) / 1e6) / 1000;
}

function cargoOf({ boxes, valueKopecks }: QuoteRequest): object {
  const largest = (field: keyof MeasuredBox) => Math.max(...boxes.map((box) => box[field])) / 1000;
  const oversize = boxes.filter(({ weightG }) => weightG >= OVERSIZE_FROM_G);
  return {
    quantity: boxes.length,
    length: largest('lengthMm'),
    width: largest('widthMm'),
    height: largest('heightMm'),
    weight: largest('weightG'),
    totalWeight: totalWeightG(boxes) / 1000,
    totalVolume: volumeM3(boxes),
    ...(oversize.length > 0 && {
      oversizedWeight: totalWeightG(oversize) / 1000,
      oversizedVolume: volumeM3(oversize),
    }),
    freightName: 'Станочная оснастка',
    hazardClass: 0,
    insurance: { statedValue: valueKopecks / 100, term: false },
  };
}

/** What a quote and a booking have in common. */
export async function consignmentOf(
  directory: DellinDirectory,
  request: QuoteRequest,
  address: StreetAddress | null,
): Promise<object> {
  const { from, to, shipDay } = request;
  const door = (search: string) => ({ variant: 'address', address: { search }, time: WORKING_HOURS });
  const terminal = (terminalID: string) => ({ variant: 'terminal', terminalID });

  async function arrival(): Promise<object> {
    if (to.pointCode) return terminal(to.pointCode);
    const city = await directory.codeOf(to.place);
    if (!city) throw cannotCarry(`«Деловые Линии» не знают населённого пункта «${to.place.name}»`);
    if (to.mode === 'door') return door(address ? fullAddress(to.place, address) : placeTitle(to.place));
    if ((await directory.points(to.place)).length === 0)
      throw cannotCarry('Здесь нет терминала «Деловых Линий»');
    return { variant: 'terminal', city };
  }

  const derival = from.pointCode ? terminal(from.pointCode) : door(fullAddress(from.place, from.address));
  return {
    delivery: {
      deliveryType: { type: BY_ROAD },
      derival: { ...derival, produceDate: shipDay },
      arrival: await arrival(),
    },
    cargo: cargoOf(request),
    payment: { type: 'noncash', paymentCity: await directory.codeOf(from.place), primaryPayer: 'sender' },
  };
}

const leg = z.object({ contractPrice: z.boolean().nullish() }).nullish();
const date = z
  .string()
  .regex(/^\d{4}-\d\d-\d\d/)
  .nullish();

export const calculation = z.object({
  data: z.object({
    price: z.coerce.number().nullish(),
    derival: leg,
    intercity: leg,
    arrival: leg,
    orderDates: z.object({ giveoutFromOspReceiver: date, derivalToAddress: date }).nullish(),
  }),
});

export function answerOf({ data }: z.infer<typeof calculation>, { to, shipDay }: QuoteRequest): Answer {
  const { price, derival, intercity, arrival, orderDates } = data;
  if (!price || price < 0 || [derival, intercity, arrival].some((one) => one?.contractPrice)) {
    return { kind: 'no_price', reason: 'По этому маршруту у «Деловых Линий» договорная цена' };
  }
  const arrives: Day | undefined = orderDates?.[
    to.mode === 'door' ? 'derivalToAddress' : 'giveoutFromOspReceiver'
  ]?.slice(0, 10);
  if (!arrives) return { kind: 'no_price', reason: '«Деловые Линии» не назвали срок доставки' };
  const days = Math.max(0, (Date.parse(arrives) - Date.parse(shipDay)) / DAY_MS);
  return {
    kind: 'priced',
    price: {
      priceKopecks: toKopecks(price),
      tariff: BY_ROAD,
      minDays: days,
      maxDays: days,
      dayKind: 'calendar',
    },
  };
}
