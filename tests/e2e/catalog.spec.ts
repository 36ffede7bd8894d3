import type { Page } from '@playwright/test';
import { expect, test } from './fixtures';
import { expectAccessible } from './helpers';

const button = (page: Page, name: string | RegExp) => page.getByRole('button', { name, exact: true });

async function chooseChuck(page: Page, opener: string) {
  await button(page, opener).click();
  await page.getByRole('searchbox', { name: 'Марка или модель патрона' }).fill('в208');
  await button(page, /^Kitagawa B-208/).click();
}

test('a guest searches, filters, resets, and takes a jaw’s kit and its mounting sheet', async ({ page }) => {
  await page.goto('/');
  const search = page.getByRole('searchbox', { name: 'Поиск по каталогу' });
  await search.fill('каленые');
  await expectAccessible(page);
  await search.press('Enter');
  await expect(page.getByRole('link', { name: /Кулачки калёные/ }).first()).toBeVisible();
  await expect(page.getByRole('link', { name: /Кулачки сырые/ })).toHaveCount(0);

  await search.fill('абракадабра');
  await button(page, 'Сбросить фильтры').click();
  await expect(search).toHaveValue('');

  await button(page, 'Фильтры').click();
  const filters = page.getByRole('dialog');
  await filters.getByRole('checkbox', { name: /^Высокие H80/ }).click();
  await expect(filters.getByRole('checkbox', { name: /^Калёные/ })).toHaveCount(0);
  const eightInch = filters.getByRole('checkbox', { name: /^8″/ });
  const count = /(\d+)$/.exec(await eightInch.innerText())![1];
  await eightInch.click();
  await button(page, new RegExp(`^Показать ${count}\\sтовар`)).click();
  await expectAccessible(page);

  await page.getByRole('link', { name: /S80-200-01/ }).click();
  await chooseChuck(page, 'Проверить и подобрать крепёж');
  await expect(page.getByText('Совместимость с этим патроном подтверждена.')).toBeVisible();
  await button(page, 'Комплект в корзину').click();
  await expect(page.getByText('Добавлено в корзину')).toBeVisible();
  await expectAccessible(page);

  await button(page, 'Монтажный лист').click();
  await expect(page.getByRole('img', { name: /^Разрез/ })).toBeVisible();
  await expect(page.getByText(/паспортные обороты патрона не действуют/)).toBeVisible();
  const download = page.waitForEvent('download');
  await button(page, 'Скачать PDF').click();
  expect(await (await download).failure()).toBeNull();

  await page.goto('/cart');
  for (const name of [/^Кулачки сырые высокие H80/, /^Сухари/, /^Винты M12/]) {
    await expect(page.getByText(name).first()).toBeVisible();
  }
});

test('screws have their own filters and size table, and narrow to a chuck', async ({ page }) => {
  await page.goto('/');
  await page.getByRole('link', { name: 'Винты' }).click();
  await page.getByRole('checkbox', { name: 'Таблица размеров' }).click();
  await expect(page.getByText('Головка')).toBeVisible();

  await button(page, 'Фильтры').click();
  const filters = page.getByRole('dialog');
  await filters.getByRole('checkbox', { name: /^M10/ }).click();
  await button(page, /^Показать/).click();
  await expect(page.getByRole('link', { name: /Винты M8/ })).toHaveCount(0);
  await expect(page.getByRole('link', { name: /Винты M10/ }).first()).toBeVisible();

  await page.getByRole('checkbox', { name: 'M10', exact: true }).click();
  await chooseChuck(page, 'Подходит к моему патрону');
  await expect(page.getByRole('link', { name: /Винты M12×30/ })).toBeVisible();
  await expect(page.getByRole('link', { name: /Винты M(?!12)/ })).toHaveCount(0);
});

test('a heart keeps a product among the favourites until it is taken off', async ({
  page,
  buyer: _buyer,
}) => {
  await page.goto('/catalog?q=SB-200-01');
  await button(page, 'В избранное: SB-200-01').click();
  await button(page, 'Не нужно').click();
  await expect(button(page, 'Убрать из избранного: SB-200-01')).toBeVisible();

  await page.getByRole('tab', { name: 'Профиль' }).click();
  await button(page, 'Избранное').click();
  await button(page, 'Убрать из избранного: SB-200-01').click();
  await expect(page.getByText('В избранном пусто')).toBeVisible();
});

test('the catalog pages on, and is still there after a restart with no server', async ({ page }) => {
  await page.goto('/catalog');
  const first = page.getByRole('link', { name: /SB-200-01/ });
  await first.hover();
  const nextPage = page.waitForResponse(/offset=24/);
  await page.mouse.wheel(0, 5000);
  expect((await nextPage).ok()).toBe(true);
  await page.waitForFunction(() => localStorage.getItem('queries')?.includes('SB-200-01'));

  await page.route('**/api/**', (route) => route.abort());
  await page.reload();
  await expect(page.getByText('Нет связи', { exact: true })).toBeVisible();
  await expect(first).toBeVisible();

  await page.unrouteAll();
  await expect(page.getByText('Нет связи', { exact: true })).toBeHidden();
});
