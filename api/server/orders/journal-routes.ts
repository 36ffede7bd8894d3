import { desc, eq, sql, type SQL } from 'drizzle-orm';
import { settingsRoutes } from '@/api/contract/settings';
import type { Platform } from '../platform/platform';
import { managerChanges, users } from '../platform/tables';
import { orders } from './tables';

/** The id in a change's subject, when the subject is of one of these kinds. */
const subjectId = (kinds: string): SQL =>
  sql`substring(${managerChanges.subject}, ${`^(?:${kinds}):(.+)`}::text)::uuid`;

/** A buyer is named as the journal is read, so that erasure takes the name out of it. */
export function serveJournal({ http, db }: Platform): void {
  http.handle(settingsRoutes.listChanges, async ({ query: { subject, limit } }) => {
    const rows = await db
      .select({ change: managerChanges, orderNumber: orders.number, buyerEmail: users.email })
      .from(managerChanges)
      .leftJoin(orders, eq(orders.id, subjectId('order')))
      .leftJoin(users, eq(users.id, subjectId('customer|chat')))
      .where(subject ? eq(managerChanges.subject, subject) : undefined)
      .orderBy(desc(managerChanges.id))
      .limit(limit);
    return {
      items: rows.map(({ change, orderNumber, buyerEmail }) => ({
        ...change,
        about: orderNumber ? `Заказ № ${orderNumber}` : buyerEmail,
        at: change.at.toISOString(),
      })),
    };
  });
}
