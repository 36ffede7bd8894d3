import { createRequire } from 'node:module';
import type * as Snowball from 'snowball-stemmers';

const MAX_WORDS = 12;
const SKIPPED = new Set(['для', 'на', 'под', 'к', 'и', 'патрон', 'патрона']);

// The stemmer loses a word whose vowel drops out, and knows no shop slang.
const SYNONYMS: [RegExp, string][] = [
  [/^кулач/, 'кулач'],
  [/^(сухар|т-?га[йе])/, 'сухар'],
  [/^(болт|винт)/, 'винт'],
  [/^(сыр|мягк)/, 'сыр'],
  [/^(за)?кален/, 'кален'],
  [/^кол(ьц|ец)/, 'кольц'],
  [/^расточ/, 'расточ'],
];

/** One spelling for «М12х30», «M12*30» and «12 на 30», and for е and ё. */
function fold(text: string): string {
  return text
    .toLowerCase()
    .replaceAll('ё', 'е')
    .replace(/(\d)\s*(?:[xх×*]|на)\s*(?=\d)/g, '$1x')
    .replace(/(\d),(?=\d)/g, '$1.')
    .replace(/(^|\s)[мm] ?(?=\d)/g, '$1m');
}

export function searchTextOf({
  name,
  sku,
  barcodes = [],
}: {
  name: string;
  sku: string;
  barcodes?: string[];
}): string {
  return fold([name, sku, ...barcodes].join(' '));
}

let stemmer: Snowball.Stemmer | undefined;

/** The library holds twenty languages, so it is loaded for the first search. */
function russianStemOf(word: string): string {
  stemmer ??= (createRequire(import.meta.url)('snowball-stemmers') as typeof Snowball).newStemmer('russian');
  return stemmer.stem(word);
}

function stemOf(word: string): string {
  const synonym = SYNONYMS.find(([spelling]) => spelling.test(word));
  return synonym?.[1] ?? (/^[а-я]{4,}$/.test(word) ? russianStemOf(word) : word);
}

/** The spellings of each word of a query. A product's `searchText` must hold one spelling of every word. */
export function searchTermsOf(query: string): string[][] {
  return fold(query)
    .split(/\s+/)
    .filter((word) => word && !SKIPPED.has(word))
    .slice(0, MAX_WORDS)
    .map((word) => {
      const stem = stemOf(word);
      return word.includes(stem) ? [stem] : [stem, word];
    });
}
