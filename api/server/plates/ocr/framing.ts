import type { Pyramid } from './picture';

const GRID = 200;
const MIN_EDGE = 12;
const MIN_STRETCH = 1.2;
const MAX_STRETCH = 2.2;
/** The share of edges on each side that may lie outside the subject. */
const STRAYS = 0.005;
const MARGIN = 1.08;
const MAX_ZOOM = 4;
const MIDDLE_SHARE = 0.7;

interface Edge {
  x: number;
  y: number;
  dx: number;
  dy: number;
}

function edgesOf(photo: Pyramid): Edge[] {
  const step = Math.max(photo.width, photo.height) / GRID;
  const sample = photo.sampler(step);
  const edges: Edge[] = [];
  for (let y = step; y < photo.height - step; y += step) {
    for (let x = step; x < photo.width - step; x += step) {
      const dx = sample(x + step, y) - sample(x - step, y);
      const dy = sample(x, y + step) - sample(x, y - step);
      if (dx * dx + dy * dy >= MIN_EDGE ** 2) edges.push({ x, y, dx, dy });
    }
  }
  return edges;
}

/**
 * A face square on has edges that run every way alike. A slant squeezes them toward one direction.
 * This gives the direction across it, and by what share to stretch along that to undo the squeeze.
 */
function slantOf(edges: Edge[]): { cos: number; sin: number; gain: number } {
  let [total, along, skew] = [Number.MIN_VALUE, 0, 0];
  for (const { dx, dy } of edges) {
    const strength = Math.hypot(dx, dy);
    total += strength;
    along += (dx * dx - dy * dy) / strength;
    skew += (2 * dx * dy) / strength;
  }
  const bias = Math.hypot(along, skew) / total;
  // An ellipse's edges are biased by about its axes' ratio to the power of 1.5.
  const stretch = ((1 + bias) / (1 - bias)) ** (2 / 3);
  const angle = Math.atan2(skew, along) / 2;
  const gain = stretch >= MIN_STRETCH ? Math.min(stretch, MAX_STRETCH) - 1 : 0;
  return { cos: Math.cos(angle), sin: Math.sin(angle), gain };
}

/** The middle and the size of the stretch that holds nearly all of the places. */
function extentOf(places: number[], whole: number): { middle: number; size: number } {
  const sorted = Float64Array.from(places).sort();
  const strays = Math.floor(STRAYS * sorted.length);
  const [from, to] = [sorted[strays]!, sorted[sorted.length - 1 - strays]!];
  return { middle: (from + to) / 2, size: Math.max(whole / MAX_ZOOM, Math.min(whole, MARGIN * (to - from))) };
}

/** A part of a photo, by its centre and size. */
export interface Frame {
  photo: Pyramid;
  x: number;
  y: number;
  width: number;
  height: number;
}

export function wholeFrame(photo: Pyramid): Frame {
  const { width, height } = photo;
  return { photo, x: width / 2, y: height / 2, width, height };
}

export function middleFrame(photo: Pyramid): Frame {
  const side = MIDDLE_SHARE * Math.min(photo.width, photo.height);
  return { ...wholeFrame(photo), width: side, height: side };
}

/** The subject without the blank around it, as if taken square on. The photo stays the same when it nearly is. */
export function subjectFrame(photo: Pyramid): Frame {
  const edges = edgesOf(photo);
  if (edges.length === 0) return wholeFrame(photo);
  const { cos, sin, gain } = slantOf(edges);
  const across = (x: number, y: number): number => (x - photo.width / 2) * cos + (y - photo.height / 2) * sin;
  const squared: Pyramid = {
    ...photo,
    sampler(step) {
      const sample = photo.sampler(step);
      return (x, y) => {
        const shift = (across(x, y) * gain) / (1 + gain);
        return sample(x - shift * cos, y - shift * sin);
      };
    },
  };
  const wide = extentOf(
    edges.map(({ x, y }) => x + across(x, y) * gain * cos),
    photo.width,
  );
  const tall = extentOf(
    edges.map(({ x, y }) => y + across(x, y) * gain * sin),
    photo.height,
  );
  return {
    photo: gain > 0 ? squared : photo,
    x: wide.middle,
    y: tall.middle,
    width: wide.size,
    height: tall.size,
  };
}
