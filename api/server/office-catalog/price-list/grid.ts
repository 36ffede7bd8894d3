import { isUtf8 } from 'node:buffer';
import * as XLSX from '@e965/xlsx';
import Papa from 'papaparse';
import { MAX_PRICE_LIST_ROWS } from '@/api/contract/price-lists';
import { findHeader, HEADER_ROWS, type Header } from './header';

/** A workbook's numbers and dates keep their type, so their spelling is never in doubt. */
export type Cell = string | number | Date | undefined;

export interface Grid {
  rows: Cell[][];
  header: Header;
  /** A cell past the last heading then means that a separator split a value. */
  isText: boolean;
}

/** The file as a whole cannot be read. */
export class FileFault extends Error {
  constructor(
    message: string,
    readonly row = 1,
  ) {
    super(message);
  }
}

const NO_HEADER = 'Не найдена строка заголовков: нужен столбец «Артикул» и рядом «Цена» или «Остаток»';
// One more than a list may have, so that a longer one is noticed and not read to its end.
const ROWS_READ = MAX_PRICE_LIST_ROWS + HEADER_ROWS + 1;
const COLUMNS_READ = 200;

// ZIP holds XLSX, and OLE holds XLS. 1C also saves XML and HTML under the name .xls.
const WORKBOOK = /^(PK\x03\x04|\xd0\xcf\x11\xe0|(\xef\xbb\xbf)?\s*<)/;

function cellOf(cell: XLSX.CellObject | undefined): Cell {
  if (cell?.t === 'e') return cell.w ?? '#ОШИБКА';
  if (cell?.t === 'b') return String(cell.v);
  // A code that is shown with leading zeros is stored as a number with a format of zeros.
  if (cell?.t === 'n' && /^00+$/.test(String(cell.z))) return cell.w;
  if (cell?.f && cell.v === undefined) return `=${cell.f}`;
  return cell?.v as Cell;
}

function openWorkbook(bytes: Buffer): XLSX.WorkBook {
  try {
    const options = { dense: true, cellNF: true, cellDates: true, cellHTML: false, raw: true };
    return XLSX.read(bytes, { ...options, sheetRows: ROWS_READ });
  } catch {
    throw new FileFault('Файл повреждён или защищён паролем. Сохраните его заново как XLSX');
  }
}

function readWorkbook(bytes: Buffer): Grid {
  const { SheetNames, Sheets, Workbook } = openWorkbook(bytes);
  const lists = SheetNames.filter((_name, at) => !Workbook?.Sheets?.[at]?.Hidden).flatMap((name) => {
    const rows = Array.from(Sheets[name]?.['!data'] ?? [], (row = []) =>
      Array.from(row.slice(0, COLUMNS_READ), cellOf),
    );
    const header = findHeader(rows);
    return header ? { name, rows, header, isText: false } : [];
  });
  const [grid, another] = lists;
  if (!grid) throw new FileFault(NO_HEADER);
  if (another)
    throw new FileFault(`Прайс-лист есть и на листе «${grid.name}», и на «${another.name}». Оставьте один`);
  return grid;
}

function readText(bytes: Buffer): Grid {
  const text = new TextDecoder(isUtf8(bytes) ? 'utf-8' : 'windows-1251')
    .decode(bytes)
    .replace(/\r\n?/g, '\n');
  const split = (delimiter: string, preview: number): Papa.ParseResult<string[]> =>
    Papa.parse<string[]>(text, { delimiter, newline: '\n', preview });
  // Titles above the header and decimal commas mislead a guess by counting, so the header decides.
  for (const delimiter of [';', '\t', ',', '|']) {
    const header = findHeader(split(delimiter, HEADER_ROWS).data.map((row) => row.slice(0, COLUMNS_READ)));
    if (!header) continue;
    const { data: rows, errors } = split(delimiter, ROWS_READ);
    if (!errors[0]) return { rows, header, isText: true };
    throw new FileFault(
      'Кавычка открыта и не закрыта. Пересохраните файл из Excel',
      (errors[0].row ?? 0) + 1,
    );
  }
  throw new FileFault(
    `${NO_HEADER}. Если они есть, дело в кодировке: сохраните файл в UTF-8 или windows-1251`,
  );
}

export function readGrid(bytes: Buffer): Grid {
  return WORKBOOK.test(bytes.toString('latin1', 0, 16)) ? readWorkbook(bytes) : readText(bytes);
}
