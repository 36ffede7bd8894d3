import { eq } from 'drizzle-orm';
import { describe, expect, it } from 'vitest';
import { favouriteRoutes } from '@/api/contract/favourites';
import { productRoutes } from '@/api/contract/products';
import { shopForThisFile } from '@/tests/support/shop-for-file';
import { products } from '../catalog/tables';

const shop = await shopForThisFile();
const { id: productId } = (await shop.guest.call(productRoutes.listProducts)).items[0]!;
const params = { productId };
const stockAt = (priceKopecks: number, onHand: number) =>
  shop.db.update(products).set({ priceKopecks, onHand }).where(eq(products.id, productId));

describe('favourites', () => {
  it('flag a lower price and returned stock against the first adding', async () => {
    const buyer = await shop.signIn();
    const list = async () => (await buyer.call(favouriteRoutes.listFavourites)).items;
    await stockAt(5000_00, 0);
    await buyer.call(favouriteRoutes.addFavourite, { params });
    expect(await list()).toMatchObject([{ priceDropped: false, backInStock: false }]);

    await stockAt(4500_00, 3);
    await buyer.call(favouriteRoutes.addFavourite, { params });
    expect(await list()).toMatchObject([
      { priceAtAddKopecks: 5000_00, priceDropped: true, backInStock: true },
    ]);

    await buyer.call(favouriteRoutes.removeFavourite, { params });
    expect(await list()).toEqual([]);
  });

  it('belong to one buyer, and name only real products', async () => {
    const [owner, other] = [await shop.signIn(), await shop.signIn()];
    await owner.call(favouriteRoutes.addFavourite, { params });
    expect((await other.call(favouriteRoutes.listFavourites)).items).toEqual([]);
    await other.call(favouriteRoutes.removeFavourite, { params });
    expect((await owner.call(favouriteRoutes.listFavourites)).items).toHaveLength(1);
    await expect(
      owner.call(favouriteRoutes.addFavourite, { params: { productId: crypto.randomUUID() } }),
    ).rejects.toMatchObject({ code: 'not_found' });
  });
});
