/** The form of a Russian noun after a count: `plural(2, ['место', 'места', 'мест'])` is «места». */
export function plural(count: number, [one, few, many]: readonly [string, string, string]): string {
  const lastTwo = Math.abs(count) % 100;
  const last = lastTwo % 10;
  if (lastTwo >= 11 && lastTwo <= 14) return many;
  if (last === 1) return one;
  return last >= 2 && last <= 4 ? few : many;
}

/** «2 места». */
export function formatCount(count: number, forms: readonly [string, string, string]): string {
  return `${count}\u00a0${plural(count, forms)}`;
}

/** «25,5»: a decimal comma and no trailing zeros. */
export function formatDecimal(value: number, maxDecimals = 2): string {
  return String(Number(value.toFixed(maxDecimals))).replace('.', ',');
}

/** A non-negative number typed with a comma or a point. Null when it is none. */
export function parseDecimal(typed: string): number | null {
  const bare = typed.replace(/\s/g, '').replace(',', '.');
  return /^\d+(\.\d*)?$/.test(bare) ? Number(bare) : null;
}

export function formatMm(millimetres: number): string {
  return `${formatDecimal(millimetres)}\u00a0мм`;
}

export function formatDiameter(millimetres: number): string {
  return `Ø${formatMm(millimetres)}`;
}

/** «450 г» below a kilogram, «31,2 кг» from there on. */
export function formatMass(grams: number): string {
  return grams < 1000 ? `${Math.round(grams)}\u00a0г` : `${formatDecimal(grams / 1000, 1)}\u00a0кг`;
}
