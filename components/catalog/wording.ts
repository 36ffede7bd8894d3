import { MATERIAL_TITLES, SUBTYPE_TITLES } from '@/api/contract/product-titles';
import { isJaw, type Product } from '@/api/contract/products';
import { FIT_TITLES, SERRATION_TITLES } from '@/utils/fit/mounting';
import { formatDecimal, formatDiameter, formatMass, formatMm } from '@/utils/format';
import type { Fact } from '../ui';

/** What the price is for: «за комплект из 3 шт.». */
export function priceUnit({ type, piecesPerSet }: Product): string {
  if (piecesPerSet === 1) return 'за штуку';
  return `за ${type === 'screw' ? 'упаковку' : 'комплект'} из\u00a0${piecesPerSet}\u00a0шт.`;
}

const mm = (value: number | null | undefined): string | null => (value ? formatMm(value) : null);
const range = (from?: number, to?: number): string | null =>
  from && to ? `Ø${formatDecimal(from)}–${formatMm(to)}` : null;

export function mountingFacts(product: Product): Fact[] {
  const { serration, slotMm, bolt, spacingMm } = product.mounting ?? {};
  return [
    { label: FIT_TITLES.serration, value: isJaw(product) ? serration && SERRATION_TITLES[serration] : null },
    { label: isJaw(product) ? FIT_TITLES.slotMm : 'Ширина шипа', value: mm(slotMm) },
    { label: isJaw(product) ? FIT_TITLES.bolt : 'Резьба', value: bolt ?? product.thread },
    { label: FIT_TITLES.spacingMm, value: product.sizes.holes === 1 ? null : mm(spacingMm) },
  ];
}

/** Every fact that a product of any kind may have. Those that this one lacks have no value. */
export function specifications(product: Product): Fact[] {
  const { sizes, diameterMm, chuckInch, subtype } = product;
  return [
    {
      label: 'Исполнение',
      value: subtype ? SUBTYPE_TITLES[subtype] : [null, 'Одинарный', 'Двойной'][sizes.holes ?? 0],
    },
    {
      label: FIT_TITLES.diameterMm,
      value: diameterMm ? `${formatDiameter(diameterMm)}${chuckInch ? `, ${chuckInch}″` : ''}` : null,
    },
    { label: 'Для патронов', value: range(sizes.chuckMinMm, sizes.chuckMaxMm) },
    { label: FIT_TITLES.jawCount, value: sizes.jawCount?.toString() },
    ...mountingFacts(product),
    { label: 'Длина', value: mm(sizes.lengthMm) },
    { label: 'Ширина', value: mm(sizes.widthMm) },
    { label: 'Высота', value: mm(sizes.heightMm) },
    { label: 'Диаметр зенковки', value: mm(sizes.counterboreMm) },
    { label: 'Под головкой винта', value: mm(sizes.floorMm) },
    { label: 'Диаметр головки', value: mm(sizes.headMm) },
    { label: 'Ключ', value: mm(sizes.keyMm) },
    { label: 'Диаметр пальца', value: mm(sizes.pinMm) },
    { label: 'Расточка', value: range(sizes.boreMinMm, sizes.boreMaxMm) },
    { label: 'Материал', value: MATERIAL_TITLES[product.material] },
    { label: 'Масса', value: `${formatMass(product.weightG)} ${priceUnit(product)}` },
  ];
}

export const SEARCH_FIELD = { label: 'Поиск по каталогу', placeholder: 'Артикул, патрон, название' };
