import { AxeBuilder } from '@axe-core/playwright';
import { cartRoutes } from '@/api/contract/cart';
import { chatRoutes } from '@/api/contract/chat';
import { drawChuckPhoto } from '@/tests/plates/photos';
import { expect, test } from './fixtures';

const button = (page, name) => page.getByRole('button', { name, exact: typeof name === 'string' });
const field = (page) => page.getByRole('textbox', { name: /^Сообщение/ });
const said = (page, text) => page.getByRole('log').getByText(text);

async function choosePhoto(page, opener: string, model: string) {
  const buffer = await drawChuckPhoto({ brand: 'Kitagawa', model });
  const [chooser] = await Promise.all([page.waitForEvent('filechooser'), button(page, opener).click()]);
  await chooser.setFiles({ name: 'chuck.jpg', mimeType: 'image/jpeg', buffer });
}

test('the consultant asks for the chuck, reads it from a photo, and its card goes into the cart', async ({
  page,
  context,
  buyer,
}) => {
  await page.goto('/chat');
  await field(page).fill('нужны калёные кулачки');
  await button(page, 'Отправить').click();
  await expect(said(page, 'Какая модель патрона?')).toBeVisible();

  await choosePhoto(page, 'Приложить фото', 'B-208');
  await expect(page.getByText('Фото приложено')).toBeVisible();
  await button(page, 'Отправить').click();
  await expect(said(page, 'Вот что подходит для Kitagawa B-208')).toBeVisible({ timeout: 60_000 });
  await page
    .getByRole('log')
    .getByRole('button', { name: /^В корзину/ })
    .click();
  await expect
    .poll(async () => (await buyer.call(cartRoutes.getCart)).lines)
    .toMatchObject([{ product: { type: 'hardened', fit: 'confirmed' } }]);
  await button(page, 'Сухари').click();
  await expect(said(page, /^Сухари \(Т-гайки\) M12 для Kitagawa B-208/)).toBeVisible();
  expect((await new AxeBuilder({ page }).withTags(['wcag2a', 'wcag2aa']).analyze()).violations).toEqual([]);

  await field(page).fill('а винты?');
  await context.setOffline(true);
  await expect(button(page, 'Отправить')).toBeDisabled();
  await context.setOffline(false);
  await expect(button(page, 'Отправить')).toBeEnabled();
  await field(page).press('Enter');
  await expect(said(page, 'Длина винта зависит от кулачка')).toBeVisible();

  const closed = page.waitForEvent('websocket').then((socket) => socket.waitForEvent('close'));
  await page.reload();
  await expect(said(page, 'Длина винта зависит от кулачка')).toBeVisible();
  await expect(button(page, 'Приложить фото')).toBeEnabled();
  await page.getByRole('tab', { name: 'Профиль' }).click();
  await button(page, 'Выйти').click();
  await closed;
  await page.getByRole('tab', { name: 'Чат' }).click();
  await expect(page.getByText('Переписка с консультантом и менеджером хранится в аккаунте.')).toBeVisible();
});

test('a question from a scan carries its photo to a manager, who answers in working hours', async ({
  page,
  shop,
  buyer,
  managerPage,
}) => {
  // The next Sunday noon, so that the sessions of the shared shop stay valid.
  const sunday = new Date();
  sunday.setUTCDate(sunday.getUTCDate() + 7 - sunday.getUTCDay());
  shop.clock.set(new Date(sunday.setUTCHours(9)));
  try {
    await page.goto('/scan/plate');
    await choosePhoto(page, /галере/i, 'B-209');
    await button(page, 'Спросить менеджера').click({ timeout: 60_000 });
    await expect(page.getByRole('textbox', { name: 'Сообщение менеджеру' })).toHaveValue(/Патрон: .*B-209/);
    await button(page, 'Отправить').click();
    await expect(page.getByText('Менеджер ответит в рабочее время')).toBeVisible();

    await managerPage.goto('/office/chats');
    await button(managerPage, new RegExp(buyer.email)).click();
    await expect(managerPage.getByRole('img', { name: 'Фото в чате' })).toHaveJSProperty(
      'naturalWidth',
      1600,
    );
    await button(managerPage, 'Завершить').click();
    await button(managerPage, 'Завершить диалог').click();
    await expect(said(page, 'Диалог с менеджером завершён')).toBeVisible();
    await expect(page.getByText('Менеджер ответит в рабочее время')).toBeHidden();
    expect(await buyer.call(chatRoutes.getThread, { params: { id: buyer.id } })).toMatchObject({
      mode: 'ai',
      state: 'closed',
    });
  } finally {
    shop.clock.set(new Date());
  }
});
