import { useMutation, type UseMutationResult, type UseQueryResult } from '@tanstack/react-query';
import { officeOrderRoutes } from '@/api/contract/office-orders';
import type { Route, RouteOutput } from '@/api/contract/route';
import { settingsRoutes } from '@/api/contract/settings';
import { shipmentRoutes } from '@/api/contract/shipments';
import { invalidate, useRouteQuery } from './queries';
import { call } from './session';
import type { CallInput } from './transport';

type Read<R extends Route> = UseQueryResult<RouteOutput<R>>;

const { listOrders, getOrder, reviewOrder, listDeferrals } = officeOrderRoutes;
const { getOfficeDelivery } = shipmentRoutes;

// A booking's answer and a carrier's news arrive through jobs, with no one asking.
const ORDER_POLL = { refetchInterval: 3000 };

export function useOfficeOrders(query: CallInput<typeof listOrders>['query']): Read<typeof listOrders> {
  return useRouteQuery(listOrders, { query }, { keepPrevious: true, refetchInterval: 15_000 });
}

export function useOfficeOrder(id: string): Read<typeof getOrder> {
  return useRouteQuery(getOrder, { params: { id } }, ORDER_POLL);
}

export function useOrderReview(id: string): Read<typeof reviewOrder> {
  return useRouteQuery(reviewOrder, { params: { id } });
}

export function useDeferrals(): Read<typeof listDeferrals> {
  return useRouteQuery(listDeferrals);
}

export function useOfficeDelivery(id: string): Read<typeof getOfficeDelivery> {
  return useRouteQuery(getOfficeDelivery, { params: { id } }, ORDER_POLL);
}

/** A manager's command on an order or its shipment. A refusal too may mean that the page is out of date. */
export function useOrderCommand<R extends Route>(
  route: R,
): UseMutationResult<RouteOutput<R>, Error, CallInput<R>> {
  return useMutation({
    mutationFn: (input: CallInput<R>) => call(route, input),
    onSettled: () =>
      invalidate(
        listOrders,
        getOrder,
        reviewOrder,
        listDeferrals,
        getOfficeDelivery,
        settingsRoutes.listChanges,
      ),
  });
}
