import PgBoss from 'pg-boss';

import type {CoreContext, ServerContext} from '../context';
import {runWithAdvisoryLock} from '../database/advisoryLocks';
import type {Transaction} from '../database/database';
import {PromiseTracker} from '../PromiseTracker';
import type {Job, QueuedJob} from './Job';
import {Worker} from './Worker';

const QUEUE_OPTIONS = {
  retryLimit: 3,
  retryDelay: 5,
  retryBackoff: true,
  /** A job whose instance was killed is retried after this time. */
  expireInSeconds: 120,
};
/** Job data can hold personal data, so finished jobs are deleted soon. */
const MAINTENANCE_OPTIONS = {
  maintenanceIntervalSeconds: 30,
  archiveCompletedAfterSeconds: 3600,
  deleteAfterHours: 1,
};

/**
 * A durable queue on pg-boss. It fetches jobs with its own workers, because `PgBoss.work` does not await the
 * completion query, whose rejection after a lost connection would end the process.
 */
export class JobQueue {
  /** The `stop` of pg-boss does not wait for the queries of its scheduler. */
  private readonly queries = new PromiseTracker();
  private readonly boss: PgBoss;
  private readonly workers = new Map<string, Worker>();
  private scheduler?: PgBoss;

  constructor(
    private readonly context: CoreContext,
    private readonly jobs: readonly Job[],
  ) {
    this.boss = this.createBoss({supervise: false, schedule: false});
  }

  /** Creates or migrates the queue tables. */
  install(): Promise<void> {
    return runWithAdvisoryLock(this.context.database, 'job-queue', async () => {
      await this.boss.start();
      const queueNames = (await this.boss.getQueues()).map(queue => queue.name);
      for (const {name} of this.jobs) {
        if (!queueNames.includes(name))
          await this.boss.createQueue(name, {name, ...QUEUE_OPTIONS});
      }
    });
  }

  /** Stores the job if and when `transaction` commits, and then starts it at once. */
  async enqueue<Data extends object>(
    transaction: Transaction,
    job: QueuedJob<Data>,
    data: Data,
  ): Promise<void> {
    const jobId = await this.boss.send(job.name, data, {
      db: {
        executeSql: (text, values) => transaction.$client.query(text, values),
      },
      retryLimit: job.retryLimit ?? QUEUE_OPTIONS.retryLimit,
    });
    if (jobId === null)
      throw new Error(`job (${job.name}) must be listed in a module's jobs`);
    transaction.afterCommit(() => this.workers.get(job.name)?.wake());
  }

  /** Starts the schedules and one worker for each kind of job. */
  async start(context: ServerContext): Promise<void> {
    this.scheduler = await this.createBoss(MAINTENANCE_OPTIONS).start();
    for (const job of this.jobs) {
      if ('cron' in job)
        await this.scheduler.schedule(
          job.name,
          job.cron,
          {},
          {tz: context.municipality.timeZone},
        );
      const processNextJob = () =>
        this.processNextJob(context, job).catch((error: unknown) => {
          context.logger.warn(
            {err: error, job: job.name},
            'Job queue unavailable',
          );
          return false;
        });
      this.workers.set(job.name, new Worker(processNextJob));
    }
  }

  /** Runs the stored jobs and their retries, without backoff, until none is left. */
  async drain(context: ServerContext): Promise<void> {
    let foundJobs: boolean[];
    do {
      foundJobs = await Promise.all(
        this.jobs.map(job =>
          this.processNextJob(context, job, {ignoreStartAfter: true}),
        ),
      );
    } while (foundJobs.includes(true));
  }

  /** Resolves when the running jobs and queries have finished, so that the pool can be closed. */
  async stop(): Promise<void> {
    await Promise.all([...this.workers.values()].map(worker => worker.stop()));
    await this.scheduler?.stop({graceful: false});
    await this.boss.stop({graceful: false});
    await this.queries.waitUntilIdle();
  }

  private createBoss(options: PgBoss.ConstructorOptions): PgBoss {
    const boss = new PgBoss({
      ...options,
      db: {
        executeSql: (text, values) =>
          this.queries.track(this.context.database.$client.query(text, values)),
      },
    });
    boss.on('error', error =>
      this.context.logger.warn({err: error}, 'Job queue maintenance failed'),
    );
    return boss;
  }

  private async processNextJob(
    context: ServerContext,
    job: Job,
    options: PgBoss.FetchOptions = {},
  ): Promise<boolean> {
    const [storedJob] = await this.boss.fetch<object>(job.name, {
      ...options,
      includeMetadata: true,
    });
    if (!storedJob) return false;

    try {
      await job.run(context, storedJob.data);
    } catch (error) {
      const isDropped = storedJob.retryCount >= storedJob.retryLimit;
      context.logger[isDropped ? 'error' : 'warn'](
        {err: error, job: job.name, retryCount: storedJob.retryCount},
        isDropped
          ? 'Job dropped after its last retry'
          : 'Job failed and will be retried',
      );
      await this.boss.fail(job.name, storedJob.id);
      return true;
    }
    await this.boss.complete(job.name, storedJob.id);
    return true;
  }
}
