import type { Platform } from '../platform/platform';

export type Orders = object;

export async function registerOrders(_platform: Platform, _below: object): Promise<Orders> {
  return {};
}
