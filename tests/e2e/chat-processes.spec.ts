import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { test, expect, type Page } from '@playwright/test';
import { chatRoutes } from '@/api/contract/chat';
import { packagePath } from '@/api/server/platform/package-path';
import { freePort } from '@/scripts/free-port';
import { startPostgres } from '@/scripts/postgres';
import { DESKTOP } from '@/tests/support/browser';
import { createDatabase, POSTGRES_URL } from '@/tests/support/database';
import { startTestShop } from '@/tests/support/shop';
import { signInBrowser } from './fixtures';

const releases: (() => unknown)[] = [];
test.afterEach(async () => {
  for (const release of releases.splice(0).reverse()) await release();
});

/** The built server as a process of its own. */
async function startProcess(variables: Record<string, string>) {
  const env = { ...process.env, ...variables };
  const child = spawn(process.execPath, [packagePath('dist/server/cli.js'), 'demo'], {
    env,
    stdio: ['ignore', 'ignore', 'inherit'],
  });
  const ended = once(child, 'exit');
  const kill = () => (child.kill('SIGKILL'), ended);
  releases.push(kill);
  const isUp = () =>
    fetch(`http://127.0.0.1:${variables.PORT}/api/health`).then(
      ({ ok }) => ok,
      () => false,
    );
  await expect.poll(isUp, { timeout: 90_000 }).toBe(true);
  return { kill };
}

const sendButton = (page: Page) => page.getByRole('button', { name: 'Отправить' });
const said = (page: Page, text: string) => page.getByRole('log').getByText(text, { exact: true });

async function say(page: Page, text: string) {
  await page.getByRole('textbox', { name: /^Сообщение/ }).fill(text);
  await sendButton(page).click({ timeout: 60_000 });
}

test('a buyer and a manager talk through two server processes, and a drop loses or doubles nothing', async ({
  page,
  browser,
}) => {
  test.slow();
  const postgres = POSTGRES_URL ? null : await startPostgres();
  releases.push(() => postgres?.remove());
  const database = await createDatabase(postgres?.url);
  releases.push(database.drop);
  const shared = { DATABASE_URL: database.url, SECRET_KEY: 'a-key-that-both-processes-of-this-test-share' };
  const managers = await startTestShop(shared);
  releases.push(managers.close);
  const folder = await mkdtemp(path.join(tmpdir(), 'jaw-shop-test-'));
  releases.push(() => rm(folder, { recursive: true }));
  const own = { ...shared, PORT: String(await freePort()), DATA_DIR: folder };
  const buyers = await startProcess(own);

  const buyer = await managers.signIn();
  await signInBrowser(page.context(), managers, buyer);
  const office = await browser.newContext(DESKTOP);
  releases.push(() => office.close());
  await signInBrowser(office, managers, await managers.signInManager());
  const desk = await office.newPage();
  await desk.goto(`${managers.url}/office/chats`);
  await expect(desk.getByText('Вопросов нет')).toBeVisible();

  // The buyer's connection, which the test can cut with a message on its way in either direction.
  let lose: 'message' | 'receipt' | null = null;
  await page.routeWebSocket(/chat\/socket/, (client) => {
    const server = client.connectToServer();
    const pass = (to: typeof client, what: typeof lose) => (frame: string | Buffer) => {
      if (lose !== what || !String(frame).includes('"message.')) return to.send(frame);
      lose = null;
      void client.close();
      void server.close();
    };
    client.onMessage(pass(server, 'message'));
    server.onMessage(pass(client, 'receipt'));
  });
  await page.goto(`http://127.0.0.1:${own.PORT}/chat`);
  await page.getByRole('button', { name: 'Менеджер', exact: true }).click();
  await say(page, 'Нужна отсрочка');
  await desk.getByRole('button', { name: buyer.email }).click();
  await expect(said(desk, 'Нужна отсрочка')).toBeVisible();
  await say(desk, 'На какой срок?');
  await expect(said(page, 'На какой срок?')).toBeVisible();

  for (const [lost, text] of [
    ['message', 'На месяц'],
    ['receipt', 'Или на два'],
  ] as const) {
    lose = lost;
    await say(page, text);
    await expect(said(desk, text)).toBeVisible();
    await expect(page.getByText('Отправляется')).toBeHidden();
    expect(lose).toBeNull();
  }

  await page.getByRole('textbox').fill('Спасибо');
  await buyers.kill();
  await expect(sendButton(page)).toBeDisabled();
  await say(desk, 'Дадим 30 дней');
  await expect(desk.getByText('Отправляется')).toBeHidden();
  await startProcess(own);
  await expect(said(page, 'Дадим 30 дней')).toBeVisible({ timeout: 60_000 });
  await sendButton(page).click({ timeout: 60_000 });

  const talk = ['Нужна отсрочка', 'На какой срок?', 'На месяц', 'Или на два', 'Дадим 30 дней', 'Спасибо'];
  for (const text of talk) for (const side of [desk, page]) await expect(said(side, text)).toHaveCount(1);
  const { items } = await buyer.call(chatRoutes.listMessages, { params: { id: buyer.id } });
  expect(
    items
      .filter(({ sender }) => sender !== 'ai')
      .map(({ text }) => text)
      .reverse(),
  ).toEqual(talk);
});
