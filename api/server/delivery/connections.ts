import { createHash } from 'node:crypto';
import { METHOD_TITLES, type CarrierMethod, type Place } from '@/api/contract/delivery';
import type { Warehouse } from '@/api/contract/delivery-settings';
import { ApiError } from '@/api/contract/errors';
import type { Platform } from '../platform/platform';
import { CarrierError, type Carrier, type Origin } from './carrier';

// Bookings, labels and cancellations are never held back: they get what these leave of the quota.
const SHARE_OF_CALLS = { quotes: 0.6, points: 0.1 };
const REQUESTS_PER_CALL = 2;

export type Purpose = keyof typeof SHARE_OF_CALLS | 'tracking';

/** The carriers that the shop has credentials for, and the quotas that all processes share. */
export interface Connections {
  methods: CarrierMethod[];
  get(method: CarrierMethod): Carrier | undefined;
  /** Refuses with a 503 when the carrier is not connected. */
  require(method: CarrierMethod): Carrier;
  /** Counts `calls` against the purpose's quota, and tells whether they may be made. */
  mayCall(carrier: Carrier, purpose: Purpose, calls?: number): Promise<boolean>;
  /** Logs a carrier's failure and gives it back. Any other error is ours, and is thrown. */
  failureOf(carrier: Carrier, error: unknown): CarrierError;
}

export function createConnections({ limits, log }: Platform, carriers: Carrier[]): Connections {
  const get: Connections['get'] = (method) => carriers.find((carrier) => carrier.method === method);
  return {
    methods: carriers.map(({ method }) => method),
    get,
    require(method) {
      const carrier = get(method);
      if (carrier) return carrier;
      throw new ApiError('unavailable', `Перевозчик «${METHOD_TITLES[method]}» не подключён к магазину`);
    },
    async mayCall({ method, quotas }, purpose, calls = 1) {
      const quota = purpose === 'tracking' ? quotas.tracking : quotas.calls;
      if (!quota) return true;
      const share = purpose === 'tracking' ? 1 : SHARE_OF_CALLS[purpose] / REQUESTS_PER_CALL;
      const limit = { name: `carrier-${purpose}`, max: quota.max * share, perMinutes: quota.perMinutes };
      const allowed = await Promise.all(Array.from({ length: calls }, () => limits.allows(limit, method)));
      return allowed.every(Boolean);
    },
    failureOf({ method }, error) {
      if (!(error instanceof CarrierError)) throw error;
      log.warn({ carrier: method, code: error.code }, 'carrier failed');
      return error;
    },
  };
}

export function originOf({ place, address, dropOffPoints }: Warehouse, method: CarrierMethod): Origin {
  return { place, address, pointCode: dropOffPoints[method] || null };
}

/** Every field counts, so that one buyer's mistyped place never answers for another's. */
export function placeFields({ name, region, postalCode, fiasId, kladrId }: Place): unknown[] {
  return [name, region, postalCode, fiasId, kladrId];
}

export function cacheKey(...parts: unknown[]): string {
  return createHash('sha256').update(JSON.stringify(parts)).digest('base64url');
}
