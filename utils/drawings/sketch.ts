import { formatDecimal } from '../format';
import { hatchLines } from './geometry';
import { LABEL_SIZE, labelBox, labelWidth } from './shapes';
import type { Drawing, Fill, Label, Point, Shape, Stroke } from './shapes';

/** A thumbnail has the main view only, with no dimensions. */
export type Detail = 'full' | 'thumbnail';

export interface Dimension {
  from: Point;
  to: Point;
  side: 'above' | 'below' | 'left' | 'right';
  /** The edge of the view that the dimension stands off. By default, the outer of its two points. */
  edge?: number;
  /** Stacked dimensions take rows 1, 2, … */
  row?: number;
  /** A dimension that is not known is left off the drawing. */
  value: number | string | null | undefined;
}

const MARGIN = 5;
const HATCH_GAP = 6;
const AXIS_OVERRUN = 6;
const ROW_HEIGHT = 22;
const ARROW = { length: 7, halfWidth: 1.7 };
const LABEL_LIFT = LABEL_SIZE / 2 + 2;

const rounded = (value: number): number => Math.round(value * 100) / 100;

/**
 * A sheet to draw on. Points are millimetres of the part, y upwards; lettering, arrows and gaps keep their
 * size on the sheet whatever the scale.
 */
export class Sketch {
  readonly isFull: boolean;
  private readonly scale: number;
  private readonly shapes: Shape[] = [];
  private readonly extent: Point[] = [];

  /** Scales a part of `size` millimetres to fit the `room` on the sheet. */
  constructor(size: Point, room: Point, detail: Detail = 'full') {
    this.isFull = detail === 'full';
    const [width, height] = this.isFull ? room : [84, 72];
    this.scale = Math.min(width / size[0], height / size[1]);
  }

  /** The millimetres that take up this length of the sheet. */
  mm(sheetUnits: number): number {
    return sheetUnits / this.scale;
  }

  solid(outline: Point[], fill: Fill = 'metal', stroke: Stroke = 'outline'): void {
    this.path([this.place(outline)], { fill, stroke }, true);
  }

  /** A cut face. Parts that touch are hatched in opposite directions. */
  section(outline: Point[], slope: 1 | -1 = 1, fill: Fill = 'metal'): void {
    const placed = this.place(outline);
    this.path([placed], { fill }, true);
    this.path(hatchLines(placed, HATCH_GAP, -slope), { stroke: 'hatch' });
    this.path([placed], { stroke: 'outline' }, true);
  }

  line(stroke: Stroke, ...points: Point[]): void {
    this.path([this.place(points)], { stroke });
  }

  axis(from: Point, to: Point): void {
    const share = this.mm(AXIS_OVERRUN) / Math.hypot(to[0] - from[0], to[1] - from[1]);
    const [dx, dy] = [(to[0] - from[0]) * share, (to[1] - from[1]) * share];
    this.line('axis', [from[0] - dx, from[1] - dy], [to[0] + dx, to[1] + dy]);
  }

  dimension({ from, to, side, edge, row = 1, value }: Dimension): void {
    if (!this.isFull || value === null || value === undefined) return;
    const text = typeof value === 'number' ? formatDecimal(value) : value;
    const upright = side === 'left' || side === 'right';
    const outwards = side === 'below' || side === 'right' ? 1 : -1;
    // Worked out along and across the dimension line, so that one routine serves both directions.
    const turn = ([a, b]: Point): Point => (upright ? [b, a] : [a, b]);
    const [one, other] = [turn(this.onSheet(from)), turn(this.onSheet(to))];
    const [start, end] = [Math.min(one[0], other[0]), Math.max(one[0], other[0])];
    const outer =
      edge === undefined
        ? outwards * Math.max(outwards * one[1], outwards * other[1])
        : turn(this.onSheet([edge, edge]))[1];
    const across = outer + outwards * (row * ROW_HEIGHT - (outwards < 0 ? 8 : 0));
    const at = (along: number, offset = 0): Point => turn([along, across + offset]);

    const overrun = end - start < 3 * ARROW.length ? ARROW.length + 3 : 0;
    const labelFits = end - start > labelWidth(text) + 2;
    const shelf = labelFits ? overrun : overrun + labelWidth(text) + 4;
    const extensions = [one, other].map((point) => [turn(point), at(point[0], outwards * 3)]);
    this.path([...extensions, [at(start - overrun), at(end + shelf)]], { stroke: 'dimension' });
    const inwards = overrun ? -1 : 1;
    this.arrow(at(start), at(start + inwards));
    this.arrow(at(end), at(end - inwards));
    const middle = labelFits ? (start + end) / 2 : end + shelf - labelWidth(text) / 2;
    this.label(text, at(middle, -LABEL_LIFT), upright);
  }

  /** Text on a shelf, with an arrow to `target`. The shelf starts at `knee` and runs away from the target. */
  note(target: Point, knee: Point, text: string | null | undefined): void {
    if (!this.isFull || !text) return;
    const [tip, bend] = [this.onSheet(target), this.onSheet(knee)];
    const shelf = (bend[0] < tip[0] ? -1 : 1) * (labelWidth(text) + 4);
    this.path([[tip, bend, [bend[0] + shelf, bend[1]]]], { stroke: 'dimension' });
    this.arrow(tip, bend);
    this.label(text, [bend[0] + shelf / 2, bend[1] - LABEL_LIFT], false);
  }

  finish(): Drawing {
    const [xs, ys] = [this.extent.map(([x]) => x), this.extent.map(([, y]) => y)];
    const [x, y] = [Math.floor(Math.min(...xs)) - MARGIN, Math.floor(Math.min(...ys)) - MARGIN];
    const width = Math.ceil(Math.max(...xs)) + MARGIN - x;
    const height = Math.ceil(Math.max(...ys)) + MARGIN - y;
    return { box: { x, y, width, height }, shapes: this.shapes };
  }

  private onSheet([x, y]: Point): Point {
    return [x * this.scale, -y * this.scale];
  }

  private place(points: Point[]): Point[] {
    return points.map((point) => this.onSheet(point));
  }

  private path(lines: Point[][], paint: { stroke?: Stroke; fill?: Fill }, closed = false): void {
    if (lines.length === 0) return;
    this.extent.push(...lines.flat());
    const d = lines.map((line) => `M${line.map((point) => point.map(rounded).join(' ')).join('L')}`).join('');
    this.shapes.push({ kind: 'path', d: closed ? `${d}Z` : d, ...paint });
  }

  private arrow(tip: Point, towards: Point): void {
    const distance = Math.hypot(towards[0] - tip[0], towards[1] - tip[1]);
    const [dx, dy] = [(towards[0] - tip[0]) / distance, (towards[1] - tip[1]) / distance];
    const barb = (offset: number): Point => [
      tip[0] + dx * ARROW.length - dy * offset,
      tip[1] + dy * ARROW.length + dx * offset,
    ];
    this.path([[tip, barb(ARROW.halfWidth), barb(-ARROW.halfWidth)]], { fill: 'arrow' }, true);
  }

  private label(text: string, [x, y]: Point, upright: boolean): void {
    const label: Label = { kind: 'label', text, at: [rounded(x), rounded(y)], upright };
    const box = labelBox(label);
    this.extent.push([box.x, box.y], [box.x + box.width, box.y + box.height]);
    this.shapes.push(label);
  }
}
