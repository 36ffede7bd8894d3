import { drawAssembly, type AssemblySizes } from './drawings/assembly';
import type { Drawing } from './drawings/shapes';
import { jawSizes, nutSizes, screwSizes, type Drawable } from './drawings/product';
import { formatDecimal, formatMass, formatMm } from './format';

type Part = Drawable & { name: string; weightG: number; fit?: string };

export interface MountingFacts {
  chuckTitle: string;
  jaw: Part;
  /** The basic soft jaw for the same chuck. */
  standardJaw?: Part;
  nut?: Part;
  screw?: Part;
  /** From the chuck's own maker. */
  torque?: { nm: number; source: string };
  /** Why a part of the kit could not be chosen. */
  gaps: string[];
}

/** The sheet's whole wording, which the screen and the PDF only lay out. */
export interface MountingSheet {
  subject: string;
  warnings: string[];
  drawing: Drawing | null;
  figures: { label: string; value: string }[];
  procedures: { title: string; steps: string[] }[];
}

export const SHEET_TITLE = 'Монтажный лист';

const BORING_STEPS = [
  'Поставьте кулачки так, чтобы зажим приходился на середину их хода.',
  'Зажмите кольцо или приспособление в ту же сторону и с тем же давлением, что и деталь.',
  'Расточите кулачки под диаметр детали на малых оборотах, при закрытом ограждении.',
  'Снимите заусенцы и приспособление, зажмите деталь и проверьте биение.',
  'Пометьте кулачки номерами пазов, чтобы потом ставить их на те же места.',
];

function mountingSteps(hasNuts: boolean): string[] {
  return [
    'Остановите шпиндель и исключите его пуск.',
    'Очистите посадочные поверхности патрона и кулачков от стружки.',
    hasNuts
      ? 'Заведите сухари в пазы: они не должны выступать за основные кулачки.'
      : 'Посадите кулачки на шпонки основных кулачков, без зазора.',
    'Выставьте все кулачки на одном расстоянии от центра.',
    'Затяните винты динамометрическим ключом.',
  ];
}

// A chuck's rated speed assumes its standard jaws. A set that is a tenth heavier gets the warning.
const HEAVY_SHARE = 1.1;

function massWarnings({ jaw, standardJaw }: MountingFacts): string[] {
  const isOversize = jaw.type.endsWith('_sector') || Boolean(jaw.subtype?.startsWith('tall'));
  const isHeavy = standardJaw !== undefined && jaw.weightG > standardJaw.weightG * HEAVY_SHARE;
  if (!isOversize && !isHeavy) return [];
  const against = standardJaw ? `, базовый — ${formatMass(standardJaw.weightG)}` : '';
  return [
    `Этот комплект весит ${formatMass(jaw.weightG)}${against}. С высокими и тяжёлыми кулачками паспортные ` +
      'обороты патрона не действуют: усилие зажима падает быстрее. Допустимые обороты определите по ' +
      'руководству к патрону.',
  ];
}

function assemblyOf({ jaw, nut, screw }: MountingFacts): AssemblySizes | null {
  const [floorMm, heightMm, lengthMm] = [jaw.sizes.floorMm, nut?.sizes.heightMm, screw?.sizes.lengthMm];
  if (!nut || !screw || !floorMm || !heightMm || !lengthMm) return null;
  return {
    jaw: jawSizes(jaw),
    nut: { ...nutSizes(nut), heightMm },
    screw: { ...screwSizes(screw), lengthMm },
    clearanceMm: floorMm + heightMm - lengthMm,
  };
}

function figuresOf(
  { screw, torque }: MountingFacts,
  assembly: AssemblySizes | null,
): MountingSheet['figures'] {
  const { lengthMm, keyMm } = screw?.sizes ?? {};
  const figures = {
    Винт: lengthMm && `${screw?.thread}×${formatDecimal(lengthMm)}`,
    'Шестигранный ключ': keyMm && formatMm(keyMm),
    'От конца винта до низа сухаря': assembly && formatMm(assembly.clearanceMm),
    // Makers give very different torques for one thread, so no general figure is safe.
    'Момент затяжки': torque
      ? `${formatDecimal(torque.nm)}\u00a0Н·м (${torque.source})`
      : 'по руководству к патрону',
  };
  return Object.entries(figures).flatMap(([label, value]) => (value ? { label, value } : []));
}

export function composeMountingSheet(facts: MountingFacts): MountingSheet {
  const { jaw, chuckTitle, gaps } = facts;
  const assembly = assemblyOf(facts);
  const doubts =
    jaw.fit === 'confirmed' ? [] : ['Посадка не подтверждена: перед установкой сверьте размеры с патроном.'];
  return {
    subject: `${jaw.name}. ${chuckTitle}`,
    warnings: [...massWarnings(facts), ...doubts, ...gaps],
    drawing: assembly && drawAssembly(assembly),
    figures: figuresOf(facts, assembly),
    procedures: [
      { title: 'Установка', steps: mountingSteps(jaw.mounting?.serration !== 'tongue_groove') },
      ...(jaw.type === 'hardened' ? [] : [{ title: 'Расточка кулачков', steps: BORING_STEPS }]),
    ],
  };
}
