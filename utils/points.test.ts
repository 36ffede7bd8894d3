import fc from 'fast-check';
import { expect, test } from 'vitest';
import { cashback, maxPoints, pointsCap, tierFor } from './points';

test.each([
  [0, 'newcomer'],
  [99_999_99, 'newcomer'],
  [100_000_00, 'regular'],
  [999_999_99, 'regular'],
  [1_000_000_00, 'vip'],
])('%i kopecks paid make a %s', (paid, tier) => {
  expect(tierFor(paid).tier).toBe(tier);
});

test('the cap, the balance and the rate each limit the points', () => {
  expect(maxPoints(10_000_00, 5000)).toBe(3000);
  expect(maxPoints(10_000_00, 120)).toBe(120);
  expect(pointsCap(3 * 333_33)).toBe(299);
  expect(cashback(20_000_00, tierFor(100_000_00))).toBe(600);
});

test('the cap is the largest whole number of roubles within 30%', () => {
  fc.assert(
    fc.property(fc.integer({ min: 0, max: 1e12 }), (subtotal) => {
      const cap = pointsCap(subtotal);
      expect(cap * 1000).toBeLessThanOrEqual(subtotal * 3);
      expect((cap + 1) * 1000).toBeGreaterThan(subtotal * 3);
    }),
  );
});
