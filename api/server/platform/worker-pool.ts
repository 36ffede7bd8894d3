import type { Piscina } from 'piscina';
import type { Platform } from './platform';
import { workerFile } from './worker-file';

const WORKER_IDLE_MS = 60_000;

export type RunInWorker = <Result>(task: unknown, exportName?: string) => Promise<Result>;

/** Runs a `*.worker.ts` file's functions in one thread, which starts on first use and ends when idle. */
export function createWorkerPool(platform: Pick<Platform, 'onClose'>, worker: string): RunInWorker {
  let pool: Promise<Piscina> | undefined;
  platform.onClose(async () => (await pool)?.destroy());
  return async (task, name = 'default') => {
    pool ??= import('piscina').then(
      ({ Piscina }) =>
        new Piscina({ ...workerFile(worker), minThreads: 0, maxThreads: 1, idleTimeout: WORKER_IDLE_MS }),
    );
    return (await pool).run(task, { name });
  };
}
