import { readFileSync } from 'node:fs';
import { expect, test } from 'vitest';
import { accountRoutes } from '@/api/contract/accounts';
import { orderRoutes } from '@/api/contract/orders';
import { settingsRoutes } from '@/api/contract/settings';
import { demoRoutes, shopRoutes } from '@/api/contract/shop';
import { packagePath } from '@/api/server/platform/package-path';
import { freePort } from '@/scripts/free-port';
import { apiClient } from '@/tests/support/api-client';
import { createDatabase, query } from '@/tests/support/database';
import { addProduct, openCheckout, putInCart } from '@/tests/support/ordering';
import { newEmail } from '@/tests/support/shop';
import { doCoreJob } from './support/core-job';
import { prepareInstallation } from './support/installation';
import { eventually } from './support/programs';
import { startStorage } from './support/storage';

const shop = await prepareInstallation(await (await startStorage()).createBucket());
const { mailbox } = shop.services;
const [first, second] = await Promise.all([shop.serve(), shop.serve()]);
await shop.stock();

const health = async (server) => (await apiClient(server.url).send(shopRoutes.health)).status;
const invoicesTo = ({ email }) =>
  mailbox.lettersTo(email).filter(({ attachments }) => attachments.length > 0);
const askForCode = async (server, email, headers = {}) =>
  (await apiClient(server.url).send(accountRoutes.requestCode, { headers, body: { email, consent: true } }))
    .status;

test('four processes that start together on an empty database migrate it once', async () => {
  const { url } = await createDatabase(shop.postgres.url);
  const servers = await Promise.all([1, 2, 3, 4].map(() => shop.serve({ DATABASE_URL: url })));
  expect(await Promise.all(servers.map(health))).toEqual([200, 200, 200, 200]);
  const journal = JSON.parse(readFileSync(packagePath('api/server/migrations/meta/_journal.json'), 'utf8'));
  expect(await query(url, 'select from drizzle.__drizzle_migrations')).toHaveLength(journal.entries.length);
  expect(await Promise.all(servers.map((server) => server.stop('SIGTERM')))).toEqual([0, 0, 0, 0]);
});

test('what one process stored, the other serves, and the invoice is mailed once', async () => {
  const buyer = await shop.signIn(first);
  const { scan, order, invoice } = await doCoreJob(buyer);
  const there = buyer.on(second);
  expect(await there.call(orderRoutes.getOrder, { params: order })).toMatchObject({ number: order.number });
  expect((await there.download(order.documents[0]!.pdfUrl)).equals(invoice)).toBe(true);
  expect((await there.download(scan.photoUrl)).equals(await buyer.download(scan.photoUrl))).toBe(true);

  await eventually(async () =>
    expect(await shop.sql('select from documents where sent_at is null')).toEqual([]),
  );
  expect(invoicesTo(buyer).map(({ attachments }) => attachments[0]!.content.equals(invoice))).toEqual([true]);
});

test('a manager’s change reaches the memory of the other process', async () => {
  const manager = await shop.signInManager(first);
  const shown = () => apiClient(second.url).call(shopRoutes.getShop);
  expect(await shown()).toMatchObject({ demo: null, sellerName: shop.settings.SELLER_NAME });
  const { seller } = await manager.call(settingsRoutes.getSettings);
  await manager.call(settingsRoutes.saveSeller, { body: { ...seller, name: 'ООО «Новое имя»' } });
  await eventually(async () => expect(await shown()).toMatchObject({ sellerName: 'ООО «Новое имя»' }));
});

test('the processes share one allowance of sign-in codes', async () => {
  const email = newEmail();
  const statuses = await Promise.all(
    Array.from({ length: 16 }, (_, turn) => askForCode(turn % 2 ? first : second, email)),
  );
  expect(statuses.toSorted()).toEqual([...Array(10).fill(200), ...Array(6).fill(429)]);
  expect(mailbox.lettersTo(email)).toHaveLength(10);
});

