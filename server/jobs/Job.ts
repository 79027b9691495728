import type {ServerContext} from '../context';

/** Work that is enqueued with a transaction. It can run more than once, so it must be idempotent. */
export interface QueuedJob<Data extends object = object> {
  name: string;
  /** Defaults to 3. The first retry follows after 5 to 10 seconds, and each further delay is twice as long. */
  retryLimit?: number;
  /** Rejecting retries the job. */
  run(context: ServerContext, data: Data): Promise<void>;
}

/** Work that one instance runs on a schedule. */
export interface ScheduledJob {
  name: string;
  /** In the town's time zone. */
  cron: string;
  run(context: ServerContext): Promise<void>;
}

export type Job = QueuedJob | ScheduledJob;
