import { indexChuckNames, type ChuckNames, type NamedChuck } from '@/utils/chuck-names';
import { keyOf, toLatin, type Word } from '@/utils/chuck-names-spelling';
import { GOST_BRAND } from '@/utils/chuck-title';
import { holdsWord } from './likeness';
import { lookAlikeMender } from './look-alikes';

export interface ListedChuck extends NamedChuck {
  diameterMm: number;
}

/** What the register lets the reader expect in a photo. */
export interface Lexicon {
  names: ChuckNames<ListedChuck>;
  /** Sets apart and mends the long words that the recogniser glues to a name or gets one letter of wrong. */
  mend(text: string): string;
  /** Reads 8 as B, Z as 2 and the like, where that spells a listed name. */
  mendLookAlikes(words: Word[]): Word[];
  brandsIn(text: string): string[];
  /** Whether a word only introduces a name: a label, a brand or the CE mark. */
  isLabel(word: string): boolean;
  /** Whether a longer name begins with this key. */
  canGoOn(key: string): boolean;
  /** Whether a key is the beginning or the end of some name. */
  isPiece(key: string): boolean;
}

export const NAME_LABELS = ['MODEL', 'TYPE'];
const OTHER_LABELS = ['SIZE', 'TYP', 'MOD', 'CE'];
const CE_MARK = /^C ?E(?=[A-Z])/;
// The shipped recogniser has no Cyrillic, and gives Latin look-alikes for «ГОСТ» and «СССР».
const SOVIET_MARK = /CCCP|[FTRI][O0]CT ?\d/;

/** Matches a word with one letter wrong or lost. The last must be right, or a name's first could pass for it. */
function withOneFault(word: string): RegExp {
  const faults = [...word.slice(0, -1)].map(
    (_, at) => `${word.slice(0, at)}${at > 0 ? '.{0,2}?' : '.?'}${word.slice(at + 1)}`,
  );
  // After an inlaid letter the line may be found to begin anew.
  return new RegExp([word, ...faults.map((fault) => `\\b${fault}`), `^.?${word.slice(2)}`].join('|'));
}

export function createLexicon(register: readonly ListedChuck[]): Lexicon {
  const names = indexChuckNames(register);
  const brandWords = [...new Set(register.map(({ brand }) => brand))].flatMap((brand) => {
    // A logo may stack the halves of a name such as AutoStrong.
    const parts = [...toLatin(brand).split('-'), ...(brand.match(/(?<=[a-z])[A-Z][a-z]{4,}/g) ?? [])];
    return parts.map((part) => ({ brand, word: part.toUpperCase().replace(/[^A-Z0-9]/g, '') }));
  });
  const familyWords = register.flatMap(({ model }) => toLatin(model).match(/\b[A-Z]{4,}\b/g) ?? []);
  const labels = new Set([...NAME_LABELS, ...OTHER_LABELS, ...brandWords.map(({ word }) => word)]);
  const mends = [...new Set([...NAME_LABELS, ...familyWords])].map((word) => ({
    word,
    at: withOneFault(word),
  }));
  const longBrands = brandWords.filter(({ word }) => word.length > 3);

  const beginnings = new Set<string>();
  const ends = new Set<string>();
  for (const { key, breaks, isVariant } of names.spellings) {
    for (let at = 1; at < key.length; at++) {
      if (!isVariant) beginnings.add(key.slice(0, at));
      if (breaks.has(at)) ends.add(key.slice(at));
    }
  }

  return {
    names,
    mend(text) {
      const parted = longBrands.reduce((line, { word }) => line.replace(word, ` ${word} `), text);
      return mends
        .reduce((line, { word, at }) => line.replace(at, ` ${word} `), parted)
        .replace(CE_MARK, 'CE ');
    },
    mendLookAlikes: lookAlikeMender(names.spellings.map(({ key }) => key)),
    brandsIn(text) {
      const key = keyOf(text);
      const seen = brandWords.filter(({ word }) => holdsWord(key, keyOf(word))).map(({ brand }) => brand);
      return SOVIET_MARK.test(text) ? [...seen, GOST_BRAND] : seen;
    },
    isLabel: (word) => labels.has(word),
    canGoOn: (key) => beginnings.has(key),
    isPiece: (key) => beginnings.has(key) || ends.has(key),
  };
}
