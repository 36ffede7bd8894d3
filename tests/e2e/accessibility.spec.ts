import { readdirSync } from 'node:fs';
import { favouriteRoutes } from '@/api/contract/favourites';
import { productRoutes } from '@/api/contract/products';
import { toolingRoutes } from '@/api/contract/tooling';
import { connectChat } from '@/tests/support/chat';
import { givePoints } from '@/tests/support/managing';
import { modelId, placeOrder, putInCart } from '@/tests/support/ordering';
import { expect, test } from './fixtures';
import { accessibilityFaults } from './helpers';

/** Every route under app/, so that a new screen is checked without being listed here. */
const SCREENS = readdirSync('app', { recursive: true, encoding: 'utf8' })
  .filter((file) => file.endsWith('.tsx') && !file.endsWith('_layout.tsx'))
  .map((file) => `/${file}`.replace(/\/\(\w+\)|(\/index)?\.tsx$/g, '') || '/')
  .sort();
const isForManager = (screen: string) => /^\/(office|chats)/.test(screen);

/** Gives a buyer something on every screen, and names the addresses of the screens that need one. */
async function fillShop(shop, buyer): Promise<Record<string, string>> {
  const chuckModelId = await modelId(shop, 'Kitagawa B-208');
  const { items } = await buyer.call(productRoutes.listProducts, { query: { chuckModelId, type: 'soft' } });
  const [jaw] = items;
  await putInCart(buyer, jaw.id, 1, { chuckModelId });
  const order = await placeOrder(buyer);
  await putInCart(buyer, jaw.id, 1, { chuckModelId });
  await givePoints(shop, buyer, 500);
  await buyer.call(toolingRoutes.saveChuck, { body: { chuck: { chuckModelId } } });
  await buyer.call(favouriteRoutes.addFavourite, { params: { productId: jaw.id } });
  const chat = await connectChat(shop, buyer);
  await chat.ask('Нужны сырые кулачки на B-208');
  await chat.send('Позовите менеджера');
  chat.socket.close();
  await shop.runJobs();

  const chuck = `chuckModelId=${chuckModelId}`;
  return {
    // A short list: a long one always ends in the next page's spinner.
    '/catalog': `/catalog?type=soft&${chuck}`,
    '/chats/[id]': `/chats/${buyer.id}`,
    '/chuck/jaws': `/chuck/jaws?${chuck}`,
    '/document': `/document?orderId=${order.id}&id=${order.documents[0].id}`,
    '/legal/[kind]': '/legal/offer',
    '/mounting-sheet': `/mounting-sheet?jawId=${jaw.id}&${chuck}`,
    '/office/orders/[id]': `/office/orders/${order.id}`,
    '/office/products/[id]': `/office/products/${jaw.id}`,
    '/office/register/[id]': `/office/register/${chuckModelId}`,
    '/orders/[id]': `/orders/${order.id}`,
    '/products/[id]': `/products/${jaw.id}?${chuck}`,
    '/spares': `/spares?${chuck}&ordered=${jaw.id}`,
  };
}

async function expectAllAccessible(page, screens: string[], addresses: Record<string, string>) {
  test.setTimeout(screens.length * 20_000);
  expect(screens.length).toBeGreaterThan(0);
  for (const screen of screens) {
    const address = addresses[screen] ?? screen;
    expect(address, 'Give this screen an address in fillShop').not.toContain('[');
    await page.goto(address);
    await expect(page.getByRole('heading', { level: 1 }).first(), screen).toBeVisible();
    await expect(page.getByRole('progressbar', { name: 'Загрузка' }), screen).toHaveCount(0);
    expect.soft(await accessibilityFaults(page), screen).toEqual([]);
    await expect(page.getByText(/Не удалось загрузить|Экран не открылся|Нужно войти/), screen).toHaveCount(0);
  }
}

test('axe finds nothing serious on any buyer’s screen, in either theme', async ({ page, shop, buyer }) => {
  const screens = SCREENS.filter((screen) => !isForManager(screen));
  await expectAllAccessible(page, screens, await fillShop(shop, buyer));
});

test('axe finds nothing serious on any manager’s screen, in either theme', async ({ managerPage, shop }) => {
  await expectAllAccessible(
    managerPage,
    SCREENS.filter(isForManager),
    await fillShop(shop, await shop.signIn()),
  );
});
