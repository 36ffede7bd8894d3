import { accountRoutes } from '@/api/contract/accounts';
import { officeOrderRoutes } from '@/api/contract/office-orders';
import { addProduct, COMPANY, placeOrder, putInCart } from '@/tests/support/ordering';
import { expect, test } from './fixtures';

const tap = (page, name) => page.getByRole('button', { name }).last().click();

test('a denied camera says where to allow it, and leaves the gallery', async ({ page, buyer: _ }) => {
  await page.addInitScript(() => {
    navigator.mediaDevices.getUserMedia = () => Promise.reject(new DOMException('', 'NotAllowedError'));
  });
  await page.goto('/scan/plate');
  await expect(page.getByText(/Разрешите камеру в настройках/)).toBeVisible();
  await expect(page.getByRole('button', { name: 'Из галереи' })).toBeEnabled();
});

test('sign-out leaves nothing of the buyer in the browser', async ({ page, shop, buyer }) => {
  await putInCart(buyer, (await addProduct(shop)).id);
  const { id } = await placeOrder(buyer);
  const stored = () => page.evaluate(() => JSON.stringify(localStorage));
  await page.goto(`/orders/${id}`);
  await expect.poll(stored).toContain(COMPANY.name);
  await page.goto('/profile');
  await tap(page, 'Выйти');
  await expect.poll(stored).not.toMatch(new RegExp(`${COMPANY.name}|${buyer.email}`));
  await page.goto(`/orders/${id}`);
  await expect(page.getByRole('button', { name: 'Войти' })).toBeVisible();
});

test('deleting the account ends its sessions and keeps its invoice for staff', async ({
  page,
  shop,
  buyer,
}) => {
  await putInCart(buyer, (await addProduct(shop)).id);
  const order = await placeOrder(buyer);
  await page.goto('/profile');
  await tap(page, 'Удалить аккаунт');
  await page
    .getByRole('dialog')
    .getByRole('button', { name: /^Удалить/ })
    .click();
  await expect.poll(async () => (await buyer.send(accountRoutes.getAccount)).status).toBe(401);
  const manager = await shop.signInManager();
  expect((await manager.call(officeOrderRoutes.getOrder, { params: order })).documents).toHaveLength(1);
});
