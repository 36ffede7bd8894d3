import { randomUUID } from 'node:crypto';
import { eq } from 'drizzle-orm';
import { ApiError } from '@/api/contract/errors';
import type { Seller } from '@/api/contract/settings';
import type { MeasuredBox } from '@/api/contract/shipments';
import { addWorkingDays, nextWorkingMoment } from '@/utils/calendar';
import { formatMass } from '@/utils/format';
import { moscowDay } from '@/utils/moscow-time';
import { parsePhone } from '@/utils/phone';
import { onlyRow, type Db } from '../platform/database';
import type { Platform } from '../platform/platform';
import { bookShipment } from './booking-job';
import { CARRIER_LIMITS } from './carrier';
import { isSameGoods } from './choice';
import { originOf, type Connections } from './connections';
import { packFor, shipmentBoxes, valueOf, type ParcelItem } from './parcel';
import type { DeliveryTerms } from './settings';
import {
  asBooked,
  changeShipment,
  isLive,
  latestShipment,
  lockShipment,
  shipmentChanged,
} from './shipment-state';
import { orderDeliveries, shipments, type OrderDeliveryRow, type Shipment, type ShipmentBox } from './tables';

/** What a carrier needs to know of an order. */
export interface Consignment {
  orderId: string;
  number: string;
  buyer: { company: string; inn: string };
  items: ParcelItem[];
}

export interface Proposal {
  boxes: ShipmentBox[];
  /** Why the carrier cannot be booked from the office. */
  obstacle: string | null;
}

/** The caller has locked the order, and has checked that its goods may leave. */
export interface Dispatch {
  propose(destination: OrderDeliveryRow, items: ParcelItem[], terms: DeliveryTerms): Proposal;
  book(
    tx: Db,
    consignment: Consignment,
    shop: { terms: DeliveryTerms; seller: Seller },
    measured?: MeasuredBox[],
  ): Promise<void>;
  setTrackingNumber(
    tx: Db,
    order: Pick<Consignment, 'orderId' | 'number'>,
    trackingNo: string,
  ): Promise<void>;
}

const ALREADY_BOOKED = 'По заказу уже есть отправление. Сначала отмените его';

export async function readDestination(db: Db, orderId: string): Promise<OrderDeliveryRow | undefined> {
  const [destination] = await db.select().from(orderDeliveries).where(eq(orderDeliveries.orderId, orderId));
  return destination;
}

async function requireDestination(tx: Db, orderId: string): Promise<OrderDeliveryRow> {
  const destination = await readDestination(tx, orderId);
  if (!destination) throw new ApiError('conflict', 'Этот заказ покупатель забирает сам');
  return destination;
}

function remeasure(proposed: ShipmentBox[], measured: MeasuredBox[], maxWeightG: number): ShipmentBox[] {
  if (measured.length !== proposed.length) {
    throw new ApiError('conflict', 'Состав мест изменился. Обновите страницу и проверьте их ещё раз');
  }
  if (measured.some(({ weightG }) => weightG > maxWeightG)) {
    throw new ApiError('invalid_input', `Перевозчик не примет место тяжелее ${formatMass(maxWeightG)}`);
  }
  return proposed.map((box, index) => ({ ...box, ...measured[index] }));
}

export function createDispatch({ jobs, clock }: Platform, connections: Connections): Dispatch {
  function newShipment({ orderId, method }: OrderDeliveryRow, number: string, previous?: Shipment) {
    const id = randomUUID();
    // The order's number is for people. The rest keeps it unique, even among shops that share an account.
    const reference = `${number.replace(/[^\dA-Za-z]/g, '').slice(-20)}-${id.slice(0, 6)}`.toUpperCase();
    const attempt = (previous?.attempt ?? 0) + 1;
    return { id, orderId, method, reference, attempt, state: 'booking' as const, createdAt: clock.now() };
  }

  const propose: Dispatch['propose'] = ({ method, recipient }, items, { boxes, warehouse }) => {
    const parcel = packFor(method, items, boxes);
    if (parcel.kind !== 'packed') return { boxes: [], obstacle: parcel.reason };
    const obstacles = [
      !connections.get(method) && 'Перевозчик не подключён к магазину',
      !warehouse && 'Не указан склад: заполните его на странице «Склад и коробки»',
      !recipient && 'Контакты получателя удалены',
    ];
    return { boxes: shipmentBoxes(parcel.packed, items), obstacle: obstacles.find(Boolean) || null };
  };

  return {
    propose,
    async book(tx, { orderId, number, buyer, items }, { terms, seller }, measured) {
      const destination = await requireDestination(tx, orderId);
      const previous = await latestShipment(tx, orderId);
      if (isLive(previous)) throw new ApiError('conflict', ALREADY_BOOKED);
      const { method, mode, place, point, address, recipient, price, goods } = destination;
      const { warehouse, calendar } = terms;
      const { boxes: proposed, obstacle } = propose(destination, items, terms);
      if (obstacle || !warehouse || !recipient) throw new ApiError('conflict', String(obstacle));

      const boxes = remeasure(proposed, measured ?? proposed, CARRIER_LIMITS[method].piece.maxWeightG);
      const shipment = newShipment(destination, number, previous);
      const from = originOf(warehouse, method);
      const today = moscowDay(nextWorkingMoment(clock.now(), calendar));
      const contact = {
        ...warehouse.contact,
        phone: parsePhone(warehouse.contact.phone) ?? warehouse.contact.phone,
      };
      const request = {
        reference: shipment.reference,
        from,
        to: { mode, place, pointCode: point?.code ?? null, postalCode: address?.postalCode ?? null },
        address,
        boxes,
        valueKopecks: valueOf(items),
        // A carrier's van is ordered a day ahead.
        shipDay: addWorkingDays(today, from.pointCode ? 0 : 1, calendar),
        // The quoted tariff may not take an order that a manager has changed since.
        tariff: price && isSameGoods(goods, items) ? price.tariff : null,
        sender: { company: seller.name, inn: seller.inn, contact },
        receiver: { ...buyer, contact: recipient },
      };
      await tx.insert(shipments).values({ ...shipment, boxes, request });
      await jobs.send(tx, bookShipment, { shipmentId: shipment.id, round: 1 });
      if (previous) await jobs.publish(tx, shipmentChanged, { orderId });
    },
    async setTrackingNumber(tx, { orderId, number }, trackingNo) {
      const destination = await requireDestination(tx, orderId);
      const latest = await latestShipment(tx, orderId);
      const previous = latest && (await lockShipment(tx, latest.id));
      const live = isLive(previous) ? previous : undefined;
      if (live?.state === 'booking' || live?.booking) throw new ApiError('conflict', ALREADY_BOOKED);
      const shipment =
        live ??
        onlyRow(
          await tx
            .insert(shipments)
            .values({ ...newShipment(destination, number, previous), boxes: [] })
            .returning(),
        );
      await changeShipment(tx, jobs, shipment, asBooked([trackingNo.replaceAll(' ', '')], clock.now()));
    },
  };
}
