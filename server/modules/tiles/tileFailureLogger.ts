import {MS_PER_MINUTE} from '@townbell/domain/time/durations';

import type {CoreContext} from '../../context';

const LOG_INTERVAL_MS = MS_PER_MINUTE;

/** Returns a function that logs at most one failure a minute, with the count since the previous entry. */
export function createTileFailureLogger({
  clock,
  logger,
}: CoreContext): (error: unknown) => void {
  let failureCount = 0;
  let nextEntryAtMs = 0;

  return error => {
    failureCount += 1;
    const nowMs = clock.getNow().getTime();
    if (nowMs < nextEntryAtMs) return;
    logger.warn({err: error, failureCount}, 'Tiles cannot be loaded');
    failureCount = 0;
    nextEntryAtMs = nowMs + LOG_INTERVAL_MS;
  };
}
