import type { Platform } from '../platform/platform';

export type Cart = object;

export async function registerCart(_platform: Platform, _below: object): Promise<Cart> {
  return {};
}
