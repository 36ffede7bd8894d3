import { afterEach, expect, test } from 'vitest';
import { CARRIER_METHODS, type CarrierMethod } from '@/api/contract/delivery';
import { shipmentRoutes, type Stage } from '@/api/contract/shipments';
import { BOOKING_CALLS, keptDelivery } from '@/tests/support/parcels';
import { shopForThisFile } from '@/tests/support/shop-for-file';
import { DAY_MS, MINUTE_MS } from '@/utils/moscow-time';
import { bookShipment } from './booking-job';
import { foldHistories } from './tracking';
import { trackingOf } from './views';

const shop = await shopForThisFile();
const [buyer, manager] = [await shop.signIn(), await shop.signInManager()];
const standIns = shop.services.carriers;
type Kept = Awaited<ReturnType<typeof keptDelivery>>;

afterEach(() => CARRIER_METHODS.forEach((method) => standIns[method].recover()));

/** Runs further rounds of the job at once, beside those that it queues itself, until it has an outcome. */
async function settled(order: Kept, round = 2) {
  await shop.runJobs();
  for (let tries = 0; tries < 6 && (await order.shipment()).state === 'booking'; tries++) {
    await shop.platform.jobs.send(shop.db, bookShipment, { shipmentId: (await order.shipment()).id, round });
    await shop.runJobs();
  }
  return order.shipment();
}

async function booked(method: CarrierMethod) {
  const order = await keptDelivery(shop, buyer, method);
  await order.book();
  const shipment = await settled(order);
  const news = () => shop.delivery.readShipmentState(shop.db, order.orderId);
  async function move(stage: Stage) {
    shop.clock.advance(MINUTE_MS);
    standIns[method].move(shipment.trackingNos[0]!, stage);
    await manager.call(shipmentRoutes.refreshShipment, { params: shipment });
    return trackingOf(await order.shipment())!;
  }
  return { ...order, params: shipment, news, move };
}

const heldBy = (method: CarrierMethod, reference: string) =>
  standIns[method].shipments.filter((shipment) => shipment.reference === reference);

test.each(CARRIER_METHODS)('%s: booked once, labelled and tracked to the buyer', async (method) => {
  const order = await booked(method);
  expect(order.params).toMatchObject({ state: 'booked', stage: 'booked', request: null });
  await expect(order.book()).rejects.toMatchObject({ code: 'conflict' });
  expect(heldBy(method, order.params.reference)).toHaveLength(1);
  const { items } = await manager.call(shipmentRoutes.getLabels, order);
  expect(Buffer.from(items[0]!, 'base64').subarray(0, 4).toString()).toBe('%PDF');

  await order.move('in_transit');
  expect(await order.news()).toEqual({ trackingNo: order.params.trackingNos[0], prompt: 'handed_over' });
  await expect(manager.call(shipmentRoutes.cancelShipment, { ...order, body: {} })).rejects.toMatchObject({
    code: 'conflict',
  });
  expect((await order.move('ready_for_pickup')).storageWarning).toMatch(/Заберите/);
  expect(await order.move('delivered')).toMatchObject({ stage: 'delivered', storageWarning: null });
  expect((await order.news()).prompt).toBe('delivered');
  expect((await order.shipment()).nextPollAt).toBeNull();
});

test('CDEK’s 202 is not shown as a booking', async () => {
  const order = await keptDelivery(shop, buyer, 'courier_network');
  standIns.courier_network.fail({ kind: 'reply', status: 500, path: /^\/v2\/orders[/?]/ });
  await order.book();
  await shop.runJobs();
  expect(await order.shipment()).toMatchObject({ state: 'booking', trackingNos: [], stage: null });
  standIns.courier_network.recover();
  expect((await settled(order)).state).toBe('booked');
});

test.each(CARRIER_METHODS)('%s: a lost reply leaves one shipment', async (method) => {
  const order = await keptDelivery(shop, buyer, method);
  standIns[method].fail({ kind: 'lose-reply', path: BOOKING_CALLS[method], times: 1 });
  await order.book();
  await shop.runJobs();
  shop.clock.advance(5 * MINUTE_MS);
  const shipment = await settled(order);
  expect(shipment.state).toBe('booked');
  expect(heldBy(method, shipment.reference)).toHaveLength(1);
});

test('an order that CDEK accepts and then finds invalid fails with its reason, and can be booked again', async () => {
  const order = await keptDelivery(shop, buyer, 'courier_network');
  await order.book([{ lengthMm: 300, widthMm: 200, heightMm: 150, weightG: 40_000 }]);
  expect(await settled(order)).toMatchObject({
    state: 'failed',
    trackingNos: [],
    problem: expect.stringContaining('Вес'),
  });
  expect((await shop.delivery.readShipmentState(shop.db, order.orderId)).prompt).toBe('problem');
  await order.book();
  expect((await settled(order)).state).toBe('booked');
});

