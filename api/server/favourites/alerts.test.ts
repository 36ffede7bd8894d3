import { eq } from 'drizzle-orm';
import { describe, expect, it } from 'vitest';
import { favouriteRoutes } from '@/api/contract/favourites';
import { notificationRoutes } from '@/api/contract/notifications';
import { priceListRoutes } from '@/api/contract/price-lists';
import { productRoutes } from '@/api/contract/products';
import { shopForThisFile } from '@/tests/support/shop-for-file';
import { products } from '../catalog/tables';

const shop = await shopForThisFile();
const unused = (await shop.guest.call(productRoutes.listProducts)).items;

/** A buyer with one favourite at 5,000 ₽, added at noon on 11 January. */
async function watch({ onHand = 5, optsIn = true } = {}) {
  shop.clock.set('2027-01-11T12:00+03:00');
  const [buyer, { id, sku }] = [await shop.signIn(), unused.pop()!];
  const change = (values) => shop.db.update(products).set(values).where(eq(products.id, id));
  await change({ priceKopecks: 5000_00, onHand });
  await buyer.call(favouriteRoutes.addFavourite, { params: { productId: id } });
  await buyer.call(notificationRoutes.saveNotificationPrefs, {
    body: { priceDrop: optsIn, backInStock: optsIn },
  });

  /** Changes the product at this Moscow time in January, and gives the alerts so far, oldest first. */
  async function at(time: string, values?: object) {
    shop.clock.set(`2027-01-${time.replace(' ', 'T')}+03:00`);
    if (values) await change(values);
    await shop.runScheduled();
    const { items } = await buyer.call(notificationRoutes.listNotifications);
    return items.map(({ title }) => title.replace(/\s/g, ' ').replace(/ вместо.*/, '')).reverse();
  }
  return { buyer, id, sku, at };
}

const cheaper = (thousands: string) => `Цена снизилась: ${thousands} 000 ₽`;

describe('a lower price', () => {
  it('is told once a day, and only below both the first price and the last alert', async () => {
    const { at } = await watch();
    expect(await at('11 12:30', { priceKopecks: 6000_00 })).toEqual([]);
    expect(await at('11 12:40', { priceKopecks: 5000_00 })).toEqual([]);
    expect(await at('11 13:00', { priceKopecks: 4000_00 })).toEqual([cheaper('4')]);
    expect(await at('11 15:00', { priceKopecks: 3000_00 })).toEqual([cheaper('4')]);
    expect(await at('12 09:00')).toEqual([cheaper('4'), cheaper('3')]);
    expect(await at('13 12:00', { priceKopecks: 3500_00 })).toHaveLength(2);
    expect(await at('14 12:00', { priceKopecks: 3000_00 })).toHaveLength(2);
  });

  it('waits for the morning, goes out with the morning’s price, and counts for that day', async () => {
    const { at } = await watch();
    expect(await at('11 21:00', { priceKopecks: 4000_00 })).toEqual([]);
    expect(await at('12 08:58', { priceKopecks: 3000_00 })).toEqual([]);
    expect(await at('12 09:00')).toEqual([cheaper('3')]);
    expect(await at('12 10:00', { priceKopecks: 2000_00 })).toEqual([cheaper('3')]);
  });

  it('is dropped if the price is back by morning, which spoils no later alert', async () => {
    const { at } = await watch();
    await at('11 21:00', { priceKopecks: 3000_00 });
    expect(await at('12 09:00', { priceKopecks: 5000_00 })).toEqual([]);
    expect(await at('12 10:00', { priceKopecks: 4000_00 })).toEqual([cheaper('4')]);
  });

  it('is dropped if the product is no longer a favourite, or no longer sold', async () => {
    const unloved = await watch();
    await unloved.at('11 21:00', { priceKopecks: 3000_00 });
    await unloved.buyer.call(favouriteRoutes.removeFavourite, { params: { productId: unloved.id } });
    expect(await unloved.at('12 09:00')).toEqual([]);

    const withdrawn = await watch();
    await withdrawn.at('11 21:00', { priceKopecks: 3000_00 });
    expect(await withdrawn.at('12 09:00', { isWithdrawn: true })).toEqual([]);
  });
});

describe('returned stock', () => {
  it('is told when it rises from nothing, as after a cancelled order, and flags the favourite', async () => {
    const { buyer, at } = await watch();
    expect(await at('11 12:10', { onHand: 9 })).toEqual([]);
    expect(await at('11 12:20', { reserved: 9 })).toEqual([]);
    expect(await at('11 12:30', { reserved: 0 })).toEqual(['Снова в наличии']);
    expect(await at('11 12:40', { onHand: 20 })).toHaveLength(1);
    expect((await buyer.call(favouriteRoutes.listFavourites)).items).toMatchObject([{ backInStock: true }]);
  });

  it('is dropped if it has sold out again by morning', async () => {
    const { at } = await watch({ onHand: 0 });
    await at('11 22:00', { onHand: 2 });
    expect(await at('12 09:00', { onHand: 0 })).toEqual([]);
  });
});

it('tells of both when they come in a price list', async () => {
  const { sku, at } = await watch({ onHand: 0 });
  const file = Buffer.from(`Артикул;Цена;Остаток\n${sku};4000;7`);
  await (await shop.signInManager()).call(priceListRoutes.importPriceList, { file, query: { apply: true } });
  expect((await at('11 12:01')).sort()).toEqual(['Снова в наличии', cheaper('4')]);
});

it('tells nothing to a buyer who has not opted in', async () => {
  const { at } = await watch({ onHand: 0, optsIn: false });
  expect(await at('11 13:00', { priceKopecks: 4000_00, onHand: 3 })).toEqual([]);
});
