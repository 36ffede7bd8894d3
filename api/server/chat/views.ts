import { and, desc, eq, lt, ne, sql } from 'drizzle-orm';
import type { ChatMessage, ChatThread, InboxThread } from '@/api/contract/chat';
import { isWorkingTime, nextWorkingMoment } from '@/utils/calendar';
import type { Fitment, Shelf } from '../fitment';
import type { Platform } from '../platform/platform';
import { users } from '../platform/tables';
import { chatMessages, chatThreads, type MessageRow } from './tables';

/** Threads and messages as the contract has them. Nothing here checks who asks. */
export interface Views {
  /** A buyer who has written nothing has an empty thread. Null when there is no such buyer. */
  thread(id: string): Promise<ChatThread | null>;
  messages(threadId: string, page: { before?: number; limit: number }): Promise<ChatMessage[]>;
  inbox(page: { limit: number; offset: number }): Promise<{ items: InboxThread[]; total: number }>;
}

const PREVIEW_LENGTH = 120;

/** Judged again at each reading: the shop may have corrected a product or the register since the answer. */
function cardsOf({ productIds, chuck }: MessageRow, shelf: Shelf): ChatMessage['products'] {
  const modelId = chuck?.chuckModelId;
  if (modelId && !shelf.register.models.some(({ id }) => id === modelId)) return [];
  const onSale = productIds.flatMap((id) => shelf.catalog.find(id) ?? []).filter((row) => !row.isWithdrawn);
  const lines = shelf.describe(onSale.map((row) => ({ row, chuck })));
  return lines.map(({ product }) => product).filter(({ fit }) => fit !== 'none');
}

export function createViews({ db, clock, photos, settings }: Platform, fitment: Fitment): Views {
  async function managersBackAt(): Promise<string | null> {
    const [now, calendar] = [clock.now(), await settings.calendar.get()];
    return isWorkingTime(now, calendar) ? null : nextWorkingMoment(now, calendar).toISOString();
  }

  async function present(rows: MessageRow[]): Promise<ChatMessage[]> {
    const shelf = await fitment.shelf();
    return rows.map((row) => ({
      ...row,
      imageUrl: row.photoId && photos.link(row.photoId),
      products: cardsOf(row, shelf),
      createdAt: row.createdAt.toISOString(),
    }));
  }

  return {
    async thread(id) {
      const [row] = await db
        .select({ buyerEmail: users.email, thread: chatThreads })
        .from(users)
        .leftJoin(chatThreads, eq(chatThreads.id, users.id))
        .where(eq(users.id, id));
      if (!row) return null;
      const { mode = 'ai', state = 'open', waitingSince } = row.thread ?? {};
      const managerBackAt = waitingSince ? await managersBackAt() : null;
      return { id, mode, state, buyerEmail: row.buyerEmail, managerBackAt };
    },
    messages: async (threadId, { before, limit }) =>
      present(
        await db
          .select()
          .from(chatMessages)
          .where(and(eq(chatMessages.threadId, threadId), before ? lt(chatMessages.seq, before) : undefined))
          .orderBy(desc(chatMessages.seq))
          .limit(limit),
      ),
    async inbox({ limit, offset }) {
      const isHandedOver = eq(chatThreads.mode, 'manager');
      const lastWords = db
        .select({ text: sql`left(${chatMessages.text}, ${PREVIEW_LENGTH})` })
        .from(chatMessages)
        .where(and(eq(chatMessages.threadId, chatThreads.id), ne(chatMessages.sender, 'ai')))
        .orderBy(desc(chatMessages.seq))
        .limit(1);
      const rows = await db
        .select({ thread: chatThreads, buyerEmail: users.email, preview: sql<string | null>`${lastWords}` })
        .from(chatThreads)
        .innerJoin(users, eq(users.id, chatThreads.id))
        .where(isHandedOver)
        .orderBy(chatThreads.waitingSince, desc(chatThreads.updatedAt))
        .limit(limit)
        .offset(offset);
      const backAt = await managersBackAt();
      return {
        items: rows.map(({ thread: { id, mode, state, waitingSince, updatedAt }, ...rest }) => ({
          ...{ id, mode, state, ...rest },
          managerBackAt: waitingSince && backAt,
          awaitsReply: waitingSince !== null,
          updatedAt: updatedAt.toISOString(),
        })),
        total: await db.$count(chatThreads, isHandedOver),
      };
    },
  };
}
