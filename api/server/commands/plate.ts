import { readFile } from 'node:fs/promises';
import { ApiError } from '@/api/contract/errors';
import { readShippedRegister } from '../fitment/register';
import { platesEnvironment } from '../plates/environment';
import { createReader } from '../plates/reader';
import { OperatorError, readEnvironment } from '../platform/environment';
import type { Command } from './command';

const UNREAD = { brand: null, model: null, diameterMm: null, confidence: 0, ms: 0 };

function refuse({ message }: Error): never {
  throw new ApiError('not_found', message);
}

export const run: Command = async (files) => {
  if (files.length === 0) throw new OperatorError('Usage: jaw-shop plate PHOTO...');
  const { plates } = readEnvironment({ plates: platesEnvironment }, process.env);
  const register = await readShippedRegister();
  const reader = createReader({ ...plates, PLATE_WORKERS: 1 });

  for (const file of files) {
    try {
      const { reading, ms } = await reader.read(await readFile(file).catch(refuse), register);
      const { brand, model, diameterMm, confidence } = reading;
      console.log(JSON.stringify({ file, brand, model, diameterMm, confidence, ms }));
    } catch (error) {
      // One bad file does not stop the rest.
      if (!(error instanceof ApiError)) throw error;
      console.log(JSON.stringify({ file, ...UNREAD, error: (error as Error).message }));
      process.exitCode = 1;
    }
  }
  await reader.close();
};
