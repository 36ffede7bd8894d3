import { eq } from 'drizzle-orm';
import type { Account } from '@/api/contract/accounts';
import { onlyRow, type Db } from '../platform/database';
import { found } from '../platform/errors';
import type { User } from '../platform/http';
import { users } from '../platform/tables';
import { identities } from './tables';

/** The id of the user with this address, who is created if new. A `role` is given to an existing user too. */
export async function ensureUser(db: Db, email: string, now: Date, role?: User['role']): Promise<string> {
  const rows = await db
    .insert(users)
    .values({ email, role, createdAt: now })
    .onConflictDoUpdate({ target: users.email, set: { email, role } })
    .returning({ id: users.id });
  return onlyRow(rows).id;
}

export async function readAccount(db: Db, userId: string): Promise<Account> {
  const rows = await db
    .select({ user: users, provider: identities.provider })
    .from(users)
    .leftJoin(identities, eq(identities.userId, users.id))
    .where(eq(users.id, userId));
  const { user } = found(rows[0], 'Учётная запись не найдена');
  const providers = new Set(rows.flatMap((row) => row.provider ?? []));
  return { ...user, createdAt: user.createdAt.toISOString(), authProviders: ['email', ...providers] };
}
