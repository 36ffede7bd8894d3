import { randomUUID } from 'node:crypto';
import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { sql } from 'drizzle-orm';
import { ensureUser } from '@/api/server/accounts/users';
import { DEMO_MANAGER_EMAIL, openDemo } from '@/api/server/demo';
import { apiClient } from './api-client';
import { createDatabase, POSTGRES_URL } from './database';

export type TestShop = Awaited<ReturnType<typeof startTestShop>>;
export type TestUser = Awaited<ReturnType<TestShop['signIn']>>;

export const newEmail = () => `buyer-${randomUUID().slice(0, 8)}@zavod.example`;

/** The demo shop on a free port, with a database of its own. `variables` may name another shop's database. */
export async function startTestShop(variables: Record<string, string | undefined> = {}) {
  const folder = await mkdtemp(path.join(tmpdir(), 'jaw-shop-test-'));
  const database = POSTGRES_URL && !variables.DATABASE_URL ? await createDatabase() : undefined;
  const demo = await openDemo(
    {
      PORT: '0',
      DATA_DIR: folder,
      DATABASE_URL: database?.url,
      LOG_LEVEL: process.env.LOG_LEVEL ?? 'error',
      ...variables,
    },
    { inMemory: true },
  );
  const url = await demo.listen();
  const { db, jobs, signer } = demo.platform;
  // The wall clock would set scheduled jobs off in the middle of a test. Tests call `runScheduled`.
  await db.execute(sql`delete from pgboss.schedule`);

  /** A session without the e-mail step. It outlasts any jump of the clock. */
  async function signIn(email = newEmail()) {
    const id = await ensureUser(db, email, demo.clock.now());
    const { accessToken: shortLived, refreshToken } = await demo.accounts.sessions.start(db, id);
    const accessToken = signer.sign('access', signer.verify('access', shortLived)!, 1e12);
    return { id, email, accessToken, refreshToken, ...apiClient(url, accessToken) };
  }

  return {
    ...demo,
    url,
    db,
    guest: apiClient(url),
    signIn,
    signInManager: () => signIn(DEMO_MANAGER_EMAIL),
    /** Resolves when no job is ready to run. */
    runJobs: jobs.drain,
    runScheduled: jobs.runScheduled,
    async close() {
      await demo.close();
      await database?.drop();
      await rm(folder, { recursive: true, force: true });
    },
  };
}
