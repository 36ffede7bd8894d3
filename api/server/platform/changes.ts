import { sql } from 'drizzle-orm';
import type { Db } from './database';
import type { User } from './http';
import { managerChanges } from './tables';

/** `subject` is like `product:<id>`. `summary` is Russian and names no buyer, since it outlives erasure. */
export interface Change {
  subject: string;
  summary: string;
}

export type Manager = Pick<User, 'email'>;

/** Records which manager made the changes, in the transaction that makes them. */
export async function recordChanges(tx: Db, manager: Manager, changes: Change[]): Promise<void> {
  // One parameter, since a price list brings more rows than a statement has parameters.
  await tx.execute(sql`
    insert into ${managerChanges} (manager, subject, summary)
    select ${manager.email}, subject, summary
    from json_to_recordset(${JSON.stringify(changes)}::json) as change(subject text, summary text)`);
}

export function recordChange(tx: Db, manager: Manager, subject: string, summary: string): Promise<void> {
  return recordChanges(tx, manager, [{ subject, summary }]);
}
