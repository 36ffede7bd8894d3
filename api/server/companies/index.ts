import type { Platform } from '../platform/platform';

export type Companies = object;

export async function registerCompanies(_platform: Platform): Promise<Companies> {
  return {};
}
