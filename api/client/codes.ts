import { codeRoutes } from '@/api/contract/codes';
import { ApiError } from '@/api/contract/errors';
import type { Product } from '@/api/contract/products';
import { MAX_CODE_LENGTH } from '@/utils/codes';
import { call } from './session';

/** Null when no product has this code. */
export async function findByCode(code: string): Promise<Product | null> {
  if (!code.trim() || code.length > MAX_CODE_LENGTH) return null;
  return call(codeRoutes.findByCode, { query: { code } }).catch((error: unknown) => {
    // A QR code may hold bytes that are no text at all.
    if (error instanceof ApiError && ['not_found', 'invalid_input'].includes(error.code)) return null;
    throw error;
  });
}
