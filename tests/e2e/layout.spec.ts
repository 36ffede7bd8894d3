import { DESKTOP, PHONE } from '@/tests/support/browser';
import { connectChat } from '@/tests/support/chat';
import { expect, test } from './fixtures';
import { shown } from './helpers';

test('the camera’s picture fills the viewfinder', async ({ page, buyer: _signedIn }) => {
  await page.goto('/scan/plate');
  expect(await page.locator('video').boundingBox()).toMatchObject({ x: 0, width: PHONE.viewport.width });
});

test('the office’s product names wrap on a phone', async ({ managerPage }) => {
  await managerPage.setViewportSize(PHONE.viewport);
  await managerPage.goto('/office/products');
  await expect(shown(managerPage, 'Кулачки калёные ступенчатые')).toBeInViewport({ ratio: 1 });
});

test('the consultant’s cards need no sideways scrolling on a desktop', async ({ page, shop, buyer }) => {
  const chat = await connectChat(shop, buyer);
  const { products } = await chat.ask('Нужны сырые кулачки на B-208');
  chat.socket.close();
  await page.setViewportSize(DESKTOP.viewport);
  await page.goto('/chat');
  await expect(shown(page, products.at(-1).sku)).toBeInViewport({ ratio: 1 });
});

test('the website says that it is loading until its script arrives', async ({ page }) => {
  await page.route('**/*.js', (route) => route.abort());
  await page.goto('/');
  await expect(shown(page, 'Загружаем магазин')).toBeVisible();
});
