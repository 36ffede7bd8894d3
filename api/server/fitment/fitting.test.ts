import fc from 'fast-check';
import { expect, it } from 'vitest';
import { judgeFor, oneOfEachShape } from './fitting';

const oneOf = fc.constantFrom;
/** Nearly always the first value, so that many parts fit and differ in a single size. */
const mostly = (usual, other) => oneOf(usual, usual, usual, usual, usual, other);
const mounting = {
  serration: oneOf('1.5x60', 'tongue_groove'),
  slotMm: mostly(14, 16),
  bolt: mostly('M12', null),
  spacingMm: mostly(25, 30),
  diameterMm: mostly(200, 250),
  slotFamily: mostly('A', 'B'),
};
const part = fc.record({
  ...mounting,
  type: oneOf('soft', 'soft', 'hardened', 'tnut', 'screw', 'boring_fixture'),
  piecesPerSet: mostly(3, 4),
  listedModelIds: mostly([], ['model']),
  sizes: fc.record({
    floorMm: oneOf(10, 15),
    heightMm: oneOf(20, 25),
    lengthMm: oneOf(30, 35, 40),
    screwLengthMm: oneOf(30, 35),
    counterboreMm: oneOf(19, 23),
    pinMm: oneOf(18.5, 22.5),
    holes: oneOf(1, 2),
    chuckMinMm: oneOf(200),
    chuckMaxMm: oneOf(250),
    jawCount: oneOf(3),
  }),
});
const chuck = fc.record({
  ...mounting,
  modelId: oneOf('model'),
  jawCount: oneOf(3),
  isConfirmed: fc.boolean(),
});

it('judges by one product of each shape exactly as by all of them', () => {
  fc.assert(
    fc.property(chuck, fc.array(part, { minLength: 30, maxLength: 80 }), (known: any, rows: any[]) => {
      expect(rows.map(judgeFor(known, oneOfEachShape(rows)))).toEqual(rows.map(judgeFor(known, rows)));
    }),
    { numRuns: 500 },
  );
});
