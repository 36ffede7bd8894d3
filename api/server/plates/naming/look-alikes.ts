import { bareKeysOf, keyOf, type Word } from '@/utils/chuck-names-spelling';

/**
 * What the recogniser gives in place of a sign. One of each pair is a letter and the other a digit,
 * since a digit for a digit, or a letter for a letter, makes another model.
 */
const MISTAKEN_FOR: Record<string, string> = {
  B: '8',
  S: '5',
  D: '0',
  0: 'DQ',
  1: 'L',
  2: 'Z',
  5: 'S',
  6: 'G',
};
const MAX_WORDS = 6;

const shapeOf = (key: string): string =>
  key.replace(/[BGSDQLZ]/g, (letter) => ({ B: '8', G: '6', S: '5', L: '1', Z: '2' })[letter] ?? '0');

const mayBeReadAs = (name: string, seen: string): boolean =>
  [...name].every((sign, at) => sign === seen[at] || MISTAKEN_FOR[sign]?.includes(seen[at]!));

function respell(span: Word[], name: string): Word[] {
  let at = 0;
  return span.map((word) => ({ ...word, text: word.text.replace(/./g, (sign) => name[at++] ?? sign) }));
}

/** Puts right the look-alikes in a line, where that spells one of the keys. */
export function lookAlikeMender(keys: string[]): (words: Word[]) => Word[] {
  const byShape = new Map(keys.map((key) => [shapeOf(key), key]));

  function nameLike(span: Word[]): string | undefined {
    const written = span.map(({ gap, text }, at) => (at > 0 ? gap : '') + text).join('');
    // Digits alone are a serial number or a bearing's, such as 8208.
    if (!/[A-Z-]/.test(written) || !/\d/.test(written)) return undefined;
    const key = keyOf(written);
    for (const seen of [key, ...bareKeysOf(key)]) {
      const name = byShape.get(shapeOf(seen));
      if (name && mayBeReadAs(name, seen)) return name;
    }
    return undefined;
  }

  return (words) => {
    for (let from = 0; from < words.length; from++) {
      for (let to = Math.min(words.length, from + MAX_WORDS); to > from; to--) {
        const span = words.slice(from, to);
        const name = nameLike(span);
        if (name) return words.toSpliced(from, span.length, ...respell(span, name));
      }
    }
    return words;
  };
}
