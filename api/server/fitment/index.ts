import type { Platform } from '../platform/platform';

export type Fitment = object;

export async function registerFitment(_platform: Platform): Promise<Fitment> {
  return {};
}
