import type { Platform } from '../platform/platform';
import type { DeliveryConfig } from './environment';
export type Delivery = object;

export async function registerDelivery(_platform: Platform, _config: DeliveryConfig): Promise<Delivery> {
  return {};
}
