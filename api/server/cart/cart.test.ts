import { randomUUID } from 'node:crypto';
import { expect, test } from 'vitest';
import { cartRoutes } from '@/api/contract/cart';
import { addProduct, putInCart } from '@/tests/support/ordering';
import { shopForThisFile } from '@/tests/support/shop-for-file';

const shop = await shopForThisFile();
const [a, b] = [(await addProduct(shop)).id, (await addProduct(shop)).id];

const add = (buyer, lines, id = randomUUID()) => buyer.call(cartRoutes.addLines, { body: { id, lines } });
const quantities = ({ lines }) => lines.map(({ qty }) => qty);

test('known bug 4: a guest’s 3 and the account’s 2 make 5, however often the merge is sent', async () => {
  const [buyer, id] = [await shop.signIn(), randomUUID()];
  await putInCart(buyer, a, 2);
  const merges = await Promise.all([1, 2, 3].map(() => add(buyer, [{ productId: a, qty: 3 }], id)));
  expect(merges.map(quantities)).toEqual([[5], [5], [5]]);
});

test('known bug 4: the sum stops at 999, and a short or withdrawn product stays with its stock shown', async () => {
  const buyer = await shop.signIn();
  const withdrawn = await addProduct(shop, { isWithdrawn: true });
  await putInCart(buyer, a, 998);
  const { lines } = await add(buyer, [
    { productId: a, qty: 5 },
    { productId: withdrawn.id, qty: 1 },
  ]);
  expect(lines.map(({ qty, product }) => [qty, product.stockQty])).toEqual([
    [999, 100],
    [1, 0],
  ]);
});

test('a line changed elsewhere wins, the others apply, and a repeat reports the same conflict', async () => {
  const [buyer, id] = [await shop.signIn(), randomUUID()];
  await putInCart(buyer, a, 7);
  const edits = [
    { productId: a, qty: 2, seenQty: 0 },
    { productId: b, qty: 1, seenQty: 0 },
  ];
  const reply = await add(buyer, edits, id);
  expect([quantities(reply), reply.conflicts]).toEqual([[7, 1], [a]]);
  expect(await add(buyer, edits, id)).toEqual(reply);
});

test('the same change made in both places is no conflict', async () => {
  const reply = await add(await shop.signIn(), [{ productId: a, qty: -2, seenQty: 2 }]);
  expect(reply).toMatchObject({ lines: [], conflicts: [] });
});

test('of two devices that change one line at once, one wins and the other is told', async () => {
  const buyer = await shop.signIn();
  await putInCart(buyer, a, 1);
  const replies = await Promise.all([4, 9].map((qty) => add(buyer, [{ productId: a, qty, seenQty: 1 }])));
  expect(replies.flatMap(({ conflicts }) => conflicts)).toEqual([a]);
  expect(quantities(replies[0])).toEqual(quantities(replies[1]));
});
