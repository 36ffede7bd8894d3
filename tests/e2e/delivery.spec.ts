import type { Page } from '@playwright/test';
import { orderRoutes } from '@/api/contract/orders';
import { addProduct, putInCart, saveCompany } from '@/tests/support/ordering';
import type { TestShop, TestUser } from '@/tests/support/shop';
import { expect, test } from './fixtures';

const press = (page: Page, name: string | RegExp) => page.getByRole('button', { name, exact: true }).click();
const see = (page: Page, text: string | RegExp) => expect(page.getByText(text).first()).toBeVisible();

async function openCheckout(shop: TestShop, buyer: TestUser, page: Page) {
  await saveCompany(buyer);
  await putInCart(buyer, (await addProduct(shop)).id, 2);
  await page.goto('/checkout');
}

async function chooseCarrier(page: Page, way: string) {
  await page.getByRole('radio', { name: 'Доставка по России' }).click();
  await page.getByRole('searchbox', { name: 'Название' }).fill('екат');
  await press(page, /Екатеринбург.*Свердловская/);
  await page.getByRole('radio', { name: way }).click();
  if (way.endsWith('до двери')) {
    await page.getByLabel('Улица и дом').fill('мира 5');
    await press(page, 'ул Мира, д 5');
  } else {
    await press(page, 'Выбрать пункт');
    await page
      .getByRole('dialog')
      .getByRole('button', { name: /Екатеринбург/ })
      .first()
      .click();
  }
  await page.getByLabel('Получатель', { exact: true }).fill('Кладовщик цеха');
  await page.getByLabel('Телефон получателя').fill('8 (912) 345-67-89');
}

async function confirmAndOpenInOffice(page: Page, office: Page) {
  await press(page, 'Подтвердить заказ');
  const title = await page.getByRole('heading', { name: /Заказ №/ }).innerText();
  await office.goto('/office');
  await office.getByRole('link', { name: title.replace('Заказ ', '') }).click();
}

async function confirmAndPay(office: Page) {
  await press(office, 'Подтвердить');
  await see(office, 'Заказ не оплачен');
  await press(office, 'Записать оплату');
}

for (const [method, way] of [
  ['courier_network', 'СДЭК, до пункта выдачи'],
  ['freight', 'Деловые Линии, до двери'],
  ['post', 'Почта России, до отделения'],
] as const) {
  test(`${way}: from the quote to delivered`, async ({ shop, buyer, page, managerPage: office }) => {
    await openCheckout(shop, buyer, page);
    await chooseCarrier(page, way);
    await see(page, 'Дешевле всех');
    await expect(page.getByRole('radio', { name: way })).toContainText(/₽.*1\sместо, 5\sкг/);
    await confirmAndOpenInOffice(page, office);
    await confirmAndPay(office);
    await office.getByLabel('Брутто, кг').fill('5,1');
    await press(office, 'Оформить у перевозчика');
    const download = office.waitForEvent('download');
    await press(office, 'Ярлыки');
    expect((await download).suggestedFilename()).toMatch(/\.pdf$/);

    const standIn = shop.services.carriers[method];
    const { trackingNo } = standIn.shipments.at(-1)!;
    for (const [stage, prompt, step] of [
      ['in_transit', 'Груз у перевозчика', 'Отметить отгрузку'],
      ['delivered', 'Груз вручён', 'Отметить получение'],
    ] as const) {
      standIn.move(trackingNo, stage);
      await press(office, 'Обновить статус');
      await shop.runJobs();
      await see(office, prompt);
      await press(office, step);
    }
    await see(office, /^Получен$/);
    await page.reload();
    for (const text of [trackingNo, 'Вручено получателю', /^Получен$/]) await see(page, text);

    await putInCart(buyer, (await addProduct(shop)).id);
    await page.goto('/checkout');
    await expect(page.getByRole('radio', { name: way })).toBeChecked();
    await expect(page.getByRole('button', { name: 'Подтвердить заказ' })).toBeEnabled();
  });
}

