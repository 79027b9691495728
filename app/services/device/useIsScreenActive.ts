import {useIsFocused} from '@react-navigation/native';
import {useCallback, useSyncExternalStore} from 'react';

import {usePlatform} from '../../platform/PlatformContext';

/** Returns whether the screen is focused and the app is in the foreground. Run sensors and the camera only then. */
export function useIsScreenActive(): boolean {
  const {lifecycle} = usePlatform();
  const isFocused = useIsFocused();
  const subscribe = useCallback(
    (listener: () => void) => lifecycle.subscribe(listener),
    [lifecycle],
  );
  const isForeground = useSyncExternalStore(subscribe, () =>
    lifecycle.isForeground(),
  );
  return isFocused && isForeground;
}
