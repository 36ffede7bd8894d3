import { subtype } from '@/api/contract/products';
import type { Register } from '../../fitment';
import { fold, readNumbers, type Numbers } from './measurements';
import type { Memory, Request, Wish } from './request';
import * as vocabulary from './vocabulary';
import { goodsWordOf, readWish } from './wish';

// A longer message is a letter, and a person should read it.
const MAX_WORDS = 60;
const MAX_NAME_WORDS = 6;
const MAX_MODELS = 8;

const wordsOf = (text: string): string[] => text.match(/[\p{L}\d]+(?:[-./][\p{L}\d]+)*/gu) ?? [];

/** Finds the register's models, and gives the text without their names. «не B-208» names no model. */
function takeModels(
  text: string,
  { names }: Register,
): { modelIds: string[]; rest: string; isDenied: boolean } {
  const words = text.replace(/[,;:!?()](?!\d)/g, '$& ').split(/\s+/);
  const modelIds: string[] = [];
  let isDenied = false;
  for (const model of names.find(text).slice(0, MAX_MODELS)) {
    const spans = Array.from({ length: MAX_NAME_WORDS }, (_none, extra) =>
      words.map((_word, from) => [from, from + extra + 1] as const),
    ).flat();
    const [from, to] = spans.find((span) =>
      names.find(`${model.brand} ${words.slice(...span).join(' ')}`).includes(model),
    ) ?? [0, 0];
    const before = words
      .slice(0, from)
      .filter((word) => !/^(на|для|к|под)$/i.test(word) && names.brandsIn(word).length === 0);
    if (vocabulary.NEGATION.test(before.at(-1)?.toLowerCase() ?? '')) isDenied = true;
    else modelIds.push(model.id);
    words.fill(',', from, to);
  }
  return { modelIds, rest: words.join(' '), isDenied };
}

/** Adds to the goods what the numbers say. «А высотой 80?» narrows what was asked before. */
function refineWish(named: Wish | null, numbers: Numbers, text: string, memory: Memory): Wish | null {
  const { pitch, screwLengthMm, heightMm } = numbers;
  const tall = subtype.safeParse(`tall_h${heightMm}`).data;
  const inStockOnly = vocabulary.IN_STOCK_ONLY.test(text) || undefined;
  if (!named && !tall && !screwLengthMm && !pitch && !inStockOnly) return null;
  const implied: Wish = {
    wantsJaws: !screwLengthMm,
    jawTypes: [],
    subtypes: [],
    parts: screwLengthMm ? ['screw'] : [],
  };
  const wish = named ?? (tall || screwLengthMm ? implied : (memory.wish ?? implied));
  return {
    ...wish,
    ...(tall && { jawTypes: wish.jawTypes.length > 0 ? wish.jawTypes : ['soft'], subtypes: [tall] }),
    ...(pitch && { pitch }),
    ...(screwLengthMm && { screwLengthMm }),
    ...(inStockOnly && { inStockOnly }),
  };
}

/** The built-in understanding of a message: the register's names, sizes and a vocabulary of the trade. */
export function understand(message: string, memory: Memory, register: Register): Request {
  const isLetter = wordsOf(message).length > MAX_WORDS;
  const { modelIds, rest: unnamed, isDenied } = takeModels(isLetter ? '' : message, register);
  const text = fold(unnamed);
  const numbers = readNumbers(text, memory.asked);
  const { measured } = numbers;
  const words = wordsOf(
    vocabulary.PHRASES.reduce((rest, [phrase, word]) => rest.replace(phrase, word), numbers.rest),
  );
  const wish = refineWish(readWish(words), numbers, text, memory);

  const { FILLER, GREETING, THANKS, NEGATION, LATHE, DEMAND } = vocabulary;
  const others = words.filter(
    (word) => !goodsWordOf(word) && ![FILLER, GREETING, THANKS, NEGATION].some((known) => known.test(word)),
  );
  const brands = register.names.brandsIn(words.join(' '));
  const sizes = register.models.flatMap(({ diameterMm, bodyDiameterMm }) => [diameterMm, bodyDiameterMm]);
  const bareSize = others.find((word) => sizes.includes(Number(word)));
  if (bareSize) measured.diameterMm ??= Number(bareSize);
  const isOfBrand = (word: string): boolean =>
    register.names.brandsIn(word).length > 0 ||
    brands.some((brand) => brand.toLowerCase().split(' ').includes(word));
  const unknown = others.filter((word) => word !== bareSize && !/^\d$/.test(word) && !isOfBrand(word));
  const namesOtherChuck = vocabulary.OTHER_CHUCK.test(text);
  const namesLathe = unknown.some((word) => LATHE.test(word));
  const codes = namesLathe ? [] : unknown.filter((word) => /[a-z]|\d/.test(word) && !/^\d\d$/.test(word));
  const guesses = codes.length > 0 ? register.names.search([...brands, ...codes].join(' ')) : [];

  const follows = (at: number, ...kinds: RegExp[]): boolean =>
    kinds.some((kind) => kind.test(words[at - 1] ?? ''));
  const mayBeName = (word: string, at: number): boolean =>
    unknown.includes(word) && (!vocabulary.NOT_A_NAME.test(word) || follows(at, vocabulary.PREPOSITION));

  function topicOf(): Request['topic'] {
    const isOddHeight = numbers.heightMm !== undefined && !wish?.subtypes[0]?.startsWith('tall');
    if (isLetter || isOddHeight || vocabulary.FOR_MANAGER.test(text)) return 'for_manager';
    if (modelIds.length === 0 && vocabulary.MODEL_UNKNOWN.test(text))
      return memory.asked && memory.asked !== 'model' ? 'for_manager' : 'model_unknown';

    if (wish) return 'goods';
    // «Нужна пружина для B-208» and «B-208 не зажимает» name a chuck, and ask for nothing in the catalog.
    if (
      words.some(
        (word, at) => follows(at, DEMAND, NEGATION) && unknown.includes(word) && !codes.includes(word),
      )
    )
      return 'unclear';
    if (modelIds.length === 0 && vocabulary.WHAT_TO_DO.test(text)) return 'greeting';
    if (namesLathe || isDenied || namesOtherChuck) return 'goods';
    if (modelIds.length + brands.length + Object.keys(measured).length > 0) return 'goods';
    if (unknown.length === codes.length && (codes.length > 0 || vocabulary.ABOUT_GOODS.test(text)))
      return 'goods';
    if (words.some((word) => THANKS.test(word)) && unknown.length < 2) return 'thanks';
    const isGreeting = words.length === 0 || words.some((word) => GREETING.test(word));
    return isGreeting && unknown.length === 0 ? 'greeting' : 'unclear';
  }

  return {
    topic: topicOf(),
    wish,
    modelIds,
    guessIds: guesses.map(({ id }) => id),
    brands,
    measured,
    codes,
    mayChangeChuck: isDenied || namesOtherChuck || namesLathe || words.some(mayBeName),
  };
}
