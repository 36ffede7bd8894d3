import type { Serration } from '@/utils/fit/mounting';
import type { Measured, Memory, Wish } from './request';

export interface Numbers extends Pick<Wish, 'pitch' | 'screwLengthMm'> {
  measured: Measured;
  heightMm?: number;
  /** The text without them. */
  rest: string;
}

const DIAMETER_OF_INCHES: Record<string, number> = {
  ...{ 5: 125, 6: 160, 7: 190, 8: 200, 9: 230, 10: 250, 12: 315 },
  ...{ 15: 400, 18: 450, 21: 500, 24: 630, 32: 800 },
};
const INCH_WORDS: Record<string, number> = {
  пяти: 5,
  шести: 6,
  восьми: 8,
  десяти: 10,
  двенадцати: 12,
  пятнадцати: 15,
};
const JAW_COUNT_WORDS: Record<string, number> = { двух: 2, трех: 3, четырех: 4, шести: 6 };
const MM_PER_INCH = 25.4;

const SERRATIONS: [string, Serration][] = [
  ['1/16"? ?(?:x ?90°?)?', '1/16x90'],
  ['3/32"? ?(?:x ?90°?)?', '3/32x90'],
  ['1\\.5 ?(?:мм)? ?x ?60°?|шаг\\S* 1\\.5(?: ?мм)?', '1.5x60'],
  ['3(?:\\.0)? ?(?:мм)? ?x ?60°?', '3x60'],
  ['шип[- ]паз\\S*|крестов\\S+ паз\\S*', 'tongue_groove'],
];

const NUMBER = '(\\d{1,4}(?:\\.\\d+)?)(?: ?мм)?';

const BARE_NUMBER = new RegExp(
  `^(?:(?:там|ровно|вроде|получилось|намерил|ширина) )*${NUMBER}(?: шт\\S*| кулач\\S+)?\\.?$`,
);

/** Lower case, with one spelling for «1,5 х 60», «1.5*60» and «М12 на 30». */
export function fold(text: string): string {
  return text
    .toLowerCase()
    .replaceAll('ё', 'е')
    .replace(/\s+/g, ' ')
    .replace(/[″”]|''/g, '"')
    .replace(/(\d{3})-(?:[ыоау]?[йяюе]|[гм]?[оу])(?!\p{L})/gu, '$1')
    .replace(/(\d),(?=\d)/g, '$1.')
    .replace(/([\d"]) ?[xх×*] ?(?=\d)/g, '$1x')
    .replace(/((?:[мm] ?\d\d?|1\.5)) на (?=\d\d(?!\d))/g, '$1x')
    .trim();
}

/** Takes the sizes out of a folded text. A bare number answers the question that was `asked`. */
export function readNumbers(folded: string, asked: Memory['asked']): Numbers {
  const found: Numbers = { measured: {}, rest: folded };
  const { measured } = found;
  function take(pattern: string, keep?: (first: string, second?: string) => void): void {
    const whole = new RegExp(`(?<![\\p{L}\\d/.-])(?:${pattern})(?![\\p{L}\\d/-]|\\.\\d)`, 'gu');
    found.rest = found.rest.replace(whole, (_match, first: string, second: unknown) => {
      keep?.(first, typeof second === 'string' ? second : undefined);
      return ' ';
    });
  }
  const ofInches = (inches: number): number => DIAMETER_OF_INCHES[inches] ?? Math.round(inches * MM_PER_INCH);

  const bare = BARE_NUMBER.exec(folded)?.[1];
  if (bare && asked && asked !== 'model' && asked !== 'serration') {
    return { measured: { [asked]: asked === 'bolt' ? `M${bare}` : Number(bare) }, rest: '' };
  }

  // The workpiece's size and the quantity say nothing of the chuck.
  take(`(?:детал|заготов|вал|труб|прут|втулк|флан[ец])\\p{L}* (?:диаметр\\p{L}* |до |[øф⌀d] ?)?${NUMBER}`);
  take('\\d+ ?(?:шт|компл|к-т|набор|упак|пар)\\p{L}*');
  for (const [pattern, serration] of SERRATIONS) take(pattern, () => (measured.serration = serration));
  take('(\\d{2,3}) ?(?:мм)? (?:высотой|в высоту)', (mm) => (found.heightMm = Number(mm)));
  take('[pр][- ]?(60|90)', (angle) => (found.pitch = angle === '60' ? 'P60' : 'P90'));
  take('(60|90) ?(?:°|градус\\p{L}*)', (angle) => (found.pitch = angle === '60' ? 'P60' : 'P90'));
  take(
    `(?:высот\\p{L}*|высок\\p{L}+|[hн])[ =-]?(?:на )?(\\d{2,3})(?: ?мм)?`,
    (mm) => (found.heightMm = Number(mm)),
  );
  take(`(?:ширин\\p{L}+ )?паз\\p{L}*[ :=-]+(?:шириной )?${NUMBER}`, (mm) => (measured.slotMm = Number(mm)));
  take(
    `(?:между (?:центрами |осями )?(?:отверсти|винт|болт)\\p{L}*|меж(?:осев|центр)\\p{L}*(?: расстояние)?)[ :=-]+${NUMBER}`,
    (mm) => (measured.spacingMm = Number(mm)),
  );
  // «под винт М12» and a bare «винт М12» in a list of sizes describe the chuck, and ask for no screws.
  const isDescribing = asked === 'bolt' || measured.slotMm !== undefined || measured.spacingMm !== undefined;
  const lead = isDescribing ? '(?:под )?(?:винт|болт) ' : 'под (?:винт|болт)\\p{L}* ';
  take(`(?:${lead})?[мm] ?(\\d\\d?)(?:x(\\d{2,3}))?`, (thread, length) => {
    measured.bolt = `M${thread}`;
    if (length) found.screwLengthMm = Number(length);
  });
  if (/винт|болт/.test(folded)) take(`длин(?:а|ой|ы) ${NUMBER}`, (mm) => (found.screwLengthMm = Number(mm)));
  take('([2346])[- ]?(?:х|ти)?[- ]?кулачков\\p{L}+', (count) => (measured.jawCount = Number(count)));
  take('(двух|трех|четырех|шести) ?кулачков\\p{L}+', (word) => (measured.jawCount = JAW_COUNT_WORDS[word]));
  take(
    '(\\d\\d?)[- ]?(?:ти|ми)?[- ]?(?:"|дюйм\\p{L}*|inch)',
    (inches) => (measured.diameterMm = ofInches(Number(inches))),
  );
  take(
    `(${Object.keys(INCH_WORDS).join('|')}) ?дюйм\\p{L}*`,
    (word) => (measured.diameterMm = ofInches(INCH_WORDS[word] ?? 0)),
  );
  take('(?:диаметр\\p{L}* |[øф⌀d][ =]?)(\\d{2,4})(?: ?мм)?|(\\d{3,4}) ?(?:мм|mm)', (mm, other) => {
    measured.diameterMm = Number(mm ?? other);
  });
  return found;
}
