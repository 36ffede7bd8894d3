import type { Carrier } from './carrier';
import { createCdek } from './cdek';
import { createDellin } from './dellin';
import type { DeliveryConfig } from './environment';
import { createPochta } from './pochta';

/** The carriers that are configured. */
export function createCarriers({ shared, cdek, dellin, pochta }: DeliveryConfig): Carrier[] {
  const timeoutMs = shared.CARRIER_TIMEOUT_MS;
  return [
    cdek && createCdek(cdek, timeoutMs),
    dellin && createDellin(dellin, timeoutMs),
    pochta && createPochta(pochta, timeoutMs),
  ].filter((carrier) => carrier !== null);
}
