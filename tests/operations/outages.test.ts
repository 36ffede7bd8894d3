import { afterAll, expect, test } from 'vitest';
import { accountRoutes } from '@/api/contract/accounts';
import { companyRoutes } from '@/api/contract/companies';
import { deliveryRoutes } from '@/api/contract/delivery';
import { fileRoutes } from '@/api/contract/files';
import { officeOrderRoutes } from '@/api/contract/office-orders';
import { orderRoutes } from '@/api/contract/orders';
import { shipmentRoutes } from '@/api/contract/shipments';
import { shopRoutes } from '@/api/contract/shop';
import { openPostgres } from '@/api/server/platform/database';
import { drawChuckPhoto } from '@/tests/plates/photos';
import { apiClient } from '@/tests/support/api-client';
import {
  addProduct,
  COMPANY,
  openCheckout,
  placeOrder,
  putInCart,
  readInvoice,
} from '@/tests/support/ordering';
import { BOOKING_CALLS, DOOR, RECIPIENT } from '@/tests/support/parcels';
import { newEmail } from '@/tests/support/shop';
import { prepareInstallation } from './support/installation';
import { eventually } from './support/programs';
import { startRelay } from './support/relay';
import { startStorage } from './support/storage';

const OUTAGES = ['down', 'hanging'] as const;
const CITIES = { down: 'Екатеринбург', hanging: 'Казань' };

const shop = await prepareInstallation(await (await startStorage()).createBucket());
const [database, mail, storage, taxIds, carrier] = await Promise.all(
  ['DATABASE_URL', 'SMTP_URL', 'S3_BUCKET_URL', 'DADATA_URL', 'DELLIN_URL'].map((name) =>
    startRelay(shop.settings[name]),
  ),
);
await shop.stock();
const server = await shop.serve({
  DATABASE_URL: database.url,
  DATABASE_POOL_SIZE: '4',
  SMTP_URL: mail.url,
  S3_BUCKET_URL: storage.url,
  DADATA_URL: taxIds.url,
  DELLIN_URL: carrier.url,
});
const guest = apiClient(server.url);
const manager = await shop.signInManager(server);
const photo = await drawChuckPhoto({ brand: 'Kitagawa', model: 'B-208' });
const secrets = [
  manager.code,
  manager.accessToken,
  ...Object.values(COMPANY),
  RECIPIENT.name,
  DOOR.line,
  '9123456789',
];

const waits: Record<string, number> = {};
afterAll(() => console.log('Milliseconds until the buyer was answered', waits));

async function timed<Reply>(name: string, call: Promise<Reply>): Promise<Reply> {
  const startedAt = Date.now();
  return call.finally(() => (waits[name] = Date.now() - startedAt));
}

const isTold = (name: string, call: Promise<unknown>, advice: RegExp) =>
  expect(timed(name, call)).rejects.toMatchObject({
    code: 'unavailable',
    message: expect.stringMatching(advice),
  });

async function buyerWithCart() {
  const buyer = await shop.signIn(server);
  secrets.push(buyer.email, buyer.code, buyer.accessToken, buyer.refreshToken);
  await putInCart(buyer, (await addProduct(shop)).id);
  return buyer;
}

const failedJobs = () => server.output().split('job failed').length;
const invoicesTo = ({ email }) =>
  shop.services.mailbox.lettersTo(email).flatMap(({ attachments }) => attachments);

test.for(OUTAGES)('with mail %s, sign-in says so and the invoice is mailed later', async (outage) => {
  const [buyer, failedBefore] = [await buyerWithCart(), failedJobs()];
  mail.fail(outage);
  const order = await placeOrder(buyer);
  const invoice = await buyer.download(order.documents[0]!.pdfUrl);
  await isTold(
    `mail ${outage}`,
    guest.call(accountRoutes.requestCode, { body: { email: newEmail(), consent: true } }),
    /письмо.*повторите/,
  );
  await eventually(() => expect(failedJobs()).toBeGreaterThan(failedBefore));
  mail.recover();
  await eventually(() => expect(invoicesTo(buyer)[0]!.content.equals(invoice)).toBe(true));
});

test.for(OUTAGES)('with storage %s, an order is taken and its invoice is made later', async (outage) => {
  const [buyer, failedBefore] = [await buyerWithCart(), failedJobs()];
  storage.fail(outage);
  const [document] = (await placeOrder(buyer)).documents;
  const token = new URL(document!.pdfUrl, server.url).searchParams.get('token')!;
  secrets.push(token);
  await Promise.all([
    isTold(
      `storage ${outage}`,
      guest.call(orderRoutes.getDocument, { params: document, query: { token } }),
      /Хранилище.*Повторите/,
    ),
    isTold(
      `storage ${outage}, a photo`,
      buyer.call(fileRoutes.uploadPhoto, { file: photo }),
      /Хранилище.*Повторите/,
    ),
  ]);
  await eventually(() => expect(failedJobs()).toBeGreaterThan(failedBefore));
  storage.recover();
  const mailed = await eventually(() => invoicesTo(buyer)[0]!.content);
  expect((await readInvoice(mailed)).text).toContain(COMPANY.name);
  expect(mailed.equals(await buyer.download(document!.pdfUrl))).toBe(true);
});