test('self-pickup: from checkout to the code at the warehouse', async ({
  shop,
  buyer,
  page,
  managerPage: office,
}) => {
  await openCheckout(shop, buyer, page);
  await expect(page.getByRole('radio', { name: 'Самовывоз' })).toBeChecked();
  await confirmAndOpenInOffice(page, office);
  await confirmAndPay(office);
  await see(office, 'Проверить код');
  await expect(async () => {
    await page.reload();
    await expect(page.getByText('доверенность')).toBeVisible({ timeout: 3000 });
  }).toPass();
  await office.getByLabel('Код получения').fill(await page.getByText(/^\d{3} \d{3}$/).innerText());
  await press(office, 'Проверить код');
  await see(office, 'Код верный');
  await press(office, 'Отметить отгрузку');
  await press(office, 'Отметить получение');
  await see(office, /^Получен$/);

  await page.goto('/office');
  await see(page, 'только для менеджеров');
});

test('a carrier that is down is priced by the manager, and tracked by a typed number', async ({
  shop,
  buyer,
  page,
  managerPage: office,
}) => {
  await openCheckout(shop, buyer, page);
  // Another cart than the other tests', whose prices are cached.
  await putInCart(buyer, (await addProduct(shop)).id);
  await page.reload();
  shop.services.carriers.freight.fail({ kind: 'reply', status: 500 });
  await chooseCarrier(page, 'Деловые Линии, до двери');
  await see(page, 'К оплате, без доставки');
  await confirmAndOpenInOffice(page, office);
  shop.services.carriers.freight.recover();
  await see(page, 'Счёт готовится');
  await office.getByLabel('Стоимость доставки, ₽').fill('1 250,50');
  await press(office, 'Указать стоимость');
  await confirmAndPay(office);
  await see(office, /31\s250,50/);
  await office.getByLabel('Трек-номер').fill('2700123456789');
  await press(office, 'Сохранить номер');
  await see(office, 'Трек-номер 2700123456789');
});

test('a manager edits the warehouse and the boxes', async ({ shop, managerPage: office }) => {
  await office.goto('/office/delivery');
  await office.getByLabel('Часы работы').fill('Пн–Пт 8:00–17:00');
  await press(office, 'Сохранить склад');
  await see(office, 'Склад сохранён');
  await office.getByLabel('Выдерживает, кг').last().fill('85,5');
  await press(office, 'Сохранить коробки');
  await see(office, 'Коробки сохранены');
  const { warehouse, boxes } = await shop.delivery.settings.get();
  expect([warehouse?.hours, boxes.at(-1)?.maxLoadG]).toEqual(['Пн–Пт 8:00–17:00', 85_500]);
});

test('a manager grants deferred payment, and edits the shop’s settings', async ({
  shop,
  buyer,
  managerPage: office,
}) => {
  await office.goto('/office');
  await office.getByRole('link', { name: 'Настройки' }).click();
  await office.getByLabel('Почта, с которой входит покупатель').fill(buyer.email);
  await office.getByLabel('Дней отсрочки').fill('14');
  await office.getByLabel('Рабочие выходные').fill('30.02.2028');
  await press(office, 'Сохранить: производственный календарь');
  await see(office, 'Пишите даты так');
  await office.getByLabel('Рабочие выходные').fill('20.02.2027, 26.2.28');
  for (const form of [
    'отсрочка платежа',
    'условия продажи',
    'производственный календарь',
    'реквизиты продавца',
  ]) {
    await press(office, `Сохранить: ${form}`);
    await see(office, `Сохранено: ${form}`);
  }
  expect(await buyer.call(orderRoutes.getCheckoutTerms)).toEqual({ deferralDays: 14 });
  expect((await shop.platform.settings.calendar.get()).workingWeekends).toEqual(['2027-02-20', '2028-02-26']);
});
