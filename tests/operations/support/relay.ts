import { once } from 'node:events';
import { connect, createServer, type AddressInfo, type Socket } from 'node:net';
import { atTheEnd } from './programs';

export type Outage = 'down' | 'hanging';

/** Stands between the shop and a local service, and gives the address to use in the service's place. */
export async function startRelay(serviceUrl: string) {
  const target = new URL(serviceUrl);
  const sockets = new Set<Socket>();
  let outage: Outage | null = null;
  let contacts = 0;
  let held: (() => void)[] = [];
  const dropAll = () => sockets.forEach((socket) => socket.destroy());

  function pass(from: Socket, to: Socket) {
    const inTurn = (step: () => void) => (outage === 'hanging' ? held.push(step) : step());
    sockets.add(from);
    from.on('data', (bytes) => inTurn(() => to.write(bytes)));
    from.on('error', () => to.destroy());
    from.on('close', () => {
      sockets.delete(from);
      // What a caller gave up on never arrives.
      if (outage) to.destroy();
      else to.end();
    });
  }

  const server = createServer((caller) => {
    contacts += 1;
    caller.on('data', () => (contacts += 1));
    if (outage === 'down') return void caller.resetAndDestroy();
    const service = connect(Number(target.port), target.hostname);
    pass(caller, service);
    pass(service, caller);
  }).listen(0, '127.0.0.1');
  await once(server, 'listening');
  atTheEnd(() => {
    dropAll();
    server.close();
  });
  const url = new URL(serviceUrl);
  url.port = String((server.address() as AddressInfo).port);

  return {
    url: url.href,
    /** Grows whenever the shop connects or sends. */
    contacts: () => contacts,
    fail(kind: Outage) {
      outage = kind;
      if (kind === 'down') dropAll();
    },
    recover() {
      outage = null;
      for (const step of held) step();
      held = [];
    },
  };
}
