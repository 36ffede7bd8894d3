import { eq } from 'drizzle-orm';
import type { FitReview, officeOrderRoutes } from '@/api/contract/office-orders';
import type { RouteOutput } from '@/api/contract/route';
import { isJaw } from '@/api/contract/products';
import { FIT_KEYS } from '@/utils/fit/mounting';
import { jawOf } from '../fitment/fitting';
import { found } from '../platform/errors';
import { users } from '../platform/tables';
import type { Parts } from './parts';
import { deferrals, orders, type OrderRow } from './tables';

async function reviewFits({ fitment, plates }: Parts, { lines, userId }: OrderRow): Promise<FitReview[]> {
  const { catalog, register } = await fitment.shelf();
  const reviews: FitReview[] = [];
  for (const { productId, sku, name, fit, chuck: ref } of lines) {
    const [row, chuck] = [catalog.find(productId), register.resolve(ref)];
    if (fit === 'confirmed' || !row || !chuck) continue;
    const listed = register.resolve({ chuckModelId: ref?.chuckModelId }) ?? register.unknown;
    reviews.push({
      ...{ sku, name, chuck },
      isRejected: fit === 'none',
      chuckTitle: chuck.title,
      measured: FIT_KEYS.filter((key) => listed[key] === null && chuck[key] !== null),
      product: { ...jawOf(row), ...(!isJaw(row) && { jawCount: null, diameterMm: null }) },
      scan: userId ? await plates.latestScanOf(userId, chuck.modelId) : null,
    });
  }
  return reviews;
}

export async function reviewOrder(
  parts: Parts,
  id: string,
): Promise<RouteOutput<typeof officeOrderRoutes.reviewOrder>> {
  const [row] = await parts.db
    .select({ order: orders, email: users.email, days: deferrals.days })
    .from(orders)
    .leftJoin(users, eq(users.id, orders.userId))
    .leftJoin(deferrals, eq(deferrals.userId, orders.userId))
    .where(eq(orders.id, id));
  const { order, email, days } = found(row, 'Заказ не найден');
  return {
    customer: email ? { email, deferralDays: days ?? 0 } : null,
    fits: await reviewFits(parts, order),
  };
}
