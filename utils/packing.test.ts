import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { sum } from './money';
import { formatPacking, pack, sidesOf, summarize, type Box, type Goods, type PieceLimits } from './packing';

const BOXES: Box[] = [
  { name: 'small', lengthMm: 200, widthMm: 150, heightMm: 100, tareG: 200, maxLoadG: 8000 },
  { name: 'large', lengthMm: 400, widthMm: 270, heightMm: 180, tareG: 800, maxLoadG: 29_000 },
  { name: 'crate', lengthMm: 600, widthMm: 400, heightMm: 300, tareG: 6000, maxLoadG: 70_000 },
];
const POST: PieceLimits = { maxWeightG: 20_000, maxSideMm: 600, maxSidesSumMm: 1400 };
const FREIGHT: PieceLimits = { maxWeightG: 99_000, maxSideMm: 2900, maxSidesSumMm: 9000 };

function jaws(weightG: number, qty = 1, more: Partial<Goods> = {}): Goods {
  return {
    productId: 'jaws',
    qty,
    weightG,
    piecesPerSet: 3,
    lengthMm: 95,
    widthMm: 35,
    heightMm: 38,
    ...more,
  };
}

function packed(goods: Goods[], limits: PieceLimits) {
  const packing = pack(goods, BOXES, limits);
  if (!('packed' in packing)) throw new Error(`Not packed: ${packing.obstacle}`);
  return packing.packed;
}

describe('packing', () => {
  it('puts twenty light units into one small box, and counts the box', () => {
    const nuts = jaws(120, 20, { piecesPerSet: 1, lengthMm: 46, widthMm: 20, heightMm: 20 });
    expect(packed([nuts], POST)).toMatchObject([{ box: { name: 'small' }, count: 1, weightG: 2600 }]);
  });

  it('keeps sets whole even where splitting them would save a box', () => {
    expect(packed([jaws(12_000, 3)], POST)).toMatchObject([{ count: 3, contents: [{ pieces: 3 }] }]);
  });

  it('splits a set that is over the carrier’s limit into single jaws', () => {
    expect(packed([jaws(27_000)], POST).map(({ contents }) => contents[0]?.pieces)).toEqual([2, 1]);
    expect(packed([jaws(27_000)], FREIGHT)).toHaveLength(1);
  });

  it('takes two cartons before a heavier crate, and crates for a large order', () => {
    expect(summarize(packed([jaws(10_000, 3)], FREIGHT))).toEqual({ pieces: 2, weightG: 31_600 });
    expect(packed([jaws(10_000, 70)], FREIGHT)).toMatchObject([{ box: { name: 'crate' }, count: 10 }]);
  });

  it('drops screws into the box of a bulky fixture', () => {
    const fixture = jaws(9000, 1, { piecesPerSet: 1, lengthMm: 260, widthMm: 260, heightMm: 100 });
    const screws = jaws(40, 6, {
      productId: 'screw',
      piecesPerSet: 1,
      lengthMm: 42,
      widthMm: 18,
      heightMm: 18,
    });
    expect(summarize(packed([screws, fixture], POST)).pieces).toBe(1);
  });

  it('tells the carrier’s limit from the lack of a box', () => {
    expect(pack([jaws(63_000)], BOXES, POST)).toEqual({ obstacle: 'carrier', productId: 'jaws' });
    expect(pack([jaws(240_000)], BOXES, FREIGHT)).toEqual({ obstacle: 'boxes', productId: 'jaws' });
    expect(pack([jaws(1000)], [], FREIGHT)).toEqual({ obstacle: 'boxes', productId: 'jaws' });
  });

  it('reads as people say it', () => {
    expect(formatPacking({ pieces: 2, weightG: 31_000 })).toBe('2\u00a0места, 31\u00a0кг');
  });

  const side = fc.integer({ min: 5, max: 280 });
  const carts = fc
    .array(
      fc.record({
        qty: fc.integer({ min: 1, max: 999 }),
        weightG: fc.integer({ min: 1, max: 13_000 }),
        piecesPerSet: fc.constantFrom(1, 2, 3, 4),
        lengthMm: side,
        widthMm: side,
        heightMm: side,
      }),
      { minLength: 1, maxLength: 20 },
    )
    .map((lines) => lines.map((line, index): Goods => ({ ...line, productId: String(index) })));
  const carriers = fc.constantFrom(POST, FREIGHT);

  it('packs every piece once, and loses no mass', () => {
    fc.assert(
      fc.property(carts, carriers, (cart, limits) => {
        const boxes = packed(cart, limits);
        for (const { productId, qty, piecesPerSet } of cart) {
          const pieces = boxes.flatMap(({ count, contents }) =>
            contents.filter((part) => part.productId === productId).map((part) => part.pieces * count),
          );
          expect(sum(pieces)).toBe(qty * piecesPerSet);
        }
        const net = summarize(boxes).weightG - sum(boxes.map(({ box, count }) => box.tareG * count));
        const extra = net - sum(cart.map(({ qty, weightG }) => qty * weightG));
        expect(extra).toBeGreaterThanOrEqual(0);
        expect(extra).toBeLessThan(sum(cart.map(({ qty, piecesPerSet }) => qty * piecesPerSet)));
      }),
    );
  });

  it('overloads and overfills no box, and breaks no limit of the carrier', () => {
    const volume = (size: Goods | Box) => size.lengthMm * size.widthMm * size.heightMm;
    fc.assert(
      fc.property(carts, carriers, (cart, limits) => {
        for (const { box, weightG, contents } of packed(cart, limits)) {
          expect(weightG).toBeLessThanOrEqual(Math.min(limits.maxWeightG, box.maxLoadG + box.tareG));
          expect(sum(sidesOf(box))).toBeLessThanOrEqual(limits.maxSidesSumMm);
          const taken = contents.map(({ productId, pieces }) => volume(cart[Number(productId)]!) * pieces);
          expect(sum(taken)).toBeLessThanOrEqual(volume(box));
          expect(Math.min(...contents.map(({ pieces }) => pieces))).toBeGreaterThan(0);
        }
      }),
    );
  });
});
