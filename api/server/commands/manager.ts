import { parseArgs } from 'node:util';
import { email } from '@/api/contract/common';
import { ensureUser } from '../accounts/users';
import { OperatorError } from '../platform/environment';
import { withShop, type Command } from './command';

export const run: Command = async (args) => {
  const { values, positionals } = parseArgs({
    args,
    allowPositionals: true,
    options: { revoke: { type: 'boolean' }, demo: { type: 'boolean', default: false } },
  });
  const { data: address } = email.safeParse(positionals[0]);
  if (!address) throw new OperatorError('Give the manager’s e-mail address: jaw-shop manager EMAIL');
  const role = values.revoke ? 'buyer' : 'manager';
  await withShop(values.demo, ({ platform }) => ensureUser(platform.db, address, platform.clock.now(), role));
  console.log(`${address} is now a ${role}.`);
};
