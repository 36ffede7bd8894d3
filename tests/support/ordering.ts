import { randomUUID } from 'node:crypto';
import { eq } from 'drizzle-orm';
import jsQR from 'jsqr';
import { extractImages, extractText, getDocumentProxy } from 'unpdf';
import { cartRoutes } from '@/api/contract/cart';
import { chuckRoutes } from '@/api/contract/chucks';
import { companyRoutes } from '@/api/contract/companies';
import { orderRoutes } from '@/api/contract/orders';
import { products } from '@/api/server/catalog/tables';
import type { TestShop, TestUser } from './shop';

export const COMPANY = {
  inn: '7707083893',
  kpp: '773601001',
  ogrn: '1027700132195',
  name: 'ООО «Точная механика»',
  legalAddress: '620078, г. Екатеринбург, ул. Заводская, д. 12',
};

export async function saveCompany(buyer: TestUser) {
  return buyer.call(companyRoutes.createProfile, { body: { ...COMPANY, docEmail: buyer.email } });
}

/** A product that no other test touches. */
export async function addProduct(shop: TestShop, values = {}) {
  const sku = `T-${randomUUID().slice(0, 8)}`;
  const basics = { type: 'soft', material: 'steel', weightG: 2400, piecesPerSet: 3, searchText: '' } as const;
  const [row] = await shop.db
    .insert(products)
    .values({ ...basics, sku, name: `Кулачки ${sku}`, priceKopecks: 10_000_00, onHand: 100, ...values })
    .returning();
  return row;
}

export async function stockOf(shop: TestShop, id: string) {
  const [{ onHand, reserved }] = await shop.db.select().from(products).where(eq(products.id, id));
  return { onHand, reserved };
}

export async function modelId(shop: TestShop, name: string) {
  return (await shop.guest.call(chuckRoutes.listChuckModels, { query: { q: name } })).items[0].id;
}

export function putInCart(buyer: TestUser, productId: string, qty = 1, chuck?: object) {
  return buyer.call(cartRoutes.setLine, { params: { productId }, body: { qty, chuck } });
}

/** Reads the cart now, and gives the function that confirms it, as a checkout screen would. */
export async function openCheckout(buyer: TestUser, choices: any = {}) {
  const [profile, cart] = await Promise.all([saveCompany(buyer), buyer.call(cartRoutes.getCart)]);
  const expectedTotalKopecks = cart.subtotalKopecks - (choices.pointsUsed ?? 0) * 100;
  const body = {
    profileId: profile.id,
    delivery: { method: 'pickup' },
    payment: 'invoice',
    expectedTotalKopecks,
    ...choices,
  };
  return (key: string = randomUUID()) =>
    buyer.call(orderRoutes.placeOrder, { headers: { 'idempotency-key': key }, body });
}

export async function placeOrder(buyer: TestUser, choices?: object) {
  return (await openCheckout(buyer, choices))();
}

// pdf.js needs this to read a page's images, and Node 20 lacks it.
// eslint-disable-next-line no-extend-native
ArrayBuffer.prototype.transferToFixedLength ??= function (length) {
  const copy = new Uint8Array(length);
  copy.set(new Uint8Array(this).subarray(0, length));
  return copy.buffer;
};

/** A PDF's text, with every kind of space as one plain space, and the QR on its first page. */
export async function readInvoice(bytes: Buffer) {
  const pdf = await getDocumentProxy(new Uint8Array(bytes));
  const { text } = await extractText(pdf, { mergePages: true });
  const [{ data, width, height, channels }] = await extractImages(pdf, 1);
  const rgba = Uint8ClampedArray.from({ length: width * height * 4 }, (_, at) => data[(at >> 2) * channels]);
  return { text: text.replace(/\s+/g, ' '), qr: jsQR(rgba, width, height)!.data };
}
