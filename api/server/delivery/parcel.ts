import type { CarrierMethod } from '@/api/contract/delivery';
import type { MeasuredBox } from '@/api/contract/shipments';
import { formatMass } from '@/utils/format';
import { sum } from '@/utils/money';
import {
  formatPacking,
  pack,
  sidesOf,
  summarize,
  type Box,
  type Goods,
  type PackedBoxes,
} from '@/utils/packing';
import { CARRIER_LIMITS, type Answer, type CarrierPoint } from './carrier';
import type { ShipmentBox } from './tables';

/** One product of a cart or an order, with its whole quantity. The price is one set's. */
export interface ParcelItem extends Goods {
  sku: string;
  name: string;
  priceKopecks: number;
}

export type Parcel = { kind: 'packed'; packed: PackedBoxes[] } | Exclude<Answer, { kind: 'priced' }>;

export function packFor(method: CarrierMethod, goods: readonly Goods[], boxes: readonly Box[]): Parcel {
  const { piece, maxBoxes } = CARRIER_LIMITS[method];
  const packing = pack(goods, boxes, piece);
  if ('obstacle' in packing) {
    const limit = `${formatMass(piece.maxWeightG)} и ${piece.maxSideMm / 10}\u00a0см`.replace('.', ',');
    return packing.obstacle === 'carrier'
      ? { kind: 'refused', reason: `Одна из деталей превышает предел для места: ${limit}` }
      : { kind: 'no_price', reason: 'Для заказа нужна особая упаковка' };
  }
  const summary = summarize(packing.packed);
  return summary.pieces > maxBoxes
    ? { kind: 'refused', reason: `В заказе ${formatPacking(summary)}, а можно отправить до ${maxBoxes} мест` }
    : { kind: 'packed', packed: packing.packed };
}

function eachBox<One>(packed: readonly PackedBoxes[], describe: (boxes: PackedBoxes) => One): One[] {
  return packed.flatMap((boxes) => Array<One>(boxes.count).fill(describe(boxes)));
}

function measure({ box: { lengthMm, widthMm, heightMm }, weightG }: PackedBoxes): MeasuredBox {
  return { lengthMm, widthMm, heightMm, weightG };
}

export function measuredBoxes(packed: readonly PackedBoxes[]): MeasuredBox[] {
  return eachBox(packed, measure);
}

function listed(item: ParcelItem, pieces: number): ShipmentBox['items'][number] {
  const { sku, name, piecesPerSet, weightG, priceKopecks } = item;
  if (pieces % piecesPerSet === 0) return { sku, name, qty: pieces / piecesPerSet, weightG, priceKopecks };
  return {
    sku,
    name: `${name} (штучно)`,
    qty: pieces,
    weightG: Math.floor(weightG / piecesPerSet),
    priceKopecks: Math.round(priceKopecks / piecesPerSet),
  };
}

export function shipmentBoxes(packed: readonly PackedBoxes[], items: readonly ParcelItem[]): ShipmentBox[] {
  return eachBox(packed, (boxes) => ({
    ...measure(boxes),
    name: boxes.box.name,
    items: boxes.contents.flatMap(({ productId, pieces }) =>
      items.filter((item) => item.productId === productId).map((item) => listed(item, pieces)),
    ),
  }));
}

export function valueOf(items: readonly ParcelItem[]): number {
  return sum(items.map(({ qty, priceKopecks }) => qty * priceKopecks));
}

export function pointTakes(point: CarrierPoint, boxes: readonly MeasuredBox[]): boolean {
  const totalG = sum(boxes.map(({ weightG }) => weightG));
  const takes = (box: MeasuredBox): boolean =>
    box.weightG <= (point.maxBoxWeightG ?? Infinity) &&
    sidesOf(box)
      .sort((a, b) => b - a)
      .every((side, index) => side <= (point.maxSidesMm?.[index] ?? Infinity));
  return (
    totalG > (point.minTotalWeightG ?? 0) &&
    totalG <= (point.maxTotalWeightG ?? Infinity) &&
    boxes.every(takes)
  );
}
