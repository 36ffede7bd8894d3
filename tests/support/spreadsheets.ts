import * as XLSX from '@e965/xlsx';

export function workbookOf(
  rows: unknown[][],
  bookType: XLSX.BookType = 'xlsx',
  merges: string[] = [],
): Buffer {
  const sheet = XLSX.utils.aoa_to_sheet(rows, { dense: true });
  sheet['!merges'] = merges.map(XLSX.utils.decode_range);
  return XLSX.write(XLSX.utils.book_new(sheet, 'TDSheet'), { type: 'buffer', bookType, compression: true });
}

export function cellsOf(workbook: Buffer): XLSX.CellObject[][] {
  const { Sheets, SheetNames } = XLSX.read(workbook, { dense: true });
  return Sheets[SheetNames[0]]['!data']!;
}

const WINDOWS_1251 = new TextDecoder('windows-1251').decode(
  Uint8Array.from({ length: 256 }, (_, byte) => byte),
);

export function inWindows1251(text: string): Buffer {
  return Buffer.from([...text].map((letter) => WINDOWS_1251.indexOf(letter)));
}
