import { addDays, moscowDay, moscowHour, moscowMoment, type Day } from './moscow-time';

/** Where the production calendar departs from a Monday-to-Friday week. */
export interface Calendar {
  daysOff: Day[];
  workingWeekends: Day[];
  /** Days that end an hour early. */
  shortDays: Day[];
}

const OPENING_HOUR = 9;
const CLOSING_HOUR = 18;
const QUIET_FROM_HOUR = 20;
const QUIET_UNTIL_HOUR = 9;

export function isWorkingDay(day: Day, calendar: Calendar): boolean {
  if (calendar.workingWeekends.includes(day)) return true;
  const weekday = new Date(day).getUTCDay();
  return weekday !== 0 && weekday !== 6 && !calendar.daysOff.includes(day);
}

/** The day on which `count` working days have passed. With 0, the first working day from `day` on. */
export function addWorkingDays(day: Day, count: number, calendar: Calendar): Day {
  let reached = day;
  let left = count;
  while (left > 0 || !isWorkingDay(reached, calendar)) {
    reached = addDays(reached, 1);
    if (isWorkingDay(reached, calendar)) left -= 1;
  }
  return reached;
}

/** `moment` itself during working hours, and otherwise the next opening. */
export function nextWorkingMoment(moment: Date, calendar: Calendar): Date {
  const today = moscowDay(moment);
  const closingHour = calendar.shortDays.includes(today) ? CLOSING_HOUR - 1 : CLOSING_HOUR;
  const firstCandidate = moscowHour(moment) < closingHour ? today : addDays(today, 1);
  const opening = moscowMoment(addWorkingDays(firstCandidate, 0, calendar), OPENING_HOUR);
  return opening > moment ? opening : moment;
}

export function isWorkingTime(moment: Date, calendar: Calendar): boolean {
  return nextWorkingMoment(moment, calendar) <= moment;
}

/** When a push that is due at `moment` may go out: quiet hours hold it until 09:00. */
export function afterQuietHours(moment: Date): Date {
  const hour = moscowHour(moment);
  if (hour >= QUIET_UNTIL_HOUR && hour < QUIET_FROM_HOUR) return moment;
  return moscowMoment(addDays(moscowDay(moment), hour < QUIET_UNTIL_HOUR ? 0 : 1), QUIET_UNTIL_HOUR);
}

/** When today's quiet hours begin. */
export function quietHoursStart(moment: Date): Date {
  return moscowMoment(moscowDay(moment), QUIET_FROM_HOUR);
}

const in2027 = (days: string): Day[] => days.split(' ').map((day) => `2027-${day}`);

/** Government decree 1187 of 2026, known second-hand. A manager adds later years in the back office. */
export const CALENDAR_2027: Calendar = {
  daysOff: in2027(
    '01-01 01-04 01-05 01-06 01-07 01-08 02-22 02-23 03-08 05-03 05-10 06-14 11-04 11-05 12-31',
  ),
  workingWeekends: in2027('02-20'),
  shortDays: in2027('02-20 04-30 06-11 11-03'),
};
