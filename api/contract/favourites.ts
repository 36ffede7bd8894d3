import { z } from 'zod';
import { done, id, kopecks, listOf } from './common';
import { product } from './products';
import { route } from './route';

export const MAX_FAVOURITES = 500;

export const favourite = z.object({
  product,
  priceAtAddKopecks: kopecks,
  /** It costs less now than when it was added. */
  priceDropped: z.boolean(),
  /** It has been out of stock while it was a favourite, and is in stock now. */
  backInStock: z.boolean(),
});
export type Favourite = z.infer<typeof favourite>;

const params = z.object({ productId: id });

export const favouriteRoutes = {
  listFavourites: route({
    method: 'GET',
    path: '/favourites',
    summary: 'The buyer’s favourites, newest first',
    query: z.object({ limit: z.coerce.number<number>().int().min(1).max(1000).default(MAX_FAVOURITES) }),
    response: listOf(favourite),
  }),
  addFavourite: route({
    method: 'PUT',
    path: '/favourites/:productId',
    summary: 'Add a favourite at today’s price. Adding it again keeps the first price',
    params,
    response: done,
  }),
  removeFavourite: route({
    method: 'DELETE',
    path: '/favourites/:productId',
    summary: 'Remove a favourite',
    params,
    response: done,
  }),
};
