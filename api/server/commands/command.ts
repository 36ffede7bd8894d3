import type { Shop } from '../shop';

// Under the 30 s that supervisors commonly wait before they kill.
const STOP_WITHIN_MS = 25_000;

/** Each file of this folder runs one `jaw-shop` command, given the words after its name. */
export type Command = (args: string[]) => Promise<void>;

export type OpenShop = Shop & { close(): Promise<void> };

export async function openProduction(): Promise<OpenShop> {
  const { openShop } = await import('../shop');
  const shop = await openShop(process.env);
  return { ...shop, close: shop.platform.close };
}

/** Runs a one-off task on production's data, or on the demo's when `isDemo`. Jobs wait for the server. */
export async function withShop<Result>(
  isDemo: boolean,
  task: (shop: Shop) => Promise<Result>,
): Promise<Result> {
  const shop = isDemo ? await (await import('../demo')).openDemo(process.env) : await openProduction();
  try {
    return await task(shop);
  } finally {
    await shop.close();
  }
}

/** Lets requests and jobs in flight finish when the process is asked to stop. */
export function closeOnSignal(shop: OpenShop): void {
  let closing: Promise<void> | undefined;
  function abandon(err: unknown): never {
    // Open transactions roll back, and another process takes the jobs over.
    shop.platform.log.error({ err }, 'stopped with work unfinished');
    process.exit(1);
  }
  function close(): Promise<void> {
    setTimeout(abandon, STOP_WITHIN_MS, new Error('Shutdown took too long'));
    return shop.close().then(() => process.exit(0), abandon);
  }
  for (const signal of ['SIGINT', 'SIGTERM']) {
    process.on(signal, () => (closing ??= close()));
  }
}
