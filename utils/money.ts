const NO_BREAK_SPACE = '\u00a0';

function groupThousands(whole: number): string {
  return String(whole).replace(/\B(?=(\d{3})+$)/g, NO_BREAK_SPACE);
}

/** «12 450,00», as documents print a sum. */
export function formatAmount(kopecks: number): string {
  const size = Math.abs(kopecks);
  const sign = kopecks < 0 ? '−' : '';
  return `${sign}${groupThousands(Math.floor(size / 100))},${String(size % 100).padStart(2, '0')}`;
}

/** «12 450 ₽», with kopecks only where there are some. */
export function formatMoney(kopecks: number): string {
  return `${formatAmount(kopecks).replace(/,00$/, '')}${NO_BREAK_SPACE}₽`;
}

/** The kopecks in a sum of roubles as people type it: «1 234,50», «1234.5 ₽». Null when it is no such sum. */
export function parseMoney(typed: string): number | null {
  const bare = typed.replace(/\s/g, '').replace(/(₽|руб\.?|р\.?)$/i, '');
  const [, roubles, fraction = ''] = /^(\d{1,12})(?:[.,](\d{1,2}))?$/.exec(bare) ?? [];
  return roubles === undefined ? null : Number(roubles) * 100 + Number(fraction.padEnd(2, '0'));
}

export function sum(values: readonly number[]): number {
  return values.reduce((total, value) => total + value, 0);
}

/** The VAT inside a gross sum, rounded half up. */
export function includedVat(grossKopecks: number, ratePercent: number): number {
  const divisor = BigInt(100 + ratePercent);
  return Number((BigInt(grossKopecks) * BigInt(ratePercent) * 2n + divisor) / (divisor * 2n));
}

/** Splits a whole amount in proportion to the weights. Leftover units go to the largest remainders. */
export function spread(amount: number, weights: readonly number[]): number[] {
  // The products outgrow a double's exact range on large orders.
  const totalWeight = BigInt(sum(weights));
  if (totalWeight === 0n) return weights.map(() => 0);
  const parts = weights.map((weight) => {
    const scaled = BigInt(amount) * BigInt(weight);
    return { share: Number(scaled / totalWeight), remainder: Number(scaled % totalWeight) };
  });
  const leftover = amount - sum(parts.map((part) => part.share));
  const byRemainder = [...parts].sort((a, b) => b.remainder - a.remainder);
  for (const part of byRemainder.slice(0, leftover)) part.share += 1;
  return parts.map((part) => part.share);
}
