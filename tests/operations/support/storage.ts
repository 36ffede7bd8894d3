import { randomUUID } from 'node:crypto';
import { writeFileSync } from 'node:fs';
import path from 'node:path';
import { AwsClient } from 'aws4fetch';
import { expect } from 'vitest';
import { freePort } from '@/scripts/free-port';
import { startProgram, temporaryFolder } from './programs';

const KEYS = { accessKeyId: 'shop', secretAccessKey: 'storage-secret-for-tests' };

/** SeaweedFS on loopback, which checks signatures. `weed` must be on PATH. */
export async function startStorage() {
  const folder = temporaryFolder();
  const config = path.join(folder, 's3.json');
  const credentials = [{ accessKey: KEYS.accessKeyId, secretKey: KEYS.secretAccessKey }];
  const actions = ['Admin', 'Read', 'Write', 'List'];
  writeFileSync(config, JSON.stringify({ identities: [{ name: 'shop', credentials, actions }] }));

  const flags: Record<string, unknown> = {
    dir: folder,
    ip: '127.0.0.1',
    'ip.bind': '127.0.0.1',
    'master.telemetry': false,
    'master.peers': 'none',
    'master.volumeSizeLimitMB': 256,
    'volume.max': 64,
    'volume.minFreeSpace': '50MiB',
    s3: true,
    's3.config': config,
    's3.port.iceberg': 0,
  };
  for (const part of ['master', 'volume', 'filer', 's3']) {
    flags[`${part}.port`] = await freePort();
    flags[`${part}.port.grpc`] = await freePort();
  }
  const args = Object.entries(flags).map(([name, value]) => `-${name}=${value}`);
  const weed = startProgram('weed', ['server', ...args], { cwd: folder });
  const url = `http://127.0.0.1:${flags['s3.port']}`;
  const client = new AwsClient({ ...KEYS, service: 's3', region: 'ru-central1', retries: 0 });

  /** Gives the settings of a new, empty bucket. */
  async function createBucket() {
    const bucketUrl = `${url}/shop-${randomUUID()}`;
    await weed.until(async () => {
      await client.fetch(bucketUrl, { method: 'PUT' });
      // The first write waits for a volume, and the second until the server is some 15 seconds old.
      for (const body of ['first', 'second'])
        expect((await client.fetch(`${bucketUrl}/probe`, { method: 'PUT', body })).status).toBe(200);
    });
    await client.fetch(`${bucketUrl}/probe`, { method: 'DELETE' });
    return {
      S3_BUCKET_URL: bucketUrl,
      S3_ACCESS_KEY_ID: KEYS.accessKeyId,
      S3_SECRET_ACCESS_KEY: KEYS.secretAccessKey,
    };
  }

  return { createBucket };
}
