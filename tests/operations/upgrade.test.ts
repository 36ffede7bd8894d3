import { cpSync, readdirSync } from 'node:fs';
import path from 'node:path';
import { expect, test } from 'vitest';
import { cartRoutes } from '@/api/contract/cart';
import { chatRoutes } from '@/api/contract/chat';
import { orderRoutes } from '@/api/contract/orders';
import { pointsRoutes } from '@/api/contract/points';
import { shipmentRoutes } from '@/api/contract/shipments';
import { toolingRoutes } from '@/api/contract/tooling';
import { createDatabase, query } from '@/tests/support/database';
import { rowsOf } from '@/tests/support/full-shop';
import { COMPANY, placeOrder, readInvoice } from '@/tests/support/ordering';
import { restoreDatabase } from './support/dumps';
import { prepareInstallation } from './support/installation';
import { temporaryFolder } from './support/programs';

const RELEASES = path.join(import.meta.dirname, 'releases');

const schemaOf = (url: string) =>
  query(
    url,
    `select concat_ws(' ', table_name, column_name, udt_name, is_nullable, column_default) as part
       from information_schema.columns where table_schema = 'public'
     union select indexdef from pg_indexes where schemaname = 'public'
     union select conname || ' ' || pg_get_constraintdef(oid) from pg_constraint where connamespace = 'public'::regnamespace
     order by 1`,
  );

test.for(readdirSync(RELEASES))(
  'the data of release %s comes through the migrations whole',
  async (release) => {
    const DATA_DIR = temporaryFolder();
    const shop = await prepareInstallation({ DATA_DIR });
    cpSync(path.join(RELEASES, release, 'files'), path.join(DATA_DIR, 'files'), { recursive: true });
    await restoreDatabase(shop.settings.DATABASE_URL!, path.join(RELEASES, release, 'shop.dump'));
    const dumped = await rowsOf(shop);

    // This migrates and runs no job, so nothing expires meanwhile.
    const migrate = (changes = {}) => shop.command(['manager', 'new@shop.example'], changes);
    const fresh = await createDatabase(shop.postgres.url);
    await Promise.all([migrate(), migrate({ DATABASE_URL: fresh.url })]);
    expect(await schemaOf(shop.settings.DATABASE_URL!)).toEqual(await schemaOf(fresh.url));

    // A migration that moves or reshapes data must map the old rows here.
    const migrated = await rowsOf(shop);
    for (const [table, rows] of Object.entries(dumped)) {
      const columns = Object.keys(JSON.parse(rows[0]!));
      const oldPart = (row: string) => JSON.stringify(columns.map((column) => JSON.parse(row)[column]));
      const kept = new Set(migrated[table]?.map(oldPart));
      expect(
        rows.filter((row) => !kept.has(oldPart(row))),
        table,
      ).toEqual([]);
    }

    const buyer = await shop.signIn(await shop.serve(), 'buyer@zavod.example');
    const { items: orders } = await buyer.call(orderRoutes.listOrders);
    expect(orders.map(({ status }) => status)).toEqual(['confirmed', 'delivered']);
    for (const order of orders) {
      expect((await readInvoice(await buyer.download(order.documents[0]!.pdfUrl))).text).toContain(
        COMPANY.name,
      );
      expect((await buyer.send(shipmentRoutes.getOrderDelivery, { params: order })).status).toBe(200);
    }
    const [chuck] = (await buyer.call(toolingRoutes.listChucks)).items;
    expect((await buyer.download(chuck!.platePhotoUrl!)).length).toBeGreaterThan(0);
    expect((await buyer.call(chatRoutes.listMessages, { params: buyer })).items).toContainEqual(
      expect.objectContaining({ text: 'buyer' }),
    );
    expect(await buyer.call(pointsRoutes.getPoints)).toMatchObject({ balance: 50 });
    expect((await buyer.call(cartRoutes.getCart)).lines).toHaveLength(1);
    expect(Number((await placeOrder(buyer)).number)).toBeGreaterThan(Number(orders[0]!.number));
  },
);
