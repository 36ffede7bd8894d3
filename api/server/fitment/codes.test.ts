import { expect, test } from 'vitest';
import { codeRoutes } from '@/api/contract/codes';
import { productRoutes } from '@/api/contract/products';
import { addProduct } from '@/tests/support/ordering';
import { shopForThisFile } from '@/tests/support/shop-for-file';

const shop = await shopForThisFile();
const find = (code: string) =>
  shop.guest.call(codeRoutes.findByCode, { query: { code } }).then(
    ({ id }) => id,
    (error) => error.code,
  );

test.each([
  ['036000291452', '036000291452'],
  ['012345678905', '0012345678905'],
])('known bug 12: %s is found with and without its zero when stored as %s', async (upc, stored) => {
  const { id } = await addProduct(shop, { barcodes: [stored] });
  expect(await Promise.all([upc, `0${upc}`, `]d20100${upc}21X7`].map(find))).toEqual([id, id, id]);
});

test('known bug 12: the accounting codes 00123 and 123 stay apart', async () => {
  const [padded, bare] = [
    await addProduct(shop, { barcodes: ['00123'] }),
    await addProduct(shop, { barcodes: ['123'] }),
  ];
  expect(await Promise.all(['00123', '123', '0123'].map(find))).toEqual([padded.id, bare.id, 'not_found']);
});

test('an article is found in any case and alphabet, with or without spaces', async () => {
  const { id } = await addProduct(shop, { sku: 'Кж 208–bм' });
  expect(await Promise.all(['кж208-вm', 'KЖ 208-BM', ']C0KЖ208-BM'].map(find))).toEqual([id, id, id]);
});

test('a barcode outranks an article, and look-alike articles are never guessed between', async () => {
  const [labelled] = [await addProduct(shop, { barcodes: ['777'] }), await addProduct(shop, { sku: '777' })];
  const [latin] = [await addProduct(shop, { sku: 'AB-1' }), await addProduct(shop, { sku: 'АВ-1' })];
  expect(await Promise.all(['777', 'AB-1', 'ab-1'].map(find))).toEqual([labelled.id, latin.id, 'conflict']);
});

test('a withdrawn product, an empty code and an overlong one are refused', async () => {
  const { sku } = await addProduct(shop, { isWithdrawn: true });
  expect(await Promise.all([sku, ' ', '7'.repeat(501)].map(find))).toEqual([
    'not_found',
    'invalid_input',
    'invalid_input',
  ]);
});

test.each([
  ['кулачок', 'кулачки'],
  ['калёные', 'каленые'],
  ['в208', 'B-208'],
])('a search for «%s» finds what «%s» does', async (typed, written) => {
  const search = (q: string) => shop.guest.call(productRoutes.listProducts, { query: { q } });
  const found = await search(typed);
  expect(found.total).toBeGreaterThan(0);
  expect(found).toEqual(await search(written));
});
