import sharp from 'sharp';
import { blank, boxBlur, type Picture } from '@/api/server/plates/ocr/picture';
import { imprint, peen, typeset, type Font, type Place } from './lettering';
import type { Random } from './random';
import type { Wording } from './wording';

export const FACE_PX = 1600;
export const FACE_RADIUS = 780;

export type Layout = 'label' | 'block' | 'arc' | 'ring' | 'sectors';
export type Technique = 'print' | 'laser' | 'stamp' | 'dots';

export interface Marking {
  wording: Wording;
  layout: Layout;
  technique: Technique;
  font: Font;
  /** From 0, a new chuck, to 1, a worn one. */
  wear: number;
}

interface Row extends Place {
  text: string;
  size: number;
}

const THIRD = (2 * Math.PI) / 3;

function stack(texts: string[], size: number, first: Place): Row[] {
  const direction = first.bend === 'inward' ? 1 : -1;
  return texts.map((text, at) => ({
    ...first,
    text,
    size,
    radius: first.radius + direction * at * 1.35 * size,
  }));
}

function rowsOf({ wording: { maker, name, ratings }, layout }: Marking, random: Random): Row[] {
  const size = random.whole(46, 60);
  if (layout === 'sectors') {
    const bend = random.pick(['none', 'outward', 'outward', 'inward'] as const);
    const radius = bend === 'inward' ? 590 : 680;
    return [maker, name, ratings].flatMap((texts, at) =>
      stack(texts, texts === ratings ? 30 : size - 6, { radius, angle: at * THIRD, bend }),
    );
  }
  if (layout === 'ring') {
    return [
      ...stack([...maker, ...ratings.slice(0, 1)], size - 12, { radius: 340, angle: 0, bend: 'outward' }),
      ...stack(name, size - 6, { radius: 250, angle: Math.PI, bend: 'inward' }),
    ];
  }
  const top: Place =
    layout === 'arc' ? { radius: 690, angle: 0, bend: 'outward' } : { radius: 170, angle: 0, bend: 'none' };
  const heading = stack([...maker, ...name], size, top);
  return [...heading, ...stack(ratings, size - 14, { ...top, radius: heading.at(-1)!.radius - 1.35 * size })];
}

function bodySvg({ layout, wear }: Marking, random: Random): string {
  const grey = (level: number): string => `rgb(${level},${level},${level})`;
  const bolt = (x: number, y: number): string =>
    `<circle cx="${x}" cy="${y}" r="48" fill="#333"/><circle cx="${x}" cy="${y}" r="22" fill="#111"/>`;
  const jaw = `<rect x="-85" y="130" width="170" height="660" fill="#c4c4c4" stroke="#444" stroke-width="8"/>`;
  const sector = `${jaw}${bolt(0, 430)}${bolt(0, 600)}${bolt(-110, -380)}${bolt(110, -380)}`;
  const parts = {
    label: `<rect x="-440" y="-240" width="880" height="560" rx="20" fill="${random.pick(['#eee', '#222'])}"/>`,
    block: bolt(-560, 60) + bolt(560, 60),
    arc: `<circle r="160" fill="#111"/>${bolt(-560, 60)}${bolt(560, 60)}`,
    ring: `<circle r="170" fill="#111"/><circle r="400" fill="none" stroke="#222" stroke-width="6"/>`,
    sectors: `<circle r="150" fill="#111"/>${[0, 120, 240].map((turn) => `<g transform="rotate(${turn})">${sector}</g>`).join('')}`,
  };
  const grooves = Array.from({ length: 150 }, () => {
    const stroke = `stroke="${grey(random.whole(60, 240))}" stroke-opacity="0.1" stroke-width="2"`;
    return `<circle r="${random.whole(100, FACE_RADIUS)}" fill="none" ${stroke}/>`;
  });
  const scratches = Array.from({ length: Math.round(90 * wear) }, () => {
    const [x, y, dx, dy] = [700, 700, 160, 160].map((reach) => random.whole(-reach, reach));
    return `<path d="M${x} ${y}l${dx} ${dy}" stroke="${grey(random.whole(50, 255))}" stroke-opacity="0.4" stroke-width="1.5"/>`;
  });
  return `<svg xmlns="http://www.w3.org/2000/svg" viewBox="-800 -800 ${FACE_PX} ${FACE_PX}">
    <rect x="-800" y="-800" width="100%" height="100%" fill="${grey(random.whole(130, 190))}"/>
    ${grooves.join('')}${parts[layout]}${scratches.join('')}</svg>`;
}

/** A chuck's face seen square on, in grey levels. */
export async function drawFace(marking: Marking, random: Random): Promise<Picture> {
  const { technique, font, wear } = marking;
  const body = await sharp(Buffer.from(bodySvg(marking, random)))
    .extractChannel(0)
    .raw()
    .toBuffer();
  const ink = blank(FACE_PX, FACE_PX);
  for (const row of rowsOf(marking, random)) {
    const line = await typeset(row.text, font, row.size);
    imprint(ink, technique === 'dots' ? peen(line, row.size / 11) : line, row);
  }

  const strength = technique === 'print' ? 0.85 : random.between(0.45, 0.6) - 0.25 * wear;
  const isLight = technique === 'laser' && random.chance(0.2);
  const depth = technique === 'stamp' ? boxBlur(ink, 1).data : undefined;
  const toLight = random.pick([2, -2]) * FACE_PX + random.pick([2, -2]);
  const data = Float32Array.from(body);
  for (let at = 0; at < data.length; at++) {
    const level = data[at]!;
    const wall = depth ? 0.7 * (depth[at]! - (depth[at + toLight] ?? 0)) + 0.45 * depth[at]! : ink.data[at]!;
    data[at] = level + wall * strength * (isLight || level < 60 ? 255 - level : -level);
  }
  return { data, width: FACE_PX, height: FACE_PX };
}
