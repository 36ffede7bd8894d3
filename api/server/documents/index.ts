import type { Platform } from '../platform/platform';

export type Documents = object;

export async function registerDocuments(_platform: Platform): Promise<Documents> {
  return {};
}
