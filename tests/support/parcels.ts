import { randomUUID } from 'node:crypto';
import { deliveryRoutes, type CarrierMethod, type DeliveryMode } from '@/api/contract/delivery';
import type { MeasuredBox } from '@/api/contract/shipments';
import type { ParcelItem } from '@/api/server/delivery/parcel';
import { latestShipment } from '@/api/server/delivery/shipment-state';
import type { TestShop, TestUser } from './shop';

export const RECIPIENT = { name: 'Кладовщик цеха', phone: '8 (912) 345-67-89' };
export const BOOKING_CALLS = {
  courier_network: /\/v2\/orders$/,
  freight: /\/v2\/request\.json/,
  post: /\/2\.0\/user\/backlog/,
};
export const DOOR = { line: 'ул Мира, д 5', postalCode: null };

/** Sets of steel jaws that weigh this much together, none of them over 10 kg. */
export function jawsWeighing(kilograms: number): ParcelItem[] {
  const qty = Math.ceil(kilograms / 10);
  const size = { lengthMm: 130, widthMm: 50, heightMm: 60 };
  const weightG = Math.round((kilograms * 1000) / qty);
  return [
    {
      productId: randomUUID(),
      sku: 'J-1',
      name: 'Кулачки',
      priceKopecks: 500_000,
      piecesPerSet: 3,
      qty,
      weightG,
      ...size,
    },
  ];
}

/** A destination that is kept for an order, as Confirm keeps it, without the order itself. */
export async function keptDelivery(
  shop: TestShop,
  buyer: TestUser,
  method: CarrierMethod,
  mode: DeliveryMode = 'point',
) {
  const items = jawsWeighing(5);
  let quote = await shop.delivery.quote(buyer.id, { city: 'Екатеринбург' }, items);
  if (mode === 'point') {
    const points = await buyer.call(deliveryRoutes.listPoints, { params: quote, query: { method } });
    const point = { method, code: points.items[0]!.code };
    quote = await shop.delivery.quote(buyer.id, { place: quote.place, point }, items);
  }
  const orderId = randomUUID();
  const choice = { method, mode, quoteId: quote.id, recipient: RECIPIENT, address: DOOR };
  await shop.delivery.keep(
    shop.db,
    orderId,
    await shop.delivery.check(shop.db, { userId: buyer.id, choice, lines: items }),
  );

  return {
    orderId,
    shipment: async () => (await latestShipment(shop.db, orderId))!,
    async book(measured?: MeasuredBox[]) {
      const terms = await shop.delivery.settings.get();
      const seller = await shop.platform.settings.seller.get();
      const consignment = {
        orderId,
        number: '1001',
        buyer: { company: 'ООО «Завод»', inn: '7700000016' },
        items,
      };
      await shop.db.transaction((tx) =>
        shop.delivery.dispatch.book(tx, consignment, { terms, seller }, measured),
      );
    },
  };
}
