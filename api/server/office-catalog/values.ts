import { PRODUCT_FIELDS } from '@/api/contract/catalog-fields';
import type { ProductValues } from '@/api/contract/office-catalog';
import { sizes as sizesSchema } from '@/api/contract/products';
import { canonicalCode } from '@/utils/codes';
import { writeField, type Field, type FieldValue } from '@/utils/typed-fields';
import type { ProductRow } from '../catalog/tables';
import type { Register } from '../fitment';

export type ProductKey = keyof ProductValues;
export const PRODUCT_KEYS = Object.keys(PRODUCT_FIELDS) as ProductKey[];
export const SIZE_KEYS = sizesSchema.keyof().options;

/** What a new product has for each field that it is not given. */
export const BLANK_PRODUCT = {
  ...Object.fromEntries(PRODUCT_KEYS.map((key) => [key, null])),
  ...{ onHand: 0, barcodes: [], listedModelIds: [], isWithdrawn: false },
} as unknown as ProductValues;

export function valuesOf(row: ProductRow): ProductValues {
  const flat: Record<string, unknown> = { ...row, ...row.sizes };
  const values = { ...BLANK_PRODUCT } as Record<string, unknown>;
  for (const key of PRODUCT_KEYS) values[key] = flat[key] ?? null;
  return values as ProductValues;
}

export function storedCodes(typed: string[]): string[] {
  return [...new Set(typed.map(canonicalCode))];
}

export function differingKeys<Values extends object>(before: Values, after: Values): (keyof Values)[] {
  const keys = Object.keys(after) as (keyof Values)[];
  return keys.filter((key) => before[key] !== after[key] && String(before[key]) !== String(after[key]));
}

/** «Цена: 100,00 → 120,00», for each of the keys. */
export function describeDifferences<Key extends string>(
  fields: Record<Key, Field>,
  keys: Key[],
  before: Record<Key, FieldValue>,
  after: Record<Key, FieldValue>,
): string {
  const shown = (key: Key, values: typeof before): string => writeField(fields[key], values[key]) || '—';
  return keys.map((key) => `${fields[key].title}: ${shown(key, before)} → ${shown(key, after)}`).join('; ');
}

/** The values as people read them: listed chucks by name. */
export function withModelNames(values: ProductValues, register: Register): ProductValues {
  if (values.listedModelIds.length === 0) return values;
  const names = values.listedModelIds.map((chuckModelId) => register.resolve({ chuckModelId })?.title ?? '');
  return { ...values, listedModelIds: names };
}
