import { randomUUID } from 'node:crypto';
import { mkdir, readFile, rename, rm, writeFile } from 'node:fs/promises';
import path from 'node:path';
import { setTimeout as sleep } from 'node:timers/promises';
import { AwsClient } from 'aws4fetch';
import type { FastifyBaseLogger } from 'fastify';
import type { z } from 'zod';
import { ApiError } from '@/api/contract/errors';
import type { s3Environment } from './environment';

/** Keys are ours, like `photos/<id>.jpg`, never a user's text. A store that is down refuses with a 503. */
export interface FileStore {
  put(key: string, bytes: Uint8Array): Promise<void>;
  /** Null when there is no such file. */
  get(key: string): Promise<Buffer | null>;
  remove(key: string): Promise<void>;
}

export function folderStore(folder: string): FileStore {
  return {
    async put(key, bytes) {
      const file = path.join(folder, key);
      const unfinished = `${file}.${randomUUID()}.part`;
      await mkdir(path.dirname(file), { recursive: true });
      await writeFile(unfinished, bytes, { flush: true });
      await rename(unfinished, file);
    },
    get: (key) =>
      readFile(path.join(folder, key)).catch((error: NodeJS.ErrnoException) => {
        if (error.code === 'ENOENT') return null;
        throw error;
      }),
    remove: (key) => rm(path.join(folder, key), { force: true }),
  };
}

const S3_TIMEOUT_MS = 7000;
const S3_ATTEMPTS = 3;
const S3_PAUSE_MS = 50;

export function s3Store(
  config: NonNullable<z.output<typeof s3Environment>>,
  log: Pick<FastifyBaseLogger, 'error'>,
): FileStore {
  const client = new AwsClient({
    service: 's3',
    region: config.S3_REGION,
    accessKeyId: config.S3_ACCESS_KEY_ID,
    secretAccessKey: config.S3_SECRET_ACCESS_KEY,
  });

  async function request(method: string, key: string, body?: Uint8Array): Promise<Buffer | null> {
    const signal = AbortSignal.timeout(S3_TIMEOUT_MS);
    try {
      for (let attempt = 1; ; attempt++) {
        const signed = await client.sign(`${config.S3_BUCKET_URL}/${key}`, {
          method,
          body: body as BodyInit,
        });
        // `client.fetch` puts the signal in a Request, and Node forgets it once that is garbage-collected.
        const response = await fetch(signed, { signal });
        const reply = Buffer.from(await response.arrayBuffer());
        if (response.ok) return reply;
        // A missing bucket is a 404 too, and must not pass for a missing file.
        if (response.status === 404 && reply.includes('NoSuchKey')) return null;
        const mayPass = response.status >= 500 || response.status === 429;
        if (!mayPass || attempt === S3_ATTEMPTS)
          throw new Error(`The file store answered ${response.status}`);
        await sleep(S3_PAUSE_MS * attempt);
      }
    } catch (err) {
      log.error({ err }, 'file store failed');
      throw new ApiError('unavailable', 'Хранилище файлов временно недоступно. Повторите через минуту');
    }
  }

  return {
    put: async (key, bytes) => void (await request('PUT', key, bytes)),
    get: (key) => request('GET', key),
    remove: async (key) => void (await request('DELETE', key)),
  };
}
