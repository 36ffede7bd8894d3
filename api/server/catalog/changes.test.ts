import { eq, sql } from 'drizzle-orm';
import { describe, expect, it } from 'vitest';
import { productRoutes } from '@/api/contract/products';
import { POSTGRES_URL } from '@/tests/support/database';
import { addProduct, modelId } from '@/tests/support/ordering';
import { shopForThisFile } from '@/tests/support/shop-for-file';
import { products } from './tables';

const shop = await shopForThisFile();
const { db, guest } = shop;
const B208 = { serration: '1.5x60', slotMm: 14, bolt: 'M12', spacingMm: 25, diameterMm: 200 };

const page = (params, query = {}) => guest.call(productRoutes.getProduct, { params, query });
const edit = ({ id }, values, writer = db) => writer.update(products).set(values).where(eq(products.id, id));
async function isListed({ id }, query = {}) {
  const { items } = await guest.call(productRoutes.listProducts, { query: { ...query, limit: 1000 } });
  return items.some((item) => item.id === id);
}

it.runIf(POSTGRES_URL)('reads every product again after a lost connection, as a restore needs', async () => {
  const product = await addProduct(shop);
  await page(product);
  await db.transaction(async (tx) => {
    await tx.execute(sql`set local session_replication_role = replica`);
    await edit(product, { priceKopecks: 3 }, tx);
  });
  expect((await page(product)).priceKopecks).toBe(product.priceKopecks);
  await db.execute(sql`
    select pg_terminate_backend(pid) from pg_stat_activity
    where datname = current_database() and query ~* '^listen|pg_listening_channels' and pid <> pg_backend_pid()`);
  await expect.poll(async () => (await page(product)).priceKopecks, { timeout: 60_000 }).toBe(3);
});

describe('the catalog in memory, at the very next request', () => {
  it('shows a price written in plain SQL', async () => {
    const product = await addProduct(shop);
    expect((await page(product)).priceKopecks).toBe(product.priceKopecks);
    await db.execute(sql`update products set price_kopecks = 777 where id = ${product.id}`);
    expect((await page(product)).priceKopecks).toBe(777);
  });

  it('drops a jaw from a chuck when its mounting is corrected', async () => {
    const chuck = { chuckModelId: await modelId(shop, 'B-208') };
    const jaw = await addProduct(shop, B208);
    expect(await isListed(jaw, chuck)).toBe(true);
    expect((await page(jaw)).compatibleModels).toContain('Kitagawa B-208');
    await edit(jaw, { spacingMm: 25.4 });
    expect(await isListed(jaw, chuck)).toBe(false);
    expect(await page(jaw, chuck)).toMatchObject({ fit: 'none' });
    expect((await page(jaw)).compatibleModels).not.toContain('Kitagawa B-208');
  });

  it('follows a product that runs out, comes back, is renamed, withdrawn and deleted', async () => {
    const product = await addProduct(shop, { onHand: 1 });
    expect(await isListed(product, { inStock: true })).toBe(true);
    await edit(product, { reserved: 1 });
    expect(await isListed(product, { inStock: true })).toBe(false);
    await edit(product, { onHand: 2 });
    expect(await isListed(product, { inStock: true })).toBe(true);
    expect(await isListed(product, { q: 'особые' })).toBe(false);
    await edit(product, { searchText: 'кулачки особые' });
    expect(await isListed(product, { q: 'особые' })).toBe(true);
    await edit(product, { isWithdrawn: true });
    expect([await isListed(product), (await page(product)).stockQty]).toEqual([false, 0]);
    await db.delete(products).where(eq(products.id, product.id));
    await expect(page(product)).rejects.toMatchObject({ code: 'not_found' });
  });

  it.runIf(POSTGRES_URL)(
    'shows a slow transaction that commits after a later one, and not before',
    async () => {
      const [slow, quick] = [await addProduct(shop), await addProduct(shop)];
      await db.transaction(async (tx) => {
        await edit(slow, { priceKopecks: 1 }, tx);
        await edit(quick, { priceKopecks: 2 });
        expect((await page(quick)).priceKopecks).toBe(2);
        expect((await page(slow)).priceKopecks).toBe(slow.priceKopecks);
      });
      expect((await page(slow)).priceKopecks).toBe(1);
    },
  );
});
