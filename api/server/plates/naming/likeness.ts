/** The fewest edits that turn `wanted` into `text`, or with `anywhere` into some part of it. */
export function editDistance(wanted: string, text: string, anywhere = false): number {
  const row = Array.from({ length: text.length + 1 }, (_, at) => (anywhere ? 0 : at));
  for (let line = 0; line < wanted.length; line++) {
    let diagonal = row[0]!;
    row[0] = line + 1;
    for (let at = 1; at <= text.length; at++) {
      const replaced = diagonal + (wanted[line] === text[at - 1] ? 0 : 1);
      diagonal = row[at]!;
      row[at] = Math.min(replaced, diagonal + 1, row[at - 1]! + 1);
    }
  }
  return anywhere ? Math.min(...row) : row[text.length]!;
}

/** From 0 to 1. Keys of very different length count as unlike without a closer look. */
export function likeness(first: string, second: string): number {
  const longer = Math.max(first.length, second.length);
  if (Math.abs(first.length - second.length) > 0.4 * longer) return 0;
  return 1 - editDistance(first, second) / longer;
}

/** Whether a text holds a word, allowing one wrong letter in five. */
export function holdsWord(text: string, word: string): boolean {
  return editDistance(word, text, true) <= Math.floor(word.length / 5);
}

/**
 * How strongly reading `seen` speaks against the name `key`. Another digit, or one more, makes another
 * model. A lost sign, or a letter for a digit, is what a poor reading of the same name gives.
 */
export function rivalry(key: string, seen: string): number {
  if (seen === key || Math.abs(seen.length - key.length) > 1 || editDistance(key, seen) > 1) return 0;
  if (seen.length < key.length) return 0.05;
  const at = [...seen].findIndex((sign, index) => sign !== key[index]);
  const isDigit = /\d/.test(seen[at]!);
  if (seen.length > key.length) return isDigit ? 0.8 : 0.4;
  if (isDigit !== /\d/.test(key[at]!)) return 0.1;
  return isDigit ? 0.8 : 0.4;
}
