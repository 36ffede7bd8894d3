import { and, eq, gte, isNull, lt, ne, notExists, or, sql, type SQL } from 'drizzle-orm';
import { afterQuietHours } from '@/utils/calendar';
import { formatMoney } from '@/utils/money';
import { moscowDay, moscowMoment } from '@/utils/moscow-time';
import { products, type ProductRow } from '../catalog/tables';
import type { Notifications } from '../notifications';
import { notificationPrefs, notifications as sent } from '../notifications/tables';
import type { Db } from '../platform/database';
import type { Platform } from '../platform/platform';
import { lockUser } from '../platform/user-lock';
import { favourites } from './tables';

interface Key {
  userId: string;
  productId: string;
}

interface Match {
  kept: typeof favourites.$inferSelect;
  product: ProductRow;
}

const isSoldOut = sql<boolean>`(${products.isWithdrawn} or ${products.onHand} <= ${products.reserved})`;
const isCheaper = and(
  eq(products.isWithdrawn, false),
  lt(products.priceKopecks, sql`least(${favourites.priceAtAddKopecks}, ${favourites.notifiedPriceKopecks})`),
);
const isOfProduct = eq(products.id, favourites.productId);

const isThis = ({ userId, productId }: Key): SQL | undefined =>
  and(eq(favourites.userId, userId), eq(favourites.productId, productId));

async function findMatch(db: Db, key: Key, condition: SQL | undefined): Promise<Match | undefined> {
  const [match] = await db
    .select({ kept: favourites, product: products })
    .from(favourites)
    .innerJoin(products, isOfProduct)
    .where(and(isThis(key), condition));
  return match;
}

function priceWording({ kept, product }: Match): { title: string; body: string } {
  const prices = `${formatMoney(product.priceKopecks)} вместо ${formatMoney(kept.priceAtAddKopecks)}`;
  return { title: `Цена снизилась: ${prices}`, body: product.name };
}

/**
 * Compares the favourites with their products every minute, so that it does not matter who changed a product:
 * a manager, an import or a cancelled order.
 */
export function watchFavourites({ db, jobs, clock }: Platform, notifications: Notifications): void {
  /** Each match is looked at again under its buyer's lock, since another process may be sweeping too. */
  async function sweep(
    condition: SQL | undefined,
    act: (tx: Db, match: Match) => Promise<void>,
  ): Promise<void> {
    const keys = await db
      .select({ userId: favourites.userId, productId: favourites.productId })
      .from(favourites)
      .innerJoin(products, isOfProduct)
      .where(condition);
    for (const key of keys) {
      await db.transaction(async (tx) => {
        const match = (await lockUser(tx, key.userId)) && (await findMatch(tx, key, condition));
        if (match) await act(tx, match);
      });
    }
  }

  function sweepPrices(): Promise<void> {
    const dayOfRelease = moscowMoment(moscowDay(afterQuietHours(clock.now())));
    const alertOfThatDay = db
      .select({ id: sent.id })
      .from(sent)
      .where(
        and(
          eq(sent.userId, favourites.userId),
          eq(sent.subjectId, favourites.productId),
          eq(sent.kind, 'price_drop'),
          or(isNull(sent.sentAt), gte(sent.sentAt, dayOfRelease)),
        ),
      );
    const hasOptedIn = sql`${favourites.userId} in (select ${notificationPrefs.userId} from ${notificationPrefs} where ${notificationPrefs.priceDrop})`;
    return sweep(and(isCheaper, hasOptedIn, notExists(alertOfThatDay)), (tx, match) =>
      notifications.send(tx, {
        userId: match.kept.userId,
        kind: 'price_drop',
        subjectId: match.product.id,
        ...priceWording(match),
      }),
    );
  }

  const sweepStock = (): Promise<void> =>
    sweep(ne(favourites.isSoldOut, isSoldOut), async (tx, { kept, product }) => {
      await tx
        .update(favourites)
        .set({ isSoldOut: !kept.isSoldOut, wasOutOfStock: true })
        .where(isThis(kept));
      if (!kept.isSoldOut) return;
      const wording = { title: 'Снова в наличии', body: product.name };
      await notifications.send(tx, {
        userId: kept.userId,
        kind: 'back_in_stock',
        subjectId: product.id,
        ...wording,
      });
    });

  jobs.schedule('alert-of-favourites', '* * * * *', async () => {
    await sweepStock();
    await sweepPrices();
  });

  notifications.keepIf('back_in_stock', async ({ userId, subjectId: productId }) =>
    Boolean(await findMatch(db, { userId, productId }, sql`not ${isSoldOut}`)),
  );
  notifications.keepIf('price_drop', async ({ userId, subjectId: productId }) => {
    const match = await findMatch(db, { userId, productId }, isCheaper);
    if (!match) return false;
    const notifiedPriceKopecks = match.product.priceKopecks;
    return {
      ...priceWording(match),
      onSent: async (tx) =>
        void (await tx.update(favourites).set({ notifiedPriceKopecks }).where(isThis(match.kept))),
    };
  });
}
