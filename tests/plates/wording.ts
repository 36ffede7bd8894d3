import type { Random } from './random';

export interface Chuck {
  brand: string;
  model: string;
}

/** What a marking says, in the three groups that a face's sectors keep apart. */
export interface Wording {
  maker: string[];
  name: string[];
  ratings: string[];
}

const MAKERS: Record<string, string[]> = {
  AutoStrong: ['AUTO Strong'],
  BelTAPAZ: ['БелТАПАЗ'],
  GOST: ['СССР'],
  Generic: [],
  Rohm: ['RÖHM'],
};

function ratingsOf(random: Random): string[] {
  const speed = random.whole(15, 70) * 100;
  const force = random.whole(12, 250);
  return random.pick([
    [`MAX SPEED ${speed} min-1`, `MAX INPUT ${force} kN`],
    [`Fmax ${force} kN`, `Nmax ${speed} r.p.m`, `Mass ${random.whole(6, 60)} kg`],
    [`MAX. ${speed} R.P.M.`, `MAX PULL ${force}00 kgf`],
  ]);
}

/** The model as a factory may write it, rather than as the register does. */
function asMarked({ brand, model }: Chuck, random: Random): string {
  if (brand === 'GOST') return model + random.pick(['', '', 'П']);
  if (model.endsWith('.xx')) return model.replace('xx', String(random.whole(11, 64)));
  if (!/^\w{1,4}-\d+$/.test(model) || /^\d{4}/.test(model)) return model;
  const padded = model.replace(/-(\d)$/, '-0$1');
  return random.pick([model, model, padded, model.replace('-', ' '), `${padded}A${random.pick([5, 6, 8])}`]);
}

export function chuckWording(
  chuck: Chuck,
  random: Random,
  { isSplit, hidesBrand }: { isSplit: boolean; hidesBrand: boolean },
): Wording {
  const marked = asMarked(chuck, random);
  const maker = hidesBrand ? [] : (MAKERS[chuck.brand] ?? [chuck.brand.toUpperCase()]);
  const serial = `${random.pick(['S/N ', 'No. ', ''])}${random.whole(10_000, 999_999)}`;
  const [, series, size] = /^(.*[A-Z].+) (\d{3}(?:-\d+)?)$/.exec(marked) ?? [];
  if (isSplit && series && size && marked === chuck.model) {
    const inlaid = random.chance(0.5) ? series.replace(/(?<=^.)O/, '●') : series;
    return random.chance(0.5)
      ? { maker: [...maker, inlaid], name: [size, serial], ratings: ratingsOf(random) }
      : { maker, name: [inlaid, size], ratings: ratingsOf(random) };
  }
  const label = isSplit || marked.length > 12 ? '' : random.pick(['', '', 'MODEL ', 'TYPE ']);
  return { maker, name: [label + marked, serial], ratings: ratingsOf(random) };
}

/** A model that differs from a listed one in one digit. */
export function oneDigitOff({ brand, model }: Chuck, random: Random): Chuck {
  const at = random.pick([...model.matchAll(/\d/g)].slice(-3)).index;
  const digit = (Number(model[at]) + random.whole(1, 9)) % 10;
  return { brand, model: model.slice(0, at) + digit + model.slice(at + 1) };
}

/** A marking that names no chuck, though it may hold a chuck's maker or even a chuck's model. */
export function otherWording({ brand, model }: Chuck, random: Random): Wording {
  const maker = [brand.toUpperCase()];
  const size = random.whole(205, 215);
  return random.pick([
    { maker, name: [`ROTARY CYLINDER S${random.whole(1036, 2091)}`], ratings: ['MAX PRESS 4.0 MPa'] },
    { maker: ['BALL BEARING'], name: [`N ${size}`], ratings: ['MADE IN JAPAN'] },
    { maker: ['ЭЛЕКТРОДВИГАТЕЛЬ'], name: [`АИР ${size} S4`], ratings: ['380 V 50 Hz', '1460 об/мин'] },
    { maker: ['BORING RING'], name: [model], ratings: ['MAX 800 R.P.M.'] },
    { maker, name: [`S/N ${size}${random.whole(100, 999)}`], ratings: ratingsOf(random) },
  ]);
}
