import { formatDecimal } from '../format';
import { arc, polar } from './geometry';
import { diameterLabel } from './jaw';
import type { Drawing, Point } from './shapes';
import { Sketch, type Detail } from './sketch';

export interface FixtureSizes {
  jawCount?: number | null;
  pinMm?: number | null;
  boreMinMm?: number | null;
  boreMaxMm?: number | null;
}

const CENTRE: Point = [0, 0];
// The ring is drawn in parts of its radius: only its pins and the bores that it allows are known.
const RING = { outer: 100, inner: 58, pins: 79, pin: 7.5, slotDegrees: 24 };

/** A boring ring from its face, with a slot and a pin for each jaw. */
export function drawFixture(fixture: FixtureSizes, detail: Detail = 'full'): Drawing {
  const { outer, inner, pins, pin, slotDegrees } = RING;
  const { jawCount, pinMm, boreMinMm, boreMaxMm } = fixture;
  const sketch = new Sketch([2 * outer, 2 * outer], [170, 170], detail);
  sketch.solid(arc(CENTRE, outer));
  sketch.solid(arc(CENTRE, inner), 'paper');

  const count = jawCount ?? 3;
  for (let jaw = 0; jaw < count; jaw += 1) {
    const angle = 30 + (360 * jaw) / count;
    const [from, to] = [angle - slotDegrees, angle + slotDegrees];
    const slot = [
      ...arc(CENTRE, pins + pin, from, to, 12),
      ...arc(polar(CENTRE, pins, to), pin, to, to + 180, 8),
      ...arc(CENTRE, pins - pin, to, from, 12),
      ...arc(polar(CENTRE, pins, from), pin, from + 180, from + 360, 8),
    ];
    sketch.solid(slot, 'paper', 'thin');
    sketch.solid(arc(polar(CENTRE, pins, angle), pin * 1.5), 'marked');
  }
  sketch.axis([-outer, 0], [outer, 0]);
  sketch.axis([0, -outer], [0, outer]);
  if (!sketch.isFull) return sketch.finish();

  const pinSize = diameterLabel(pinMm);
  sketch.note(
    polar(CENTRE, pins + pin * 1.5, 30),
    polar(CENTRE, outer * 1.25, 30),
    pinSize && `штифт ${pinSize}`,
  );
  if (boreMinMm && boreMaxMm) {
    const bore = inner * 0.72;
    const range = `расточка ${diameterLabel(boreMinMm)}–${formatDecimal(boreMaxMm)}`;
    sketch.line('hidden', ...arc(CENTRE, bore));
    sketch.note(polar(CENTRE, bore, -50), polar(CENTRE, outer * 1.22, -50), range);
  }
  return sketch.finish();
}
