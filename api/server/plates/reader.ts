import type { Piscina } from 'piscina';
import { ApiError, type ErrorReply } from '@/api/contract/errors';
import type { PlateReading } from '@/api/contract/plates';
import { workerFile } from '../platform/worker-file';
import type { PlatesConfig } from './environment';
import type { ListedChuck } from './naming/lexicon';
import type { ModelOptions } from './ocr/models';

export interface Task {
  bytes: Uint8Array;
  /** `ListedChuck[]` as JSON, which a worker compares to tell that the register has changed. */
  register: string;
  keepsPhoto: boolean;
}

export interface ReadPhoto {
  reading: PlateReading;
  /** The copy to store. Empty unless it was asked for. */
  jpeg: Uint8Array;
  /** From decoding to the answer. */
  ms: number;
}

export type TaskResult = ReadPhoto | { refusal: ErrorReply };

export interface Reader {
  /** Refuses with a 429 while the queue is full. */
  read(
    bytes: Uint8Array,
    register: readonly ListedChuck[],
    options?: { keepsPhoto?: boolean },
  ): Promise<ReadPhoto>;
  close(): Promise<void>;
}

async function startPool(config: PlatesConfig): Promise<Piscina<Task, TaskResult>> {
  const { Piscina } = await import('piscina');
  const workerData: ModelOptions = { folder: config.PLATE_MODELS_DIR, threads: config.PLATE_THREADS };
  return new Piscina({
    ...workerFile('plates/reader'),
    workerData,
    minThreads: 1,
    maxThreads: config.PLATE_WORKERS,
    idleTimeout: Infinity,
    // A worker that sleeps between tasks cannot collect its last photo's memory.
    atomics: 'disabled',
  });
}

/** The worker threads that read photos. Nothing is loaded before the first one. */
export function createReader(config: PlatesConfig): Reader {
  let pool: ReturnType<typeof startPool> | undefined;
  let inHand = 0;

  return {
    async read(bytes, chucks, { keepsPhoto = false } = {}) {
      if (inHand >= config.PLATE_QUEUE) {
        throw new ApiError(
          'rate_limited',
          'Сейчас распознаётся много фото. Повторите через несколько секунд',
        );
      }
      const register = JSON.stringify(
        chucks.map(({ id, brand, model, aliases, diameterMm }) => ({
          id,
          brand,
          model,
          aliases,
          diameterMm,
        })),
      );
      inHand++;
      try {
        const result = await (await (pool ??= startPool(config))).run({ bytes, register, keepsPhoto });
        if ('refusal' in result) throw new ApiError(result.refusal.code, result.refusal.message);
        return result;
      } finally {
        inHand--;
      }
    },
    close: async () => (await pool)?.close(),
  };
}
