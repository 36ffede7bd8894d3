import { and, eq, inArray, isNotNull, lt, or, sql, type SQL } from 'drizzle-orm';
import type { officeOrderRoutes } from '@/api/contract/office-orders';
import type { ParsedInput } from '@/api/contract/route';
import { moscowDay } from '@/utils/moscow-time';
import { users } from '../platform/tables';
import { isOwed } from './credit';
import type { Parts } from './parts';
import { orders } from './tables';

type Search = ParsedInput<typeof officeOrderRoutes.listOrders>['query'];

function matchesText({ db }: Parts, typed: string): SQL | undefined {
  if (/^(\d{10}|\d{12})$/.test(typed)) return sql`${orders.buyer} ->> 'inn' = ${typed}`;
  // A payment names the invoice, whose number is the order's with a version after it.
  const number = /^[№#]?\s*(\d{1,9})(-\d+)?$/.exec(typed)?.[1];
  if (number) return eq(orders.number, Number(number));
  if (typed.includes('@')) {
    return inArray(
      orders.userId,
      db.select({ id: users.id }).from(users).where(eq(users.email, typed.toLowerCase())),
    );
  }
  const words = typed.match(/[\p{L}\d]+/gu) ?? [''];
  // A regular expression, so that е and ё find each other.
  const holds = (word: string): SQL => sql`${orders.buyer} ->> 'name' ~* ${word.replace(/[её]/gi, '[её]')}`;
  return and(...words.slice(0, 8).map(holds));
}

export async function matchesSearch(
  parts: Parts,
  { q, status, waiting, unpaid, overdue }: Search,
): Promise<SQL | undefined> {
  const unmailed = waiting ? await parts.documents.ordersWithFailedMail() : [];
  return and(
    q ? matchesText(parts, q) : undefined,
    status && eq(orders.status, status),
    waiting ? or(isNotNull(orders.task), inArray(orders.id, unmailed)) : undefined,
    unpaid || overdue ? isOwed : undefined,
    overdue ? lt(orders.payBy, moscowDay(parts.clock.now())) : undefined,
  );
}
