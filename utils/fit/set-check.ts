import { nutFits, screwFits, type Nut } from './accessories';
import type { Chuck } from './chuck';

type Part = Nut & {
  type: string;
  serration: string | null;
  sizes: { screwLengthMm?: number; floorMm?: number; lengthMm?: number };
};

/** A chuck that the cart has lines for. `nut` is the one that the shop would offer for it. */
export interface Setup {
  chuck: Chuck & { slotFamily: string | null };
  jaws: Part[];
  nut: Part | undefined;
}

/** Whether a nut or screw suits the setup. Null when the cart does not say enough to judge. */
export function suits(part: Part, { chuck, jaws, nut }: Setup): boolean | null {
  if (part.type === 'tnut') return chuck.slotFamily === null ? null : nutFits(part, chuck);
  if (chuck.bolt !== null && part.bolt !== chuck.bolt) return false;
  if (jaws.some((jaw) => screwFits(part, jaw, nut))) return true;
  return jaws.some((jaw) => (nut ?? jaw.sizes.screwLengthMm) !== undefined) ? false : null;
}
