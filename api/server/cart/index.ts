import { and, eq, lt } from 'drizzle-orm';
import { cartRoutes, type Cart as CartView } from '@/api/contract/cart';
import { ApiError } from '@/api/contract/errors';
import { changedQty, findLine, MAX_CART_LINES } from '@/utils/cart';
import { chuckKey, type ChuckRef } from '@/utils/fit/chuck';
import { sum } from '@/utils/money';
import { DAY_MS } from '@/utils/moscow-time';
import type { Fitment, Shelf } from '../fitment';
import { onlyRow, type Db } from '../platform/database';
import type { Platform } from '../platform/platform';
import { lockUser } from '../platform/user-lock';
import {
  deleteLine,
  deleteLines,
  insertAddition,
  insertLine,
  readLines,
  updateLine,
  type StoredLine,
} from './lines';
import { cartAdditions } from './tables';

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

async function applyEdit(
  tx: Db,
  { userId, shelf, now }: { userId: string; shelf: Shelf; now: Date },
  lines: StoredLine[],
  edit: Edit,
): Promise<StoredLine[] | null> {
  const line = findLine(lines, edit);
  const qty = edit.qtyFrom(line?.qty ?? 0);
  if (qty === null) return null;
  if (qty === 0) {
    if (line) await deleteLine(tx, { id: line.id });
    return lines.filter((other) => other !== line);
  }
  if (line) {
    await updateLine(tx, { id: line.id, qty });
    return lines.map((other) => (other === line ? { ...line, qty } : other));
  }
  if (lines.length >= MAX_CART_LINES) {
    throw new ApiError(
      'conflict',
      `В корзине помещается ${MAX_CART_LINES} позиций. Оформите заказ и начните новый`,
    );
  }
  shelf.requireProduct(edit.productId);
  const chuck = edit.chuck && chuckKey(edit.chuck) ? edit.chuck : null;
  const added = {
    id: crypto.randomUUID(),
    productId: edit.productId,
    qty,
    chuck,
    position: (lines.at(-1)?.position ?? 0) + 1,
  };
  await insertLine(tx, { userId, addedAt: now, ...added });
  return [...lines, added];
}

export async function registerCart(platform: Platform, { fitment }: { fitment: Fitment }): Promise<Cart> {
  const { http, db, clock, jobs } = platform;

  async function present(stored: StoredLine[], earlier?: Shelf): Promise<CartView> {
    // Only a shelf that is taken after the lines were read is sure to know all their products.
    const knowsAll = earlier && stored.every(({ productId }) => earlier.catalog.find(productId));
    const shelf = knowsAll ? earlier : await fitment.shelf();
    const lines = shelf.describe(
      stored.map(({ productId, qty, chuck }) => ({
        productId,
        qty,
        chuck,
        row: shelf.requireProduct(productId),
      })),
    );
    return { lines, subtotalKopecks: sum(lines.map(({ row, qty }) => row.priceKopecks * qty)) };
  }

  async function change(
    userId: string,
    edits: Edit[],
    additionId?: string,
  ): Promise<CartView & { conflicts: string[] }> {
    const shelf = await fitment.shelf();
    // Refuses an unknown model before anything is stored.
    for (const { chuck } of edits) shelf.register.resolve(chuck);
    const addition = and(eq(cartAdditions.userId, userId), eq(cartAdditions.id, additionId ?? ''));
    const changed = await db.transaction(async (tx) => {
      await lockUser(tx, userId);
      let lines = await readLines(tx, userId);
      if (additionId) {
        const values = { userId, id: additionId, appliedAt: clock.now() };
        const isRepeat = (await insertAddition(tx, values)).length === 0;
        if (isRepeat) return { lines, ...onlyRow(await tx.select().from(cartAdditions).where(addition)) };
      }
      const conflicts: string[] = [];
      for (const edit of edits) {
        const applied = await applyEdit(tx, { userId, shelf, now: clock.now() }, lines, edit);
        if (applied) lines = applied;
        else conflicts.push(edit.productId);
      }
      if (conflicts.length > 0) await tx.update(cartAdditions).set({ conflicts }).where(addition);
      return { lines, conflicts };
    });
    return { conflicts: changed.conflicts, ...(await present(changed.lines, shelf)) };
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
    clear: async (tx, userId) => void (await deleteLines(tx, { userId })),
  };
}
