import { eq } from 'drizzle-orm';
import type { Db } from './database';
import { OperatorError } from './environment';
import { shopSettings } from './tables';

const KEY = 'is-real-shop';

/** The demo shows anyone's sign-in code, so it must never open a database that a real shop has used. */
export async function guardRealData(db: Db, isDemo: boolean): Promise<void> {
  if (!isDemo) {
    await db.insert(shopSettings).values({ key: KEY, value: true }).onConflictDoNothing();
  } else if ((await db.$count(shopSettings, eq(shopSettings.key, KEY))) > 0) {
    throw new OperatorError('DATABASE_URL names a real shop’s database. Give the demo another, or none.');
  }
}
