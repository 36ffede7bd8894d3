import type { Db } from './database';
import type { User } from './http';
import { managerChanges } from './tables';

/**
 * Records which manager made a change, in the transaction that makes it.
 * `subject` is like `product:<id>`. `summary` is Russian and names no buyer, since it outlives erasure.
 */
export async function recordChange(
  tx: Db,
  manager: Pick<User, 'email'>,
  subject: string,
  summary: string,
): Promise<void> {
  await tx.insert(managerChanges).values({ manager: manager.email, subject, summary });
}
