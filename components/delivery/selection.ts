import {
  carrierChoice,
  type CarrierMethod,
  type DeliveryChoice,
  type DeliveryMode,
  type LastChoice,
  type Place,
  type Quote,
  type QuoteRequest,
} from '@/api/contract/delivery';

export interface DeliverySelection {
  choice: DeliveryChoice;
  /** Null when a manager will set it. */
  priceKopecks: number | null;
}

export interface Way {
  method: CarrierMethod;
  mode: DeliveryMode;
}

/** What the buyer has chosen and typed so far. It survives a look at another way. */
export interface Draft {
  place: Place | null;
  way: Way | null;
  points: Partial<Record<CarrierMethod, string>>;
  street: string;
  postalCode: string;
  name: string;
  phone: string;
}

export function isSameWay(a: Way | null, b: { method: string; mode: string | null }): boolean {
  return a?.method === b.method && a.mode === b.mode;
}

export function draftOf(known: Partial<LastChoice> | null | undefined): Draft {
  const { place = null, method, mode, pointCode, address, recipient } = known ?? {};
  return {
    place,
    way: method && mode ? { method, mode } : null,
    points: method && pointCode ? { [method]: pointCode } : {},
    street: address?.line ?? '',
    postalCode: address?.postalCode ?? '',
    name: recipient?.name ?? '',
    phone: recipient?.phone ?? '',
  };
}

/** The request whose quote holds this very point or postcode. */
export function exactRequest(place: Place, { way, points, postalCode }: Draft): QuoteRequest {
  const code = way?.mode === 'point' && points[way.method];
  if (code) return { place, point: { method: way.method, code } };
  return way?.mode === 'door' && /^\d{6}$/.test(postalCode) ? { place, postalCode } : { place };
}

/** Null until the draft can be ordered under this quote. */
export function selectionOf(
  { way, street, postalCode, name, phone }: Draft,
  quote?: Quote,
): DeliverySelection | null {
  if (!way || !quote || (way.mode === 'point' && quote.point?.method !== way.method)) return null;
  const option = quote.options.find((one) => isSameWay(way, one));
  if (!option && quote.gaps.find((gap) => isSameWay(way, gap))?.kind !== 'no_price') return null;
  const { data: choice } = carrierChoice.safeParse({
    ...way,
    quoteId: quote.id,
    address: way.mode === 'door' ? { line: street, postalCode: postalCode || null } : undefined,
    recipient: { name, phone },
    managerPrice: !option,
  });
  return choice ? { choice, priceKopecks: option?.priceKopecks ?? null } : null;
}
