import { once } from 'node:events';
import { connect, createServer } from 'node:net';
import { toolingRoutes } from '@/api/contract/tooling';
import { addProduct, COMPANY, modelId, placeOrder, putInCart } from '@/tests/support/ordering';
import { newEmail } from '@/tests/support/shop';
import { expect, test } from './fixtures';
import { button, cartOf, expectAccessible, field, shown, signInByCode, stored } from './helpers';

const API = '**/api/**';
const ADDITIONS = '**/api/cart/additions';
const openTab = (page, name) => page.getByRole('tab', { name }).click();
const queued = (page) => page.evaluate(() => JSON.parse(localStorage['cart-queue']).state.edits);

/** The shop behind a line that can be cut, so that nothing reaches it, a service worker included. */
async function openLine(shop) {
  const sockets = [];
  const server = createServer((near) => {
    const far = connect(Number(new URL(shop.url).port), '127.0.0.1');
    for (const socket of [near, far]) sockets.push(socket.on('error', () => undefined));
    near.pipe(far).pipe(near);
  }).listen(0, '127.0.0.1');
  await once(server.unref(), 'listening');
  function cut() {
    server.close();
    for (const socket of sockets) socket.destroy();
  }
  return { url: `http://127.0.0.1:${server.address().port}`, cut };
}

async function saveChuck(shop, buyer) {
  await buyer.call(toolingRoutes.saveChuck, {
    body: { chuck: { chuckModelId: await modelId(shop, 'B-208') } },
  });
}

test.describe('with the service worker', () => {
  test.use({ serviceWorkers: 'allow' });

  test('acceptance 12: in airplane mode checkout is off, and orders outlive a restart', async ({
    page,
    context,
    shop,
    buyer,
  }) => {
    const product = await addProduct(shop);
    await putInCart(buyer, product.id);
    const order = await placeOrder(buyer);
    await putInCart(buyer, product.id, 4);
    await saveChuck(shop, buyer);
    const line = await openLine(shop);
    for (const [path, text] of [
      ['/orders', order.number],
      ['/catalog', 'Кулачки сырые'],
      ['/', 'Kitagawa B-208'],
    ]) {
      await page.goto(line.url + path);
      await expect.poll(() => stored(page)).toContain(text);
    }
    await page.waitForFunction(() => navigator.serviceWorker.controller !== null, null, { timeout: 60_000 });
    await openTab(page, 'Корзина');
    await button(page, 'Оформить заказ').click();
    await expect(button(page, 'Подтвердить заказ')).toBeEnabled();

    line.cut();
    await context.setOffline(true);
    await expect(page.getByRole('alert').getByText('Нет связи', { exact: true })).toBeVisible();
    await expect(button(page, 'Подтвердить заказ')).toBeDisabled();

    await page.close();
    const again = await context.newPage();
    await again.goto(`${line.url}/cart`);
    await expect(shown(again, 'Нет связи')).toBeVisible();
    await expect(field(again, `Количество, ${product.sku}`)).toHaveValue('4');
    await expect(button(again, 'Оформить заказ')).toBeDisabled();
    await expectAccessible(again);
    await openTab(again, 'Чат');
    await field(again, 'Сообщение консультанту').fill('Есть ли связь?');
    await expect(button(again, 'Отправить')).toBeDisabled();
    await openTab(again, 'Каталог');
    await expect(shown(again, 'Кулачки сырые')).toBeVisible();
    await again
      .getByRole('link', { name: /Кулачки/ })
      .first()
      .click();
    await expect(shown(again, 'Характеристики')).toBeVisible();
    await again.goto(`${line.url}/orders`);
    await button(again, new RegExp(order.number)).click();
    await expect(shown(again, product.name)).toBeVisible();
    await again.goto(`${line.url}/tooling`);
    await expect(shown(again, 'Kitagawa B-208')).toBeVisible();
    await again.goto(`${line.url}/scan/plate`);
    await expect(button(again, 'Из галереи')).toBeDisabled();
    await again.goto(`${line.url}/scan/barcode`);
    await field(again, 'Код или артикул').fill(product.sku);
    await expect(button(again, 'Добавить')).toBeDisabled();
  });
});

/** With no connection, adds 2 of one product and 1 of another, and restarts. */
async function editOffline(page) {
  await page.goto('/catalog?type=tnut');
  const adders = page.getByRole('button', { name: /^В корзину/ });
  await expect(adders.first()).toBeVisible();
  await expect.poll(() => stored(page)).toContain('subtotalKopecks');
  await page.route(API, (route) => route.abort());
  await page.getByRole('searchbox').fill('нет связи');
  await expect(shown(page, /^Нет связи$/)).toBeVisible();
  await button(page, 'Очистить поиск').click();
  await adders.first().click();
  await button(page, /^Больше/).click();
  await adders.first().click();
  await page.goto('/cart');
  await expect(page.getByText('Сохраним, когда появится связь')).toHaveCount(2);
  const edits = await queued(page);
  return [edits[0], edits.at(-1)].map(({ changes }) => changes[0].product);
}

test('known bug 6: queued edits arrive once each, though the first reply is lost', async ({
  page,
  buyer,
}) => {
  const [a, b] = await editOffline(page);
  await page.route(ADDITIONS, (route) => route.fetch().then(() => route.abort()), { times: 1 });
  await page.unroute(API);
  await expect.poll(() => queued(page)).toEqual([]);
  expect(await cartOf(buyer)).toEqual({ [a.sku]: 2, [b.sku]: 1 });
  await expect(button(page, 'Оформить заказ')).toBeEnabled();
  await expect(button(page, 'Понятно')).toBeHidden();
});