test('a request that never arrived is sent again, but only once it cannot be on its way', async () => {
  const order = await keptDelivery(shop, buyer, 'courier_network');
  standIns.courier_network.fail({ kind: 'drop', path: BOOKING_CALLS.courier_network, times: 1 });
  await order.book();
  const { state, reference } = await settled(order);
  expect([state, heldBy('courier_network', reference)]).toEqual(['booking', []]);
  shop.clock.advance(5 * MINUTE_MS);
  expect((await settled(order)).state).toBe('booked');
  expect(heldBy('courier_network', reference)).toHaveLength(1);
});

test('where the carrier cannot tell, the manager is asked, and can type the number in', async () => {
  const order = await keptDelivery(shop, buyer, 'freight');
  standIns.freight.fail({ kind: 'reply', status: 500, path: /orders\.json/ });
  standIns.freight.fail({ kind: 'lose-reply', path: BOOKING_CALLS.freight });
  await order.book();
  const { state, problem, reference } = await settled(order, 99);
  expect([state, problem]).toEqual(['unsure', expect.stringContaining(reference)]);
  expect((await shop.delivery.readShipmentState(shop.db, order.orderId)).prompt).toBe('problem');
  await expect(order.book()).rejects.toMatchObject({ code: 'conflict' });

  const [{ trackingNo }] = heldBy('freight', reference);
  await shop.db.transaction((tx) =>
    shop.delivery.dispatch.setTrackingNumber(tx, { ...order, number: '1001' }, trackingNo),
  );
  expect(await shop.delivery.readShipmentState(shop.db, order.orderId)).toEqual({ trackingNo, prompt: null });
});

test('a cancelled shipment frees the order, which is booked under a new reference', async () => {
  const order = await booked('courier_network');
  expect(await manager.call(shipmentRoutes.cancelShipment, { ...order, body: {} })).toEqual({
    instruction: null,
  });
  expect(heldBy('courier_network', order.params.reference)).toMatchObject([{ cancelled: true }]);
  expect(await shop.delivery.hasActiveShipment(shop.db, order.orderId)).toBe(false);
  await order.book();
  expect((await settled(order)).reference).not.toBe(order.params.reference);
});

test('Delovye Linii are cancelled by hand, and the shipment stands until the manager says so', async () => {
  const order = await booked('freight');
  const cancel = (byHand: boolean) =>
    manager.call(shipmentRoutes.cancelShipment, { ...order, body: { byHand } });
  expect((await cancel(false)).instruction).toMatch(/[а-я]/);
  expect((await order.shipment()).state).toBe('booked');
  await cancel(true);
  expect((await order.shipment()).state).toBe('cancelled');
});

test('a return is never shown as delivered', async () => {
  const order = await booked('post');
  for (const stage of ['in_transit', 'ready_for_pickup', 'returning'] as const) await order.move(stage);
  const { stage, timeline } = await order.move('returned');
  expect([stage, (await order.news()).prompt]).toEqual(['returned', 'returned']);
  expect(timeline.map((step) => step.stage)).not.toContain('delivered');
});

test('a loss that a manager recorded outlives the carrier’s repeated history', async () => {
  const order = await booked('freight');
  await order.move('in_transit');
  shop.clock.advance(MINUTE_MS);
  await manager.call(shipmentRoutes.reportStage, { ...order, body: { stage: 'lost' } });
  await manager.call(shipmentRoutes.refreshShipment, order);
  expect((await order.news()).prompt).toBe('lost');
});

test('the webhook only prompts a poll, and the schedule polls without one', async () => {
  const order = await booked('courier_network');
  const { trackingNos, booking } = order.params;
  async function hook(uuid: string) {
    const body = { uuid, attributes: { code: 'DELIVERED' } };
    await shop.guest.call(shipmentRoutes.cdekWebhook, { body });
    await shop.runJobs();
    return (await order.shipment()).stage;
  }
  expect(await hook('unknown')).toBe('booked');
  shop.clock.advance(MINUTE_MS);
  standIns.courier_network.move(trackingNos[0]!, 'in_transit');
  expect(await hook(booking!.ids[0]!)).toBe('in_transit');

  shop.clock.advance(DAY_MS);
  standIns.courier_network.move(trackingNos[0]!, 'delivered');
  await shop.runScheduled();
  expect((await order.shipment()).stage).toBe('delivered');
});

test('boxes are delivered when all are, and a lost one warns the manager', () => {
  const box = (stage: Stage) => ({
    events: [{ stage, at: '2027-01-12T09:00:00Z', location: null }],
    alerts: [],
    keptUntil: null,
  });
  expect(foldHistories([box('delivered'), box('in_transit')])).toEqual(box('in_transit'));
  expect(foldHistories([box('delivered'), box('lost')])).toMatchObject({
    events: [{ stage: 'lost' }],
    alerts: [expect.stringContaining('утеряно')],
  });
});
