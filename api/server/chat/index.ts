import { chatRoutes, type ChatThread } from '@/api/contract/chat';
import type { Fitment } from '../fitment';
import type { Plates } from '../plates';
import { found } from '../platform/errors';
import type { User } from '../platform/http';
import type { Platform } from '../platform/platform';
import { createAnswering } from './answering';
import { createConsultant } from './consultant';
import { createConversation } from './conversation';
import type { LanguageModelConfig } from './environment';
import { createHub } from './hub';
import { serveSocket } from './socket';
import { mayRead, NO_THREAD } from './threads';
import { createViews } from './views';

export async function registerChat(
  platform: Platform,
  languageModel: LanguageModelConfig | null,
  parts: { fitment: Fitment; plates: Plates },
): Promise<void> {
  const { http } = platform;
  const views = createViews(platform, parts.fitment);
  const answering = createAnswering(platform, createConsultant(platform, languageModel, parts));
  const conversation = createConversation(platform, answering);
  await serveSocket(platform, createHub(platform, views), conversation);

  async function readableBy(user: User, id: string): Promise<ChatThread> {
    const thread = await views.thread(id);
    return found(thread && mayRead(user, thread) ? thread : null, NO_THREAD);
  }

  http.handle(chatRoutes.getThread, ({ user, params }) => readableBy(user, params.id));
  http.handle(chatRoutes.listMessages, async ({ user, params, query }) => {
    const thread = await readableBy(user, params.id);
    return { items: await views.messages(thread.id, query) };
  });
  http.handle(chatRoutes.setMode, async ({ user, params, body }) => {
    await conversation.setMode(user, params.id, body.mode);
    return found(await views.thread(params.id), NO_THREAD);
  });
  http.handle(chatRoutes.listInbox, ({ query }) => views.inbox(query));
}
