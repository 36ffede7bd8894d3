export type Point = readonly [x: number, y: number];

export type Stroke = 'outline' | 'thin' | 'hidden' | 'axis' | 'hatch' | 'dimension';

/** `paper` hides what lies under it, `marked` is the part that a picture is about. */
export type Fill = 'metal' | 'paper' | 'marked' | 'arrow';

export interface PathShape {
  kind: 'path';
  d: string;
  stroke?: Stroke;
  fill?: Fill;
}

/** Centred on its point. An upright label reads from the bottom up. */
export interface Label {
  kind: 'label';
  text: string;
  at: Point;
  upright: boolean;
}

export type Shape = PathShape | Label;

export interface Box {
  x: number;
  y: number;
  width: number;
  height: number;
}

/** Shapes in the order of painting, with no colours: the screen and the PDF bring their own. */
export interface Drawing {
  box: Box;
  shapes: Shape[];
}

export type Palette = Record<Stroke | Fill | 'label', string>;

export const STROKES: Record<Stroke, { width: number; dashes?: string }> = {
  outline: { width: 1.6 },
  thin: { width: 0.8 },
  hidden: { width: 0.8, dashes: '4 2.5' },
  axis: { width: 0.6, dashes: '10 2.5 1.5 2.5' },
  hatch: { width: 0.6 },
  dimension: { width: 0.7 },
};

export const LABEL_SIZE = 13;
const GLYPH_WIDTH = LABEL_SIZE * 0.62;

export function labelWidth(text: string): number {
  return text.length * GLYPH_WIDTH;
}

export function labelBox({ text, at: [x, y], upright }: Label): Box {
  const [width, height] = upright ? [LABEL_SIZE, labelWidth(text)] : [labelWidth(text), LABEL_SIZE];
  return { x: x - width / 2, y: y - height / 2, width, height };
}

/** Puts text that is anchored at its middle, on its baseline, where the label stands. */
export function labelTransform({ at: [x, y], upright }: Label): string {
  return `translate(${x} ${y}) rotate(${upright ? -90 : 0}) translate(0 ${LABEL_SIZE * 0.36})`;
}

export function viewBox({ box }: Drawing): string {
  return `${box.x} ${box.y} ${box.width} ${box.height}`;
}
