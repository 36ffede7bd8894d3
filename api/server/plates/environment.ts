import { availableParallelism } from 'node:os';
import { z } from 'zod';

const count = z.coerce.number().int().positive();
const cores = availableParallelism();

export const platesEnvironment = z.object({
  PLATE_MODELS_DIR: z.string().optional(),
  PLATE_WORKERS: count.default(Math.min(2, cores)),
  PLATE_THREADS: count.default(Math.min(2, cores)),
  PLATE_QUEUE: count.default(16),
  PLATE_SCANS_PER_HOUR: count.default(600),
});

export type PlatesConfig = z.output<typeof platesEnvironment>;
