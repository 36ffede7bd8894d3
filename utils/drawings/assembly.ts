import { formatDecimal } from '../format';
import { drawScrewBody, nutOutline, type NutSizes, type ScrewSizes } from './fasteners';
import { rectangle } from './geometry';
import { counterboredHole, endOutline, jawBody, threadDiameter, type JawSizes } from './jaw-body';
import type { Drawing } from './shapes';
import { Sketch } from './sketch';

export interface AssemblySizes {
  jaw: JawSizes;
  screw: ScrewSizes & { lengthMm: number };
  nut: NutSizes & { heightMm: number };
  /** From the screw's tip to the nut's underside. */
  clearanceMm: number;
}

/** The cut across a jaw through its screw, with the nut in the slot of the chuck's master jaw. */
export function drawAssembly({ jaw, screw, nut, clearanceMm }: AssemblySizes): Drawing {
  const whole = jawBody(jaw);
  // A sector is many times wider than its screw, so only its middle is shown.
  const body = { ...whole, slotDepth: 0, width: Math.min(whole.width, whole.slot * 3.2) };
  const { height, floor, slot } = body;
  const half = body.width / 2;
  const bolt = threadDiameter(screw.thread);
  const tip = floor - screw.lengthMm;
  const underside = tip - clearanceMm;
  const bottom = underside - bolt * 0.7;
  const sketch = new Sketch([body.width, Math.max(height, floor + bolt) - bottom], [130, 240]);

  sketch.solid(rectangle(-half, bottom, half, 0), 'paper', 'thin');
  sketch.section(endOutline(body, 0));
  sketch.solid(counterboredHole(body, 0, height), 'paper');
  sketch.section(nutOutline(0, underside, slot, nut.heightMm), -1);
  sketch.solid(rectangle(-bolt / 2, underside, bolt / 2, underside + nut.heightMm), 'paper', 'thin');
  drawScrewBody(sketch, screw, ([across, along]) => [across, floor - along]);

  const left = { side: 'left', edge: -half } as const;
  const right = { side: 'right', edge: half } as const;
  sketch.dimension({ ...left, from: [-half, 0], to: [-bolt, floor], value: jaw.floorMm });
  sketch.dimension({ ...left, from: [-half, 0], to: [-half, height], row: 2, value: jaw.heightMm });
  sketch.dimension({ ...right, from: [bolt / 2, tip], to: [bolt, floor], row: 2.1, value: screw.lengthMm });
  sketch.dimension({
    ...right,
    from: [slot / 2, underside],
    to: [slot / 2, underside + nut.heightMm],
    row: 1.1,
    value: nut.heightMm,
  });

  const [shelf, top] = [half * 0.6, Math.max(height, floor + bolt) + sketch.mm(8)];
  sketch.note([bolt * 0.55, floor + bolt], [shelf + bolt * 0.3, top], `${screw.thread}×${screw.lengthMm}`);
  sketch.note([-half * 0.85, height * 0.9], [-half, top], 'кулачок');
  const below = bottom - sketch.mm(22);
  sketch.note([-slot * 0.62, underside], [-half, below], 'сухарь');

  sketch.note([bolt * 0.2, tip], [shelf, below], `запас ${formatDecimal(clearanceMm)}`);
  return sketch.finish();
}
