import type { PlateReading } from '@/api/contract/plates';
import { keyOf } from '@/utils/chuck-names-spelling';
import { answer, nameAsRead, NEAR } from './naming/answer';
import type { Lexicon } from './naming/lexicon';
import { judge, type Judgement } from './naming/scoring';
import type { Sighting } from './naming/sightings';
import { closeLook, covers, wholeLook, type Look } from './ocr/detection';
import { middleFrame, subjectFrame, wholeFrame } from './ocr/framing';
import { textOf, type Ocr } from './ocr/lines';
import type { Pyramid } from './ocr/picture';
import type { Cut } from './ocr/strips';
import { CLEAR, NAMED, startTranscript, type ReadLine } from './transcript';

/** The second opinions on a line that may be the name. Stamps read best stretched, and dots squeezed. */
const OTHER_CUTS: Cut[] = [
  { height: 2.5, margin: 2.4, stretch: 1.05, blur: 1 },
  { height: 3.1, margin: 1.9, stretch: 0.8, blur: 1 },
  { height: 3.4, margin: 1.3, stretch: 1.25, blur: 0 },
  { height: 2.6, margin: 1.8, stretch: 0.75, blur: 2 },
];

const MAX_LINES_A_LOOK = 24;
const MAX_CLOSE_LOOKS = 4;
const MAX_REREAD_LINES = 3;
/** Cuts can share a mistake and a cut is cheap, so they go on for longer than looks do. */
const ENOUGH = { forCuts: 0.95, forLooks: 0.85 };
/** A line that is less like a name than this gets one second opinion, and no more. */
const LIKELY = 0.7;
/** A short line that reads poorly may be several that the detector ran together. Closer up it parts them. */
const PARTING_ZOOM = 2.2;
const LARGE_SUBJECT_PX = 1200;
/** The detector often misses a line whose core is fewer of its pixels thick. */
const VISIBLE_THICKNESS = 5;

/**
 * The cheapest first. The detector finds short lines within about 20 degrees of level or upright,
 * so three turns cover every direction.
 */
function* wholeLooksAt(photo: Pyramid): Generator<Look> {
  const whole = wholeFrame(photo);
  yield wholeLook(whole, 480, 0);
  const subject = subjectFrame(photo);
  yield wholeLook(subject, 700, -60);
  yield wholeLook(subject, 700, 60);
  yield wholeLook(subject, 900, 0);
  if (Math.min(subject.width, subject.height) > LARGE_SUBJECT_PX) {
    // Amid a lathe's clutter the subject is the whole frame, and the chuck is where the camera was aimed.
    yield wholeLook(middleFrame(photo), 768, 30);
    yield wholeLook(middleFrame(photo), 768, -30);
  } else {
    // What was taken for a slant or for a blank may have been something else.
    yield wholeLook(whole, 900, 30);
  }
}

function closeLooksAt({ photo, curve, first, best }: ReadLine): Look[] {
  const { length } = textOf(best);
  const mayBeSeveral = first.clarity < CLEAR && length > 1 && curve.length < 8 * curve.thickness;
  const isLegible = best.clarity > 0.6 && length > 1;
  return [
    ...(mayBeSeveral ? [closeLook(photo, curve, PARTING_ZOOM)] : []),
    ...(isLegible ? [closeLook(photo, curve, 1)] : []),
  ];
}

/** The likest to a name first, and then the one with the most to read. */
function byPromise(a: ReadLine, b: ReadLine): number {
  const promiseOf = ({ promise }: ReadLine): number => (promise >= LIKELY ? promise : 0);
  const sizeOf = ({ best, curve }: ReadLine): number => Math.min(4, textOf(best).length) * curve.thickness;
  return promiseOf(b) - promiseOf(a) || sizeOf(b) - sizeOf(a);
}

const isSettled = ({ scores, isOtherThing }: Judgement, enough: number): boolean =>
  isOtherThing || (scores[0]?.confidence ?? 0) >= enough;

/** Names the chuck in a photo, looking harder only for as long as it is unsure. */
export async function readMarking(photo: Pyramid, ocr: Ocr, lexicon: Lexicon): Promise<PlateReading> {
  const transcript = startTranscript(ocr, lexicon);
  const closeLooks: Look[] = [];
  const wholeLooks: Look[] = [];

  /** Every cut agrees on a name that is neither listed nor part of one. */
  function isUnlisted({ scores }: Judgement, sightings: Sighting[]): boolean {
    const name = scores.every(({ confidence }) => confidence < 0.001) && nameAsRead(sightings, lexicon);
    return !!name && name.weight > 7 && name.like >= 0.7 && !lexicon.isPiece(keyOf(name.text));
  }

  /** A second look has been taken, and one fine enough for lines as small as the name. */
  function hasSeenTheRest(): boolean {
    const size = transcript.nameThickness();
    return wholeLooks.slice(1).some(({ step }) => size >= VISIBLE_THICKNESS * step);
  }

  function isDone(): boolean {
    if (transcript.isSpent()) return true;
    const sightings = transcript.sightings();
    const judgement = judge(sightings, lexicon);
    // A name with no brand beside it waits for the other lines, which may show that it is not a chuck's.
    const hasContext = judgement.brands.length > 0 || judgement.isOtherThing || hasSeenTheRest();
    return hasContext && (isSettled(judgement, ENOUGH.forLooks) || isUnlisted(judgement, sightings));
  }

  /** Reads the lines that a look shows, and gives them, the most promising first. */
  async function search(look: Look): Promise<ReadLine[]> {
    const lines: ReadLine[] = [];
    for (const curve of (await ocr.find(look)).slice(0, MAX_LINES_A_LOOK)) {
      const line = await transcript.read(look.photo, curve);
      if (line) lines.push(line);
    }
    lines.sort(byPromise);
    const least = lines[0]?.promise === NAMED ? NAMED : NEAR;
    let promising = lines.filter(({ promise }) => promise >= least).slice(0, MAX_REREAD_LINES);
    for (const cut of OTHER_CUTS) {
      if (promising.length === 0 || isSettled(judge(transcript.sightings(), lexicon), ENOUGH.forCuts)) break;
      for (const line of promising) await transcript.reread(line, cut);
      promising = promising.filter(({ promise }) => promise >= LIKELY);
    }
    return lines;
  }

  /** Looks closely around the lines, and around those that this shows. */
  async function searchAround(lines: ReadLine[]): Promise<void> {
    for (let taken = 0; taken < MAX_CLOSE_LOOKS && !isDone(); taken++) {
      const look = lines
        .filter((line) => !transcript.isNotice(line))
        .sort(byPromise)
        .flatMap(closeLooksAt)
        .find((one) => !closeLooks.some((earlier) => covers(earlier, one)));
      if (!look) return;
      closeLooks.push(look);
      lines.push(...(await search(look)));
    }
  }

  for (const look of wholeLooksAt(photo)) {
    await searchAround(await search(look));
    wholeLooks.push(look);
    if (isDone()) break;
  }
  const sightings = transcript.sightings();
  return answer({ sightings, text: transcript.text() }, judge(sightings, lexicon), lexicon);
}
