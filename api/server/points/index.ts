import type { Platform } from '../platform/platform';

export type Points = object;

export async function registerPoints(_platform: Platform): Promise<Points> {
  return {};
}
