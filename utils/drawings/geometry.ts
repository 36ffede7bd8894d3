import type { Point } from './shapes';

export function rectangle(left: number, bottom: number, right: number, top: number): Point[] {
  return [
    [left, bottom],
    [right, bottom],
    [right, top],
    [left, top],
  ];
}

/** A symmetric outline from its right half, whose x is measured from the axis. */
export function mirrored(axisX: number, half: Point[]): Point[] {
  return [...half, ...[...half].reverse().map(([x, y]): Point => [-x, y])].map(([x, y]) => [axisX + x, y]);
}

export function polar([x, y]: Point, radius: number, degrees: number): Point {
  const angle = (degrees * Math.PI) / 180;
  return [x + radius * Math.cos(angle), y + radius * Math.sin(angle)];
}

export function arc(centre: Point, radius: number, from = 0, to = 360, steps = 48): Point[] {
  return Array.from({ length: steps + 1 }, (_, step) =>
    polar(centre, radius, from + ((to - from) * step) / steps),
  );
}

/** A whole number of teeth that point down from the line `y`. */
export function teeth(left: number, right: number, y: number, pitch: number, depth: number): Point[] {
  const corners = 2 * Math.max(1, Math.round((right - left) / pitch));
  return Array.from({ length: corners + 1 }, (_, corner) => [
    left + ((right - left) * corner) / corners,
    corner % 2 ? y - depth : y,
  ]);
}

/** The pieces of parallel 45° lines that lie inside a polygon. `slope` is 1 or −1. */
export function hatchLines(polygon: Point[], gap: number, slope: number): Point[][] {
  const level = ([x, y]: Point): number => y - slope * x;
  const levels = polygon.map(level);
  const lines: Point[][] = [];
  for (let at = Math.ceil(Math.min(...levels) / gap) * gap; at < Math.max(...levels); at += gap) {
    const crossings = polygon
      .flatMap((start, index): Point[] => {
        const end = polygon[(index + 1) % polygon.length] ?? start;
        if (level(start) <= at === level(end) <= at) return [];
        const share = (at - level(start)) / (level(end) - level(start));
        return [[start[0] + share * (end[0] - start[0]), start[1] + share * (end[1] - start[1])]];
      })
      .sort((a, b) => a[0] - b[0]);
    for (let index = 0; index < crossings.length; index += 2) lines.push(crossings.slice(index, index + 2));
  }
  return lines;
}
