import {getRetryDelayMs} from '@townbell/domain/reports/retryDelay';

import type {Unsubscribe} from '../../../platform/subscription';
import type {AppServices} from '../../../services/appServices';
import {getReportQueue} from './reportQueue';

/** Retries a failed send with backoff. The additional attempts at each sync do not change this schedule. */
export function startReportRetries(services: AppServices): Unsubscribe {
  const queue = getReportQueue(services);
  let failedAttemptCount = 0;
  let timer: ReturnType<typeof setTimeout> | undefined;

  function resetBackoff(): void {
    clearTimeout(timer);
    timer = undefined;
    failedAttemptCount = 0;
  }

  function scheduleRetry(): void {
    failedAttemptCount += 1;
    const delayMs = getRetryDelayMs(failedAttemptCount);
    if (delayMs === null) return;
    timer = setTimeout(() => {
      timer = undefined;
      void services.jobs.run(queue.send);
    }, delayMs);
  }

  const unsubscribeFromQueue = queue.subscribe(() => {
    const status = queue.getStatus();
    if (status === 'idle') resetBackoff();
    else if (status !== 'sending' && timer === undefined) scheduleRetry();
  });
  const unsubscribeFromConnectivity =
    services.platform.connectivity.subscribe(resetBackoff);

  return () => {
    unsubscribeFromQueue();
    unsubscribeFromConnectivity();
    resetBackoff();
  };
}
