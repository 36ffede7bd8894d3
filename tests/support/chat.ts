import { randomUUID } from 'node:crypto';
import { once } from 'node:events';
import WebSocket from 'ws';
import { CHAT_SOCKET_PATH, chatRoutes, type ChatMessage, type OutgoingMessage } from '@/api/contract/chat';
import type { TestShop, TestUser } from './shop';

export const WORKING_HOURS = '2027-01-12T11:00+03:00';

export const socketUrl = (origin: string, ticket: string) =>
  `${origin.replace('http', 'ws')}${CHAT_SOCKET_PATH}?ticket=${ticket}`;

/** A user's chat socket, with every event that it has received. */
export async function connectChat(shop: Pick<TestShop, 'url'>, user: TestUser) {
  const socket = new WebSocket(socketUrl(shop.url, (await user.call(chatRoutes.createTicket)).ticket));
  const events: any[] = [];
  socket.on('message', (frame) => events.push(JSON.parse(String(frame))));
  const closed = new Promise<number>((resolve) => socket.on('close', resolve));

  /** The first event from `from` on that matches, once it has come. */
  async function next(matches: (event: any) => boolean, from = 0) {
    while (!events.slice(from).some(matches)) await once(socket, 'message');
    return events.slice(from).find(matches);
  }

  /** Sends a message, and gives its receipt or its refusal. */
  function send(content: string | Partial<OutgoingMessage>) {
    const message = {
      id: randomUUID(),
      threadId: user.id,
      text: '',
      ...(typeof content === 'string' ? { text: content } : content),
    };
    socket.send(JSON.stringify({ type: 'message.send', message }));
    return next((event) => (event.message?.id ?? event.messageId) === message.id, events.length);
  }

  /** Sends a message, and gives the consultant's answer. */
  async function ask(content: string | Partial<OutgoingMessage>): Promise<ChatMessage> {
    const { seq } = (await send(content)).message;
    return (await next(({ message }) => message?.sender === 'ai' && message.seq > seq)).message;
  }

  await next(({ type }) => type === 'heartbeat');
  const thread = () => user.call(chatRoutes.getThread, { params: { id: user.id } });
  return { socket, events, closed, next, send, ask, thread };
}
