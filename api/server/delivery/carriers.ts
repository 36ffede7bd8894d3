import type { Carrier } from './carrier';
import { createCdek } from './cdek';
import { createDellin } from './dellin';
import type { DeliveryConfig } from './environment';

/** The carriers that are configured. */
export function createCarriers({ shared, cdek, dellin }: DeliveryConfig): Carrier[] {
  const timeoutMs = shared.CARRIER_TIMEOUT_MS;
  return [cdek && createCdek(cdek, timeoutMs), dellin && createDellin(dellin, timeoutMs)].filter(
    (carrier) => carrier !== null,
  );
}
