import { fitCurve, joinWords, middleOf, type Curve, type Point } from './curves';
import type { Frame } from './framing';
import type { Models } from './models';
import { blank, evenLight, type Picture, type Pyramid } from './picture';

/** A turned and scaled part of the photo, in which to search for text. `x` and `y` are its centre. */
export interface Look extends Point {
  photo: Pyramid;
  angle: number;
  /** The photo's pixels to one of the detector's. */
  step: number;
  width: number;
  height: number;
  isClose?: boolean;
}

const CLOSE_LOOK = { width: 416, height: 224, isClose: true };
/** The detector does best on lines whose core is about this many pixels thick. */
const BEST_THICKNESS = 8;
/** A closer look shows only blur. */
const FINEST_STEP = 0.45;

/** A whole frame, with as many pixels as a square of this side. Turned, it loses its corners. */
export function wholeLook(frame: Frame, side: number, degrees: number): Look {
  const { width, height } = frame;
  const angle = (degrees * Math.PI) / 180;
  const step = Math.sqrt(width * height) / side;
  const sideOf = (along: number, across: number): number => {
    const pixels = Math.hypot(along * Math.cos(angle), across * Math.sin(angle)) / step;
    return 32 * Math.max(1, Math.round(Math.min(2 * side, pixels) / 32));
  };
  return {
    ...frame,
    angle,
    step,
    width: sideOf(width, height),
    height: sideOf(height, width),
  };
}

/** The surroundings of a line, turned level: its neighbours and its own lost ends are easiest to find so. */
export function closeLook(photo: Pyramid, curve: Curve, zoom: number): Look {
  const { x, y, dx, dy } = middleOf(curve);
  const step = Math.max(
    curve.thickness / BEST_THICKNESS / zoom,
    (1.2 * curve.length) / CLOSE_LOOK.width,
    FINEST_STEP,
  );
  return { photo, x, y, angle: Math.atan2(dy, dx), step, ...CLOSE_LOOK };
}

/** Whether a close look shows most of what another would. */
export function covers(look: Look, other: Look): boolean {
  const distance = Math.hypot(look.x - other.x, look.y - other.y) / look.step;
  const isAlike = look.photo === other.photo && Math.abs(Math.log2(look.step / other.step)) < 0.8;
  return isAlike && distance < 0.35 * look.height && Math.abs(Math.sin(look.angle - other.angle)) < 0.4;
}

const CORE = 0.3;
const MIN_BLOB_PIXELS = 12;
const MIN_BLOB_SCORE = 0.5;
const MIN_LINE_PIXELS = 11;
const MAX_BLOBS = 120;

/** The connected spots of a probability map that are likely to be text. It wipes the map. */
function blobsOf({ data, width }: Picture): number[][] {
  const blobs: number[][] = [];
  for (let seed = 0; seed < data.length; seed++) {
    if (data[seed]! < CORE) continue;
    const blob = [seed];
    let score = data[seed]!;
    data[seed] = 0;
    for (const at of blob) {
      const x = at % width;
      for (const next of [x > 0 ? at - 1 : at, x < width - 1 ? at + 1 : at, at - width, at + width]) {
        if (next < 0 || next >= data.length || data[next]! < CORE) continue;
        score += data[next]!;
        data[next] = 0;
        blob.push(next);
      }
    }
    if (blob.length >= MIN_BLOB_PIXELS && score / blob.length >= MIN_BLOB_SCORE) blobs.push(blob);
  }
  return blobs.sort((a, b) => b.length - a.length).slice(0, MAX_BLOBS);
}

/** The lines of text in a photo, the tallest first. */
export async function findLines(models: Models, look: Look): Promise<Curve[]> {
  const { photo, width, height, step } = look;
  const [cos, sin] = [step * Math.cos(look.angle), step * Math.sin(look.angle)];
  const photoX = (x: number, y: number): number =>
    look.x + (x + 0.5 - width / 2) * cos - (y + 0.5 - height / 2) * sin;
  const photoY = (x: number, y: number): number =>
    look.y + (x + 0.5 - width / 2) * sin + (y + 0.5 - height / 2) * cos;
  function inPhoto(at: number): Point {
    const [x, y] = [at % width, Math.floor(at / width)];
    return { x: photoX(x, y), y: photoY(x, y) };
  }

  const sample = photo.sampler(step);
  const view = blank(width, height);
  for (let y = 0; y < height; y++) {
    for (let x = 0; x < width; x++) view.data[y * width + x] = sample(photoX(x, y), photoY(x, y));
  }
  const data = await models.detect(evenLight(view, 12, 2.5));
  const words = blobsOf({ data, width, height }).map((blob) => fitCurve(blob.map(inPhoto), step));
  // A line that runs out of a close look would be read cut short.
  const isWhole = (curve: Curve): boolean =>
    [0, curve.length].every((distance) => {
      const { x, y } = curve.at(distance);
      const along = ((x - look.x) * cos + (y - look.y) * sin) / step ** 2;
      return !look.isClose || Math.abs(along) < width / 2 - BEST_THICKNESS;
    });
  return joinWords(words, step)
    .filter(
      (curve) => curve.length > Math.max(1.7 * curve.thickness, MIN_LINE_PIXELS * step) && isWhole(curve),
    )
    .sort((a, b) => b.thickness - a.thickness);
}
