import { randomUUID } from 'node:crypto';
import { once } from 'node:events';
import { eq } from 'drizzle-orm';
import { beforeEach, describe, expect, it } from 'vitest';
import WebSocket from 'ws';
import { accountRoutes } from '@/api/contract/accounts';
import { chatRoutes } from '@/api/contract/chat';
import { fileRoutes } from '@/api/contract/files';
import { drawChuckPhoto } from '@/tests/plates/photos';
import { connectChat, socketUrl, WORKING_HOURS } from '@/tests/support/chat';
import { shopForThisFile } from '@/tests/support/shop-for-file';
import { chatMessages, chatThreads } from './tables';

const shop = await shopForThisFile();
const manager = await shop.signInManager();
const photo = await drawChuckPhoto({ brand: 'Kitagawa', model: 'B-208' });

beforeEach(() => shop.clock.set(WORKING_HOURS));

async function newBuyer() {
  const buyer = await shop.signIn();
  const params = { id: buyer.id };
  const texts = async () =>
    (await buyer.call(chatRoutes.listMessages, { params })).items.map(({ text }) => text).reverse();
  return { buyer, params, texts, chat: await connectChat(shop, buyer) };
}

const upload = async (user) => (await user.call(fileRoutes.uploadPhoto, { file: photo })).id;
const inInbox = async (id: string) =>
  (await manager.call(chatRoutes.listInbox, { query: { limit: 100 } })).items.find((one) => one.id === id);

describe('a manager', () => {
  it('gets the thread at once in working hours, answers it and hands it back', async () => {
    const { buyer, params, chat } = await newBuyer();
    const desk = await connectChat(shop, manager);
    await chat.ask('Можно скидку на десять комплектов?');
    const { thread } = await desk.next(({ type }) => type === 'thread.escalated');
    expect(thread).toMatchObject({ id: buyer.id, mode: 'manager', state: 'escalated', managerBackAt: null });
    expect(await inInbox(buyer.id)).toMatchObject({
      awaitsReply: true,
      preview: 'Можно скидку на десять комплектов?',
    });

    await desk.send({ threadId: buyer.id, text: 'Дадим 5%' });
    await chat.next(({ message }) => message?.sender === 'manager');
    expect(await inInbox(buyer.id)).toMatchObject({ state: 'open', awaitsReply: false });
    await chat.send('тогда сухари для hs-08');
    await desk.next(({ message }) => message?.text === 'тогда сухари для hs-08');
    expect(await inInbox(buyer.id)).toMatchObject({ awaitsReply: true });

    await manager.call(chatRoutes.setMode, { params, body: { mode: 'ai' } });
    await chat.next(({ type, thread: now }) => type === 'thread.state' && now.state === 'closed');
    expect(await inInbox(buyer.id)).toBeUndefined();
    expect(chat.events.flatMap(({ message }) => message?.products ?? [])).toEqual([]);
    expect((await chat.ask('сухари для hs-08')).products).toHaveLength(1);
  });

  it.each([
    ['in the evening', '2027-01-12T18:00+03:00', '2027-01-13T06:00:00.000Z'],
    ['on Saturday', '2027-01-16T12:00+03:00', '2027-01-18T06:00:00.000Z'],
    ['on a holiday', '2027-03-08T12:00+03:00', '2027-03-09T06:00:00.000Z'],
  ])(
    'is waited for %s, while the consultant still answers what it can',
    async (_when, now, managerBackAt) => {
      shop.clock.set(now);
      const { buyer, params, chat } = await newBuyer();
      expect(await buyer.call(chatRoutes.setMode, { params, body: { mode: 'manager' } })).toMatchObject({
        state: 'escalated',
        managerBackAt,
      });
      expect((await chat.ask('сухари для hs-08')).products).toHaveLength(1);
      expect(await inInbox(buyer.id)).toMatchObject({ state: 'escalated', awaitsReply: true });
    },
  );
});

