import sharp from 'sharp';
import { pyramidOf, type Picture } from '@/api/server/plates/ocr/picture';
import { FACE_PX, FACE_RADIUS } from './face';
import type { Random } from './random';

export interface Shot {
  width: number;
  height: number;
  /** How much of the face spans the photo's height, in the face's pixels. */
  field: number;
  /** How far above the face's centre the camera points. */
  aim: number;
  turn: number;
  slant: number;
  /** From 0 to 1: glare, oil, rust, noise and blur. */
  dirt: number;
  /** A maker's product picture: a PNG with nothing around the chuck. */
  isCutOut: boolean;
}

function spotsOf({ width, height, dirt }: Shot, random: Random) {
  const spot = (size: number, colour: number[], opacity: number) => ({
    x: random.between(0.2, 0.8) * width,
    y: random.between(0.15, 0.85) * height,
    radius: size * height,
    colour,
    opacity,
  });
  const stains = Array.from({ length: Math.round(12 * dirt) }, () =>
    spot(
      random.between(0.04, 0.13),
      random.chance(0.5) ? [120, 70, 30] : [45, 40, 25],
      random.between(0.3, 0.7),
    ),
  );
  return [...stains, spot(random.between(0.15, 0.35), [255, 255, 255], 0.85 * dirt)];
}

/** Photographs a face: perspective, uneven light, stains, glare, noise and compression. */
export function photograph(face: Picture, shot: Shot, random: Random): Promise<Buffer> {
  const { width, height, dirt } = shot;
  const step = shot.field / height;
  const sample = pyramidOf(face).sampler(step);
  const tilt = random.between(0, Math.PI);
  const [tiltCos, tiltSin] = [Math.cos(tilt), Math.sin(tilt)];
  const [cos, sin] = [Math.cos(shot.turn - tilt), Math.sin(shot.turn - tilt)];
  const [squeeze, recede] = [Math.cos(shot.slant), Math.tan(shot.slant) / (4 * shot.field)];
  const shade = random.between(-0.7, 0.7) * (0.3 + dirt);
  const spots = spotsOf(shot, random);

  const pixels = new Uint8ClampedArray(width * height * 4);
  for (let at = 0; at < width * height; at++) {
    const [x, y] = [at % width, Math.floor(at / width)];
    const u = ((x - width / 2) * tiltCos - (y - height / 2) * tiltSin) * step;
    const v = ((x - width / 2) * tiltSin + (y - height / 2) * tiltCos) * step;
    const depth = 1 - v * recede;
    const faceX = (u * cos - (v / squeeze) * sin) / depth;
    const faceY = (u * sin + (v / squeeze) * cos) / depth - shot.aim;
    const isFace = faceX ** 2 + faceY ** 2 < FACE_RADIUS ** 2;
    const level = isFace ? sample(faceX + FACE_PX / 2, faceY + FACE_PX / 2) : 35;
    pixels.fill(level * (1 - 0.3 * dirt + shade * (x / width - 0.5)), 4 * at, 4 * at + 3);
    for (const spot of spots) {
      const closeness = 1 - ((x - spot.x) ** 2 + (y - spot.y) ** 2) / spot.radius ** 2;
      for (let channel = 0; closeness > 0 && channel < 3; channel++) {
        pixels[4 * at + channel]! +=
          (spot.colour[channel]! - pixels[4 * at + channel]!) * spot.opacity * closeness ** 2;
      }
    }
    const noise = random.between(-1, 1) * (2 + 9 * dirt);
    for (let channel = 0; channel < 3; channel++) pixels[4 * at + channel]! += noise;
    pixels[4 * at + 3] = isFace || !shot.isCutOut ? 255 : 0;
  }
  const photo = sharp(pixels, { raw: { width, height, channels: 4 } });
  if (shot.isCutOut) return photo.png().toBuffer();
  return photo
    .blur(0.4 + dirt)
    .jpeg({ quality: Math.round(90 - 30 * dirt) })
    .toBuffer();
}
