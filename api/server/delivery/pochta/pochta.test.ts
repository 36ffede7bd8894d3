import { expect, test } from 'vitest';
import { carrierForEachTest, priceOf } from '@/tests/support/carriers';
import { demoPlace } from '../../demo/carriers/towns';

const { carrier, standIn, connect, request, quote, book, replyOnce, sent, count } =
  carrierForEachTest('post');
const BOOKING = /2\.0\/user\/backlog/;

test('a "404 Not Found" under HTTP 200 is an error, never a zero price or a booking', async () => {
  const body = { status: 404, error: 'Not Found', message: 'No message available', path: '/1.0/tariff' };
  replyOnce(/tariff/, body);
  await expect(quote()).rejects.toMatchObject({ code: 'http_404' });
  replyOnce(BOOKING, body);
  await expect(book()).rejects.toMatchObject({ code: 'http_404' });
});

test('a rate of zero is no price', async () => {
  replyOnce(/tariff/, { 'total-rate': 0, 'total-vat': 0, 'delivery-time': { 'max-days': 3 } });
  expect((await quote()).kind).toBe('no_price');
});

test('each box is paid for, and like boxes cost one request', async () => {
  const three = priceOf(await quote({ boxesKg: [2.4, 2.4, 2.4] }));
  expect(sent(/tariff/)).toMatchObject([
    { mass: 2400, dimension: { length: 26, width: 17, height: 8 }, 'declared-value': 500_000 },
  ]);
  expect(three.priceKopecks).toBe(3 * priceOf(await quote({ boxesKg: [2.4] })).priceKopecks);
});

test('a history of no, one or many records is read', async () => {
  const lengthOf = async (trackingNo: string) => (await carrier().track(trackingNo, 'point')).events.length;
  const [trackingNo = ''] = (await book()).trackingNos;
  expect([await lengthOf('10000000000000'), await lengthOf(trackingNo)]).toEqual([0, 1]);
  standIn().move(trackingNo, 'in_transit');
  expect(await lengthOf(trackingNo)).toBe(2);
});

test('when the post refuses one box, the others are withdrawn', async () => {
  await expect(book(request({ boxesKg: [5, 40] }))).rejects.toMatchObject({
    failure: 'refused',
    code: 'ILLEGAL_MASS_EXCESS',
  });
  expect(standIn().shipments).toMatchObject([{ cancelled: true }]);
});

test('half an order that could not be withdrawn is left to a manager', async () => {
  const order = request({ boxesKg: [5, 40] });
  replyOnce(/1\.0\/backlog$/, '', 500);
  await expect(book(order)).rejects.toMatchObject({ failure: 'unknown' });
  expect((await carrier().find(order.reference, 2)).kind).toBe('unknown');
});

test('parcels that missed their batch are still booked and labelled, with a note', async () => {
  replyOnce(/user\/shipment/, '', 500);
  const booking = await book();
  expect(booking.note).toContain('форма 103');
  expect(await carrier().labels(booking, 1)).toHaveLength(1);
});

test('an address that the post cannot make out is not booked', async () => {
  const order = { ...request(), address: { line: 'за рекой', postalCode: null } };
  await expect(book(order)).rejects.toMatchObject({ failure: 'refused' });
  expect(count(BOOKING)).toBe(0);
});

test('closed offices and those of the next town are not offered', async () => {
  const points = await carrier().points(demoPlace('Санкт-Петербург'));
  expect(points.map(({ code }) => code)).toEqual(['190000', '190001', '190002', '190003', '190004']);
  expect(points[0]?.hours).toBe('Пн–Пт 09:00–19:00, Сб 09:00–16:00');
});

test('the check tries the tracking password too', async () => {
  await expect(connect({ POCHTA_TRACKING_PASSWORD: 'wrong' }).check()).rejects.toMatchObject({
    code: 'credentials',
  });
});
