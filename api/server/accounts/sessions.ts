import { and, eq, lt, sql } from 'drizzle-orm';
import { ApiError } from '@/api/contract/errors';
import { DAY_MS, MINUTE_MS } from '@/utils/moscow-time';
import { onlyRow, type Db } from '../platform/database';
import type { Authenticator } from '../platform/http';
import type { Platform } from '../platform/platform';
import { sessions, users } from '../platform/tables';

const ACCESS_MS = 15 * MINUTE_MS;
export const REFRESH_MS = 90 * DAY_MS;
// For a reply that was lost, or a second tab that refreshes at the same moment.
const ROTATION_GRACE_MS = MINUTE_MS;

export interface Tokens {
  userId: string;
  accessToken: string;
  refreshToken: string;
}

export interface Sessions {
  start(tx: Db, userId: string): Promise<Tokens>;
  rotate(refreshToken: string | undefined): Promise<Tokens>;
  end(refreshToken: string | undefined): Promise<void>;
  authenticate: Authenticator;
  forgetExpired(): Promise<void>;
}

export function createSessions({ db, signer, clock }: Platform): Sessions {
  // Looked up on every call, so that sign-out, erasure and a change of role hold at once.
  const userOfSession = db
    .select({ id: users.id, email: users.email, role: users.role, sessionId: sessions.id })
    .from(sessions)
    .innerJoin(users, eq(users.id, sessions.userId))
    .where(eq(sessions.id, sql.placeholder('id')))
    .prepare('user_of_session');

  const issue = ({ id, userId, generation }: typeof sessions.$inferSelect): Tokens => ({
    userId,
    accessToken: signer.sign('access', id, ACCESS_MS),
    refreshToken: signer.sign('refresh', `${id} ${generation}`, REFRESH_MS),
  });

  function readRefreshToken(token: string | undefined): { id: string; generation: number } | null {
    const [id, generation] = signer.verify('refresh', token)?.split(' ') ?? [];
    return id ? { id, generation: Number(generation) } : null;
  }

  async function advance(id: string, generation: number): Promise<Tokens | null> {
    const now = clock.now();
    const [rotated] = await db
      .update(sessions)
      .set({ generation: generation + 1, rotatedAt: now })
      .where(and(eq(sessions.id, id), eq(sessions.generation, generation)))
      .returning();
    if (rotated) return issue(rotated);

    const [current] = await db.select().from(sessions).where(eq(sessions.id, id));
    if (
      current?.generation === generation + 1 &&
      now.getTime() - current.rotatedAt.getTime() < ROTATION_GRACE_MS
    ) {
      return issue(current);
    }
    // A spent token came back, so someone else may hold a copy.
    await db.delete(sessions).where(eq(sessions.id, id));
    return null;
  }

  return {
    start: async (tx, userId) =>
      issue(onlyRow(await tx.insert(sessions).values({ userId, rotatedAt: clock.now() }).returning())),
    async rotate(refreshToken) {
      const claim = readRefreshToken(refreshToken);
      const tokens = claim && (await advance(claim.id, claim.generation));
      if (!tokens) throw new ApiError('unauthorized', 'Сеанс завершён. Войдите снова');
      return tokens;
    },
    async end(refreshToken) {
      const claim = readRefreshToken(refreshToken);
      if (claim) await db.delete(sessions).where(eq(sessions.id, claim.id));
    },
    async authenticate(accessToken) {
      const id = signer.verify('access', accessToken);
      return id ? ((await userOfSession.execute({ id }))[0] ?? null) : null;
    },
    async forgetExpired() {
      await db.delete(sessions).where(lt(sessions.rotatedAt, new Date(clock.now().getTime() - REFRESH_MS)));
    },
  };
}
