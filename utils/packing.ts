import { formatCount, formatMass } from './format';
import { sum } from './money';

export interface Size {
  lengthMm: number;
  widthMm: number;
  heightMm: number;
}

export interface Box extends Size {
  name: string;
  /** The empty box with its padding. */
  tareG: number;
  maxLoadG: number;
}

/** `qty` sets of one product. The size is one piece's, and the mass a whole set's. */
export interface Goods extends Size {
  productId: string;
  qty: number;
  weightG: number;
  piecesPerSet: number;
}

/** What a carrier takes as one piece of cargo. */
export interface PieceLimits {
  maxWeightG: number;
  maxSideMm: number;
  maxSidesSumMm: number;
}

/** `count` boxes that are packed alike. `weightG` is one box's, with its tare. */
export interface PackedBoxes {
  box: Box;
  count: number;
  weightG: number;
  contents: { productId: string; pieces: number }[];
}

export type Packing =
  | { packed: PackedBoxes[] }
  /** One piece of this product is beyond the carrier, or beyond every box that the carrier takes. */
  | { obstacle: 'carrier' | 'boxes'; productId: string };

/** What is never divided between boxes: a set, or one jaw of a set that no box holds. */
interface Unit {
  goods: Goods;
  pieces: number;
  weightG: number;
  /** Worked out once for each box. */
  fills: Map<Box, Fill>;
}

/** How much of a box is taken. `slots` and `volume` are shares of it. */
interface Fill {
  weightG: number;
  slots: number;
  volume: number;
}

interface Load {
  box: Box;
  count: number;
  fill: Fill;
  units: { unit: Unit; count: number }[];
}

const EMPTY: Fill = { weightG: 0, slots: 0, volume: 0 };
// A piece of which a box holds this many drops into the gaps between the larger ones.
const SMALL_FROM_PIECES = 50;
const MIXED_VOLUME_SHARE = 0.8;
// One more box is taken to cost as much as this much freight.
const EXTRA_BOX_COSTS_G = 3000;
const ROUNDING = 1e-9;

const volumeOf = (size: Size): number => size.lengthMm * size.widthMm * size.heightMm;

export function sidesOf(size: Size): number[] {
  return [size.lengthMm, size.widthMm, size.heightMm];
}

function isWithin(size: Size, limits: PieceLimits): boolean {
  return Math.max(...sidesOf(size)) <= limits.maxSideMm && sum(sidesOf(size)) <= limits.maxSidesSumMm;
}

/** How many pieces stand in a box in rows, turned the best way. */
function piecesInRows({ lengthMm: a, widthMm: b, heightMm: c }: Size, box: Size): number {
  const turned = (x: number, y: number, z: number): number =>
    Math.floor(box.lengthMm / x) * Math.floor(box.widthMm / y) * Math.floor(box.heightMm / z);
  return Math.max(
    turned(a, b, c),
    turned(a, c, b),
    turned(b, a, c),
    turned(b, c, a),
    turned(c, a, b),
    turned(c, b, a),
  );
}

function fillOf({ goods, pieces, weightG, fills }: Unit, box: Box): Fill {
  const known = fills.get(box);
  if (known) return known;
  const inRows = piecesInRows(goods, box);
  const isSmall = inRows >= SMALL_FROM_PIECES;
  const loose = volumeOf(goods) / (volumeOf(box) * MIXED_VOLUME_SHARE);
  const fill = {
    weightG,
    slots: isSmall ? 0 : pieces / inRows,
    volume: pieces * (isSmall ? Math.max(loose, 1 / inRows) : Math.min(loose, 1 / inRows)),
  };
  fills.set(box, fill);
  return fill;
}

function times(left: number, needed: number): number {
  return needed === 0 ? Infinity : Math.floor(left / needed + ROUNDING);
}

function roomFor(one: Fill, box: Box, taken: Fill): number {
  return Math.min(
    times(box.maxLoadG - taken.weightG, one.weightG),
    times(1 - taken.slots, one.slots),
    times(1 - taken.volume, one.volume),
  );
}

const capacity = (unit: Unit, box: Box): number => roomFor(fillOf(unit, box), box, EMPTY);

function withUnits(load: Load, unit: Unit, count: number): Load {
  const one = fillOf(unit, load.box);
  const { weightG, slots, volume } = load.fill;
  return {
    ...load,
    fill: {
      weightG: weightG + one.weightG * count,
      slots: slots + one.slots * count,
      volume: volume + one.volume * count,
    },
    units: [...load.units, { unit, count }],
  };
}

