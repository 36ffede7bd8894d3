import type { UseQueryResult } from '@tanstack/react-query';
import { mountingSheetRoutes } from '@/api/contract/mounting-sheet';
import { routeUrl } from '@/api/contract/route';
import type { ChuckRef } from '@/utils/fit/chuck';
import type { MountingFacts } from '@/utils/mounting-sheet';
import { useRouteQuery } from './queries';
import { serverUrl } from './transport';

type SheetQuery = ChuckRef & { jawId: string; ordered?: string };

export function useMountingFacts(query: SheetQuery): UseQueryResult<MountingFacts> {
  return useRouteQuery(mountingSheetRoutes.getFacts, { query }, { offline: true });
}

export function mountingSheetPdfUrl(query: SheetQuery): string {
  return serverUrl(routeUrl(mountingSheetRoutes.getPdf, { query }));
}
