import { eq } from 'drizzle-orm';
import { afterEach, describe, expect, test } from 'vitest';
import { accountRoutes } from '@/api/contract/accounts';
import { companyRoutes } from '@/api/contract/companies';
import { officeOrderRoutes as office } from '@/api/contract/office-orders';
import { orderRoutes } from '@/api/contract/orders';
import { productRoutes } from '@/api/contract/products';
import { settingsRoutes } from '@/api/contract/settings';
import { balanceOf, commandsOf, givePoints } from '@/tests/support/managing';
import {
  addProduct,
  COMPANY,
  modelId,
  placeOrder,
  putInCart,
  readInvoice,
  stockOf,
} from '@/tests/support/ordering';
import { shopForThisFile } from '@/tests/support/shop-for-file';
import { DAY_MS } from '@/utils/moscow-time';
import { products } from '../catalog/tables';
import { plateScans } from '../plates/tables';

const shop = await shopForThisFile();
const manager = await shop.signInManager();
const { move, pay } = commandsOf(manager);
const { mailbox } = shop.services;

afterEach(() => shop.clock.set(new Date()));

async function ordered({ qty = 1, points = 0, deferral = 0, ...choices } = {}) {
  const [buyer, jaw] = [await shop.signIn(), await addProduct(shop, { onHand: 10 })];
  if (points) await givePoints(shop, buyer, points);
  if (deferral) await manager.call(office.grantDeferral, { body: { email: buyer.email, days: deferral } });
  await putInCart(buyer, jaw.id, qty);
  const order = await placeOrder(buyer, {
    pointsUsed: points,
    ...(deferral && { payment: 'deferred' }),
    ...choices,
  });
  return { buyer, jaw, order };
}
const amend = (order, lines) => manager.call(office.amendOrder, { params: order, body: { lines } });
const reread = (order) => manager.call(office.getOrder, { params: order });
const numbersFound = async (query) =>
  (await manager.call(office.listOrders, { query: { limit: 1000, ...query } })).items.map(
    ({ number }) => number,
  );

describe('changing an order', () => {
  test('moves its stock, caps its points, keeps its prices and replaces its invoice', async () => {
    const { buyer, jaw, order } = await ordered({ qty: 3, points: 9000 });
    await shop.runJobs();
    await shop.db.update(products).set({ priceKopecks: 99_000_00 }).where(eq(products.id, jaw.id));
    const added = await addProduct(shop, { priceKopecks: 333_33 });
    const changed = await amend(order, [
      { productId: jaw.id, qty: 1 },
      { productId: added.id, qty: 2 },
    ]);

    expect(changed).toMatchObject({ subtotalKopecks: 10_666_66, pointsUsed: 3199, totalKopecks: 7467_66 });
    expect([(await stockOf(shop, jaw.id)).reserved, (await stockOf(shop, added.id)).reserved]).toEqual([
      1, 2,
    ]);
    expect(await balanceOf(buyer)).toBe(9000 - 3199);
    expect(changed.documents).toMatchObject([{ title: expect.stringContaining(`№ ${order.number}-2 `) }]);
    await shop.runJobs();
    const [letter, first] = mailbox.lettersTo(buyer.email);
    expect(letter.text).toContain('заменяет прежний');
    expect((await readInvoice(letter.attachments[0].content)).qr).toContain('Sum=746766|');
    expect((await readInvoice(first.attachments[0].content)).qr).toContain('Sum=2100000|');
    const { items } = await manager.call(settingsRoutes.listChanges, {
      query: { subject: `order:${order.id}` },
    });
    expect(items[1]).toMatchObject({
      manager: manager.email,
      about: `Заказ № ${order.number}`,
      summary: expect.stringContaining('Заказ изменён'),
    });
  });

  test('changes nothing when the stock is short or a payment has come', async () => {
    const { jaw, order } = await ordered({ qty: 4 });
    await expect(amend(order, [{ productId: jaw.id, qty: 11 }])).rejects.toThrow('осталось 10');
    expect(await stockOf(shop, jaw.id)).toEqual({ onHand: 10, reserved: 4 });
    await pay(order, 100);
    await expect(amend(order, [{ productId: jaw.id, qty: 1 }])).rejects.toThrow('уже есть оплата');
    expect((await reread(order)).documents).toMatchObject([{ id: order.documents[0].id }]);
  });

  test('refuses a jaw that does not fit, and shows the scan and sizes of one that is not sure', async () => {
    const { buyer, jaw, order } = await ordered();
    await move(order, 'confirmed');
    const chuck = { chuckModelId: await modelId(shop, 'Samchully HS-08') };
    await expect(amend(order, [{ productId: jaw.id, qty: 1, chuck }])).rejects.toThrow(
      'не подходит к патрону',
    );

    const reading = {
      ...chuck,
      brand: 'Samchully',
      model: 'HS-08',
      diameterMm: 200,
      confidence: 0.9,
      candidates: [],
      text: [],
      advice: null,
    };
    const scan = { ...chuck, userId: buyer.id, photoId: crypto.randomUUID(), reading, createdAt: new Date() };
    await shop.db.insert(plateScans).values(scan);
    const [fitting] = (await shop.guest.call(productRoutes.listProducts, { query: chuck })).items;
    const held = await amend(order, [{ productId: fitting.id, qty: 1, chuck }]);
    expect(held).toMatchObject({ status: 'created', task: 'fit', documents: [], payBy: null });
    expect((await manager.call(office.reviewOrder, { params: order })).fits).toMatchObject([
      {
        sku: fitting.sku,
        chuck: { slotMm: 14 },
        product: { slotMm: 14 },
        measured: [],
        scan: { photoId: scan.photoId },
      },
    ]);

    const settled = await manager.call(office.settleOrder, { params: order, body: { fitChecked: true } });
    expect(settled.documents[0].title).toContain(`${order.number}-2`);
    const more = await amend(order, [{ productId: fitting.id, qty: 2, chuck }]);
    expect(more.documents[0].title).toContain(`${order.number}-3`);
  });
});

