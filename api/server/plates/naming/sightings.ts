import { continues, type Mention } from '@/utils/chuck-names';
import { keyOf, wordsOf, type Word } from '@/utils/chuck-names-spelling';
import type { Reading } from '../ocr/decoding';
import { NAME_LABELS, type Lexicon, type ListedChuck } from './lexicon';
import { namesOtherThing } from './other-things';

/** A run of words that could be a name, or a piece of one. */
export interface Phrase {
  text: string;
  key: string;
  /** It follows MODEL or TYPE. */
  isLabelled: boolean;
  /** Its line holds nothing else but labels. */
  isAlone: boolean;
  /** Nothing but labels stands before it. */
  isFirst: boolean;
  nextWord: string;
}

/** One guess at one line, in the register's terms. */
export interface Sighting {
  text: string;
  /** How much of one clear reading it is worth. */
  weight: number;
  mentions: (Mention<ListedChuck> & { phrase: Phrase })[];
  phrases: Phrase[];
  brands: string[];
  isOtherThing: boolean;
}

const MAX_PHRASE_WORDS = 7;
const UNIT = /^(KN|KGF?|NM|RPM|R|MIN|MPA|BAR|MM|HZ|KW)\d?$/;
const RATING = /^([A-Z]?MAX|SPEED|INPUT|PULL|MASS|SERIAL|NO|ID)(\d.*)?$/;
/** What is left of a rating whose words ran together or lost a letter. */
const GLUED_RATING = /\d(M1N1|RPM|KGF|KN)|PEED|NPUT/;
// «S/N 10» is the start of a serial number.
const SERIAL_LABEL = /\b[S5] ?\/ ?N/;
// The «П» after a GOST code comes out as a ninth digit, or as two.
const ACCURACY_CLASS = /(?<=7[12]0\d-\d{4})([017]|1[17])\b/;
// Which size a spindle nose is does not matter, so it may be misread as a letter.
const SPINDLE_NOSE = /(?<=\d\d ?)A[BEGS]$/;
// «Ø» comes out as a zero.
const DIAMETER_SIGN = /^0(?=[1-9]\d\d(\d\d)?$)/;

function phraseOf(words: Word[], from: number, to: number, lexicon: Lexicon): Phrase {
  const text = words
    .slice(from, to)
    .map((word, at) => (at === 0 ? '' : word.gap.trim() || ' ') + word.text)
    .join('');
  return {
    text,
    key: keyOf(text).replace(DIAMETER_SIGN, ''),
    isLabelled: NAME_LABELS.includes(words[from - 1]?.text ?? ''),
    isAlone: words.every((word, at) => (at >= from && at < to) || lexicon.isLabel(word.text)),
    isFirst: words.slice(0, from).every((word) => lexicon.isLabel(word.text)),
    nextWord: words[to]?.text ?? '',
  };
}

function phrasesOf(words: Word[], lexicon: Lexicon): Phrase[] {
  const phrases: Phrase[] = [];
  for (let from = 0; from < words.length; from++) {
    if (continues(words[from - 1], words[from])) continue;
    if (RATING.test(words[from - 1]?.text ?? '') && /^\d+$/.test(words[from]!.text)) continue;
    for (let to = from + 1; to <= Math.min(words.length, from + MAX_PHRASE_WORDS); to++) {
      const last = words[to - 1]!.text;
      if (lexicon.isLabel(last) || RATING.test(last) || (to > from + 1 && UNIT.test(last))) break;
      if (!continues(words[to - 1], words[to])) phrases.push(phraseOf(words, from, to, lexicon));
    }
  }
  return phrases.filter(({ key, nextWord }) => !UNIT.test(nextWord) && !GLUED_RATING.test(key));
}

/** A line's words, mended unless only the line as read names a chuck. */
function wordsIn(text: string, lexicon: Lexicon): Word[] {
  const plain = text.replace(SERIAL_LABEL, ' SERIAL').replace(ACCURACY_CLASS, '').replace(SPINDLE_NOSE, 'A8');
  const mended = wordsOf(lexicon.mend(plain));
  const namesChuck = (words: Word[]): boolean => lexicon.names.mentions(words).length > 0;
  if (namesChuck(mended)) return mended;
  return [wordsOf(plain), lexicon.mendLookAlikes(mended)].find(namesChuck) ?? mended;
}

export function sightingsOf({ guesses, clarity }: Reading, lexicon: Lexicon): Sighting[] {
  // Noise also has a likeliest reading, which must not count as much as a legible line's.
  const legibility = Math.max(0, Math.min(1, (clarity - 0.45) / 0.4));
  return guesses.map(({ text, share }) => {
    const words = wordsIn(text, lexicon);
    const mentions = lexicon.names
      .mentions(words)
      .map((mention) => ({ ...mention, phrase: phraseOf(words, mention.from, mention.to, lexicon) }))
      .filter(({ phrase }) => phrase.text.includes('-') || !UNIT.test(phrase.nextWord));
    return {
      text,
      weight: share * legibility,
      mentions,
      phrases: phrasesOf(words, lexicon),
      brands: share > 0.05 ? lexicon.brandsIn(text) : [],
      isOtherThing: namesOtherThing(text),
    };
  });
}

/** The weight behind each key that `keysOf` finds in the sightings. */
export function tally<Key>(sightings: Sighting[], keysOf: (sighting: Sighting) => Key[]): Map<Key, number> {
  const weights = new Map<Key, number>();
  for (const sighting of sightings) {
    for (const key of new Set(keysOf(sighting))) weights.set(key, (weights.get(key) ?? 0) + sighting.weight);
  }
  return weights;
}
