import { PRODUCT_FIELDS } from '@/api/contract/catalog-fields';
import { plainSpelling } from '@/utils/typed-fields';
import { PRODUCT_KEYS, type ProductKey } from '../values';

/** How far down the header is looked for. */
export const HEADER_ROWS = 50;

type Meaning = ProductKey | 'currency' | 'other';

export interface Column {
  at: number;
  title: string;
  meaning: Meaning;
  /** «Код» or «Доступно» stands in only where the file has no «Артикул» or «Остаток». */
  isStandIn: boolean;
}

export interface Header {
  /** The index of its last row. */
  at: number;
  columns: Column[];
}

const OWN_HEADINGS = new Map(PRODUCT_KEYS.map((key) => [plainSpelling(PRODUCT_FIELDS[key].title), key]));

// In the spelling of `plainSpelling`. The first that matches counts.
const HEADINGS: [RegExp, Meaning, 'stand-in'?][] = [
  [
    /^(ед|единиц|упаковка|сумма|резерв|ставка|тип|вид|дата|группа|характеристик|начальн|приход|расход)/,
    'other',
  ],
  [/^((номенклатура)?арт(икул)?(товара)?|sku)$/, 'sku'],
  [/^(номенклатура)?код(товара|1с|1c|номенклатуры)?$/, 'sku', 'stand-in'],
  [/^(штрихкод|ean|barcode)/, 'barcodes'],
  [/^(номенклатура|наименование|название|товар|name)/, 'name'],
  [/^валюта/, 'currency'],
  [/цен[аы]|^(price|розни[цч]|опт|мелкоопт|закупоч|дилерск|себестоим|стоимость|(с|без)ндс$)/, 'priceKopecks'],
  [/^(доступно|свободн)/, 'onHand', 'stand-in'],
  [/^((конечный)?остат|(количество|колво)(шт|компл|наскладе)?$|в?наличи|наскладе|stock)/, 'onHand'],
];

export function meaningOf(heading: unknown): Pick<Column, 'meaning' | 'isStandIn'> | undefined {
  if (typeof heading !== 'string' || heading.length > 100) return undefined;
  const plain = plainSpelling(heading);
  const own = OWN_HEADINGS.get(plain);
  if (own) return { meaning: own, isStandIn: false };
  const [, meaning, standIn] = HEADINGS.find(([spelling]) => spelling.test(plain)) ?? [];
  return meaning && { meaning, isStandIn: standIn !== undefined };
}

const textOf = (cell: unknown): string =>
  String(cell ?? '')
    .replace(/\s+/g, ' ')
    .trim();
const SECOND_ROW_WORDS = /^(rub|руб|шт|включает|не включает|склад|основной)/i;

/** The second row of a merged header has no article and no number, and names something. */
function continuesHeader(row: unknown[], articleAt: number): boolean {
  const texts = row.map(textOf).filter(Boolean);
  const namesColumn = (text: string): boolean => meaningOf(text) !== undefined || SECOND_ROW_WORDS.test(text);
  const isGroup = texts.length === 1 && row.findIndex(textOf) <= articleAt + 1;
  return (
    !textOf(row[articleAt]) &&
    !isGroup &&
    !texts.some((text) => /^[\d\s.,]+$/.test(text)) &&
    texts.some(namesColumn)
  );
}

/** A merged cell is stored in its first column only. The lower heading is the more exact. */
function joinRows(upper: unknown[], lower: unknown[]): Column[] {
  let merged = '';
  return Array.from({ length: Math.max(upper.length, lower.length) }, (_, at) => {
    const below = textOf(lower[at]);
    merged = textOf(upper[at]) || (below && merged);
    const known = meaningOf(below) ?? meaningOf(merged) ?? { meaning: 'other', isStandIn: false };
    return { at, title: `${merged} ${below}`.trim(), ...known };
  }).filter(({ title }) => title);
}

export function findHeader(rows: unknown[][]): Header | undefined {
  for (const [at, row] of rows.slice(0, HEADER_ROWS).entries()) {
    const articleAt = row.findIndex((cell) => meaningOf(cell)?.meaning === 'sku');
    if (articleAt < 0) continue;
    const [above = [], below = []] = [rows[at - 1], rows[at + 1]];
    // A heading that is merged down from the row above leaves a blank in this one. A title fills one cell.
    const mergedDown = above.filter(textOf).length > 1 ? above : [];
    const own = Array.from(
      { length: Math.max(row.length, mergedDown.length) },
      (_, place) => textOf(row[place]) || mergedDown[place],
    );
    const hasTwoRows = continuesHeader(below, articleAt);
    const columns = joinRows(own, hasTwoRows ? below : []);
    if (columns.some(({ meaning }) => !['sku', 'name', 'other'].includes(meaning))) {
      return { at: hasTwoRows ? at + 1 : at, columns };
    }
  }
  return undefined;
}
