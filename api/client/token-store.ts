import { deleteItemAsync, getItemAsync, setItemAsync } from 'expo-secure-store';

const KEY = 'refresh-token';

/** Where the refresh token lives between launches. On a phone that is the keychain. */
export const tokenStore = {
  transport: 'body' as 'body' | 'cookie',
  read: async (): Promise<string | undefined> => (await getItemAsync(KEY)) ?? undefined,
  write: (token: string | undefined): Promise<void> =>
    token ? setItemAsync(KEY, token) : deleteItemAsync(KEY),
};
