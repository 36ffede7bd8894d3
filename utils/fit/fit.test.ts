import fc from 'fast-check';
import { expect, test } from 'vitest';
import { fixtureFits, nutFits, screwFits } from './accessories';
import { resolveChuck } from './chuck';
import { fitOf, openQuestions } from './jaws';
import { possibleMountings } from './measuring';
import { FIT_KEYS } from './mounting';

const eightInch = {
  serration: '1.5x60',
  slotMm: 14,
  bolt: 'M12',
  spacingMm: 25,
  jawCount: 3,
  diameterMm: 200,
};
const row = {
  ...eightInch,
  id: 'b208',
  brand: 'Kitagawa',
  model: 'B-208',
  mountKind: 'serrated',
  isConfirmed: true,
};
const jaw = { ...eightInch, listedModelIds: [] };
const chuck = resolveChuck(row, {});

const facts = fc.record(
  Object.fromEntries(FIT_KEYS.map((key) => [key, fc.constantFrom(eightInch[key], eightInch[key], 7, null)])),
);

test('an unlisted jaw fits exactly when all six facts are known and agree', () => {
  fc.assert(
    fc.property(facts, facts, (ofJaw, ofChuck) => {
      const agree = FIT_KEYS.every((key) => ofJaw[key] !== null && ofJaw[key] === ofChuck[key]);
      expect(fitOf({ ...jaw, ...ofJaw }, resolveChuck({ ...row, ...ofChuck }, {})) !== null).toBe(agree);
    }),
    { numRuns: 2000, examples: [[eightInch, eightInch]] },
  );
});

test('only a confirmed row or the shop’s own listing makes a fit confirmed', () => {
  const withBlank = { ...row, slotMm: null };
  expect(fitOf(jaw, chuck)).toBe('confirmed');
  expect(fitOf(jaw, resolveChuck({ ...row, isConfirmed: false }, {}))).toBe('check');
  expect(fitOf(jaw, resolveChuck(withBlank, { slotMm: 14 }))).toBe('check');
  expect(fitOf({ ...jaw, listedModelIds: ['b208'] }, resolveChuck(withBlank, {}))).toBe('confirmed');
});

test('neither a listing nor a measurement overrules the register', () => {
  expect(
    fitOf({ ...jaw, slotMm: 16, listedModelIds: ['b208'] }, resolveChuck(row, { slotMm: 16 })),
  ).toBeNull();
  expect(fitOf(jaw, resolveChuck({ ...row, mountKind: 'solid' }, {}))).toBeNull();
});

test('a chuck with blanks is asked only what tells the mountings apart', () => {
  const stocked = [eightInch, { ...eightInch, slotMm: 17 }, { ...eightInch, diameterMm: 250 }];
  const { options, ask } = openQuestions(resolveChuck({ ...row, slotMm: null, bolt: null }, {}), stocked);
  expect([options.length, ask]).toEqual([2, ['slotMm']]);
});

test('caliper error never confuses metric and inch teeth', () => {
  const options = [eightInch, { ...eightInch, serration: '1/16x90' }];
  fc.assert(
    fc.property(fc.double({ min: -0.3, max: 0.3, noNaN: true }), (error) => {
      expect(
        possibleMountings(options, { twentyTeethMm: 30 + error, slotMm: 14 + error, diameterMm: 210 }),
      ).toEqual([options[0]]);
      expect(possibleMountings(options, { twentyTeethMm: 31.75 + error })).toEqual([options[1]]);
    }),
  );
  expect(possibleMountings(options, { slotMm: 14 })).toHaveLength(2);
});

test('an offered screw ends within 2 mm of the nut’s underside, and never past it', () => {
  const size = fc.integer({ min: 10, max: 20 });
  fc.assert(
    fc.property(size, size, fc.integer({ min: 20, max: 40 }), (floorMm, heightMm, lengthMm) => {
      const gap = floorMm + heightMm - lengthMm;
      const fits = screwFits(
        { bolt: 'M12', sizes: { lengthMm } },
        { bolt: 'M12', sizes: { floorMm } },
        { sizes: { heightMm } },
      );
      expect(fits).toBe(gap >= 0 && gap <= 2);
    }),
  );
  expect(
    screwFits(
      { bolt: 'M12', sizes: { lengthMm: 30 } },
      { bolt: 'M12', sizes: {} },
      { sizes: { heightMm: 30 } },
    ),
  ).toBe(false);
});

test('a nut fits only its own T-slot family', () => {
  const family = fc.constantFrom('B-208', 'N-08', null);
  fc.assert(
    fc.property(family, family, (ofNut, ofChuck) => {
      const fits = nutFits(
        { ...eightInch, slotFamily: ofNut, sizes: { holes: 2 } },
        { ...chuck, slotFamily: ofChuck },
      );
      expect(fits).toBe(ofNut !== null && ofNut === ofChuck);
    }),
  );
});

test('hardened jaws get no boring ring', () => {
  const ring = { sizes: { chuckMinMm: 200, chuckMaxMm: 200, jawCount: 3, pinMm: 18.5 } };
  expect(
    ['soft', 'hardened'].map((type) => fixtureFits(ring, { type, sizes: { counterboreMm: 19 } }, chuck)),
  ).toEqual([true, false]);
});
