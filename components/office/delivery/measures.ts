import { z } from 'zod';
import { boxMass, boxSize } from '@/api/contract/delivery-settings';
import { formatDecimal, parseDecimal } from '@/utils/format';
import type { Size } from '@/utils/packing';

/** People type kilograms and centimetres, and the contract takes grams and millimetres. */
function typedIn(unit: number, rule: z.ZodType<number, number>): z.ZodType<number, string> {
  return z
    .string()
    .transform((typed) => Math.round((parseDecimal(typed) ?? 0) * unit))
    .pipe(rule);
}

export const typedMass = typedIn(1000, boxMass);
const typedSide = typedIn(10, boxSize.shape.lengthMm);
export const typedSize = z.object({ lengthMm: typedSide, widthMm: typedSide, heightMm: typedSide });

export const SIDE_LABELS = [
  ['lengthMm', 'Длина, см'],
  ['widthMm', 'Ширина, см'],
  ['heightMm', 'Высота, см'],
] as const;

export function massAsTyped(grams: number): string {
  return formatDecimal(grams / 1000, 3);
}

export function sizeAsTyped({ lengthMm, widthMm, heightMm }: Size): z.input<typeof typedSize> {
  const cm = (millimetres: number): string => formatDecimal(millimetres / 10);
  return { lengthMm: cm(lengthMm), widthMm: cm(widthMm), heightMm: cm(heightMm) };
}
