import type { Platform } from '../platform/platform';
import type { PlatesConfig } from './environment';
export type Plates = object;

export async function registerPlates(
  _platform: Platform,
  _config: PlatesConfig,
  _below: object,
): Promise<Plates> {
  return {};
}