test('a forwarded address counts only when a trusted proxy gave it', async () => {
  const { url } = await createDatabase(shop.postgres.url);
  const strict = { DATABASE_URL: url, SIGN_IN_CODES_PER_IP: '1' };
  const [direct, proxied] = await Promise.all([
    shop.serve(strict),
    shop.serve({ ...strict, TRUSTED_PROXIES: '127.0.0.1' }),
  ]);
  const from = (server, addresses) => askForCode(server, newEmail(), { 'x-forwarded-for': addresses });

  expect([await from(direct, '203.0.113.1'), await from(direct, '203.0.113.2')]).toEqual([200, 429]);
  expect([await from(proxied, '203.0.113.1'), await from(proxied, '203.0.113.2')]).toEqual([200, 200]);
  // The proxy appends the real address to whatever the caller claimed.
  expect(await from(proxied, '203.0.113.3, 203.0.113.2')).toBe(429);
  await Promise.all([direct.stop('SIGTERM'), proxied.stop('SIGTERM')]);
});

test('pages, replies and refusals carry the security headers, and there is no mailbox', async () => {
  for (const address of ['/', '/office', '/api/shop', '/api/orders', '/api/nothing']) {
    const { headers } = await fetch(first.url + address, { headers: { accept: 'text/html' } });
    expect(Object.fromEntries(headers), address).toMatchObject({
      'content-security-policy': expect.stringContaining("default-src 'self'"),
      'strict-transport-security': expect.stringContaining('max-age='),
      'x-content-type-options': 'nosniff',
      'x-frame-options': 'SAMEORIGIN',
      'referrer-policy': 'no-referrer',
    });
  }
  const { refreshToken, email } = await shop.signIn(first);
  const guest = apiClient(first.url);
  const { headers } = await guest.send(accountRoutes.refresh, {
    body: {},
    headers: { cookie: `refresh_token=${refreshToken}` },
  });
  expect(headers.get('set-cookie')).toMatch(/HttpOnly; Secure; SameSite=Strict/);
  expect((await guest.send(demoRoutes.listMail, { query: { to: email } })).status).toBe(404);
});

test('SIGTERM lets an order in flight finish, and takes no new connection', async () => {
  const server = await shop.serve();
  const buyer = await shop.signIn(server);
  const product = await addProduct(shop);
  await putInCart(buyer, product.id);
  const confirm = await openCheckout(buyer);

  let placing, stopping;
  await shop.db.transaction(async (tx) => {
    await tx.execute(`select from products where id = '${product.id}' for update`);
    placing = confirm();
    await eventually(async () =>
      expect(await shop.sql('select from pg_locks where not granted')).not.toEqual([]),
    );
    stopping = server.stop('SIGTERM');
    await eventually(() => expect(health(server)).rejects.toThrow('fetch failed'));
  });
  expect(await placing).toMatchObject({ totalKopecks: product.priceKopecks });
  expect(await stopping).toBe(0);
  await eventually(() => expect(invoicesTo(buyer)).toHaveLength(1));
});

test('check tries mail, the bucket and the carriers, and fails on a wrong key', async () => {
  expect((await shop.command(['check'])).stdout).toMatch(/^Mail: ok.*\nBucket: ok.*\n(.*: ok.*\n){3}$/);
  await expect(shop.command(['check'], { S3_SECRET_ACCESS_KEY: 'wrong' })).rejects.toMatchObject({
    code: 1,
    stdout: expect.stringContaining('Bucket: FAILED: The file store answered 403'),
  });
});

test('a wrong setting stops the start with one line that names it', async () => {
  await query(shop.postgres.url, `create database ascii encoding 'SQL_ASCII' locale 'C' template template0`);
  const database = (name) => ({ DATABASE_URL: new URL(name, shop.postgres.url).href });
  for (const [changes, message] of [
    [database('absent'), /^Cannot open the database .*"absent" does not exist\n$/],
    [
      { DATABASE_URL: `postgres://shop@127.0.0.1:${await freePort()}/shop` },
      /^Cannot open the database .*ECONNREFUSED.*\n$/,
    ],
    [database('ascii'), /^The database’s encoding must be UTF8, and is SQL_ASCII.\n$/],
    [{ TRUSTED_PROXIES: 'true' }, /TRUSTED_PROXIES: expected IP addresses/],
    [{ PORT: new URL(first.url).port }, /^listen EADDRINUSE.*\n$/],
  ] as const) {
    await expect(shop.command(['serve'], changes)).rejects.toMatchObject({
      code: 1,
      stderr: expect.stringMatching(message),
    });
  }
});
