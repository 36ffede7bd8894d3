import { randomUUID } from 'node:crypto';
import { expect, test } from 'vitest';
import { accountRoutes } from '@/api/contract/accounts';
import { CARRIER_METHODS, deliveryRoutes } from '@/api/contract/delivery';
import { officeOrderRoutes } from '@/api/contract/office-orders';
import { shipmentRoutes } from '@/api/contract/shipments';
import { addProduct, placeOrder, putInCart, readInvoice, stockOf } from '@/tests/support/ordering';
import { DOOR, RECIPIENT } from '@/tests/support/parcels';
import { shopForThisFile } from '@/tests/support/shop-for-file';
import { formatAmount } from '@/utils/money';
import { MINUTE_MS } from '@/utils/moscow-time';

const shop = await shopForThisFile();
const manager = await shop.signInManager();
const conflict = { code: 'conflict' };

async function ordered(method: 'pickup' | 'freight' = 'freight') {
  const [buyer, product] = [await shop.signIn(), await addProduct(shop)];
  await putInCart(buyer, product.id, 2);
  const quote = await buyer.call(deliveryRoutes.quoteDelivery, { body: { city: 'Екатеринбург' } });
  const { priceKopecks } = quote.options.findLast((option) => option.method === method)!;
  const delivery = { method, mode: 'door', quoteId: quote.id, address: DOOR, recipient: RECIPIENT };
  const order = await placeOrder(buyer, { delivery, expectedTotalKopecks: 20_000_00 + priceKopecks });
  const params = { id: order.id };
  const office = (route, body?) => manager.call(route, { params, body }) as Promise<any>;
  const move = (status) => office(officeOrderRoutes.moveOrder, { status });
  const pay = (amountKopecks = order.totalKopecks) =>
    office(officeOrderRoutes.recordPayment, { id: randomUUID(), amountKopecks });
  async function task() {
    await shop.runJobs();
    return (await office(officeOrderRoutes.getOrder)).task;
  }
  async function ship() {
    await office(shipmentRoutes.book, {});
    await shop.runJobs();
    await move('shipped');
    return (await office(shipmentRoutes.getOfficeDelivery)).shipment;
  }
  const seen = () => buyer.call(shipmentRoutes.getOrderDelivery, { params });
  return { buyer, product, order, quote, params, office, move, pay, task, ship, seen };
}

async function shipped() {
  const one = await ordered();
  await one.move('confirmed');
  await one.pay();
  const shipment = await one.ship();
  const report = (stage) => manager.call(shipmentRoutes.reportStage, { params: shipment, body: { stage } });
  return { ...one, shipment, report };
}

test('a quote by the city’s name covers every carrier, and its price is a line of the invoice', async () => {
  const { buyer, order, quote } = await ordered();
  const named = [...quote.options, ...quote.unavailable].map(({ method }) => method);
  expect(new Set(named)).toEqual(new Set([...CARRIER_METHODS, 'pickup']));
  const { text } = await readInvoice(await buyer.download(order.documents[0].pdfUrl));
  expect(text).toContain('Доставка: Деловые Линии, до двери');
  expect(text).toContain(formatAmount(order.delivery.priceKopecks!).replace(/\s/g, ' '));
  await expect(buyer.call(deliveryRoutes.quoteDelivery, { body: { city: 'Уфа' } })).rejects.toMatchObject({
    code: 'cart_empty',
  });
});

test('the last choice is the default next time, and its address is saved until it is forgotten', async () => {
  const { buyer } = await ordered();
  const { last, addresses } = await buyer.call(deliveryRoutes.getDeliveryStart);
  expect(last).toMatchObject({
    method: 'freight',
    mode: 'door',
    address: DOOR,
    place: { name: 'Екатеринбург' },
  });
  await buyer.call(deliveryRoutes.forgetAddress, { params: addresses[0] });
  await putInCart(buyer, (await addProduct(shop)).id);
  await placeOrder(buyer);
  expect(await buyer.call(deliveryRoutes.getDeliveryStart)).toMatchObject({ last: null, addresses: [] });
});

