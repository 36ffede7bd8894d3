import { drawAssembly, type AssemblySizes } from './drawings/assembly';
import type { Drawing } from './drawings/shapes';
import { formatDecimal, formatMass, formatMm } from './format';

export interface MountingFacts {
  chuckTitle: string;
  jawName: string;
  isBorable: boolean;
  isFitConfirmed: boolean;
  parts: { name: string; sku: string; amount: string }[];
  /** Why a part of the kit could not be chosen. */
  gaps: string[];
  /** Null while the screw is not known. */
  assembly: AssemblySizes | null;
  /** Only ever the figure of this chuck's own maker. */
  torque: { nm: number; source: string } | null;
  /** Set for tall and heavy jaws. Masses are of a whole set. */
  overweight: { massG: number; standardMassG: number | null } | null;
}

/** The sheet's whole wording, which the screen and the PDF only lay out. */
export interface MountingSheet {
  title: string;
  subject: string;
  warnings: string[];
  drawing: Drawing | null;
  figures: { label: string; value: string }[];
  parts: MountingFacts['parts'];
  procedures: { title: string; steps: string[] }[];
}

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

function massWarning({ massG, standardMassG }: NonNullable<MountingFacts['overweight']>): string {
  const against = standardMassG ? `, стандартный — ${formatMass(standardMassG)}` : '';
  return (
    `Этот комплект весит ${formatMass(massG)}${against}. С высокими и тяжёлыми кулачками паспортные ` +
    'обороты патрона не действуют: усилие зажима падает быстрее. Допустимые обороты определите по ' +
    'руководству к патрону.'
  );
}

function figuresOf({ assembly, torque }: MountingFacts): MountingSheet['figures'] {
  const { screw, clearanceMm } = assembly ?? {};
  const figures = {
    Винт: screw && `${screw.thread}×${formatDecimal(screw.lengthMm)}`,
    'Шестигранный ключ': screw?.keyMm ? formatMm(screw.keyMm) : null,
    'Винт не доходит до низа сухаря': typeof clearanceMm === 'number' ? `на ${formatMm(clearanceMm)}` : null,
    'Момент затяжки': torque ? `${formatDecimal(torque.nm)}\u00a0Н·м` : 'по руководству к патрону',
    'Источник момента': torque?.source,
  };
  return Object.entries(figures).flatMap(([label, value]) => (value ? { label, value } : []));
}

export function composeMountingSheet(facts: MountingFacts): MountingSheet {
  const { assembly, overweight } = facts;
  const hasNuts = assembly ? assembly.nut !== null : true;
  return {
    title: 'Монтажный лист',
    subject: `${facts.jawName} на патрон ${facts.chuckTitle}`,
    warnings: [
      ...(overweight ? [massWarning(overweight)] : []),
      ...(facts.isFitConfirmed
        ? []
        : ['Посадка не подтверждена: перед установкой сверьте размеры с патроном.']),
      ...facts.gaps,
    ],
    drawing: assembly && drawAssembly(assembly),
    figures: figuresOf(facts),
    parts: facts.parts,
    procedures: [
      { title: 'Установка', steps: mountingSteps(hasNuts) },
      ...(facts.isBorable ? [{ title: 'Расточка сырых кулачков', steps: BORING_STEPS }] : []),
    ],
  };
}
