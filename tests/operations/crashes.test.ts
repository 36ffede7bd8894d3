import { randomUUID } from 'node:crypto';
import { setTimeout as sleep } from 'node:timers/promises';
import { expect, test } from 'vitest';
import { cartRoutes } from '@/api/contract/cart';
import { ApiError } from '@/api/contract/errors';
import { orderRoutes, type Order } from '@/api/contract/orders';
import { pointsRoutes } from '@/api/contract/points';
import { settingsRoutes } from '@/api/contract/settings';
import { pointsEntries } from '@/api/server/points/tables';
import { freePort } from '@/scripts/free-port';
import { addProduct, saveCompany } from '@/tests/support/ordering';
import { sum } from '@/utils/money';
import { prepareInstallation } from './support/installation';
import { eventually } from './support/programs';
import { startStorage } from './support/storage';

const BUYERS = 20;
const ORDERS_EACH = 50;
const KILLS = 20;
const ORDERS = BUYERS * ORDERS_EACH;
const ON_HAND = 5000;
const STARTING_POINTS = 10_000;
const GIVE_UP_MS = 120_000;

const shop = await prepareInstallation(await (await startStorage()).createBucket());
const ports = [{ PORT: String(await freePort()) }, { PORT: String(await freePort()) }];
const servers = await Promise.all(ports.map(shop.serve));
// Few products, so that the orders contend for them.
const products = await Promise.all(
  [1234_56, 999_99, 7000_00, 333_33].map((priceKopecks) =>
    addProduct(shop, { priceKopecks, onHand: ON_HAND }),
  ),
);

const acknowledged: Order[] = [];
const seen = { unanswered: 0, unavailable: 0, foundOnRetry: 0 };
let turn = 0;

/** Repeats a call on either process, as a buyer behind a balancer would. Any refusal but a 503 fails the test. */
async function persist(buyer, route, input) {
  const giveUpAt = Date.now() + GIVE_UP_MS;
  for (;;) {
    const triedAt = Date.now();
    try {
      return { reply: await buyer.on(servers[turn++ % 2]).call(route, input), triedAt };
    } catch (error: any) {
      if ((error instanceof ApiError && error.code !== 'unavailable') || triedAt > giveUpAt) throw error;
      if (error instanceof ApiError) seen.unavailable += 1;
      else if (error.cause?.code !== 'ECONNREFUSED') seen.unanswered += 1;
      await sleep(25);
    }
  }
}

async function enrol() {
  const buyer = await shop.signIn(servers[0]!);
  const grant = { userId: buyer.id, orderId: randomUUID(), delta: STARTING_POINTS, createdAt: new Date() };
  await shop.db.insert(pointsEntries).values({ ...grant, reason: 'earn' });
  return { ...buyer, profileId: (await saveCompany(buyer)).id, orders: [] as Order[] };
}

/** How many orders may have been placed so far. Faults raise it, so that each of them meets orders in flight. */
let allowed = 0;
let begun = 0;

async function keepOrdering(buyer, index: number) {
  for (let round = 0; round < ORDERS_EACH; round++) {
    while (begun >= allowed) await sleep(10);
    begun += 1;
    const lines = [0, 1 + (round % 3)].map((step) => ({
      product: products[(index + step) % 4]!,
      qty: 1 + ((round + step) % 3),
    }));
    for (const { product, qty } of lines)
      await persist(buyer, cartRoutes.setLine, { params: { productId: product.id }, body: { qty } });
    const pointsUsed = (round % 4) * 50;
    const expectedTotalKopecks =
      sum(lines.map(({ product, qty }) => product.priceKopecks * qty)) - pointsUsed * 100;
    const { reply, triedAt } = await persist(buyer, orderRoutes.placeOrder, {
      headers: { 'idempotency-key': `order-${round}` },
      body: {
        profileId: buyer.profileId,
        delivery: { method: 'pickup' },
        payment: 'invoice',
        pointsUsed,
        expectedTotalKopecks,
      },
    });
    if (Date.parse(reply.createdAt) < triedAt) seen.foundOnRetry += 1;
    buyer.orders.push(reply);
    acknowledged.push(reply);
  }
}

