const CYRILLIC = [...'АБВГДЕЖЗИКЛМНОПРСТУФХЦЧШЩЪЫЬЭЮЯ'];
const SOUNDS = 'A B V G D E ZH Z I K L M N O P R S T U F H TS CH SH SH  I  E U A'.split(' ');
const BY_SOUND = Object.fromEntries(CYRILLIC.map((letter, at) => [letter, SOUNDS[at]]));
const BY_LOOK = { ...BY_SOUND, В: 'B', З: '3', Н: 'H', Р: 'P', С: 'C', У: 'Y', Х: 'X' };

/** Upper-case Latin. «В» and «Н» stand for B and H by their look, and for V and N by their sound. */
export function toLatin(text: string, by: 'look' | 'sound' = 'look'): string {
  const letters: Record<string, string | undefined> = by === 'look' ? BY_LOOK : BY_SOUND;
  return text
    .toUpperCase()
    .normalize('NFD')
    .replace(/[\u0300-\u036f]/g, '')
    .replace(/[\u2010-\u2015\u2212_]/g, '-')
    .replace(/[А-Я]/g, (letter) => letters[letter] ?? letter);
}

export interface Word {
  text: string;
  /** What stands between this word and the one before. */
  gap: string;
}

export function wordsOf(latin: string): Word[] {
  return [...latin.matchAll(/([^A-Z0-9]*)([A-Z0-9]+)/g)].map(([, gap = '', text = '']) => ({ gap, text }));
}

/** What is left of a name without its spaces and dashes. O and 0 are one sign, and so are I and 1. */
export function keyOf(latin: string): string {
  return latin
    .replace(/[^A-Z0-9]/g, '')
    .replace(/O/g, '0')
    .replace(/I/g, '1');
}

/** A typed name's two keys, since its Cyrillic letters may stand for Latin ones by look or by sound. */
export function keysOf(text: string): [look: string, sound: string] {
  return [keyOf(toLatin(text)), keyOf(toLatin(text, 'sound'))];
}

/** The places in a name's key where a space or a dash may stand. */
export function breaksOf(latin: string): Set<number> {
  let length = 0;
  return new Set((latin.match(/[A-Z]+|\d+/g) ?? []).map((run) => (length += run.length)));
}

/** Other ways to write a name: with or without a size's leading zero, and without a long family word. */
export function variantsOf(latin: string): string[] {
  return [
    latin.replace(/([A-Z][ -]?)0(\d)$/, '$1$2'),
    latin.replace(/([A-Z][ -]?)(\d)$/, '$1-0$2'),
    latin.replace(/^[A-Z]{4,}[ -](?=\w*[A-Z].* \d)/, ''),
    latin.replace(/[ .-]XX$/, ''),
  ];
}

/** The keys that a written name stands for, once its spindle nose, accuracy class or version is set aside. */
export function bareKeysOf(key: string): string[] {
  return [
    key.replace(/(\d)A\d{1,3}$/, '$1'),
    key.replace(/^(7[12]0\d{5})[A-Z]{1,2}$/, '$1'),
    key.replace(/^(\d{6})\d\d[A-Z]?$/, '$1XX'),
  ].filter((bare) => bare !== key);
}

/** A brand's consonants, which survive Russian spelling and case endings: «китагаву» and Kitagawa. */
export function soundOf(word: string): string {
  return toLatin(word.replace(/(?<=\S{3})(ом|ов|ам|ах|ами)$/i, ''), 'sound')
    .replace(/[^A-Z]/g, '')
    .replace(/^AV/, 'AU')
    .replace(/S?CH|SH/g, '#')
    .replace(/([AEIOU])H/g, '$1')
    .replace(/[CWXZ]/g, (letter) => ({ C: 'K', W: 'V', X: 'KS' })[letter] ?? 'S')
    .replace(/(.)\1/g, '$1')
    .replace(/[AEIOUY]/g, '');
}