test('unpaid goods do not leave, and the carrier’s news prompts the manager without moving the order', async () => {
  const { buyer, params, office, move, pay, task, seen } = await ordered();
  expect(await task()).toBe('confirm');
  await move('confirmed');
  await expect(office(shipmentRoutes.book, {})).rejects.toMatchObject(conflict);
  await expect(office(shipmentRoutes.setTrackingNumber, { trackingNo: '1234567890' })).rejects.toMatchObject(
    conflict,
  );
  await pay();
  expect(await task()).toBe('dispatch');
  await expect(buyer.call(shipmentRoutes.book, { params, body: {} })).rejects.toMatchObject({
    code: 'forbidden',
  });

  const clicks = await Promise.allSettled([office(shipmentRoutes.book, {}), office(shipmentRoutes.book, {})]);
  expect(clicks.map(({ status }) => status).sort()).toEqual(['fulfilled', 'rejected']);
  await expect(move('cancelled')).rejects.toMatchObject(conflict);
  await shop.runJobs();
  const { shipment } = await office(shipmentRoutes.getOfficeDelivery);
  for (const [stage, prompt, status] of [
    ['in_transit', 'handed_over', 'shipped'],
    ['delivered', 'delivered', 'delivered'],
  ] as const) {
    shop.clock.advance(MINUTE_MS);
    shop.services.carriers.freight.move(shipment.tracking.numbers[0].number, stage);
    await manager.call(shipmentRoutes.refreshShipment, { params: shipment });
    expect([await task(), (await seen()).tracking?.stage]).toEqual([prompt, stage]);
    const waiting = await manager.call(officeOrderRoutes.listOrders, { query: { waiting: true } });
    expect(waiting.items.map(({ id }) => id)).toContain(params.id);
    await move(status);
    expect(await task()).toBeNull();
  }
  const stranger = await shop.signIn();
  await expect(stranger.call(shipmentRoutes.getOrderDelivery, { params })).rejects.toMatchObject({
    code: 'not_found',
  });
});

test('a lost order is sent again from new stock', async () => {
  const { product, office, move, task, ship, report, shipment } = await shipped();
  await expect(office(officeOrderRoutes.settleUndelivered, { action: 'resend' })).rejects.toMatchObject(
    conflict,
  );
  await report('lost');
  expect(await task()).toBe('lost');
  await expect(move('delivered')).rejects.toMatchObject(conflict);
  await office(officeOrderRoutes.settleUndelivered, { action: 'resend' });
  expect((await ship()).id).not.toBe(shipment.id);
  expect(await stockOf(shop, product.id)).toEqual({ onHand: 96, reserved: 0 });
});

test('a returned order is closed, restocked and refunded, and an erased buyer’s contacts go with it', async () => {
  const { buyer, order, product, office, pay, task, report } = await shipped();
  await buyer.call(accountRoutes.eraseAccount);
  await report('returned');
  expect((await office(officeOrderRoutes.settleUndelivered, { action: 'close' })).status).toBe('returned');
  expect(await stockOf(shop, product.id)).toEqual({ onHand: 100, reserved: 0 });
  expect(await task()).toBe('refund');
  await pay(-order.totalKopecks);
  expect(await task()).toBeNull();
  expect((await office(shipmentRoutes.getOfficeDelivery)).destination).toMatchObject({
    address: null,
    recipient: null,
  });
});

test('the pickup code appears once the order is paid, and only that code passes', async () => {
  const { office, move, pay, seen } = await ordered('pickup');
  await move('confirmed');
  expect((await seen()).pickup).toMatchObject({
    code: null,
    warehouse: { address: expect.stringContaining('Москва') },
  });
  await pay();
  const code = (await seen()).pickup!.code!;
  const other = String((Number(code) + 1) % 1e6).padStart(6, '0');
  await expect(office(shipmentRoutes.checkPickupCode, { code: other })).rejects.toMatchObject({
    code: 'wrong_code',
  });
  await office(shipmentRoutes.checkPickupCode, { code });
  expect((await office(shipmentRoutes.getOfficeDelivery)).pickupCheckedAt).not.toBeNull();
});
