/** A Moscow calendar day, `2027-01-11`. */
export type Day = string;

export const MINUTE_MS = 60_000;
export const HOUR_MS = 60 * MINUTE_MS;
export const DAY_MS = 24 * HOUR_MS;

// Moscow keeps UTC+3 all year, so no time-zone database is needed on the phone.
const OFFSET_MS = 3 * HOUR_MS;

const MONTHS = 'января февраля марта апреля мая июня июля августа сентября октября ноября декабря'.split(' ');

function wallClock(moment: Date | string): string {
  return new Date(new Date(moment).getTime() + OFFSET_MS).toISOString();
}

export function moscowDay(moment: Date | string): Day {
  return wallClock(moment).slice(0, 10);
}

export function moscowHour(moment: Date): number {
  return Number(wallClock(moment).slice(11, 13));
}

/** The moment at which Moscow's clocks show this hour of this day. */
export function moscowMoment(day: Day, hour = 0): Date {
  return new Date(Date.parse(day) + hour * HOUR_MS - OFFSET_MS);
}

export function addDays(day: Day, count: number): Day {
  return new Date(Date.parse(day) + count * DAY_MS).toISOString().slice(0, 10);
}

/** «11 января». */
export function formatDayAndMonth(day: Day): string {
  return `${Number(day.slice(8, 10))}\u00a0${MONTHS[Number(day.slice(5, 7)) - 1]}`;
}

/** «11 января 2027 г.». */
export function formatDay(day: Day): string {
  return `${formatDayAndMonth(day)} ${day.slice(0, 4)}\u00a0г.`;
}

/** «11 января, 09:30», Moscow time. */
export function formatMoment(moment: Date | string): string {
  return `${formatDayAndMonth(moscowDay(moment))}, ${wallClock(moment).slice(11, 16)}`;
}

/** A day as people type it: «11.01.2027», «11/1/27» or `2027-01-11`. Null when there is no such day. */
export function parseDay(typed: string): Day | null {
  const day = typed
    .trim()
    .replace(
      /^(\d{1,2})[./-](\d{1,2})[./-](\d{2}|\d{4})$/,
      (_match, date: string, month: string, year: string) =>
        `${year.padStart(4, '20')}-${month.padStart(2, '0')}-${date.padStart(2, '0')}`,
    );
  return /^\d{4}-\d{2}-\d{2}$/.test(day) && !Number.isNaN(Date.parse(day)) && addDays(day, 0) === day
    ? day
    : null;
}
