import type { Pyramid } from './picture';

const GRID = 200;
const MIN_EDGE = 12;
const MIN_STRETCH = 1.2;
const MAX_STRETCH = 2.2;

/**
 * A face square on has edges that run every way alike. A slant squeezes them toward one direction,
 * and this gives the angle across it and how far to stretch to undo the squeeze.
 */
function measureSlant(photo: Pyramid): { angle: number; stretch: number } {
  const step = Math.max(photo.width, photo.height) / GRID;
  const sample = photo.sampler(step);
  let [total, along, skew] = [Number.MIN_VALUE, 0, 0];
  for (let y = step; y < photo.height - step; y += step) {
    for (let x = step; x < photo.width - step; x += step) {
      const dx = sample(x + step, y) - sample(x - step, y);
      const dy = sample(x, y + step) - sample(x, y - step);
      const edge = Math.hypot(dx, dy);
      if (edge < MIN_EDGE) continue;
      total += edge;
      along += (dx * dx - dy * dy) / edge;
      skew += (2 * dx * dy) / edge;
    }
  }
  const bias = Math.hypot(along, skew) / total;
  // An ellipse's edges are biased by about its axes' ratio to the power of 1.5.
  return { angle: Math.atan2(skew, along) / 2, stretch: ((1 + bias) / (1 - bias)) ** (2 / 3) };
}

/** The photo as if taken square on, or the same photo when it nearly is. */
export function squareOn(photo: Pyramid): Pyramid {
  const { angle, stretch } = measureSlant(photo);
  if (!(stretch >= MIN_STRETCH)) return photo;
  const [cos, sin] = [Math.cos(angle), Math.sin(angle)];
  const shrink = 1 - 1 / Math.min(stretch, MAX_STRETCH);
  return {
    ...photo,
    sampler(step) {
      const sample = photo.sampler(step);
      return (x, y) => {
        const shift = ((x - photo.width / 2) * cos + (y - photo.height / 2) * sin) * shrink;
        return sample(x - shift * cos, y - shift * sin);
      };
    },
  };
}
