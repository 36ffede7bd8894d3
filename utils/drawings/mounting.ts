import { arc, mirrored, rectangle } from './geometry';
import { drawUnderside, jawBody, type JawSizes } from './jaw-body';
import type { Drawing, Fill, Point } from './shapes';
import { Sketch, type Detail } from './sketch';

export type MountingSizes = Pick<JawSizes, 'joint' | 'jointName' | 'slotMm' | 'spacingMm' | 'bolt'>;
export type MountingPart = 'serration' | 'slotMm' | 'bolt' | 'spacingMm';

const UNKNOWN = '?';

/** A jaw's underside with its edge above it: the four things that must agree with a chuck. */
export function drawMounting(
  mounting: MountingSizes,
  { marked, detail = 'full' }: { marked?: MountingPart; detail?: Detail } = {},
): Drawing {
  const { hole, slot, holes, ...rest } = jawBody({ ...mounting, shape: 'block' });
  const spacing = holes[1] - holes[0];
  const [length, half] = [spacing * 2.4, Math.max(slot * 1.05, hole)];
  const [first, second] = [spacing * 0.7, spacing * 1.7];
  const sketch = new Sketch([length, half * 2.6], [200, 125], detail);
  const fillOf = (part: MountingPart, plain: Fill): Fill => (marked === part ? 'marked' : plain);

  const face = -sketch.mm(sketch.isFull ? 14 : 8) - half;
  const slotDepth = sketch.mm(sketch.isFull ? 12 : 6);
  drawUnderside(sketch, { ...rest, hole, slot, length, slotDepth, holes: [first, second] }, mounting.joint);

  sketch.solid(rectangle(0, face - half, length, face + half), fillOf('serration', 'metal'));
  if (mounting.joint === 'serration') {
    const count = Math.round(length / sketch.mm(5));
    for (let tooth = 1; tooth < count; tooth += 1) {
      const x = (length * tooth) / count;
      sketch.line('hatch', [x, face - half], [x, face + half]);
    }
  } else {
    sketch.solid(
      mirrored(length / 2, [
        [hole / 2, face - half],
        [hole / 2, face + half],
      ]),
      'metal',
    );
  }
  sketch.solid(rectangle(0, face - slot / 2, length, face + slot / 2), fillOf('slotMm', 'metal'));
  for (const x of [first, second]) {
    sketch.solid(arc([x, face], hole * 0.44), marked === 'spacingMm' ? 'marked' : fillOf('bolt', 'paper'));
    sketch.axis([x, face - hole / 2], [x, face + hole / 2]);
  }
  sketch.axis([0, face], [length, face]);

  const slotEnd: { from: Point; to: Point } = { from: [0, face - slot / 2], to: [0, face + slot / 2] };
  sketch.dimension({ ...slotEnd, side: 'left', row: 1.1, value: mounting.slotMm ?? UNKNOWN });
  sketch.dimension({
    from: [first, face],
    to: [second, face],
    side: 'below',
    edge: face - half,
    value: mounting.spacingMm ?? UNKNOWN,
  });
  const shelf = length + sketch.mm(14);
  sketch.note(
    [second + hole * 0.31, face - hole * 0.31],
    [shelf, face - half],
    mounting.bolt ?? `M${UNKNOWN}`,
  );
  sketch.note(
    [length * 0.45, 0],
    [length * 0.55, slotDepth + sketch.mm(8)],
    mounting.jointName ?? `зубья ${UNKNOWN}`,
  );
  return sketch.finish();
}
