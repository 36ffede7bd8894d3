import { afterAll, beforeEach, describe, expect, it } from '@jest/globals';
import axios, { AxiosError, type AxiosAdapter } from 'axios';
import { accountRoutes } from '@/api/contract/accounts';
import { account } from '@/tests/support/account';
import { queryClient, routeKey } from './queries';
import { call, restoreSession, signIn, signOut, useSession } from './session';
import { tokenStore } from './token-store';
import { NoAnswerError, useIsOnline } from './transport';

type Reply = [status: number, data: unknown];
const REFUSED: Reply = [401, { code: 'unauthorized', message: 'Войдите' }];
const sessionOf = (turn: number): Reply => [
  200,
  { accessToken: `access-${turn}`, refreshToken: `refresh-${turn}`, account },
];

function gate() {
  let open!: () => void;
  return { opened: new Promise<void>((resolve) => (open = resolve)), open };
}

let refreshes: number;
let onRefresh: () => Promise<Reply>;
let onRead: (token: unknown) => Promise<Reply>;

// The token of the sign-in has expired: only a refreshed one is accepted.
const answerRead = async (token: unknown): Promise<Reply> =>
  token === 'Bearer access-2' ? [200, account] : REFUSED;
const readAccount = () => call(accountRoutes.getAccount);

const adapter: AxiosAdapter = async (config) => {
  const routes: Record<string, () => Promise<Reply>> = {
    '/api/auth/verify': async () => sessionOf(1),
    '/api/auth/sign-out': async () => [200, { ok: true }],
    '/api/auth/refresh': () => {
      refreshes += 1;
      return onRefresh();
    },
    '/api/me': () => onRead(config.headers.get('authorization')),
  };
  const [status, data] = await routes[config.url!]!();
  return { status, data, config, statusText: '', headers: {} };
};
axios.defaults.adapter = adapter;

beforeEach(async () => {
  refreshes = 0;
  onRefresh = async () => sessionOf(2);
  onRead = answerRead;
  await signIn(account.email, '123456');
});
afterAll(() => queryClient.clear());

describe('the session', () => {
  it('refreshes once for five refused calls, one of them refused after the refresh', async () => {
    const late = gate();
    let reads = 0;
    onRead = async (token) => {
      if ((reads += 1) === 5) await late.opened;
      return answerRead(token);
    };
    const calls = Array.from({ length: 5 }, readAccount);
    await Promise.all(calls.slice(0, 4));
    late.open();

    expect(await Promise.all(calls)).toEqual(Array(5).fill(account));
    expect(refreshes).toBe(1);
    expect(await tokenStore.read()).toBe('refresh-2');
  });

  it('ends once when the refresh is refused', async () => {
    onRefresh = async () => REFUSED;
    const results = await Promise.allSettled([readAccount(), readAccount(), readAccount()]);

    expect(results.map(({ status }) => status)).toEqual(Array(3).fill('rejected'));
    expect(refreshes).toBe(1);
    expect(useSession.getState().account).toBeNull();
    expect(await tokenStore.read()).toBeUndefined();
  });

  it('outlives a refresh that gets no answer, also across a restart', async () => {
    onRefresh = () => Promise.reject(new AxiosError('Network Error', 'ERR_NETWORK'));
    await expect(readAccount()).rejects.toBeInstanceOf(NoAnswerError);
    expect(useIsOnline.getState()).toBe(false);

    useSession.setState({ isReady: false, account: null });
    await restoreSession();
    expect(useSession.getState()).toEqual({ isReady: true, isLocked: false, account });
    expect(await tokenStore.read()).toBe('refresh-1');
  });

  it('stores no tokens from a refresh that ends after sign-out', async () => {
    const [started, finished] = [gate(), gate()];
    onRefresh = async () => {
      started.open();
      await finished.opened;
      return sessionOf(2);
    };
    const reading = readAccount();
    await started.opened;
    await signOut();
    finished.open();

    await expect(reading).rejects.toMatchObject({ code: 'unauthorized' });
    expect(useSession.getState().account).toBeNull();
    expect(await tokenStore.read()).toBeUndefined();
  });

  it('takes the user’s cached replies with it', async () => {
    const key = routeKey(accountRoutes.getAccount);
    queryClient.setQueryData(key, account);
    await signOut();
    expect(queryClient.getQueryData(key)).toBeUndefined();
  });
});
