import { sql } from 'drizzle-orm';
import { PRODUCT_FIELDS } from '@/api/contract/catalog-fields';
import type { ProductValues } from '@/api/contract/office-catalog';
import { searchTextOf } from '../catalog/search';
import { products } from '../catalog/tables';
import type { Register } from '../fitment';
import { recordChanges, type Manager } from '../platform/changes';
import type { Db } from '../platform/database';
import {
  describeDifferences,
  differingKeys,
  PRODUCT_KEYS,
  SIZE_KEYS,
  withModelNames,
  type ProductKey,
} from './values';

export interface Edit {
  id: string;
  /** Null for a new product. */
  before: ProductValues | null;
  after: ProductValues;
}

const EDITORS_LOCK = 7_100_2690;
const BATCH = 2000;

/** Editors take turns, since each checks its articles, barcodes and listings against all the others. */
export async function lockCatalog(tx: Db): Promise<void> {
  await tx.execute(sql`select pg_advisory_xact_lock(${EDITORS_LOCK})`);
}

export function editCatalog<Result>(db: Db, write: (tx: Db) => Promise<Result>): Promise<Result> {
  return db.transaction(async (tx) => {
    await lockCatalog(tx);
    return write(tx);
  });
}

export function describeEdit({ before, after }: Edit, register: Register): string {
  if (!before) return 'Новый товар';
  const [was, is] = [withModelNames(before, register), withModelNames(after, register)];
  return describeDifferences(PRODUCT_FIELDS, differingKeys(before, after), was, is);
}

const isSize = (key: string): boolean => (SIZE_KEYS as string[]).includes(key);
const snakeCase = (key: string): string => key.replace(/[A-Z]/g, (letter) => `_${letter.toLowerCase()}`);
const COLUMN_OF = new Map(PRODUCT_KEYS.map((key) => [key, isSize(key) ? 'sizes' : snakeCase(key)]));
const COLUMNS = sql.raw([...new Set(COLUMN_OF.values()), 'search_text'].join(', '));
const SEARCHED: ProductKey[] = ['sku', 'name', 'barcodes'];

/** Only the columns that change, so that stock that moved since it was read stays as it is. */
function patchOf({ id, before, after }: Edit): object {
  const keys = before ? differingKeys(before, after) : PRODUCT_KEYS;
  const patch: Record<string, unknown> = { id };
  for (const key of keys) patch[COLUMN_OF.get(key) ?? key] = after[key];
  if ('sizes' in patch) {
    patch.sizes = Object.fromEntries(SIZE_KEYS.flatMap((key) => (after[key] ? [[key, after[key]]] : [])));
  }
  if (SEARCHED.some((key) => keys.includes(key))) patch.search_text = searchTextOf(after);
  return patch;
}

/** The caller holds `lockCatalog`, and has checked the edits. What orders have reserved is never touched. */
export async function writeEdits(tx: Db, edits: Edit[], manager: Manager, register: Register): Promise<void> {
  const ids = JSON.stringify(edits.flatMap(({ id, before }) => (before ? id : [])));
  // In the order of ids, as checkout locks them.
  await tx.execute(sql`
    select count(*) from (
      select 1 from ${products} where id in (select value::uuid from json_array_elements_text(${ids}::json))
      order by id for no key update
    ) as locked`);

  for (let from = 0; from < edits.length; from += BATCH) {
    const batch = edits.slice(from, from + BATCH);
    const patches = (areNew: boolean): string =>
      JSON.stringify(batch.filter(({ before }) => !before === areNew).map(patchOf));
    await tx.execute(sql`
      update ${products} set (${COLUMNS}) = (select ${COLUMNS} from jsonb_populate_record(products, patch))
      from jsonb_array_elements(${patches(false)}::jsonb) as patch where id = (patch ->> 'id')::uuid`);
    await tx.execute(sql`
      insert into ${products} (id, ${COLUMNS})
      select id, ${COLUMNS} from json_populate_recordset(null::products, ${patches(true)}::json)`);
    const changes = batch.map((edit) => ({
      subject: `product:${edit.id}`,
      summary: `${edit.after.sku}. ${describeEdit(edit, register)}`,
    }));
    await recordChanges(tx, manager, changes);
  }
}
