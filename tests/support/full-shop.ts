import { randomUUID } from 'node:crypto';
import { sql } from 'drizzle-orm';
import { accountRoutes } from '@/api/contract/accounts';
import { cartRoutes } from '@/api/contract/cart';
import { deliveryRoutes } from '@/api/contract/delivery';
import { favouriteRoutes } from '@/api/contract/favourites';
import { notificationRoutes } from '@/api/contract/notifications';
import { officeOrderRoutes } from '@/api/contract/office-orders';
import { plateRoutes } from '@/api/contract/plates';
import { shipmentRoutes } from '@/api/contract/shipments';
import { toolingRoutes } from '@/api/contract/tooling';
import { identities } from '@/api/server/accounts/tables';
import { pushDevices } from '@/api/server/notifications/tables';
import { drawChuckPhoto } from '@/tests/plates/photos';
import { connectChat, WORKING_HOURS } from './chat';
import { commandsOf } from './managing';
import { addProduct, placeOrder, putInCart, saveCompany } from './ordering';
import { DOOR, RECIPIENT } from './parcels';
import type { TestShop, TestUser } from './shop';

/** Every row of the shop's own tables, as JSON text, by table. */
export async function rowsOf({ db }: Pick<TestShop, 'db'>): Promise<Record<string, string[]>> {
  const tables = await db.execute<{ name: string }>(
    sql`select tablename as name from pg_tables where schemaname = 'public'`,
  );
  const all: Record<string, string[]> = {};
  for (const { name } of tables.rows) {
    const { rows } = await db.execute<{ row: string }>(
      sql`select to_jsonb(t)::text as row from ${sql.identifier(name)} t`,
    );
    all[name] = rows.map(({ row }) => row);
  }
  return all;
}

/** A quote for the buyer's cart that has the freight carrier's price to the door. */
async function quoteFreight(buyer: TestUser) {
  for (let attempt = 0; attempt < 10; attempt++) {
    const quote = await buyer.call(deliveryRoutes.quoteDelivery, { body: { city: 'Екатеринбург' } });
    const option = quote.options.find(({ method, mode }) => method === 'freight' && mode === 'door');
    if (option) return { quoteId: quote.id, priceKopecks: option.priceKopecks };
  }
  throw new Error('The freight carrier gave no price');
}

/**
 * A buyer who has used every feature. Whatever they typed holds `mark`. A new table needs a step here: the
 * contract test and the release's dump both demand that none is left empty.
 */
export async function addBusyBuyer(shop: TestShop, mark: string) {
  shop.clock.set(new Date(Math.max(Date.parse(WORKING_HOURS), shop.clock.now().getTime())));
  const [buyer, manager] = [await shop.signIn(`${mark}@zavod.example`), await shop.signInManager()];
  const { move, pay } = commandsOf(manager);
  const { email } = buyer;

  const askForCode = () => shop.guest.call(accountRoutes.requestCode, { body: { email, consent: true } });
  await askForCode();
  const [code] = /\d{6}/.exec(shop.services.mailbox.lettersTo(email)[0]!.text)!;
  await shop.guest.call(accountRoutes.verifyCode, { body: { email, code } });
  await askForCode();
  await shop.db.insert(identities).values({ provider: 'yandex', subject: mark, userId: buyer.id });
  await buyer.call(accountRoutes.updateAccount, { body: { displayName: mark } });
  await buyer.call(notificationRoutes.saveNotificationPrefs, { body: { priceDrop: true } });
  // The route keeps a device only where the shop has keys to push with.
  const { sessionId } = (await shop.accounts.sessions.authenticate(buyer.accessToken))!;
  await shop.db.insert(pushDevices).values({ sessionId, platform: 'android', token: mark });
  await manager.call(officeOrderRoutes.grantDeferral, { body: { email, days: 30 } });

  const scan = await buyer.call(plateRoutes.scanPlate, {
    file: await drawChuckPhoto({ brand: 'Kitagawa', model: 'B-208' }),
  });
  const { photoId } = scan;
  const chuck = await buyer.call(toolingRoutes.putChuck, {
    params: { id: randomUUID() },
    body: { brand: 'Kitagawa', model: 'B-208', diameterMm: 200, photoId, notes: mark },
  });
  const chat = await connectChat(shop, buyer);
  await chat.send({ text: mark, photoId, toManager: true });
  chat.socket.close();

  const product = await addProduct(shop);
  await buyer.call(favouriteRoutes.addFavourite, { params: { productId: product.id } });
  await putInCart(buyer, product.id);
  const collected = await placeOrder(buyer);
  await move(collected, 'confirmed');
  await pay(collected);
  const { pickup } = await buyer.call(shipmentRoutes.getOrderDelivery, { params: collected });
  await manager.call(shipmentRoutes.checkPickupCode, { params: collected, body: { code: pickup!.code! } });
  await move(collected, 'shipped');
  await move(collected, 'delivered');

  await putInCart(buyer, product.id);
  const { quoteId, priceKopecks } = await quoteFreight(buyer);
  await buyer.call(deliveryRoutes.listPoints, {
    params: { id: quoteId },
    query: { method: 'courier_network' },
  });
  const order = await placeOrder(buyer, {
    delivery: {
      method: 'freight',
      mode: 'door',
      quoteId,
      address: DOOR,
      recipient: { ...RECIPIENT, name: mark },
    },
    payment: 'deferred',
    pointsUsed: 50,
    expectedTotalKopecks: product.priceKopecks + priceKopecks - 50_00,
  });
  await move(order, 'confirmed');
  await manager.call(shipmentRoutes.book, { params: order, body: {} });
  await shop.runJobs();

  await buyer.call(cartRoutes.addLines, {
    body: { id: randomUUID(), lines: [{ productId: product.id, qty: 1 }] },
  });
  const { shipment } = await manager.call(shipmentRoutes.getOfficeDelivery, { params: order });
  const { addresses } = await buyer.call(deliveryRoutes.getDeliveryStart);

  /** By the input field that takes each, or by the word before `:id` in a path. */
  const ids: Record<string, string> = {
    productId: product.id,
    products: product.id,
    chuckModelId: scan.chuckModelId!,
    'chuck-models': scan.chuckModelId!,
    jawId: scan.productIds[0]!,
    photoId,
    photos: photoId,
    'plate-scans': scan.id,
    chucks: chuck.id,
    threads: buyer.id,
    profileId: (await saveCompany(buyer)).id,
    quoteId: (await quoteFreight(buyer)).quoteId,
    addresses: addresses[0]!.id,
    orders: order.id,
    documents: order.documents[0]!.id,
    documentId: order.documents[0]!.id,
    shipments: shipment!.id,
  };
  return {
    ...buyer,
    ids: { ...ids, profiles: ids.profileId!, quotes: ids.quoteId! } as Record<string, string>,
  };
}
