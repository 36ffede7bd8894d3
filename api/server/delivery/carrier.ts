import type {
  CarrierMethod,
  DeliveryMode,
  PickupPoint,
  Place,
  Recipient,
  StreetAddress,
} from '@/api/contract/delivery';
import type { MeasuredBox, TimelineStep } from '@/api/contract/shipments';
import type { Day } from '@/utils/moscow-time';
import type { PieceLimits } from '@/utils/packing';

/**
 * `refused`: the carrier said no, and would again. `unavailable`: it did nothing, and may do it later.
 * `unknown`: it may have done what was asked.
 */
export type Failure = 'refused' | 'unavailable' | 'unknown';

/** Its message is Russian, for a manager, and holds no credential. It may quote an address, so log `code`. */
export class CarrierError extends Error {
  constructor(
    readonly failure: Failure,
    message: string,
    /** The carrier's own code, or what went wrong on the way: `timeout`, `http_500`, `bad_reply`. */
    readonly code: string,
  ) {
    super(message);
  }
}

export interface CarrierLimits {
  piece: PieceLimits;
  maxBoxes: number;
}

/** HTTP requests that the account may make. A call costs one or two, and the post's about one a box. */
export type Quota = { max: number; perMinutes: number } | null;

export interface Origin {
  place: Place;
  address: StreetAddress;
  /** The carrier's point to which the shop brings the parcel. Null when the carrier collects it. */
  pointCode: string | null;
}

export interface Destination {
  mode: DeliveryMode;
  place: Place;
  /** Null for the door, and while no point is chosen. A chosen point is priced in its own town. */
  pointCode: string | null;
  /** The door's, where it is known. */
  postalCode: string | null;
}

export interface QuoteRequest {
  from: Origin;
  to: Destination;
  /** One entry a box. */
  boxes: MeasuredBox[];
  /** What the goods are insured for. */
  valueKopecks: number;
  /** The day on which the parcel can leave. */
  shipDay: Day;
}

/** A carrier's price, with VAT and insurance, its term, and the tariff that must be booked to get them. */
export interface Price {
  priceKopecks: number;
  tariff: string;
  minDays: number;
  maxDays: number;
  dayKind: 'working' | 'calendar';
}

/** `refused`: the carrier does not take this parcel there. `no_price`: it may, and a manager must ask. */
export type Answer = { kind: 'priced'; price: Price } | { kind: 'refused' | 'no_price'; reason: string };

/** A limit is null where the point states none. */
export interface CarrierPoint extends PickupPoint {
  city: string;
  maxBoxWeightG: number | null;
  maxTotalWeightG: number | null;
  /** The total must exceed it. */
  minTotalWeightG: number | null;
  /** The largest box, longest side first. */
  maxSidesMm: [number, number, number] | null;
}

export interface Party {
  company: string;
  inn: string;
  contact: Recipient;
}

export interface BookingBox extends MeasuredBox {
  /** `weightG` and `priceKopecks` are one unit's. */
  items: { sku: string; name: string; qty: number; weightG: number; priceKopecks: number }[];
}

export interface BookingRequest extends QuoteRequest {
  /** Our number for the shipment: up to 30 Latin letters, digits and hyphens, never used twice. */
  reference: string;
  /** Null when a manager set the cost. The cheapest tariff is then booked. */
  tariff: string | null;
  boxes: BookingBox[];
  /** Needed for the door. */
  address: StreetAddress | null;
  sender: Party;
  receiver: Party;
}

/** Plain data, to be stored and passed back. */
export interface Booking {
  reference: string;
  /** The carrier's own ids. CDEK's is the `uuid` of its webhook. */
  ids: string[];
  /** The post gives each box a number. */
  trackingNos: string[];
  /** What the manager must still know or do. */
  note: string | null;
}

/** `pending`: the carrier has the request and has yet to decide. Look it up again, and do not book again. */
export type BookingOutcome = { kind: 'booked'; booking: Booking } | { kind: 'pending' };

/** Only after `absent` is it safe to book again. After `unknown` a manager must look. */
export type LookUp = BookingOutcome | { kind: 'absent' } | { kind: 'refused' | 'unknown'; reason: string };

export type Cancellation = { kind: 'cancelled' } | { kind: 'by_hand'; instruction: string };

/** All that the carrier knows of one tracking number, or nothing while it does not know the number. */
export interface History {
  /** Oldest first. A status that says nothing of the stage, or is unknown, is left out. */
  events: TimelineStep[];
  /** What a manager should look into, oldest first. */
  alerts: string[];
  /** The last day of free storage, where the carrier names it. */
  keptUntil: Day | null;
}

/** Every call has its own timeouts, and fails with a `CarrierError`. */
export interface Carrier {
  method: CarrierMethod;
  quotas: { calls: Quota; tracking: Quota };
  quote(request: QuoteRequest): Promise<Answer>;
  /** The place's points that hand parcels out. None for a place that the carrier does not know. */
  points(place: Place): Promise<CarrierPoint[]>;
  book(request: BookingRequest): Promise<BookingOutcome>;
  find(reference: string, boxCount: number): Promise<LookUp>;
  /** PDF files. */
  labels(booking: Booking, boxCount: number): Promise<Buffer[]>;
  cancel(booking: Booking): Promise<Cancellation>;
  /** Also takes a number that was booked elsewhere. */
  track(trackingNo: string, mode: DeliveryMode): Promise<History>;
  /** Tries every credential with read-only calls, and says what it saw. */
  check(): Promise<string>;
}

export const CARRIER_LIMITS: Record<CarrierMethod, CarrierLimits> = {
  // CDEK states no limit for a box. This one keeps crates, which its couriers do not carry, out of it.
  courier_network: { piece: { maxWeightG: 75_000, maxSideMm: 1500, maxSidesSumMm: 3000 }, maxBoxes: 255 },
  freight: { piece: { maxWeightG: 1_500_000, maxSideMm: 2390, maxSidesSumMm: 7000 }, maxBoxes: 255 },
  // Each box is a parcel of its own, and costs requests from a small daily quota.
  post: { piece: { maxWeightG: 20_000, maxSideMm: 600, maxSidesSumMm: 1400 }, maxBoxes: 10 },
};

const TRACKING_PAGES: Record<CarrierMethod, string> = {
  courier_network: 'https://www.cdek.ru/ru/tracking?order_id=',
  freight: 'https://www.dellin.ru/tracker/orders/',
  post: 'https://www.pochta.ru/tracking?barcode=',
};

export function trackingUrl(method: CarrierMethod, trackingNo: string): string {
  return TRACKING_PAGES[method] + encodeURIComponent(trackingNo);
}
