import { setTimeout as sleep } from 'node:timers/promises';

const PAUSES_MS = [0, 100, 400, 1000, 2000, 3000];

/** Asks about a carrier's background work for a few seconds. Undefined when it is still not done. */
export async function poll<Result>(ask: () => Promise<Result | undefined>): Promise<Result | undefined> {
  for (const pauseMs of PAUSES_MS) {
    await sleep(pauseMs);
    const result = await ask();
    if (result !== undefined) return result;
  }
  return undefined;
}
