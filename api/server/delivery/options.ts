import type { QuoteOption } from '@/api/contract/delivery';
import { addWorkingDays, type Calendar } from '@/utils/calendar';
import { addDays, DAY_MS, type Day } from '@/utils/moscow-time';
import type { Price } from './carrier';

export interface Arrival {
  earliestDay: Day;
  latestDay: Day;
}

/** A term in calendar days may end on a day off, when no factory takes a parcel in. */
export function arrivalOf({ minDays, maxDays, dayKind }: Price, shipDay: Day, calendar: Calendar): Arrival {
  const after = (days: number): Day =>
    dayKind === 'working'
      ? addWorkingDays(shipDay, days, calendar)
      : addWorkingDays(addDays(shipDay, days), 0, calendar);
  return { earliestDay: after(minDays), latestDay: after(maxDays) };
}

export function datedFrom(today: Day, arrival: Arrival): Arrival & { minDays: number; maxDays: number } {
  const daysTo = (day: Day): number => (Date.parse(day) - Date.parse(today)) / DAY_MS;
  return { ...arrival, minDays: daysTo(arrival.earliestDay), maxDays: daysTo(arrival.latestDay) };
}

type Unmarked = Omit<QuoteOption, 'cheapest' | 'fastest'>;

/** Marks one cheapest and one fastest, each breaking a tie by the other. A lone option is neither. */
export function markBest(options: Unmarked[]): QuoteOption[] {
  const byPrice = (a: Unmarked, b: Unmarked): number => a.priceKopecks - b.priceKopecks;
  const byDate = (a: Unmarked, b: Unmarked): number => a.maxDays - b.maxDays || a.minDays - b.minDays;
  const rivals = options.length > 1 ? options : [];
  const [cheapest] = rivals.toSorted((a, b) => byPrice(a, b) || byDate(a, b));
  const [fastest] = rivals.toSorted((a, b) => byDate(a, b) || byPrice(a, b));
  return options.map((option) => ({ ...option, cheapest: option === cheapest, fastest: option === fastest }));
}
