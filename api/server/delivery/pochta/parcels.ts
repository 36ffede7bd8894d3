import { z } from 'zod';
import { fullAddress, type DeliveryMode } from '@/api/contract/delivery';
import type { MeasuredBox } from '@/api/contract/shipments';
import { spread, sum } from '@/utils/money';
import type { Answer, BookingRequest, Origin, QuoteRequest } from '../carrier';
import { cannotCarry } from '../transport/http';
import { idText, inCentimetres } from '../transport/values';
import type { PochtaClient } from './client';
import type { PostOffices } from './offices';

const MAIL_TYPES: Record<DeliveryMode, string> = { point: 'POSTAL_PARCEL', door: 'EMS' };
const RUSSIA = 643;

export const tariffReply = z
  .object({
    'total-rate': z.int().min(0),
    'total-vat': z.int().min(0),
    'delivery-time': z.object({ 'min-days': z.int().optional(), 'max-days': z.int() }).nullish(),
  })
  .transform((reply) => ({
    priceKopecks: reply['total-rate'] + reply['total-vat'],
    minDays: reply['delivery-time']?.['min-days'] ?? reply['delivery-time']?.['max-days'] ?? 0,
    maxDays: reply['delivery-time']?.['max-days'] ?? 0,
  }));

const part = z.string().optional();
export const cleanAddresses = z.tuple([
  z.object({
    'quality-code': z.string(),
    'validation-code': z.string(),
    index: idText.optional(),
    region: part,
    area: part,
    place: part,
    location: part,
    street: part,
    house: part,
    slash: part,
    letter: part,
    corpus: part,
    building: part,
    room: part,
  }),
]);

function parcelOf(box: MeasuredBox, mailType: string): object {
  return {
    'mail-type': mailType,
    'mail-category': 'WITH_DECLARED_VALUE',
    mass: box.weightG,
    dimension: inCentimetres(box),
  };
}

/** The post collects nothing, so without a chosen office the parcels go to the warehouse's own. */
function dropOffCode({ pointCode, address, place }: Origin): string {
  const code = pointCode ?? address.postalCode ?? place.postalCode;
  if (!code) throw cannotCarry('У склада не указано почтовое отделение');
  return code;
}

export async function quoteParcels(
  client: PochtaClient,
  offices: PostOffices,
  request: QuoteRequest,
): Promise<Answer> {
  const { from, to, boxes, valueKopecks } = request;
  const index =
    to.pointCode ?? to.postalCode ?? to.place.postalCode ?? (await offices.of(to.place))?.['postal-code'];
  if (!index) throw cannotCarry(`Почта России не знает населённого пункта «${to.place.name}»`);
  const tariff = MAIL_TYPES[to.mode];
  // Insurance is a share of the value, so an even split costs the same, and like boxes need one request.
  const route = {
    'index-from': dropOffCode(from),
    'index-to': index,
    'declared-value': Math.ceil(valueKopecks / boxes.length),
  };
  const asked = new Map<string, Promise<z.output<typeof tariffReply>>>();
  const prices = await Promise.all(
    boxes.map((box) => {
      const body = { ...route, ...parcelOf(box, tariff) };
      const key = JSON.stringify(body);
      const price = asked.get(key) ?? client.call('POST', '/1.0/tariff', tariffReply, body);
      asked.set(key, price);
      return price;
    }),
  );
  if (prices.some(({ priceKopecks, maxDays }) => priceKopecks === 0 || maxDays === 0)) {
    return { kind: 'no_price', reason: 'Почта России не назвала цену или срок для этого адреса' };
  }
  const [minDays, maxDays] = [
    Math.max(...prices.map((one) => one.minDays)),
    Math.max(...prices.map((one) => one.maxDays)),
  ];
  const priceKopecks = sum(prices.map((one) => one.priceKopecks));
  return { kind: 'priced', price: { priceKopecks, tariff, minDays, maxDays, dayKind: 'calendar' } };
}

async function addressFields(
  client: PochtaClient,
  offices: PostOffices,
  { to, address }: BookingRequest,
): Promise<object> {
  if (to.pointCode) {
    const { region, settlement } = await offices.byCode(to.pointCode);
    return {
      'address-type-to': 'DEMAND',
      'index-to': Number(to.pointCode),
      'region-to': region,
      'place-to': settlement,
    };
  }
  if (!address) throw cannotCarry('Не указан адрес получателя');
  const typed = [{ id: '1', 'original-address': fullAddress(to.place, address) }];
  const [clean] = await client.call('POST', '/1.0/clean/address', cleanAddresses, typed);
  const { 'quality-code': quality, 'validation-code': validation, index, ...parts } = clean;
  if (
    !/^(GOOD|POSTAL_BOX|ON_DEMAND|UNDEF_05)$/.test(quality) ||
    !/^(VALIDATED|OVERRIDDEN|CONFIRMED_MANUALLY)$/.test(validation)
  ) {
    throw cannotCarry('Почта России не распознала адрес. Уточните его у покупателя');
  }
  const fields = Object.entries(parts).map(([name, value]) => [`${name}-to`, value]);
  return { 'address-type-to': 'DEFAULT', 'index-to': Number(index), ...Object.fromEntries(fields) };
}

/** An order for each box, all under one number. None has `payment`, which is cash on delivery. */
export async function ordersOf(
  client: PochtaClient,
  offices: PostOffices,
  request: BookingRequest,
): Promise<object[]> {
  const { reference, from, to, boxes, receiver, tariff, valueKopecks } = request;
  const destination = await addressFields(client, offices, request);
  const worth = boxes.map(({ items }) =>
    Math.max(1, Math.round(sum(items.map((item) => item.qty * item.priceKopecks)))),
  );
  const values = spread(valueKopecks, worth);
  return boxes.map((box, index) => ({
    ...parcelOf(box, tariff ?? MAIL_TYPES[to.mode]),
    ...destination,
    'order-num': reference,
    'mail-direct': RUSSIA,
    'insr-value': values[index],
    'postoffice-code': dropOffCode(from),
    'recipient-name': `${receiver.company}, ${receiver.contact.name}`,
    'tel-address': Number(receiver.contact.phone.replace(/\D/g, '')),
  }));
}
