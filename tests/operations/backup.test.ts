import path from 'node:path';
import { expect, test } from 'vitest';
import { accountRoutes } from '@/api/contract/accounts';
import { orderRoutes } from '@/api/contract/orders';
import { startPostgres } from '@/scripts/postgres';
import { apiClient } from '@/tests/support/api-client';
import { createDatabase } from '@/tests/support/database';
import { placeOrder, putInCart } from '@/tests/support/ordering';
import { doCoreJob } from './support/core-job';
import { dumpDatabase, restoreDatabase } from './support/dumps';
import { prepareInstallation } from './support/installation';
import { atTheEnd, eventually, run, temporaryFolder } from './support/programs';
import { startRelay } from './support/relay';
import { startStorage } from './support/storage';

type Bucket = Awaited<ReturnType<typeof storage.createBucket>>;

const storage = await startStorage();
const bucket = await storage.createBucket();
const shop = await prepareInstallation(bucket);

/** rclone's name for a bucket, which a real shop keeps in its configuration file. */
function remote({ S3_BUCKET_URL, S3_ACCESS_KEY_ID, S3_SECRET_ACCESS_KEY }: Bucket): string {
  const { origin, pathname } = new URL(S3_BUCKET_URL);
  const keys = `access_key_id=${S3_ACCESS_KEY_ID},secret_access_key=${S3_SECRET_ACCESS_KEY}`;
  return `:s3,provider=Other,endpoint='${origin}',${keys}:${pathname.slice(1)}`;
}

const copyFiles = (from: string, to: string) =>
  run('rclone', ['copy', from, to], { env: { PATH: process.env.PATH } });

test('a backup of a running shop, restored elsewhere, has its orders, files, sessions and unsent mail', async () => {
  await shop.stock();
  const mail = await startRelay(shop.settings.SMTP_URL);
  const original = await shop.serve({ SMTP_URL: mail.url });
  const buyer = await shop.signIn(original);
  mail.fail('down');
  const { scan, jaw, order, invoice } = await doCoreJob(buyer);
  const photo = await buyer.download(scan.photoUrl);

  const backup = temporaryFolder();
  await dumpDatabase(shop.settings.DATABASE_URL, path.join(backup, 'shop.dump'));
  await copyFiles(remote(bucket), path.join(backup, 'files'));
  await original.stop('SIGKILL');

  const [postgres, newBucket] = await Promise.all([startPostgres(), storage.createBucket()]);
  atTheEnd(postgres.remove);
  const { url } = await createDatabase(postgres.url);
  await restoreDatabase(url, path.join(backup, 'shop.dump'));
  await copyFiles(path.join(backup, 'files'), remote(newBucket));
  const restored = await shop.serve({ DATABASE_URL: url, ...newBucket });

  const { refreshToken } = buyer;
  const { accessToken } = await apiClient(restored.url).call(accountRoutes.refresh, {
    body: { refreshToken },
  });
  const again = { ...buyer, ...apiClient(restored.url, accessToken) };
  const { items } = await again.call(orderRoutes.listOrders);
  expect(items).toEqual([{ ...order, documents: [{ ...order.documents[0], pdfUrl: expect.any(String) }] }]);
  expect((await again.download(items[0]!.documents[0]!.pdfUrl)).equals(invoice)).toBe(true);
  expect((await again.download(scan.photoUrl)).equals(photo)).toBe(true);
  const lastLetter = () => shop.services.mailbox.lettersTo(buyer.email)[0]!;
  await eventually(() => expect(lastLetter().attachments[0]!.content.equals(invoice)).toBe(true));

  await putInCart(again, jaw.id);
  expect(Number((await placeOrder(again)).number)).toBeGreaterThan(Number(order.number));
});
