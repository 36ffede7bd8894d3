import { expect, it } from 'vitest';
import { officeCatalogRoutes } from '@/api/contract/office-catalog';
import { priceListRoutes } from '@/api/contract/price-lists';
import { productRoutes } from '@/api/contract/products';
import { products } from '@/api/server/catalog/tables';
import { addProduct, modelId, placeOrder, putInCart, stockOf } from '@/tests/support/ordering';
import { shopForThisFile } from '@/tests/support/shop-for-file';
import { cellsOf } from '@/tests/support/spreadsheets';

const shop = await shopForThisFile();

async function importList(file: string | Buffer, apply = true) {
  const manager = await shop.signInManager();
  return manager.call(priceListRoutes.importPriceList, { file: Buffer.from(file), query: { apply } });
}

const shown = (id: string) => shop.guest.call(productRoutes.getProduct, { params: { id } });

it('previews a short list, and then changes only prices and stock', async () => {
  const [one, other] = [await addProduct(shop, { sku: 'KC-1' }), await addProduct(shop, { sku: 'KC-2' })];
  const file =
    'Артикул;Номенклатура;Цена;Остаток\nКулачки сырые;;;7\nкс-1;Из 1С;1 234,50;7\nKC-2;Из 1С;10 000;\nЧУЖ-1;Масло;5;5';
  expect(await importList(file, false)).toMatchObject({
    rows: [
      { sku: 'кс-1', priceKopecks: 1234_50, stockQty: 7 },
      { sku: 'KC-2', priceKopecks: 10_000_00, stockQty: 0 },
      { sku: 'ЧУЖ-1', priceKopecks: 5_00, stockQty: 5 },
    ],
    errors: [],
    skipped: [{ row: 5, message: 'Артикула ЧУЖ-1 нет в каталоге' }],
    changes: [{ row: 3 }, { row: 4, message: 'KC-2. Остаток: 100 → 0' }],
    columns: { read: ['Артикул', 'Цена', 'Остаток'], ignored: ['Номенклатура'] },
    isApplied: false,
  });
  expect(await shown(one.id)).toMatchObject({ priceKopecks: 10_000_00 });

  expect(await importList(file)).toMatchObject({ changed: 2, created: 0, isApplied: true });
  expect(await shown(one.id)).toMatchObject({
    sku: 'KC-1',
    name: one.name,
    priceKopecks: 1234_50,
    stockQty: 7,
  });
  expect(await shown(other.id)).toMatchObject({ stockQty: 0 });
});

it('applies nothing while any row is bad, and names each', async () => {
  const good = await addProduct(shop, { sku: 'GOOD-1' });
  await addProduct(shop, { sku: '00077', barcodes: ['4600000000015'] });
  for (const sku of ['BAD-1', 'BAD-2', 'BAD-3']) await addProduct(shop, { sku });
  const rows = [
    'GOOD-1;5;1;',
    'good-1;6;1;',
    '77;5;1;',
    'BAD-1;;1;',
    'BAD-2;5;1,5;',
    'BAD-3;5;1;4600000000015',
  ];
  const { errors, isApplied } = await importList(['Артикул;Цена;Остаток;Штрихкод', ...rows].join('\n'));
  expect(errors).toEqual([
    { row: 3, message: 'Артикул good-1 уже был в строке 2. Оставьте одну строку' },
    { row: 4, message: expect.stringContaining('убрал нули в начале: в каталоге есть 00077') },
    { row: 5, message: 'Цена. Заполните это поле' },
    { row: 6, message: expect.stringContaining('Остаток. Нужно целое число') },
    { row: 7, message: 'Штрихкоды. Код 4600000000015 есть и у товара 00077' },
  ]);
  expect(isApplied).toBe(false);
  expect(await shown(good.id)).toMatchObject({ priceKopecks: 10_000_00 });
});

it('does not free what open orders hold', async () => {
  const [{ id, sku }, buyer] = [await addProduct(shop, { onHand: 10 }), await shop.signIn()];
  await putInCart(buyer, id, 4);
  await placeOrder(buyer);
  await importList(`Артикул;Остаток\n${sku};9`);
  expect(await stockOf(shop, id)).toEqual({ onHand: 9, reserved: 4 });
  expect(await shown(id)).toMatchObject({ stockQty: 5, priceKopecks: 10_000_00 });
});

it('creates products from the full list, and refuses a chuck that they cannot fit', async () => {
  const header =
    'Артикул;Наименование;Тип товара;Материал;Цена;Остаток;Штук в комплекте;Масса комплекта, г;Типоразмер патрона, мм;Зубчатка;Паз или шип, мм;Резьба;Между отверстиями, мм;Подходит к патронам';
  const row = 'NEW-1;Кулачки новые;сырые;Сталь;4 500;3;3;2 400;200;1,5х60;14;м12;25';
  expect((await importList(`${header}\n${row};kitagawa b206`)).errors).toEqual([
    { row: 2, message: expect.stringContaining('Не подходит к Kitagawa B-206') },
  ]);
  expect(await importList(`${header}\n${row};В-208`)).toMatchObject({
    errors: [],
    created: 1,
    isApplied: true,
  });
  const query = { q: 'NEW-1', chuckModelId: await modelId(shop, 'B-208') };
  expect((await shop.guest.call(productRoutes.listProducts, { query })).items).toMatchObject([
    { sku: 'NEW-1', fit: 'confirmed', stockQty: 3, mounting: { serration: '1.5x60', bolt: 'M12' } },
  ]);
});

it('imports its own export unchanged, with text that never becomes a formula', async () => {
  const manager = await shop.signInManager();
  const names = ['=HYPERLINK("a";"b")', '+7 <b>&amp; "кулачки"; 8″', '@_x0041_'];
  for (const [at, name] of names.entries()) {
    const basics = {
      type: 'soft',
      material: 'steel',
      priceKopecks: 1999_99,
      weightG: 1000,
      piecesPerSet: 3,
    } as const;
    const listedModelIds = [await modelId(shop, 'B-208'), await modelId(shop, 'HS-08')];
    const odd = {
      barcodes: [`00${at}`, `УТ-0000123${at}`],
      spacingMm: at ? null : 25,
      lengthMm: 15.875,
      isWithdrawn: at === 1,
    };
    const sku = ['=1+1', '000450', 'Итого-5'][at];
    await manager.call(officeCatalogRoutes.addProduct, {
      body: { ...basics, ...odd, name, sku, listedModelIds },
    });
  }
  const exported = await shop.guest.download((await manager.call(priceListRoutes.linkExport)).url);
  const cells = cellsOf(exported).flat();
  expect(cells.filter(({ f }) => f)).toEqual([]);
  expect(cells.filter(({ v }) => names.includes(v as string)).map(({ t }) => t)).toEqual(['s', 's', 's']);

  const report = await importList(exported);
  expect(report).toMatchObject({
    errors: [],
    skipped: [],
    changes: [],
    unmentioned: 0,
    columns: { ignored: [] },
  });
  expect(report.rows).toHaveLength(await shop.db.$count(products));
  await expect(shop.guest.call(priceListRoutes.getExport)).rejects.toMatchObject({ code: 'not_found' });
});

it('refuses a file over 20 MB or 100,000 rows', async () => {
  await expect(importList(Buffer.alloc(20 * 1024 * 1024 + 1, 'a'))).rejects.toMatchObject({
    code: 'too_large',
  });
  await expect(importList(`Артикул;Цена\n${'A;1\n'.repeat(100_001)}`)).rejects.toThrow(
    /больше 100\s000 строк/,
  );
});
