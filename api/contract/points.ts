import { z } from 'zod';
import { id, kopecks, pageOf, pageQuery, timestamp } from './common';
import { route } from './route';

export const pointsSummary = z.object({
  balance: z.int(),
  tier: z.enum(['newcomer', 'regular', 'vip']),
  /** All the goods that the buyer has paid for, which sets the tier. */
  paidKopecks: kopecks,
});
export type PointsSummary = z.infer<typeof pointsSummary>;

export const pointsEntry = z.object({
  id: z.int(),
  orderId: id,
  delta: z.int(),
  reason: z.enum(['earn', 'spend', 'revert']),
  createdAt: timestamp,
});
export type PointsEntry = z.infer<typeof pointsEntry>;

export const pointsRoutes = {
  getPoints: route({
    method: 'GET',
    path: '/points',
    summary: 'The balance and tier',
    response: pointsSummary,
  }),
  listPointsHistory: route({
    method: 'GET',
    path: '/points/history',
    summary: 'Points earned, spent and returned, newest first',
    query: pageQuery,
    response: pageOf(pointsEntry),
  }),
};
