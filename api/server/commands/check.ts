import { randomUUID } from 'node:crypto';
import { parseArgs } from 'node:util';
import type { z } from 'zod';
import { CARRIER_METHODS, METHOD_TITLES } from '@/api/contract/delivery';
import { CarrierError } from '../delivery/carrier';
import { createCarriers } from '../delivery/carriers';
import { deliveryEnvironment } from '../delivery/environment';
import {
  OperatorError,
  platformEnvironment,
  readEnvironment,
  s3Environment,
  type Variables,
} from '../platform/environment';
import { s3Store } from '../platform/files';
import { createMailer } from '../platform/mail';
import type { Command } from './command';

/** Gives what worked. Null for a service that has no settings. */
type Trial = (() => Promise<string>) | null;

async function tryMail(smtpUrl: string): Promise<string> {
  await createMailer(smtpUrl, '').check();
  return 'the server accepts the connection';
}

async function tryBucket(config: NonNullable<z.output<typeof s3Environment>>): Promise<string> {
  // The store tells its callers only that it is down, and its log why.
  let reason: unknown;
  const store = s3Store(config, { error: (entry: unknown) => (reason = (entry as { err: unknown }).err) });
  const key = `checks/${randomUUID()}`;
  try {
    await store.put(key, Buffer.from(key));
    if (String(await store.get(key)) !== key) throw new Error('A file came back changed');
    await store.remove(key);
  } catch (error) {
    throw reason ?? error;
  }
  return 'a file was written, read and deleted';
}

async function verdictOn(trial: Trial): Promise<string> {
  if (!trial) return 'off, since it has no settings';
  try {
    return `ok, ${await trial()}`;
  } catch (error) {
    process.exitCode = 1;
    return `FAILED${error instanceof CarrierError ? ` (${error.code})` : ''}: ${(error as Error).message}`;
  }
}

async function checkServices(variables: Variables): Promise<void> {
  const mailEnvironment = platformEnvironment.pick({ SMTP_URL: true }).partial();
  const { mail, s3, delivery } = readEnvironment(
    { mail: mailEnvironment, s3: s3Environment, delivery: deliveryEnvironment },
    variables,
  );
  const { SMTP_URL } = mail;
  const carriers = createCarriers(delivery);
  const trials: Record<string, Trial> = {
    Mail: SMTP_URL ? () => tryMail(SMTP_URL) : null,
    Bucket: s3 && (() => tryBucket(s3)),
  };
  for (const method of CARRIER_METHODS) {
    const carrier = carriers.find((one) => one.method === method);
    trials[METHOD_TITLES[method]] = carrier ? () => carrier.check() : null;
  }
  if (!Object.values(trials).some(Boolean))
    throw new OperatorError('No mail server, bucket or carrier is configured: see .env.example.');
  for (const [service, trial] of Object.entries(trials)) console.log(`${service}: ${await verdictOn(trial)}`);
}

export const run: Command = async (args) => {
  const { demo } = parseArgs({ args, options: { demo: { type: 'boolean' } } }).values;
  if (!demo) return checkServices(process.env);
  const { startDemoServices } = await import('../demo/services');
  const services = await startDemoServices({ now: () => new Date() });
  await checkServices(services.variables).finally(services.close);
};
