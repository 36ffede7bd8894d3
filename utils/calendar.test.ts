import fc from 'fast-check';
import { expect, test } from 'vitest';
import { addWorkingDays, afterQuietHours, CALENDAR_2027, isWorkingDay, isWorkingTime } from './calendar';
import { addDays, HOUR_MS, moscowHour, parseDay } from './moscow-time';

const moscow = (wallClock) => new Date(`${wallClock}:00+03:00`);

test('2027 has 247 working days, and the first is 11 January', () => {
  const year = Array.from({ length: 365 }, (_, index) => addDays('2027-01-01', index));
  const working = year.filter((day) => isWorkingDay(day, CALENDAR_2027));
  expect([working.length, working[0]]).toEqual([247, '2027-01-11']);
});

test.each([
  ['2027-01-06', 0, '2027-01-11'],
  ['2027-01-06', 5, '2027-01-15'],
  ['2027-02-19', 1, '2027-02-20'],
  ['2027-02-19', 2, '2027-02-24'],
])('%s plus %i working days is %s', (from, count, day) => {
  expect(addWorkingDays(from, count, CALENDAR_2027)).toBe(day);
});

test.each([
  ['2027-01-11T08:59', false],
  ['2027-01-11T09:00', true],
  ['2027-01-11T17:59', true],
  ['2027-01-11T18:00', false],
  ['2027-01-08T12:00', false],
  ['2027-02-20T16:59', true],
  ['2027-02-20T17:00', false],
])('at %s the shop is open: %s', (wallClock, isOpen) => {
  expect(isWorkingTime(moscow(wallClock), CALENDAR_2027)).toBe(isOpen);
});

test('a push waits only in quiet hours, and only until the next 09:00', () => {
  expect(afterQuietHours(moscow('2027-01-11T20:00'))).toEqual(moscow('2027-01-12T09:00'));
  fc.assert(
    fc.property(fc.date({ min: new Date('2026'), max: new Date('2030'), noInvalidDate: true }), (due) => {
      const sent = afterQuietHours(due);
      const isQuiet = moscowHour(due) >= 20 || moscowHour(due) < 9;
      expect(sent > due).toBe(isQuiet);
      expect(sent - due).toBeLessThanOrEqual(13 * HOUR_MS);
      expect(moscowHour(sent)).toBe(isQuiet ? 9 : moscowHour(due));
    }),
  );
});

test('a day reads as people type it', () => {
  expect(['11.01.2027', '11/1/27', ' 2027-01-11'].map(parseDay)).toEqual(Array(3).fill('2027-01-11'));
  expect(['30.02.2027', '11.13.2027', 'завтра'].map(parseDay)).toEqual([null, null, null]);
});
