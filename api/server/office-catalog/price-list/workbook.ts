import * as XLSX from '@e965/xlsx';
import { PRODUCT_FIELDS } from '@/api/contract/catalog-fields';
import type { ProductValues } from '@/api/contract/office-catalog';
import { writeField, type Field, type FieldValue } from '@/utils/typed-fields';
import { PRODUCT_KEYS } from '../values';

/** The text format keeps Excel from taking a code for a number, or a name for a formula, when it is edited. */
function cellOf(field: Field, value: FieldValue): XLSX.CellObject | undefined {
  if (typeof value === 'number') {
    return field.kind === 'money' ? { t: 'n', v: value / 100, z: '#,##0.00' } : { t: 'n', v: value };
  }
  // XLSX reads `_x0041_` as a letter's code, and the library does not escape it.
  const text = writeField(field, value).replace(/_(?=x[\da-f]{4}_)/gi, '_x005F_');
  return text ? { t: 's', v: text, z: '@' } : undefined;
}

const WIDE: Partial<Record<string, number>> = { name: 70, barcodes: 18, type: 24, sku: 16 };

export function writeWorkbook(products: ProductValues[]): Uint8Array {
  const titles = PRODUCT_KEYS.map((key) => PRODUCT_FIELDS[key].title);
  const rows = products.map((values) => PRODUCT_KEYS.map((key) => cellOf(PRODUCT_FIELDS[key], values[key])));
  const sheet = XLSX.utils.aoa_to_sheet([titles, ...rows], { dense: true });
  sheet['!cols'] = PRODUCT_KEYS.map((key) => ({
    wch: WIDE[key] ?? Math.max(12, PRODUCT_FIELDS[key].title.length),
  }));
  const options = { type: 'buffer', bookType: 'xlsx', bookSST: true, compression: true } as const;
  return XLSX.write(XLSX.utils.book_new(sheet, 'Прайс-лист'), options) as Uint8Array;
}
