import { afterEach, beforeEach, describe, expect, it, jest } from '@jest/globals';
import { BUYER_ID, fakeServer, FakeSocket, messageOf } from '@/tests/support/fake-chat-server';
import { joinMessages } from './chat';
import { holdConnection, sendMessage, useChatState } from './chat-socket';
import { signIn, signOut } from './session';

jest.useFakeTimers();
const pass = (ms: number) => jest.advanceTimersByTimeAsync(ms);
const latest = () => FakeSocket.opened.at(-1)!;
const outgoing = { id: messageOf(1).id, threadId: BUYER_ID, text: 'Сухари' };
let release: () => void;

beforeEach(async () => {
  jest.spyOn(Math, 'random').mockReturnValue(1);
  fakeServer('buyer');
  await signIn('buyer@zavod.example', '123456');
  release = holdConnection();
  await pass(0);
  latest().emit({ type: 'heartbeat' });
});

afterEach(async () => {
  release();
  await signOut();
});

describe('the chat socket', () => {
  it('waits twice as long after each failure, up to 30 seconds, and starts over after a success', async () => {
    expect(latest().url).toBe('wss://shop.example/api/chat/socket?ticket=ticket');
    async function expectRetryAfter(ms: number) {
      const before = FakeSocket.opened.length;
      latest().onclose!();
      await pass(ms - 1);
      expect(FakeSocket.opened).toHaveLength(before);
      await pass(1);
      expect(FakeSocket.opened).toHaveLength(before + 1);
    }
    for (const ms of [500, 1000, 2000, 4000, 8000, 16_000, 30_000, 30_000]) await expectRetryAfter(ms);
    latest().emit({ type: 'heartbeat' });
    await expectRetryAfter(500);
  });

  it('gives up a connection that has gone silent, and sends the same message over the next', async () => {
    const silent = latest();
    sendMessage(outgoing, null);
    await pass(10_500);
    latest().emit({ type: 'heartbeat' });
    expect([silent.isClosed, silent.sent, latest().sent]).toEqual([true, [outgoing], [outgoing]]);
    latest().emit({ type: 'message.new', message: messageOf(1) });
    expect(useChatState.getState().unsent).toEqual([]);
  });

  it('keeps a refused message with its reason, and does not send it again by itself', async () => {
    sendMessage(outgoing, null);
    latest().emit({
      type: 'message.refused',
      messageId: outgoing.id,
      error: { code: 'rate_limited', message: 'Позже' },
    });
    latest().onclose!();
    await pass(500);
    latest().emit({ type: 'heartbeat' });
    expect(latest().sent).toEqual([]);
    expect(useChatState.getState().unsent).toMatchObject([{ message: outgoing, refusal: 'Позже' }]);
  });

  it('closes at sign-out, forgets the messages and does not come back', async () => {
    latest().emit({ type: 'message.new', message: messageOf(2) });
    sendMessage(outgoing, null);
    await signOut();
    await pass(120_000);
    expect(FakeSocket.opened).toMatchObject([{ isClosed: true }]);
    expect(useChatState.getState()).toEqual({ isConnected: false, unsent: [], received: [] });
  });
});

it('joins the history and the socket’s messages, each once and with no hole', () => {
  const joined = joinMessages(
    [9, 8, 7].map((seq) => messageOf(seq)),
    [2, 9, 11, 10, 10].map((seq) => messageOf(seq)),
  );
  expect(joined.map(({ seq }) => seq)).toEqual([11, 10, 9, 8, 7]);
});
