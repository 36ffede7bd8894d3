import path from 'node:path';
import type { FastifyBaseLogger } from 'fastify';
import type { z } from 'zod';
import type { Seller, TradeTerms } from '@/api/contract/settings';
import { CALENDAR_2027, type Calendar } from '@/utils/calendar';
import { startBroadcast, type Broadcast } from './broadcast';
import type { Clock } from './clock';
import { createDadata, type Dadata, type dadataEnvironment } from './dadata';
import { openPostgres, type Database, type Db } from './database';
import type { platformEnvironment, s3Environment } from './environment';
import { folderStore, s3Store, type FileStore } from './files';
import { createHttp, type Http } from './http';
import { guardRealData } from './installation';
import { createJobs, startQueue, type Jobs } from './jobs';
import { createMailer, type Mailer } from './mail';
import { createPhotos, type Photos } from './photos';
import { createRateLimits, type RateLimits } from './rate-limits';
import { createServer } from './server';
import { createShopSetting, type ShopSetting } from './shop-settings';
import { createSigner, type Signer } from './signer';

/** What every concept of the server is built on. */
export interface Platform {
  config: z.output<typeof platformEnvironment>;
  /** Null in production. */
  demo: { managerEmail: string } | null;
  log: FastifyBaseLogger;
  clock: Clock;
  http: Http;
  db: Db;
  jobs: Jobs;
  broadcast: Broadcast;
  limits: RateLimits;
  signer: Signer;
  files: FileStore;
  photos: Photos;
  mail: Mailer;
  /** Null when it is not configured. */
  dadata: Dadata | null;
  settings: {
    seller: ShopSetting<Seller>;
    tradeTerms: ShopSetting<TradeTerms>;
    calendar: ShopSetting<Calendar>;
  };
  /** Runs at shutdown, after requests and jobs have ended and before the database closes. */
  onClose(release: () => Promise<void> | void): void;
  close(): Promise<void>;
}

/** What the demo puts in place of production's parts. */
export interface DemoParts {
  managerEmail: string;
  clock: Clock;
  database?: Database;
}

interface PlatformConfig {
  platform: Platform['config'];
  s3: z.output<typeof s3Environment>;
  dadata: z.output<typeof dadataEnvironment>;
  seller: Seller;
}

const INITIAL_TERMS: TradeTerms = { vatRatePercent: 22, payWithinWorkingDays: 5, maxUnpaidOrders: 5 };
const JOB_SHUTDOWN_MS = 15_000;

export async function openPlatform(
  { platform: config, s3, dadata, seller }: PlatformConfig,
  demo?: DemoParts,
): Promise<Platform> {
  const server = await createServer(config);
  const { log } = server;
  const clock = demo?.clock ?? { now: () => new Date() };
  const database =
    demo?.database ?? (await openPostgres(config.DATABASE_URL, config.DATABASE_POOL_SIZE, log));
  const { db } = database;
  await guardRealData(db, demo !== undefined);
  const queue = await startQueue(database.queueOptions, log);
  const broadcast = await startBroadcast(queue);
  const signer = createSigner(config.SECRET_KEY, clock);
  const files = s3 ? s3Store(s3, log) : folderStore(path.join(config.DATA_DIR, 'files'));
  const setting = <Value extends object>(key: string, title: string, initial: Value): ShopSetting<Value> =>
    createShopSetting({ db, broadcast }, { key, title, initial });
  const releases: (() => Promise<void> | void)[] = [];

  return {
    config,
    demo: demo ? { managerEmail: demo.managerEmail } : null,
    log,
    clock,
    db,
    broadcast,
    signer,
    files,
    http: createHttp(server),
    jobs: createJobs(queue, log),
    limits: createRateLimits(db, clock),
    photos: createPhotos({ db, files, signer, clock }),
    mail: createMailer(config.SMTP_URL, config.MAIL_FROM ?? seller.email),
    dadata: dadata && createDadata(dadata, log),
    settings: {
      seller: setting('seller', 'реквизиты продавца', seller),
      tradeTerms: setting('trade-terms', 'условия продажи', INITIAL_TERMS),
      calendar: setting('calendar', 'производственный календарь', CALENDAR_2027),
    },
    onClose: (release) => void releases.push(release),
    async close() {
      await server.close();
      await broadcast.close();
      await queue.stop({ timeout: JOB_SHUTDOWN_MS });
      for (const release of releases) await release();
      await database.close();
    },
  };
}
