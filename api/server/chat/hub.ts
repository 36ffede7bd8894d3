import type { WebSocket } from '@fastify/websocket';
import { eq, inArray } from 'drizzle-orm';
import { HEARTBEAT_MS, serverEvent, type ServerEvent } from '@/api/contract/chat';
import type { User } from '../platform/http';
import type { Platform } from '../platform/platform';
import { sessions, users } from '../platform/tables';
import { NEWS_CHANNEL, type News } from './threads';
import type { Views } from './views';

/** The sockets of this process, and the delivery to them of what happened on any process. */
export interface Hub {
  /** The user of a session that is still on, with their present role. */
  userOf(sessionId: string): Promise<User | undefined>;
  join(socket: WebSocket, user: User): void;
  eventOf(news: News): Promise<ServerEvent | undefined>;
}

export const SESSION_OVER = 4401;
const REPLACED = 4429;
const MAX_SOCKETS_PER_USER = 20;
const MAX_UNSENT_BYTES = 4 * 1024 * 1024;

interface Peer {
  socket: WebSocket;
  user: User;
  hasAnswered: boolean;
}

export function emit(socket: WebSocket, event: ServerEvent): void {
  if (socket.bufferedAmount > MAX_UNSENT_BYTES) socket.terminate();
  // Parsing drops the fields that the contract omits.
  else socket.send(JSON.stringify(serverEvent.parse(event)));
}

export function createHub({ db, broadcast, log, onClose }: Platform, views: Views): Hub {
  const peers = new Set<Peer>();
  let deliveries = Promise.resolve();

  const usersOf = (sessionIds: string[]): Promise<User[]> =>
    db
      .select({ id: users.id, email: users.email, role: users.role, sessionId: sessions.id })
      .from(sessions)
      .innerJoin(users, eq(users.id, sessions.userId))
      .where(inArray(sessions.id, sessionIds));

  /** Closes the sockets whose session has ended or changed its role, and gives the others. */
  async function stillSignedIn(some: Peer[]): Promise<Peer[]> {
    if (some.length === 0) return [];
    const present = await usersOf(some.map(({ user }) => user.sessionId));
    const roles = new Map(present.map(({ sessionId, role }) => [sessionId, role]));
    const holds = ({ user }: Peer): boolean => roles.get(user.sessionId) === user.role;
    for (const peer of some) if (!holds(peer)) peer.socket.close(SESSION_OVER);
    return some.filter(holds);
  }

  async function eventOf(news: News): Promise<ServerEvent | undefined> {
    if (news.type === 'message.new') {
      const [message] = await views.messages(news.threadId, { before: news.seq + 1, limit: 1 });
      return message && { type: news.type, message };
    }
    const thread = await views.thread(news.threadId);
    return thread ? { type: news.type, thread } : undefined;
  }

  async function deliver(news: News): Promise<void> {
    const concerned = [...peers].filter(
      ({ user }) => user.id === news.threadId || (news.forManagers && user.role === 'manager'),
    );
    try {
      const listening = await stillSignedIn(concerned);
      const event = listening.length > 0 && (await eventOf(news));
      if (event) for (const { socket } of listening) emit(socket, event);
    } catch (err) {
      log.warn({ err }, 'chat delivery failed');
      for (const { socket } of concerned) socket.terminate();
    }
  }

  function beat(): void {
    for (const peer of peers) {
      if (!peer.hasAnswered) peer.socket.terminate();
      peer.hasAnswered = false;
      peer.socket.ping();
      emit(peer.socket, { type: 'heartbeat' });
    }
    stillSignedIn([...peers]).catch((err: unknown) => log.warn({ err }, 'chat sessions were not checked'));
  }

  broadcast.on(NEWS_CHANNEL, (news) => {
    deliveries = deliveries.then(() => deliver(JSON.parse(news) as News));
  });
  // A client reads the history whenever it connects, so dropping it makes up for anything missed.
  broadcast.onGap(() => peers.forEach(({ socket }) => socket.terminate()));
  const heartbeat = setInterval(beat, HEARTBEAT_MS).unref();
  onClose(() => {
    clearInterval(heartbeat);
    return deliveries;
  });

  return {
    eventOf,
    userOf: async (sessionId) => (await usersOf([sessionId]))[0],
    join(socket, user) {
      const own = [...peers].filter((peer) => peer.user.id === user.id);
      for (const oldest of own.slice(0, 1 - MAX_SOCKETS_PER_USER)) oldest.socket.close(REPLACED);
      const peer = { socket, user, hasAnswered: true };
      peers.add(peer);
      socket.on('pong', () => (peer.hasAnswered = true));
      socket.on('close', () => peers.delete(peer));
      emit(socket, { type: 'heartbeat' });
    },
  };
}
