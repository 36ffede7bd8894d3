/** One value a pixel, row by row. */
export interface Picture {
  data: Float32Array;
  width: number;
  height: number;
}

export function blank(width: number, height: number): Picture {
  return { data: new Float32Array(width * height), width, height };
}

/** `Math.min` and `Math.max` are slower on fractions, and this runs for every pixel. */
export function clamp(value: number, least: number, most: number): number {
  if (value > most) value = most;
  return value < least ? least : value;
}

/** The value between pixel centres. Outside the picture its edge goes on. */
export function valueAt({ data, width, height }: Picture, x: number, y: number): number {
  const inX = clamp(x - 0.5, 0, width - 1.001);
  const inY = clamp(y - 0.5, 0, height - 1.001);
  const left = inX | 0;
  const top = inY | 0;
  const at = top * width + left;
  const upper = data[at]! + (data[at + 1]! - data[at]!) * (inX - left);
  const lower = data[at + width]! + (data[at + width + 1]! - data[at + width]!) * (inX - left);
  return upper + (lower - upper) * (inY - top);
}

function halve({ data, width, height }: Picture): Picture {
  const half = blank(width >> 1, height >> 1);
  for (let y = 0; y < half.height; y++) {
    for (let x = 0, at = 2 * y * width; x < half.width; x++, at += 2) {
      half.data[y * half.width + x] =
        (data[at]! + data[at + 1]! + data[at + width]! + data[at + width + 1]!) / 4;
    }
  }
  return half;
}

/** A picture with its halvings, so that any scale is sampled without aliasing. */
export interface Pyramid {
  width: number;
  height: number;
  /** Samples in the full picture's coordinates, for points that lie `step` pixels apart. */
  sampler(step: number): (x: number, y: number) => number;
}

export function pyramidOf(picture: Picture): Pyramid {
  const levels = [picture];
  for (let last = picture; Math.min(last.width, last.height) >= 64;) levels.push((last = halve(last)));
  return {
    width: picture.width,
    height: picture.height,
    sampler(step) {
      const level = Math.max(0, Math.min(levels.length - 1, Math.floor(Math.log2(step) + 0.4)));
      const source = levels[level]!;
      const scale = 2 ** -level;
      return (x, y) => valueAt(source, x * scale, y * scale);
    },
  };
}

/** The mean over a square window, which shrinks at the picture's edges. */
export function boxBlur({ data, width, height }: Picture, radius: number): Picture {
  const blurred = blank(width, height);
  const columns = new Float64Array(width);
  const sums = new Float64Array(width + 1);
  for (let y = 0, top = 0, bottom = 0; y < height; y++) {
    for (; bottom < Math.min(height, y + radius + 1); bottom++) {
      for (let x = 0; x < width; x++) columns[x]! += data[bottom * width + x]!;
    }
    for (; top < y - radius; top++) {
      for (let x = 0; x < width; x++) columns[x]! -= data[top * width + x]!;
    }
    for (let x = 0; x < width; x++) sums[x + 1] = sums[x]! + columns[x]!;
    for (let x = 0; x < width; x++) {
      const from = Math.max(0, x - radius);
      const to = Math.min(width, x + radius + 1);
      blurred.data[y * width + x] = (sums[to]! - sums[from]!) / ((to - from) * (bottom - top));
    }
  }
  return blurred;
}

/**
 * Evens out glare, shade and stains: takes away the local mean and divides by the local contrast.
 * Contrast below `noise` grey levels is not raised further. The result lies between -1 and 1.
 */
export function evenLight(picture: Picture, radius: number, noise: number): Picture {
  const { data, width, height } = picture;
  const mean = boxBlur(picture, radius).data;
  const even = blank(width, height);
  for (let at = 0; at < data.length; at++) even.data[at] = Math.abs(data[at]! - mean[at]!);
  const contrast = boxBlur(even, radius).data;
  for (let at = 0; at < data.length; at++) {
    even.data[at] = clamp((data[at]! - mean[at]!) / (3 * (contrast[at]! + noise)), -1, 1);
  }
  return even;
}
