// Keeps this release's data for upgrade.test.ts. Run it once, as `npm run dump-release`, when a release is final.
import { cpSync, mkdirSync, readFileSync, rmSync } from 'node:fs';
import path from 'node:path';
import { packagePath } from '@/api/server/platform/package-path';
import { createDatabase } from '@/tests/support/database';
import { addBusyBuyer, rowsOf } from '@/tests/support/full-shop';
import { startTestShop } from '@/tests/support/shop';
import { dumpDatabase } from './support/dumps';

const { version } = JSON.parse(readFileSync(packagePath('package.json'), 'utf8'));
const folder = packagePath('tests/operations/releases', version);
const database = await createDatabase();
const shop = await startTestShop({ DATABASE_URL: database.url });
try {
  await addBusyBuyer(shop, 'buyer');
  const empty = Object.entries(await rowsOf(shop)).flatMap(([table, rows]) =>
    rows.length > 0 ? [] : [table],
  );
  if (empty.length > 0) throw new Error(`Make addBusyBuyer fill these tables: ${empty.join(', ')}`);

  rmSync(folder, { recursive: true, force: true });
  mkdirSync(folder, { recursive: true });
  await dumpDatabase(database.url, path.join(folder, 'shop.dump'));
  cpSync(path.join(shop.platform.config.DATA_DIR, 'files'), path.join(folder, 'files'), { recursive: true });
  console.log(`Wrote ${folder}`);
} finally {
  await shop.close();
  await database.drop();
}
