import { formatDecimal } from '../format';
import { arc, polar, rectangle } from './geometry';
import { counterboredHole, drawUnderside, endOutline, jawBody } from './jaw-body';
import type { JawBody, JawSizes } from './jaw-body';
import type { Drawing, Point } from './shapes';
import { Sketch, type Detail } from './sketch';

const ROOM: Point = [250, 150];
const VIEW_GAP = 46;

export function diameterLabel(millimetres: number | null | undefined): string | null {
  return millimetres ? `Ø${formatDecimal(millimetres)}` : null;
}

/** The top of the jaw from its rear to its nose, and its height at the rear hole. */
function topProfile({ shape }: JawSizes, body: JawBody): { points: Point[]; rearTop: number } {
  const { length, height, floor, counterbore, holes } = body;
  const nose: Point[] = [[length, height]];
  if (shape !== 'stepped') return { points: [[0, height], ...nose], rearTop: height };

  const [low, middle] = [Math.max(floor * 0.9, height * 0.42), Math.max((floor + height) / 2, height * 0.71)];
  const [first, second] = [Math.max(0, holes[0] - counterbore * 0.66), (holes[0] + holes[1]) / 2];
  const steps: Point[] = [
    [0, low],
    [first, low],
    [first, middle],
    [second, middle],
    [second, height],
  ];
  const groove = height / 12;
  const grip = Array.from({ length: 9 }, (_, corner): Point => [
    length - (corner % 2) * groove * 0.7,
    height - (corner + 1) * groove,
  ]);
  return { points: [...steps, ...nose, ...grip], rearTop: middle };
}

function drawSection(sketch: Sketch, jaw: JawSizes, body: JawBody): void {
  const { length, height, slotDepth, counterbore, floor, hole, holes } = body;
  const [rear, front] = holes;
  const { points, rearTop } = topProfile(jaw, body);
  drawUnderside(sketch, body, jaw.joint);
  sketch.section([[0, slotDepth], ...points, [length, slotDepth]]);
  for (const [x, top] of [[rear, rearTop] as const, [front, height] as const]) {
    sketch.solid(counterboredHole(body, x, top), 'paper');
    sketch.line('thin', [x - hole / 2, floor], [x + hole / 2, floor]);
    sketch.axis([x, 0], [x, top]);
  }
  if (jaw.shape === 'pin') {
    const x = (front + counterbore / 2 + length) / 2;
    sketch.solid(rectangle(x - hole / 4, height - hole * 0.8, x + hole / 4, height + hole * 0.6), 'marked');
  }

  sketch.dimension({ from: [0, 0], to: [length, 0], side: 'below', row: 2.2, value: jaw.lengthMm });
  sketch.dimension({ from: [rear, 0], to: [front, 0], side: 'below', row: 1.2, value: jaw.spacingMm });
  sketch.dimension({ from: [length, 0], to: [length, height], side: 'right', row: 1.1, value: jaw.heightMm });
  sketch.dimension({ from: [0, 0], to: [rear, floor], side: 'left', value: jaw.floorMm });
  sketch.dimension({
    from: [front - counterbore / 2, height],
    to: [front + counterbore / 2, height],
    side: 'above',
    row: jaw.shape === 'pin' ? 1.7 : 1,
    value: diameterLabel(jaw.counterboreMm),
  });
}

function drawEnd(sketch: Sketch, jaw: JawSizes, body: JawBody): void {
  const { length, width, height, slot } = body;
  const x = length + sketch.mm(VIEW_GAP) + width / 2;
  sketch.solid(endOutline(body, x));
  sketch.line('hidden', ...counterboredHole(body, x, height));
  sketch.axis([x, 0], [x, height]);
  sketch.dimension({
    from: [x - slot / 2, 0],
    to: [x + slot / 2, 0],
    side: 'below',
    row: 1.2,
    value: jaw.slotMm,
  });
  sketch.dimension({
    from: [x - width / 2, height],
    to: [x + width / 2, height],
    side: 'above',
    value: jaw.widthMm,
  });
}

/** A sector from above, its point upwards, with its lower edge at `y`. */
function drawSectorPlan(sketch: Sketch, jaw: JawSizes, body: JawBody, x: number, y: number): void {
  const { length, holes, counterbore, hole } = body;
  const half = Math.min(180 / (jaw.pieces ?? 3), 88);
  const centre: Point = [x, y + length];
  sketch.solid([
    ...arc(centre, length, -90 - half, -90 + half),
    ...arc(centre, length * 0.08, half - 90, -90 - half, 8),
  ]);
  for (const offset of holes) {
    sketch.solid(arc([x, y + offset], counterbore / 2), 'paper');
    sketch.solid(arc([x, y + offset], hole / 2), 'paper', 'thin');
  }
  sketch.axis([x, y], centre);
  const rim = polar(centre, length, -90 + half * 0.55);
  sketch.note(rim, polar(centre, length + sketch.mm(26), -90 + half * 0.55), `${Math.round(half * 2)}°`);
}

export function drawJaw(jaw: JawSizes, detail: Detail = 'full'): Drawing {
  const body = jawBody(jaw);
  const { length, width, height } = body;
  const isSector = jaw.shape === 'sector';
  const chord = length * 1.75;
  if (detail === 'thumbnail') {
    const sketch = new Sketch(isSector ? [chord, length] : [length, height], ROOM, detail);
    if (isSector) drawSectorPlan(sketch, jaw, body, 0, 0);
    else drawSection(sketch, jaw, body);
    return sketch.finish();
  }

  const sketch = new Sketch([length + (isSector ? chord * 0.85 : width), height], ROOM);
  drawSection(sketch, jaw, body);
  if (isSector) drawSectorPlan(sketch, jaw, body, length + sketch.mm(VIEW_GAP) + chord / 2, height - length);
  else drawEnd(sketch, jaw, body);
  return sketch.finish();
}
