export interface Point {
  x: number;
  y: number;
}

/** The middle of a line of text, in the photo's pixels. */
export interface Curve {
  /** The point at a distance along the curve, with its unit tangent. It goes on past both ends. */
  at(distance: number): Point & { dx: number; dy: number };
  length: number;
  /** Of the detector's core, which is about 0.4 of the line's height. */
  thickness: number;
  points: Point[];
}

/** Least squares, by Gauss-Jordan on the normal equations. The lowest power comes first. */
function fitPolynomial(points: Point[], degree: number): number[] {
  const size = degree + 1;
  const rows = Array.from({ length: size }, () => new Float64Array(size + 1));
  for (const { x, y } of points) {
    for (let row = 0, power = 1; row < size; row++, power *= x) {
      for (let column = 0, term = power; column < size; column++, term *= x) rows[row]![column]! += term;
      rows[row]![size]! += power * y;
    }
  }
  rows.forEach((pivot, at) => {
    for (const row of rows.filter((other) => other !== pivot)) {
      const factor = row[at]! / pivot[at]!;
      pivot.forEach((value, column) => (row[column]! -= factor * value));
    }
  });
  return rows.map((row, at) => row[size]! / row[at]!);
}

const mean = (points: Point[], of: (point: Point) => number): number =>
  points.reduce((sum, point) => sum + of(point), 0) / points.length;

/** The frame whose x runs along the points' main axis, from their centre. */
function mainAxis(points: Point[]): { into(point: Point): Point; outOf(point: Point): Point } {
  const [cx, cy] = [mean(points, ({ x }) => x), mean(points, ({ y }) => y)];
  const skew = mean(points, ({ x, y }) => 2 * (x - cx) * (y - cy));
  const angle =
    Math.atan2(
      skew,
      mean(points, ({ x, y }) => (x - cx) ** 2 - (y - cy) ** 2),
    ) / 2;
  const [cos, sin] = [Math.cos(angle), Math.sin(angle)];
  return {
    into: ({ x, y }) => ({ x: (x - cx) * cos + (y - cy) * sin, y: (y - cy) * cos - (x - cx) * sin }),
    outOf: ({ x, y }) => ({ x: cx + x * cos - y * sin, y: cy + x * sin + y * cos }),
  };
}

const SEGMENTS = 32;

/** Fits a straight, arched or ring-shaped line to a blob of points that lie `step` pixels apart. */
export function fitCurve(points: Point[], step: number): Curve {
  const axis = mainAxis(points);
  const local = points.map(axis.into);
  const from = local.reduce((least, { x }) => Math.min(least, x), 0) - step / 2;
  const span = local.reduce((most, { x }) => Math.max(most, x), 0) + step / 2 - from;
  const unit = local.map(({ x, y }) => ({ x: (x - from) / span, y }));

  const elongation = span ** 2 / (points.length * step ** 2);
  let coefficients = fitPolynomial(unit, elongation > 6 ? 2 : 0);
  // A parabola follows a quarter of a ring, and no more.
  if (Math.abs(coefficients[2] ?? 0) > 0.7 * span && elongation > 10) coefficients = fitPolynomial(unit, 4);
  const offsetAt = (x: number): number => coefficients.reduceRight((sum, factor) => sum * x + factor, 0);

  const knots = Array.from({ length: SEGMENTS + 1 }, (_, at) =>
    axis.outOf({ x: from + (span * at) / SEGMENTS, y: offsetAt(at / SEGMENTS) }),
  );
  let length = 0;
  const segments = knots.slice(1).map((end, at) => {
    const start = knots[at]!;
    const size = Math.hypot(end.x - start.x, end.y - start.y);
    length += size;
    return { ...start, dx: (end.x - start.x) / size, dy: (end.y - start.y) / size, begins: length - size };
  });

  return {
    points,
    length,
    // An even band lies, on average, a quarter of its thickness from its middle.
    thickness: Math.max(step, (4 * mean(unit, ({ x, y }) => Math.abs(y - offsetAt(x))) * span) / length),
    at(distance) {
      const { x, y, dx, dy, begins } = segments.findLast((one) => one.begins <= distance) ?? segments[0]!;
      return { x: x + dx * (distance - begins), y: y + dy * (distance - begins), dx, dy };
    },
  };
}

/** Both ends, each with its tangent pointing outward. */
function endsOf(curve: Curve): ReturnType<Curve['at']>[] {
  const start = curve.at(0);
  return [{ ...start, dx: -start.dx, dy: -start.dy }, curve.at(curve.length)];
}

/** Whether `short` carries on where `long` ends, as the next word of its line. */
function carriesOn(long: Curve, short: Curve): boolean {
  const size = Math.max(long.thickness, short.thickness);
  if (size > 1.8 * Math.min(long.thickness, short.thickness) || long.length < 2 * size) return false;
  return endsOf(long).some((end) =>
    endsOf(short).some((next) => {
      const [gapX, gapY] = [next.x - end.x, next.y - end.y];
      const ahead = gapX * end.dx + gapY * end.dy;
      const aside = Math.abs(gapX * end.dy - gapY * end.dx);
      const isAligned = short.length < 2 * size || end.dx * next.dx + end.dy * next.dy < -0.8;
      return isAligned && ahead > -size && ahead < 3.5 * size && aside < 0.6 * size + 0.2 * ahead;
    }),
  );
}

/** Joins words that the detector found apart into lines. */
export function joinWords(words: Curve[], step: number): Curve[] {
  const waiting = words.toSorted((a, b) => a.length - b.length);
  const lines: Curve[] = [];
  for (let line = waiting.pop(); line; line = waiting.pop()) {
    const next = waiting.findLastIndex((word) => carriesOn(line, word));
    if (next < 0) lines.push(line);
    else waiting.push(fitCurve(line.points.concat(waiting.splice(next, 1)[0]!.points), step));
  }
  return lines;
}

/** How far a point lies from a curve, in the curve's thicknesses. */
export function distanceTo(curve: Curve, { x, y }: Point): number {
  let nearest = Infinity;
  for (let along = 0; along <= curve.length; along += curve.thickness / 2) {
    const place = curve.at(along);
    nearest = Math.min(nearest, Math.hypot(place.x - x, place.y - y));
  }
  return nearest / curve.thickness;
}

export const middleOf = (curve: Curve): ReturnType<Curve['at']> => curve.at(curve.length / 2);

/** Whether `part` lies wholly on `line`. */
export function liesOn(part: Curve, line: Curve): boolean {
  return [...endsOf(part), middleOf(part)].every((point) => distanceTo(line, point) < 0.9);
}

/** Whether two curves are the same stretch of the same line. */
export function coincide(first: Curve, second: Curve): boolean {
  const size = Math.max(first.thickness, second.thickness);
  return endsOf(first).every((end) =>
    endsOf(second).some((other) => Math.hypot(end.x - other.x, end.y - other.y) < 1.2 * size),
  );
}

/** The cosine of the angle between two curves, at their middles. */
export function alignmentOf(first: Curve, second: Curve): number {
  const [one, other] = [middleOf(first), middleOf(second)];
  return one.dx * other.dx + one.dy * other.dy;
}

/** Whether `other` runs alongside `line`, a few lines from it at most. */
export function isInBlockOf(line: Curve, other: Curve): boolean {
  return Math.abs(alignmentOf(line, other)) > 0.9 && distanceTo(line, middleOf(other)) < 10;
}
