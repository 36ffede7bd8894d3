import { eq } from 'drizzle-orm';
import { DONE } from '@/api/contract/common';
import { officeOrderRoutes } from '@/api/contract/office-orders';
import { recordChange } from '../platform/changes';
import { found } from '../platform/errors';
import type { Platform } from '../platform/platform';
import { users } from '../platform/tables';
import { deferrals } from './tables';

export function serveDeferrals({ http, db }: Platform): void {
  http.handle(officeOrderRoutes.listDeferrals, async () => ({
    items: await db
      .select({ email: users.email, deferralDays: deferrals.days })
      .from(deferrals)
      .innerJoin(users, eq(users.id, deferrals.userId))
      .orderBy(users.email),
  }));

  http.handle(officeOrderRoutes.grantDeferral, ({ body: { email, days }, user }) =>
    db.transaction(async (tx) => {
      const [buyer] = await tx.select().from(users).where(eq(users.email, email)).for('no key update');
      const { id: userId } = found(buyer, 'Покупателя с таким адресом нет');
      await tx.delete(deferrals).where(eq(deferrals.userId, userId));
      if (days > 0) await tx.insert(deferrals).values({ userId, days });
      await recordChange(tx, user, `customer:${userId}`, `Отсрочка платежа, дней: ${days}`);
      return DONE;
    }),
  );
}
