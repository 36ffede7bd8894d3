import type { Material, ProductType, Subtype } from './products';

export const TYPE_TITLES: Record<ProductType, string> = {
  soft: 'Сырые',
  hardened: 'Калёные',
  aluminium: 'Алюминиевые',
  aluminium_sector: 'Секторные алюминиевые',
  steel_sector: 'Секторные стальные',
  tnut: 'Сухари',
  screw: 'Винты',
  boring_fixture: 'Для расточки',
};

export const SUBTYPE_TITLES: Record<Subtype, string> = {
  basic: 'Базовые',
  tall_h38: 'Высокие H38',
  tall_h60: 'Высокие H60',
  tall_h80: 'Высокие H80',
  pin: 'Со штифтом',
  wide: 'Широкие',
  extended: 'Удлинённые',
};

export const MATERIAL_TITLES: Record<Material, string> = {
  steel: 'Сталь',
  hardened_steel: 'Калёная сталь',
  aluminium: 'Алюминий',
};
