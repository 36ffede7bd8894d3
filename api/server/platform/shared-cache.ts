import type { Broadcast } from './broadcast';
import type { Db } from './database';

/** A value read from the database that every process keeps in memory until one of them changes it. */
export interface SharedCache<Value> {
  /** May query the database, so call it before a transaction opens, never inside one. */
  get(): Promise<Value>;
  /** Runs a transaction that changes the value, and makes every process read it again. */
  change<Result>(write: (tx: Db) => Promise<Result>): Promise<Result>;
}

export function createSharedCache<Value>(
  { db, broadcast }: { db: Db; broadcast: Broadcast },
  name: string,
  load: () => Promise<Value>,
): SharedCache<Value> {
  const channel = `cache.${name}`;
  let held: Promise<Value> | undefined;
  const forget = (): void => (held = undefined);
  broadcast.on(channel, forget);
  broadcast.onGap(forget);

  return {
    get: () =>
      (held ??= load().catch((error: unknown) => {
        forget();
        throw error;
      })),
    async change(write) {
      const result = await db.transaction(async (tx) => {
        await broadcast.send(tx, channel);
        return write(tx);
      });
      // The caller's next request may come before the broadcast does.
      forget();
      return result;
    },
  };
}
