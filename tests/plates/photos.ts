import { indexChuckNames, type NamedChuck } from '@/utils/chuck-names';
import { photograph, type Shot } from './camera';
import { drawFace, type Layout, type Technique } from './face';
import { putInLathe, STICKERS } from './lathe';
import { FONTS, type Font } from './lettering';
import { seeded, type Random } from './random';
import { chuckWording, oneDigitOff, otherWording, type Chuck } from './wording';

export interface LabelledPhoto extends Chuck {
  bytes: Buffer;
  expect: 'match' | 'unlisted' | 'none';
  /** Layout and technique, as `sectors-laser`. */
  marking: string;
}

const CLOSE_UP: Shot = {
  width: 1600,
  height: 1200,
  field: 1000,
  aim: 0,
  turn: 0.1,
  slant: 0.2,
  dirt: 0.1,
  isCutOut: false,
};

/** A clear JPEG of a chuck that is marked with this brand and model. Other lines may replace the ratings. */
export async function drawChuckPhoto(
  { brand, model }: Chuck,
  ratings = ['MAX 4200 R.P.M.'],
): Promise<Buffer> {
  const random = seeded(1);
  const wording = {
    maker: brand ? [brand.toUpperCase()] : [],
    name: model ? [model] : ['S/N 48213'],
    ratings,
  };
  const face = await drawFace(
    { wording, layout: 'block', technique: 'laser', font: FONTS.tuning[0]!, wear: 0 },
    random,
  );
  return photograph(face, CLOSE_UP, random);
}

/** `product` is a maker's small picture, on which a long name is split. `lathe` is the face from afar. */
type Kind = Layout | 'product' | 'lathe';

const KINDS: [Kind, Technique][] = [
  ['label', 'print'],
  ['block', 'laser'],
  ['block', 'dots'],
  ['block', 'stamp'],
  ['arc', 'laser'],
  ['arc', 'stamp'],
  ['ring', 'laser'],
  ['sectors', 'laser'],
  ['sectors', 'stamp'],
  ['product', 'laser'],
  ['product', 'laser'],
];

export const FROM_AFAR: typeof KINDS = [
  ['lathe', 'laser'],
  ['lathe', 'stamp'],
];

function shotOf(kind: Kind, dirt: number, random: Random): Shot {
  const turn = random.chance(0.4) ? random.between(-0.3, 0.3) : random.between(-Math.PI, Math.PI);
  const shot = { ...CLOSE_UP, turn, dirt, slant: random.between(0, 0.35 + 0.35 * dirt) };
  if (kind === 'sectors') return { ...shot, field: random.between(1650, 1900) };
  if (kind === 'lathe') {
    const side = random.whole(750, 1400);
    return { ...shot, width: side, height: side, field: 1700, isCutOut: true };
  }
  if (kind !== 'product')
    return { ...shot, field: random.between(1000, 1400), aim: kind === 'arc' ? 480 : 0 };
  const side = random.whole(400, 900);
  return {
    ...shot,
    width: side,
    height: side,
    field: 1700,
    slant: random.between(0.2, 0.8),
    dirt: 0,
    isCutOut: true,
  };
}

interface PhotoSet {
  seed: number;
  fonts: Font[];
  kinds?: typeof KINDS;
}

/** A set has every brand in turn. Of each ten photos, one is an unlisted model and one is not a chuck. */
export async function drawPhoto(
  register: NamedChuck[],
  { seed, fonts, kinds = KINDS }: PhotoSet,
  index: number,
): Promise<LabelledPhoto> {
  const names = indexChuckNames(register);
  const brands = [...new Set(register.map(({ brand }) => brand))];
  const random = seeded(seed * 100_003 + index);
  const expect = (['unlisted', 'none'] as const)[(index % 10) - 8] ?? 'match';
  const brand = brands[(index + Math.floor(index / 10)) % brands.length];
  const listed = random.pick(register.filter((entry) => entry.brand === brand));
  let chuck: Chuck = listed;
  while (expect === 'unlisted' && names.find(chuck.model).length > 0) chuck = oneDigitOff(listed, random);

  const [kind, technique] = random.pick(kinds);
  const isProduct = kind === 'product';
  // The brand may be a logo or out of frame, unless the name alone would fit two chucks.
  const hidesBrand = names.find(chuck.model).length < 2 && random.chance(0.15);
  const wording =
    expect === 'none'
      ? otherWording(chuck, random)
      : chuckWording(chuck, random, { isSplit: isProduct, hidesBrand });
  const wear = random.pick([0.1, 0.5, 0.5, 0.9]);
  const layout = isProduct || kind === 'lathe' ? 'sectors' : kind;
  const font = random.pick(fonts);
  const face = await drawFace({ wording, layout, technique, font, wear }, random);
  const shot = await photograph(face, shotOf(kind, wear, random), random);
  const bytes = kind === 'lathe' ? await putInLathe(shot, random.pick(STICKERS), font, random) : shot;
  return { bytes, expect, brand: chuck.brand, model: chuck.model, marking: `${kind}-${technique}` };
}

export async function* drawPhotos(
  register: NamedChuck[],
  set: PhotoSet & { count: number },
): AsyncGenerator<LabelledPhoto> {
  for (let index = 0; index < set.count; index++) yield drawPhoto(register, set, index);
}