test('a request to cancel holds the shipping until a manager answers', async () => {
  const { buyer, order } = await ordered();
  const ask = (who) => who.call(orderRoutes.requestCancellation, { params: order });
  await move(order, 'confirmed');
  await pay(order);
  await expect(ask(await shop.signIn())).rejects.toMatchObject({ code: 'not_found' });
  expect(await ask(buyer)).toMatchObject({ status: 'confirmed', isCancelRequested: true });
  expect((await reread(order)).task).toBe('cancel_request');
  await expect(move(order, 'shipped')).rejects.toThrow('просит отменить');
  await manager.call(office.declineCancellation, { params: order });
  await move(order, 'shipped');
  await expect(ask(buyer)).rejects.toMatchObject({ code: 'conflict' });
});

test('part payments add up, and a cancelled order waits until all is refunded', async () => {
  const { order } = await ordered();
  expect((await pay(order, 4000_00)).paid).toBe(false);
  expect((await pay(order, 6000_00)).paid).toBe(true);
  expect((await move(order, 'cancelled')).task).toBe('refund');
  await expect(pay(order, -10_000_01)).rejects.toMatchObject({ code: 'conflict' });
  expect(await pay(order, -10_000_00)).toMatchObject({ paidKopecks: 0, task: null });
});

test('an overdue debt stands out, and suspends the deferral until it is paid', async () => {
  const { buyer, order } = await ordered({ deferral: 14 });
  for (const status of ['confirmed', 'shipped', 'delivered']) await move(order, status);
  expect(await numbersFound({ overdue: true })).not.toContain(order.number);
  shop.clock.advance(16 * DAY_MS);
  await shop.runScheduled();
  expect((await reread(order)).task).toBe('overdue');
  expect(await numbersFound({ overdue: true, waiting: true })).toContain(order.number);
  expect(await buyer.call(orderRoutes.getCheckoutTerms)).toEqual({ deferralDays: null });
  expect(await pay(order)).toMatchObject({ task: null, pointsEarned: 100 });
  expect(await buyer.call(orderRoutes.getCheckoutTerms)).toEqual({ deferralDays: 14 });
});

