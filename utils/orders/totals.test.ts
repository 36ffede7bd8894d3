import fc from 'fast-check';
import { expect, test } from 'vitest';
import { sum } from '../money';
import { pointsCap } from '../points';
import { totalsOf } from './totals';

test('VAT is the sum of the lines’ VAT, not a share of the total', () => {
  const goods = [7000_00, 3000_00].map((priceKopecks) => ({ priceKopecks, qty: 1 }));
  const totals = totalsOf(goods, { points: 1000, deliveryKopecks: 0, vatRatePercent: 22 });
  expect([totals.totalKopecks, totals.vatKopecks]).toEqual([9000_00, 1622_96]);
});

test('lines add up to the total, and each line’s VAT is within half a kopeck', () => {
  const line = fc.record({
    priceKopecks: fc.integer({ min: 1, max: 1e8 }),
    qty: fc.integer({ min: 1, max: 999 }),
  });
  fc.assert(
    fc.property(
      fc.array(line, { minLength: 1 }),
      fc.nat(100),
      fc.nat(1e7),
      (goods, percent, deliveryKopecks) => {
        const subtotal = sum(goods.map(({ priceKopecks, qty }) => priceKopecks * qty));
        const points = Math.floor((pointsCap(subtotal) * percent) / 100);
        const { lines, totalKopecks } = totalsOf(goods, { points, deliveryKopecks, vatRatePercent: 22 });
        expect(totalKopecks).toBe(subtotal - points * 100 + deliveryKopecks);
        expect(sum(lines.map((one) => one.totalKopecks)) + deliveryKopecks).toBe(totalKopecks);
        for (const one of lines)
          expect(Math.abs(one.vatKopecks * 122 - one.totalKopecks * 22)).toBeLessThanOrEqual(61);
      },
    ),
  );
});
