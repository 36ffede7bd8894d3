import { expect, test } from 'vitest';
import { openEmbeddedDatabase } from './demo/embedded-database';
import { guardRealData } from './platform/installation';
import { openShop } from './shop';

test('production names every missing setting at once', async () => {
  const { message } = await openShop({ SELLER_INN: '7707083894', S3_REGION: 'ru-1' }).catch((error) => error);
  for (const name of ['DATABASE_URL', 'SMTP_URL', 'SECRET_KEY', 'SELLER_NAME', 'S3_BUCKET_URL']) {
    expect(message).toContain(`${name} is not set`);
  }
  expect(message).toMatch(/SELLER_INN: .*контрольная/);
});

test('the demo refuses a database that a real shop has used', async () => {
  const { db, close } = await openEmbeddedDatabase(null);
  await guardRealData(db, true);
  await guardRealData(db, false);
  await expect(guardRealData(db, true)).rejects.toThrow('real shop');
  await close();
});
