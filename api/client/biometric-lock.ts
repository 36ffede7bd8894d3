import { authenticateAsync, hasHardwareAsync, isEnrolledAsync } from 'expo-local-authentication';
import { deleteItemAsync, getItemAsync, setItemAsync } from 'expo-secure-store';

const MAX_UNLOCK_FAILURES = 3;

// The count of failures, present while the lock is on. It lives in the keychain beside the token, because
// iOS keeps the keychain through a reinstall and drops all other storage.
const KEY = 'biometric-lock';

const NOT_TRIED = ['user_cancel', 'app_cancel', 'system_cancel', 'user_fallback', 'timeout'];
const HOPELESS = ['lockout', 'not_enrolled', 'not_available', 'passcode_not_set'];

/** Null when the owner is recognised, and otherwise the system's reason. */
async function recognise(promptMessage: string): Promise<string | null> {
  const result = await authenticateAsync({
    promptMessage,
    cancelLabel: 'Отмена',
    // A phone's passcode is often known to the whole shift.
    disableDeviceFallback: true,
    fallbackLabel: '',
  }).catch(() => ({ success: false, error: 'unknown' }) as const);
  return result.success ? null : result.error;
}

export const biometricLock = {
  isAvailable: async (): Promise<boolean> => (await hasHardwareAsync()) && isEnrolledAsync(),
  isOn: async (): Promise<boolean> => (await getItemAsync(KEY)) !== null,

  /** Stays off unless the owner is recognised now. */
  async turnOn(): Promise<void> {
    if ((await recognise('Включить вход по биометрии')) === null) await setItemAsync(KEY, '0');
  },
  turnOff: (): Promise<void> => deleteItemAsync(KEY),

  /** One attempt. Failures add up across launches, and a dismissed prompt is none. */
  async open(): Promise<{ isOpen: boolean; triesLeft: number }> {
    const before = Number(await getItemAsync(KEY));
    const reason = before < MAX_UNLOCK_FAILURES ? await recognise('Вход в «Кулачки»') : 'lockout';
    let failures = 0;
    if (reason && HOPELESS.includes(reason)) failures = MAX_UNLOCK_FAILURES;
    else if (reason) failures = NOT_TRIED.includes(reason) ? before : before + 1;
    await setItemAsync(KEY, String(failures));
    return { isOpen: reason === null, triesLeft: MAX_UNLOCK_FAILURES - failures };
  },
};
