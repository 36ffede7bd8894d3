import { isJaw, productRoutes } from '@/api/contract/products';
import { toolingRoutes } from '@/api/contract/tooling';
import { drawChuckPhoto } from '@/tests/plates/photos';
import { modelId, putInCart } from '@/tests/support/ordering';
import { expect, test } from './fixtures';
import { button, cartOf, expectAccessible, field, shown } from './helpers';

const openTab = (page, name) => page.getByRole('tab', { name }).click();

async function pickPhoto(page, model) {
  const buffer = await drawChuckPhoto({ brand: 'Kitagawa', model });
  const [chooser] = await Promise.all([page.waitForEvent('filechooser'), button(page, 'Из галереи').click()]);
  await chooser.setFiles({ name: 'chuck.jpg', mimeType: 'image/jpeg', buffer });
}

test('acceptance 1: a new account has no chucks, a way to add one, and an empty cart', async ({
  page,
  buyer: _,
}) => {
  await page.goto('/');
  await button(page, /^Моя оснастка/).click();
  await expect(shown(page, 'Патронов пока нет')).toBeVisible();
  await expect(button(page, 'Добавить патрон')).toBeEnabled();
  await button(page, 'Назад').click();
  await openTab(page, 'Корзина');
  await expect(shown(page, 'Корзина пуста')).toBeVisible();
});

test('acceptance 6: the second chuck, made primary, takes the star and stands on Home', async ({
  page,
  buyer,
}) => {
  await page.goto('/scan/plate');
  await pickPhoto(page, 'B-208');
  await button(page, 'Сохранить как мой патрон').click();
  await button(page, 'Сохранён').click();
  await expect(button(page, 'Основной патрон: Kitagawa B-208')).toBeVisible();

  await button(page, 'Добавить патрон').click();
  await button(page, 'Сохранить').click();
  await expect(shown(page, 'Введите модель')).toBeVisible();
  await field(page, 'Модель').fill('в210');
  await button(page, /^Kitagawa B-210/).click();
  await field(page, 'Заметки').fill('Станок 16К20, второй цех');
  await field(page, 'Диаметр, мм').fill('200');
  await pickPhoto(page, 'B-210');
  await expect(button(page, 'Убрать фото')).toBeVisible();
  await button(page, 'Сохранить').click();
  await expect(shown(page, /У Kitagawa B-210 диаметр 250/)).toBeVisible();
  await expectAccessible(page);
  await button(page, 'Назад').click();
  await button(page, 'Остаться').click();
  await field(page, 'Диаметр, мм').fill('254');
  await button(page, 'Сохранить').click();

  await button(page, 'Сделать основным: Kitagawa B-210').click();
  await expect(button(page, 'Основной патрон: Kitagawa B-210')).toBeVisible();
  await expect(button(page, 'Сделать основным: Kitagawa B-208')).toBeVisible();
  await page.goto('/');
  await expect(button(page, 'Заказать подходящие: Kitagawa B-210')).toBeVisible();
  await expect(shown(page, 'Станок 16К20, второй цех')).toBeVisible();
  await expect(page.getByText('Kitagawa B-208')).toHaveCount(0);
  expect((await buyer.call(toolingRoutes.listChucks)).items.filter(({ photoId }) => photoId)).toHaveLength(2);
});

test('Reorder adds a set of each jaw with one Undo, and asks a manager about an unknown chuck', async ({
  page,
  shop,
  buyer,
}) => {
  const chuck = { chuckModelId: await modelId(shop, 'Kitagawa B-206') };
  await buyer.call(toolingRoutes.saveChuck, { body: { chuck } });
  const { items } = await buyer.call(productRoutes.listProducts, { query: { ...chuck, limit: 200 } });
  const [first, ...others] = items.filter((product) => isJaw(product) && product.stockQty > 0);
  await putInCart(buyer, first.id, 2, chuck);

  await page.goto('/');
  await button(page, 'Заказать подходящие: Kitagawa B-206').click();
  await expect
    .poll(() => cartOf(buyer))
    .toEqual({ [first.sku]: 3, ...Object.fromEntries(others.map(({ sku }) => [sku, 1])) });
  await expect(button(page, 'У меня есть')).toBeVisible();
  await button(page, 'Отменить').click();
  await expect.poll(() => cartOf(buyer)).toEqual({ [first.sku]: 2 });

  await page.goto('/tooling');
  await button(page, 'Изменить: Kitagawa B-206').click();
  await field(page, 'Производитель').fill('Станкодеталь');
  await field(page, 'Модель').fill('ПК-7');
  await button(page, 'Сохранить').click();
  await button(page, 'Заказать подходящие: Станкодеталь ПК-7').click();
  await expect(page.getByRole('textbox').last()).toHaveValue(/Станкодеталь ПК-7, Ø160/);
  expect(await cartOf(buyer)).toEqual({ [first.sku]: 2 });
});
