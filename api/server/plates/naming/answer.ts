import { SURE_CONFIDENCE, type PlateCandidate, type PlateReading } from '@/api/contract/plates';
import { keyOf } from '@/utils/chuck-names-spelling';
import { GOST_BRAND } from '@/utils/chuck-title';
import type { Lexicon, ListedChuck } from './lexicon';
import { likeness } from './likeness';
import type { Judgement } from './scoring';
import { tally, type Phrase, type Sighting } from './sightings';

const GOST_CODE = /^(7100|7102|7103|7200)[- ]?(\d{4})/;
export const NEAR = 0.6;

const ADVICE = {
  noText: 'Надпись не видна. Протрите торец патрона, посветите сбоку и снимите маркировку ближе, без бликов.',
  otherThing: 'Похоже, это маркировка не патрона, а другого узла. Снимите торец самого патрона целиком.',
  noModel: 'Модель не попала в кадр или закрыта кулачком. Разведите кулачки и снимите весь торец патрона.',
  unlisted:
    'Такой модели нет в нашем справочнике. Сверьте её с маркировкой: если прочитано верно, измерьте крепление.',
  unclear:
    'Модель прочитана неуверенно. Выберите её из списка или снимите надпись ближе, прямо и без бликов.',
};

function likenessTo({ key, isFirst }: Phrase, name: string): number {
  const isPiece = key.length >= (isFirst ? 3 : 5) && (name.startsWith(key) || name.endsWith(key));
  return Math.max(likeness(key, name), isPiece ? NEAR + (0.3 * key.length) / name.length : 0);
}

/** How much a phrase looks like a model's name, listed or not, from 0 to 1. */
export function nameLikeness(phrase: Phrase, lexicon: Lexicon): number {
  if (GOST_CODE.test(phrase.text)) return 1;
  if (phrase.key.length < 3 || !(/\d/.test(phrase.text) || lexicon.isPiece(phrase.key))) return 0;
  const nearest = lexicon.names.spellings.reduce(
    (most, { key }) => Math.max(most, likenessTo(phrase, key)),
    0,
  );
  return phrase.isLabelled && phrase.isAlone ? Math.max(0.9, nearest) : nearest;
}

/** The phrase that most looks like the model's name, with the weight of the readings that agree on it. */
export function nameAsRead(
  sightings: Sighting[],
  lexicon: Lexicon,
): { text: string; weight: number; like: number } | undefined {
  const weights = tally(sightings, ({ phrases }) => phrases.map(({ key }) => key));
  const named = sightings
    .filter(({ weight }) => weight > 0.2)
    .flatMap(({ phrases }) =>
      phrases.filter(({ text, isLabelled }) => /\d/.test(text) && (isLabelled || /\D/.test(text))),
    )
    .map((phrase) => ({ ...phrase, weight: weights.get(phrase.key)!, like: nameLikeness(phrase, lexicon) }))
    .filter(({ like }) => like >= NEAR);
  const rank = ({ like, weight, isAlone }: (typeof named)[number]): number =>
    like ** 2 * Math.min(weight, 3) * (isAlone ? 2 : 1);
  return named.sort((a, b) => rank(b) - rank(a))[0];
}

function candidatesOf(sightings: Sighting[], { scores, brands }: Judgement, lexicon: Lexicon): ListedChuck[] {
  const phrases = sightings.filter(({ weight }) => weight > 0.2).flatMap((sighting) => sighting.phrases);
  const ranked = lexicon.names.spellings.map(({ entry, key }) => {
    const seen = scores.find((score) => score.entry === entry)?.confidence ?? 0;
    const like = phrases.reduce((most, phrase) => Math.max(most, likenessTo(phrase, key)), 0);
    const rank = like + seen + (brands.includes(entry.brand) ? 0.3 : 0);
    return { entry, rank: like >= NEAR || seen > 0.05 ? rank : 0 };
  });
  const likely = ranked.filter(({ rank }) => rank > 0.7).sort((a, b) => b.rank - a.rank);
  return [...new Set(likely.map(({ entry }) => entry))].slice(0, 3);
}

const toCandidate = ({ id, brand, model, diameterMm }: ListedChuck): PlateCandidate => ({
  id,
  brand,
  model,
  diameterMm,
});

/** What the buyer is told. `text` is the lines as read. */
export function answer(
  { sightings, text }: { sightings: Sighting[]; text: string[] },
  judgement: Judgement,
  lexicon: Lexicon,
): PlateReading {
  const [best] = judgement.scores;
  const confidence = Math.floor(100 * (best?.confidence ?? 0)) / 100;
  if (best && confidence >= SURE_CONFIDENCE) {
    const { id, ...named } = toCandidate(best.entry);
    return { ...named, chuckModelId: id, confidence, candidates: [], text, advice: null };
  }

  const unsure = { brand: null, model: null, diameterMm: null, chuckModelId: null, candidates: [], text };
  if (judgement.isOtherThing) return { ...unsure, confidence: 0, advice: ADVICE.otherThing };
  const read = nameAsRead(sightings, lexicon);
  const code = GOST_CODE.exec(read?.text ?? '');
  const isUnlisted = read && read.weight > 1.5 && !lexicon.isPiece(keyOf(read.text)) && confidence < 0.05;
  const whenUnread = text.length > 0 ? ADVICE.noModel : ADVICE.noText;
  const whenRead = isUnlisted ? ADVICE.unlisted : ADVICE.unclear;
  return {
    ...unsure,
    brand: code ? GOST_BRAND : (judgement.brands[0] ?? null),
    model: code ? `${code[1]}-${code[2]}` : (read?.text ?? null),
    confidence,
    candidates: candidatesOf(sightings, judgement, lexicon).map(toCandidate),
    advice: read ? whenRead : whenUnread,
  };
}
