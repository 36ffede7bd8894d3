import { mirrored, rectangle, teeth } from './geometry';
import type { Point } from './shapes';
import type { Sketch } from './sketch';

type Known = number | null | undefined;

export interface JawSizes {
  shape: 'block' | 'pin' | 'stepped' | 'sector';
  joint: 'serration' | 'tongue';
  /** The serration as people name it: «1,5 × 60°». */
  jointName?: string | null;
  lengthMm?: Known;
  widthMm?: Known;
  heightMm?: Known;
  slotMm?: Known;
  spacingMm?: Known;
  bolt?: string | null;
  counterboreMm?: Known;
  /** From the jaw's underside to where the screw's head sits. */
  floorMm?: Known;
  pieces?: Known;
}

/** Every size that the outline needs. Usual proportions stand in for unknown ones, which get no dimension. */
export interface JawBody {
  length: number;
  width: number;
  height: number;
  slot: number;
  slotDepth: number;
  hole: number;
  counterbore: number;
  floor: number;
  holes: [rear: number, front: number];
}

export function threadDiameter(thread: string | null | undefined): number {
  return Number(/\d+/.exec(thread ?? '')?.[0] ?? 12);
}

export function jawBody(jaw: JawSizes): JawBody {
  const bolt = threadDiameter(jaw.bolt);
  const spacing = jaw.spacingMm ?? bolt * 2.1;
  const length = Math.max(jaw.lengthMm ?? spacing * 3.6, spacing * 1.5);
  const height = jaw.heightMm ?? bolt * 3.2;
  const slot = jaw.slotMm ?? bolt * 1.2;
  const floor = Math.min(jaw.floorMm ?? bolt * 1.6, height * 0.9);
  const rear = (length - spacing) * (jaw.shape === 'stepped' ? 0.38 : 0.32);
  return {
    length,
    height,
    slot,
    floor,
    width: Math.max(jaw.widthMm ?? bolt * 2.9, slot * 1.2),
    slotDepth: Math.min(bolt * 0.42, floor / 2),
    hole: Math.min(bolt * 1.08, slot),
    counterbore: Math.min(jaw.counterboreMm ?? bolt * 1.58, spacing * 0.92),
    holes: [rear, rear + spacing],
  };
}

/** A counterbored hole in section, from the ceiling of the slot up to `top`. */
export function counterboredHole(body: JawBody, axisX: number, top: number): Point[] {
  const { hole, counterbore, floor, slotDepth } = body;
  return mirrored(axisX, [
    [hole / 2, slotDepth],
    [hole / 2, floor],
    [counterbore / 2, floor],
    [counterbore / 2, top],
  ]);
}

/** The jaw seen from its end, slot downwards. */
export function endOutline({ slot, slotDepth, width, height }: JawBody, axisX: number): Point[] {
  return mirrored(axisX, [
    [slot / 2, slotDepth],
    [slot / 2, 0],
    [width / 2, 0],
    [width / 2, height],
  ]);
}

/** The wall of the slot that shows behind a lengthwise cut: toothed, or with a cross tongue. */
export function drawUnderside(sketch: Sketch, body: JawBody, joint: JawSizes['joint']): void {
  const { length, slotDepth, holes, hole } = body;
  if (joint === 'serration') {
    // Real teeth would blur into a line at this scale.
    const edge = teeth(0, length, sketch.mm(1), sketch.mm(5), sketch.mm(3.5));
    sketch.solid([[0, slotDepth], ...edge, [length, slotDepth]], 'metal', 'thin');
    return;
  }
  const middle = (holes[0] + holes[1]) / 2;
  sketch.solid(rectangle(0, 0, length, slotDepth));
  sketch.solid(rectangle(middle - hole / 2, -slotDepth * 0.7, middle + hole / 2, 0));
}
