import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { inWindows1251, workbookOf } from '@/tests/support/spreadsheets';
import { formatAmount } from '@/utils/money';
import { readPriceList, type PriceList } from './rows';

function read(file: string | Buffer) {
  const { products, errors } = readPriceList(Buffer.from(file)) as PriceList;
  return { values: products.map(({ values }) => values), errors };
}

const CLEAN = [
  { sku: '00123', priceKopecks: 1234_50, onHand: 12 },
  { sku: 'КС-200', priceKopecks: 980_00, onHand: 1500 },
];
const CSV = 'Артикул;Цена;Остаток\n00123;1 234,50;12\nКС-200;980;1 500\n';

const REPORT = [
  ['Цены и остатки на 06.01.2027'],
  [],
  ['Тип цены:', 'Розничная'],
  ['Номенклатура', 'Артикул', 'Розничная', undefined, 'Остаток', 'Доступно'],
  [undefined, undefined, 'Цена', 'Ед.'],
  ['Кулачки сырые', undefined, undefined, undefined, 1512, 1500],
  ['Кулачки 8"', '00123', 1234.5, 'компл', 12, 10],
  ['Кулачки 10"', 'КС-200', 979.99999999, 'компл', 1500, 1490],
  ['Итого', undefined, 2214.5, undefined, 1512],
];

describe('a list as people save it reads as the clean one', () => {
  it.each<[string, string | Buffer]>([
    ['UTF-8', CSV],
    ['a BOM and CRLF', `\ufeff${CSV.replaceAll('\n', '\r\n')}`],
    ['windows-1251 with no-break spaces', inWindows1251(CSV.replaceAll(' ', '\u00a0'))],
    ['invisible signs', CSV.replace('00123', '\u200b00123\ufeff')],
    ['tabs', CSV.replaceAll(';', '\t')],
    ['commas and English numbers', 'Артикул,Цена,Остаток\n00123,"1,234.50",12\nКС-200,980.00,1500'],
    [
      'other case, order and units',
      ' ОСТАТОК, шт ;"цена, руб.";артикул\n12 шт;1234,5 ₽; 00123\n1500;980 р.;КС-200',
    ],
    [
      'titles, blanks and totals',
      `Прайс, январь\n\n${CSV.replace('\nКС', '\n;;\n\nАртикул;Цена;Остаток\nКС')}Итого:;2 214,50;1 512`,
    ],
    ['1C’s three decimals', CSV.replace(';12\n', ';12,000\n').replace('1 500', '1 500,000')],
    ['a 1C report as XLSX', workbookOf(REPORT, 'xlsx', ['A4:A5', 'B4:B5', 'C4:D4'])],
    ['a 1C report as XLS', workbookOf(REPORT, 'biff8')],
    [
      'a 1C report as CSV',
      REPORT.map((row) => row.map((cell) => (cell === 979.99999999 ? 980 : cell)).join(';')).join('\n'),
    ],
    [
      'the article under a merged heading, with zeros from its format',
      workbookOf([
        ['Номенклатура', undefined, 'Цена', 'Остаток'],
        ['Артикул', 'Наименование'],
        [{ t: 'n', v: 123, z: '00000' }, 'Кулачки', 1234.5, 12],
        ['КС-200', 'Кулачки', '980,00', '1 500'],
      ]),
    ],
  ])('%s', (_name, file) => {
    expect(read(file)).toEqual({ values: CLEAN, errors: [] });
  });

  it('keeps every kopeck, in text and in a workbook', () => {
    fc.assert(
      fc.property(fc.array(fc.integer({ min: 1, max: 1e10 }), { minLength: 1 }), (prices) => {
        const expected = prices.map((priceKopecks, at) => ({ sku: `A-${at}`, priceKopecks }));
        const text = expected.map(({ sku, priceKopecks }) => `${sku};${formatAmount(priceKopecks)}`);
        const cells = expected.map(({ sku, priceKopecks }) => [sku, priceKopecks / 100]);
        expect(read(['Артикул;Цена', ...text].join('\n')).values).toEqual(expected);
        expect(read(workbookOf([['Артикул', 'Цена'], ...cells])).values).toEqual(expected);
      }),
      { numRuns: 30 },
    );
  });
});

describe('what is ambiguous names its row and cause', () => {
  it.each<[string | Buffer, number, string]>([
    ['Прайс\nАртикул;Цена опт;Цена розница\nA;1;2', 2, 'два столбца: «Цена опт» и «Цена розница»'],
    [
      'Артикул;Цена;Остаток;\n;;Склад 1;Склад 2\nA;1;2;3',
      2,
      'два столбца: «Остаток Склад 1» и «Остаток Склад 2»',
    ],
    ['Артикул;Цена без НДС\nA;100', 1, 'цена без НДС'],
    ['Артикул;Цена;Валюта\nA;100;RUB\nB;100;USD', 3, 'нужны цены в рублях'],
    ['Артикул;Цена;Штрихкод\nA;100;4,6E+12', 2, '«4,6E+12». Excel сократил число'],
    ['Артикул;Цена\nA;1,23E+05', 2, 'Excel сократил число'],
    ['Артикул;Цена\nA;1,234', 2, 'тысячи это или дробь'],
    ['Артикул;Остаток\nA;5\nB;1,000', 3, 'тысячи это или дробь'],
    ['Артикул;Цена\nA;10,5055', 2, 'доли копейки'],
    ['Артикул;Цена\nA;-5', 2, 'меньше нуля'],
    ['Артикул;Цена\nA;договорная', 2, 'Нужна сумма в рублях'],
    ['Артикул;Название;Цена\n;Кулачки;100', 2, 'нет артикула'],
    ['Артикул,Цена,Остаток\nA,1234,50,7', 2, 'разделитель столбцов попал внутрь'],
    ['Артикул;Цена\nA;1\n"B;2\nC;3', 3, 'Кавычка'],
    [
      workbookOf([
        ['Артикул', 'Цена'],
        [new Date(2027, 0, 2), 5],
      ]),
      2,
      'в дату',
    ],
    [Buffer.from(`\ufeff${CSV}`, 'utf16le'), 1, 'дело в кодировке'],
    [workbookOf(REPORT).subarray(0, 900), 1, 'повреждён'],
    ['', 1, 'Не найдена строка заголовков'],
  ])('%#: row %s', (file, row, cause) => {
    expect(read(file).errors).toEqual([{ row, message: expect.stringContaining(cause) }]);
  });
});

it('refuses a list past its limit, and takes one at it', () => {
  const listOf = (rows: number) => Buffer.from(`Артикул;Цена\n${'A;1\n'.repeat(rows)}`);
  expect(readPriceList(listOf(100_001))).toBe('too long');
  expect((readPriceList(listOf(100_000)) as PriceList).products).toHaveLength(100_000);
});
