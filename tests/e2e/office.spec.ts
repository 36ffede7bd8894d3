import type { Page } from '@playwright/test';
import { officeOrderRoutes } from '@/api/contract/office-orders';
import { productRoutes } from '@/api/contract/products';
import { commandsOf, givePoints } from '@/tests/support/managing';
import { addProduct, modelId, placeOrder, putInCart, saveCompany } from '@/tests/support/ordering';
import { cellsOf, inWindows1251, workbookOf } from '@/tests/support/spreadsheets';
import { expect, test } from './fixtures';

const press = (page: Page, name: string | RegExp) =>
  page
    .getByRole('button', { name, exact: typeof name === 'string' })
    .last()
    .click();
const see = (page: Page, text: string | RegExp) =>
  expect(page.getByText(text).filter({ visible: true }).first()).toBeVisible();
const type = (page: Page, name: string, text: string) =>
  page.getByRole('textbox', { name, exact: true }).fill(text);

async function upload(page: Page, button: string, name: string, buffer: Buffer) {
  const [chooser] = await Promise.all([page.waitForEvent('filechooser'), press(page, button)]);
  await chooser.setFiles({ name, buffer, mimeType: 'application/octet-stream' });
}

async function confirmPayAndDeliver(office: Page) {
  for (const step of ['Подтвердить', 'Записать оплату', 'Отметить отгрузку', 'Отметить получение'])
    await press(office, step);
  await see(office, /^Получен$/);
}

test('acceptance 8', async ({ shop, buyer, page }) => {
  await givePoints(shop, buyer, 5000);
  await putInCart(buyer, (await addProduct(shop, { priceKopecks: 10_000_00 })).id);
  await page.goto('/cart');
  const slider = page.getByRole('slider', { name: 'Баллы' });
  await expect(slider).toHaveAttribute('aria-valuemax', '3000');
  await slider.scrollIntoViewIfNeeded();
  const { x, y, width, height } = (await slider.boundingBox())!;
  await page.mouse.move(x + 10, y + height / 2);
  await page.mouse.down();
  await page.mouse.move(x + width + 10, y + height / 2, { steps: 5 });
  await page.mouse.up();
  await expect(page.getByLabel('Списать баллов')).toHaveValue('3000');
  await type(page, 'Списать баллов', '4000');
  await expect(page.getByLabel('Списать баллов')).toHaveValue('3000');
  await see(page, /^7\s000\s₽$/);
});

test('acceptance 9', async ({ shop, buyer, page, managerPage: office }) => {
  await putInCart(buyer, (await addProduct(shop, { priceKopecks: 100_000_00 })).id);
  await commandsOf(await shop.signInManager()).pay(await placeOrder(buyer));
  await page.goto('/profile');
  await see(page, /^0\sбаллов, уровень «Постоянный»/);

  await putInCart(buyer, (await addProduct(shop, { priceKopecks: 20_000_00 })).id);
  await office.goto(`/office/orders/${(await placeOrder(buyer)).id}`);
  await confirmPayAndDeliver(office);
  await page.goto('/');
  await see(page, /600\sбаллов/);
  await page.goto('/points');
  await see(page, /^\+600\sбаллов/);
});

test('acceptance 10', async ({ shop, buyer, page, managerPage: office }) => {
  await saveCompany(buyer);
  await putInCart(buyer, (await addProduct(shop)).id);
  await page.goto('/checkout');
  const ways = page.getByRole('radiogroup', { name: 'Оплата' }).getByRole('radio');
  await expect(ways).toHaveText([/По счёту/]);

  await office.goto('/office/settings');
  await type(office, 'Почта, с которой входит покупатель', buyer.email);
  await type(office, 'Дней отсрочки (0 — отменить)', '14');
  await press(office, 'Сохранить: отсрочка платежа');
  await see(office, '14 дн.');
  await page.reload();
  await expect(ways).toHaveText([/По счёту/, /С отсрочкой/]);
});

test('a product from a price list is ordered, delivered, paid and credited', async ({
  buyer,
  page,
  managerPage: office,
}) => {
  await office.goto('/office');
  await office.getByRole('link', { name: 'Прайс-лист' }).click();
  const [download] = await Promise.all([office.waitForEvent('download'), press(office, 'Выгрузить каталог')]);
  const exported = Buffer.concat(await (await download.createReadStream()).toArray());
  const [header, first] = cellsOf(exported).map((row) => Array.from(row, (cell) => cell?.v));
  await upload(
    office,
    'Выбрать файл',
    'прайс.xlsx',
    workbookOf([header, ['СВ-77', 'Кулачки из прайса', 9000, 1, undefined, ...first.slice(5)]]),
  );
  await see(office, 'СВ-77. Новый товар');
  await press(office, 'Применить изменения');
  await see(office, 'Прайс-лист применён');

  const from1C = (price: string) =>
    inWindows1251(`Остатки на складе\r\n\r\nАртикул;Цена;Остаток\r\nсв-77;${price};8\r\nИтого;;8`);
  await upload(office, 'Выбрать файл', 'остатки.csv', from1C('по запросу'));
  await see(office, 'Строка 4');
  await expect(office.getByRole('button', { name: 'Применить изменения' })).toHaveCount(0);
  await upload(office, 'Выбрать файл', 'остатки.csv', from1C('12 345,50'));
  await see(office, /Цена: 9\s000,00 → 12\s345,50; Остаток: 1 → 8/);
  await press(office, 'Применить изменения');
  await see(office, 'Прайс-лист применён');

  await saveCompany(buyer);
  await page.goto('/catalog?q=СВ-77');
  await press(page, /^В корзину/);
  await see(page, 'Добавлено в корзину');
  await page.goto('/cart');
  await press(page, 'Оформить заказ');
  await press(page, 'Подтвердить заказ');
  await see(page, 'Открыть счёт');

  await office.getByRole('link', { name: 'Заказы' }).click();
  await office.getByRole('searchbox', { name: 'Поиск заказа' }).fill(buyer.email);
  await office.getByRole('link', { name: /12\s345,50/ }).click();
  await confirmPayAndDeliver(office);
  await upload(office, 'Загрузить PDF: УПД', 'упд.pdf', Buffer.from('%PDF-1.4\n%%EOF'));
  await see(office, /^УПД к заказу/);

  await page.reload();
  for (const text of [/^Получен$/, /^УПД к заказу/, 'Начислено баллов', /^123$/]) await see(page, text);
  await press(page, 'Повторить заказ');
  await expect(page).toHaveURL(/\/cart/);
  await see(page, 'Кулачки из прайса');
});

