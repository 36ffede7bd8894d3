import { and, eq } from 'drizzle-orm';
import type { FastifyReply } from 'fastify';
import { accountRoutes, type IdentityProvider, type Session } from '@/api/contract/accounts';
import { DONE } from '@/api/contract/common';
import { ApiError } from '@/api/contract/errors';
import { API_PREFIX } from '@/api/contract/route';
import { MINUTE_MS } from '@/utils/moscow-time';
import type { Db } from '../platform/database';
import { found } from '../platform/errors';
import type { Platform } from '../platform/platform';
import type { Codes, Consent } from './codes';
import type { Provider } from './providers';
import { REFRESH_MS, type Sessions, type Tokens } from './sessions';
import { consents, identities } from './tables';
import { ensureUser, readAccount } from './users';

const COOKIE = 'refresh_token';
const LINK_TICKET_MS = 15 * MINUTE_MS;
const PROVIDER_TRIES_PER_IP = { name: 'provider-sign-in', max: 600, perMinutes: 60 };

interface SignInParts {
  codes: Codes;
  sessions: Sessions;
  providers: Provider[];
  consentVersion(): Promise<string>;
}

export function serveSignIn(
  platform: Platform,
  { codes, sessions, providers, consentVersion }: SignInParts,
): void {
  const { http, db, signer, clock, limits, config } = platform;
  const cookieOptions = {
    path: `${API_PREFIX}/auth`,
    httpOnly: true,
    sameSite: 'strict',
    secure: config.PUBLIC_URL.startsWith('https:'),
    maxAge: REFRESH_MS / 1000,
  } as const;

  async function handOver(
    tokens: Tokens,
    transport: 'body' | 'cookie',
    reply: FastifyReply,
  ): Promise<Session> {
    const { userId, accessToken, refreshToken } = tokens;
    const account = await readAccount(db, userId);
    if (transport === 'body') return { accessToken, refreshToken, account };
    reply.setCookie(COOKIE, refreshToken, cookieOptions);
    return { accessToken, account };
  }

  async function startSession(tx: Db, userId: string, consent: Consent): Promise<Tokens> {
    await tx
      .insert(consents)
      .values({ userId, ...consent })
      .onConflictDoNothing();
    return sessions.start(tx, userId);
  }

  function readLinkTicket(ticket: string): { provider: IdentityProvider; subject: string } {
    const identity = signer.verify('link-identity', ticket);
    if (!identity) throw new ApiError('invalid_input', 'Время на подтверждение вышло. Начните вход заново');
    return JSON.parse(identity) as { provider: IdentityProvider; subject: string };
  }

  http.handle(accountRoutes.requestCode, async ({ body, request }) => {
    await codes.send(body.email, request.ip, await consentVersion());
    return DONE;
  });

  http.handle(accountRoutes.verifyCode, async ({ body, reply }) => {
    const identity = body.linkTicket && readLinkTicket(body.linkTicket);
    const consent = await codes.redeem(body.email, body.code);
    const tokens = await db.transaction(async (tx) => {
      const userId = await ensureUser(tx, body.email, clock.now());
      if (identity) {
        await tx
          .insert(identities)
          .values({ ...identity, userId })
          .onConflictDoNothing();
      }
      return startSession(tx, userId, consent);
    });
    return handOver(tokens, body.transport, reply);
  });

  http.handle(accountRoutes.refresh, async ({ body, request, reply }) => {
    const tokens = await sessions.rotate(body.refreshToken ?? request.cookies[COOKIE]);
    return handOver(tokens, body.refreshToken ? 'body' : 'cookie', reply);
  });

  http.handle(accountRoutes.signOut, async ({ body, request, reply }) => {
    await sessions.end(body.refreshToken ?? request.cookies[COOKIE]);
    reply.clearCookie(COOKIE, cookieOptions);
    return DONE;
  });

  http.handle(accountRoutes.listProviders, ({ query }) => ({
    items: providers.flatMap((provider) => {
      const clientId = provider.clientIds[query.platform];
      return clientId ? [{ ...provider, clientId }] : [];
    }),
  }));

  http.handle(accountRoutes.signInWithProvider, async ({ params: { provider }, body, request, reply }) => {
    const { identify } = found(
      providers.find((candidate) => candidate.provider === provider),
      'Этот способ входа выключен',
    );
    await limits.take(PROVIDER_TRIES_PER_IP, request.ip);
    const identity = await identify(body.token);
    if (!identity)
      throw new ApiError('forbidden', 'Сервис входа не подтвердил учётную запись. Повторите вход');

    const { subject, email } = identity;
    const [known] = await db
      .select()
      .from(identities)
      .where(and(eq(identities.provider, provider), eq(identities.subject, subject)));
    if (!known) {
      const linkTicket = signer.sign('link-identity', JSON.stringify({ provider, subject }), LINK_TICKET_MS);
      return { outcome: 'code_required' as const, email, linkTicket };
    }
    const tokens = await startSession(db, known.userId, {
      version: await consentVersion(),
      givenAt: clock.now(),
    });
    return { outcome: 'signed_in' as const, ...(await handOver(tokens, body.transport, reply)) };
  });
}
