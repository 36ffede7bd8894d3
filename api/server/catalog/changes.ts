import { and, gte, lt, not, sql } from 'drizzle-orm';
import { onlyRow, type Db } from '../platform/database';
import { productChanges, products } from './tables';

/** PostgreSQL's own record of which transactions had committed at some moment. */
export type Snapshot = string;

export interface Changes {
  snapshot: Snapshot;
  productIds: string[];
}

const TRIGGER_LOCK = 7_100_2680;

/** With a trigger, no writer can forget to report a change: not even an operator's own SQL. */
async function installTrigger(db: Db): Promise<void> {
  await db.transaction(async (tx) => {
    await tx.execute(sql`select pg_advisory_xact_lock(${TRIGGER_LOCK})`);
    const { rows } = await tx.execute(sql`select from pg_trigger where tgname = 'note_product_change'`);
    if (rows.length > 0) return;
    await tx.execute(sql`
      create or replace function note_product_change() returns trigger language plpgsql as $$
      begin
        insert into ${productChanges} values (coalesce(new.id, old.id), pg_current_xact_id())
        on conflict (product_id) do update set changed_in = excluded.changed_in;
        return null;
      end $$`);
    await tx.execute(sql`
      create trigger note_product_change after insert or update or delete on ${products}
      for each row execute function note_product_change()`);
  });
}

/**
 * Gives the products written since a snapshot, or all of them when there is none. A counter would miss a slow
 * transaction that commits after a later one, or else make writers wait for each other. Snapshots do neither.
 */
export async function followChanges(db: Db): Promise<(since?: Snapshot) => Promise<Changes>> {
  await installTrigger(db);
  const { productId, changedIn } = productChanges;
  const [since, now] = [sql`${sql.placeholder('since')}::text::pg_snapshot`, sql`pg_current_snapshot()`];
  const snapshot = sql<Snapshot>`${now}::text`;
  const changed = db
    .select({ snapshot, productIds: sql<string[]>`coalesce(json_agg(${productId}), '[]')` })
    .from(productChanges)
    .where(
      and(
        gte(changedIn, sql`pg_snapshot_xmin(${since})`),
        // A dump restored on another server brings ids that its transactions have yet to reach.
        lt(changedIn, sql`pg_snapshot_xmax(${now})`),
        not(sql`pg_visible_in_snapshot(${changedIn}, ${since})`),
      ),
    )
    .prepare('changed_products');
  const all = db
    .select({ snapshot, productIds: sql<string[]>`coalesce(json_agg(${products.id}), '[]')` })
    .from(products);
  return async (since) => onlyRow(await (since ? changed.execute({ since }) : all.execute()));
}
