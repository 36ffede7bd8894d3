import { text } from 'node:stream/consumers';
import { expect, test } from 'vitest';
import { serveLocally, serveStalledReplies } from '@/tests/support/local-server';
import { s3Store } from './files';

const storeAt = (url: string) =>
  s3Store(
    { S3_BUCKET_URL: url, S3_REGION: 'ru-central1', S3_ACCESS_KEY_ID: 'id', S3_SECRET_ACCESS_KEY: 'secret' },
    { error() {} },
  );

test('a bucket that stalls is given up on', async () => {
  const store = storeAt(await serveStalledReplies());
  await expect(store.get('invoice.pdf')).rejects.toMatchObject({ code: 'unavailable' });
});

test.each([
  { statuses: [503, 429, 200], outcome: 'stored' },
  { statuses: [500, 500, 500], outcome: 'unavailable' },
  { statuses: [403], outcome: 'unavailable' },
])('a file that a bucket answers with $statuses is $outcome', async ({ statuses, outcome }) => {
  const received: object[] = [];
  const url = await serveLocally(async (request, response) => {
    received.push({ length: request.headers['content-length'], body: await text(request) });
    response.writeHead(statuses[received.length - 1]).end();
  });
  const putting = storeAt(url).put('invoice.pdf', Buffer.from('%PDF-'));
  expect(await putting.then(() => 'stored').catch(({ code }) => code)).toBe(outcome);
  expect(received).toEqual(statuses.map(() => ({ length: '5', body: '%PDF-' })));
});
