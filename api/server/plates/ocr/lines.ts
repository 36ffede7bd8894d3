import type { Curve } from './curves';
import { createDecoder, type Reading } from './decoding';
import { findLines, type Look } from './detection';
import type { Models } from './models';
import { clamp, type Pyramid } from './picture';
import { cutStrip, orientationSample, upsideDown, type Cut } from './strips';

/** A line of the photo, which can be read again in other cuts. */
export interface Line {
  first: Reading;
  /** It reads against its curve's direction. */
  isTurned: boolean;
  reread(cut: Cut): Promise<Reading>;
}

/** What helps to tell which way up a line is. */
export interface Clues {
  /** As a neighbouring line suggests. */
  isTurned: boolean | undefined;
  /** Settles a short word that is legible both ways. */
  makesSense(reading: Reading): boolean;
}

export interface Ocr {
  find(look: Look): Promise<Curve[]>;
  /** Reads a line whichever way up it is. */
  read(photo: Pyramid, curve: Curve, cut: Cut, clues: Clues): Promise<Line>;
}

const SHORT_TEXT = 6;
/** From one letter to the next, in thicknesses of the curve. */
const USUAL_PITCH = 1.35;
const MAX_WIDENING = 1.7;

export const textOf = ({ guesses }: Reading): string => guesses[0]?.text ?? '';

/** A slant or a narrow face crowds the letters, and the recogniser then drops some. This undoes it. */
function wideningFor({ length, thickness }: Curve, reading: Reading): number {
  return clamp((USUAL_PITCH * thickness * textOf(reading).length) / length, 1, MAX_WIDENING);
}

export function createOcr(models: Models): Ocr {
  const decode = createDecoder(models.classes);

  return {
    find: (look) => findLines(models, look),
    async read(photo, curve, cut, { isTurned: hint, makesSense }) {
      const strip = cutStrip(photo, curve, cut);
      async function readAs(isTurned: boolean): Promise<Line> {
        const readStrip = async (picture: typeof strip): Promise<Reading> =>
          decode(await models.recognise(isTurned ? upsideDown(picture) : picture));
        const first = await readStrip(strip);
        return {
          first,
          isTurned,
          reread: (other) =>
            readStrip(
              cutStrip(photo, curve, { ...other, stretch: other.stretch * wideningFor(curve, first) }),
            ),
        };
      }

      const [upright = 1] =
        hint === undefined ? await models.orient(orientationSample(strip)) : [hint ? 0 : 1];
      const likely = await readAs(upright < 0.5);
      const { clarity } = likely.first;
      const isLong = textOf(likely.first).length > SHORT_TEXT;
      const isPlain = hint !== undefined || (Math.abs(upright - 0.5) > 0.45 && isLong);
      if (clarity > 0.8 && (isPlain || makesSense(likely.first))) return likely;
      const other = await readAs(!likely.isTurned);
      const merit = ({ first }: Line): number =>
        first.clarity * (1 - 0.5 ** textOf(first).length) + (makesSense(first) ? 0.2 : 0);
      return merit(other) > merit(likely) ? other : likely;
    },
  };
}
