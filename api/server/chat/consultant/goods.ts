import { isJaw } from '@/api/contract/products';
import { pitchOf } from '@/utils/fit/mounting';
import { availableOf } from '../../catalog/stock';
import type { ProductRow } from '../../catalog/tables';
import type { Shelf } from '../../fitment';
import { judgeFor, oneOfEachShape } from '../../fitment/fitting';
import type { KnownChuck } from '../../fitment/register';
import type { JawType, PartType, Wish } from './request';

const MAX_CARDS = 6;

export const ANYTHING: Wish = {
  wantsJaws: true,
  jawTypes: [],
  subtypes: [],
  parts: ['tnut', 'screw', 'boring_fixture'],
};

function isJawOfKind({ type, subtype, serration }: ProductRow, { jawTypes, subtypes, pitch }: Wish): boolean {
  return (
    (jawTypes.length === 0 || jawTypes.includes(type as JawType)) &&
    (subtypes.length === 0 || type !== 'soft' || (subtype !== null && subtypes.includes(subtype))) &&
    (!pitch || pitchOf(serration) === pitch)
  );
}

function isWished(row: ProductRow, wish: Wish): boolean {
  if (wish.inStockOnly && availableOf(row) === 0) return false;
  if (isJaw(row)) return wish.wantsJaws;
  const isOfLength = row.type !== 'screw' || !wish.screwLengthMm || row.sizes.lengthMm === wish.screwLengthMm;
  return wish.parts.includes(row.type as PartType) && isOfLength;
}

/** The first of each type, then the second of each and so on, with what is in stock ahead of the rest. */
export function pickCards(rows: ProductRow[]): ProductRow[] {
  const inStockFirst = rows.toSorted(
    (one, other) => Math.sign(availableOf(other)) - Math.sign(availableOf(one)),
  );
  const counts = new Map<string, number>();
  const picked = inStockFirst
    .map((row) => ({ row, round: counts.set(row.type, (counts.get(row.type) ?? 0) + 1).get(row.type) ?? 0 }))
    .sort((one, other) => one.round - other.round || Number(isJaw(one.row)) - Number(isJaw(other.row)))
    .slice(0, MAX_CARDS);
  return inStockFirst.filter((row) => picked.some((one) => one.row === row));
}

/** What is wished for, of all that the fit rules pass for this chuck. */
export function findFitting(shelf: Shelf, chuck: KnownChuck, wish: Wish): ProductRow[] {
  const fitting = shelf.forChuck(chuck).fitting().take();
  // The other jaws are left out before a screw is judged, since its length depends on the jaw.
  const candidates = fitting.filter((row) => !isJaw(row) || isJawOfKind(row, wish));
  const judge = judgeFor(chuck, oneOfEachShape(candidates));
  return candidates.filter((row) => isWished(row, wish) && judge(row));
}

export function findArticles({ catalog }: Shelf, words: string[]): ProductRow[] {
  return words.length > 0
    ? catalog.onSale.filter(({ sku }) => words.includes(sku.toLowerCase())).slice(0, MAX_CARDS)
    : [];
}

export function findScrews({ catalog }: Shelf, thread: string, lengthMm: number): ProductRow[] {
  return pickCards(
    catalog.onSale.filter(
      ({ type, bolt, sizes }) => type === 'screw' && bolt === thread && sizes.lengthMm === lengthMm,
    ),
  );
}
