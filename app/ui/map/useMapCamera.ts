import {useCallback, useRef} from 'react';
import {useReducedMotion} from 'react-native-reanimated';

import type {MapCamera, MapHandle} from '../../platform/map';

/** Pass `mapRef` to a TownMap. `moveCamera` animates unless the system asks for reduced motion. */
export function useMapCamera() {
  const mapRef = useRef<MapHandle>(null);
  const isAnimated = !useReducedMotion();
  const moveCamera = useCallback(
    (camera: MapCamera) => mapRef.current?.moveCamera(camera, {isAnimated}),
    [isAnimated],
  );
  return {mapRef, moveCamera};
}
