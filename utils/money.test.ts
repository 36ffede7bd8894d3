import fc from 'fast-check';
import { expect, test } from 'vitest';
import { formatAmount, formatMoney, includedVat, parseMoney, spread, sum } from './money';

const amount = fc.integer({ min: 0, max: 999_999_999_999 });

test('sums print the Russian way', () => {
  expect(formatMoney(1_245_000)).toBe('12\u00a0450\u00a0₽');
  expect(formatMoney(70_099)).toBe('700,99\u00a0₽');
  expect(formatAmount(-5)).toBe('−0,05');
});

test('a printed sum reads back', () => {
  fc.assert(fc.property(amount, (kopecks) => parseMoney(formatMoney(kopecks)) === kopecks));
});

test.each([
  ['1234.5', 123_450],
  ['1 234,50 руб.', 123_450],
  ['1,234', null],
  ['-5', null],
  ['', null],
])('«%s» reads as %s', (typed, kopecks) => {
  expect(parseMoney(typed)).toBe(kopecks);
});

test('VAT is rounded half up on each sum', () => {
  expect([630_000, 270_000].map((gross) => includedVat(gross, 22))).toEqual([113_607, 48_689]);
  expect(includedVat(3, 20)).toBe(1);
  expect(includedVat(100, 0)).toBe(0);
});

test('299 roubles over three lines of 333,33', () => {
  expect(spread(29_900, [33_333, 33_333, 33_333])).toEqual([9967, 9967, 9966]);
});

test('shares add up, and none exceeds its line', () => {
  fc.assert(
    fc.property(fc.array(amount, { minLength: 1 }), fc.nat(100), (weights, percent) => {
      const discount = Math.floor((sum(weights) / 100) * percent);
      const shares = spread(discount, weights);
      expect(sum(shares)).toBe(discount);
      shares.forEach((share, index) => expect(share).toBeLessThanOrEqual(weights[index]));
    }),
  );
});
