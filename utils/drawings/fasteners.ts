import { arc, mirrored, polar, rectangle } from './geometry';
import { threadDiameter } from './jaw-body';
import { diameterLabel } from './jaw';
import type { Drawing, Point } from './shapes';
import { Sketch, type Detail } from './sketch';

type Known = number | null | undefined;

export interface NutSizes {
  thread?: string | null;
  tongueMm?: Known;
  heightMm?: Known;
  spacingMm?: Known;
  isDouble: boolean;
}

export interface ScrewSizes {
  thread?: string | null;
  lengthMm?: Known;
  headMm?: Known;
  keyMm?: Known;
}

const MINOR_DIAMETER = 0.82;
const FOOT_HEIGHT = 0.42;

/** A T-nut seen from its end, its underside at `y`. */
export function nutOutline(axisX: number, y: number, tongue: number, height: number): Point[] {
  const [foot, shoulder] = [tongue * 0.74, y + height * FOOT_HEIGHT];
  return mirrored(axisX, [
    [foot, y],
    [foot, shoulder],
    [tongue / 2, shoulder],
    [tongue / 2, y + height],
  ]);
}

export function drawNut(nut: NutSizes, detail: Detail = 'full'): Drawing {
  const bolt = threadDiameter(nut.thread);
  const tongue = Math.max(nut.tongueMm ?? 0, bolt * 1.15);
  const height = nut.heightMm ?? bolt * 1.7;
  const spacing = nut.isDouble ? (nut.spacingMm ?? bolt * 2.1) : 0;
  const length = spacing + bolt * 1.8;
  const [first, last] = [bolt * 0.9, bolt * 0.9 + spacing];
  const sketch = new Sketch([length + tongue * (detail === 'full' ? 1.5 : 1.9), height], [220, 110], detail);

  sketch.section(rectangle(0, 0, length, height));
  for (const x of new Set([first, last])) {
    sketch.solid(rectangle(x - bolt / 2, 0, x + bolt / 2, height), 'metal', 'thin');
    const bore = (bolt * MINOR_DIAMETER) / 2;
    sketch.solid(rectangle(x - bore, 0, x + bore, height), 'paper');
    sketch.axis([x, 0], [x, height]);
  }
  const end = length + sketch.mm(sketch.isFull ? 34 : 6) + tongue * 0.74;
  sketch.solid(nutOutline(end, 0, tongue, height));
  sketch.axis([end, 0], [end, height]);

  const across = (x: number, size: number): { from: Point; to: Point } => ({
    from: [x - size / 2, height],
    to: [x + size / 2, height],
  });
  sketch.dimension({ ...across(first, bolt), side: 'above', row: 1.1, value: nut.thread });
  sketch.dimension({ ...across(end, tongue), side: 'above', row: 1.1, value: nut.tongueMm });
  sketch.dimension({ from: [0, 0], to: [0, height], side: 'left', value: nut.heightMm });
  if (nut.isDouble)
    sketch.dimension({ from: [first, 0], to: [last, 0], side: 'below', row: 1.1, value: nut.spacingMm });
  return sketch.finish();
}

/** Draws a socket screw from the side. `place` turns (across the axis, from under the head to the tip) into a point. */
export function drawScrewBody(sketch: Sketch, screw: ScrewSizes, place: (point: Point) => Point): void {
  const bolt = threadDiameter(screw.thread);
  const length = screw.lengthMm ?? bolt * 2.5;
  const [head, socket] = [(screw.headMm ?? bolt * 1.5) / 2, (screw.keyMm ?? bolt * 0.83) / 2];
  const [major, minor, chamfer] = [bolt / 2, (bolt * MINOR_DIAMETER) / 2, bolt * 0.09];
  const threadStart = Math.max(bolt * 0.2, length - 2 * bolt - 12);
  const symmetric = (...half: Point[]): Point[] => mirrored(0, half).map(place);

  sketch.solid(symmetric([major, 0], [major, length - chamfer], [minor, length]), 'marked');
  sketch.solid(symmetric([head - chamfer, -bolt], [head, chamfer - bolt], [head, 0]), 'marked');
  sketch.line('hidden', ...symmetric([socket, -bolt], [socket, -bolt * 0.45]));
  sketch.line('thin', ...symmetric([minor, length], [minor, threadStart], [major, threadStart]));
  sketch.axis(place([0, -bolt]), place([0, length]));
}

export function drawScrew(screw: ScrewSizes, detail: Detail = 'full'): Drawing {
  const bolt = threadDiameter(screw.thread);
  const length = screw.lengthMm ?? bolt * 2.5;
  const [head, key] = [screw.headMm ?? bolt * 1.5, screw.keyMm ?? bolt * 0.83];
  const sketch = new Sketch([bolt + length + (detail === 'full' ? head : 0), head], [230, 84], detail);
  drawScrewBody(sketch, screw, ([across, along]) => [along, across]);
  if (!sketch.isFull) return sketch.finish();

  const centre: Point = [-bolt - sketch.mm(42) - head / 2, 0];
  sketch.solid(arc(centre, head / 2), 'marked');
  sketch.solid(arc(centre, key / Math.sqrt(3), 30, 390, 6), 'paper');
  for (const angle of [0, 90])
    sketch.axis(polar(centre, head / 2, angle), polar(centre, head / 2, angle + 180));

  const edge = -head / 2;
  sketch.dimension({ from: [0, edge], to: [length, -bolt / 2], side: 'below', value: screw.lengthMm });
  sketch.dimension({
    from: [length, -bolt / 2],
    to: [length, bolt / 2],
    side: 'right',
    row: 1.1,
    value: screw.thread,
  });
  sketch.dimension({
    from: [-bolt, edge],
    to: [-bolt, -edge],
    side: 'left',
    value: diameterLabel(screw.headMm),
  });
  sketch.dimension({
    from: [centre[0] - key / 2, 0],
    to: [centre[0] + key / 2, 0],
    side: 'below',
    edge,
    row: 1.1,
    value: screw.keyMm ? `S${screw.keyMm}` : null,
  });
  return sketch.finish();
}
