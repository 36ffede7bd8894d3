import { SERRATION_TITLES } from '@/utils/fit/mounting';
import type { Field } from '@/utils/typed-fields';
import type { ModelValues, ProductValues } from './office-catalog';
import { MATERIAL_TITLES, SUBTYPE_TITLES, TYPE_TITLES } from './product-titles';
import { JAW_TYPES, type ProductType } from './products';

export interface ProductField extends Field {
  /** The types that have it. All of them when absent. */
  of?: readonly ProductType[];
}

const JAWS = JAW_TYPES;
const MOUNTED = [...JAW_TYPES, 'tnut'] as const;
const FIXTURE = ['boring_fixture'] as const;
const size = (title: string, of?: readonly ProductType[]): ProductField => ({
  title: `${title}, мм`,
  kind: 'size',
  of,
});

/** The office's form and a price list's columns, in their order. */
export const PRODUCT_FIELDS: Record<keyof ProductValues, ProductField> = {
  sku: { title: 'Артикул', kind: 'text' },
  name: { title: 'Наименование', kind: 'text' },
  priceKopecks: { title: 'Цена', kind: 'money' },
  onHand: { title: 'Остаток', kind: 'count' },
  barcodes: { title: 'Штрихкоды', kind: 'list' },
  isWithdrawn: { title: 'Снят с продажи', kind: 'flag' },
  type: { title: 'Тип товара', kind: 'choice', options: TYPE_TITLES },
  subtype: { title: 'Исполнение', kind: 'choice', options: SUBTYPE_TITLES, of: JAWS },
  material: { title: 'Материал', kind: 'choice', options: MATERIAL_TITLES },
  piecesPerSet: { title: 'Штук в комплекте', kind: 'count' },
  weightG: { title: 'Масса комплекта, г', kind: 'count' },
  chuckInch: { title: 'Патрон, дюймов', kind: 'count', of: [...MOUNTED, ...FIXTURE] },
  diameterMm: size('Типоразмер патрона', JAWS),
  serration: { title: 'Зубчатка', kind: 'choice', options: SERRATION_TITLES, of: JAWS },
  slotMm: size('Паз или шип', MOUNTED),
  bolt: { title: 'Резьба', kind: 'thread', of: [...MOUNTED, 'screw'] },
  spacingMm: size('Между отверстиями', MOUNTED),
  listedModelIds: { title: 'Подходит к патронам', kind: 'list', of: JAWS },
  slotFamily: { title: 'Семейство Т-паза', kind: 'text', of: ['tnut'] },
  holes: { title: 'Отверстий в сухаре', kind: 'count', of: ['tnut'] },
  lengthMm: size('Длина'),
  widthMm: size('Ширина', [...MOUNTED, ...FIXTURE]),
  heightMm: size('Высота', [...MOUNTED, ...FIXTURE]),
  counterboreMm: size('Диаметр зенковки', JAWS),
  floorMm: size('Под головкой винта', JAWS),
  screwLengthMm: size('Длина винта для шип-паза', JAWS),
  headMm: size('Диаметр головки', ['screw']),
  keyMm: size('Ключ', ['screw']),
  pinMm: size('Диаметр пальца', FIXTURE),
  boreMinMm: size('Расточка от', FIXTURE),
  boreMaxMm: size('Расточка до', FIXTURE),
  chuckMinMm: size('Для патронов от', FIXTURE),
  chuckMaxMm: size('Для патронов до', FIXTURE),
  jawCount: { title: 'Кулачков у патрона', kind: 'count', of: FIXTURE },
};

const MOUNT_TITLES = { serrated: 'Зубчатка', tongue_groove: 'Шип-паз', solid: 'Цельные кулачки' };

export const MODEL_FIELDS: Record<keyof ModelValues, Field> = {
  brand: { title: 'Марка', kind: 'text' },
  model: { title: 'Модель', kind: 'text' },
  aliases: { title: 'Другие написания', kind: 'list' },
  diameterMm: size('Типоразмер'),
  bodyDiameterMm: size('Диаметр корпуса'),
  maxRpm: { title: 'Наибольшие обороты, об/мин', kind: 'count' },
  jawCount: { title: 'Число кулачков', kind: 'count' },
  mountKind: { title: 'Крепление кулачков', kind: 'choice', options: MOUNT_TITLES },
  serration: PRODUCT_FIELDS.serration,
  slotMm: size('Ширина паза'),
  bolt: PRODUCT_FIELDS.bolt,
  spacingMm: PRODUCT_FIELDS.spacingMm,
  slotFamily: PRODUCT_FIELDS.slotFamily,
  torqueNm: { title: 'Момент затяжки винтов, Н·м', kind: 'size' },
  torqueSource: { title: 'Откуда взят момент', kind: 'text' },
  isConfirmed: { title: 'Размеры подтверждены', kind: 'flag' },
};
