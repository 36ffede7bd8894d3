import { sum } from './money';

export const MAX_CODE_LENGTH = 500;

/** Cyrillic capitals that cannot be told from Latin ones on a label, and those Latin ones. */
const LOOKALIKES = { cyrillic: 'АВЕКМНОРСТХ', latin: 'ABEKMHOPCTX' };

const GTIN_LENGTHS = [8, 12, 13, 14];

// GS1's field 01: first in the code, after a group separator, or in brackets as printed under the bars.
const GS1_GTIN = /(?:^01|\x1d01|\(01\))(\d{14})/;

// What a scanner puts before the text: its name for the symbology, or GS1's start sign read as a letter.
const SCANNER_PREFIX = /^(?:\][A-Z]\d|È)+/;

/** The last digit of an EAN or UPC, from the digits before it. */
export function checkDigitOf(body: string): number {
  const weighted = [...body].reverse().map((digit, place) => Number(digit) * (place % 2 ? 1 : 3));
  return (10 - (sum(weighted) % 10)) % 10;
}

function isGtin(text: string): boolean {
  const hasShape = /^\d+$/.test(text) && GTIN_LENGTHS.includes(text.length);
  return hasShape && checkDigitOf(text.slice(0, -1)) === Number(text.at(-1));
}

/** The EAN-8, EAN-13 or GTIN-14, whichever is the shortest that holds the number. */
function shortestOf(gtin: string): string {
  return gtin.padStart(14, '0').replace(/^0{6}|^0/, '');
}

/** An article or accounting code without its case, spaces and alphabet. Leading zeros count. */
export function foldCode(text: string): string {
  return text
    .toUpperCase()
    .replace(/\s/g, '')
    .replace(/[\u2010-\u2015\u2212]/g, '-')
    .replace(/[А-Я]/g, (letter) => LOOKALIKES.latin[LOOKALIKES.cyrillic.indexOf(letter)] ?? letter);
}

/**
 * One spelling for every way to print, scan or type a code. Store and compare codes in this form.
 * A UPC-A becomes its EAN-13, and a GS1 code its GTIN without the batch and the serial number.
 */
export function canonicalCode(raw: string): string {
  const marked = foldCode(raw)
    .replace(/[\x00-\x1c\x1e\x1f\x7f]/g, '')
    .replace(SCANNER_PREFIX, '');
  const text = marked.replaceAll('\x1d', '');
  const gtin = [GS1_GTIN.exec(marked)?.[1], text].find((one) => one !== undefined && isGtin(one));
  return gtin ? shortestOf(gtin) : text;
}

const SIGHTING_GAP_MS = 1500;

/** Tells a new scan from a code that stays in view: the gap runs from that code's last sighting. */
export function createScanFilter(): (raw: string, nowMs: number) => boolean {
  const lastSeen = new Map<string, number>();
  return (raw, nowMs) => {
    const code = canonicalCode(raw);
    const isNew = nowMs - (lastSeen.get(code) ?? -Infinity) >= SIGHTING_GAP_MS;
    lastSeen.set(code, nowMs);
    return isNew;
  };
}
