import { and, arrayContains, between, eq, or, sql, type SQL } from 'drizzle-orm';
import { isJaw } from '@/api/contract/products';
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

function readOnSale(db: Db, ...anyOf: (SQL | undefined)[]): Promise<ProductRow[]> {
  return db
    .select()
    .from(products)
    .where(and(isOnSale, or(sql`false`, ...anyOf)))
    .orderBy(products.position);
}

function couldBeAccessory({ diameterMm, slotFamily, bolt }: KnownChuck): SQL | undefined {
  const size = (name: string): SQL => sql`(${products.sizes} ->> ${name})::float`;
  const takesDiameter = sql`${diameterMm}::float between ${size('chuckMinMm')} and ${size('chuckMaxMm')}`;
  return or(
    and(eq(products.type, 'boring_fixture'), takesDiameter),
    slotFamily ? eq(products.slotFamily, slotFamily) : undefined,
    bolt ? and(eq(products.type, 'screw'), eq(products.bolt, bolt)) : undefined,
  );
}

/** The accessories on sale that could fit the chuck. The rules judge them: the query only narrows. */
export function readAccessories(db: Db, chuck: KnownChuck): Promise<ProductRow[]> {
  return readOnSale(db, couldBeAccessory(chuck));
}

/** The same with the jaws, which are far more. */
export function readCandidates(db: Db, chuck: KnownChuck): Promise<ProductRow[]> {
  const { diameterMm, slotMm, jawCount, modelId } = chuck;
  const isOfSize =
    diameterMm && slotMm && jawCount
      ? and(
          eq(products.diameterMm, diameterMm),
          eq(products.slotMm, slotMm),
          eq(products.piecesPerSet, jawCount),
        )
      : undefined;
  const isListed = modelId ? arrayContains(products.listedModelIds, [modelId]) : undefined;
  return readOnSale(db, isOfSize, isListed, couldBeAccessory(chuck));
}

/** How a product fits a chuck. A screw or fixture does when it suits some fitting jaw among the candidates. */
export function judgeFor(chuck: KnownChuck, candidates: ProductRow[]): (row: ProductRow) => Fit | null {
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

/** The chucks on which a screw or fixture suits at least one of the shop's jaws. */
export async function chucksServedBy(db: Db, part: ProductRow, chucks: KnownChuck[]): Promise<KnownChuck[]> {
  const {
    type,
    serration,
    slotMm,
    bolt,
    spacingMm,
    diameterMm,
    piecesPerSet,
    slotFamily,
    sizes,
    listedModelIds,
  } = products;
  const { chuckMinMm = 0, chuckMaxMm = 0 } = part.sizes;
  const isRelated =
    part.type === 'screw' ? eq(bolt, part.bolt ?? '') : between(diameterMm, chuckMinMm, chuckMaxMm);
  // One of each shape is enough, however many articles share it.
  const shapes = await db
    .selectDistinctOn([
      type,
      serration,
      slotMm,
      bolt,
      spacingMm,
      diameterMm,
      piecesPerSet,
      slotFamily,
      sizes,
      listedModelIds,
    ])
    .from(products)
    .where(and(isOnSale, isRelated));
  return chucks.filter((chuck) => judgeFor(chuck, shapes)(part));
}
