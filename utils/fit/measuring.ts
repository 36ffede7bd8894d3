import { FIT_KEYS, type FitFacts, type Serration } from './mounting';

/** What a buyer reads off a caliper. Whatever is left out rules nothing out. */
export interface Measurements {
  twentyTeethMm?: number;
  slotMm?: number;
  bolt?: string;
  spacingMm?: number;
  jawCount?: number;
  /** The trade size or the body's. */
  diameterMm?: number;
}

const TWENTY_TEETH_MM: Record<Serration, number | null> = {
  '1.5x60': 30,
  '1/16x90': 31.75,
  '3/32x90': 47.625,
  '3x60': 60,
  tongue_groove: null,
};

// Each is under half the gap between neighbouring sizes, but for the slots of 25 and 25.5 mm.
const CALIPER_ERROR_MM = { teeth: 0.6, slot: 0.3, spacing: 0.45 };
// A body is at most 8% off its trade size: 135 mm for 125, 381 for 400.
const DIAMETER_SHARE = 0.085;

function isNear(measured: number | undefined, nominal: number | null, error: number): boolean {
  return measured === undefined || (nominal !== null && Math.abs(measured - nominal) <= error + 1e-9);
}

/** The mountings that the measurements leave possible. More than one means that the buyer must go on. */
export function possibleMountings<Option extends FitFacts>(
  options: readonly Option[],
  taken: Measurements,
): Option[] {
  return options.filter(
    (option) =>
      FIT_KEYS.every((key) => option[key] !== null) &&
      isNear(
        taken.twentyTeethMm,
        option.serration && TWENTY_TEETH_MM[option.serration],
        CALIPER_ERROR_MM.teeth,
      ) &&
      isNear(taken.slotMm, option.slotMm, CALIPER_ERROR_MM.slot) &&
      isNear(taken.spacingMm, option.spacingMm, CALIPER_ERROR_MM.spacing) &&
      isNear(taken.diameterMm, option.diameterMm, (option.diameterMm ?? 0) * DIAMETER_SHARE) &&
      isNear(taken.jawCount, option.jawCount, 0) &&
      (taken.bolt ?? option.bolt) === option.bolt,
  );
}
