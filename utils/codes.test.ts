import fc from 'fast-check';
import { describe, expect, test } from 'vitest';
import { canonicalCode, checkDigitOf, createScanFilter } from './codes';

const digits = (length: number) => fc.stringMatching(new RegExp(`^[1-9]\\d{${length - 1}}$`));
const gtin = (length: number) => digits(length - 1).map((body) => body + checkDigitOf(body));
const serial = fc.stringMatching(/^[A-Za-z0-9]{1,20}$/);

describe('the canonical form', () => {
  test.each([
    ['4006381333931', '4006381333931'],
    ['4 006381 333931', '4006381333931'],
    ['96385074', '96385074'],
    ['036000291452', '0036000291452'],
    [']E04006381333931\r\n', '4006381333931'],
    [']d2010400638133393110L7\x1d21AB', '4006381333931'],
    ['10L7\x1d0104006381333931', '4006381333931'],
    ['(01)14006381333938(10)L7', '14006381333938'],
    ['4006381333932', '4006381333932'],
    ['00-00001234', '00-00001234'],
    [' кс–208 м ', 'KC-208M'],
  ])('of %j is %j', (raw, code) => expect(canonicalCode(raw)).toBe(code));

  test('never changes again', () => {
    const code = fc.oneof(gtin(8), gtin(12), gtin(14), fc.stringMatching(/^[0-9A-Za-zА-Яа-я /.-]{0,30}$/));
    fc.assert(
      fc.property(code, (raw) => void expect(canonicalCode(canonicalCode(raw))).toBe(canonicalCode(raw))),
    );
  });

  test('of a GS1 code is its EAN-13, whatever the batch, the serial number and the scanner', () => {
    const prefix = fc.constantFrom('', ']C1', ']d2', '\x1d', 'è');
    fc.assert(
      fc.property(prefix, gtin(13), serial, serial, (start, ean, batch, number) => {
        expect(canonicalCode(`${start}010${ean}10${batch}\x1d21${number}`)).toBe(ean);
        expect(canonicalCode(`(01)0${ean}(21)${number}`)).toBe(ean);
      }),
    );
  });

  test('keeps different numbers apart', () => {
    const any = fc.oneof(gtin(8), gtin(12), gtin(13), gtin(14));
    fc.assert(
      fc.property(any, any, (one, other) => {
        expect(canonicalCode(one) === canonicalCode(other)).toBe(one === other);
      }),
    );
  });

  test('known bug 12: a UPC-A is one code with and without its zero, and an accounting code is not', () => {
    fc.assert(
      fc.property(gtin(12), (upc) => {
        for (const read of [upc, `0${upc}`, `00${upc}`]) expect(canonicalCode(read)).toBe(`0${upc}`);
      }),
    );
    expect(['00123', '123'].map(canonicalCode)).toEqual(['00123', '123']);
  });
});

describe('known bug 11: the scan filter', () => {
  function counted(sightings: [code: string, atMs: number][]) {
    const isNew = createScanFilter();
    return sightings.filter(([code, atMs]) => isNew(code, atMs)).map(([code]) => code);
  }

  test('counts a box held in view once', () => {
    expect(counted(Array.from({ length: 152 }, (_, frame) => ['A', frame * 33]))).toEqual(['A']);
  });

  test('counts three sightings 2.1 s apart three times', () => {
    expect(counted([0, 2100, 4200].map((atMs) => ['A', atMs]))).toEqual(['A', 'A', 'A']);
  });

  test('counts A, B, A within a second once each', () => {
    expect(counted(['A', 'B', 'A'].map((code, turn) => [code, turn * 400]))).toEqual(['A', 'B']);
  });

  test('takes both readings of a UPC-A for one code', () => {
    expect(counted(['036000291452', '0036000291452'].map((code) => [code, 0]))).toHaveLength(1);
  });
});
