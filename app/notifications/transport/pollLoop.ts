import {MS_PER_MINUTE, MS_PER_SECOND} from '@townbell/domain/time/durations';

import type {Connectivity} from '../../platform/device';
import type {Unsubscribe} from '../../platform/subscription';

/** Also limits the request rate when a server or proxy answers a long poll at once. */
export const MIN_POLL_DELAY_MS = MS_PER_SECOND;
export const MAX_POLL_DELAY_MS = 2 * MS_PER_MINUTE;

/** Doubles with each failure. `jitter` (0 to 1) spreads the town's phones out after a restart of the server. */
export function getPollDelayMs(failureCount: number, jitter: number): number {
  const upperBoundMs = Math.min(
    MIN_POLL_DELAY_MS * 2 ** failureCount,
    MAX_POLL_DELAY_MS,
  );
  return Math.max(MIN_POLL_DELAY_MS, (upperBoundMs * (1 + jitter)) / 2);
}

/** Repeats `poll` while the device has a network. Reconnecting resets the backoff. */
export function startPollLoop(
  connectivity: Connectivity,
  poll: (signal: AbortSignal) => Promise<void>,
): Unsubscribe {
  let controller = new AbortController();
  let timer: ReturnType<typeof setTimeout> | undefined;

  async function runPoll(signal: AbortSignal, previousFailureCount: number) {
    const failureCount = await poll(signal).then(
      () => 0,
      () => previousFailureCount + 1,
    );
    if (signal.aborted) return;
    timer = setTimeout(
      () => void runPoll(signal, failureCount),
      getPollDelayMs(failureCount, Math.random()),
    );
  }

  function stopPolling() {
    controller.abort();
    clearTimeout(timer);
  }

  function restartPolling(isConnected: boolean) {
    stopPolling();
    controller = new AbortController();
    if (isConnected) void runPoll(controller.signal, 0);
  }

  const unsubscribe = connectivity.subscribe(restartPolling);
  restartPolling(connectivity.isConnected());
  return () => {
    unsubscribe();
    stopPolling();
  };
}
