import {
  type CameraDirection,
  getCameraDirection,
  getCameraVector,
} from '@townbell/domain/ar/cameraDirection';
import {useEffect} from 'react';
import {
  type DerivedValue,
  Easing,
  ReduceMotion,
  useDerivedValue,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';

import {usePlatform} from '../../platform/PlatformContext';
import {useMunicipality} from '../../services/content/useMunicipality';

/** No label shows until the first sensor event. */
const DOWNWARD_VECTOR = {east: 0, north: 0, up: -1};

// Each event restarts this animation, which makes it a low-pass filter at the display's frame rate. It removes
// jitter, so it also runs with reduced motion. It acts on the vector, because angles are discontinuous at north.
const SMOOTHING = {
  duration: 150,
  easing: Easing.linear,
  reduceMotion: ReduceMotion.Never,
};

/** Watches the sensors while `isActive`. Their events change the returned value and cause no React render. */
export function useCameraDirection(
  isActive: boolean,
): DerivedValue<CameraDirection> {
  const {orientation} = usePlatform();
  const declinationDeg = useMunicipality()?.magneticDeclinationDeg ?? 0;
  const vector = useSharedValue(DOWNWARD_VECTOR);

  useEffect(() => {
    if (!isActive) return;
    let isFirstEvent = true;
    return orientation.watchRotation(rotation => {
      const target = {...getCameraVector(rotation)};
      vector.set(isFirstEvent ? target : withTiming(target, SMOOTHING));
      isFirstEvent = false;
    });
  }, [isActive, orientation, vector]);

  return useDerivedValue(() =>
    getCameraDirection(vector.get(), declinationDeg),
  );
}
