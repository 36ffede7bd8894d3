import type { Carrier } from './carrier';
import type { DeliveryConfig } from './environment';

/** The carriers that are configured. */
export function createCarriers(_config: DeliveryConfig): Carrier[] {
  return [];
}
