import { randomUUID } from 'node:crypto';
import { afterAll, beforeEach, expect, test } from 'vitest';
import { accountRoutes } from '@/api/contract/accounts';
import { notificationRoutes } from '@/api/contract/notifications';
import { createDatabase, POSTGRES_URL } from '@/tests/support/database';
import { commandsOf } from '@/tests/support/managing';
import { addProduct, COMPANY, placeOrder, putInCart } from '@/tests/support/ordering';
import { startPushServices } from '@/tests/support/push-services';
import { startTestShop } from '@/tests/support/shop';
import { shopForThisFile } from '@/tests/support/shop-for-file';

const services = await startPushServices();
afterAll(services.close);
const shop = await shopForThisFile(services.variables);
const { move, pay } = commandsOf(await shop.signInManager());

beforeEach(() => shop.clock.set('2027-01-12T12:00+03:00'));

async function buyerWith(platform, token, at = shop) {
  const buyer = await at.signIn();
  await buyer.call(notificationRoutes.registerDevice, { body: { platform, token } });
  return buyer;
}

async function notify({ id: userId }, kind, at = shop) {
  await at.notifications.send(at.db, { userId, kind, subjectId: randomUUID(), title: kind, body: 'Текст' });
  await at.runJobs();
}

async function orderOf(buyer) {
  await putInCart(buyer, (await addProduct(shop)).id);
  return placeOrder(buyer);
}

const titlesTo = (token) => services.sentTo(token).map(({ title }) => title);

test('a push due at 21:00 goes out at 09:00, and one that the buyer never asked for does not', async () => {
  const buyer = await buyerWith('android', 'android-phone');
  shop.clock.set('2027-01-11T21:00+03:00');
  await notify(buyer, 'order_delivered');
  await notify(buyer, 'back_in_stock');
  expect(titlesTo('android-phone')).toEqual([]);
  shop.clock.set('2027-01-12T09:00+03:00');
  await shop.runScheduled();
  expect(titlesTo('android-phone')).toEqual(['order_delivered']);
});

test.runIf(POSTGRES_URL)('a held push survives a restart', async ({ onTestFinished }) => {
  const database = await createDatabase();
  const variables = { ...services.variables, DATABASE_URL: database.url };
  const evening = await startTestShop(variables);
  evening.clock.set('2027-01-11T21:00+03:00');
  await notify(await buyerWith('ios', 'sleeping-iphone', evening), 'order_delivered', evening);
  await evening.close();
  expect(titlesTo('sleeping-iphone')).toEqual([]);

  const morning = await startTestShop(variables);
  onTestFinished(() => morning.close().then(() => void database.drop()));
  morning.clock.set('2027-01-12T09:00+03:00');
  await morning.runScheduled();
  await expect.poll(() => titlesTo('sleeping-iphone'), { timeout: 30_000 }).toEqual(['order_delivered']);
});

test.each(['ios', 'android'])('an order’s steps reach a phone on %s, and name nobody', async (platform) => {
  const token = `${platform}-with-order`;
  const buyer = await buyerWith(platform, token);
  const order = await orderOf(buyer);
  await pay(order);
  for (const status of ['confirmed', 'shipped', 'delivered']) {
    await move(order, status);
    await shop.runJobs();
  }
  const pushes = services.sentTo(token);
  expect(pushes).toMatchObject(
    Array(3).fill({ title: `Заказ № ${order.number}`, path: `/orders/${order.id}` }),
  );
  for (const personal of [buyer.email, buyer.id, COMPANY.name, COMPANY.inn])
    expect(JSON.stringify(pushes)).not.toContain(personal);
});

test('a confirmation held overnight is dropped when the order is cancelled', async () => {
  const buyer = await buyerWith('ios', 'cancelled-iphone');
  const order = await orderOf(buyer);
  shop.clock.set('2027-01-12T20:30+03:00');
  await move(order, 'confirmed');
  await move(order, 'cancelled');
  shop.clock.set('2027-01-13T09:00+03:00');
  await shop.runScheduled();
  expect(titlesTo('cancelled-iphone')).toEqual([]);
});

test('nothing is pushed with the toggle off, or after sign-out', async () => {
  const [muted, gone] = [await buyerWith('ios', 'muted-iphone'), await buyerWith('ios', 'sold-iphone')];
  await muted.call(notificationRoutes.saveNotificationPrefs, { body: { orderStatus: false } });
  await shop.guest.call(accountRoutes.signOut, { body: { refreshToken: gone.refreshToken } });
  for (const buyer of [muted, gone]) await notify(buyer, 'order_delivered');
  expect([...titlesTo('muted-iphone'), ...titlesTo('sold-iphone')]).toEqual([]);
});

test.each(['ios', 'android'])('a dead token on %s is not tried again', async (platform) => {
  const buyer = await buyerWith(platform, `dead-${platform}`);
  await notify(buyer, 'order_delivered');
  await notify(buyer, 'order_delivered');
  expect(titlesTo(`dead-${platform}`)).toEqual(['order_delivered']);
  expect((await buyer.call(notificationRoutes.listNotifications)).items).toHaveLength(2);
});
