import { once } from 'node:events';
import { createServer } from 'node:net';

// Below the range that systems give to outgoing connections, so that a port stays free while its server restarts.
const FIRST_PORT = 10_000;
const PORTS = 20_000;

// A port is free until its server starts, so processes that start together each count from a place of their own.
let next = process.pid * 32;

export async function freePort(): Promise<number> {
  for (;;) {
    const port = FIRST_PORT + (next++ % PORTS);
    const probe = createServer().listen(port, '127.0.0.1');
    try {
      await once(probe, 'listening');
    } catch (error) {
      if ((error as NodeJS.ErrnoException).code === 'EADDRINUSE') continue;
      throw error;
    }
    await once(probe.close(), 'close');
    return port;
  }
}
