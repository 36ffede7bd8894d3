import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import { chuckRoutes } from '@/api/contract/chucks';
import { productRoutes } from '@/api/contract/products';
import type { ChuckRef } from '@/utils/fit/chuck';
import { composeMountingSheet, type MountingFacts, type MountingSheet } from '@/utils/mounting-sheet';
import { KEPT_OFFLINE } from './queries';
import { call } from './session';

async function readFacts(jawId: string, chuck: ChuckRef): Promise<MountingFacts> {
  const [{ title }, jaw, { lines, missing }, basicJaws] = await Promise.all([
    call(chuckRoutes.describeChuck, { query: chuck }),
    call(productRoutes.getProduct, { params: { id: jawId }, query: chuck }),
    call(productRoutes.getKit, { query: { ...chuck, jawId } }),
    call(productRoutes.listProducts, { query: { ...chuck, type: 'soft', subtype: 'basic', limit: 1 } }),
  ]);
  const parts = lines.map(({ product }) => product);
  return {
    chuckTitle: title,
    jaw,
    standardJaw: basicJaws.items[0],
    nut: parts.find(({ type }) => type === 'tnut'),
    screw: parts.find(({ type }) => type === 'screw'),
    gaps: [...new Set(missing.map(({ reason }) => `${reason}.`))],
  };
}

export function useMountingSheet(jawId: string, chuck: ChuckRef): UseQueryResult<MountingSheet> {
  return useQuery({
    queryKey: ['mounting-sheet', { jawId, chuck }],
    queryFn: () => readFacts(jawId, chuck),
    select: composeMountingSheet,
    ...KEPT_OFFLINE,
  });
}
