import type { Carrier } from './carrier';
import { createCdek } from './cdek';
import type { DeliveryConfig } from './environment';

/** The carriers that are configured. */
export function createCarriers({ shared, cdek }: DeliveryConfig): Carrier[] {
  const timeoutMs = shared.CARRIER_TIMEOUT_MS;
  return [cdek && createCdek(cdek, timeoutMs)].filter((carrier) => carrier !== null);
}
