import { and, desc, eq } from 'drizzle-orm';
import { DONE } from '@/api/contract/common';
import { ApiError } from '@/api/contract/errors';
import { favouriteRoutes, MAX_FAVOURITES } from '@/api/contract/favourites';
import { availableOf } from '../catalog/stock';
import { products } from '../catalog/tables';
import type { Fitment } from '../fitment';
import type { Notifications } from '../notifications';
import { found } from '../platform/errors';
import type { Platform } from '../platform/platform';
import { watchFavourites } from './alerts';
import { favourites } from './tables';

export function registerFavourites(
  platform: Platform,
  { fitment, notifications }: { fitment: Fitment; notifications: Notifications },
): void {
  const { http, db, clock } = platform;
  watchFavourites(platform, notifications);

  http.handle(favouriteRoutes.listFavourites, async ({ user, query }) => {
    const rows = await db
      .select({ kept: favourites, row: products })
      .from(favourites)
      .innerJoin(products, eq(products.id, favourites.productId))
      .where(eq(favourites.userId, user.id))
      .orderBy(desc(favourites.addedAt), favourites.productId)
      .limit(query.limit);
    const lines = (await fitment.shelf()).describe(rows.map((line) => ({ ...line, chuck: null })));
    return {
      items: lines.map(({ product, kept: { priceAtAddKopecks, wasOutOfStock } }) => ({
        product,
        priceAtAddKopecks,
        priceDropped: product.priceKopecks < priceAtAddKopecks,
        backInStock: wasOutOfStock && product.stockQty > 0,
      })),
    };
  });

  http.handle(favouriteRoutes.addFavourite, async ({ user, params: { productId } }) => {
    const row = found(
      (await db.select().from(products).where(eq(products.id, productId)))[0],
      'Товар не найден',
    );
    if ((await db.$count(favourites, eq(favourites.userId, user.id))) >= MAX_FAVOURITES) {
      throw new ApiError('conflict', `В избранном уже ${MAX_FAVOURITES} товаров. Уберите ненужные`);
    }
    await db
      .insert(favourites)
      .values({
        userId: user.id,
        productId,
        priceAtAddKopecks: row.priceKopecks,
        wasOutOfStock: availableOf(row) === 0,
        isSoldOut: availableOf(row) === 0,
        addedAt: clock.now(),
      })
      .onConflictDoNothing();
    return DONE;
  });

  http.handle(favouriteRoutes.removeFavourite, async ({ user, params: { productId } }) => {
    await db
      .delete(favourites)
      .where(and(eq(favourites.userId, user.id), eq(favourites.productId, productId)));
    return DONE;
  });
}
