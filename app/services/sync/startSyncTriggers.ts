import {MS_PER_HOUR} from '@townbell/domain/time/durations';

import type {Unsubscribe} from '../../platform/subscription';
import type {AppServices} from '../appServices';

export const SYNC_INTERVAL_MS = 6 * MS_PER_HOUR;

/** Syncs at once and at each automatic trigger. No trigger reads the clock, which can be wrong. */
export function startSyncTriggers({platform, sync}: AppServices): Unsubscribe {
  const timer = setInterval(() => void sync.run('timer'), SYNC_INTERVAL_MS);
  const unsubscribeFromLifecycle = platform.lifecycle.subscribe(
    isForeground => {
      if (isForeground) void sync.run('foreground');
    },
  );
  const unsubscribeFromConnectivity = platform.connectivity.subscribe(
    isConnected => {
      if (isConnected) void sync.run('reconnection');
    },
  );
  void sync.run('launch');

  return () => {
    clearInterval(timer);
    unsubscribeFromLifecycle();
    unsubscribeFromConnectivity();
  };
}