test.for(OUTAGES)('with the tax-ID service %s, the buyer types the details and orders', async (outage) => {
  const buyer = await buyerWithCart();
  const suggest = () =>
    buyer.call(companyRoutes.suggestCompany, {
      query: { inn: outage === 'down' ? COMPANY.inn : '7700000023' },
    });
  taxIds.fail(outage);
  await isTold(`tax IDs ${outage}`, suggest(), /вручную/);
  expect(await placeOrder(buyer)).toMatchObject({ buyerName: COMPANY.name });
  taxIds.recover();
  expect(await suggest()).toMatchObject({ kind: 'company' });
});

test.for(OUTAGES)(
  'with a carrier %s, the others quote, and its booking is made once it is back',
  async (outage) => {
    const buyer = await buyerWithCart();
    const quoteFor = (city) => buyer.call(deliveryRoutes.quoteDelivery, { body: { city } });
    const { quote, price } = await eventually(async () => {
      const quote = await quoteFor('Москва');
      return {
        quote,
        price: quote.options.find(({ method, mode }) => method === 'freight' && mode === 'door')!
          .priceKopecks,
      };
    });
    const delivery = {
      method: 'freight',
      mode: 'door',
      quoteId: quote.id,
      address: DOOR,
      recipient: RECIPIENT,
    };

    carrier.fail(outage);
    const { options, unavailable } = await timed(`carrier ${outage}`, quoteFor(CITIES[outage]));
    expect(unavailable).toContainEqual(
      expect.objectContaining({ method: 'freight', reason: expect.stringMatching(/[а-я]/) }),
    );
    expect(options.map(({ method }) => method)).toContain('pickup');
    await eventually(async () =>
      expect((await quoteFor(CITIES[outage])).options.map(({ method }) => method)).toContain(
        'courier_network',
      ),
    );

    const order = await placeOrder(buyer, { delivery, expectedTotalKopecks: 10_000_00 + price });
    const office = (route, body?) => manager.call(route, { params: order, body }) as Promise<any>;
    await office(officeOrderRoutes.moveOrder, { status: 'confirmed' });
    await office(officeOrderRoutes.recordPayment, {
      id: crypto.randomUUID(),
      amountKopecks: order.totalKopecks,
    });
    const bookings = () =>
      shop.services.carriers.freight.requests.filter((url) => BOOKING_CALLS.freight.test(url)).length;
    const [bookedBefore, contactsBefore] = [bookings(), carrier.contacts()];
    await office(shipmentRoutes.book, {});
    await eventually(() => expect(carrier.contacts()).toBeGreaterThan(contactsBefore));
    expect((await office(shipmentRoutes.getOfficeDelivery)).shipment).toMatchObject({ state: 'booking' });
    carrier.recover();
    await eventually(async () =>
      expect((await office(shipmentRoutes.getOfficeDelivery)).shipment).toMatchObject({ state: 'booked' }),
    );
    expect(bookings()).toBe(bookedBefore + 1);
  },
);

test('with the database down or hanging, health says so, and the same order goes through afterwards', async () => {
  const confirm = await openCheckout(await buyerWithCart());
  database.fail('hanging');
  await isTold('database hanging, health', guest.call(shopRoutes.health), /недоступен/);
  database.fail('down');
  await isTold('database down, health', guest.call(shopRoutes.health), /недоступен/);
  await isTold('database down', confirm('key'), /недоступен.*Повторите/);
  database.recover();
  expect(await eventually(() => confirm('key'))).toMatchObject({ status: 'created' });
  expect(await guest.call(shopRoutes.health)).toEqual({ ok: true });
});

test('connections lost while transactions begin do not use the pool up', async () => {
  const { db, close } = await openPostgres(database.url, 2, { warn: () => undefined } as never);
  const inPair = () =>
    Promise.allSettled(
      [1, 2].map(() => db.transaction((tx) => tx.execute('show idle_in_transaction_session_timeout'))),
    );
  await inPair();
  database.fail('hanging');
  const lost = inPair();
  await new Promise(setImmediate);
  database.fail('down');
  expect(await lost).toMatchObject(Array(2).fill({ status: 'rejected' }));
  database.recover();
  expect(await inPair()).toMatchObject(
    Array(2).fill({ value: { rows: [{ idle_in_transaction_session_timeout: '1min' }] } }),
  );
  await close();
});

test('the log tells of every outage, and holds no personal data, code or token', () => {
  const log = server.output();
  for (const event of [
    'sign-in code not sent',
    'file store failed',
    'DaData failed',
    'carrier failed',
    'database connection lost',
  ])
    expect(log).toContain(event);
  const { SECRET_KEY, S3_SECRET_ACCESS_KEY, DADATA_API_KEY, DELLIN_TOKEN } = shop.settings;
  // Times and process ids are digits that a code could match by chance.
  const words = log.replace(/"(time|pid)":\d+/g, '');
  expect(
    [...secrets, SECRET_KEY, S3_SECRET_ACCESS_KEY, DADATA_API_KEY, DELLIN_TOKEN].filter((secret) =>
      words.includes(secret),
    ),
  ).toEqual([]);
  expect(log).not.toMatch(/@\w+\.example|[а-я]/i);
});

test('a letter that a killed process was sending is sent by another', async () => {
  const buyer = await eventually(buyerWithCart);
  await eventually(async () =>
    expect(await shop.sql('select from documents where sent_at is null')).toEqual([]),
  );
  mail.fail('hanging');
  const contactsBefore = mail.contacts();
  await placeOrder(buyer);
  await eventually(() => expect(mail.contacts()).toBeGreaterThan(contactsBefore));
  await server.stop('SIGKILL');
  await shop.serve();
  await timed(
    'a killed process, until the letter',
    eventually(() => expect(invoicesTo(buyer)).toHaveLength(1)),
  );
});
