import { useQuery, type UseMutationResult, type UseQueryResult } from '@tanstack/react-query';
import {
  deliveryRoutes,
  type CarrierMethod,
  type Place,
  type Quote,
  type QuoteRequest,
} from '@/api/contract/delivery';
import type { Route, RouteOutput } from '@/api/contract/route';
import { shipmentRoutes } from '@/api/contract/shipments';
import { HOUR_MS, MINUTE_MS } from '@/utils/moscow-time';
import { routeKey, useRouteMutation, useRouteQuery } from './queries';
import { call } from './session';
import type { CallInput } from './transport';

type Read<R extends Route> = UseQueryResult<RouteOutput<R>>;

const { getDeliveryStart, forgetAddress, suggestPlaces, suggestStreets, quoteDelivery, listPoints } =
  deliveryRoutes;
const LATE_ANSWER_MS = 1500;

/** Never kept between checkouts: each order changes the last choice. */
export function useDeliveryStart(): Read<typeof getDeliveryStart> {
  return useQuery({ queryKey: routeKey(getDeliveryStart), queryFn: () => call(getDeliveryStart), gcTime: 0 });
}

export function useForgetAddress(): UseMutationResult<unknown, Error, CallInput<typeof forgetAddress>> {
  return useRouteMutation(forgetAddress, [getDeliveryStart]);
}

export function usePlaces(q: string): Read<typeof suggestPlaces> {
  return useRouteQuery(suggestPlaces, { query: { q } }, { enabled: q.length > 1, keepPrevious: true });
}

export function useStreets(place: Place, q: string): Read<typeof suggestStreets> {
  return useRouteQuery(suggestStreets, { body: { place, q } }, { enabled: q.length > 1 });
}

/** Asks again while a carrier is still counting, and whenever `cartKey` changes. */
export function useQuote(body: QuoteRequest, cartKey: string): UseQueryResult<Quote> {
  return useQuery({
    queryKey: routeKey(quoteDelivery, { body, cartKey }),
    queryFn: ({ signal }) => call(quoteDelivery, { body, signal }),
    refetchInterval: ({ state }) =>
      state.data?.gaps.some(({ kind }) => kind === 'pending') === true && LATE_ANSWER_MS,
    staleTime: HOUR_MS,
    gcTime: 0,
  });
}

export function usePickupPoints(quoteId: string, method: CarrierMethod, q: string): Read<typeof listPoints> {
  return useRouteQuery(listPoints, { params: { id: quoteId }, query: { method, q } }, { keepPrevious: true });
}

/** Kept on the device, since the pickup code is needed at a warehouse with no signal. */
export function useOrderDelivery(id: string): Read<typeof shipmentRoutes.getOrderDelivery> {
  return useRouteQuery(
    shipmentRoutes.getOrderDelivery,
    { params: { id } },
    { offline: true, refetchInterval: MINUTE_MS },
  );
}
