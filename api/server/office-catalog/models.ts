import { arrayContains, eq } from 'drizzle-orm';
import { MODEL_FIELDS } from '@/api/contract/catalog-fields';
import { ApiError } from '@/api/contract/errors';
import { officeCatalogRoutes as routes, type ModelValues } from '@/api/contract/office-catalog';
import { keyOf, keysOf, toLatin } from '@/utils/chuck-names-spelling';
import { brandTitle, GOST_BRAND, modelTitle, NO_BRAND } from '@/utils/chuck-title';
import { blanksOf, resolveChuck } from '@/utils/fit/chuck';
import { FIT_KEYS } from '@/utils/fit/mounting';
import { products } from '../catalog/tables';
import type { Fitment, Register } from '../fitment';
import { jawOf } from '../fitment/fitting';
import { chuckModels, type ChuckModelRow } from '../fitment/tables';
import { recordChange, type Manager } from '../platform/changes';
import { onlyRow, type Db } from '../platform/database';
import { found } from '../platform/errors';
import type { Platform } from '../platform/platform';
import { listingFault } from './rules';
import { describeDifferences, differingKeys, valuesOf } from './values';
import { lockCatalog, writeEdits, type Edit } from './writing';

function refuse(field: keyof ModelValues, message: string): never {
  throw new ApiError('invalid_input', message, { fields: { [field]: message } });
}

/** An alias without a digit names the brand, which many models share. */
function nameKeysOf({ brand, model, aliases }: ModelValues): string[] {
  const names = [model, ...aliases.filter((alias) => /\d/.test(alias))];
  return names.map((name) => keyOf(toLatin(`${brand} ${name}`)));
}

/** The register's spelling of a typed brand, so that «ГОСТ» or KITAGAWA starts no second brand. */
function listedBrand(typed: string, others: ChuckModelRow[]): string {
  const typedKeys = keysOf(typed).filter(Boolean);
  const listed = [GOST_BRAND, NO_BRAND, ...new Set(others.map(({ brand }) => brand))];
  const isTyped = (name: string): boolean => keysOf(name).some((key) => typedKeys.includes(key));
  return listed.find((brand) => [brand, brandTitle(brand)].some(isTyped)) ?? typed;
}

function checkModel(values: ModelValues, others: ChuckModelRow[], before?: ChuckModelRow): void {
  const { mountKind, serration, slotFamily } = values;
  const hadKeys = before ? nameKeysOf(before) : [];
  const newKeys = nameKeysOf(values).filter((key) => !hadKeys.includes(key));
  const twin = others.find((other) => nameKeysOf(other).some((key) => newKeys.includes(key)));
  if (twin) refuse('model', `Так уже называется ${modelTitle(twin)}`);
  const kindOfJoint = serration && (serration === 'tongue_groove' ? serration : 'serrated');
  if (mountKind && kindOfJoint && mountKind !== kindOfJoint) {
    refuse('serration', 'Зубчатка противоречит креплению кулачков');
  }
  if (values.torqueNm !== null && values.bolt === null)
    refuse('bolt', 'Укажите резьбу, для которой дан момент');
  if (values.torqueNm !== null && !values.torqueSource)
    refuse('torqueSource', 'Укажите руководство и страницу');
  const [blank] = mountKind === 'solid' ? [] : blanksOf(values);
  if (values.isConfirmed && blank) refuse(blank, 'Чтобы подтвердить модель, заполните все размеры крепления');
  if (
    slotFamily &&
    slotFamily !== before?.slotFamily &&
    !others.some((one) => one.slotFamily === slotFamily)
  ) {
    refuse('slotFamily', 'В реестре патронов нет такого семейства');
  }
}

/** A model that leaves a family named after it needs another name for its own. */
function ownFamily(values: ModelValues, others: ChuckModelRow[]): string {
  let family = modelTitle(values);
  while (others.some(({ slotFamily }) => slotFamily === family)) family += '′';
  return family;
}

/** The jaws that were listed for the model by hand, and that its corrected mounting contradicts. */
async function unlistings(tx: Db, row: ChuckModelRow): Promise<Edit[]> {
  const listed = await tx
    .select()
    .from(products)
    .where(arrayContains(products.listedModelIds, [row.id]));
  return listed
    .filter((jaw) => listingFault(jawOf(jaw), resolveChuck(row, {})))
    .map((jaw) => {
      const before = valuesOf(jaw);
      const listedModelIds = before.listedModelIds.filter((id) => id !== row.id);
      return { id: jaw.id, before, after: { ...before, listedModelIds } };
    });
}

/** When a family's last model joins another, its nuts follow it. */
async function nutMoves(tx: Db, from: string, to: string): Promise<Edit[]> {
  if ((await tx.$count(chuckModels, eq(chuckModels.slotFamily, from))) > 0) return [];
  const nuts = await tx.select().from(products).where(eq(products.slotFamily, from));
  return nuts.map((nut) => ({
    id: nut.id,
    before: valuesOf(nut),
    after: { ...valuesOf(nut), slotFamily: to },
  }));
}

async function saveModel(
  tx: Db,
  { id, typed, by, register }: { id?: string; typed: ModelValues; by: Manager; register: Register },
): Promise<ChuckModelRow> {
  await lockCatalog(tx);
  const all = await tx.select().from(chuckModels);
  const others = all.filter((model) => model.id !== id);
  const before = id
    ? found(
        all.find((model) => model.id === id),
        'Такой модели патрона нет',
      )
    : undefined;
  const values = { ...typed, brand: listedBrand(typed.brand, others) };
  checkModel(values, others, before);
  const after = { ...values, slotFamily: values.slotFamily ?? ownFamily(values, others) };
  if (!before) {
    const row = onlyRow(
      await tx
        .insert(chuckModels)
        .values({ ...after, evidence: 'shop' })
        .returning(),
    );
    await recordChange(tx, by, `chuck-model:${row.id}`, `${modelTitle(row)}. Новая модель`);
    return row;
  }

  const changed = differingKeys<ModelValues>(before, after);
  if (changed.length === 0) return before;
  const isRemeasured = FIT_KEYS.some((key) => changed.includes(key));
  const row = { ...before, ...after, ...(isRemeasured && { evidence: 'shop' as const, source: null }) };
  await tx.update(chuckModels).set(row).where(eq(chuckModels.id, row.id));
  const differences = describeDifferences(MODEL_FIELDS, changed, before, after);
  await recordChange(tx, by, `chuck-model:${row.id}`, `${modelTitle(row)}. ${differences}`);
  const edits = [...(await unlistings(tx, row)), ...(await nutMoves(tx, before.slotFamily, row.slotFamily))];
  await writeEdits(tx, edits, by, register);
  return row;
}

export function serveModelEditing({ http }: Platform, fitment: Fitment): void {
  async function save(typed: ModelValues, by: Manager, id?: string): Promise<ChuckModelRow> {
    const register = await fitment.register();
    return fitment.changeRegister((tx) => saveModel(tx, { id, typed, by, register }));
  }
  http.handle(routes.listModels, async () => ({ items: (await fitment.register()).models }));
  http.handle(routes.addModel, ({ body, user }) => save(body, user));
  http.handle(routes.changeModel, ({ params, body, user }) => save(body, user, params.id));
}
