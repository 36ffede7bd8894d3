import type { Chuck } from './chuck';

type Known = number | undefined;

export interface Nut {
  slotFamily: string | null;
  /** The tongue's width. */
  slotMm: number | null;
  bolt: string | null;
  spacingMm: number | null;
  sizes: { heightMm?: Known; holes?: Known };
}

interface Threaded {
  bolt: string | null;
}

/** The same jaw does not imply the same nut: its foot must be for this chuck's T-slot. */
export function nutFits(nut: Nut, chuck: Chuck & { slotFamily: string | null }): boolean {
  const agree = <Value>(one: Value | null, other: Value | null): boolean => one !== null && one === other;
  return (
    agree(nut.slotFamily, chuck.slotFamily) &&
    agree(nut.slotMm, chuck.slotMm) &&
    agree(nut.bolt, chuck.bolt) &&
    (nut.sizes.holes === 1 || (nut.sizes.holes === 2 && agree(nut.spacingMm, chuck.spacingMm)))
  );
}

export const MAX_TIP_GAP_MM = 2;
export const SCREWS_PER_JAW = 2;

/** From under the screw's head to the nut's underside. Null when either part's size is unknown. */
export function screwReachMm(jaw: { sizes: { floorMm?: Known } }, nut: Nut): number | null {
  const [floor, height] = [jaw.sizes.floorMm, nut.sizes.heightMm];
  return floor === undefined || height === undefined ? null : floor + height;
}

/** A screw that protrudes bottoms out before it clamps the jaw, and a short one strips its thread. */
export function screwFits(
  screw: Threaded & { sizes: { lengthMm?: Known } },
  jaw: Threaded & { serration: string | null; sizes: { floorMm?: Known; screwLengthMm?: Known } },
  nut: Nut | undefined,
): boolean {
  const length = screw.sizes.lengthMm;
  if (length === undefined || screw.bolt === null || screw.bolt !== jaw.bolt) return false;
  // Such a jaw is screwed straight to the chuck, with the screws that its own data names.
  if (jaw.serration === 'tongue_groove') return length === jaw.sizes.screwLengthMm;
  const reach = nut ? screwReachMm(jaw, nut) : null;
  return reach !== null && length <= reach && reach - length <= MAX_TIP_GAP_MM;
}

export function spansChuck(ring: { chuckMinMm?: Known; chuckMaxMm?: Known }, { diameterMm }: Chuck): boolean {
  return (
    diameterMm !== null && diameterMm >= (ring.chuckMinMm ?? NaN) && diameterMm <= (ring.chuckMaxMm ?? NaN)
  );
}

// A pin must enter the counterbore, and not rattle in it.
const MAX_PIN_PLAY_MM = 2;

export function fixtureFits(
  { sizes: ring }: { sizes: { chuckMinMm?: Known; chuckMaxMm?: Known; jawCount?: Known; pinMm?: Known } },
  jaw: { type: string; sizes: { counterboreMm?: Known } },
  chuck: Chuck,
): boolean {
  // An unknown size is NaN, which passes no comparison.
  const play = (jaw.sizes.counterboreMm ?? NaN) - (ring.pinMm ?? NaN);
  return (
    jaw.type !== 'hardened' &&
    ring.jawCount === chuck.jawCount &&
    spansChuck(ring, chuck) &&
    play >= 0 &&
    play <= MAX_PIN_PLAY_MM
  );
}
