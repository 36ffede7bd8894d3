import type { Platform } from '../platform/platform';

export type Tooling = object;

export async function registerTooling(_platform: Platform, _below: object): Promise<Tooling> {
  return {};
}