test('an order is found by its number, invoice, company, INN or e-mail', async () => {
  const buyer = await shop.signIn();
  const body = { ...COMPANY, inn: '7736050003', name: 'АО «Тяжёлые СТАНКИ»', docEmail: buyer.email };
  const profile = await buyer.call(companyRoutes.createProfile, { body });
  await putInCart(buyer, (await addProduct(shop)).id);
  const { number } = await placeOrder(buyer, { profileId: profile.id });
  for (const q of [number, `№ ${number}-2`, 'станки тяжелые', '7736050003', buyer.email.toUpperCase()]) {
    expect(await numbersFound({ q }), q).toEqual([number]);
  }
  expect(await numbersFound({ q: '%станки(', status: 'shipped' })).toEqual([]);
});

describe('closing documents', () => {
  const PDF = Buffer.from('%PDF-1.4\nУПД\n%%EOF\n');
  const attach = (order, kind, file = PDF) =>
    manager.call(office.attachDocument, { params: { id: order.id, kind }, file });

  test('reach the profile’s present address and the buyer’s order, and a second replaces the first', async () => {
    const { buyer, order } = await ordered();
    await expect(attach(order, 'upd')).rejects.toMatchObject({ code: 'conflict' });
    await move(order, 'confirmed');
    await expect(attach(order, 'upd', PDF.subarray(0, 12))).rejects.toMatchObject({
      code: 'unsupported_format',
    });
    const [profile] = (await buyer.call(companyRoutes.listProfiles)).items;
    const docEmail = `accounts-${buyer.email}`;
    await buyer.call(companyRoutes.updateProfile, { params: profile, body: { ...profile, docEmail } });
    const corrected = Buffer.concat([PDF, PDF]);
    for (const [kind, file] of [
      ['upd', PDF],
      ['delivery_note', PDF],
      ['upd', corrected],
    ] as const) {
      await attach(order, kind, file);
      await shop.runJobs();
    }

    const { documents } = await buyer.call(orderRoutes.getOrder, { params: order });
    expect(documents.map(({ kind }) => kind)).toEqual(['invoice', 'delivery_note', 'upd']);
    expect(await buyer.download(documents[2].pdfUrl)).toEqual(corrected);
    expect(mailbox.lettersTo(docEmail)).toHaveLength(3);
    expect(mailbox.lettersTo(docEmail)[0].attachments).toEqual([
      { filename: `УПД к заказу № ${order.number}.pdf`, content: corrected },
    ]);
  });

  test('show a letter that failed, until a retry delivers it', async () => {
    const { buyer, order } = await ordered({ deferral: 5 });
    for (const status of ['confirmed', 'shipped']) await move(order, status);
    await shop.runJobs();
    mailbox.behaviour = 'refuse';
    await attach(order, 'vat_invoice');
    await shop.runJobs();
    expect(await reread(order)).toMatchObject({
      task: 'mail',
      documents: [{ mail: 'sent' }, { mail: 'retrying' }],
    });
    expect(await numbersFound({ waiting: true })).toContain(order.number);

    mailbox.behaviour = 'work';
    await expect.poll(async () => (await reread(order)).documents[1].mail, { timeout: 50_000 }).toBe('sent');
    expect(await numbersFound({ waiting: true })).not.toContain(order.number);
    await manager.call(office.resendDocument, { params: order, body: { documentId: order.documents[0].id } });
    await shop.runJobs();
    expect(mailbox.lettersTo(buyer.email).map(({ subject }) => subject.split(' ')[0])).toEqual([
      'Счёт',
      'Счёт-фактура',
      'Счёт',
    ]);
  });
});

test('the journal names the buyer who got a deferral, until their account is erased', async () => {
  const buyer = await shop.signIn();
  await manager.call(office.grantDeferral, { body: { email: buyer.email, days: 14 } });
  const latest = async () => (await manager.call(settingsRoutes.listChanges)).items[0];
  expect(await latest()).toMatchObject({ about: buyer.email, summary: 'Отсрочка платежа, дней: 14' });
  await buyer.call(accountRoutes.eraseAccount);
  expect(await latest()).toMatchObject({ about: null, summary: 'Отсрочка платежа, дней: 14' });
});
