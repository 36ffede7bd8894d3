import type { Piscina } from 'piscina';
import type { Platform } from '../platform/platform';
import { workerFile } from '../platform/worker-file';
import type { PdfTask } from './pdf.worker';

const WORKER_IDLE_MS = 60_000;

/** Makes PDFs in a worker thread, which starts on first use and ends when idle. */
export function createPdfRenderer(platform: Platform): (task: PdfTask) => Promise<Uint8Array> {
  let pool: Promise<Piscina> | undefined;
  platform.onClose(async () => (await pool)?.destroy());
  return async (task) => {
    pool ??= import('piscina').then(
      ({ Piscina }) =>
        new Piscina({
          ...workerFile('documents/pdf'),
          minThreads: 0,
          maxThreads: 1,
          idleTimeout: WORKER_IDLE_MS,
        }),
    );
    return (await pool).run(task);
  };
}
