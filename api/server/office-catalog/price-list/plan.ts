import { PRODUCT_FIELDS } from '@/api/contract/catalog-fields';
import type { ProductValues } from '@/api/contract/office-catalog';
import type { PriceListReport, RowMessage } from '@/api/contract/price-lists';
import { foldCode } from '@/utils/codes';
import type { Register } from '../../fitment';
import { clashesAmong, productFaults, type Faults } from '../rules';
import { BLANK_PRODUCT, differingKeys, storedCodes, type ProductKey } from '../values';
import { describeEdit, type Edit } from '../writing';
import type { ListedProduct, PriceList } from './rows';

export interface Plan {
  edits: Edit[];
  report: Omit<PriceListReport, 'isApplied'>;
}

export interface Stocked {
  id: string;
  values: ProductValues;
}

const CHANGES_SHOWN = 500;
const LOST_ZEROS = 'Похоже, Excel убрал нули в начале';
const withoutZeros = (code: string): string => code.replace(/^0+(?=\d+$)/, '');

function modelIdsOf(
  names: string[],
  { chucks, names: index }: Register,
): { ids: string[]; unknown?: string } {
  const matches = names.map((name) => {
    const exact = chucks.find(({ title }) => title === name)?.modelId;
    const [named, another] = exact ? [] : index.find(name);
    return exact ?? (another ? undefined : named?.id);
  });
  return { ids: matches.flatMap((id) => id ?? []), unknown: names.find((_name, at) => !matches[at]) };
}

/** In the full list a blank cell clears its field. A shorter list only adds, but its blank stock is zero. */
function merge(
  before: ProductValues | null,
  listed: ListedProduct['values'],
  keys: ProductKey[],
): ProductValues {
  const isFull = keys.includes('type');
  const cleared = keys.filter((key) => isFull || key === 'onHand' || key === 'priceKopecks');
  const blanks = Object.fromEntries(cleared.map((key) => [key, BLANK_PRODUCT[key]]));
  const after = { ...(before ?? BLANK_PRODUCT), ...blanks, ...listed, sku: before?.sku ?? listed.sku };
  if (listed.barcodes)
    after.barcodes = storedCodes([...(isFull ? [] : (before?.barcodes ?? [])), ...listed.barcodes]);
  return after;
}

/** What the list would change in the catalog, and every reason why it may not. */
export function planImport(
  { keys, products, columns, errors: unread }: PriceList,
  catalog: Stocked[],
  register: Register,
): Plan {
  const [errors, skipped]: [RowMessage[], RowMessage[]] = [[...unread], []];
  const byArticle = new Map(catalog.map((product) => [foldCode(product.values.sku), product]));
  const zeroLed = new Map(catalog.map(({ values: { sku } }) => [withoutZeros(sku), sku]));
  const firstRows = new Map<string, number>();
  const edits: (Edit & { row: number })[] = [];
  const rows: PriceListReport['rows'] = [];

  function refuse(row: number, faults: Faults): void {
    for (const [key, fault] of Object.entries(faults) as [ProductKey, string][]) {
      errors.push({ row, message: `${PRODUCT_FIELDS[key].title}. ${fault}` });
    }
  }

  for (const { row, values: listed } of products) {
    const article = foldCode(listed.sku);
    const known = byArticle.get(article);
    const { sku, priceKopecks = null, onHand = keys.includes('onHand') ? 0 : null } = listed;
    // A group's name often stands in the article's column, with at most its summed stock beside it.
    const isGroup = priceKopecks === null && (keys.includes('priceKopecks') ? !listed.type : !/\d/.test(sku));
    if (!known && isGroup && !/^\S*\d\S*$/.test(sku)) continue;
    rows.push({ sku, priceKopecks, stockQty: onHand });

    const firstRow = firstRows.get(article);
    firstRows.set(article, firstRow ?? row);
    if (firstRow) {
      errors.push({ row, message: `Артикул ${sku} уже был в строке ${firstRow}. Оставьте одну строку` });
    } else if (!known && zeroLed.has(sku)) {
      refuse(row, { sku: `${LOST_ZEROS}: в каталоге есть ${zeroLed.get(sku)}, а в файле ${sku}` });
    } else if (!known && !keys.includes('type')) {
      skipped.push({ row, message: `Артикула ${sku} нет в каталоге` });
    } else {
      const before = known?.values ?? null;
      const after = merge(before, listed, keys);
      const { ids, unknown } = modelIdsOf(listed.listedModelIds ?? [], register);
      if (listed.listedModelIds) after.listedModelIds = ids;
      if (unknown) refuse(row, { listedModelIds: `В реестре нет одной такой модели: ${unknown}` });
      const stripped = before?.barcodes.find(
        (code) =>
          code[0] === '0' &&
          listed.barcodes?.includes(withoutZeros(code)) &&
          storedCodes([withoutZeros(code)])[0] !== code,
      );
      if (stripped) refuse(row, { barcodes: `${LOST_ZEROS} кода ${stripped}` });
      if (before && differingKeys(before, after).length === 0) continue;
      refuse(row, productFaults(after, register));
      edits.push({ row, id: known?.id ?? crypto.randomUUID(), before, after });
    }
  }

  const recoded = edits.filter(
    ({ before, after }) => !before || String(before.barcodes) !== String(after.barcodes),
  );
  if (recoded.length > 0) {
    const afterwards = new Map([
      ...catalog.map(({ id, values }) => [id, values] as const),
      ...edits.map(({ id, after }) => [id, after] as const),
    ]);
    const clashesOf = clashesAmong(afterwards.values());
    for (const { row, after } of recoded) refuse(row, clashesOf(after));
  }
  if (errors.length === 0 && rows.length === 0)
    errors.push({ row: 1, message: 'Под заголовками нет ни одного товара' });

  const created = edits.filter(({ before }) => !before).length;
  const faulty = new Set(errors.map(({ row }) => row));
  const shown = edits.filter(({ row }) => !faulty.has(row)).slice(0, CHANGES_SHOWN);
  return {
    edits,
    report: {
      ...{ rows, skipped, columns, created },
      errors: errors.sort((one, other) => one.row - other.row),
      changes: shown.map((edit) => ({
        row: edit.row,
        message: `${edit.after.sku}. ${describeEdit(edit, register)}`,
      })),
      changed: edits.length - created,
      unmentioned: [...byArticle.keys()].filter((article) => !firstRows.has(article)).length,
    },
  };
}
