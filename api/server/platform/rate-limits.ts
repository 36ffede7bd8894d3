import { createHash } from 'node:crypto';
import { lte, sql } from 'drizzle-orm';
import { ApiError } from '@/api/contract/errors';
import { MINUTE_MS } from '@/utils/moscow-time';
import type { Clock } from './clock';
import { onlyRow, type Db } from './database';
import { rateWindows } from './tables';

export interface RateLimit {
  name: string;
  max: number;
  perMinutes: number;
}

/** Fixed windows, counted in the database so that every process shares them. Not for use inside a transaction. */
export interface RateLimits {
  /** Counts one use by `subject`, and tells whether it is within the limit. */
  allows(limit: RateLimit, subject: string): Promise<boolean>;
  /** The same, refusing with a 429 past the limit. */
  take(limit: RateLimit, subject: string): Promise<void>;
  forgetEnded(): Promise<void>;
}

export function createRateLimits(db: Db, clock: Clock): RateLimits {
  async function count(limit: RateLimit, subject: string): Promise<{ used: number; endsAt: Date }> {
    const now = clock.now();
    const ended = lte(rateWindows.endsAt, now);
    // Subjects are addresses, which need not be kept readable.
    const key = `${limit.name}:${createHash('sha256').update(subject).digest('base64url')}`;
    return onlyRow(
      await db
        .insert(rateWindows)
        .values({ key, used: 1, endsAt: new Date(now.getTime() + limit.perMinutes * MINUTE_MS) })
        .onConflictDoUpdate({
          target: rateWindows.key,
          set: {
            used: sql`case when ${ended} then 1 else ${rateWindows.used} + 1 end`,
            endsAt: sql`case when ${ended} then excluded.ends_at else ${rateWindows.endsAt} end`,
          },
        })
        .returning(),
    );
  }

  return {
    allows: async (limit, subject) => (await count(limit, subject)).used <= limit.max,
    async take(limit, subject) {
      const { used, endsAt } = await count(limit, subject);
      if (used <= limit.max) return;
      const minutes = Math.ceil((endsAt.getTime() - clock.now().getTime()) / MINUTE_MS);
      throw new ApiError('rate_limited', `Слишком много попыток. Повторите через ${minutes} мин.`);
    },
    async forgetEnded() {
      await db.delete(rateWindows).where(lte(rateWindows.endsAt, clock.now()));
    },
  };
}