async function causeFaults() {
  const faults = KILLS + 1;
  for (let fault = 0; fault < faults; fault++) {
    const before = allowed;
    allowed = Math.round((ORDERS * (fault + 1)) / faults);
    while (acknowledged.length < before + (allowed - before) / 3) await sleep(2);
    if (fault === KILLS / 2) {
      await shop.postgres.stop('immediate');
      await shop.postgres.start();
    } else {
      await servers[fault % 2]!.stop('SIGKILL');
      servers[fault % 2] = await shop.serve(ports[fault % 2]);
    }
  }
}

test('1,000 orders outlive 20 killed processes and a crash of PostgreSQL', async () => {
  const manager = await shop.signInManager(servers[0]!);
  const { tradeTerms } = await manager.call(settingsRoutes.getSettings);
  await manager.call(settingsRoutes.saveTradeTerms, {
    body: { ...tradeTerms, maxUnpaidOrders: ORDERS_EACH },
  });
  const buyers = await Promise.all(Array.from({ length: BUYERS }, enrol));

  const startedAt = Date.now();
  await Promise.all([causeFaults(), ...buyers.map(keepOrdering)]);
  const placedAt = Date.now();
  expect(seen.unanswered).toBeGreaterThan(0);

  const byId = (one, other) => one.id.localeCompare(other.id);
  const stored = await shop.sql(`
    select o.id, o.number::text, o.total_kopecks::float8 as total, array_agg((d.invoice->>'totalKopecks')::float8) as invoiced
    from orders o left join documents d on d.order_id = o.id group by o.id`);
  expect(new Set(acknowledged.map(({ id }) => id)).size).toBe(ORDERS);
  expect(stored.sort(byId)).toEqual(
    acknowledged
      .map(({ id, number, totalKopecks: total }) => ({ id, number, total, invoiced: [total] }))
      .sort(byId),
  );
  expect(await shop.sql('select from documents')).toHaveLength(ORDERS);
  expect(await shop.sql('select from cart_lines')).toEqual([]);

  const lines = acknowledged.flatMap((order) => order.lines);
  for (const { id } of products) {
    const reserved = sum(lines.filter(({ productId }) => productId === id).map(({ qty }) => qty));
    expect(await shop.sql('select on_hand, reserved from products where id = $1', [id])).toEqual([
      { on_hand: ON_HAND, reserved },
    ]);
  }
  for (const buyer of buyers) {
    const { balance } = await buyer.call(pointsRoutes.getPoints);
    expect(balance).toBe(STARTING_POINTS - sum(buyer.orders.map(({ pointsUsed }) => pointsUsed)));
  }

  const unsent = () => shop.sql('select count(*)::int from documents where sent_at is null');
  await eventually(async () => expect(await unsent()).toEqual([{ count: 0 }]), 600_000);
  const mailedAt = Date.now();
  let letters = 0;
  async function checkInvoices(buyer) {
    const received = shop.services.mailbox
      .lettersTo(buyer.email)
      .filter(({ attachments }) => attachments.length > 0);
    letters += received.length;
    for (const { number, documents } of buyer.orders) {
      const pdf = await buyer.download(documents[0]!.pdfUrl);
      const copies = received.filter(({ subject }) => subject === documents[0]!.title);
      expect(new Set(copies.map(({ attachments }) => attachments[0]!.content.equals(pdf))), number).toEqual(
        new Set([true]),
      );
    }
  }
  await Promise.all(buyers.map(checkInvoices));
  const seconds = (from, to) => Math.round((to - from) / 1000);
  console.log({
    ...seen,
    mailedTwice: letters - ORDERS,
    secondsOrdering: seconds(startedAt, placedAt),
    secondsMailing: seconds(placedAt, mailedAt),
  });
});
