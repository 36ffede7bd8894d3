import { parseArgs } from 'node:util';
import { releaseSpareMemory } from '../platform/memory';
import { closeOnSignal, openProduction, type Command } from './command';

export const run: Command = async (args) => {
  parseArgs({ args });
  const shop = await openProduction();
  closeOnSignal(shop);
  await releaseSpareMemory();
  console.log(`Listening on ${await shop.listen()}`);
};
