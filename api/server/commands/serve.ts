import { parseArgs } from 'node:util';
import { closeOnSignal, openProduction, type Command } from './command';

export const run: Command = async (args) => {
  parseArgs({ args });
  const shop = await openProduction();
  closeOnSignal(shop);
  console.log(`Listening on ${await shop.listen()}`);
};