test('a manager compares a fit, changes the order, and cancels it at the buyer’s request', async ({
  shop,
  buyer,
  page,
  managerPage: office,
}) => {
  const chuck = { chuckModelId: await modelId(shop, 'Samchully HS-08') };
  const [jaw, other] = (await shop.guest.call(productRoutes.listProducts, { query: chuck })).items;
  await putInCart(buyer, jaw.id, 1, chuck);
  const order = await placeOrder(buyer);
  await office.goto(`/office/orders/${order.id}`);
  await expect(office.getByRole('row', { name: /Ширина паза/ })).toHaveText(/14\sмм14\sмм/);
  await press(office, 'Размеры сверены');
  await see(office, `Счёт на оплату № ${order.number} `);

  await press(office, 'Изменить заказ');
  await press(office, `Убрать: ${jaw.name}`);
  await office.getByRole('searchbox', { name: 'Найти товар' }).fill(other.sku);
  await press(office, new RegExp(other.sku));
  await press(office, 'Сохранить и заменить счёт');
  await press(office, 'Размеры сверены');
  await see(office, `Счёт на оплату № ${order.number}-2 `);

  await page.goto(`/orders/${order.id}`);
  await see(page, other.name);
  await press(page, 'Отменить заказ');
  await press(page, 'Попросить отменить');
  await see(page, 'Вы попросили отменить заказ');
  await expect(office.getByRole('button', { name: 'Оставить заказ в силе' })).toBeVisible();
  await press(office, 'Отменить заказ');
  await office.getByRole('dialog').getByRole('button', { name: 'Отменить заказ' }).click();
  await see(office, /^Отменён$/);
  const manager = await shop.signInManager();
  expect(await manager.call(officeOrderRoutes.getOrder, { params: order })).toMatchObject({
    status: 'cancelled',
    task: null,
  });
});

test('the model’s page spells a brand as people read it, before and after a save', async ({
  managerPage: office,
}) => {
  await office.goto('/office/register/new?brand=GOST&model=7100-0905');
  const brand = office.getByRole('textbox', { name: 'Марка' });
  await expect(brand).toHaveValue('ГОСТ');
  await type(office, 'Марка', 'гост');
  await type(office, 'Типоразмер, мм', '250');
  await press(office, 'Сохранить');
  await see(office, 'ГОСТ 7100-0905. Новая модель');
  await expect(brand).toHaveValue('ГОСТ');
});

test('a manager adds a chuck and a jaw for it, and a buyer finds them', async ({
  page,
  managerPage: office,
}) => {
  await office.goto('/office/register');
  await press(office, 'Добавить модель');
  const mounting = { Резьба: 'м12', 'Между отверстиями, мм': '27,5' };
  const model = {
    ...mounting,
    Марка: 'Уралпатрон',
    Модель: 'УП-230',
    'Типоразмер, мм': '230',
    'Ширина паза, мм': '15',
    'Число кулачков': '3',
  };
  for (const [name, text] of Object.entries(model)) await type(office, name, text);
  await office.getByRole('checkbox', { name: /Размеры подтверждены/ }).click();
  await press(office, 'Сохранить');
  await see(office, 'заполните все размеры крепления');
  await office.getByRole('checkbox', { name: '1,5×60°' }).click();
  await press(office, 'Сохранить');
  await see(office, 'Уралпатрон УП-230. Новая модель');

  await office.goto('/office/products');
  await press(office, 'Добавить товар');
  const jaw = {
    ...mounting,
    Артикул: 'УП-К1',
    Наименование: 'Кулачки уральские',
    'Цена с НДС, ₽': '5 400,50',
    Остаток: '4',
    'Масса комплекта, г': '2500',
    'Паз или шип, мм': '14',
  };
  for (const [name, text] of Object.entries(jaw)) await type(office, name, text);
  await office.getByRole('searchbox', { name: /Подходит к патронам/ }).fill('уп 230');
  await office.getByRole('checkbox', { name: 'Уралпатрон УП-230' }).click();
  await press(office, 'Сохранить');
  await see(office, /Ширина паза: у патрона 15\sмм, у кулачков 14\sмм/);
  await type(office, 'Паз или шип, мм', '15');
  await press(office, 'Сохранить');
  await see(office, 'УП-К1. Новый товар');
  await type(office, 'Остаток', '6');
  await press(office, 'Сохранить');
  await see(office, 'УП-К1. Остаток: 4 → 6');

  await page.goto('/catalog?q=УП-230');
  for (const text of ['Кулачки уральские', /5\s400,50/]) await see(page, text);
});
