import { z } from 'zod';
import type { Place } from '@/api/contract/delivery';
import type { MeasuredBox } from '@/api/contract/shipments';
import { sum } from '@/utils/money';
import type { History } from '../carrier';
import { foldName } from '../places';
import { cannotCarry } from './http';

/** Carriers send one id as a string in one reply and as a number in another. */
export const idText = z.union([z.string().min(1), z.number()]).transform(String);

/** A moment as ISO text in UTC. One without an offset is taken as Moscow's. */
export const moment = z
  .string()
  .transform((text) => new Date(/(Z|[+-]\d\d:?\d\d)$/.test(text) ? text : `${text.replace(' ', 'T')}+03:00`))
  .pipe(z.date())
  .transform((date) => date.toISOString());

export function oldestFirst<Event extends { at: string }>(events: readonly Event[]): Event[] {
  return events.toSorted((a, b) => a.at.localeCompare(b.at));
}

export function toKopecks(roubles: number): number {
  return Math.round(roubles * 100);
}

export function totalWeightG(boxes: readonly MeasuredBox[]): number {
  return sum(boxes.map((box) => box.weightG));
}

export function inCentimetres(box: MeasuredBox): { length: number; width: number; height: number } {
  const cm = (mm: number) => Math.ceil(mm / 10);
  return { length: cm(box.lengthMm), width: cm(box.widthMm), height: cm(box.heightMm) };
}

/** A point's limit in our units. Zero, like none, means no limit. */
export function limitOf(value: number | null | undefined, scale: number): number | null {
  return value ? Math.round(value * scale) : null;
}

export function sideLimits(
  sides: (number | null | undefined)[],
  scale: number,
): [number, number, number] | null {
  const [a, b, c] = sides.map((side) => limitOf(side, scale) ?? 0).toSorted((x, y) => y - x);
  return a && b && c ? [a, b, c] : null;
}

/** Among a carrier's towns of the place's name, the one in its region. A guess would send goods elsewhere. */
export function townInRegion<Town extends { region?: string | null }>(
  towns: Town[],
  place: Place,
): Town | undefined {
  const names = foldName(place.region ?? '')
    .split(',')[0]
    ?.match(/(?<![а-я])(?!респ|област|край|округ|автоном)[а-я]{4,}/g);
  const fitting = towns.filter(
    ({ region }) => names?.some((name) => foldName(region ?? '').includes(name)) ?? true,
  );
  if (fitting.length > 1) throw cannotCarry('Таких населённых пунктов несколько. Выберите свой из подсказок');
  return fitting[0];
}

export const NO_HISTORY: History = { events: [], alerts: [], keptUntil: null };
