import { randomUUID } from 'node:crypto';
import { eq } from 'drizzle-orm';
import { expect, test } from 'vitest';
import { cartRoutes } from '@/api/contract/cart';
import { officeOrderRoutes } from '@/api/contract/office-orders';
import { orderRoutes } from '@/api/contract/orders';
import { pointsRoutes } from '@/api/contract/points';
import { productRoutes } from '@/api/contract/products';
import { balanceOf, commandsOf, givePoints } from '@/tests/support/managing';
import {
  addProduct,
  modelId,
  openCheckout,
  placeOrder,
  putInCart,
  readInvoice,
  stockOf,
} from '@/tests/support/ordering';
import { shopForThisFile } from '@/tests/support/shop-for-file';
import { DAY_MS } from '@/utils/moscow-time';
import { products } from '../catalog/tables';

const shop = await shopForThisFile();
const manager = await shop.signInManager();

async function buyerWith(...lines) {
  const buyer = await shop.signIn();
  for (const { id } of lines) await putInCart(buyer, id);
  return buyer;
}
const { move, pay } = commandsOf(manager);
const refusalsOf = (results) => results.flatMap(({ reason }) => reason?.code ?? []);

test('three lines of 333,33 with 299 points: the order, the PDF, its QR and the letter agree', async () => {
  const buyer = await buyerWith(
    ...(await Promise.all([1, 2, 3].map(() => addProduct(shop, { priceKopecks: 333_33 })))),
  );
  await givePoints(shop, buyer, 500);
  await expect(placeOrder(buyer, { pointsUsed: 300 })).rejects.toMatchObject({ code: 'points_exceeded' });
  const order = await placeOrder(buyer, { pointsUsed: 299 });
  expect(order.lines.map((line) => line.discountKopecks)).toEqual([99_67, 99_67, 99_66]);
  expect([order.totalKopecks, order.vatKopecks]).toEqual([700_99, 126_42]);

  const pdf = await buyer.download(order.documents[0].pdfUrl);
  const { text, qr } = await readInvoice(pdf);
  expect(text).toContain('В том числе НДС 22%: 126,42 Всего к оплате: 700,99');
  expect(text).toContain('Семьсот рублей 99 копеек');
  expect(qr).toMatch(
    /^ST00012\|Name=ООО «Кулачки-Демо»\|PersonalAcc=\d{20}\|.*\|Sum=70099\|Purpose=.*126,42/,
  );
  await shop.runJobs();
  expect(shop.services.mailbox.lettersTo(buyer.email).map((letter) => letter.attachments[0].content)).toEqual(
    [pdf],
  );
});

test('a double tap or a retry gives the same order, and a second tab gives none', async () => {
  const jaw = await addProduct(shop);
  const buyer = await buyerWith(jaw);
  const confirm = await openCheckout(buyer);
  const [first, second] = await Promise.all([confirm('tap'), confirm('tap')]);
  expect([second.id, (await confirm('tap')).id]).toEqual([first.id, first.id]);

  await putInCart(buyer, jaw.id);
  expect(refusalsOf(await Promise.allSettled([confirm('app'), confirm('website')]))).toEqual(['cart_empty']);
  const { items } = await buyer.call(orderRoutes.listOrders);
  expect(items.map((order) => order.documents.length)).toEqual([1, 1]);
  expect(await stockOf(shop, jaw.id)).toEqual({ onHand: 100, reserved: 2 });
});

test('of ten buyers, one gets the last set and nine keep their carts', async () => {
  const jaw = await addProduct(shop, { onHand: 1 });
  const buyers = await Promise.all(Array.from({ length: 10 }, () => buyerWith(jaw)));
  const confirms = await Promise.all(buyers.map((buyer) => openCheckout(buyer)));
  const results = await Promise.allSettled(confirms.map((confirm) => confirm()));
  expect(refusalsOf(results)).toEqual(Array(9).fill('out_of_stock'));
  expect(results.find(({ reason }) => reason).reason.message).toContain(`«${jaw.name}» — осталось 0`);
  const carts = await Promise.all(buyers.map((buyer) => buyer.call(cartRoutes.getCart)));
  expect(carts.filter(({ lines }) => lines.length === 1)).toHaveLength(9);
});

test('carts that hold the same goods in opposite order do not deadlock', async () => {
  const [a, b] = [await addProduct(shop), await addProduct(shop)];
  const buyers = await Promise.all(
    [0, 1, 2, 3, 4, 5].map((n) => (n % 2 ? buyerWith(a, b) : buyerWith(b, a))),
  );
  await Promise.all(buyers.map((buyer) => placeOrder(buyer)));
  expect([(await stockOf(shop, a.id)).reserved, (await stockOf(shop, b.id)).reserved]).toEqual([6, 6]);
});

