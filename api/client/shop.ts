import NetInfo from '@react-native-community/netinfo';
import { focusManager, type UseQueryResult } from '@tanstack/react-query';
import { useEffect } from 'react';
import { AppState } from 'react-native';
import type { RouteOutput } from '@/api/contract/route';
import { shopRoutes } from '@/api/contract/shop';
import { useRouteQuery } from './queries';
import { useIsOnline } from './transport';

const PROBE_MS = 3000;

// The library would otherwise ask an outside host whether the internet is there.
NetInfo.configure({ reachabilityShouldRun: () => false });

export function useShop(): UseQueryResult<RouteOutput<typeof shopRoutes.getShop>> {
  return useRouteQuery(shopRoutes.getShop, {}, { offline: true });
}

/** Notices a lost network, and asks the server until it answers again. */
export function useConnectionWatch(): void {
  const isOnline = useIsOnline();
  useRouteQuery(shopRoutes.health, {}, { enabled: !isOnline, refetchInterval: PROBE_MS });
  useEffect(() => {
    const appState = AppState.addEventListener('change', (state) =>
      focusManager.setFocused(state === 'active'),
    );
    const stop = NetInfo.addEventListener(({ isConnected }) => {
      if (isConnected === false) useIsOnline.setState(false);
    });
    return () => {
      appState.remove();
      stop();
    };
  }, []);
}
