import { toLatin } from '@/utils/chuck-names-spelling';

/** What a strip may say, the likeliest first. The shares sum to 1. */
export interface Reading {
  guesses: { text: string; share: number }[];
  /** The mean probability of the signs that were seen. Low for noise and for text upside down. */
  clarity: number;
}

const BEAM_WIDTH = 12;
const MIN_PROBABILITY = 0.01;
const BLANK = '';

function signOf(character: string): string | undefined {
  const sign = toLatin(character.normalize('NFKC'));
  if (/^[A-Z0-9./ -]?$/.test(sign)) return sign;
  if ('一~·'.includes(sign)) return '-';
  return /^[\p{P}\p{S}]$/u.test(sign) ? ' ' : undefined;
}

/** The likely signs at one place of a strip, with their probabilities. */
type Frame = [string, number][];

const isInked = (frame: Frame): boolean =>
  frame.reduce((sum, [sign, probability]) => sum + (sign.trim() ? 0 : probability), 0) < 0.5;

interface Path {
  /** The probability of the paths that end in a blank, and of those that end in the last sign. */
  closed: number;
  open: number;
}

/** One frame of CTC's prefix beam search. */
function advance(beam: [string, Path][], frame: Frame): [string, Path][] {
  const next = new Map<string, Path>();
  function add(text: string, end: keyof Path, probability: number): void {
    const path = next.get(text) ?? { closed: 0, open: 0 };
    path[end] += probability;
    next.set(text, path);
  }
  for (const [text, { closed, open }] of beam) {
    for (const [sign, probability] of frame) {
      const repeats = sign !== BLANK && text.endsWith(sign);
      if (repeats) add(text, 'open', open * probability);
      add(text + sign, sign === BLANK ? 'closed' : 'open', (repeats ? closed : closed + open) * probability);
    }
  }
  return [...next].sort(([, a], [, b]) => b.closed + b.open - a.closed - a.open).slice(0, BEAM_WIDTH);
}

/** The recogniser often leaves a space out. A gap of two letters' width is one. */
function markGaps(frames: Frame[]): void {
  const inked = frames.flatMap((frame, at) => (isInked(frame) ? [at] : []));
  const starts = inked.filter((at) => !inked.includes(at - 1));
  const gaps = starts.slice(1).map((at, index) => at - starts[index]!);
  const pitch = gaps.toSorted((a, b) => a - b)[gaps.length >> 1] ?? 0;
  gaps.forEach((gap, index) => {
    if (gap > 2 * pitch + 1) frames[starts[index]! + (gap >> 1)] = [[' ', 1]];
  });
}

/** Turns the recogniser's output into readings. It looks only at the classes that a marking can hold. */
export function createDecoder(classes: string[]): (output: Float32Array) => Reading {
  const indexesBySign = new Map<string, number[]>();
  classes.forEach((character, index) => {
    const sign = signOf(character);
    if (sign !== undefined) indexesBySign.set(sign, [...(indexesBySign.get(sign) ?? []), index]);
  });

  function frameAt(output: Float32Array, start: number): Frame {
    const frame: Frame = [];
    for (const [sign, indexes] of indexesBySign) {
      const probability = indexes.reduce((sum, index) => sum + output[start + index]!, 0);
      if (sign === BLANK || probability > MIN_PROBABILITY) frame.push([sign, probability]);
    }
    return frame;
  }

  return (output) => {
    const length = output.length / classes.length;
    if (!Number.isInteger(length)) throw new Error('The dictionary does not match the recogniser');
    const frames = Array.from({ length }, (_, at) => frameAt(output, at * classes.length));
    const peaks = frames.filter(isInked).map((frame) => Math.max(...frame.map(([, chance]) => chance)));
    markGaps(frames);
    const beam = frames.reduce(advance, [['', { closed: 1, open: 0 }]]);
    const total = beam.reduce((sum, [, { closed, open }]) => sum + closed + open, Number.MIN_VALUE);
    return {
      guesses: beam
        .map(([text, { closed, open }]) => ({ text: text.trim(), share: (closed + open) / total }))
        .filter(({ share }, rank) => rank === 0 || share > MIN_PROBABILITY / 2),
      clarity: peaks.reduce((sum, peak) => sum + peak, 0) / Math.max(1, peaks.length),
    };
  };
}
