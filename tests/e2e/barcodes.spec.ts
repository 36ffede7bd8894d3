import bwip from 'bwip-js/node';
import sharp from 'sharp';
import { addProduct, putInCart } from '@/tests/support/ordering';
import { putBeforeCamera, WITH_CAMERA } from './camera';
import { expect, test } from './fixtures';
import { button, cartOf, expectAccessible, field, shown } from './helpers';

test.use(WITH_CAMERA);

async function showLabel(bcid: string, text: string) {
  const code = await bwip.toBuffer({ bcid, text, scale: 3, padding: 12, backgroundcolor: 'FFFFFF' });
  const box = sharp({ create: { width: 800, height: 600, channels: 3, background: '#B99A6B' } });
  await putBeforeCamera(
    await box
      .composite([{ input: code }])
      .png()
      .toBuffer(),
  );
}

/** Covers the lens for a while, as when the box is taken away and brought back. */
function takeAway(page, ms: number) {
  return page.locator('video').evaluate(async (video, wait) => {
    const [track] = video.srcObject.getVideoTracks();
    track.enabled = false;
    await new Promise((resolve) => setTimeout(resolve, wait));
    track.enabled = true;
  }, ms);
}

test('acceptance 4: one barcode shown three times in multi mode makes a line of 3', async ({
  page,
  shop,
  buyer,
}) => {
  const { sku } = await addProduct(shop, { barcodes: ['4600000000015'] });
  await showLabel('ean13', '4600000000015');
  // The reader is held back until the mode is chosen, since the box is in view from the first frame.
  let release;
  const chosen = new Promise((resolve) => (release = resolve));
  await page.route('**/zxing_reader.wasm', (route) => chosen.then(() => route.continue()));
  await page.goto('/');
  await button(page, 'Сканировать штрихкод').click();
  await page.getByRole('switch', { name: 'Несколько товаров подряд' }).click();
  release();

  const count = field(page, `Отсканировано, ${sku}`);
  await expect(count).toHaveValue('1');
  await expectAccessible(page);
  await page.waitForTimeout(2000);
  await expect(count).toHaveValue('1');
  for (const expected of ['2', '3']) {
    await takeAway(page, 2500);
    await expect(count).toHaveValue(expected);
  }
  await button(page, 'Готово').click();
  await expect(field(page, `Количество, ${sku}`)).toHaveValue('3');
  await expect.poll(() => cartOf(buyer)).toEqual({ [sku]: 3 });
});

test('acceptance 5: an unknown barcode says "not found" once, and leaves the cart alone', async ({
  page,
  shop,
  buyer,
}) => {
  const { id, sku } = await addProduct(shop);
  await putInCart(buyer, id, 2);
  await showLabel('ean13', '469999999999');
  const lookUps = [];
  page.on('request', (request) => request.url().includes('by-code') && lookUps.push(request.url()));
  await page.goto('/scan/barcode');

  await expect(shown(page, 'Не найдено')).toBeVisible();
  // Known bug 11: the code is still in view when its toast has gone.
  await expect(shown(page, 'Не найдено')).toBeHidden();
  expect(lookUps).toHaveLength(1);
  expect(await cartOf(buyer)).toEqual({ [sku]: 2 });
});

test('single mode adds one of each kind of code, and opens the cart', async ({ page, shop, buyer }) => {
  const labels = [
    ['upca', '036000291452', '0036000291452'],
    ['code128', '00-00001234', '00-00001234'],
    ['qrcode', 'УТ-00005678', 'УТ-00005678'],
    ['gs1datamatrix', '(01)04600000000022(10)L7(21)A1b2', '4600000000022'],
  ];
  const expected = {};
  await page.goto('/');
  for (const [symbology, text, inCatalog] of labels) {
    const { sku } = await addProduct(shop, { barcodes: [inCatalog] });
    expected[sku] = 1;
    await showLabel(symbology, text);
    await page.getByRole('tab', { name: 'Главная' }).click();
    await button(page, 'Сканировать штрихкод').click();
    await expect(field(page, `Количество, ${sku}`), symbology).toHaveValue('1');
  }
  await expect.poll(() => cartOf(buyer)).toEqual(expected);
});

test('with the camera denied a code is typed, and one that got no answer is sent again', async ({
  page,
  shop,
  buyer,
}) => {
  const { sku } = await addProduct(shop);
  await page.addInitScript(() => {
    navigator.mediaDevices.getUserMedia = () => Promise.reject(new DOMException('', 'NotAllowedError'));
  });
  await page.route('**/api/product-by-code*', (route) => route.abort(), { times: 1 });
  await page.goto('/scan/barcode');
  await expect(shown(page, 'Нет доступа к камере')).toBeVisible();
  await field(page, 'Код или артикул').fill(sku.toLowerCase());
  await button(page, 'Добавить').click();
  await button(page, 'Повторить').click();
  await expect.poll(() => cartOf(buyer)).toEqual({ [sku]: 1 });
});
