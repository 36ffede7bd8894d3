import { sum } from './money';

/** An identifier as people paste it, less its spaces, dashes and a leading «ИНН» or «№». */
export function cleanIdentifier(typed: string): string {
  return typed
    .toUpperCase()
    .replace(/^\s*(ИНН|КПП|ОГРНИП|ОГРН|БИК)/, '')
    .replace(/[\s\u200b\u2010-\u2015:№-]/g, '');
}

function weightedSum(digits: string, weights: readonly number[]): number {
  return sum([...digits].map((digit, index) => Number(digit) * (weights[index % weights.length] ?? 0)));
}

const INN_WEIGHTS = [3, 7, 2, 4, 10, 3, 5, 9, 4, 6, 8];

function innDigitHolds(inn: string, position: number): boolean {
  const expected = (weightedSum(inn.slice(0, position), INN_WEIGHTS.slice(-position)) % 11) % 10;
  return expected === Number(inn[position]);
}

/** A company's 10 digits or a person's 12. No region is 00, which also refuses an all-zero INN. */
export function isValidInn(inn: string): boolean {
  if (!/^(?!00)(\d{10}|\d{12})$/.test(inn)) return false;
  return inn.length === 10 ? innDigitHolds(inn, 9) : innDigitHolds(inn, 10) && innDigitHolds(inn, 11);
}

export function isValidKpp(kpp: string): boolean {
  return /^(?!00)\d{4}[0-9A-Z]{2}\d{3}$/.test(kpp);
}

/** A company's OGRN (13 digits) or a sole trader's OGRNIP (15). */
export function isValidOgrn(ogrn: string): boolean {
  if (!/^[1-9](\d{12}|\d{14})$/.test(ogrn)) return false;
  const modulus = ogrn.length === 13 ? 11 : 13;
  return (Number(ogrn.slice(0, -1)) % modulus) % 10 === Number(ogrn.slice(-1));
}

function accountKeyHolds(prefix: string, account: string): boolean {
  return /^\d{20}$/.test(account) && weightedSum(prefix + account, [7, 1, 3]) % 10 === 0;
}

export function isValidAccount(account: string, bik: string): boolean {
  return accountKeyHolds(bik.slice(-3), account);
}

export function isValidCorrespondentAccount(account: string, bik: string): boolean {
  return accountKeyHolds(`0${bik.slice(4, 6)}`, account);
}
