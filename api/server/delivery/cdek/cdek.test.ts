import { expect, test } from 'vitest';
import { carrierForEachTest, priceOf, typedPlace } from '@/tests/support/carriers';
import { demoPlace } from '../../demo/carriers/towns';

const { carrier, standIn, request, quote, book, replyOnce, sent, count } =
  carrierForEachTest('courier_network');
const UUID = '00000000-0000-4000-8000-000000000001';
const ORDER_BY_ID = /v2\/orders\//;
const pointsOf = (town: string) => carrier().points(demoPlace(town));

test('a point without weight fields stays on offer, and every page of points is read', async () => {
  const points = await pointsOf('Казань');
  expect(points.map(({ maxTotalWeightG }) => maxTotalWeightG)).toEqual([35_000, null, 2_000_000]);
  expect(count(/deliverypoints/)).toBe(2);
});

test('an accepted order has no number at first, and is not booked until it has one', async () => {
  const order = request();
  standIn().fail({ kind: 'drop', path: ORDER_BY_ID });
  expect(await carrier().book(order)).toEqual({ kind: 'pending' });
  const kinds = [];
  for (let read = 0; read < 3; read += 1) kinds.push((await carrier().find(order.reference, 1)).kind);
  expect(kinds).toEqual(['pending', 'pending', 'booked']);
});

test('an accepted order that turns out invalid is refused, in CDEK’s words', async () => {
  const [small] = await pointsOf('Екатеринбург');
  const order = request({ mode: 'point', pointCode: small!.code, boxesKg: [20, 20] });
  await expect(book(order)).rejects.toMatchObject({
    failure: 'refused',
    message: expect.stringContaining('Вес заказа'),
  });
  expect(await carrier().find(order.reference, 2)).toMatchObject({ kind: 'refused' });
});

test('a repeated number is neither a second shipment nor a refusal', async () => {
  const order = request();
  await book(order);
  expect(await carrier().book(order)).toEqual({ kind: 'pending' });
  expect(standIn().shipments).toHaveLength(1);
});

test('the price does not leave out VAT and insurance', async () => {
  const result = { delivery_sum: 225, total_sum: 279.07, period_min: 1, period_max: 2 };
  replyOnce(/calculator/, { tariff_codes: [{ tariff_code: '136', result }] });
  expect(priceOf(await quote({ mode: 'point' }))).toMatchObject({ priceKopecks: 27_907, tariff: '136' });
  expect(sent(/calculator/)[0].services).toEqual([{ code: 'INSURANCE', parameter: '5000' }]);
});

test('a point in Peterhof is not priced as Saint Petersburg', async () => {
  const [point] = await pointsOf('Петергоф');
  const to = (town: string, pointCode?: string) =>
    quote({ place: demoPlace(town), mode: 'point', pointCode });
  expect(await to('Санкт-Петербург', point!.code)).toEqual(await to('Петергоф'));
  expect(await to('Санкт-Петербург')).not.toEqual(await to('Петергоф'));
});

test.each([
  [[25, 25], '137'],
  [[25, 25.1], '122'],
  [[50, 50, 50], '750'],
])(
  'boxes of %j kg are booked at tariff %s, as the type of order that was quoted',
  async (boxesKg, tariff) => {
    const order = request({ boxesKg });
    expect(priceOf(await carrier().quote(order)).tariff).toBe(tariff);
    await book({ ...order, tariff });
    const [{ type, additional_order_types }] = sent(/v2\/orders$/);
    expect(sent(/calculator/).map((body) => [body.type, body.additional_order_types])).toContainEqual([
      type,
      additional_order_types,
    ]);
  },
);

test('boxes go as a list, in grams and whole centimetres', async () => {
  await quote({ boxesKg: [2.4] });
  expect(sent(/calculator/)[0].packages).toEqual([{ weight: 2400, length: 26, width: 17, height: 8 }]);
});

test('parallel calls share one token, and an expired one is renewed once', async () => {
  const five = () => Promise.all([1, 2, 3, 4, 5].map(() => carrier().check()));
  await five();
  standIn().revokeTokens();
  await five();
  expect(count(/oauth/)).toBe(2);
});

test('a village has a door and no point, and a name that two towns share is not guessed at', async () => {
  const place = demoPlace('Константиново');
  expect([(await quote({ place })).kind, (await quote({ place, mode: 'point' })).kind]).toEqual([
    'priced',
    'refused',
  ]);
  expect(await quote({ place: typedPlace('Киров') })).toEqual({
    kind: 'refused',
    reason: expect.stringContaining('несколько'),
  });
});

test('the manager is told when CDEK puts another point in place of the chosen one', async () => {
  const [point] = await pointsOf('Екатеринбург');
  replyOnce(ORDER_BY_ID, {
    entity: { uuid: UUID, cdek_number: '1', shipment_point: 'A', delivery_point: 'EKB9' },
  });
  expect((await book(request({ mode: 'point', pointCode: point!.code }))).note).toContain('EKB9');
});

test('deleted and unknown statuses are skipped, and a return to a shelf is no return', async () => {
  const at = (hour: number) => `2027-01-12T0${hour}:00:00+0000`;
  const statuses = [
    { code: 'DELIVERED', date_time: at(4), deleted: true },
    { code: 'CREATED', date_time: at(1) },
    { code: 'SOMETHING_NEW', date_time: at(3) },
    { code: 'RETURNED_TO_SENDER_CITY_WAREHOUSE', date_time: at(2) },
  ];
  replyOnce(/cdek_number/, { entity: { uuid: UUID, statuses, keep_free_until: '2027-01-19T21:30:00Z' } });
  expect(await carrier().track('1', 'point')).toMatchObject({
    events: [{ stage: 'booked' }, { stage: 'in_transit' }],
    keptUntil: '2027-01-20',
  });
});
