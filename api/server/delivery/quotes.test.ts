import { afterEach, expect, test } from 'vitest';
import { CARRIER_METHODS, deliveryRoutes, type CarrierMethod, type Quote } from '@/api/contract/delivery';
import { DOOR, jawsWeighing, RECIPIENT } from '@/tests/support/parcels';
import { shopForThisFile } from '@/tests/support/shop-for-file';
import { DAY_MS, HOUR_MS } from '@/utils/moscow-time';

const shop = await shopForThisFile({ POCHTA_DAILY_CALLS: '100' });
const buyer = await shop.signIn();
const standIns = shop.services.carriers;
const CITY = { city: 'Екатеринбург' };

afterEach(() => {
  for (const method of CARRIER_METHODS) standIns[method].recover();
  // Each test starts with a cold cache and unspent quotas.
  shop.clock.advance(DAY_MS);
});

const quoteFor = (kilograms: number, request: object = CITY) =>
  shop.delivery.quote(buyer.id, request, jawsWeighing(kilograms));
const priced = (quote: Quote) => [...new Set(quote.options.map(({ method }) => method))];
const pointsOf = async (quote: Quote, method: CarrierMethod, q = '') =>
  (await buyer.call(deliveryRoutes.listPoints, { params: quote, query: { method, q } })).items;
const requestCount = () => CARRIER_METHODS.map((method) => standIns[method].requests.length);

test.each([1, 20, 30, 50, 50.1, 70, 150, 1500])(
  '%s kg gets an option or a reason from every carrier',
  async (kg) => {
    const quote = await quoteFor(kg);
    for (const method of CARRIER_METHODS) {
      const options = quote.options.filter((option) => option.method === method);
      const reasons = quote.unavailable.filter((gap) => gap.method === method);
      expect(reasons).toHaveLength(options.length > 0 ? 0 : 1);
      for (const gap of reasons)
        expect(gap).toMatchObject({ kind: 'refused', reason: expect.stringMatching(/[а-я]/) });
      for (const { priceKopecks, packing } of options) {
        expect(priceKopecks).toBeGreaterThan(0);
        expect(packing!.weightG).toBeGreaterThan(kg * 1000);
      }
    }
    expect(priced(quote)).toContain('freight');
  },
);

test('dates pass over the New Year holidays, and the cheapest and fastest are marked', async () => {
  const before = shop.clock.now();
  shop.clock.set('2027-01-05T09:00:00Z');
  const { options } = await quoteFor(4);
  shop.clock.set(before);
  const carriers = options.filter(({ method }) => method !== 'pickup');
  expect(options.at(-1)).toMatchObject({ method: 'pickup', earliestDay: '2027-01-12', minDays: 7 });
  expect(carriers.every(({ earliestDay }) => earliestDay > '2027-01-12')).toBe(true);
  expect(carriers.filter(({ cheapest }) => cheapest).map(({ priceKopecks }) => priceKopecks)).toEqual([
    Math.min(...carriers.map(({ priceKopecks }) => priceKopecks)),
  ]);
  expect(carriers.filter(({ fastest }) => fastest).map(({ maxDays }) => maxDays)).toEqual([
    Math.min(...carriers.map(({ maxDays }) => maxDays)),
  ]);
});

test('the same cart is quoted again without asking any carrier', async () => {
  const first = await quoteFor(6);
  const asked = requestCount();
  expect((await quoteFor(6)).options).toEqual(first.options);
  expect(requestCount()).toEqual(asked);
});

test('one carrier’s 500 leaves the others on offer, and a manager can price that one', async () => {
  standIns.courier_network.fail({ kind: 'reply', status: 500 });
  const lines = jawsWeighing(9);
  const quote = await shop.delivery.quote(buyer.id, CITY, lines);
  expect(priced(quote)).toEqual(['freight', 'post', 'pickup']);
  expect(quote.unavailable).toMatchObject([{ method: 'courier_network', kind: 'no_price' }]);

  const choice = {
    method: 'courier_network',
    mode: 'door',
    quoteId: quote.id,
    address: DOOR,
    recipient: RECIPIENT,
  } as const;
  const check = (managerPrice: boolean) =>
    shop.delivery.check(shop.db, { userId: buyer.id, lines, choice: { ...choice, managerPrice } });
  expect(await check(true)).toMatchObject({ priceKopecks: null });
  await expect(check(false)).rejects.toMatchObject({ code: 'quote_expired' });
});

test('a slow carrier holds nothing back, and its late answer fills in', async () => {
  standIns.freight.fail({ kind: 'delay', ms: 3200, path: /calculator/ });
  const started = performance.now();
  const first = await quoteFor(7);
  expect(performance.now() - started).toBeLessThan(3200);
  expect(first.unavailable).toMatchObject([{ method: 'freight', kind: 'pending' }]);
  await expect.poll(async () => priced(await quoteFor(7)), { timeout: 20_000 }).toContain('freight');
});

