import { cartRoutes } from '@/api/contract/cart';
import { modelId } from '@/tests/support/ordering';
import { expect, test } from './fixtures';

const tap = (page, name) => page.getByRole('button', { name }).first().click();
const skusOf = async (buyer) =>
  (await buyer.call(cartRoutes.getCart)).lines.map(({ product }) => product.sku.slice(0, 2));

test('the cart offers the missing fasteners, and adds them only when asked', async ({
  page,
  shop,
  buyer,
}) => {
  await page.goto(`/chuck/jaws?chuckModelId=${await modelId(shop, 'B-208')}`);
  await tap(page, /^В корзину/);
  await tap(page, /^Перейти в корзину/);
  await expect(page.getByText(/к кулачкам не хватает/)).toBeVisible();
  expect(await skusOf(buyer)).toEqual(['SB']);
  await tap(page, /^Добавить$/);
  await expect(page.getByText(/к кулачкам не хватает/)).toHaveCount(0);
  await expect.poll(() => skusOf(buyer)).toEqual(['SB', 'TN', 'SC']);
});

test('a saved chuck gives just the screws for its tall jaws', async ({ page, shop, buyer }) => {
  await page.goto(`/chuck/jaws?chuckModelId=${await modelId(shop, 'B-208')}`);
  await tap(page, 'Сохранить как мой патрон');
  await tap(page, 'Сохранён');
  await tap(page, 'Запасной крепёж');
  await page.getByRole('radio', { name: /H80/ }).click();
  await tap(page, /^В корзину: Винты M12×40/);
  await expect.poll(() => skusOf(buyer)).toEqual(['SC']);
});
