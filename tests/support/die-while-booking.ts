// A server that is killed once every carrier has taken a booking, before it has read any of their answers.
import { openShop } from '@/api/server/shop';
import { BOOKING_CALLS } from './parcels';

const awaited = new Set(Object.values(BOOKING_CALLS));
const realFetch = fetch;

globalThis.fetch = async (url, init) => {
  const response = await realFetch(url, init);
  const call = [...awaited].find((path) => path.test(String(url)));
  if (!call) return response;
  awaited.delete(call);
  if (awaited.size === 0) process.kill(process.pid, 'SIGKILL');
  return new Promise(() => undefined);
};

await (await openShop(process.env)).listen();
