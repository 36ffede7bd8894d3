import { and, arrayContains, eq, inArray, or } from 'drizzle-orm';
import { isJaw, JAW_TYPES } from '@/api/contract/products';
import { fixtureFits, nutFits, screwFits } from '@/utils/fit/accessories';
import { fitOf, type Fit, type Jaw } from '@/utils/fit/jaws';
import { isOnSale } from '../catalog/filters';
import { products, type ProductRow } from '../catalog/tables';
import type { Db } from '../platform/database';
import type { KnownChuck } from './register';

export function jawOf(row: ProductRow): Jaw {
  const { serration, slotMm, bolt, spacingMm, diameterMm, piecesPerSet, listedModelIds } = row;
  return { serration, slotMm, bolt, spacingMm, diameterMm, jawCount: piecesPerSet, listedModelIds };
}

/** The products on sale that could fit the chuck. The rules judge them: the query only narrows. */
export function readCandidates(
  db: Db,
  { diameterMm, modelId, slotFamily, bolt }: KnownChuck,
): Promise<ProductRow[]> {
  const couldFit = or(
    eq(products.type, 'boring_fixture'),
    diameterMm ? and(inArray(products.type, JAW_TYPES), eq(products.diameterMm, diameterMm)) : undefined,
    modelId ? arrayContains(products.listedModelIds, [modelId]) : undefined,
    slotFamily ? eq(products.slotFamily, slotFamily) : undefined,
    bolt ? and(eq(products.type, 'screw'), eq(products.bolt, bolt)) : undefined,
  );
  return db.select().from(products).where(and(isOnSale, couldFit)).orderBy(products.position);
}

/** How a product fits a chuck. A screw or fixture does when it suits some fitting jaw among the candidates. */
export function judgeFor(chuck: KnownChuck, candidates: ProductRow[]): (row: ProductRow) => Fit | null {
  const jaws = candidates.filter((row) => isJaw(row) && fitOf(jawOf(row), chuck));
  const nuts = candidates.filter((row) => row.type === 'tnut' && nutFits(row, chuck));
  const asSureAsChuck = chuck.isConfirmed ? 'confirmed' : 'check';
  return (row) => {
    if (isJaw(row)) return fitOf(jawOf(row), chuck);
    if (row.type === 'tnut') return nutFits(row, chuck) ? asSureAsChuck : null;
    const suits = (jaw: ProductRow): boolean =>
      row.type === 'screw' ? nuts.some((nut) => screwFits(row, jaw, nut)) : fixtureFits(row, jaw, chuck);
    return jaws.some(suits) ? asSureAsChuck : null;
  };
}
