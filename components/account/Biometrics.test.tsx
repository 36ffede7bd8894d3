import { afterAll, beforeEach, describe, expect, it, jest } from '@jest/globals';
import { QueryClientProvider } from '@tanstack/react-query';
import { act, fireEvent, render, screen, waitFor } from '@testing-library/react-native';
import axios from 'axios';
import { authenticateAsync } from 'expo-local-authentication';
import { router } from 'expo-router';
import { biometricLock } from '@/api/client/biometric-lock';
import { removePersonalFiles } from '@/api/client/device-files';
import { queryClient } from '@/api/client/queries';
import { call, restoreSession, signIn, signOut, useSession } from '@/api/client/session';
import { tokenStore } from '@/api/client/token-store';
import { accountRoutes } from '@/api/contract/accounts';
import { account } from '@/tests/support/account';
import { Overlays } from '../ui';
import { BiometricGate, BiometricSwitch, offerBiometrics } from './Biometrics';

jest.mock('expo-router', () => ({ router: { push: jest.fn() }, useSegments: () => [] }));
jest.mock('@/api/client/device-files', () => ({ removePersonalFiles: jest.fn() }));
jest.mock('react-native-safe-area-context', () => ({ useSafeAreaInsets: () => ({ top: 0, bottom: 0 }) }));
jest.mock('expo-local-authentication', () => ({
  hasHardwareAsync: async () => true,
  isEnrolledAsync: async () => true,
  authenticateAsync: jest.fn(),
}));

axios.defaults.adapter = async (config) => {
  const data = { ok: true, accessToken: 'access', refreshToken: 'refresh', account };
  return { status: 200, data, config, statusText: '', headers: {} };
};
queryClient.setDefaultOptions({ queries: { gcTime: Infinity }, mutations: { gcTime: Infinity } });

const readToken = jest.spyOn(tokenStore, 'read');

function sensorAnswers(...errors: (string | null)[]) {
  for (const error of errors)
    jest
      .mocked(authenticateAsync)
      .mockResolvedValueOnce(error ? { success: false, error } : { success: true });
}

const show = (screenContent) =>
  render(<QueryClientProvider client={queryClient}>{screenContent}</QueryClientProvider>);

async function launch() {
  useSession.setState({ isReady: false, isLocked: false, account: null });
  readToken.mockClear();
  await restoreSession();
  return show(<BiometricGate />);
}

async function tryAgain(triesLeft: number) {
  await screen.findByText(`Осталось попыток: ${triesLeft}`);
  await fireEvent.press(screen.getByRole('button', { name: 'Разблокировать' }));
}

beforeEach(async () => {
  await biometricLock.turnOff();
  await signIn(account.email, '123456');
  jest.clearAllMocks();
});
afterAll(() => queryClient.clear());

describe('the lock', () => {
  beforeEach(async () => {
    sensorAnswers(null);
    await biometricLock.turnOn();
  });

  it('leaves the token unread until the owner is recognised', async () => {
    sensorAnswers('user_cancel', 'authentication_failed', null);
    await launch();
    await tryAgain(3);
    await screen.findByText('Осталось попыток: 2');
    await expect(call(accountRoutes.getAccount)).rejects.toMatchObject({ code: 'unauthorized' });
    expect(readToken).not.toHaveBeenCalled();
    expect(useSession.getState().account).toBeNull();

    await tryAgain(2);
    await waitFor(() => expect(screen.queryByText('Подтвердите, что это вы')).toBeNull());
    expect(useSession.getState().account).toEqual(account);
    expect(await biometricLock.isOn()).toBe(true);
  });

  it('falls back to Sign-in after three failures, which a restart does not forgive', async () => {
    sensorAnswers('authentication_failed', 'authentication_failed', 'authentication_failed');
    const first = await launch();
    await tryAgain(2);
    await screen.findByText('Осталось попыток: 1');
    await first.unmount();

    await launch();
    await waitFor(() => expect(router.push).toHaveBeenCalledWith('/sign-in'));
    expect(readToken).not.toHaveBeenCalled();
    expect([await tokenStore.read(), await biometricLock.isOn()]).toEqual([undefined, false]);
    expect(useSession.getState()).toMatchObject({ isLocked: false, account: null });
    expect(removePersonalFiles).toHaveBeenCalled();
  });

  it('falls back at once when the system has locked the sensor', async () => {
    sensorAnswers('lockout');
    await launch();
    await waitFor(() => expect(router.push).toHaveBeenCalledWith('/sign-in'));
    expect(await tokenStore.read()).toBeUndefined();
  });

  it('is off for the next person after a sign-out', async () => {
    await signOut();
    expect(await biometricLock.isOn()).toBe(false);
  });
});

it('is offered after a sign-in, and switched off in the profile', async () => {
  await show(
    <>
      <BiometricSwitch />
      <Overlays />
    </>,
  );
  await act(async () => void offerBiometrics());
  sensorAnswers(null);
  await fireEvent.press(await screen.findByRole('button', { name: 'Включить' }));
  await fireEvent.press(await screen.findByRole('switch', { checked: true, disabled: false }));
  await screen.findByRole('switch', { checked: false });
  expect(await biometricLock.isOn()).toBe(false);
});
