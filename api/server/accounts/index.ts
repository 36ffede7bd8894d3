import { eq } from 'drizzle-orm';
import { accountRoutes } from '@/api/contract/accounts';
import { DONE } from '@/api/contract/common';
import { legalDocumentKind, shopRoutes, type LegalDocumentKind } from '@/api/contract/shop';
import type { Platform } from '../platform/platform';
import { users } from '../platform/tables';
import { accountErased } from '../platform/topics';
import { createCodes } from './codes';
import type { AccountsConfig } from './environment';
import { readLegalDocument, type LegalDocument } from './legal';
import { configuredProviders } from './providers';
import { createSessions, type Sessions } from './sessions';
import { serveSignIn } from './sign-in-routes';
import { readAccount } from './users';

export interface Accounts {
  sessions: Sessions;
  /** The other origins that the website calls during sign-in. */
  signInUrls: string[];
}

export async function registerAccounts(platform: Platform, config: AccountsConfig): Promise<Accounts> {
  const { http, db, jobs, settings } = platform;
  const sessions = createSessions(platform);
  const codes = createCodes(platform, config);
  const providers = configuredProviders(config);
  const legalDocument = async (kind: LegalDocumentKind): Promise<LegalDocument> =>
    readLegalDocument(kind, await settings.seller.get(), config.LEGAL_DIR);
  // A missing text stops the start, and not the first sign-in.
  await Promise.all(legalDocumentKind.options.map(legalDocument));

  http.useAuthenticator(sessions.authenticate);
  serveSignIn(platform, {
    codes,
    sessions,
    providers,
    consentVersion: async () => (await legalDocument('consent')).version,
  });
  http.handle(shopRoutes.getLegalDocument, ({ params }) => legalDocument(params.kind));
  http.handle(accountRoutes.getAccount, ({ user }) => readAccount(db, user.id));
  http.handle(accountRoutes.updateAccount, async ({ user, body }) => {
    await db.update(users).set(body).where(eq(users.id, user.id));
    return readAccount(db, user.id);
  });
  http.handle(accountRoutes.eraseAccount, async ({ user }) => {
    await db.transaction(async (tx) => {
      await tx.delete(users).where(eq(users.id, user.id));
      await jobs.publish(tx, accountErased, { userId: user.id });
    });
    return DONE;
  });
  jobs.schedule('forget-expired-sign-ins', '23 * * * *', async () => {
    await codes.forgetExpired();
    await sessions.forgetExpired();
  });

  return { sessions, signInUrls: providers.map((provider) => provider.tokenEndpoint) };
}
