import { useMutation, type UseMutationResult, type UseQueryResult } from '@tanstack/react-query';
import { officeCatalogRoutes } from '@/api/contract/office-catalog';
import { plateRoutes } from '@/api/contract/plates';
import type { Route, RouteOutput } from '@/api/contract/route';
import { settingsRoutes } from '@/api/contract/settings';
import { queryClient, useRouteQuery } from './queries';
import { call } from './session';
import type { CallInput } from './transport';

type Read<R extends Route> = UseQueryResult<RouteOutput<R>>;
type Query<R extends Route & { query: unknown }> = CallInput<R>['query'];

const { listProducts, getProduct, listModels } = officeCatalogRoutes;
const { listMissedScans } = plateRoutes;
const { listChanges } = settingsRoutes;

export function useOfficeProducts(query: Query<typeof listProducts>): Read<typeof listProducts> {
  return useRouteQuery(listProducts, { query }, { keepPrevious: true });
}

export function useOfficeProduct(id: string): Read<typeof getProduct> {
  return useRouteQuery(getProduct, { params: { id } });
}

export function useOfficeModels(): Read<typeof listModels> {
  return useRouteQuery(listModels);
}

export function useMissedScans(query: Query<typeof listMissedScans>): Read<typeof listMissedScans> {
  return useRouteQuery(listMissedScans, { query }, { keepPrevious: true });
}

export function useChanges(query: Query<typeof listChanges>): Read<typeof listChanges> {
  return useRouteQuery(listChanges, { query }, { keepPrevious: true });
}

/** A change to the catalog or the register, which may show on any screen. */
export function useCatalogCommand<R extends Route>(
  route: R,
): UseMutationResult<RouteOutput<R>, Error, CallInput<R>> {
  return useMutation({
    mutationFn: (input: CallInput<R>) => call(route, input),
    onSuccess: () => queryClient.invalidateQueries(),
  });
}
