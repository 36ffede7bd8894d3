import { and, eq, lt } from 'drizzle-orm';
import { cartRoutes, type Cart as CartView } from '@/api/contract/cart';
import { ApiError } from '@/api/contract/errors';
import { changedQty, findLine, MAX_CART_LINES, type CartLine } from '@/utils/cart';
import { chuckKey, type ChuckRef } from '@/utils/fit/chuck';
import { sum } from '@/utils/money';
import { DAY_MS } from '@/utils/moscow-time';
import { products, type ProductRow } from '../catalog/tables';
import type { Fitment } from '../fitment';
import { onlyRow, type Db } from '../platform/database';
import { found } from '../platform/errors';
import type { Platform } from '../platform/platform';
import { lockUser } from '../platform/user-lock';
import { cartAdditions, cartLines } from './tables';

export type StoredLine = CartLine & { id: string; position: number; row: ProductRow };

export interface Cart {
  /** To change the cart, or to order it, take `lockUser` first. */
  readLines(db: Db, userId: string): Promise<StoredLine[]>;
  clear(tx: Db, userId: string): Promise<void>;
}

interface Edit {
  productId: string;
  chuck?: ChuckRef | null;
  /** Null for a conflict. */
  qtyFrom(current: number): number | null;
}

const ADDITIONS_KEPT_MS = 90 * DAY_MS;

async function readLines(db: Db, userId: string): Promise<StoredLine[]> {
  const { id, productId, qty, chuck, position } = cartLines;
  return db
    .select({ id, productId, qty, chuck, position, row: products })
    .from(cartLines)
    .innerJoin(products, eq(products.id, productId))
    .where(eq(cartLines.userId, userId))
    .orderBy(position);
}

async function applyEdit(
  tx: Db,
  userId: string,
  lines: StoredLine[],
  edit: Edit,
  now: Date,
): Promise<StoredLine[] | null> {
  const line = findLine(lines, edit);
  const qty = edit.qtyFrom(line?.qty ?? 0);
  if (qty === null) return null;
  if (qty === 0) {
    if (line) await tx.delete(cartLines).where(eq(cartLines.id, line.id));
    return lines.filter((other) => other !== line);
  }
  if (line) {
    await tx.update(cartLines).set({ qty }).where(eq(cartLines.id, line.id));
    return lines.map((other) => (other === line ? { ...line, qty } : other));
  }
  if (lines.length >= MAX_CART_LINES) {
    throw new ApiError(
      'conflict',
      `В корзине помещается ${MAX_CART_LINES} позиций. Оформите заказ и начните новый`,
    );
  }
  const row = found(
    (await tx.select().from(products).where(eq(products.id, edit.productId)))[0],
    'Товар не найден',
  );
  const chuck = edit.chuck && chuckKey(edit.chuck) ? edit.chuck : null;
  const added = {
    id: crypto.randomUUID(),
    productId: row.id,
    qty,
    chuck,
    position: (lines.at(-1)?.position ?? 0) + 1,
  };
  await tx.insert(cartLines).values({ ...added, userId, addedAt: now });
  return [...lines, { ...added, row }];
}

export async function registerCart(platform: Platform, { fitment }: { fitment: Fitment }): Promise<Cart> {
  const { http, db, clock, jobs } = platform;

  async function present(stored: StoredLine[]): Promise<CartView> {
    const lines = (await fitment.shelf()).describe(stored);
    return { lines, subtotalKopecks: sum(lines.map(({ row, qty }) => row.priceKopecks * qty)) };
  }

  async function change(
    userId: string,
    edits: Edit[],
    additionId?: string,
  ): Promise<CartView & { conflicts: string[] }> {
    const register = await fitment.register();
    // Refuses an unknown model before anything is stored.
    for (const { chuck } of edits) register.resolve(chuck);
    const addition = and(eq(cartAdditions.userId, userId), eq(cartAdditions.id, additionId ?? ''));
    const changed = await db.transaction(async (tx) => {
      await lockUser(tx, userId);
      let lines = await readLines(tx, userId);
      if (additionId) {
        const values = { userId, id: additionId, appliedAt: clock.now() };
        const isRepeat =
          (await tx.insert(cartAdditions).values(values).onConflictDoNothing().returning()).length === 0;
        if (isRepeat) return { lines, ...onlyRow(await tx.select().from(cartAdditions).where(addition)) };
      }
      const conflicts: string[] = [];
      for (const edit of edits) {
        const applied = await applyEdit(tx, userId, lines, edit, clock.now());
        if (applied) lines = applied;
        else conflicts.push(edit.productId);
      }
      if (conflicts.length > 0) await tx.update(cartAdditions).set({ conflicts }).where(addition);
      return { lines, conflicts };
    });
    return { ...(await present(changed.lines)), conflicts: changed.conflicts };
  }

  http.handle(cartRoutes.getCart, async ({ user }) => present(await readLines(db, user.id)));
  http.handle(cartRoutes.setLine, ({ user, params, body }) =>
    change(user.id, [{ productId: params.productId, chuck: body.chuck, qtyFrom: () => body.qty }]),
  );
  http.handle(cartRoutes.addLines, ({ user, body }) => {
    const edits = body.lines.map((line) => ({
      ...line,
      qtyFrom: (current: number) => changedQty(current, line),
    }));
    return change(user.id, edits, body.id);
  });
  jobs.schedule('forget-cart-additions', '47 3 * * *', async () => {
    await db
      .delete(cartAdditions)
      .where(lt(cartAdditions.appliedAt, new Date(clock.now().getTime() - ADDITIONS_KEPT_MS)));
  });

  return {
    readLines,
    clear: async (tx, userId) => void (await tx.delete(cartLines).where(eq(cartLines.userId, userId))),
  };
}
