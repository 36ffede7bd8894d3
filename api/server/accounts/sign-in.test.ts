import { eq } from 'drizzle-orm';
import { expect, test } from 'vitest';
import { accountRoutes } from '@/api/contract/accounts';
import { demoRoutes, shopRoutes } from '@/api/contract/shop';
import { apiClient } from '@/tests/support/api-client';
import { newEmail } from '@/tests/support/shop';
import { shopForThisFile } from '@/tests/support/shop-for-file';
import { MINUTE_MS } from '@/utils/moscow-time';
import { consents } from './tables';

const shop = await shopForThisFile();
const { call, send } = shop.guest;

async function requestCode(email) {
  await call(accountRoutes.requestCode, { body: { email, consent: true } });
  const { items } = await call(demoRoutes.listMail, { query: { to: email } });
  return /\d{6}/.exec(items[0].text)[0];
}

const verify = (email, code) => call(accountRoutes.verifyCode, { body: { email, code } });
const refresh = (refreshToken) => call(accountRoutes.refresh, { body: { refreshToken } });
const whoAmI = (accessToken) => apiClient(shop.url, accessToken).call(accountRoutes.getAccount);
const otherThan = (code) => String((Number(code) + 1) % 1e6).padStart(6, '0');

test('a code from the letter signs in, however the address and the code are typed', async () => {
  const email = newEmail();
  const code = await requestCode(` ${email.toUpperCase()} `);
  const { accessToken, account } = await verify(email, `${code.slice(0, 3)} ${code.slice(3)}`);
  expect(await whoAmI(accessToken)).toMatchObject({ email, role: 'buyer', authProviders: ['email'] });
  const stored = await shop.db.select().from(consents).where(eq(consents.userId, account.id));
  expect(stored).toEqual([{ userId: account.id, version: expect.any(String), givenAt: expect.any(Date) }]);
});

test('no code is sent without consent', async () => {
  const email = newEmail();
  await expect(call(accountRoutes.requestCode, { body: { email, consent: false } })).rejects.toMatchObject({
    fields: { consent: expect.stringContaining('согласие') },
  });
  expect(shop.services.mailbox.lettersTo(email)).toEqual([]);
});

test('twenty parallel guesses count as five, and spend the code', async () => {
  const email = newEmail();
  const code = await requestCode(email);
  const refusals = await Promise.all(
    Array.from({ length: 20 }, () => verify(email, otherThan(code)).catch((e) => e)),
  );
  expect(refusals.filter(({ message }) => message.startsWith('Неверный код'))).toHaveLength(5);
  await expect(verify(email, code)).rejects.toMatchObject({ code: 'wrong_code' });
});

test('a code sent twice at once gives one session', async () => {
  const email = newEmail();
  const code = await requestCode(email);
  const results = await Promise.allSettled([verify(email, code), verify(email, code)]);
  expect(results.map(({ status }) => status).sort()).toEqual(['fulfilled', 'rejected']);
});

test('a code expires', async () => {
  const email = newEmail();
  const code = await requestCode(email);
  shop.clock.advance(11 * MINUTE_MS);
  await expect(verify(email, code)).rejects.toMatchObject({ code: 'wrong_code' });
});

test('an address gets ten codes an hour, in any letter case', async () => {
  const email = newEmail();
  await Promise.all(Array.from({ length: 10 }, () => requestCode(email)));
  await expect(requestCode(email.toUpperCase())).rejects.toMatchObject({ code: 'rate_limited' });
  shop.clock.advance(61 * MINUTE_MS);
  expect(await requestCode(email)).toMatch(/^\d{6}$/);
});

test('a mail server that is down gives a clear refusal', async () => {
  shop.services.mailbox.behaviour = 'refuse';
  const refusal = await requestCode(newEmail()).catch((error) => error);
  shop.services.mailbox.behaviour = 'work';
  expect(refusal).toMatchObject({ code: 'unavailable', message: expect.stringContaining('письмо') });
});

test('a refresh token rotates, works again only within the grace, and then ends the session', async () => {
  const email = newEmail();
  const first = await verify(email, await requestCode(email));
  shop.clock.advance(16 * MINUTE_MS);
  await expect(whoAmI(first.accessToken)).rejects.toMatchObject({ code: 'unauthorized' });

  const [second, secondTab] = await Promise.all([refresh(first.refreshToken), refresh(first.refreshToken)]);
  expect(second.refreshToken).not.toBe(first.refreshToken);
  expect((await whoAmI(secondTab.accessToken)).email).toBe(email);

  shop.clock.advance(2 * MINUTE_MS);
  await expect(refresh(first.refreshToken)).rejects.toMatchObject({ code: 'unauthorized' });
  await expect(whoAmI(second.accessToken)).rejects.toMatchObject({ code: 'unauthorized' });
});

test('one kind of token does not pass for another', async () => {
  const { accessToken, refreshToken } = await shop.signIn();
  await expect(whoAmI(refreshToken)).rejects.toMatchObject({ code: 'unauthorized' });
  await expect(refresh(accessToken)).rejects.toMatchObject({ code: 'unauthorized' });
});

test('the website gets its refresh token only as an HttpOnly cookie, which sign-out ends', async () => {
  const email = newEmail();
  const body = { email, code: await requestCode(email), transport: 'cookie' };
  const response = await send(accountRoutes.verifyCode, { body });
  expect(await response.json()).not.toHaveProperty('refreshToken');
  expect(response.headers.get('set-cookie')).toMatch(/HttpOnly; SameSite=Strict/);

  const withCookie = { body: {}, headers: { cookie: response.headers.get('set-cookie').split(';')[0] } };
  const refreshed = await call(accountRoutes.refresh, withCookie);
  expect(refreshed).not.toHaveProperty('refreshToken');
  await call(accountRoutes.signOut, withCookie);
  await expect(whoAmI(refreshed.accessToken)).rejects.toMatchObject({ code: 'unauthorized' });
});

test('the shipped legal texts name the seller and are marked as drafts', async () => {
  const response = await send(shopRoutes.getLegalDocument, { params: { kind: 'offer' } });
  expect(response.headers.get('content-security-policy')).toContain("default-src 'self'");
  const offer = await response.json();
  expect(offer.isDraft).toBe(true);
  expect(offer.paragraphs.join()).toMatch(/Кулачки-Демо.*Баллы — это скидка/);
});