test('a changed price names its line and leaves the cart whole', async () => {
  const [steady, risen] = [await addProduct(shop), await addProduct(shop)];
  const buyer = await buyerWith(steady, risen);
  const seenPrices = [steady, risen].map(({ id, priceKopecks }) => ({ productId: id, priceKopecks }));
  const confirm = await openCheckout(buyer, { seenPrices });
  await shop.db.update(products).set({ priceKopecks: 10_000_01 }).where(eq(products.id, risen.id));
  const { code, message } = await confirm().catch((error) => error);
  expect([code, message.includes(risen.name), message.includes(steady.name)]).toEqual([
    'total_changed',
    true,
    false,
  ]);
  expect((await buyer.call(cartRoutes.getCart)).lines).toHaveLength(2);
});

test('an unconfirmed fit holds the invoice until the buyer or a manager has compared it', async () => {
  const chuck = { chuckModelId: await modelId(shop, 'Samchully HS-08') };
  const [jaw] = (await shop.guest.call(productRoutes.listProducts, { query: chuck })).items;
  const buyer = await shop.signIn();
  await putInCart(buyer, jaw.id, 1, chuck);
  expect((await placeOrder(buyer, { fitCompared: true })).documents).toHaveLength(1);
  await putInCart(buyer, jaw.id, 1, chuck);
  const held = await placeOrder(buyer);
  expect(held).toMatchObject({ documents: [], invoiceWaitsFor: ['fit'] });
  const settled = await manager.call(officeOrderRoutes.settleOrder, {
    params: held,
    body: { fitChecked: true },
  });
  expect(settled.documents).toHaveLength(1);
});

test('known bug 5: points are spent once, returned once and earned once', async () => {
  const jaw = await addProduct(shop);
  const buyer = await buyerWith(jaw);
  await givePoints(shop, buyer, 3000);
  const confirm = await openCheckout(buyer, { pointsUsed: 3000 });
  const order = await confirm();
  await putInCart(buyer, jaw.id);
  await expect(confirm()).rejects.toMatchObject({ code: 'points_exceeded' });
  await Promise.allSettled([move(order, 'cancelled'), move(order, 'cancelled')]);
  expect([await balanceOf(buyer), (await stockOf(shop, jaw.id)).reserved]).toEqual([3000, 0]);

  await expect(placeOrder(buyer, { payment: 'deferred' })).rejects.toMatchObject({ code: 'forbidden' });
  await manager.call(officeOrderRoutes.grantDeferral, { body: { email: buyer.email, days: 14 } });
  const deferred = await placeOrder(buyer, { payment: 'deferred' });
  for (const status of ['confirmed', 'shipped']) await move(deferred, status);
  await Promise.all([move(deferred, 'delivered'), pay(deferred)]);
  expect(await balanceOf(buyer)).toBe(3100);
  const { items } = await buyer.call(pointsRoutes.listPointsHistory);
  expect(items.map(({ delta }) => delta)).toEqual([100, 3000, -3000, 3000]);
});

test('unpaid goods do not leave, and give up their stock after the pay-by date', async () => {
  const jaw = await addProduct(shop);
  const order = await placeOrder(await buyerWith(jaw));
  await move(order, 'confirmed');
  await expect(move(order, 'shipped')).rejects.toMatchObject({ code: 'conflict' });
  shop.clock.advance(30 * DAY_MS);
  await shop.runScheduled();
  expect(await stockOf(shop, jaw.id)).toEqual({ onHand: 100, reserved: 0 });
  await pay(order);
  await move(order, 'shipped');
  expect(await stockOf(shop, jaw.id)).toEqual({ onHand: 99, reserved: 0 });
});

test('a buyer may have five unpaid orders', async () => {
  const [jaw, buyer] = [await addProduct(shop), await shop.signIn()];
  const order = async () => (await putInCart(buyer, jaw.id)) && placeOrder(buyer);
  for (let count = 0; count < 5; count++) await order();
  await expect(order()).rejects.toMatchObject({ code: 'too_many_unpaid_orders' });
});

test('an order and its invoice are for their buyer alone', async () => {
  const order = await placeOrder(await buyerWith(await addProduct(shop)));
  const stranger = await shop.signIn();
  await expect(stranger.call(orderRoutes.getOrder, { params: order })).rejects.toMatchObject({
    code: 'not_found',
  });
  expect((await stranger.send(orderRoutes.getDocument, { params: order.documents[0] })).status).toBe(404);
});

test('an addition is summed once, and stops at 999', async () => {
  const [jaw, nut, buyer] = [await addProduct(shop), await addProduct(shop), await shop.signIn()];
  await putInCart(buyer, jaw.id, 2);
  await putInCart(buyer, nut.id, 998);
  const body = {
    id: randomUUID(),
    lines: [
      { productId: jaw.id, qty: 3 },
      { productId: nut.id, qty: 5 },
    ],
  };
  await buyer.call(cartRoutes.addLines, { body });
  expect((await buyer.call(cartRoutes.addLines, { body })).lines.map(({ qty }) => qty)).toEqual([5, 999]);
});
