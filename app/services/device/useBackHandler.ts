import {useIsFocused} from '@react-navigation/native';
import {useEffect, useEffectEvent} from 'react';

import {usePlatform} from '../../platform/PlatformContext';

/** While `isEnabled` and the screen is focused, Android's Back calls `onBack` and does not leave the screen. */
export function useBackHandler(isEnabled: boolean, onBack: () => void): void {
  const {lifecycle} = usePlatform();
  const isFocused = useIsFocused();
  const handleBack = useEffectEvent(onBack);

  useEffect(() => {
    if (isEnabled && isFocused)
      return lifecycle.interceptBack(() => handleBack());
  }, [isEnabled, isFocused, lifecycle]);
}
