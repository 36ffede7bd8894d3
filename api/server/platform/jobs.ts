import { sql } from 'drizzle-orm';
import type { FastifyBaseLogger } from 'fastify';
import { fromDrizzle, PgBoss, type ConstructorOptions, type JobResult, type QueueOptions } from 'pg-boss';
import type { Db } from './database';
import { describeForLog } from './errors';

/** Durable work. It runs at least once, so a handler must bear running again. Its data holds ids, not people. */
export interface Job<Data extends object> {
  name: string;
  options?: QueueOptions;
  /** Never set: it only carries the type. */
  data?: Data;
}

/** News for the folders above its publisher. Each subscriber gets a job of its own. */
export interface Topic<Data extends object> {
  topic: string;
  data?: Data;
}

export type JobHandler<Data> = (data: Data, attempt: { number: number; isLast: boolean }) => Promise<void>;

export interface Jobs {
  /** Queues the job in the caller's transaction: both commit or neither does. */
  send<Data extends object>(
    tx: Db,
    job: Job<Data>,
    data: Data,
    options?: { afterSeconds?: number },
  ): Promise<void>;
  work<Data extends object>(job: Job<Data>, handler: JobHandler<Data>): void;
  publish<Data extends object>(tx: Db, topic: Topic<Data>, data: Data): Promise<void>;
  subscribe<Data extends object>(topic: Topic<Data>, subscriber: string, handler: JobHandler<Data>): void;
  /** Runs on one process at each tick of a cron expression, in Moscow time. */
  schedule(name: string, cron: string, handler: () => Promise<void>): void;
  /** Creates the queues, once every handler is known. */
  open(): Promise<void>;
  startWorkers(): Promise<void>;
  /** Resolves when no job is ready to run. */
  drain(): Promise<void>;
  /** Runs every scheduled job now, as after a jump of the clock. */
  runScheduled(): Promise<void>;
}

// About a day of retries. The heartbeat hands the job of a killed process to another.
const DEFAULTS = {
  retryLimit: 40,
  retryDelay: 2,
  retryBackoff: true,
  retryDelayMax: 3600,
  heartbeatSeconds: 10,
};
const WORK = {
  batchSize: 4,
  burstWhenBatchFull: true,
  perJobResults: true,
  pollingIntervalSeconds: 2,
} as const;
// Most queues are scheduled ones, and asking each of them is all that an idle server does.
const SCHEDULED_WORK = { ...WORK, pollingIntervalSeconds: 15 } as const;

export async function startQueue(options: ConstructorOptions, log: FastifyBaseLogger): Promise<PgBoss> {
  const boss = new PgBoss({ ...options, superviseIntervalSeconds: 15, monitorIntervalSeconds: 15 });
  boss.on('error', (err) => log.warn({ err }, 'job queue error'));
  return boss.start();
}

export function createJobs(boss: PgBoss, log: FastifyBaseLogger): Jobs {
  const queues = new Map<string, { options: QueueOptions; handler: JobHandler<never>; cron?: string }>();
  const subscribers = new Map<string, Job<object>[]>();

  const send: Jobs['send'] = async (tx, job, data, { afterSeconds } = {}) => {
    await boss.send(job.name, data, {
      db: fromDrizzle(tx, sql),
      ...(afterSeconds && { startAfter: afterSeconds }),
    });
  };
  const work: Jobs['work'] = ({ name, options }, handler) => {
    queues.set(name, { options: { ...DEFAULTS, ...options }, handler });
  };

  return {
    send,
    work,
    async publish(tx, { topic }, data) {
      for (const job of subscribers.get(topic) ?? []) await send(tx, job, data);
    },
    subscribe({ topic }, subscriber, handler) {
      const job = { name: `${topic}.${subscriber}` };
      subscribers.set(topic, [...(subscribers.get(topic) ?? []), job]);
      work(job, handler);
    },
    schedule(name, cron, handler) {
      queues.set(name, { options: { ...DEFAULTS, retryLimit: 2 }, handler, cron });
    },
    async open() {
      for (const [name, { options, cron }] of queues) {
        // Ticks that pile up behind a slow run collapse into one.
        await boss.createQueue(name, { ...options, policy: cron ? 'short' : 'standard' });
        await boss.updateQueue(name, options);
      }
    },
    async startWorkers() {
      for (const [name, { options, handler, cron }] of queues) {
        if (cron) await boss.schedule(name, cron, {}, { tz: 'Europe/Moscow' });
        await boss.work(name, cron ? SCHEDULED_WORK : WORK, (batch) =>
          Promise.all(
            batch.map(async ({ id, data, retryCount }): Promise<JobResult> => {
              try {
                await handler(data as never, {
                  number: retryCount + 1,
                  isLast: retryCount === options.retryLimit,
                });
                return { id, status: 'completed' };
              } catch (err) {
                log.warn({ err, job: name, attempt: retryCount + 1 }, 'job failed');
                return { id, status: 'failed', output: describeForLog(err) };
              }
            }),
          ),
        );
      }
    },
    async drain() {
      await boss.drain();
    },
    async runScheduled() {
      for (const [name, { cron }] of queues) if (cron) await boss.send(name, {});
      await boss.drain();
    },
  };
}
