import fc from 'fast-check';
import { expect, test } from 'vitest';
import { stage, type Stage, type TimelineStep } from '@/api/contract/shipments';
import { buildTimeline } from './timeline';

const step = (stage: Stage, hour: number, location: string | null = null): TimelineStep => ({
  stage,
  at: new Date(Date.UTC(2027, 0, 11, hour)).toISOString(),
  location,
});
const stagesOf = (...stages: Stage[]) =>
  buildTimeline(stages.map((one, hour) => step(one, hour))).map((one) => one.stage);

test('a parcel that turned back is never waiting for the buyer, nor delivered', () => {
  expect(stagesOf('in_transit', 'returning', 'in_transit', 'ready_for_pickup', 'delivered')).toEqual([
    'in_transit',
    'returning',
    'returned',
  ]);
});

test('a late event does not take a delivered parcel back on the road', () => {
  expect(stagesOf('booked', 'delivered', 'in_transit', 'booked')).toEqual(['booked', 'delivered']);
});

test('a lost parcel can be found', () => {
  expect(stagesOf('in_transit', 'lost', 'in_transit', 'delivered').at(-1)).toBe('delivered');
});

test('each town on the way is one step', () => {
  const events = [
    step('in_transit', 1, 'Москва'),
    step('in_transit', 2, 'Москва'),
    step('in_transit', 3, 'Пермь'),
  ];
  expect(buildTimeline(events).map(({ location }) => location)).toEqual(['Москва', 'Пермь']);
});

const histories = fc.array(
  fc
    .tuple(fc.constantFrom(...stage.options), fc.nat(12), fc.constantFrom(null, 'Москва', 'Пермь'))
    .map((parts) => step(...parts)),
);

test('the order of events and their repeats change nothing', () => {
  fc.assert(
    fc.property(histories, (events) => {
      expect(buildTimeline([...events.toReversed(), ...events])).toEqual(buildTimeline(events));
    }),
  );
});

test('nothing is delivered after it turned back', () => {
  fc.assert(
    fc.property(histories, (events) => {
      const stages = buildTimeline(events).map((one) => one.stage);
      const turn = stages.findIndex((one) => one === 'returning' || one === 'returned');
      expect(turn < 0 ? [] : stages.slice(turn)).not.toContain('delivered');
    }),
  );
});
