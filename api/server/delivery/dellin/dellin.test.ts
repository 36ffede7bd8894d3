import { expect, test, vi } from 'vitest';
import { carrierForEachTest } from '@/tests/support/carriers';
import { DAY_MS } from '@/utils/moscow-time';
import { DELLIN_KEYS } from '../../demo/carriers/dellin';
import { demoPlace } from '../../demo/carriers/towns';

const { carrier, standIn, request, quote, book, replyOnce, sent, count } = carrierForEachTest('freight');

test('cargo goes in kilograms and metres: the largest piece, and the sums', async () => {
  await quote({ boxesKg: [2.4, 120] });
  expect(sent(/calculator/)[0].cargo).toMatchObject({
    quantity: 2,
    length: 0.255,
    width: 0.17,
    height: 0.08,
    weight: 120,
    totalWeight: 122.4,
    totalVolume: 0.007,
    oversizedWeight: 120,
    insurance: { statedValue: 10_000 },
  });
});

test('a stale session costs exactly one new login and one retry', async () => {
  await quote();
  standIn().revokeTokens();
  expect((await quote()).kind).toBe('priced');
  expect([count(/login/), count(/calculator/)]).toEqual([2, 3]);
});

test('a session that is rejected twice, even under HTTP 200, is not tried a third time', async () => {
  standIn().fail({ kind: 'reply', path: /calculator/, status: 200, body: '{"errors":"Unauthorized"}' });
  await expect(quote()).rejects.toMatchObject({ code: 'credentials' });
  expect(count(/calculator/)).toBe(2);
});

test('Ufa’s code loses its leading zero', async () => {
  expect((await quote({ place: demoPlace('Уфа'), mode: 'point' })).kind).toBe('priced');
  expect(sent(/calculator/)[0].delivery.arrival.city).toBe('200000100000000000000000');
});

test('a negotiated leg gives no price, and a place without a terminal says so', async () => {
  const place = demoPlace('Константиново');
  expect(await quote({ place })).toEqual({ kind: 'no_price', reason: expect.stringContaining('договорная') });
  expect(await quote({ place, mode: 'point' })).toEqual({
    kind: 'refused',
    reason: expect.stringContaining('нет терминала'),
  });
});

test('with Dellin down, terminals come from the last good copy', async () => {
  const before = await carrier().points(demoPlace('Пермь'));
  expect(before).toMatchObject([
    { maxBoxWeightG: 2_500_000, maxTotalWeightG: null },
    { maxBoxWeightG: 50_000 },
  ]);
  standIn().fail({ kind: 'reply', status: 500 });
  const now = performance.now.bind(performance);
  vi.spyOn(performance, 'now').mockImplementation(() => now() + DAY_MS);
  await vi.waitFor(async () => {
    expect(await carrier().points(demoPlace('Пермь'))).toEqual(before);
    expect(count(/public\/terminals/)).toBeGreaterThan(1);
  });
});

test.each([
  [[{ code: 130021, detail: `Нет услуги, ${DELLIN_KEYS.DELLIN_APP_KEY}` }]],
  [`Нет услуги, ${DELLIN_KEYS.DELLIN_APP_KEY}`],
  [{ cargo: `Нет услуги, ${DELLIN_KEYS.DELLIN_APP_KEY}` }],
])('errors under HTTP 200 refuse a booking, without the key: %j', async (errors) => {
  replyOnce(/v2\/request/, { errors });
  await expect(book()).rejects.toMatchObject({ failure: 'refused', message: 'Нет услуги, ***' });
});

test('a sole trader’s legal form comes from the INN, and an unknown form books nothing', async () => {
  const order = request();
  await book({ ...order, receiver: { ...order.receiver, company: 'Токарев Т. Т.', inn: '770000000012' } });
  await expect(book({ ...order, receiver: { ...order.receiver, company: 'Завод' } })).rejects.toMatchObject({
    failure: 'refused',
  });
  expect(standIn().shipments).toHaveLength(1);
});

test('arrival at the terminal is no pickup for a door order, and returning papers are no return', async () => {
  const states = ['warehousing', 'brand_new', 'accompanying_documents_return'];
  const history = states.map((state, index) => ({ state, stateDate: `2027-01-1${index} 12:00:00` }));
  replyOnce(/statuses_history/, { data: { statusHistory: { 1: history } } });
  expect(await carrier().track('1', 'door')).toMatchObject({
    events: [{ stage: 'in_transit', at: '2027-01-10T09:00:00.000Z' }, { stage: 'delivered' }],
    alerts: [expect.stringContaining('платное хранение')],
  });
});
