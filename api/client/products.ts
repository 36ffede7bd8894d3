import { keepPreviousData, useInfiniteQuery } from '@tanstack/react-query';
import type { InfiniteData, UseInfiniteQueryResult, UseQueryResult } from '@tanstack/react-query';
import { productRoutes, type Kit, type Product, type ProductFilters } from '@/api/contract/products';
import type { ChuckRef } from '@/utils/fit/chuck';
import { cachedReplies, KEPT_OFFLINE, routeKey, useRouteQuery } from './queries';
import { call } from './session';

const PAGE_SIZE = 24;

export interface ProductPages {
  items: Product[];
  total: number;
}

/** The catalog, read a page at a time and joined into one list. */
export function useProducts(filters: ProductFilters & ChuckRef): UseInfiniteQueryResult<ProductPages> {
  return useInfiniteQuery({
    queryKey: routeKey(productRoutes.listProducts, { pagesOf: filters }),
    queryFn: ({ pageParam: offset, signal }): Promise<ProductPages> =>
      call(productRoutes.listProducts, { query: { ...filters, offset, limit: PAGE_SIZE }, signal }),
    initialPageParam: 0,
    getNextPageParam: ({ total }, _pages, offset) => (offset + PAGE_SIZE < total ? offset + PAGE_SIZE : null),
    select: ({ pages }) => ({ items: pages.flatMap(({ items }) => items), total: pages[0]?.total ?? 0 }),
    placeholderData: keepPreviousData,
    ...KEPT_OFFLINE,
  });
}

export function useProduct(id: string, chuck: ChuckRef | null): UseQueryResult<Product> {
  function fromList(): Product | undefined {
    const listed = cachedReplies<InfiniteData<ProductPages> | ProductPages>(productRoutes.listProducts)
      .flatMap((reply) => ('pages' in reply ? reply.pages : reply))
      .flatMap(({ items }) => items)
      .find((one) => one.id === id);
    // That list may have been for another chuck.
    return listed && { ...listed, fit: undefined };
  }
  const input = { params: { id }, query: { ...chuck } };
  return useRouteQuery(productRoutes.getProduct, input, {
    offline: true,
    fromList: chuck ? undefined : fromList,
  });
}

export function useKit(jawId: string, chuck: ChuckRef): UseQueryResult<Kit> {
  return useRouteQuery(productRoutes.getKit, { query: { ...chuck, jawId } }, { offline: true });
}
