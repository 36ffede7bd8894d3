import { eq } from 'drizzle-orm';
import { onlyRow, type Db } from '../platform/database';
import { found } from '../platform/errors';
import type { User } from '../platform/http';
import type { Platform } from '../platform/platform';
import { lockUser } from '../platform/user-lock';
import { chatMessages, chatThreads, type MessageRow, type ThreadRow } from './tables';

export const NEWS_CHANNEL = 'chat';
export const NO_THREAD = 'Диалог не найден или уже завершён';

/** What every process is told of a change. It holds no text: each reads that for its own sockets. */
export type News = { threadId: string; forManagers: boolean } & (
  { type: 'message.new'; seq: number } | { type: 'thread.escalated' | 'thread.state' }
);

type NewMessage = Omit<typeof chatMessages.$inferInsert, 'threadId' | 'seq' | 'createdAt'>;

/** A thread inside the transaction that holds its lock. Its changes are announced at the commit. */
export interface LockedThread {
  readonly row: ThreadRow;
  append(message: NewMessage): Promise<MessageRow>;
  update(change: Partial<ThreadRow>): Promise<void>;
  /** Hands it to the managers, unless they have it already. */
  escalate(): Promise<void>;
}

/** A manager reads a thread only while it is handed to managers. */
export function mayRead(user: User, thread: Pick<ThreadRow, 'id' | 'mode'>): boolean {
  return thread.id === user.id || (user.role === 'manager' && thread.mode === 'manager');
}

/** Makes the thread at its first use. The lock gives its messages their order. */
export async function lockThread({ clock, broadcast }: Platform, tx: Db, id: string): Promise<LockedThread> {
  found((await lockUser(tx, id)) || null, NO_THREAD);
  const now = clock.now();
  const isThis = eq(chatThreads.id, id);
  await tx.insert(chatThreads).values({ id, updatedAt: now }).onConflictDoNothing();
  let row = onlyRow(await tx.select().from(chatThreads).where(isThis));
  const announce = (news: News): Promise<void> => broadcast.send(tx, NEWS_CHANNEL, JSON.stringify(news));

  async function update(change: Partial<ThreadRow>): Promise<void> {
    const before = row;
    row = onlyRow(
      await tx
        .update(chatThreads)
        .set({ ...change, updatedAt: now })
        .where(isThis)
        .returning(),
    );
    if (row.mode === before.mode && row.state === before.state) return;
    await announce({
      type: row.state === 'escalated' ? 'thread.escalated' : 'thread.state',
      threadId: id,
      forManagers: row.mode === 'manager' || before.mode === 'manager',
    });
  }

  return {
    get row() {
      return row;
    },
    update,
    async append(message) {
      const seq = row.lastSeq + 1;
      await update({ lastSeq: seq });
      await announce({ type: 'message.new', threadId: id, seq, forManagers: row.mode === 'manager' });
      return onlyRow(
        await tx
          .insert(chatMessages)
          .values({ ...message, threadId: id, seq, createdAt: now })
          .returning(),
      );
    },
    async escalate() {
      if (row.mode === 'ai') await update({ mode: 'manager', state: 'escalated', waitingSince: now });
    },
  };
}
