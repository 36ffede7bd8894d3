import { and, eq } from 'drizzle-orm';
import type { ChatMode, OutgoingMessage } from '@/api/contract/chat';
import { isWorkingTime } from '@/utils/calendar';
import { recordChange } from '../platform/changes';
import type { Db } from '../platform/database';
import { found } from '../platform/errors';
import type { User } from '../platform/http';
import type { Platform } from '../platform/platform';
import { photos as photoRows } from '../platform/tables';
import type { Answering } from './answering';
import { chatMessages } from './tables';
import { lockThread, mayRead, NO_THREAD, type LockedThread } from './threads';

/** What people do in a thread. */
export interface Conversation {
  /** Keeps the message once, however often it is sent, and gives its `seq`. */
  post(user: User, message: OutgoingMessage): Promise<{ seq: number; isRepeat: boolean }>;
  setMode(user: User, threadId: string, mode: ChatMode): Promise<void>;
}

const CHAT_ACTIONS = { name: 'chat', max: 200, perMinutes: 10 };
const HANDED_OVER = 'Передал диалог менеджеру. Он ответит здесь же.';
const CLOSED = 'Диалог с менеджером завершён. Дальше отвечает консультант.';

export function createConversation(platform: Platform, answering: Answering): Conversation {
  const { db, clock, limits, photos, settings } = platform;

  async function lockFor(tx: Db, user: User, threadId: string): Promise<LockedThread> {
    const thread = await lockThread(platform, tx, threadId);
    return found(mayRead(user, thread.row) ? thread : null, NO_THREAD);
  }

  async function findSeq(from: Db, { threadId, id }: OutgoingMessage): Promise<number | undefined> {
    const isThis = and(eq(chatMessages.threadId, threadId), eq(chatMessages.id, id));
    return (await from.select({ seq: chatMessages.seq }).from(chatMessages).where(isThis))[0]?.seq;
  }

  async function postAsBuyer(
    tx: Db,
    thread: LockedThread,
    message: OutgoingMessage,
    areManagersIn: boolean,
  ): Promise<number> {
    const { id, text, photoId, toManager } = message;
    if (toManager) await thread.escalate();
    const { mode, state, waitingSince } = thread.row;
    if (state === 'closed') await thread.update({ state: 'open' });
    if (mode === 'manager') await thread.update({ waitingSince: waitingSince ?? clock.now() });
    // A thread that is queued over a weekend need not go without the consultant.
    const awaitsConsultant = mode === 'ai' || (state === 'escalated' && !areManagersIn && !toManager);
    const { seq } = await thread.append({ id, sender: 'user', text, photoId, awaitsConsultant });
    if (awaitsConsultant) await answering.enqueue(tx, message.threadId);
    return seq;
  }

  async function postAsManager(
    tx: Db,
    thread: LockedThread,
    { id, text, photoId, threadId }: OutgoingMessage,
    manager: User,
  ): Promise<number> {
    if (thread.row.state === 'escalated') await recordChange(tx, manager, `chat:${threadId}`, 'Ответ в чате');
    await thread.update({ state: 'open', waitingSince: null });
    // The photo becomes the buyer's, so that it is erased with their thread.
    if (photoId) await tx.update(photoRows).set({ ownerId: threadId }).where(eq(photoRows.id, photoId));
    return (await thread.append({ id, sender: 'manager', text, photoId })).seq;
  }

  return {
    async post(user, message) {
      const { threadId, photoId } = message;
      await limits.take(CHAT_ACTIONS, user.id);
      if (photoId && !(await findSeq(db, message))) await photos.requireOwned(photoId, user.id);
      const areManagersIn = isWorkingTime(clock.now(), await settings.calendar.get());
      const posted = await db.transaction(async (tx) => {
        const thread = await lockFor(tx, user, threadId);
        const earlier = await findSeq(tx, message);
        if (earlier) return { seq: earlier, isRepeat: true };
        const seq =
          threadId === user.id
            ? await postAsBuyer(tx, thread, message, areManagersIn)
            : await postAsManager(tx, thread, message, user);
        return { seq, isRepeat: false };
      });
      if (threadId === user.id) answering.start(threadId);
      return posted;
    },
    async setMode(user, threadId, mode) {
      await limits.take(CHAT_ACTIONS, user.id);
      await db.transaction(async (tx) => {
        const thread = await lockFor(tx, user, threadId);
        if (thread.row.mode === mode) return;
        if (mode === 'manager') await thread.escalate();
        else await thread.update({ mode, state: 'closed', waitingSince: null });
        await thread.append({ sender: 'ai', text: mode === 'manager' ? HANDED_OVER : CLOSED });
        if (threadId !== user.id) await recordChange(tx, user, `chat:${threadId}`, 'Диалог завершён');
      });
    },
  };
}
