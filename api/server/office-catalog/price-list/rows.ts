import { PRODUCT_FIELDS } from '@/api/contract/catalog-fields';
import type { ProductValues } from '@/api/contract/office-catalog';
import { MAX_PRICE_LIST_ROWS, type PriceListReport, type RowMessage } from '@/api/contract/price-lists';
import { readField, type Reading } from '@/utils/typed-fields';
import type { ProductKey } from '../values';
import { chooseColumns, type Columns } from './columns';
import { FileFault, readGrid, type Cell, type Grid } from './grid';
import { meaningOf } from './header';

/** A row's filled cells, with listed chucks still by name. */
export interface ListedProduct {
  row: number;
  values: Partial<ProductValues> & { sku: string };
}

export interface PriceList {
  keys: ProductKey[];
  products: ListedProduct[];
  errors: RowMessage[];
  columns: PriceListReport['columns'];
}

const TOTAL = /^(итого|всего|общий итог|total)([\s:,]|$)/i;
const ROUNDED_BY_EXCEL = /(^|[;,] )\d([.,]\d+)?[eе]\+\d+($|[;,])/i;
const ROUBLES = /^(rub|rur|руб|₽|643|$)/i;
const EXACT_DIGITS = 1e15;

// Text that is copied from a web page brings signs that no one can see.
const INVISIBLE = /[\u00ad\u200b-\u200f\u2060\ufeff\0]/g;

const textOf = (cell: Cell): string =>
  String(cell ?? '')
    .replace(INVISIBLE, '')
    .trim();

function readCell(key: ProductKey, cell: Cell): Reading {
  const field = PRODUCT_FIELDS[key];
  if (cell instanceof Date)
    return { fault: 'Excel превратил значение в дату. Задайте столбцу текстовый формат' };
  if (typeof cell === 'number' ? cell >= EXACT_DIGITS : ROUNDED_BY_EXCEL.test(textOf(cell))) {
    return {
      fault: 'Excel сократил число, и цифры потеряны. Задайте столбцу текстовый формат и введите его заново',
    };
  }
  // A workbook's price may be a formula's result, which its cell shows rounded.
  if (typeof cell === 'number' && field.kind === 'money' && cell >= 0) {
    return { value: Math.round(Number((cell * 100).toPrecision(14))) };
  }
  if (key === 'onHand' && /^([-–—]|нет)$/i.test(textOf(cell))) return { value: 0 };
  return readField(field, key === 'barcodes' ? textOf(cell).replaceAll(',', ';') : textOf(cell));
}

/** 1C prints every quantity with three decimals. Among plain numbers, «12,000» could be thousands. */
function dropStockDecimals(body: Cell[][], at: number): void {
  const filled = body.filter((row) => /\d/.test(textOf(row[at])));
  if (!filled.every((row) => /,\d{3}$/.test(textOf(row[at])))) return;
  for (const row of filled) row[at] = textOf(row[at]).replace(/,000$/, '');
}

function readRows({ rows, header, isText }: Grid, columns: Columns): Pick<PriceList, 'products' | 'errors'> {
  const [products, errors]: [ListedProduct[], RowMessage[]] = [[], []];
  const body = rows.slice(header.at + 1);
  const [articleAt, priceAt, stockAt] = (['sku', 'priceKopecks', 'onHand'] as const).map(
    (key) => columns.get(key)?.at ?? -1,
  ) as [number, number, number];
  const currencyAt = header.columns.find(({ meaning }) => meaning === 'currency')?.at ?? -1;
  const headed = Math.max(rows[header.at]?.length ?? 0, ...header.columns.map(({ at }) => at + 1));
  const width = isText ? headed : Infinity;
  dropStockDecimals(body, stockAt);

  for (const [index, cells] of body.entries()) {
    const row = header.at + index + 2;
    const refuse = (message: string): void => void errors.push({ row, message });
    const article = textOf(cells[articleAt]);
    const isTotal = TOTAL.test(article || textOf(cells.find(textOf)));
    // Each printed page repeats the header.
    if (isTotal || meaningOf(article)?.meaning === 'sku') continue;
    if (!article) {
      // A group's row may sum up its stock, but it has no price.
      if (/\d/.test(textOf(cells[priceAt]))) refuse('В строке есть цена, но нет артикула');
      continue;
    }
    if (cells.slice(width).some(textOf)) {
      refuse('В строке больше ячеек, чем в заголовке: разделитель столбцов попал внутрь числа или названия');
      continue;
    }
    if (!ROUBLES.test(textOf(cells[currencyAt])))
      refuse(`Валюта «${textOf(cells[currencyAt])}»: нужны цены в рублях`);

    const faultsBefore = errors.length;
    const values: Record<string, unknown> = {};
    for (const [key, { at, title }] of columns) {
      if (!textOf(cells[at])) continue;
      const { value, fault } = readCell(key, cells[at]);
      const shown = cells[at] instanceof Date ? '' : ` «${textOf(cells[at]).slice(0, 60)}»`;
      if (fault) refuse(`${title}${shown}. ${fault}`);
      else values[key] = value;
    }
    if (errors.length === faultsBefore) products.push({ row, values: values as ListedProduct['values'] });
  }
  return { products, errors };
}

/** All that can be told from the file alone. */
export function readPriceList(bytes: Buffer): PriceList | 'too long' {
  try {
    const grid = readGrid(bytes);
    if (grid.rows.findLastIndex((row) => row.some(textOf)) - grid.header.at > MAX_PRICE_LIST_ROWS)
      return 'too long';
    const columns = chooseColumns(grid.header);
    const read = [...columns.values()];
    const ignored = grid.header.columns.filter((column) => !read.includes(column));
    return {
      ...readRows(grid, columns),
      keys: [...columns.keys()],
      columns: { read: read.map(({ title }) => title), ignored: ignored.map(({ title }) => title) },
    };
  } catch (error) {
    if (!(error instanceof FileFault)) throw error;
    const errors = [{ row: error.row, message: error.message }];
    return { keys: [], products: [], errors, columns: { read: [], ignored: [] } };
  }
}
