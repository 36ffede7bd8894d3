import { and, eq, gt } from 'drizzle-orm';
import {
  deliveryTitle,
  fullAddress,
  METHOD_TITLES,
  type CarrierChoice,
  type DeliveryChoice,
  type DeliveryMethod,
} from '@/api/contract/delivery';
import { ApiError } from '@/api/contract/errors';
import { parsePhone } from '@/utils/phone';
import type { Db } from '../platform/database';
import type { Price } from './carrier';
import { deliveryQuotes, type Offer, type OrderDeliveryRow } from './tables';

export interface Line {
  productId: string;
  qty: number;
}

export interface CheckedDelivery {
  method: DeliveryMethod;
  /** Zero for self-pickup, and null while a manager has yet to set it. */
  priceKopecks: number | null;
  /** The invoice's line. */
  title: string;
  address: string | null;
  userId: string;
  destination: Omit<OrderDeliveryRow, 'orderId'> | null;
}

/** One product may stand on several lines, for different chucks. */
export function quantitiesOf(lines: readonly Line[]): Map<string, number> {
  const quantities = new Map<string, number>();
  for (const { productId, qty } of lines) quantities.set(productId, (quantities.get(productId) ?? 0) + qty);
  return quantities;
}

export function addressOf({ place, point, address }: Omit<OrderDeliveryRow, 'orderId'>): string | null {
  return point?.address ?? (address && fullAddress(place, address));
}

export function isSameGoods(quoted: readonly Line[], lines: readonly Line[]): boolean {
  const quantities = quantitiesOf(lines);
  return (
    quoted.length === quantities.size && quoted.every((one) => quantities.get(one.productId) === one.qty)
  );
}

function stale(why: string): ApiError {
  return new ApiError('quote_expired', `${why}. Проверьте доставку и подтвердите заказ ещё раз`);
}

function incomplete(field: string, message: string): ApiError {
  return new ApiError('invalid_input', message, { fields: { [`delivery.${field}`]: message } });
}

function agreedPrice(offer: Offer | undefined, { managerPrice = false }: CarrierChoice): Price | null {
  if (!offer) throw stale('Этот способ доставки не рассчитан');
  if (offer.kind === 'refused') throw incomplete('method', offer.reason);
  if (managerPrice === (offer.kind === 'priced')) throw stale('Стоимость доставки изменилась');
  return offer.kind === 'priced' ? offer.price : null;
}

export async function checkChoice(
  tx: Db,
  { userId, choice, lines }: { userId: string; choice: DeliveryChoice; lines: readonly Line[] },
  now: Date,
): Promise<CheckedDelivery> {
  if (choice.method === 'pickup') {
    const title = METHOD_TITLES.pickup;
    return { method: 'pickup', priceKopecks: 0, title, address: null, userId, destination: null };
  }

  const { method, mode, recipient } = choice;
  const [quote] = await tx
    .select()
    .from(deliveryQuotes)
    .where(
      and(
        eq(deliveryQuotes.id, choice.quoteId),
        eq(deliveryQuotes.userId, userId),
        gt(deliveryQuotes.expiresAt, now),
      ),
    );
  if (!quote) throw stale('Расчёт доставки устарел');
  if (!isSameGoods(quote.goods, lines)) throw stale('Корзина изменилась после расчёта доставки');
  const offer = quote.offers.find((one) => one.method === method && one.mode === mode);
  const price = agreedPrice(offer, choice);

  const point = mode === 'point' && quote.point?.method === method ? quote.point : null;
  const address = mode === 'door' ? (choice.address ?? null) : null;
  if (mode === 'point' && !point) throw incomplete('point', 'Выберите пункт выдачи');
  if (mode === 'door' && !address) throw incomplete('address', 'Укажите улицу и дом');
  if (address && address.postalCode !== quote.postalCode) throw stale('Адрес изменился после расчёта');

  const destination = {
    method,
    mode,
    place: quote.place,
    point,
    address,
    recipient: { name: recipient.name, phone: parsePhone(recipient.phone) ?? recipient.phone },
    price,
    goods: quote.goods,
  };
  return {
    method,
    priceKopecks: price?.priceKopecks ?? null,
    title: `Доставка: ${deliveryTitle(method, mode)}`,
    address: addressOf(destination),
    userId,
    destination,
  };
}
