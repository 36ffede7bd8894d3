import { and, eq, gt, lte } from 'drizzle-orm';
import { LRUCache } from 'lru-cache';
import { HOUR_MS, MINUTE_MS } from '@/utils/moscow-time';
import type { Platform } from '../platform/platform';
import type { Answer, Carrier, QuoteRequest } from './carrier';
import { cacheKey, placeFields, type Connections } from './connections';
import { within } from '../platform/deadline';
import { carrierRates, type Rate } from './tables';

const ANSWER_KEPT_MS = 6 * HOUR_MS;
const FAILURE_KEPT_MS = MINUTE_MS / 2;
// Longer than a carrier's own timeouts, so that it runs out only when the asking process has died.
const CLAIM_MS = MINUTE_MS;

// One buyer must not spend the quota of all.
const ASKS_PER_USER = { name: 'carrier-asks', max: 600, perMinutes: 60 };

const PENDING: Rate = { kind: 'pending', reason: 'Перевозчик ещё считает' };
const SILENT: Answer = { kind: 'no_price', reason: 'Перевозчик сейчас не называет цену' };

export interface Rates {
  /** The cached answer, or a new one if it comes within `waitMs`. A late one is cached for the next request. */
  get(carrier: Carrier, request: QuoteRequest, asker: { userId: string; waitMs: number }): Promise<Rate>;
}

export function createRates({ db, clock, limits, jobs, log }: Platform, connections: Connections): Rates {
  const asking = new Map<string, Promise<Rate>>();
  // A stored answer never changes before it expires, so a process may remember what it has read.
  const remembered = new LRUCache<string, { answer: Answer; expiresAt: Date }>({ max: 5000 });
  const after = (ms: number): Date => new Date(clock.now().getTime() + ms);

  /** Null when the carrier failed or is over its quota. */
  async function ask(carrier: Carrier, request: QuoteRequest, userId: string): Promise<Answer | null> {
    // The post prices each box by itself.
    const calls = carrier.method === 'post' ? Math.ceil(request.boxes.length / 2) : 1;
    const mayAsk =
      (await limits.allows(ASKS_PER_USER, userId)) && (await connections.mayCall(carrier, 'quotes', calls));
    if (!mayAsk) return null;
    return carrier.quote(request).catch((error: unknown) => {
      connections.failureOf(carrier, error);
      return null;
    });
  }

  async function load(key: string, carrier: Carrier, request: QuoteRequest, userId: string): Promise<Rate> {
    const [cached] = await db
      .select()
      .from(carrierRates)
      .where(and(eq(carrierRates.key, key), gt(carrierRates.expiresAt, clock.now())));
    if (cached?.answer) remembered.set(key, { ...cached, answer: cached.answer });
    if (cached) return cached.answer ?? PENDING;

    const claim = { answer: null, expiresAt: after(CLAIM_MS) };
    const claimed = await db
      .insert(carrierRates)
      .values({ key, ...claim })
      .onConflictDoUpdate({
        target: carrierRates.key,
        set: claim,
        setWhere: lte(carrierRates.expiresAt, clock.now()),
      })
      .returning({ key: carrierRates.key });
    if (claimed.length === 0) return PENDING;

    const given = await ask(carrier, request, userId);
    const answer = given ?? SILENT;
    await db
      .update(carrierRates)
      .set({ answer, expiresAt: after(given ? ANSWER_KEPT_MS : FAILURE_KEPT_MS) })
      .where(eq(carrierRates.key, key));
    return answer;
  }

  jobs.schedule('forget-carrier-rates', '47 * * * *', async () => {
    await db.delete(carrierRates).where(lte(carrierRates.expiresAt, clock.now()));
  });

  return {
    async get(carrier, request, { userId, waitMs }) {
      const { from, to } = request;
      const key = cacheKey(
        carrier.method,
        [placeFields(from.place), from.address.line, from.address.postalCode, from.pointCode],
        [placeFields(to.place), to.mode, to.pointCode, to.postalCode],
        [request.boxes, request.valueKopecks, request.shipDay],
      );
      const known = remembered.get(key);
      if (known && known.expiresAt > clock.now()) return known.answer;
      const rate =
        asking.get(key) ??
        load(key, carrier, request, userId)
          .catch((err: unknown) => {
            log.error({ err, carrier: carrier.method }, 'quote failed');
            return SILENT;
          })
          .finally(() => asking.delete(key));
      asking.set(key, rate);
      return (await within(waitMs, rate)) ?? PENDING;
    },
  };
}
