import type { PlateReading } from '@/api/contract/plates';
import { keyOf } from '@/utils/chuck-names-spelling';
import { answer, nameAsRead, NEAR } from './naming/answer';
import type { Lexicon } from './naming/lexicon';
import { judge, type Judgement } from './naming/scoring';
import { closeLook, covers, wholeLook, type Look } from './ocr/detection';
import { textOf, type Ocr } from './ocr/lines';
import type { Pyramid } from './ocr/picture';
import { squareOn } from './ocr/slant';
import type { Cut } from './ocr/strips';
import { NAMED, startTranscript, type ReadLine } from './transcript';

/** The second opinions on a line that may be the name. */
const OTHER_CUTS: Cut[] = [
  { height: 2.5, margin: 2.4, stretch: 1.05, blur: 1 },
  { height: 3.1, margin: 1.9, stretch: 0.8, blur: 1 },
  { height: 3.4, margin: 1.3, stretch: 1.1, blur: 0 },
  { height: 2.6, margin: 1.8, stretch: 0.75, blur: 2 },
];

const MAX_LINES_A_LOOK = 24;
const MAX_CLOSE_LOOKS = 3;
const MAX_REREAD_LINES = 3;
const SETTLED = 0.85;

/**
 * The cheapest first. The detector finds short lines within about 20 degrees of level or upright,
 * so three turns cover every direction.
 */
function* wholeLooksAt(photo: Pyramid): Generator<Look> {
  yield wholeLook(photo, 480, 0);
  const squared = squareOn(photo);
  yield wholeLook(squared, 740, -60);
  yield wholeLook(squared, 740, 60);
  yield wholeLook(squared, 1000, 0);
  // What was taken for a slant may have been something else.
  if (squared !== photo) yield wholeLook(photo, 860, 0);
}

const isSettled = ({ scores, isOtherThing }: Judgement): boolean =>
  isOtherThing || (scores[0]?.confidence ?? 0) >= SETTLED;

/** Names the chuck in a photo, looking harder only for as long as it is unsure. */
export async function readMarking(photo: Pyramid, ocr: Ocr, lexicon: Lexicon): Promise<PlateReading> {
  const transcript = startTranscript(ocr, lexicon);
  const { sightings } = transcript;
  const closeLooks: Look[] = [];
  let wholeLooks = 0;

  /** Every cut agrees on a name that is neither listed nor part of one. */
  function isUnlisted({ scores }: Judgement): boolean {
    const name = scores.every(({ confidence }) => confidence < 0.001) && nameAsRead(sightings, lexicon);
    return !!name && name.weight > 7 && name.like >= 0.7 && !lexicon.isPiece(keyOf(name.text));
  }

  function isDone(): boolean {
    const judgement = judge(sightings, lexicon);
    // A name with no brand beside it waits for another look, which may show that it is not a chuck's.
    const hasContext = judgement.brands.length > 0 || judgement.isOtherThing || wholeLooks > 1;
    return transcript.isSpent() || (hasContext && (isSettled(judgement) || isUnlisted(judgement)));
  }

  /** Reads the lines that a look shows, and gives them, the most promising first. */
  async function search(look: Look): Promise<ReadLine[]> {
    const lines: ReadLine[] = [];
    for (const curve of (await ocr.find(look)).slice(0, MAX_LINES_A_LOOK)) {
      const line = await transcript.read(look.photo, curve);
      if (line) lines.push(line);
    }
    lines.sort((a, b) => b.promise - a.promise || b.best.clarity - a.best.clarity);
    const least = lines[0]?.promise === NAMED ? NAMED : NEAR;
    const promising = lines.filter(({ promise }) => promise >= least).slice(0, MAX_REREAD_LINES);
    for (const cut of OTHER_CUTS) {
      if (promising.length === 0 || isSettled(judge(sightings, lexicon))) break;
      for (const line of promising) await transcript.reread(line, cut);
    }
    return lines;
  }

  async function searchAround(lines: ReadLine[]): Promise<void> {
    const limit = closeLooks.length + MAX_CLOSE_LOOKS;
    for (const line of lines.filter(({ best }) => best.clarity > 0.6 && textOf(best).length > 1)) {
      const look = closeLook(line.photo, line.curve);
      if (closeLooks.some((taken) => covers(taken, look))) continue;
      if (closeLooks.length === limit || isDone()) return;
      closeLooks.push(look);
      await search(look);
    }
  }

  for (const look of wholeLooksAt(photo)) {
    wholeLooks++;
    await searchAround(await search(look));
    if (isDone()) break;
  }
  return answer({ sightings, text: transcript.text() }, judge(sightings, lexicon), lexicon);
}
