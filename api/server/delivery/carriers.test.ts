import { inspect } from 'node:util';
import { extractText } from 'unpdf';
import { describe, expect, test } from 'vitest';
import { carrierForEachTest, priceOf, typedPlace } from '@/tests/support/carriers';
import { MINUTE_MS } from '@/utils/moscow-time';
import { demoPlace } from '../demo/carriers/towns';
import { readEnvironment, type Variables } from '../platform/environment';
import { createCarriers } from './carriers';
import { deliveryEnvironment } from './environment';

describe.each([
  { method: 'courier_network', booking: /v2\/orders$/, quoting: /calculator/, secret: 'CDEK_CLIENT_SECRET' },
  { method: 'freight', booking: /v2\/request\.json/, quoting: /calculator/, secret: 'DELLIN_TOKEN' },
  { method: 'post', booking: /2\.0\/user\/backlog/, quoting: /tariff/, secret: 'POCHTA_TOKEN' },
] as const)('$method', ({ method, booking: bookingPath, quoting, secret }) => {
  const { carrier, standIn, standIns, connect, request, quote, book, replyOnce, advance } =
    carrierForEachTest(method);
  const stagesOf = async (trackingNo: string) =>
    (await carrier().track(trackingNo, 'point')).events.map(({ stage }) => stage);

  test('prices grow with mass and distance, and the door costs more than a point', async () => {
    const trips = [
      { mode: 'point' as const },
      {},
      { boxesKg: [15, 15] },
      { boxesKg: [15, 15], place: demoPlace('Владивосток') },
    ];
    const prices = await Promise.all(trips.map(async (trip) => priceOf(await quote(trip)).priceKopecks));
    expect(prices).toEqual([...new Set(prices)].toSorted((a, b) => a - b));
  });

  test('a town typed by hand costs what the suggested one does, and an unknown one gets a reason', async () => {
    expect(await quote({ place: typedPlace('уфа') })).toEqual(await quote({ place: demoPlace('Уфа') }));
    expect(await quote({ place: typedPlace('Нигдеград') })).toEqual({
      kind: 'refused',
      reason: expect.stringContaining('Нигдеград'),
    });
    expect(await carrier().points(typedPlace('Нигдеград'))).toEqual([]);
  });

  test('towns of one name are told apart by their region', async () => {
    const inRegion = async (region: string) =>
      priceOf(await quote({ place: { ...typedPlace('Железногорск'), region } })).priceKopecks;
    expect(await inRegion('Красноярский край')).toBeGreaterThan(await inRegion('Курская обл'));
  });

  test('a parcel is booked to a point at its quoted tariff, labelled and followed until delivered', async () => {
    const [point] = await carrier().points(demoPlace('Екатеринбург'));
    expect(point).toMatchObject({ city: 'Екатеринбург', hours: expect.stringMatching(/\d\d:\d\d/) });
    const order = request({ mode: 'point', pointCode: point!.code, boxesKg: [5, 8] });
    const booking = await book({ ...order, tariff: priceOf(await carrier().quote(order)).tariff });
    expect(booking.note).toBeNull();
    expect(booking.trackingNos).toEqual(standIn().shipments.map(({ trackingNo }) => trackingNo));

    const files = await carrier().labels(booking, 2);
    const pages = (await Promise.all(files.map((file) => extractText(new Uint8Array(file))))).flatMap(
      ({ text }) => text,
    );
    expect(pages).toEqual([
      expect.stringContaining(booking.trackingNos[0]!),
      expect.stringContaining(order.reference),
    ]);

    advance(10 * MINUTE_MS);
    expect(await stagesOf(booking.trackingNos[0]!)).toEqual(['booked']);
    standIns().startMoving();
    expect(await stagesOf(booking.trackingNos[0]!)).toEqual([
      'booked',
      'in_transit',
      'ready_for_pickup',
      'delivered',
    ]);
  });

  test('a parcel is booked from the warehouse’s door to the buyer’s', async () => {
    const order = request();
    await book({ ...order, from: { ...order.from, pointCode: null } });
    expect(standIn().shipments).toMatchObject([
      { toDoor: true, from: { name: 'Москва' }, to: { name: 'Екатеринбург' } },
    ]);
  });

  test('a booking whose reply is lost has an unknown outcome, and is found by our reference', async () => {
    const order = request();
    standIn().fail({ kind: 'lose-reply', path: bookingPath, times: 1 });
    await expect(carrier().book(order)).rejects.toMatchObject({ failure: 'unknown' });
    const trackingNos = standIn().shipments.map(({ trackingNo }) => trackingNo);
    expect(trackingNos).toHaveLength(1);
    await expect
      .poll(() => carrier().find(order.reference, 1))
      .toMatchObject({ kind: 'booked', booking: { trackingNos } });
    const other = await carrier().find(order.reference.slice(0, -1), 1);
    expect(other.kind).toBe(method === 'freight' ? 'unknown' : 'absent');
  });

  test('a failure before the booking is sent, or a spent quota, says that nothing was booked', async () => {
    standIn().fail({ kind: 'reply', status: 500 });
    await expect(book()).rejects.toMatchObject({ failure: 'unavailable' });
    standIn().recover();
    replyOnce(bookingPath, '', 429);
    await expect(book()).rejects.toMatchObject({ failure: 'unavailable', code: 'quota' });
    expect(standIn().shipments).toEqual([]);
  });

  test.each(['', '{}', '<html>', 'null'])(
    'the body "%s" under HTTP 200 is neither a price nor a booking',
    async (body) => {
      replyOnce(quoting, body);
      await expect(quote()).rejects.toMatchObject({ code: 'bad_reply' });
      replyOnce(bookingPath, body);
      await expect(book()).rejects.toMatchObject({ failure: 'unknown' });
    },
  );

  test('a carrier that never answers times out', async () => {
    standIn().fail({ kind: 'hang' });
    await expect(connect({ CARRIER_TIMEOUT_MS: '50' }).quote(request())).rejects.toMatchObject({
      code: 'timeout',
    });
  });

  test('a wrong credential fails the check, and is not in the error', async () => {
    expect(await carrier().check()).toContain('signed in');
    const error = await connect({ [secret]: 'wrong-secret' })
      .check()
      .catch((thrown: unknown) => thrown);
    expect(error).toMatchObject({ failure: 'unavailable', code: 'credentials' });
    expect(inspect(error)).not.toContain('wrong-secret');
  });

  test('a number that the carrier does not know has no history', async () => {
    expect(await stagesOf('12345678901234')).toEqual([]);
  });

  test('a parcel that was handed over is not cancelled, and the manager is told what to do', async () => {
    const booking = await book();
    standIn().move(booking.trackingNos[0]!, 'in_transit');
    expect(await carrier().cancel(booking)).toEqual({
      kind: 'by_hand',
      instruction: expect.stringContaining('кабинете'),
    });
  });

  if (method === 'freight') return;

  test('a parcel still at the warehouse is cancelled, and cancelling again does no harm', async () => {
    const booking = await book(request({ boxesKg: [5, 8] }));
    expect(await carrier().cancel(booking)).toEqual({ kind: 'cancelled' });
    expect(await carrier().cancel(booking)).toEqual({ kind: 'cancelled' });
    expect(standIn().shipments.filter(({ cancelled }) => !cancelled)).toEqual([]);
  });

  test.each([[['returning', 'returned']], [['lost']]] as const)(
    'a parcel that is %s is never delivered',
    async (stages) => {
      const [trackingNo = ''] = (await book()).trackingNos;
      for (const stage of ['in_transit', ...stages] as const) standIn().move(trackingNo, stage);
      expect([...new Set(await stagesOf(trackingNo))]).toEqual(['booked', 'in_transit', ...stages]);
    },
  );
});

describe('settings', () => {
  const read = (variables: Variables) =>
    readEnvironment({ delivery: deliveryEnvironment }, variables).delivery;
  const CDEK = { CDEK_CLIENT_ID: 'id', CDEK_CLIENT_SECRET: 'secret' };

  test('a carrier without settings is off', () => {
    expect(createCarriers(read({}))).toEqual([]);
    expect(createCarriers(read(CDEK)).map(({ method }) => method)).toEqual(['courier_network']);
  });

  test('a carrier with half of its settings names the rest', () => {
    expect(() => read({ DELLIN_APP_KEY: 'key' })).toThrow('DELLIN_TOKEN is not set');
  });

  test('the shop does not start against the sandbox', () => {
    expect(() => read({ ...CDEK, CDEK_URL: 'https://api.edu.cdek.ru/' })).toThrow('CDEK_URL: is the sandbox');
  });
});
