import { nameLikeness, NEAR } from './naming/answer';
import type { Lexicon } from './naming/lexicon';
import { readsAsNotice } from './naming/other-things';
import { sightingsOf, type Sighting } from './naming/sightings';
import { alignmentOf, coincide, isInBlockOf, liesOn, type Curve } from './ocr/curves';
import type { Reading } from './ocr/decoding';
import { textOf, type Line, type Ocr } from './ocr/lines';
import type { Pyramid } from './ocr/picture';
import type { Cut } from './ocr/strips';

const FIRST_CUT: Cut = { height: 2.9, margin: 1.5, stretch: 0.9, blur: 2 };
/** For a line that reads poorly, as peened dots do. It would fill in the holes of plain letters. */
const SOFT_CUT: Cut = { height: 3.1, margin: 1.9, stretch: 0.8, blur: 5 };
export const CLEAR = 0.9;
const LEGIBLE = 0.75;
const NOISE = 0.4;
/** The length of all the strips read, in their own thicknesses. It bounds the work on a page of print. */
const MAX_EFFORT = 1200;

/** The promise of a line that some guess reads as a listed name. */
export const NAMED = 2;

export interface ReadLine extends Line {
  photo: Pyramid;
  curve: Curve;
  best: Reading;
  /** How much it looks like a model's name: from 0 to 1, or `NAMED`. */
  promise: number;
  sightings: Sighting[];
}

/** Everything that has been read from one photo so far. */
export interface Transcript {
  /** Of every line but the notices. */
  sightings(): Sighting[];
  isNotice(line: ReadLine): boolean;
  /** Gives nothing for a line that has been read well enough, or once the effort is spent. */
  read(photo: Pyramid, curve: Curve): Promise<ReadLine | undefined>;
  reread(line: ReadLine, cut: Cut): Promise<void>;
  isSpent(): boolean;
  /** Of the thinnest line that reads as a listed name. Infinite while there is none. */
  nameThickness(): number;
  text(): string[];
}

export function startTranscript(ocr: Ocr, lexicon: Lexicon): Transcript {
  const lines: ReadLine[] = [];
  let effort = 0;
  const isSpent = (): boolean => effort >= MAX_EFFORT;

  function note(line: ReadLine, reading: Reading): void {
    const seen = sightingsOf(reading, lexicon);
    line.sightings.push(...seen);
    effort += 3 + line.curve.length / line.curve.thickness;
    if (reading.clarity > line.best.clarity) line.best = reading;
    const isNamed = seen.some(({ mentions, weight }) => mentions.length > 0 && weight > 0.05);
    const alike = seen[0]?.weight ? seen[0].phrases.map((phrase) => nameLikeness(phrase, lexicon)) : [];
    line.promise = Math.max(line.promise, isNamed ? NAMED : 0, ...alike);
  }

  const reread: Transcript['reread'] = async (line, cut) => note(line, await line.reread(cut));

  function makesSense(reading: Reading): boolean {
    const [{ brands = [], mentions = [], phrases = [] } = {}] = sightingsOf(reading, lexicon);
    const isPiece = phrases.some(({ key, isAlone }) => isAlone && key.length > 2 && lexicon.isPiece(key));
    return brands.length > 0 || mentions.length > 0 || isPiece;
  }

  function isKnown(photo: Pyramid, curve: Curve): boolean {
    const ofPhoto = lines.filter((line) => line.photo === photo);
    // A third reading of the same stretch would repeat the others' mistakes, and pass for new evidence.
    if (ofPhoto.filter((line) => coincide(line.curve, curve)).length >= 2) return true;
    return ofPhoto.some((line) => {
      if (line.best.clarity < CLEAR || !liesOn(curve, line.curve)) return false;
      const isFragment = curve.length < 0.7 * line.curve.length;
      // A much thinner line is one of several that were found as one.
      return isFragment || (line.promise < NEAR && curve.thickness > 0.6 * line.curve.thickness);
    });
  }

  /** The lines of a block are the same way up. Digits alone are legible either way, and tell nothing. */
  function isTurnedLikeNeighbour(photo: Pyramid, curve: Curve): boolean | undefined {
    for (const line of lines) {
      if (line.photo !== photo || line.first.clarity < CLEAR || !/[A-Z]{3}.{2}/.test(textOf(line.first)))
        continue;
      if (isInBlockOf(line.curve, curve)) return line.isTurned === alignmentOf(line.curve, curve) > 0;
    }
    return undefined;
  }

  function isNotice({ photo, curve }: ReadLine): boolean {
    const block = lines.filter((line) => line.photo === photo && isInBlockOf(line.curve, curve));
    return (
      block.every(({ promise }) => promise < NAMED) && readsAsNotice(block.map(({ best }) => textOf(best)))
    );
  }

  return {
    sightings: () => lines.filter((line) => !isNotice(line)).flatMap((line) => line.sightings),
    isNotice,
    reread,
    isSpent,
    nameThickness: () =>
      Math.min(...lines.filter(({ promise }) => promise === NAMED).map(({ curve }) => curve.thickness)),
    async read(photo, curve) {
      if (isSpent() || isKnown(photo, curve)) return undefined;
      const found = await ocr.read(photo, curve, FIRST_CUT, {
        makesSense,
        isTurned: isTurnedLikeNeighbour(photo, curve),
      });
      const line = { ...found, photo, curve, best: found.first, promise: 0, sightings: [] };
      lines.push(line);
      note(line, line.first);
      if (line.first.clarity < CLEAR && line.first.clarity > NOISE && textOf(line.first).length >= 3)
        await reread(line, SOFT_CUT);
      return line;
    },
    text() {
      const legible = lines.filter(({ best }) => best.clarity > LEGIBLE).map(({ best }) => textOf(best));
      const isPartOfOther = (text: string): boolean =>
        legible.some((other) => other !== text && other.includes(text));
      return [...new Set(legible.filter((text) => text.length > 1 && !isPartOfOther(text)))];
    },
  };
}
