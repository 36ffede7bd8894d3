import { once } from 'node:events';
import { createServer, type RequestListener } from 'node:http';
import type { AddressInfo } from 'node:net';
import { setFlagsFromString } from 'node:v8';
import { runInNewContext } from 'node:vm';
import { onTestFinished } from 'vitest';

/** Gives the address of a loopback server that lasts as long as the test. */
export async function serveLocally(answer: RequestListener): Promise<string> {
  const server = createServer(answer).listen(0, '127.0.0.1');
  await once(server, 'listening');
  onTestFinished(() => server.close().closeAllConnections());
  return `http://127.0.0.1:${(server.address() as AddressInfo).port}`;
}

/** Begins each reply and never ends it. Garbage is collected meanwhile, which can cost `fetch` its timeout. */
export function serveStalledReplies(): Promise<string> {
  setFlagsFromString('--expose-gc');
  const collecting = setInterval(runInNewContext('gc'), 200);
  onTestFinished(() => clearInterval(collecting));
  return serveLocally((_, response) => response.write('{'));
}
