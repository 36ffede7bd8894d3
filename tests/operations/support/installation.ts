import { writeFileSync } from 'node:fs';
import path from 'node:path';
import { drizzle } from 'drizzle-orm/node-postgres';
import pg from 'pg';
import { accountRoutes } from '@/api/contract/accounts';
import { seedDemoCatalog } from '@/api/server/demo/catalog';
import { DEMO_WAREHOUSE } from '@/api/server/demo/carriers/warehouse';
import { startDemoServices } from '@/api/server/demo/services';
import { NAMING } from '@/api/server/platform/database';
import { packagePath } from '@/api/server/platform/package-path';
import { openShop } from '@/api/server/shop';
import { startPostgres } from '@/scripts/postgres';
import { apiClient } from '@/tests/support/api-client';
import { createDatabase, query } from '@/tests/support/database';
import { newEmail } from '@/tests/support/shop';
import { atTheEnd, run, startServer, temporaryFolder } from './programs';

type Settings = Record<string, string | undefined>;

const CLI = packagePath('dist/server/cli.js');
const MANAGER_EMAIL = 'manager@shop.example';

/** Signs in as a buyer does, with the code from the letter. */
export async function signInByMail(url: string, email: string, lastLetter: () => string | Promise<string>) {
  const guest = apiClient(url);
  await guest.call(accountRoutes.requestCode, { body: { email, consent: true } });
  const [code] = /\d{6}/.exec(await lastLetter())!;
  const { accessToken, refreshToken, account } = await guest.call(accountRoutes.verifyCode, {
    body: { email, code },
  });
  const on = (server: { url: string }) => apiClient(server.url, accessToken);
  return { id: account.id, email, code, accessToken, refreshToken: refreshToken!, on, ...on({ url }) };
}

/** What a real shop runs on: a PostgreSQL of its own and the built command. Outside services are stand-ins. */
export async function prepareInstallation(more: Record<string, string> = {}) {
  const [postgres, services] = await Promise.all([
    startPostgres(),
    startDemoServices({ now: () => new Date() }),
  ]);
  atTheEnd(postgres.remove);
  atTheEnd(services.close);
  const { url: databaseUrl } = await createDatabase(postgres.url);
  const settings: Record<string, string> = {
    ...services.variables,
    HOST: '127.0.0.1',
    PORT: '0',
    PUBLIC_URL: 'https://shop.example',
    DATABASE_URL: databaseUrl,
    SECRET_KEY: 'a-secret-key-that-only-these-tests-use',
    ...more,
  };
  /** Each process has a folder of its own, so that none can rely on another's disk. */
  function launch(changes: Settings) {
    const cwd = temporaryFolder();
    const lines = Object.entries(settings).map(([name, value]) => `${name}='${value}'\n`);
    writeFileSync(path.join(cwd, '.env'), lines.join(''));
    return { cwd, env: changes };
  }
  const command = (args: string[], changes: Settings = {}) =>
    run(process.execPath, [CLI, ...args], launch(changes));
  const signIn = ({ url }: { url: string }, email = newEmail()) =>
    signInByMail(url, email, () => services.mailbox.lettersTo(email)[0]!.text);
  const pool = new pg.Pool({ connectionString: databaseUrl, maxUses: 1 });
  atTheEnd(() => pool.end());

  return {
    postgres,
    services,
    settings,
    command,
    signIn,
    db: drizzle(pool, NAMING),
    sql: (text: string, values?: unknown[]) => query(databaseUrl, text, values),
    serve: (changes: Settings = {}) => startServer(process.execPath, [CLI, 'serve'], launch(changes)),
    async signInManager(server: { url: string }) {
      await command(['manager', MANAGER_EMAIL]);
      return signIn(server, MANAGER_EMAIL);
    },
    /** Gives the shop goods to sell, and a warehouse to send them from. */
    async stock() {
      const shop = await openShop({ ...settings, LOG_LEVEL: 'silent' });
      await seedDemoCatalog(shop);
      await shop.delivery.settings.saveWarehouse(DEMO_WAREHOUSE, { email: MANAGER_EMAIL });
      await shop.platform.close();
    },
  };
}
