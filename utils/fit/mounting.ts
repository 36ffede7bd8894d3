import { formatMm } from '../format';

export const SERRATIONS = ['1.5x60', '3x60', '1/16x90', '3/32x90', 'tongue_groove'] as const;
export type Serration = (typeof SERRATIONS)[number];

export const SERRATION_TITLES: Record<Serration, string> = {
  '1.5x60': '1,5×60°',
  '3x60': '3×60°',
  '1/16x90': '1/16″×90°',
  '3/32x90': '3/32″×90°',
  tongue_groove: 'шип-паз',
};

/** How a top jaw sits on a chuck. Null is a blank: not known. */
export interface Mounting {
  serration: Serration | null;
  slotMm: number | null;
  bolt: string | null;
  spacingMm: number | null;
}

/** Everything that a jaw and a chuck must agree on. `diameterMm` is the trade size. */
export interface FitFacts extends Mounting {
  jawCount: number | null;
  diameterMm: number | null;
}

export const FIT_KEYS = ['serration', 'slotMm', 'bolt', 'spacingMm', 'jawCount', 'diameterMm'] as const;
export type FitKey = (typeof FIT_KEYS)[number];

export const FIT_TITLES: Record<FitKey, string> = {
  serration: 'Зубчатка',
  slotMm: 'Ширина паза',
  bolt: 'Винт',
  spacingMm: 'Между отверстиями',
  jawCount: 'Число кулачков',
  diameterMm: 'Типоразмер',
};

export function formatFact(facts: FitFacts, key: FitKey): string {
  const value = facts[key];
  if (value === null) return 'неизвестно';
  if (key === 'serration') return SERRATION_TITLES[value as Serration];
  return key === 'bolt' || key === 'jawCount' ? String(value) : formatMm(Number(value));
}

/** P60 and P90 name the teeth's angle, not their pitch. */
export function pitchOf(serration: Serration | null): 'P60' | 'P90' | null {
  if (serration?.endsWith('x60')) return 'P60';
  return serration?.endsWith('x90') ? 'P90' : null;
}
