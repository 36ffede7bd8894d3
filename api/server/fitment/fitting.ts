import { isJaw } from '@/api/contract/products';
import { fixtureFits, nutFits, screwFits, spansChuck } from '@/utils/fit/accessories';
import { fitOf, type Fit, type Jaw } from '@/utils/fit/jaws';
import type { ProductRow } from '../catalog/tables';
import type { KnownChuck } from './register';

export type Judge = (row: ProductRow) => Fit | null;

export function jawOf(row: ProductRow): Jaw {
  const { serration, slotMm, bolt, spacingMm, diameterMm, piecesPerSet, listedModelIds } = row;
  return { serration, slotMm, bolt, spacingMm, diameterMm, jawCount: piecesPerSet, listedModelIds };
}

/** How a product fits a chuck. A screw or fixture does when it suits some fitting jaw among the candidates. */
export function judgeFor(chuck: KnownChuck, candidates: ProductRow[]): Judge {
  const jaws = candidates.filter((row) => isJaw(row) && fitOf(jawOf(row), chuck));
  const nuts = candidates.filter((row) => row.type === 'tnut' && nutFits(row, chuck));
  const nutOfEachHeight = [...new Map(nuts.map((nut) => [nut.sizes.heightMm, nut])).values()];
  const asSureAsChuck = chuck.isConfirmed ? 'confirmed' : 'check';
  return (row) => {
    if (isJaw(row)) return fitOf(jawOf(row), chuck);
    if (row.type === 'tnut') return nutFits(row, chuck) ? asSureAsChuck : null;
    const suits = (jaw: ProductRow): boolean =>
      row.type === 'screw'
        ? [undefined, ...nutOfEachHeight].some((nut) => screwFits(row, jaw, nut))
        : fixtureFits(row, jaw, chuck);
    return jaws.some(suits) ? asSureAsChuck : null;
  };
}

/** All that `judgeFor` reads of a candidate. */
function shapeOf(row: ProductRow): string {
  const { counterboreMm, floorMm, screwLengthMm, heightMm, holes } = row.sizes;
  const own = isJaw(row) ? [counterboreMm, floorMm, screwLengthMm] : [row.slotFamily, heightMm, holes];
  return [row.type, ...own, ...Object.values(jawOf(row))].join('|');
}

/** One jaw or nut of each shape is enough for a judge, however many articles share it. */
export function oneOfEachShape(rows: readonly ProductRow[]): ProductRow[] {
  const candidates = rows.filter((row) => isJaw(row) || row.type === 'tnut');
  return [...new Map(candidates.map((row) => [shapeOf(row), row])).values()];
}

/** Whether an accessory may belong in a kit for the chuck. The jaw decides the rest. */
export function couldServe(row: ProductRow, chuck: KnownChuck): boolean {
  if (row.type === 'tnut') return nutFits(row, chuck);
  if (row.type === 'screw') return row.bolt === chuck.bolt;
  return row.type === 'boring_fixture' && spansChuck(row.sizes, chuck);
}
