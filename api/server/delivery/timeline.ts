import type { Stage, TimelineStep } from '@/api/contract/shipments';

/** What an event means after the stage already reached. Null when it changes nothing. */
function stageAfter(reached: Stage | undefined, reported: Stage, hasTurnedBack: boolean): Stage | null {
  const isMovement = reported === 'in_transit' || reported === 'ready_for_pickup';
  if (reported === 'booked') return reached ? null : reported;
  if (reached === 'returned') return null;
  if (hasTurnedBack && isMovement) return 'returning';
  // The parcel that is handed over after turning back is handed to the shop.
  if (hasTurnedBack && reported === 'delivered') return 'returned';
  return reached === 'delivered' && isMovement ? null : reported;
}

/** One timeline from events in any order, repeats included. Its last step is where the parcel is. */
export function buildTimeline(events: readonly TimelineStep[]): TimelineStep[] {
  const timeline: TimelineStep[] = [];
  for (const event of events.toSorted(byTime)) {
    const last = timeline.at(-1);
    const hasTurnedBack = timeline.some(({ stage }) => stage === 'returning');
    const stage = stageAfter(last?.stage, event.stage, hasTurnedBack);
    const isRepeat = last?.stage === stage && (event.location === null || event.location === last.location);
    if (stage && !isRepeat) timeline.push({ ...event, stage });
  }
  return timeline;
}

// Carriers stamp several events with one second. Such events are read in the order in which they can happen.
const SAME_MOMENT_ORDER: Stage[] = [
  'booked',
  'in_transit',
  'ready_for_pickup',
  'returning',
  'delivered',
  'returned',
  'lost',
  'cancelled',
];

function byTime(a: TimelineStep, b: TimelineStep): number {
  return (
    Date.parse(a.at) - Date.parse(b.at) ||
    SAME_MOMENT_ORDER.indexOf(a.stage) - SAME_MOMENT_ORDER.indexOf(b.stage) ||
    (b.location ?? '').localeCompare(a.location ?? '')
  );
}
