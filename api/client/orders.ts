import type { UseQueryResult } from '@tanstack/react-query';
import { orderRoutes, type Order } from '@/api/contract/orders';
import { cachedReplies, useRouteQuery } from './queries';

const REFRESH_MS = 30_000;

/** An order that was only seen in the list opens with no network too. */
export function useOrder(id: string): UseQueryResult<Order> {
  const fromList = (): Order | undefined =>
    cachedReplies<{ items: Order[] }>(orderRoutes.listOrders)
      .flatMap(({ items }) => items)
      .find((one) => one.id === id);
  return useRouteQuery(
    orderRoutes.getOrder,
    { params: { id } },
    { offline: true, refetchInterval: REFRESH_MS, fromList },
  );
}
