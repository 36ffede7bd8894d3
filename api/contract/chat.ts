import { z } from 'zod';
import { chuckRef } from './chucks';
import { id, idParams, listOf, optionalText, pageOf, pageQuery, timestamp } from './common';
import { errorReply } from './errors';
import { product } from './products';
import { API_PREFIX, route } from './route';

export const MAX_MESSAGE_LENGTH = 2000;

/** Takes `?ticket=` from `createTicket`. */
export const CHAT_SOCKET_PATH = `${API_PREFIX}/chat/socket`;
export const HEARTBEAT_MS = 25_000;

export const chatMode = z.enum(['ai', 'manager']);
export type ChatMode = z.infer<typeof chatMode>;

export const chatThread = z.object({
  /** A buyer has one thread, and it has the account's id. */
  id,
  mode: chatMode,
  /** `escalated` lasts until a manager's first reply, and `closed` until the buyer's next message. */
  state: z.enum(['open', 'escalated', 'closed']),
  buyerEmail: z.string(),
  /** The next working hours, while the thread waits for them. */
  managerBackAt: timestamp.nullable(),
});
export type ChatThread = z.infer<typeof chatThread>;

export const chatMessage = z.object({
  id,
  threadId: id,
  /** Counts the thread's messages from 1, with no gaps. */
  seq: z.int(),
  sender: z.enum(['user', 'ai', 'manager']),
  text: z.string(),
  /** A signed link, good for an hour. */
  imageUrl: z.string().nullable(),
  /** The consultant's cards, with the price, stock and fit of the moment they are read. */
  products: z.array(product),
  /** The chuck that the consultant spoke of. */
  chuck: chuckRef.nullable(),
  /** Ready answers to the consultant's question. */
  choices: z.array(z.string()),
  createdAt: timestamp,
});
export type ChatMessage = z.infer<typeof chatMessage>;

export const outgoingMessage = z
  .object({
    /** Made by the sender. Sending the same id again adds nothing. */
    id,
    threadId: id,
    text: optionalText(MAX_MESSAGE_LENGTH).regex(/^[^\0]*$/, 'В сообщении недопустимый знак'),
    /** From `POST /uploads` or a plate scan, by the sender. */
    photoId: id.optional(),
    /** Hands the thread to a manager along with this message. */
    toManager: z.boolean().optional(),
  })
  .refine(({ text, photoId }) => text !== '' || photoId, 'Напишите сообщение или приложите фото');
export type OutgoingMessage = z.infer<typeof outgoingMessage>;

export const clientEvent = z.object({ type: z.literal('message.send'), message: outgoingMessage });
export type ClientEvent = z.infer<typeof clientEvent>;

export const serverEvent = z.discriminatedUnion('type', [
  /** Also the receipt for the sender's own message. */
  z.object({ type: z.literal('message.new'), message: chatMessage }),
  z.object({ type: z.literal('message.refused'), messageId: id.nullable(), error: errorReply }),
  z.object({ type: z.literal('thread.escalated'), thread: chatThread }),
  z.object({ type: z.literal('thread.state'), thread: chatThread }),
  /** The first event, and then one every `HEARTBEAT_MS`. A browser cannot see the protocol's own pings. */
  z.object({ type: z.literal('heartbeat') }),
]);
export type ServerEvent = z.infer<typeof serverEvent>;

export const inboxThread = chatThread.extend({
  /** No manager has answered the buyer's last message. */
  awaitsReply: z.boolean(),
  /** The last thing that a person wrote. Empty for a bare photo. */
  preview: z.string().nullable(),
  updatedAt: timestamp,
});
export type InboxThread = z.infer<typeof inboxThread>;

export const chatRoutes = {
  createTicket: route({
    method: 'POST',
    path: '/chat/tickets',
    summary: 'A ticket that opens the WebSocket at /api/chat/socket?ticket= within 30 seconds',
    response: z.object({ ticket: z.string() }),
  }),
  getThread: route({
    method: 'GET',
    path: '/chat/threads/:id',
    summary: 'A thread, for its buyer, and for managers while it is handed to them',
    params: idParams,
    response: chatThread,
  }),
  listMessages: route({
    method: 'GET',
    path: '/chat/threads/:id/messages',
    summary: 'A thread’s messages, newest first. `before` is a `seq`',
    params: idParams,
    query: z.object({
      before: z.coerce.number<number>().int().min(1).max(1_000_000_000).optional(),
      limit: z.coerce.number<number>().int().min(1).max(1000).default(30),
    }),
    response: listOf(chatMessage),
  }),
  setMode: route({
    method: 'PUT',
    path: '/chat/threads/:id/mode',
    summary: 'Call a manager, or close the conversation with them and go back to the consultant',
    params: idParams,
    body: z.object({ mode: chatMode }),
    response: chatThread,
  }),
  listInbox: route({
    method: 'GET',
    path: '/office/chats',
    summary: 'Threads handed to managers: those that await a reply first, the longest wait on top',
    access: 'manager',
    query: pageQuery,
    response: pageOf(inboxThread),
  }),
};
