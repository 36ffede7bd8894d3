import type { UseQueryResult } from '@tanstack/react-query';
import { favouriteRoutes, type Favourite } from '@/api/contract/favourites';
import { invalidate, useRouteQuery } from './queries';
import { call } from './session';

export function useFavourites(): UseQueryResult<{ items: Favourite[] }> {
  return useRouteQuery(favouriteRoutes.listFavourites, {}, { offline: true });
}

export async function setFavourite(productId: string, isKept: boolean): Promise<void> {
  await call(isKept ? favouriteRoutes.addFavourite : favouriteRoutes.removeFavourite, {
    params: { productId },
  });
  await invalidate(favouriteRoutes.listFavourites);
}
