/** The browser holds the refresh token in an HttpOnly cookie, which no script can read or write. */
export const tokenStore = {
  transport: 'cookie' as 'body' | 'cookie',
  read: async (): Promise<string | undefined> => undefined,
  write: async (_token: string | undefined): Promise<void> => undefined,
};
