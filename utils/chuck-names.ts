import {
  bareKeysOf,
  breaksOf,
  keyOf,
  keysOf,
  soundOf,
  toLatin,
  variantsOf,
  wordsOf,
  type Word,
} from './chuck-names-spelling';

export interface NamedChuck {
  id: string;
  brand: string;
  model: string;
  /** Other spellings of the model. One without a digit is another name of the brand. */
  aliases: readonly string[];
}

export interface Spelling<Entry> {
  entry: Entry;
  key: string;
  breaks: Set<number>;
  /** Derived by us, and so second to a name of the same brand that the register holds. */
  isVariant: boolean;
}

/** A whole name in a text: `words[from]` up to, and without, `words[to]`. Brands may share a name. */
export interface Mention<Entry> {
  entries: Entry[];
  key: string;
  from: number;
  to: number;
}

export interface ChuckNames<Entry extends NamedChuck> {
  /** The chucks that a free text names in full, in order. It never takes one model for another. */
  find(text: string): Entry[];
  /** For a search field: the chucks that the query names, then those that it begins to name. */
  search(query: string): Entry[];
  /** The brands that a text names, in Latin or in Russian. */
  brandsIn(text: string): string[];
  mentions(words: Word[]): Mention<Entry>[];
  spellings: Spelling<Entry>[];
}

const MAX_NAME_WORDS = 9;
const hasDigit = (text: string): boolean => /\d/.test(text);
const unique = <Item>(items: Item[]): Item[] => [...new Set(items)];

function spellingsOf<Entry extends NamedChuck>(entry: Entry): Spelling<Entry>[] {
  const listed = [entry.model, ...entry.aliases.filter(hasDigit)].map((name) => toLatin(name));
  return unique([...listed, ...listed.flatMap(variantsOf)]).map((name) => ({
    entry,
    key: keyOf(name),
    breaks: breaksOf(name),
    isVariant: !listed.includes(name),
  }));
}

/** Whether a dash or a point ties a word to the one before, as in 2405-200-53K. */
export function continues(before: Word | undefined, word: Word | undefined): boolean {
  if (!before || !word || /^[A-Z]{4,}$/.test(before.text)) return false;
  return word.gap === '-' || (word.gap === '.' && /^\d\d$/.test(before.text.slice(-1) + word.text[0]));
}

/** Indexes the register's names. Build it once for each version of the register. */
export function indexChuckNames<Entry extends NamedChuck>(entries: readonly Entry[]): ChuckNames<Entry> {
  const spellings = entries.flatMap(spellingsOf);
  const byKey = new Map<string, Spelling<Entry>[]>();
  for (const spelling of spellings) byKey.set(spelling.key, [...(byKey.get(spelling.key) ?? []), spelling]);

  const brandsBySound = new Map<string, string[]>();
  for (const { brand, aliases } of entries) {
    const names = [brand, ...brand.split('-'), ...aliases.filter((alias) => !hasDigit(alias))];
    for (const sound of names.map(soundOf)) {
      brandsBySound.set(sound, unique([...(brandsBySound.get(sound) ?? []), brand]));
    }
  }

  function spelledBy(span: Word[]): Spelling<Entry>[] {
    let key = '';
    const breaks = span.map(({ text }) => (key += keyOf(text)).length);
    for (const form of [key, ...bareKeysOf(key)]) {
      const fitting = byKey
        .get(form)
        ?.filter((spelling) => breaks.every((at) => at >= form.length || spelling.breaks.has(at)));
      if (!fitting?.length) continue;
      const listedBy = fitting.filter(({ isVariant }) => !isVariant).map(({ entry }) => entry.brand);
      return fitting.filter(({ entry, isVariant }) => !isVariant || !listedBy.includes(entry.brand));
    }
    return [];
  }

  function longestFrom(words: Word[], from: number): Mention<Entry> | undefined {
    if (continues(words[from - 1], words[from])) return undefined;
    for (let to = Math.min(words.length, from + MAX_NAME_WORDS); to > from; to--) {
      if (continues(words[to - 1], words[to])) continue;
      const found = spelledBy(words.slice(from, to));
      if (found[0]) return { entries: unique(found.map(({ entry }) => entry)), key: found[0].key, from, to };
    }
    return undefined;
  }

  function mentions(words: Word[]): Mention<Entry>[] {
    const found: Mention<Entry>[] = [];
    for (let from = 0; from < words.length;) {
      const mention = longestFrom(words, from);
      if (mention) found.push(mention);
      from = mention?.to ?? from + 1;
    }
    return found;
  }

  function brandsIn(text: string): string[] {
    const words = text.match(/[A-Za-zÀ-ÿА-яЁё]{3,}/g) ?? [];
    const phrases = words.flatMap((word, at) => [word, word + (words[at + 1] ?? '')]);
    return unique(phrases.flatMap((phrase) => brandsBySound.get(soundOf(phrase)) ?? []));
  }

  function find(text: string): Entry[] {
    const brands = brandsIn(text);
    const isOfBrand = (entry: Entry): boolean => brands.includes(entry.brand);
    const [byLook = [], bySound = []] = (['look', 'sound'] as const).map((by) => {
      const words = wordsOf(toLatin(text, by));
      return mentions(words).flatMap(({ entries: named, key, from, to }) => {
        if (named.some(isOfBrand)) return named.filter(isOfBrand);
        // «в 12 часов» is a preposition and a number.
        const mayBeProse = key.length <= 3 && words[from + 1]?.gap === ' ' && to - from === 2;
        return mayBeProse && words.length > 2 ? [] : named;
      });
    });
    const soundsRight = byLook.length === 0 || (!byLook.some(isOfBrand) && bySound.some(isOfBrand));
    return unique(soundsRight ? bySound : byLook);
  }

  function brandsBegunBy(word: string): string[] {
    if (hasDigit(word) || word.length < 3) return [];
    const named = brandsIn(word);
    if (named.length > 0) return named;
    const typed = toLatin(word, 'sound');
    return unique(entries.map(({ brand }) => brand)).filter((brand) => toLatin(brand).includes(typed));
  }

  function search(query: string): Entry[] {
    const words = query.split(/\s+/).filter((word) => word && !/^патрон/i.test(word));
    const brandsByWord = words.map(brandsBegunBy).filter((brands) => brands.length > 0);
    const rest = words.filter((word) => brandsBegunBy(word).length === 0).join(' ');
    const ofBrand = spellings.filter(({ entry }) =>
      brandsByWord.every((brands) => brands.includes(entry.brand)),
    );
    const [look, sound] = keysOf(rest);
    const named = find(query);
    const begun = [
      ofBrand.filter(({ key }) => key.startsWith(look)),
      ofBrand.filter(({ key }) => key.startsWith(sound)),
      named.length > 0 ? [] : ofBrand.filter(({ key }) => key.includes(look)),
    ].find((found) => found.length > 0);
    return unique([...named, ...(begun ?? []).map(({ entry }) => entry)]);
  }

  return { find, search, brandsIn, mentions, spellings };
}
