import type { PlateReading } from '@/api/contract/plates';
import { keyOf } from '@/utils/chuck-names-spelling';
import { answer, nameAsRead, nameLikeness, NEAR } from './naming/answer';
import type { Lexicon } from './naming/lexicon';
import { judge } from './naming/scoring';
import { sightingsOf, type Sighting } from './naming/sightings';
import { coincide, type Curve } from './ocr/curves';
import type { Reading } from './ocr/decoding';
import { closeLook, covers, wholeLook, type Look } from './ocr/detection';
import { textOf, type Line, type Ocr } from './ocr/lines';
import type { Pyramid } from './ocr/picture';
import type { Cut } from './ocr/strips';

/**
 * The cheapest first; the next is taken only while the answer is open. The detector finds short lines
 * within about 20 degrees of level or upright, so three turns cover every direction.
 */
const WHOLE_LOOKS = [
  { side: 480, degrees: 0 },
  { side: 740, degrees: -60 },
  { side: 740, degrees: 60 },
  { side: 1000, degrees: 0 },
];

const FIRST_CUT: Cut = { height: 2.9, margin: 1.5, stretch: 0.9, blur: 2 };
/** For a line that reads poorly, as peened dots do. It would fill in the holes of plain letters. */
const SOFT_CUT: Cut = { height: 3.1, margin: 1.9, stretch: 0.8, blur: 5 };
const OTHER_CUTS: Cut[] = [
  { height: 2.5, margin: 2.4, stretch: 1.05, blur: 1 },
  { height: 3.1, margin: 1.9, stretch: 0.8, blur: 1 },
  { height: 3.4, margin: 1.3, stretch: 1.1, blur: 0 },
  { height: 2.6, margin: 1.8, stretch: 0.75, blur: 2 },
];

const MAX_LINES_A_LOOK = 20;
const MAX_CLOSE_LOOKS = 3;
const MAX_REREAD_LINES = 3;
/** The length of all the strips read, in their own thicknesses. It bounds the work on a page of print. */
const MAX_EFFORT = 1500;
const SETTLED = 0.85;
const CLEAR = 0.9;

interface ReadLine extends Line {
  curve: Curve;
  cuts: Set<Cut>;
  best: Reading;
  /** How much it looks like a model's name. */
  promise: number;
}

/** Names the chuck in a photo, looking harder only for as long as it is unsure. */
export async function readMarking(photo: Pyramid, ocr: Ocr, lexicon: Lexicon): Promise<PlateReading> {
  const lines: ReadLine[] = [];
  const sightings: Sighting[] = [];
  let effort = 0;

  function note(line: ReadLine, reading: Reading): void {
    const seen = sightingsOf(reading, lexicon);
    sightings.push(...seen);
    effort += 3 + line.curve.length / line.curve.thickness;
    if (reading.clarity > line.best.clarity) line.best = reading;
    const isNamed = seen.some(({ mentions, weight }) => mentions.length > 0 && weight > 0.05);
    const alike = seen[0]?.weight ? seen[0].phrases.map((phrase) => nameLikeness(phrase, lexicon)) : [];
    line.promise = Math.max(line.promise, isNamed ? 1.1 : 0, ...alike);
  }

  async function reread(line: ReadLine, cut: Cut): Promise<void> {
    if (line.cuts.has(cut)) return;
    line.cuts.add(cut);
    note(line, await line.reread(cut));
  }

  function makesSense(reading: Reading): boolean {
    const [{ brands = [], mentions = [], phrases = [] } = {}] = sightingsOf(reading, lexicon);
    const isPiece = phrases.some(({ key, isAlone }) => isAlone && key.length > 2 && lexicon.isPiece(key));
    return brands.length > 0 || mentions.length > 0 || isPiece;
  }

  async function read(curve: Curve): Promise<ReadLine> {
    const found = await ocr.read(photo, curve, FIRST_CUT, makesSense);
    const line = { ...found, curve, cuts: new Set([FIRST_CUT]), best: found.first, promise: 0 };
    lines.push(line);
    note(line, line.first);
    if (line.first.clarity < CLEAR && textOf(line.first).length >= 3) await reread(line, SOFT_CUT);
    return line;
  }

  function isSettled(): boolean {
    const { scores, isOtherThing } = judge(sightings, lexicon);
    return isOtherThing || (scores[0]?.confidence ?? 0) >= SETTLED;
  }

  /** Every cut agrees on a name that is neither listed nor part of one. */
  function isUnlisted(): boolean {
    const name = nameAsRead(sightings, lexicon);
    return (
      name !== undefined &&
      name.weight > 7 &&
      !lexicon.isPiece(keyOf(name.text)) &&
      judge(sightings, lexicon).scores.length === 0
    );
  }

  function isKnown(curve: Curve): boolean {
    const same = lines.filter((line) => coincide(line.curve, curve));
    return same.length >= 2 || same.some(({ best, promise }) => best.clarity >= CLEAR && promise < NEAR);
  }

  async function search(look: Look): Promise<ReadLine[]> {
    const curves = (await ocr.find(photo, look)).filter((curve) => !isKnown(curve));
    const found: ReadLine[] = [];
    for (const curve of curves.slice(0, MAX_LINES_A_LOOK)) {
      if (effort < MAX_EFFORT) found.push(await read(curve));
    }
    const promising = found.filter(({ promise }) => promise >= NEAR).sort((a, b) => b.promise - a.promise);
    const named = promising.filter(({ promise }) => promise > 1);
    for (const cut of OTHER_CUTS) {
      if (isSettled()) break;
      for (const line of (named.length > 0 ? named : promising).slice(0, MAX_REREAD_LINES))
        await reread(line, cut);
    }
    return found;
  }

  const closeLooks: Look[] = [];
  let wholeLooks = 0;

  // A name with no brand beside it waits for another look, which may show that it is not a chuck's.
  function isDone(): boolean {
    const { brands, isOtherThing } = judge(sightings, lexicon);
    const hasContext = brands.length > 0 || isOtherThing || wholeLooks > 1;
    return effort >= MAX_EFFORT || (hasContext && (isSettled() || isUnlisted()));
  }

  async function searchAround(found: ReadLine[]): Promise<void> {
    const anchors = found
      .filter(({ best }) => best.clarity > 0.6 && textOf(best).length > 1)
      .sort((a, b) => b.promise - a.promise || b.best.clarity - a.best.clarity);
    const limit = closeLooks.length + MAX_CLOSE_LOOKS;
    for (const look of anchors.map(({ curve }) => closeLook(curve))) {
      if (closeLooks.some((taken) => covers(taken, look))) continue;
      if (closeLooks.length === limit || isDone()) return;
      closeLooks.push(look);
      await search(look);
    }
  }

  for (const { side, degrees } of WHOLE_LOOKS) {
    wholeLooks++;
    await searchAround(await search(wholeLook(photo, side, degrees)));
    if (isDone()) break;
  }
  const legible = lines.filter(({ best }) => best.clarity > 0.75).map(({ best }) => textOf(best));
  const text = [...new Set(legible.filter((line) => line.length > 1))];
  return answer({ sightings, text }, judge(sightings, lexicon), lexicon);
}
