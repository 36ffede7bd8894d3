import { eq } from 'drizzle-orm';
import { ApiError } from '@/api/contract/errors';
import type { Db } from '../platform/database';
import type { Platform } from '../platform/platform';
import { pickupChecks } from './tables';

export interface Pickup {
  /** Derived from the server's secret, so that it is stored nowhere and no manager can look it up. */
  codeOf(orderId: string): string;
  checkCode(tx: Db, orderId: string, typed: string): Promise<void>;
  checkedAt(db: Db, orderId: string): Promise<Date | null>;
}

export function createPickup({ signer, clock }: Platform): Pickup {
  const codeOf: Pickup['codeOf'] = (orderId) => {
    const number = Buffer.from(signer.digest('pickup-code', orderId), 'base64url').readUInt32BE();
    return String(number % 1_000_000).padStart(6, '0');
  };
  return {
    codeOf,
    async checkCode(tx, orderId, typed) {
      if (typed.replace(' ', '') !== codeOf(orderId)) {
        const message = 'Код не от этого заказа. Не выдавайте товар';
        throw new ApiError('wrong_code', message, { fields: { code: message } });
      }
      await tx.insert(pickupChecks).values({ orderId, checkedAt: clock.now() }).onConflictDoNothing();
    },
    async checkedAt(db, orderId) {
      const [check] = await db.select().from(pickupChecks).where(eq(pickupChecks.orderId, orderId));
      return check?.checkedAt ?? null;
    },
  };
}
