import { EventEmitter } from 'node:events';
import { sql } from 'drizzle-orm';
import type { PgBoss } from 'pg-boss';
import type { Db } from './database';

/** Passing news for every server process, through LISTEN/NOTIFY. A message is at most 7 KB: send ids. */
export interface Broadcast {
  /** Delivered when the transaction commits, to this process too. */
  send(tx: Db, channel: string, message?: string): Promise<void>;
  on(channel: string, listener: (message: string) => void): void;
  /** The connection was lost and is back: messages in between were missed. */
  onGap(listener: () => void): void;
  close(): Promise<void>;
}

const POSTGRES_CHANNEL = 'jaw_shop';
const GAP = Symbol('gap');

export async function startBroadcast(boss: PgBoss): Promise<Broadcast> {
  const emitter = new EventEmitter().setMaxListeners(0);
  // The queue's listener already has heartbeats and reconnection, on both databases.
  const listening = await boss.getDb().listen?.(
    POSTGRES_CHANNEL,
    (payload) => emitter.emit(...(JSON.parse(payload) as [string, string])),
    () => emitter.emit(GAP),
  );
  return {
    async send(tx, channel, message = '') {
      await tx.execute(sql`select pg_notify(${POSTGRES_CHANNEL}, ${JSON.stringify([channel, message])})`);
    },
    on: (channel, listener) => void emitter.on(channel, listener),
    onGap: (listener) => void emitter.on(GAP, listener),
    close: async () => listening?.close(),
  };
}
