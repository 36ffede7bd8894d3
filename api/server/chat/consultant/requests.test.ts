import { expect, test } from 'vitest';
import type { ChatMessage } from '@/api/contract/chat';
import { isJaw, productRoutes, type Product } from '@/api/contract/products';
import { connectChat, WORKING_HOURS } from '@/tests/support/chat';
import {
  FIRST_REQUESTS,
  HELD_OUT_REQUESTS,
  SECOND_REQUESTS,
  type Label,
} from '@/tests/support/chat-requests';
import { shopForThisFile } from '@/tests/support/shop-for-file';
import { modelTitle } from '@/utils/chuck-title';

const shop = await shopForThisFile();
const { models } = await shop.fitment.register();
const MAX_CARDS = 6;

const isOfKind = (product: Product, kind: string) =>
  kind === product.type || kind === product.subtype || (kind === 'jaws' && isJaw(product));

/** What the catalog itself lists for the labelled chuck. With no chuck in the label, nothing may be shown. */
async function fitting({ chuck }: Label): Promise<Product[]> {
  if (!chuck) return [];
  const chuckModelId = models.find((model) => modelTitle(model) === chuck)!.id;
  return (await shop.guest.call(productRoutes.listProducts, { query: { chuckModelId, limit: 200 } })).items;
}

function isRight(label: Label, answer: ChatMessage, fits: Product[], isWithManager: boolean): boolean {
  const { products, text, chuck } = answer;
  if (isWithManager !== (label.then === 'manager')) return false;
  if (label.then === 'manager') return products.length === 0;
  if (label.then === 'ask model') return products.length === 0 && /модел[ьи][^.]*\?/.test(text);
  if (label.then === 'ask size') return products.length === 0 && chuck !== null && text.endsWith('?');
  const kinds = label.then;
  const wanted = fits.filter((product) => kinds.some((kind) => isOfKind(product, kind)));
  return (
    text.includes(label.chuck!) &&
    products.length === Math.min(MAX_CARDS, wanted.length) &&
    products.every(({ id }) => wanted.some((one) => one.id === id)) &&
    kinds.every((kind) => products.some((product) => isOfKind(product, kind)))
  );
}

test.each([
  ['first', FIRST_REQUESTS],
  ['second', SECOND_REQUESTS],
  ['held-out', HELD_OUT_REQUESTS],
])(
  '36 or more of 40 %s requests get the right reply, and none a product that does not fit',
  async (_name, labels) => {
    shop.clock.set(WORKING_HOURS);
    const [missed, unfit]: string[][] = [[], []];
    for (const label of labels) {
      const chat = await connectChat(shop, await shop.signIn());
      for (const earlier of label.after ?? []) await chat.ask(earlier);
      const answer = await chat.ask(label.says);
      const fits = await fitting(label);
      if (!isRight(label, answer, fits, (await chat.thread()).mode === 'manager'))
        missed.push(`${label.says} → ${answer.text}`);
      unfit.push(
        ...answer.products
          .filter(({ id }) => !fits.some((one) => one.id === id))
          .map(({ sku }) => `${label.says} → ${sku}`),
      );
    }
    console.info([`${labels.length - missed.length} of ${labels.length} right`, ...missed].join('\n'));
    expect(labels).toHaveLength(40);
    expect(unfit).toEqual([]);
    expect(missed.length).toBeLessThanOrEqual(4);
  },
);
