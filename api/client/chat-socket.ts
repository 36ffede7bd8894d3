import { create } from 'zustand';
import {
  CHAT_SOCKET_PATH,
  chatRoutes,
  HEARTBEAT_MS,
  serverEvent,
  type ChatMessage,
  type ClientEvent,
  type OutgoingMessage,
  type ServerEvent,
} from '@/api/contract/chat';
import { invalidate, queryClient } from './queries';
import { call, onSignOut } from './session';
import { serverUrl, useIsOnline } from './transport';

/** A message that the server has not confirmed. */
export interface Unsent {
  message: OutgoingMessage;
  imageUrl: string | null;
  createdAt: string;
  /** Why the server refused it. Without one it is sent again at each new connection. */
  refusal?: string;
}

interface ChatState {
  isConnected: boolean;
  unsent: Unsent[];
  /** What the socket has brought. The history fills in what it missed. */
  received: ChatMessage[];
}

const FIRST_RETRY_MS = 500;
const LAST_RETRY_MS = 30_000;
const ANSWER_MS = 10_000;
const SILENCE_MS = 2 * HEARTBEAT_MS + ANSWER_MS;

const IDLE: ChatState = { isConnected: false, unsent: [], received: [] };
export const useChatState = create<ChatState>(() => IDLE);

let holders = 0;
let failures = 0;
let socket: WebSocket | undefined;
/** Grows whenever a connection is given up, so that its late ticket opens nothing. */
let attempt = 0;
/** Either the next attempt, or the moment at which a silent connection counts as lost. */
let timer: ReturnType<typeof setTimeout> | undefined;

function after(ms: number, action: () => void): void {
  clearTimeout(timer);
  timer = setTimeout(action, ms);
}

const awaited = (): Unsent[] => useChatState.getState().unsent.filter(({ refusal }) => !refusal);

function expectNews(): void {
  after(awaited().length > 0 ? ANSWER_MS : SILENCE_MS, retry);
}

function transmit({ message }: Unsent): void {
  socket?.send(JSON.stringify({ type: 'message.send', message } satisfies ClientEvent));
}

function hangUp(): void {
  attempt += 1;
  clearTimeout(timer);
  if (socket) Object.assign(socket, { onmessage: null, onclose: null }).close();
  socket = undefined;
  useChatState.setState({ isConnected: false });
}

function retry(): void {
  hangUp();
  // The jitter keeps a restarted server from meeting all its clients at once.
  after(Math.min(LAST_RETRY_MS, FIRST_RETRY_MS * 2 ** failures++) * (0.5 + Math.random() / 2), connect);
}

async function catchUp(): Promise<void> {
  const { listMessages, getThread, listInbox } = chatRoutes;
  // A reading that began before the socket opened may lack what came in between.
  await queryClient.cancelQueries({ queryKey: [listMessages.path] });
  await invalidate(listMessages, getThread, listInbox);
}

function receive(event: ServerEvent): void {
  if (!useChatState.getState().isConnected) {
    failures = 0;
    useChatState.setState({ isConnected: true });
    awaited().forEach(transmit);
    void catchUp();
  }
  if (event.type === 'message.new') {
    useChatState.setState(({ unsent, received }) => ({
      unsent: unsent.filter(({ message }) => message.id !== event.message.id),
      received: [...received, event.message],
    }));
  } else if (event.type === 'message.refused') {
    useChatState.setState(({ unsent }) => ({
      unsent: unsent.map((one) =>
        one.message.id === event.messageId ? { ...one, refusal: event.error.message } : one,
      ),
    }));
  }
  if (event.type !== 'heartbeat') void invalidate(chatRoutes.getThread, chatRoutes.listInbox);
  expectNews();
}

async function connect(): Promise<void> {
  hangUp();
  const thisAttempt = attempt;
  const reply = await call(chatRoutes.createTicket).catch(() => null);
  if (attempt !== thisAttempt) return;
  if (!reply) return retry();
  const address = serverUrl(`${CHAT_SOCKET_PATH}?ticket=${reply.ticket}`);
  socket = new WebSocket(
    (address.startsWith('/') ? location.origin + address : address).replace(/^http/, 'ws'),
  );
  socket.onclose = retry;
  socket.onmessage = ({ data }) => {
    // A newer server may know events that this version of the app does not.
    const { data: event } = serverEvent.safeParse(JSON.parse(String(data)));
    if (event) receive(event);
  };
  after(ANSWER_MS, retry);
}

/** Keeps the socket open until the returned function is called. Screens share one. */
export function holdConnection(): () => void {
  if (holders++ === 0) void connect();
  return () => {
    if (--holders === 0) hangUp();
  };
}

export function discard(messageId: string): void {
  useChatState.setState(({ unsent }) => ({
    unsent: unsent.filter(({ message }) => message.id !== messageId),
  }));
}

/** Shows the message at once, and sends it until the server confirms or refuses it. */
export function sendMessage(message: OutgoingMessage, imageUrl: string | null): void {
  const one: Unsent = { message, imageUrl, createdAt: new Date().toISOString() };
  discard(message.id);
  useChatState.setState(({ unsent }) => ({ unsent: [...unsent, one] }));
  if (!useChatState.getState().isConnected) return;
  transmit(one);
  expectNews();
}

useIsOnline.subscribe((isOnline) => {
  if (holders === 0) return;
  if (isOnline && !socket) void connect();
  else if (!isOnline && socket) retry();
});

onSignOut(() => {
  hangUp();
  useChatState.setState(IDLE);
});
