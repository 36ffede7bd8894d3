import { z } from 'zod';
import { MAX_CART_LINES, MAX_LINE_QTY } from '@/utils/cart';
import { chuckRef } from './chucks';
import { id, kopecks, listOf } from './common';
import { product } from './products';
import { route } from './route';

export const cartLine = z.object({
  productId: id,
  qty: z.int(),
  chuck: chuckRef.nullable(),
  chuckTitle: z.string().nullable(),
  product,
});
export type CartLineView = z.infer<typeof cartLine>;

export const cart = z.object({ lines: z.array(cartLine), subtotalKopecks: kopecks });
export type Cart = z.infer<typeof cart>;

const addition = z.object({
  productId: id,
  /** Negative takes an addition back. */
  qty: z.int().min(-MAX_LINE_QTY).max(MAX_LINE_QTY),
  chuck: chuckRef.nullish(),
});

const edit = addition.extend({
  /** The quantity that the buyer saw. A line that has changed since then is left as it is. */
  seenQty: z.int().min(0).max(MAX_LINE_QTY).optional(),
});

export const finding = z.object({
  /** Stays the same while the finding does, so that it can be dismissed. */
  id: z.string(),
  kind: z.enum(['missing', 'unsuitable']),
  message: z.string(),
  /** The additions that put it right. Empty when the shop has nothing that would. */
  fix: z.array(z.object({ product, qty: z.int(), chuck: chuckRef.nullable() })),
});
export type Finding = z.infer<typeof finding>;

export const cartRoutes = {
  checkSet: route({
    method: 'POST',
    path: '/cart/check',
    summary: 'Jaws without fasteners, and fasteners that do not suit them. It changes nothing',
    access: 'public',
    body: z.object({ lines: z.array(addition).max(MAX_CART_LINES) }),
    response: listOf(finding),
  }),
  getCart: route({ method: 'GET', path: '/cart', summary: 'The cart, at today’s prices', response: cart }),
  setLine: route({
    method: 'PUT',
    path: '/cart/lines/:productId',
    summary: 'Set a line’s quantity. Zero removes it',
    params: z.object({ productId: id }),
    body: z.object({
      qty: z.int().min(0).max(MAX_LINE_QTY, `Не больше ${MAX_LINE_QTY} в одной строке`),
      chuck: chuckRef.nullish(),
    }),
    response: cart,
  }),
  addLines: route({
    method: 'POST',
    path: '/cart/additions',
    summary: 'Sum lines into the cart, up to 999 each. An `id` that was already applied changes nothing',
    body: z.object({ id, lines: z.array(edit).min(1).max(MAX_CART_LINES) }),
    /** `conflicts` names the products whose lines did not match their `seenQty`. */
    response: cart.extend({ conflicts: z.array(id) }),
  }),
};
