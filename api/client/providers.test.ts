import { createHash } from 'node:crypto';
import { expect, it, jest } from '@jest/globals';
import { exchangeCodeAsync } from 'expo-auth-session';
import { openAuthSessionAsync } from 'expo-web-browser';
import { askProvider } from './providers';

jest.mock('expo-application', () => ({ applicationId: 'ru.jawshop.app' }));
jest.mock('expo-constants', () => ({
  __esModule: true,
  default: { executionEnvironment: 'bare' },
  ExecutionEnvironment: { Bare: 'bare' },
}));
jest.mock('expo-web-browser', () => ({ openAuthSessionAsync: jest.fn() }));
jest.mock('expo-auth-session', () => ({
  ...jest.requireActual<object>('expo-auth-session'),
  exchangeCodeAsync: jest.fn(async () => ({ accessToken: 'access', idToken: 'id' })),
}));
jest.mock('expo-crypto', () => {
  const crypto = jest.requireActual<typeof import('node:crypto')>('node:crypto');
  return {
    CryptoDigestAlgorithm: {},
    CryptoEncoding: {},
    getRandomValues: (bytes: Uint8Array) => crypto.randomFillSync(bytes),
    digestStringAsync: async (_: string, text: string) =>
      crypto.createHash('sha256').update(text).digest('base64'),
  };
});

const endpoints = {
  authorizationEndpoint: 'https://id.example/authorize',
  tokenEndpoint: 'https://id.example/token',
};

/** The phone's browser comes back with this query. Gives what the provider was asked. */
function answerWith(query: (state: string) => string) {
  const asked: Record<string, string> = {};
  jest.mocked(openAuthSessionAsync).mockImplementationOnce(async (url, back) => {
    Object.assign(asked, Object.fromEntries(new URL(url).searchParams));
    return { type: 'success', url: `${back}?${query(asked.state)}` };
  });
  return asked;
}

it.each([
  ['yandex', 'jawshop://signed-in', 'access'],
  ['google', 'ru.jawshop.app:/signed-in', 'id'],
] as const)(
  'a phone asks %s for a code with PKCE, and returns through %s',
  async (provider, redirectUri, token) => {
    const asked = answerWith((state) => `code=granted&state=${state}`);
    expect(await askProvider({ provider, clientId: 'ours', ...endpoints })).toBe(token);

    const [exchange] = jest.mocked(exchangeCodeAsync).mock.lastCall;
    expect(exchange).toMatchObject({ code: 'granted', clientId: 'ours', redirectUri });
    expect(asked).toMatchObject({
      response_type: 'code',
      redirect_uri: redirectUri,
      code_challenge: createHash('sha256').update(exchange.extraParams.code_verifier).digest('base64url'),
    });
  },
);

it('takes a refusal quietly, and an answer to another request as an error', async () => {
  const settings = { provider: 'yandex', clientId: 'ours', ...endpoints } as const;
  answerWith((state) => `error=access_denied&state=${state}`);
  expect(await askProvider(settings)).toBeNull();
  answerWith(() => 'code=granted&state=another');
  await expect(askProvider(settings)).rejects.toThrow('Не удалось войти');
});
