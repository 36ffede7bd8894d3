import AsyncStorage from '@react-native-async-storage/async-storage';
import { createAsyncStoragePersister } from '@tanstack/query-async-storage-persister';
import { keepPreviousData, QueryClient, useMutation, useQuery } from '@tanstack/react-query';
import type { UseMutationResult, UseQueryResult } from '@tanstack/react-query';
import type { PersistQueryClientOptions } from '@tanstack/react-query-persist-client';
import type { Route, RouteInput, RouteOutput } from '@/api/contract/route';
import { DAY_MS } from '@/utils/moscow-time';
import { APP_VERSION } from './app-version';
import { call, onSignOut, useSession } from './session';
import { serializeWhatFits } from './stored-queries';
import { useIsOnline, type CallInput } from './transport';

const KEPT_MS = 7 * DAY_MS;

export const queryClient = new QueryClient({
  defaultOptions: {
    // A failure is shown at once, with a button to retry.
    queries: { networkMode: 'always', retry: false, staleTime: 5000 },
    mutations: { networkMode: 'always' },
  },
});

export const persistOptions: Omit<PersistQueryClientOptions, 'queryClient'> = {
  persister: createAsyncStoragePersister({
    storage: AsyncStorage,
    key: 'queries',
    serialize: serializeWhatFits,
  }),
  // Another version's replies may have another shape.
  buster: APP_VERSION,
  maxAge: KEPT_MS,
  dehydrateOptions: {
    shouldDehydrateQuery: ({ meta, state }) => meta?.offline === true && state.data !== undefined,
    shouldDehydrateMutation: () => false,
  },
  hydrateOptions: { defaultOptions: { queries: { gcTime: KEPT_MS } } },
};

/** What the device kept is shown first, and is never taken for fresh after a restart. */
export function distrustRestored(): void {
  void queryClient.invalidateQueries({ refetchType: 'none' });
}

/** Query options that keep the reply on the device, to be read with no network. */
export const KEPT_OFFLINE = { meta: { offline: true }, gcTime: KEPT_MS };

onSignOut(() => {
  queryClient.removeQueries({ predicate: ({ queryKey }) => Boolean(queryKey[2]) });
  queryClient.getMutationCache().clear();
  // The next write may be a second away.
  void persistOptions.persister.removeClient();
});

useIsOnline.subscribe((isOnline) => {
  if (isOnline) void queryClient.refetchQueries({ type: 'active' }, { cancelRefetch: false });
});

/** A private route's key names its user, so one account never reads another's cache. */
export function routeKey(route: Route, input: object = {}): unknown[] {
  return [route.path, input, route.access === 'public' ? null : useSession.getState().account?.id];
}

export async function invalidate(...routes: Route[]): Promise<void> {
  await Promise.all(routes.map(({ path }) => queryClient.invalidateQueries({ queryKey: [path] })));
}

/** What the cache holds of a route, for any input. */
export function cachedReplies<Reply>({ path }: Route): Reply[] {
  return queryClient.getQueriesData<Reply>({ queryKey: [path] }).flatMap(([, reply]) => reply ?? []);
}

interface QueryOptions<Reply> {
  enabled?: boolean;
  /** Keep the reply on the device. */
  offline?: boolean;
  /** Show the last reply while the one for new input loads. */
  keepPrevious?: boolean;
  refetchInterval?: number | false;
  /** The record as a cached list has it, to show until the server answers. */
  fromList?(): Reply | undefined;
}

/** Reads a route. A private one waits for a session. */
export function useRouteQuery<R extends Route>(
  route: R,
  input: Partial<RouteInput<R>> = {},
  { enabled = true, offline, keepPrevious, refetchInterval, fromList }: QueryOptions<RouteOutput<R>> = {},
): UseQueryResult<RouteOutput<R>> {
  const accountId = useSession(({ account }) => account?.id);
  return useQuery<RouteOutput<R>>({
    queryKey: routeKey(route, input),
    queryFn: ({ signal }) => call(route, { ...input, signal }),
    enabled: enabled && (route.access === 'public' || accountId !== undefined),
    refetchInterval,
    initialData: fromList,
    initialDataUpdatedAt: 0,
    ...(keepPrevious && { placeholderData: keepPreviousData }),
    ...(offline && KEPT_OFFLINE),
  });
}

/** Calls a route on demand, and then reads again the routes that it `changes`. */
export function useRouteMutation<R extends Route>(
  route: R,
  changes: Route[] = [],
): UseMutationResult<RouteOutput<R>, Error, CallInput<R>> {
  return useMutation({
    mutationFn: (input: CallInput<R>) => call(route, input),
    onSuccess: () => invalidate(...changes),
  });
}
