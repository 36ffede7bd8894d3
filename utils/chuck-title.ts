/** The register's brand for chucks that many plants made to one Soviet standard. */
export const GOST_BRAND = 'GOST';
/** Its brand for patterns such as K11, which many makers sell under one name. */
export const NO_BRAND = 'Generic';

export function brandTitle(brand: string): string {
  if (brand === NO_BRAND) return 'без марки';
  return brand === GOST_BRAND ? 'ГОСТ' : brand;
}

/** A model as people read it. Typed back, it names the same model. */
export function modelTitle({ brand, model }: { brand?: string | null; model?: string | null }): string {
  const maker = brand && brand !== NO_BRAND ? brandTitle(brand) : '';
  return `${maker} ${model ?? ''}`.trim();
}