describe('a message', () => {
  it('is kept and answered once, however often it is sent', async () => {
    const { buyer, chat, texts } = await newBuyer();
    const other = await connectChat(shop, buyer);
    const message = { id: randomUUID(), text: 'Здравствуйте' };
    const receipts = await Promise.all([chat.send(message), other.send(message), chat.send(message)]);
    expect(receipts.map((receipt) => receipt.message.seq)).toEqual([1, 1, 1]);
    await chat.next((event) => event.message?.sender === 'ai');
    await chat.ask('спасибо');
    expect(await texts()).toHaveLength(4);
  });

  it('keeps its place in a burst, and the history comes in pages', async () => {
    const { buyer, params, chat } = await newBuyer();
    await Promise.all(['1', '2', '3', '4', '5'].map((text) => chat.send({ text, toManager: true })));
    const { items } = await buyer.call(chatRoutes.listMessages, { params, query: { before: 4, limit: 2 } });
    expect(items).toMatchObject([
      { seq: 3, text: '3' },
      { seq: 2, text: '2' },
    ]);
  });

  it('is answered by the job when its process died before answering', async () => {
    const { buyer, chat } = await newBuyer();
    const createdAt = shop.clock.now();
    await shop.db.insert(chatThreads).values({ id: buyer.id, lastSeq: 1, updatedAt: createdAt });
    await shop.db.insert(chatMessages).values({
      threadId: buyer.id,
      seq: 1,
      sender: 'user',
      text: 'сухари для hs-08',
      awaitsConsultant: true,
      createdAt,
    });
    await shop.platform.jobs.send(shop.db, { name: 'answer-chat' }, { threadId: buyer.id });
    await shop.runJobs();
    expect((await chat.next(({ message }) => message?.seq === 2)).message.products).toHaveLength(1);
  });

  it('is refused with a reason when it is empty, too long or malformed, and the socket lives on', async () => {
    const { chat, texts } = await newBuyer();
    expect((await chat.send('  ')).error.message).toBe('Напишите сообщение или приложите фото');
    expect((await chat.send('я'.repeat(2001))).error.message).toBe('Не больше 2000 знаков');
    expect((await chat.send('a\0b')).error.code).toBe('invalid_input');
    chat.socket.send('{');
    expect(await chat.next(({ messageId }) => messageId === null)).toMatchObject({ type: 'message.refused' });
    await chat.ask('Привет');
    expect(await texts()).toHaveLength(2);
  });

  it('is refused past 200 in ten minutes', async () => {
    const { buyer, chat } = await newBuyer();
    for (let used = 0; used < 200; used++)
      await shop.platform.limits.allows({ name: 'chat', max: 200, perMinutes: 10 }, buyer.id);
    expect((await chat.send('Привет')).error.code).toBe('rate_limited');
  });
});

describe('a thread', () => {
  it('is hidden from other buyers always, and from managers until it is handed over', async () => {
    const { buyer, params, chat, texts } = await newBuyer();
    const [stranger, desk] = [await newBuyer(), await connectChat(shop, manager)];
    await chat.ask('Привет');
    const isRefused = async (user, socket) => {
      for (const route of [chatRoutes.getThread, chatRoutes.listMessages])
        expect((await user.send(route, { params })).status).toBe(404);
      expect((await user.send(chatRoutes.setMode, { params, body: { mode: 'manager' } })).status).toBe(404);
      expect((await socket.send({ threadId: buyer.id, text: 'Чужое' })).error.code).toBe('not_found');
      expect(socket.events.filter(({ message, thread }) => message ?? thread)).toEqual([]);
    };
    await isRefused(manager, desk);
    await chat.send({ text: 'Вопрос', toManager: true });
    await desk.next(({ message }) => message?.text === 'Вопрос');
    await isRefused(stranger.buyer, stranger.chat);
    expect(await texts()).not.toContain('Чужое');
  });

  it('shows a photo by its signed link only, and takes none from another uploader', async () => {
    const [{ buyer, chat }, stranger] = [await newBuyer(), await newBuyer()];
    const photoId = await upload(buyer);
    const { imageUrl } = (await chat.send({ photoId, toManager: true })).message;
    expect((await buyer.download(imageUrl)).length).toBeGreaterThan(1000);
    await expect(shop.guest.download(imageUrl.split('?')[0])).rejects.toThrow('404');
    expect((await stranger.chat.send({ photoId })).error.code).toBe('not_found');
  });

  it('is erased with the account, and so are the photos of both sides', async () => {
    const { buyer, chat } = await newBuyer();
    const desk = await connectChat(shop, manager);
    const own = await chat.send({ photoId: await upload(buyer), toManager: true });
    const managers = await desk.send({ threadId: buyer.id, photoId: await upload(manager) });
    await buyer.call(accountRoutes.eraseAccount);
    await shop.runJobs();
    expect(await shop.db.$count(chatMessages, eq(chatMessages.threadId, buyer.id))).toBe(0);
    expect(await inInbox(buyer.id)).toBeUndefined();
    for (const { message } of [own, managers])
      await expect(shop.guest.download(message.imageUrl)).rejects.toThrow('404');
  });
});

describe('a socket', () => {
  it('needs a fresh ticket', async () => {
    const buyer = await shop.signIn();
    const { ticket } = await buyer.call(chatRoutes.createTicket);
    shop.clock.advance(31_000);
    for (const stale of [ticket, '', buyer.accessToken]) {
      expect((await once(new WebSocket(socketUrl(shop.url, stale)), 'close'))[0]).toBe(4401);
    }
  });

  it('gets nothing after its session has signed out', async () => {
    const { buyer, chat } = await newBuyer();
    const elsewhere = await connectChat(shop, await shop.signIn(buyer.email));
    await shop.guest.call(accountRoutes.signOut, { body: { refreshToken: buyer.refreshToken } });
    await elsewhere.ask('Привет');
    expect(await chat.closed).toBe(4401);
    expect(chat.events.filter(({ type }) => type !== 'heartbeat')).toEqual([]);
  });
});
