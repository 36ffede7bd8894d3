import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useRouteQuery } from '@/api/client/queries';
import { pointsRoutes } from '@/api/contract/points';
import { formatPoints, tierFor } from '@/utils/points';
import { ListRow } from '../ui';

export function PointsRow(): ReactNode {
  const { data } = useRouteQuery(pointsRoutes.getPoints, {}, { offline: true });
  const subtitle = data && `${formatPoints(data.balance)}, уровень «${tierFor(data.paidKopecks).title}»`;
  return <ListRow icon="points" title="Баллы" subtitle={subtitle} onPress={() => router.push('/points')} />;
}
