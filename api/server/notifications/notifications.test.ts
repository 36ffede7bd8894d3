import { generateKeyPairSync, randomUUID } from 'node:crypto';
import { once } from 'node:events';
import { createServer } from 'node:http2';
import { json } from 'node:stream/consumers';
import { jwtVerify } from 'jose';
import { afterAll, expect, test } from 'vitest';
import { notificationRoutes } from '@/api/contract/notifications';
import { shopForThisFile } from '@/tests/support/shop-for-file';
import { startStandIn } from '../demo/stand-in';

const apple = generateKeyPairSync('ec', { namedCurve: 'P-256' });
const google = generateKeyPairSync('rsa', { modulusLength: 2048 });
const pemOf = ({ privateKey }) => privateKey.export({ type: 'pkcs8', format: 'pem' });
const pushes = [];

const apns = createServer(async (request, response) => {
  await jwtVerify(request.headers.authorization.replace('bearer ', ''), apple.publicKey, { issuer: 'TEAM' });
  pushes.push({ to: request.url.split('/').pop(), title: (await json(request)).aps.alert.title });
  response.writeHead(request.url.includes('dead') ? 410 : 200).end();
}).listen(0, '127.0.0.1');
await once(apns, 'listening');

const fcm = await startStandIn((server) => {
  server.addContentTypeParser(
    'application/x-www-form-urlencoded',
    { parseAs: 'string' },
    async (_request, text) => new URLSearchParams(text),
  );
  server.post(
    '/token',
    async ({ body }) =>
      (await jwtVerify(body.get('assertion'), google.publicKey)) && { access_token: 'granted' },
  );
  server.post('/v1/projects/shop/*', ({ body: { message } }) => ({
    name: pushes.push({ to: message.token, title: message.data.title }),
  }));
});
afterAll(() => apns.close() && fcm.close());

const shop = await shopForThisFile({
  APNS_URL: `http://127.0.0.1:${apns.address().port}`,
  APNS_PRIVATE_KEY: pemOf(apple),
  APNS_KEY_ID: 'KEY',
  APNS_TEAM_ID: 'TEAM',
  APNS_BUNDLE_ID: 'shop',
  FCM_URL: fcm.url,
  FCM_TOKEN_URL: `${fcm.url}/token`,
  FCM_PRIVATE_KEY: pemOf(google),
  FCM_CLIENT_EMAIL: 'pushes@shop.example',
  FCM_PROJECT_ID: 'shop',
});

async function buyerWith(platform, token) {
  const buyer = await shop.signIn();
  await buyer.call(notificationRoutes.registerDevice, { body: { platform, token } });
  return buyer;
}

async function notify({ id: userId }, kind) {
  await shop.notifications.send(shop.db, {
    userId,
    kind,
    subjectId: randomUUID(),
    title: kind,
    body: 'Текст',
  });
  await shop.runJobs();
}

const titlesTo = (token) => pushes.filter(({ to }) => to === token).map(({ title }) => title);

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

test('a token that Apple calls dead is not tried again', async () => {
  shop.clock.set('2027-01-12T12:00+03:00');
  const buyer = await buyerWith('ios', 'dead-iphone');
  await notify(buyer, 'order_delivered');
  await notify(buyer, 'order_delivered');
  expect(titlesTo('dead-iphone')).toEqual(['order_delivered']);
  expect((await buyer.call(notificationRoutes.listNotifications)).items).toHaveLength(2);
});
