import websocket, { type WebSocket } from '@fastify/websocket';
import { z } from 'zod';
import { CHAT_SOCKET_PATH, chatRoutes, clientEvent } from '@/api/contract/chat';
import { id } from '@/api/contract/common';
import { ApiError } from '@/api/contract/errors';
import type { Platform } from '../platform/platform';
import type { Conversation } from './conversation';
import { emit, SESSION_OVER, type Hub } from './hub';

const TICKET = { purpose: 'chat-socket', validForMs: 30_000 };
const MAX_FRAME_BYTES = 16 * 1024;
const MAX_WAITING_FRAMES = 50;
const TOO_MANY_FRAMES = 1008;

const withMessageId = z.object({ message: z.object({ id }) });
const withTicket = z.object({ ticket: z.string() });

function parseJson(text: string): unknown {
  try {
    return JSON.parse(text);
  } catch {
    return undefined;
  }
}

export async function serveSocket(
  { http, signer, log }: Platform,
  hub: Hub,
  conversation: Conversation,
): Promise<void> {
  async function receive(socket: WebSocket, sessionId: string, frame: unknown): Promise<void> {
    const user = await hub.userOf(sessionId);
    if (!user) return socket.close(SESSION_OVER);
    try {
      const { data, error } = clientEvent.safeParse(frame);
      if (!data) throw new ApiError('invalid_input', error.issues[0]?.message ?? 'Проверьте сообщение');
      const { seq, isRepeat } = await conversation.post(user, data.message);
      // A new message reaches its sender as it reaches everyone. A repeat needs a receipt of its own.
      const receipt =
        isRepeat &&
        (await hub.eventOf({
          type: 'message.new',
          threadId: data.message.threadId,
          seq,
          forManagers: false,
        }));
      if (receipt) emit(socket, receipt);
    } catch (error) {
      if (!(error instanceof ApiError)) throw error;
      const messageId = withMessageId.safeParse(frame).data?.message.id ?? null;
      emit(socket, {
        type: 'message.refused',
        messageId,
        error: { code: error.code, message: error.message },
      });
    }
  }

  function serve(socket: WebSocket, sessionId: string): void {
    let waiting = 0;
    let turn = Promise.resolve();
    /** Keeps a socket's messages in order. After a fault the client connects again and repeats them. */
    function inTurn(step: () => Promise<void>): void {
      if (waiting >= MAX_WAITING_FRAMES) return socket.close(TOO_MANY_FRAMES);
      waiting += 1;
      turn = turn
        .then(() => (socket.readyState === socket.OPEN ? step() : undefined))
        .catch((err: unknown) => {
          log.warn({ err }, 'chat message failed');
          socket.terminate();
        })
        .finally(() => (waiting -= 1));
    }

    inTurn(async () => {
      const user = await hub.userOf(sessionId);
      if (user && socket.readyState === socket.OPEN) hub.join(socket, user);
      else socket.close(SESSION_OVER);
    });
    socket.on('message', (frame) => inTurn(() => receive(socket, sessionId, parseJson(String(frame)))));
  }

  await http.server.register(websocket, {
    options: { maxPayload: MAX_FRAME_BYTES },
    errorHandler: (_error, socket) => socket.terminate(),
    // The library's own waits for each client's goodbye, which a phone in a tunnel never says.
    preClose(done) {
      for (const socket of this.websocketServer.clients) socket.terminate();
      done();
    },
  });
  http.handle(chatRoutes.createTicket, ({ user }) => ({
    ticket: signer.sign(TICKET.purpose, user.sessionId, TICKET.validForMs),
  }));
  http.server.get(CHAT_SOCKET_PATH, { websocket: true }, (socket, { query }) => {
    const sessionId = signer.verify(TICKET.purpose, withTicket.safeParse(query).data?.ticket);
    if (sessionId) serve(socket, sessionId);
    else socket.close(SESSION_OVER);
  });
}
