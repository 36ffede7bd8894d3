import { SERRATION_TITLES, type Mounting } from '../fit/mounting';
import { drawNut, drawScrew, type NutSizes, type ScrewSizes } from './fasteners';
import { drawFixture } from './fixture';
import { drawJaw } from './jaw';
import type { JawSizes } from './jaw-body';
import type { MountingSizes } from './mounting';
import type { Drawing } from './shapes';
import type { Detail } from './sketch';

type Size =
  'length' | 'width' | 'height' | 'counterbore' | 'floor' | 'head' | 'key' | 'pin' | 'boreMin' | 'boreMax';

/** What a drawing needs of a catalog product. */
export interface Drawable {
  type: string;
  subtype: string | null;
  piecesPerSet: number;
  mounting: Mounting | null;
  thread: string | null;
  sizes: Partial<Record<`${Size}Mm` | 'jawCount' | 'holes', number>>;
}

export function mountingSizes(mounting: Partial<Mounting> | null): MountingSizes {
  const { serration, slotMm, bolt, spacingMm } = mounting ?? {};
  const joint = serration === 'tongue_groove' ? 'tongue' : 'serration';
  return { joint, jointName: serration && SERRATION_TITLES[serration], slotMm, bolt, spacingMm };
}

function shapeOf({ type, subtype }: Drawable): JawSizes['shape'] {
  if (type === 'hardened') return 'stepped';
  if (type.endsWith('_sector')) return 'sector';
  return subtype === 'pin' ? 'pin' : 'block';
}

export function jawSizes(jaw: Drawable): JawSizes {
  return { ...jaw.sizes, ...mountingSizes(jaw.mounting), shape: shapeOf(jaw), pieces: jaw.piecesPerSet };
}

export function nutSizes({ thread, mounting, sizes }: Drawable): NutSizes {
  const { slotMm: tongueMm, spacingMm } = mounting ?? {};
  return { thread, tongueMm, spacingMm, heightMm: sizes.heightMm, isDouble: sizes.holes !== 1 };
}

export function screwSizes({ thread, sizes }: Drawable): ScrewSizes {
  return { thread, ...sizes };
}

export function drawProduct(product: Drawable, detail: Detail): Drawing {
  if (product.type === 'tnut') return drawNut(nutSizes(product), detail);
  if (product.type === 'screw') return drawScrew(screwSizes(product), detail);
  if (product.type === 'boring_fixture') return drawFixture(product.sizes, detail);
  return drawJaw(jawSizes(product), detail);
}
