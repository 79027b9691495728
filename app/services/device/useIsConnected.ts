import {useCallback, useSyncExternalStore} from 'react';

import {usePlatform} from '../../platform/PlatformContext';

/** Returns whether the device has a network. `useSyncStatus` tells whether the server answered. */
export function useIsConnected(): boolean {
  const {connectivity} = usePlatform();
  const subscribe = useCallback(
    (listener: () => void) => connectivity.subscribe(listener),
    [connectivity],
  );
  return useSyncExternalStore(subscribe, () => connectivity.isConnected());
}
