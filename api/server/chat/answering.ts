import { and, eq } from 'drizzle-orm';
import type { Db } from '../platform/database';
import type { Job } from '../platform/jobs';
import type { Platform } from '../platform/platform';
import type { Consult } from './consultant';
import type { Answer } from './consultant/request';
import { chatMessages, chatThreads, type MessageRow } from './tables';
import { lockThread } from './threads';

/** Gets each of a buyer's messages one answer from the consultant, in their order. */
export interface Answering {
  /** Queues the job that answers if this process dies first. */
  enqueue(tx: Db, threadId: string): Promise<void>;
  /** Answers now, since the queue would take seconds. */
  start(threadId: string): void;
}

const answerJob: Job<{ threadId: string }> = { name: 'answer-chat' };
const JOB_DELAY_SECONDS = 30;

const FAILED: Answer = {
  text: 'У меня не получилось ответить. Передаю вопрос менеджеру.',
  needsManager: true,
  memory: {},
};

export function createAnswering(platform: Platform, consult: Consult): Answering {
  const { db, jobs, log } = platform;
  const running = new Map<string, Promise<void>>();
  const isAwaitingIn = (threadId: string): ReturnType<typeof and> =>
    and(eq(chatMessages.threadId, threadId), eq(chatMessages.awaitsConsultant, true));

  function keep({ threadId, seq }: MessageRow, answer: Answer): Promise<void> {
    const { text, productIds, chuck, choices, needsManager, memory } = answer;
    return db.transaction(async (tx) => {
      const thread = await lockThread(platform, tx, threadId);
      const claimed = await tx
        .update(chatMessages)
        .set({ awaitsConsultant: false })
        .where(and(isAwaitingIn(threadId), eq(chatMessages.seq, seq)))
        .returning();
      const { mode, state } = thread.row;
      const isLeftToManager = mode === 'manager' && (needsManager || state === 'open');
      if (claimed.length === 0 || isLeftToManager) return;
      await thread.update({ memory });
      await thread.append({ sender: 'ai', text, productIds, chuck, choices });
      if (needsManager) await thread.escalate();
    });
  }

  async function answerAll(threadId: string): Promise<void> {
    for (;;) {
      const [next] = await db
        .select({ message: chatMessages, memory: chatThreads.memory })
        .from(chatMessages)
        .innerJoin(chatThreads, eq(chatThreads.id, chatMessages.threadId))
        .where(isAwaitingIn(threadId))
        .orderBy(chatMessages.seq)
        .limit(1);
      if (!next) return;
      const answer = await consult({ ...next.message, buyerId: threadId }, next.memory).catch(
        (err: unknown) => {
          log.warn({ err }, 'the consultant failed');
          return FAILED;
        },
      );
      await keep(next.message, answer);
    }
  }

  jobs.work(answerJob, ({ threadId }) => answerAll(threadId));
  platform.onClose(async () => void (await Promise.all(running.values())));

  return {
    enqueue: (tx, threadId) => jobs.send(tx, answerJob, { threadId }, { afterSeconds: JOB_DELAY_SECONDS }),
    start(threadId) {
      const turn: Promise<void> = (running.get(threadId) ?? Promise.resolve())
        .then(() => answerAll(threadId))
        .catch((err: unknown) => log.warn({ err }, 'an answer is left to its job'))
        .finally(() => running.get(threadId) === turn && running.delete(threadId));
      running.set(threadId, turn);
    },
  };
}
