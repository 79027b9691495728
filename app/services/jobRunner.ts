import type {Unsubscribe} from '../platform/subscription';
import {ApiError} from './api/ApiError';
import {createEmitter} from './emitter';

/** Tracks work that no caller awaits, so that the background task can finish it before the system suspends the app. */
export interface JobRunner {
  /** Never rejects. */
  run: (job: () => Promise<unknown>) => Promise<void>;
  /** Also waits for the jobs that running jobs start. */
  waitUntilIdle: () => Promise<void>;
  /** Reports each job's rejection, except a transient `ApiError`, which is normal on a phone. */
  subscribeToErrors: (listener: (error: unknown) => void) => Unsubscribe;
}

export function createJobRunner(): JobRunner {
  const runningJobs = new Set<Promise<void>>();
  const errors = createEmitter<unknown>();

  async function executeJob(job: () => Promise<unknown>): Promise<void> {
    try {
      await job();
    } catch (error) {
      if (!(error instanceof ApiError && error.isTransient)) errors.emit(error);
    }
  }

  return {
    run(job) {
      const runningJob = executeJob(job).finally(() => {
        runningJobs.delete(runningJob);
      });
      runningJobs.add(runningJob);
      return runningJob;
    },
    async waitUntilIdle() {
      while (runningJobs.size > 0) await Promise.all(runningJobs);
    },
    subscribeToErrors: errors.subscribe,
  };
}
