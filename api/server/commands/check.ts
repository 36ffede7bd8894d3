import { parseArgs } from 'node:util';
import { CARRIER_METHODS, METHOD_TITLES } from '@/api/contract/delivery';
import { CarrierError, type Carrier } from '../delivery/carrier';
import { createCarriers } from '../delivery/carriers';
import { deliveryEnvironment } from '../delivery/environment';
import { OperatorError, readEnvironment, type Variables } from '../platform/environment';
import type { Command } from './command';

async function verdictOn(carrier: Carrier | undefined): Promise<string> {
  if (!carrier) return 'off, since it has no settings';
  try {
    return `ok, ${await carrier.check()}`;
  } catch (error) {
    if (!(error instanceof CarrierError)) throw error;
    process.exitCode = 1;
    return `FAILED (${error.code}): ${error.message}`;
  }
}

async function checkCarriers(variables: Variables): Promise<void> {
  const carriers = createCarriers(readEnvironment({ delivery: deliveryEnvironment }, variables).delivery);
  if (carriers.length === 0) throw new OperatorError('No carrier is configured: see docs/carriers.md.');
  for (const method of CARRIER_METHODS) {
    console.log(
      `${METHOD_TITLES[method]}: ${await verdictOn(carriers.find((one) => one.method === method))}`,
    );
  }
}

export const run: Command = async (args) => {
  const { demo } = parseArgs({ args, options: { demo: { type: 'boolean' } } }).values;
  if (!demo) return checkCarriers(process.env);
  const { startCarrierStandIns } = await import('../demo/carriers');
  const standIns = await startCarrierStandIns({ now: () => new Date() });
  await checkCarriers(standIns.variables).finally(standIns.close);
};
