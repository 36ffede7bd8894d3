import { randomUUID } from 'node:crypto';
import { afterAll, describe, expect, test } from 'vitest';
import { accountRoutes } from '@/api/contract/accounts';
import { startIdentityProviders } from '@/tests/support/identity-providers';
import { newEmail } from '@/tests/support/shop';
import { shopForThisFile } from '@/tests/support/shop-for-file';

const providers = await startIdentityProviders();
afterAll(() => providers.close());
const shop = await shopForThisFile(providers.variables);
const { call } = shop.guest;

async function enterCode(email: string, linkTicket?: string) {
  await call(accountRoutes.requestCode, { body: { email, consent: true } });
  const [code] = /\d{6}/.exec(shop.services.mailbox.lettersTo(email)[0].text);
  return call(accountRoutes.verifyCode, { body: { email, code, linkTicket } });
}

describe.each(['yandex', 'google'])('%s', (provider) => {
  const claiming = (email: string) => ({ subject: randomUUID(), email });
  const signIn = async (person, clientId?: string) =>
    call(accountRoutes.signInWithProvider, {
      params: { provider },
      body: { token: await providers.tokenFor[provider](person, clientId), consent: true },
    });

  test('known bug 14: joins an account only after our own code', async () => {
    const { id, email } = await shop.signIn();
    const person = claiming(email);
    await signIn(person);
    const second = await signIn(person);
    expect(second).toEqual({ outcome: 'code_required', email, linkTicket: expect.any(String) });
    await enterCode(email, second.linkTicket);
    expect(await signIn(person)).toMatchObject({ outcome: 'signed_in', account: { id } });
  });

  test('known bug 14: gains nothing from an account that the address’s owner creates later', async () => {
    const [owners, own] = [newEmail(), newEmail()];
    const person = claiming(owners);
    const { linkTicket } = await signIn(person);
    expect((await enterCode(owners)).account.authProviders).toEqual(['email']);
    expect((await signIn(person)).outcome).toBe('code_required');
    await enterCode(own, linkTicket);
    expect(await signIn(person)).toMatchObject({ account: { email: own } });
  });

  test('a token that was issued to another app is refused', async () => {
    const person = claiming(newEmail());
    await enterCode(person.email, (await signIn(person)).linkTicket);
    await expect(signIn(person, 'another-app')).rejects.toMatchObject({ code: 'forbidden' });
  });
});
