import { SURE_CONFIDENCE } from '@/api/contract/plates';
import type { Lexicon, ListedChuck } from './lexicon';
import { editDistance, rivalry } from './likeness';
import { assemble, type Assembly } from './pieces';
import { tally, type Sighting } from './sightings';

export interface Score {
  entry: ListedChuck;
  confidence: number;
}

export interface Judgement {
  /** The entries that were seen, the likeliest first. */
  scores: Score[];
  brands: string[];
  /** The marking is that of a cylinder, a motor or the like. */
  isOtherThing: boolean;
}

/** The evidence for one entry, in clear readings. */
interface Claim {
  entry: ListedChuck;
  key: string;
  support: number;
  /** Set when the name was put together from them. */
  pieces?: Assembly['pieces'];
}

interface Rival {
  key: string;
  strength: number;
}

const CHUCK_SIGNS = /MAX|CHUCK|R\.? ?P\.? ?M|MIN-?1|\dKN| KN\b|KGF/;
const SEEN = 0.4;
const RIVAL_WEIGHT = 3;
const LESSER_RIVAL = 0.3;
/** The recogniser is overconfident, so even a slight lean to a listed model one sign away counts much. */
const LISTED_TWIN = 2.5;
/** The most that a reading with a known flaw can reach. */
const DOUBTFUL = 0.5;

const weightOf = (sightings: Sighting[]): number => sightings.reduce((sum, { weight }) => sum + weight, 0);

function claimsOf(sightings: Sighting[], lexicon: Lexicon): Claim[] {
  const claims = new Map<ListedChuck, Claim>();
  for (const { mentions, weight } of sightings) {
    for (const { entries, key } of mentions) {
      for (const entry of entries) {
        const claim = claims.get(entry) ?? { entry, key, support: 0 };
        claims.set(entry, { ...claim, support: claim.support + weight });
      }
    }
  }
  const whole = [...claims.values()].filter(({ support }) => support >= SEEN);
  for (const { entry, key, weight, pieces } of assemble(sightings, lexicon)) {
    const outweighs = weight > (claims.get(entry)?.support ?? 0);
    // Beside a name that is written whole, pieces count only where they carry it on.
    if (outweighs && whole.every((claim) => key.includes(claim.key))) {
      claims.set(entry, { entry, key, support: weight, pieces });
    }
  }
  return [...claims.values()];
}

/** What one sighting reads in place of a claim's name, or of one `part` of it, and how much that counts. */
function objection(claim: Claim, part: string, sighting: Sighting, lexicon: Lexicon): Rival | undefined {
  const { mentions, phrases } = sighting;
  const own = mentions.find(({ entries }) => entries.includes(claim.entry));
  if (own) {
    // «2405-200 53K» has lost its dash, «2405-200-» its end, and «B-21 0» has gained a space.
    const goesOn =
      /^\d{1,3}[A-Z]?$/.test(own.phrase.nextWord) || sighting.text.endsWith(`${own.phrase.text}-`);
    return goesOn && lexicon.canGoOn(own.key) ? { key: own.key, strength: 0.5 } : undefined;
  }
  if (claim.pieces && phrases.some(({ key }) => key === part)) return undefined;
  const near = phrases.map(({ key, text }) => {
    const isLonger = key.startsWith(claim.key) && /^\d{2,3}[A-Z]?$/.test(key.slice(claim.key.length));
    if (isLonger && !text.includes(' ')) return { key, strength: 0.8 };
    const isListedPiece = claim.pieces && key.length === part.length && lexicon.isPiece(key);
    return { key, strength: rivalry(part, key) * (isListedPiece ? 3 : 1) };
  });
  const others = mentions.map(({ key }) => {
    if (claim.key.includes(key)) return { key, strength: 0.15 };
    return { key, strength: editDistance(claim.key, key) === 1 ? LISTED_TWIN : 0.7 };
  });
  return [...near, ...others].sort((a, b) => b.strength - a.strength)[0];
}

/** Only one rival can be the true name, so misreadings that scatter count less than those that agree. */
function opposition(claim: Claim, part: string, sightings: Sighting[], lexicon: Lexicon): number {
  const rivals = new Map<string, number>();
  for (const sighting of sightings) {
    const rival = objection(claim, part, sighting, lexicon);
    if (rival) rivals.set(rival.key, (rivals.get(rival.key) ?? 0) + sighting.weight * rival.strength);
  }
  const [strongest = 0, ...rest] = [...rivals.values()].sort((a, b) => b - a);
  return rest.reduce((sum, weight) => sum + LESSER_RIVAL * weight, strongest);
}

/** Support that is `ratio` times what it must be, as a probability that is 0.6 at 1. */
function calibrated(ratio: number): number {
  const odds = (SURE_CONFIDENCE / (1 - SURE_CONFIDENCE)) * ratio ** 4;
  return Math.min(0.99, odds / (1 + odds));
}

export function judge(sightings: Sighting[], lexicon: Lexicon): Judgement {
  const brandWeights = [...tally(sightings, (sighting) => sighting.brands)].sort((a, b) => b[1] - a[1]);
  const brands = brandWeights.filter(([, weight]) => weight >= 0.75 * SEEN).map(([brand]) => brand);
  const shows = (isSign: (sighting: Sighting) => boolean): boolean =>
    weightOf(sightings.filter((sighting) => sighting.weight > 0.02 && isSign(sighting))) >= SEEN;
  const isOtherThing = shows((sighting) => sighting.isOtherThing);
  const looksLikeChuck = shows(({ text }) => CHUCK_SIGNS.test(text));
  const claims = claimsOf(sightings, lexicon).filter(({ support }) => support > 0.02);

  function isDoubtful(claim: Claim): boolean {
    const { entry, key, pieces } = claim;
    const peers = claims.filter((other) => other !== claim && other.support > claim.support / 2);
    const isOutdone = peers.some((other) => other.pieces && !key.includes(other.key));
    if (isOtherThing || isOutdone) return true;
    if (brands.includes(entry.brand)) {
      return peers.some((other) => other.key === key && brands.includes(other.entry.brand));
    }
    if (brands.length > 0 || peers.some((other) => other.key === key)) return true;
    // With no brand in the frame, a bare number or a short code could be on anything.
    const punctuated = sightings.filter(({ mentions }) =>
      mentions.some(({ entries, phrase }) => entries.includes(entry) && /[-.]/.test(phrase.text)),
    );
    const isPunctuated = weightOf(punctuated) > claim.support / 2;
    const isPlain = key.length <= (pieces ? 5 : 3) || (/^[A-Z]?\d+$/.test(key) && !isPunctuated);
    return isPlain && !looksLikeChuck;
  }

  const scores = claims.map((claim) => {
    // A name that a longer one begins with may have been cut short, so it takes the wider cuts too.
    const needed = (brands.includes(claim.entry.brand) ? 1.3 : 1.7) + (lexicon.canGoOn(claim.key) ? 0.6 : 0);
    const ratios = (claim.pieces ?? [claim]).map(
      ({ key, support }) => support / (needed + RIVAL_WEIGHT * opposition(claim, key, sightings, lexicon)),
    );
    const confidence = calibrated(Math.min(...ratios));
    return { entry: claim.entry, confidence: confidence * (isDoubtful(claim) ? DOUBTFUL : 1) };
  });
  return { scores: scores.sort((a, b) => b.confidence - a.confidence), brands, isOtherThing };
}
