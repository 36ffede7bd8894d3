import { badCredentials, beforehand, isRefusal, type Reply } from './http';

export interface Token {
  value: string;
  lifetimeMs: number;
}

export type WithToken = (request: (token: string) => Promise<Reply>) => Promise<Reply>;

/** Parallel calls share one login. A call whose token is rejected logs in again and is sent once more. */
export function createSession(logIn: () => Promise<Token>, isRejected: (reply: Reply) => boolean): WithToken {
  let session: { token: Promise<string>; endsAt: number } | undefined;

  function current(): NonNullable<typeof session> {
    if (session && session.endsAt > Date.now()) return session;
    const fresh = {
      endsAt: Infinity,
      token: beforehand(logIn()).then(
        ({ value, lifetimeMs }) => {
          fresh.endsAt = Date.now() + lifetimeMs * 0.9;
          return value;
        },
        (error: unknown) => {
          fresh.endsAt = 0;
          throw isRefusal(error) ? badCredentials() : error;
        },
      ),
    };
    return (session = fresh);
  }

  return async (request) => {
    for (let attempt = 0; attempt < 2; attempt += 1) {
      const used = current();
      const reply = await request(await used.token);
      if (!isRejected(reply)) return reply;
      used.endsAt = 0;
    }
    throw badCredentials();
  };
}
