import { readPriceList } from './rows';

export function read(bytes: Uint8Array): ReturnType<typeof readPriceList> {
  return readPriceList(Buffer.from(bytes.buffer, bytes.byteOffset, bytes.byteLength));
}

export { writeWorkbook as write } from './workbook';
