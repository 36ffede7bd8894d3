import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { drawAssembly } from './assembly';
import { drawNut, drawScrew } from './fasteners';
import { drawFixture } from './fixture';
import { hatchLines, rectangle } from './geometry';
import { drawJaw } from './jaw';
import type { JawSizes } from './jaw-body';
import { drawMounting } from './mounting';
import { labelBox, type Box, type Drawing } from './shapes';

const labelsOf = (drawing: Drawing) => drawing.shapes.filter((shape) => shape.kind === 'label');
const textsOf = (drawing: Drawing) => labelsOf(drawing).map((label) => label.text);
const overlap = (a: Box, b: Box) =>
  a.x < b.x + b.width && b.x < a.x + a.width && a.y < b.y + b.height && b.y < a.y + a.height;

const times = (min: number, max: number) => fc.integer({ min: min * 10, max: max * 10 }).map((n) => n / 10);

/** Jaws of every size, in the proportions that jaws have to their screws. */
const jaws = fc
  .record({
    shape: fc.constantFrom('block', 'pin', 'stepped', 'sector'),
    joint: fc.constantFrom('serration', 'tongue'),
    bolt: fc.constantFrom(8, 10, 12, 14, 16, 20, 24),
    length: times(6, 13),
    width: times(2.5, 5),
    height: times(2.6, 10),
    spacing: times(1.8, 3.8),
  })
  .map(({ bolt, length, width, height, spacing, ...kind }) => ({
    ...kind,
    jointName: '1,5 × 60°',
    bolt: `M${bolt}`,
    lengthMm: bolt * length,
    widthMm: bolt * width,
    heightMm: bolt * height,
    spacingMm: bolt * spacing,
    slotMm: bolt + 2,
    counterboreMm: bolt * 1.5 + 1,
    floorMm: bolt * 1.5,
  }));

function everyDrawing(jaw: JawSizes & { floorMm: number; slotMm: number }): Drawing[] {
  const nut = {
    thread: jaw.bolt,
    tongueMm: jaw.slotMm,
    heightMm: jaw.floorMm,
    spacingMm: jaw.spacingMm,
    isDouble: true,
  };
  const screw = {
    thread: jaw.bolt,
    lengthMm: jaw.floorMm * 2 - 1.5,
    headMm: jaw.floorMm,
    keyMm: jaw.slotMm - 4,
  };
  return [
    drawJaw(jaw),
    drawMounting(jaw),
    drawNut(nut),
    drawNut({ ...nut, isDouble: false }),
    drawScrew(screw),
    drawFixture({ jawCount: 3, pinMm: jaw.counterboreMm, boreMinMm: 20, boreMaxMm: jaw.lengthMm }),
    drawAssembly({ jaw, nut, screw, clearanceMm: 1.5 }),
  ];
}

describe('drawings', () => {
  it('keep their labels apart at every size', () => {
    fc.assert(
      fc.property(jaws, (jaw) => {
        for (const drawing of everyDrawing(jaw)) {
          const labels = labelsOf(drawing);
          const collisions = labels.flatMap((one, index) =>
            labels.slice(0, index).filter((other) => overlap(labelBox(one), labelBox(other))),
          );
          expect(collisions).toEqual([]);
          expect(JSON.stringify(drawing)).not.toMatch(/NaN|Infinity|undefined|null/);
        }
      }),
    );
  });

  it('dimension only what is known', () => {
    const jaw: JawSizes = { shape: 'block', joint: 'serration', slotMm: 25.5, heightMm: 75 };
    expect(textsOf(drawJaw(jaw))).toEqual(['75', '25,5']);
    expect(textsOf(drawJaw(jaw, 'thumbnail'))).toEqual([]);
  });

  it('put a question mark on each blank of a mounting', () => {
    expect(textsOf(drawMounting({ joint: 'serration', slotMm: 14 }))).toEqual(['14', '?', 'M?', 'зубья ?']);
  });

  it('hatch inside the outline only', () => {
    const ends = hatchLines(rectangle(0, 0, 10, 4), 3, 1).flat();
    expect(ends.length).toBeGreaterThan(4);
    expect(ends.every(([x, y]) => x >= 0 && x <= 10 && y >= 0 && y <= 4)).toBe(true);
  });
});
