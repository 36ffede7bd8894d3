import type { Curve } from './curves';
import { blank, boxBlur, evenLight, type Picture, type Pyramid } from './picture';

/** One way to cut a line out of the photo. Different cuts make different mistakes. */
export interface Cut {
  /** The strip's height and its run past each end, in thicknesses of the curve. */
  height: number;
  margin: number;
  /** Above 1 the letters come out wider. */
  stretch: number;
  /** Passes of a small blur, which joins peened dots. */
  blur: number;
}

const STRIP_HEIGHT = 48;
const MAX_STRIP_WIDTH = 960;

/** A line straightened to the recogniser's height, with its light evened. */
export function cutStrip(photo: Pyramid, curve: Curve, cut: Cut): Picture {
  const step = (curve.thickness * cut.height) / STRIP_HEIGHT;
  const margin = curve.thickness * cut.margin;
  const length = curve.length + 2 * margin;
  const width = Math.min(MAX_STRIP_WIDTH, 8 * Math.max(4, Math.round((length * cut.stretch) / step / 8)));
  const sample = photo.sampler(step);

  let strip = blank(width, STRIP_HEIGHT);
  for (let column = 0; column < width; column++) {
    const { x, y, dx, dy } = curve.at(((column + 0.5) * length) / width - margin);
    for (let row = 0; row < STRIP_HEIGHT; row++) {
      const down = (row + 0.5 - STRIP_HEIGHT / 2) * step;
      strip.data[row * width + column] = sample(x - dy * down, y + dx * down);
    }
  }
  for (let pass = 0; pass < cut.blur; pass++) strip = boxBlur(strip, 1);
  return evenLight(strip, 14, 1);
}

export function upsideDown(strip: Picture): Picture {
  return { ...strip, data: strip.data.toReversed() };
}

const ORIENTATION_WIDTH = 192;

/** The middle of a strip, at the size that the orientation classifier takes. */
export function orientationSample({ data, width, height }: Picture): Picture {
  const middle = blank(ORIENTATION_WIDTH, height);
  const kept = Math.min(width, ORIENTATION_WIDTH);
  for (let row = 0, from = (width - kept) >> 1; row < height; row++, from += width) {
    middle.data.set(data.subarray(from, from + kept), row * ORIENTATION_WIDTH);
  }
  return middle;
}
