import { blanksOf, type Chuck } from './chuck';
import { FIT_KEYS, type FitFacts, type FitKey } from './mounting';

/** `check` fits by the numbers that we hold, which someone must compare with the chuck itself. */
export type Fit = 'confirmed' | 'check';

export interface Jaw extends FitFacts {
  /** The register models that the shop lists by hand. */
  listedModelIds: readonly string[];
}

export function contradicts(one: FitFacts, other: FitFacts): boolean {
  return FIT_KEYS.some((key) => one[key] !== null && other[key] !== null && one[key] !== other[key]);
}

/** The fit rule. Null when the jaw does not fit, or when a blank leaves that unknown. */
export function fitOf(jaw: Jaw, chuck: Chuck): Fit | null {
  if (chuck.hasOnePieceJaws || contradicts(jaw, chuck)) return null;
  if (chuck.modelId !== null && jaw.listedModelIds.includes(chuck.modelId)) return 'confirmed';
  if (blanksOf(jaw).length > 0 || blanksOf(chuck).length > 0) return null;
  return chuck.isConfirmed ? 'confirmed' : 'check';
}

/**
 * For a chuck with blanks: the shop's mountings that agree with what is known, and the blanks that tell
 * them apart. A lone candidate may still be wrong for the chuck, so then every blank is to be compared.
 */
export function openQuestions(
  chuck: Chuck,
  stocked: readonly FitFacts[],
): { options: FitFacts[]; ask: FitKey[] } {
  const blanks = blanksOf(chuck);
  if (chuck.hasOnePieceJaws || blanks.length === 0) return { options: [], ask: [] };
  const options = stocked.filter((one) => blanksOf(one).length === 0 && !contradicts(one, chuck));
  const differing = blanks.filter((key) => new Set(options.map((one) => one[key])).size > 1);
  return { options, ask: options.length === 1 ? blanks : differing };
}