/** Puts up to `wanted` units into boxes that are packed alike, which then may differ. */
function topUp(load: Load, unit: Unit, wanted: number): { loads: Load[]; placed: number } {
  const each = roomFor(fillOf(unit, load.box), load.box, load.fill);
  if (each <= 0 || wanted === 0) return { loads: [load], placed: 0 };
  const filled = Math.min(load.count, Math.floor(wanted / each));
  const rest = filled < load.count ? wanted - filled * each : 0;
  const started = rest > 0 ? 1 : 0;
  const loads = [
    { ...withUnits(load, unit, each), count: filled },
    { ...withUnits(load, unit, rest), count: started },
    { ...load, count: load.count - filled - started },
  ];
  return { loads: loads.filter(({ count }) => count > 0), placed: filled * each + rest };
}

function holds(box: Box, units: Load['units']): boolean {
  let load: Load = { box, count: 1, fill: EMPTY, units: [] };
  for (const { unit, count } of units) {
    if (roomFor(fillOf(unit, box), box, load.fill) < count) return false;
    load = withUnits(load, unit, count);
  }
  return true;
}

/**
 * Packs the heaviest goods first into the roomiest box, then moves each load to the smallest box that holds it.
 * Boxes that are packed alike are handled as one, so the work grows with the lines and not with the quantity.
 */
function packInto(boxes: Box[], units: Unit[]): PackedBoxes[] {
  let loads: Load[] = [];
  for (const unit of units) {
    let left = (unit.goods.qty * unit.goods.piecesPerSet) / unit.pieces;
    const box = boxes.reduce((best, other) => (capacity(unit, other) > capacity(unit, best) ? other : best));
    const spare: Load = { box, count: left, fill: EMPTY, units: [] };
    const next: Load[] = [];
    for (const load of [...loads, spare]) {
      const topped = topUp(load, unit, left);
      left -= topped.placed;
      next.push(...topped.loads);
    }
    loads = next.filter((load) => load.units.length > 0);
  }

  return loads.map((load) => {
    const box = boxes.find((smaller) => holds(smaller, load.units)) ?? load.box;
    return {
      box,
      count: load.count,
      weightG: load.fill.weightG + box.tareG,
      contents: load.units.map(({ unit, count }) => ({
        productId: unit.goods.productId,
        pieces: unit.pieces * count,
      })),
    };
  });
}

function costOf(packed: PackedBoxes[]): number {
  return sum(packed.map(({ count, weightG }) => count * (weightG + EXTRA_BOX_COSTS_G)));
}

export function pack(goods: readonly Goods[], shopBoxes: readonly Box[], limits: PieceLimits): Packing {
  const boxes = shopBoxes
    .filter((box) => isWithin(box, limits) && box.tareG < limits.maxWeightG)
    .map((box) => ({ ...box, maxLoadG: Math.min(box.maxLoadG, limits.maxWeightG - box.tareG) }))
    .sort((a, b) => volumeOf(a) - volumeOf(b));

  const units: Unit[] = [];
  for (const one of goods) {
    const set = { goods: one, pieces: one.piecesPerSet, weightG: one.weightG, fills: new Map() };
    const piece = {
      goods: one,
      pieces: 1,
      weightG: Math.ceil(one.weightG / one.piecesPerSet),
      fills: new Map(),
    };
    const unit = [set, piece].find((candidate) => boxes.some((box) => capacity(candidate, box) > 0));
    if (!unit) {
      const isBeyondCarrier = piece.weightG >= limits.maxWeightG || !isWithin(one, limits);
      return { obstacle: isBeyondCarrier ? 'carrier' : 'boxes', productId: one.productId };
    }
    units.push(unit);
  }

  units.sort((a, b) => b.weightG - a.weightG);
  let packed = packInto(boxes, units);
  // Two cartons can be lighter than one crate.
  for (let kept = boxes.length - 1; kept > 0; kept -= 1) {
    const smaller = boxes.slice(0, kept);
    if (!units.every((unit) => smaller.some((box) => capacity(unit, box) > 0))) break;
    const repacked = packInto(smaller, units);
    if (costOf(repacked) > costOf(packed)) break;
    packed = repacked;
  }
  return { packed };
}

export function summarize(packed: readonly { count: number; weightG: number }[]): {
  pieces: number;
  weightG: number;
} {
  return {
    pieces: sum(packed.map(({ count }) => count)),
    weightG: sum(packed.map(({ count, weightG }) => count * weightG)),
  };
}

/** «2 места, 31 кг». */
export function formatPacking({ pieces, weightG }: { pieces: number; weightG: number }): string {
  return `${formatCount(pieces, ['место', 'места', 'мест'])}, ${formatMass(weightG)}`;
}
