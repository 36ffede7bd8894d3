import { expect, test } from 'vitest';
import { serveLocally, serveStalledReplies } from '@/tests/support/local-server';
import { send } from './http';

test('a reply that stalls halfway is a timeout', async () => {
  const sending = send(await serveStalledReplies(), {}, 1500);
  await expect(sending).rejects.toMatchObject({ failure: 'unknown', code: 'timeout' });
});

test('a redirect is not followed, and leaves the outcome unknown', async () => {
  const asked: string[] = [];
  const url = await serveLocally((request, response) => {
    asked.push(request.url);
    response.writeHead(307, { location: '/elsewhere' }).end();
  });
  await expect(send(`${url}/orders`, {}, 5000)).rejects.toMatchObject({ failure: 'unknown' });
  expect(asked).toEqual(['/orders']);
});
