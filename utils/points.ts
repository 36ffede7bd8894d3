import { plural } from './format';
import { formatAmount } from './money';

export const KOPECKS_PER_POINT = 100;
export const MAX_POINTS_PERCENT = 30;

export const TIERS = [
  { tier: 'newcomer', title: 'Новичок', fromKopecks: 0, percent: 1 },
  { tier: 'regular', title: 'Постоянный', fromKopecks: 100_000_00, percent: 3 },
  { tier: 'vip', title: 'VIP', fromKopecks: 1_000_000_00, percent: 5 },
] as const;

export type Tier = (typeof TIERS)[number];

/** The tier that a lifetime of paid goods gives. */
export function tierFor(paidKopecks: number): Tier {
  return TIERS.filter((tier) => paidKopecks >= tier.fromKopecks).pop() ?? TIERS[0];
}

function wholePoints(kopecks: number, percent: number): number {
  return Math.floor((kopecks * percent) / (100 * KOPECKS_PER_POINT));
}

/** The most points that goods of this price may be paid with, whatever the balance. */
export function pointsCap(subtotalKopecks: number): number {
  return wholePoints(subtotalKopecks, MAX_POINTS_PERCENT);
}

export function maxPoints(subtotalKopecks: number, balance: number): number {
  return Math.min(balance, pointsCap(subtotalKopecks));
}

/** The points that an order earns. `goodsKopecks` is after the points discount, and without delivery. */
export function cashback(goodsKopecks: number, tier: Tier): number {
  return wholePoints(goodsKopecks, tier.percent);
}

/** «1 250 баллов». */
export function formatPoints(points: number): string {
  const digits = formatAmount(points * KOPECKS_PER_POINT).replace(/,00$/, '');
  return `${digits}\u00a0${plural(points, ['балл', 'балла', 'баллов'])}`;
}
