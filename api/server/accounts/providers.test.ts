import { exportJWK, generateKeyPair, SignJWT } from 'jose';
import { afterAll, expect, test } from 'vitest';
import { accountRoutes } from '@/api/contract/accounts';
import { shopForThisFile } from '@/tests/support/shop-for-file';
import { startStandIn } from '../demo/stand-in';

const keys = await generateKeyPair('RS256');
const standIn = await startStandIn((server) => {
  server.get('/keys', async () => ({ keys: [await exportJWK(keys.publicKey)] }));
  server.get('/info', ({ headers }) => JSON.parse(atob(headers.authorization.replace('OAuth ', ''))));
});
afterAll(() => standIn.close());
const shop = await shopForThisFile({
  YANDEX_CLIENT_ID: 'ours',
  YANDEX_PROFILE_URL: `${standIn.url}/info`,
  GOOGLE_WEB_CLIENT_ID: 'ours',
  GOOGLE_KEYS_URL: `${standIn.url}/keys`,
});
const { call } = shop.guest;

const TOKENS = {
  yandex: (client, email) => btoa(JSON.stringify({ id: email, client_id: client, default_email: email })),
  google: (client, email) =>
    new SignJWT({ iss: 'accounts.google.com', aud: client, sub: email, email })
      .setProtectedHeader({ alg: 'RS256' })
      .setExpirationTime('1h')
      .sign(keys.privateKey),
};

test.each(['yandex', 'google'])(
  '%s joins an account only after our own code, and only with our own token',
  async (provider) => {
    const { id, email } = await shop.signIn();
    const signIn = async (client) =>
      call(accountRoutes.signInWithProvider, {
        params: { provider },
        body: { token: await TOKENS[provider](client, email), consent: true },
      });
    const first = await signIn('ours');
    expect(first).toEqual({ outcome: 'code_required', email, linkTicket: expect.any(String) });

    await call(accountRoutes.requestCode, { body: { email, consent: true } });
    const [code] = /\d{6}/.exec(shop.services.mailbox.lettersTo(email)[0].text);
    await call(accountRoutes.verifyCode, { body: { email, code, linkTicket: first.linkTicket } });
    expect(await signIn('ours')).toMatchObject({ outcome: 'signed_in', account: { id } });
    await expect(signIn('another-app')).rejects.toMatchObject({ code: 'forbidden' });
  },
);
