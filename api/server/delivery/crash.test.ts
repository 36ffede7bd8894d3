import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { expect, onTestFinished, test } from 'vitest';
import { CARRIER_METHODS } from '@/api/contract/delivery';
import { createDatabase, POSTGRES_URL } from '@/tests/support/database';
import { keptDelivery } from '@/tests/support/parcels';
import type { TestShop, TestUser } from '@/tests/support/shop';
import { ensureUser } from '../accounts/users';
import { openDemo } from '../demo';

// The embedded database serves one process only.
test.runIf(POSTGRES_URL)(
  'a server killed in mid-booking leaves exactly one shipment with each carrier',
  { timeout: 180_000 },
  async () => {
    const [database, folder] = [
      await createDatabase(),
      await mkdtemp(path.join(tmpdir(), 'jaw-shop-crash-')),
    ];
    const variables = { PORT: '0', DATABASE_URL: database.url, DATA_DIR: folder, LOG_LEVEL: 'error' };
    // It runs no job until it listens, so the bookings go to the process that dies.
    const survivor = await openDemo(variables);
    onTestFinished(async () => {
      await survivor.close();
      await database.drop();
      await rm(folder, { recursive: true });
    });
    const shop = { ...survivor, db: survivor.platform.db } as unknown as TestShop;
    const buyer = { id: await ensureUser(shop.db, 'buyer@zavod.example', new Date()) } as TestUser;
    const orders = await Promise.all(
      CARRIER_METHODS.map((method) => keptDelivery(shop, buyer, method, 'door')),
    );
    for (const order of orders) await order.book();
    const states = () => Promise.all(orders.map(async (order) => (await order.shipment()).state));
    const held = () => CARRIER_METHODS.map((method) => shop.services.carriers[method].shipments);

    const env = {
      ...variables,
      ...shop.services.variables,
      HOST: '127.0.0.1',
      PUBLIC_URL: 'http://localhost',
      SECRET_KEY: 'k'.repeat(32),
    };
    const doomed = spawn(process.execPath, ['--import', 'tsx', 'tests/support/die-while-booking.ts'], {
      env: { ...process.env, ...env },
      stdio: 'inherit',
    });
    onTestFinished(() => void doomed.kill());
    expect(await once(doomed, 'exit')).toEqual([null, 'SIGKILL']);
    expect(await states()).toEqual(['booking', 'booking', 'booking']);
    expect(held().map(({ length }) => length)).toEqual([1, 1, 1]);

    await survivor.listen();
    await expect.poll(states, { timeout: 120_000, interval: 500 }).toEqual(['booked', 'booked', 'booked']);
    const ours = await Promise.all(orders.map(async (order) => (await order.shipment()).trackingNos));
    expect(held().map((shipments) => shipments.map(({ trackingNo }) => trackingNo))).toEqual(ours);
  },
);