test('quotes stop at their share of the post’s daily quota, and the others go on', async () => {
  const before = standIns.post.requests.length;
  for (let grams = 1000; grams < 1020; grams++) await quoteFor(grams / 1000);
  expect((await quoteFor(2)).unavailable).toMatchObject([{ method: 'post', kind: 'no_price' }]);
  expect(standIns.post.requests.length - before).toBeLessThanOrEqual(60);
});

test('until a manager describes the warehouse, it has no address and no carrier has a price', async () => {
  const { settings } = shop.delivery;
  const { warehouse } = await settings.get();
  await settings.saveWarehouse(null!, buyer);
  const [quote, start] = [await quoteFor(2), await buyer.call(deliveryRoutes.getDeliveryStart)];
  await settings.saveWarehouse(warehouse!, buyer);
  expect([priced(quote), start.pickup.warehouse]).toEqual([['pickup'], null]);
});

test('a held quote is good for its buyer, its goods and its postcode, and not for long', async () => {
  const lines = jawsWeighing(3);
  const quote = await shop.delivery.quote(buyer.id, CITY, lines);
  const choice = {
    method: 'freight',
    mode: 'door',
    quoteId: quote.id,
    address: DOOR,
    recipient: RECIPIENT,
  } as const;
  const order = { userId: buyer.id, lines, choice };
  const check = (change: object) => shop.delivery.check(shop.db, { ...order, ...change });
  const stale = { code: 'quote_expired' };

  expect(await check({})).toMatchObject({
    priceKopecks: quote.options.find(({ method, mode }) => method === 'freight' && mode === 'door')!
      .priceKopecks,
    title: 'Доставка: Деловые Линии, до двери',
    destination: { recipient: { phone: '+79123456789' } },
  });
  await expect(check({ userId: (await shop.signIn()).id })).rejects.toMatchObject(stale);
  await expect(check({ lines: [...lines, ...lines] })).rejects.toMatchObject(stale);
  await expect(
    check({ choice: { ...choice, address: { ...DOOR, postalCode: '690001' } } }),
  ).rejects.toMatchObject(stale);
  await expect(check({ choice: { ...choice, mode: 'point' } })).rejects.toMatchObject({
    code: 'invalid_input',
  });
  shop.clock.advance(3 * HOUR_MS);
  await expect(check({})).rejects.toMatchObject(stale);
});

test('a 40 kg cart hides a 35 kg point, and the server refuses its code', async () => {
  const light = await pointsOf(await quoteFor(30), 'courier_network');
  const heavy = await pointsOf(await quoteFor(40), 'courier_network');
  const hidden = light.find(({ code }) => !heavy.some((point) => point.code === code))!;
  expect(heavy.length).toBeGreaterThan(0);
  const point = { method: 'courier_network', code: hidden.code };
  await expect(quoteFor(40, { ...CITY, point })).rejects.toMatchObject({ code: 'invalid_input' });
  expect((await quoteFor(30, { ...CITY, point })).point).toMatchObject(hidden);
});

test('points are searched by the words of their address', async () => {
  const quote = await quoteFor(2);
  const [first] = await pointsOf(quote, 'courier_network');
  expect(await pointsOf(quote, 'courier_network', first!.address.toUpperCase())).toContainEqual(first);
  expect(await pointsOf(quote, 'courier_network', 'несуществующая')).toEqual([]);
});

test.each([
  ['courier_network', { kind: 'reply', status: 200, body: '' }],
  ['courier_network', { kind: 'reply', status: 200, body: '[]' }],
  ['freight', { kind: 'drop' }],
] as const)('the last good list of %s points outlives %j', async (method, fault) => {
  const known = await pointsOf(await quoteFor(2), method);
  shop.clock.advance(2 * DAY_MS);
  const quote = await quoteFor(2);
  standIns[method].fail(fault);
  await shop.runScheduled();
  standIns[method].fail({ kind: 'hang' });
  expect(known.length).toBeGreaterThan(0);
  expect(await pointsOf(quote, method)).toEqual(known);
});

test('a town typed by hand is quoted while suggestions are down', async () => {
  shop.services.dadata.fail({ kind: 'reply', status: 500 });
  const quote = await quoteFor(2, { city: 'г. Уфа' });
  shop.services.dadata.recover();
  expect(quote.place).toMatchObject({ name: 'Уфа', fiasId: null });
  expect(priced(quote)).toEqual([...CARRIER_METHODS, 'pickup']);
});

test('a town that nobody knows gets a reason from each carrier, and no price', async () => {
  const quote = await quoteFor(2, { city: 'Нигдеевск' });
  expect(priced(quote)).toEqual(['pickup']);
  expect(quote.unavailable.map(({ method }) => method)).toEqual(CARRIER_METHODS);
});

test('suggestions give a town, then its streets', async () => {
  const {
    items: [place],
  } = await buyer.call(deliveryRoutes.suggestPlaces, { query: { q: 'екат' } });
  expect(place).toMatchObject({ name: 'Екатеринбург', region: 'Свердловская обл' });
  const streets = await buyer.call(deliveryRoutes.suggestStreets, { body: { place: place!, q: 'мира 5' } });
  expect(streets.items[0]).toMatchObject({ line: 'ул Мира, д 5', hasHouse: true });
});