test('known bug 6: the website’s change wins, the buyer is told, and the rest is saved', async ({
  page,
  buyer,
}) => {
  const [a, b] = await editOffline(page);
  await putInCart(buyer, a.id, 7);
  await page.unroute(API);
  await expect(shown(page, `${a.sku} уже изменили на сайте`)).toBeVisible();
  await expect(field(page, `Количество, ${a.sku}`)).toHaveValue('7');
  await expect.poll(() => cartOf(buyer)).toEqual({ [a.sku]: 7, [b.sku]: 1 });
});

test('known bug 4: a guest’s cart is summed in once, and a shortage is flagged', async ({ page, shop }) => {
  const buyer = await shop.signIn();
  const { id, sku } = await addProduct(shop, { onHand: 4 });
  await putInCart(buyer, id, 2);
  await page.goto(`/products/${id}`);
  await field(page, 'Количество').fill('3');
  await button(page, 'В корзину').click();
  await page.route(ADDITIONS, (route) => route.fetch().then(() => route.abort()), { times: 1 });
  await page.goto('/sign-in?next=/cart');
  await signInByCode(page, shop, buyer.email);
  await expect(field(page, `Количество, ${sku}`)).toHaveValue('5');
  await expect(shown(page, 'На складе осталось 4')).toBeVisible();
  expect(await cartOf(buyer)).toEqual({ [sku]: 5 });
});

test('the phone and the website show one cart, and quick taps all count', async ({ page, shop, buyer }) => {
  const { id, sku } = await addProduct(shop);
  await page.goto('/cart');
  await expect(shown(page, 'Корзина пуста')).toBeVisible();
  await openTab(page, 'Главная');
  await putInCart(buyer, id, 2);
  await openTab(page, 'Корзина');
  await button(page, /^Больше/).click({ clickCount: 3 });
  await expect(field(page, `Количество, ${sku}`)).toHaveValue('5');
  await expect.poll(() => cartOf(buyer)).toEqual({ [sku]: 5 });
});

test('known bug 13: nothing of one buyer reaches the next', async ({ page, shop, buyer: first }) => {
  const product = await addProduct(shop);
  await putInCart(first, product.id);
  const order = await placeOrder(first);
  await putInCart(first, product.id);
  await saveChuck(shop, first);
  const traces = new RegExp(
    [order.number, COMPANY.name, first.email, first.id, product.sku, 'Основной патрон', 'isPrimary'].join(
      '|',
    ),
  );
  const sockets = [];
  page.on('websocket', (socket) => sockets.push(socket));

  await page.goto(`/orders/${order.id}`);
  await button(page, 'Открыть счёт').click();
  await expect(page.frameLocator('iframe').getByRole('img', { name: 'Лист 1' })).toBeVisible();
  await expect.poll(() => stored(page)).toContain(COMPANY.name);
  await page.goto('/');
  await expect(shown(page, 'Kitagawa B-208')).toBeVisible();
  await openTab(page, 'Чат');
  await expect.poll(() => sockets.filter((socket) => !socket.isClosed()).length).toBe(1);
  const socket = sockets.at(-1);

  // One edit is in flight, with its reply held back, and another waits behind it.
  let answerLate;
  const late = new Promise((resolve) => (answerLate = resolve));
  await page.route(ADDITIONS, async (route) => {
    const response = await route.fetch();
    await late;
    await route.fulfill({ response });
  });
  await openTab(page, 'Корзина');
  for (const count of [1, 2]) {
    await button(page, /^Больше/).click();
    await expect.poll(() => queued(page)).toHaveLength(count);
  }
  await openTab(page, 'Профиль');
  await button(page, 'Выйти').click();
  await button(page, 'Войти').click();
  const email = newEmail();
  await signInByCode(page, shop, email);
  answerLate();

  await button(page, 'Организации').click();
  await expect(button(page, 'Добавить организацию')).toBeVisible();
  expect(await page.locator('body').textContent()).not.toMatch(traces);
  expect(socket.isClosed()).toBe(true);
  await page.route(API, (route) => route.abort());
  for (const path of ['/orders', '/tooling', '/cart']) {
    await page.goto(path);
    await expect(shown(page, /^Нет связи$/)).toBeVisible();
    expect(await page.locator('body').textContent()).not.toMatch(traces);
  }
  expect(await stored(page)).not.toMatch(traces);
  expect([await cartOf(first), await cartOf(await shop.signIn(email))]).toEqual([{ [product.sku]: 2 }, {}]);
});

test('a reading that takes over 10 s offers a retry, with and without data to show', async ({
  page,
  context,
  shop,
  buyer,
}) => {
  await saveChuck(shop, buyer);
  await page.goto('/tooling');
  await expect.poll(() => stored(page)).toContain('Kitagawa B-208');
  const other = await context.newPage();
  await context.route(/\/api\/(chucks|orders)/, () => undefined);
  await Promise.all([page.reload(), other.goto('/orders')]);
  for (const one of [page, other])
    await expect(shown(one, 'не ответил за 10 секунд')).toBeVisible({ timeout: 30_000 });
  await expect(shown(page, 'Kitagawa B-208')).toBeVisible();
  await context.unrouteAll();
  for (const one of [page, other]) {
    await button(one, 'Повторить').click();
    await expect(shown(one, 'не ответил за 10 секунд')).toBeHidden();
  }
  await expect(shown(other, 'Заказов пока нет')).toBeVisible();
});
