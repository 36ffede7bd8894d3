import { z } from 'zod';
import type { DeliveryMode } from '@/api/contract/delivery';
import type { Stage } from '@/api/contract/shipments';
import type { History } from '../carrier';
import { moment, oldestFirst } from '../transport/values';

const status = z.object({ state: z.string(), stateDate: moment });

export const statusHistory = z.object({
  // An empty history can come as a list.
  data: z.object({ statusHistory: z.union([z.record(z.string(), z.array(status)), z.tuple([])]) }),
});

const STATES: [Stage, string[]][] = [
  ['booked', ['waiting', 'pickup']],
  ['in_transit', ['received', 'received_warehousing', 'inway', 'delivery']],
  ['ready_for_pickup', ['arrived', 'warehousing', 'arrived_to_airport', 'airport_warehousing']],
  // In the last of these only the paperwork is on its way back.
  ['delivered', ['finished', 'accompanying_documents_return']],
  ['cancelled', ['declined']],
];

export function historyOf(statuses: z.infer<typeof status>[], mode: DeliveryMode): History {
  const events = statuses.flatMap(({ state, stateDate: at }) => {
    const stage = STATES.find(([, states]) => states.includes(state))?.[0];
    if (!stage) return [];
    return [
      { stage: stage === 'ready_for_pickup' && mode === 'door' ? 'in_transit' : stage, at, location: null },
    ];
  });
  const isCharged = statuses.some(({ state }) => state.includes('warehousing'));
  return {
    events: oldestFirst(events),
    alerts: isCharged ? ['У «Деловых Линий» началось платное хранение груза'] : [],
    keptUntil: null,
  };
}
