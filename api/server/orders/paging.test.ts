import { sql } from 'drizzle-orm';
import { expect, it } from 'vitest';
import { officeOrderRoutes } from '@/api/contract/office-orders';
import { orderRoutes } from '@/api/contract/orders';
import { addProduct, placeOrder, putInCart } from '@/tests/support/ordering';
import { shopForThisFile } from '@/tests/support/shop-for-file';

const shop = await shopForThisFile();

it('counts a buyer’s orders exactly, and the office’s some way past the page', async () => {
  const [buyer, manager] = [await shop.signIn(), await shop.signInManager()];
  await putInCart(buyer, (await addProduct(shop)).id);
  await placeOrder(buyer);
  await shop.db.execute(sql`
    insert into orders select copy.* from orders, generate_series(1, 299) n, jsonb_populate_record(orders,
      jsonb_build_object('id', gen_random_uuid(), 'number', number + n, 'idempotency_key', n)) copy`);
  async function page(offset: number) {
    const { items, total, exceedsTotal } = await manager.call(officeOrderRoutes.listOrders, {
      query: { limit: 50, offset },
    });
    return [items.length, total, exceedsTotal];
  }

  expect((await buyer.call(orderRoutes.listOrders)).total).toBe(300);
  expect(await page(0)).toEqual([50, 250, true]);
  expect(await page(50)).toEqual([50, 300, false]);
  expect(await page(280)).toEqual([20, 300, false]);
  expect(await page(400)).toEqual([0, 300, false]);
});
