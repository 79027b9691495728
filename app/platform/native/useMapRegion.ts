import {type Ref, useImperativeHandle, useRef} from 'react';
import type NativeMapView from 'react-native-maps';
import type {Region} from 'react-native-maps';

import type {MapCamera, MapHandle, MapViewport} from '../map';
import {getRegion, getViewport, type MapSize} from './mapRegion';

const ANIMATION_DURATION_MS = 350;

interface MapRegionOptions {
  ref: Ref<MapHandle> | undefined;
  initialCamera: MapCamera;
  size: MapSize | null;
  onViewportChange: ((viewport: MapViewport) => void) | undefined;
}

/** The native map ignores camera commands until it is ready, so the latest one is held until then. */
export function useMapRegion({
  ref,
  initialCamera,
  size,
  onViewportChange,
}: MapRegionOptions) {
  const mapRef = useRef<NativeMapView>(null);
  const pendingCameraRef = useRef<MapCamera | null>(initialCamera);

  useImperativeHandle(
    ref,
    () => ({
      moveCamera(camera, {isAnimated}) {
        if (pendingCameraRef.current || !size) {
          pendingCameraRef.current = camera;
          return;
        }
        mapRef.current?.animateToRegion(
          getRegion(camera, size),
          isAnimated ? ANIMATION_DURATION_MS : 0,
        );
      },
    }),
    [size],
  );

  function reportRegion(region: Region): void {
    if (size && !pendingCameraRef.current)
      onViewportChange?.(getViewport(region, size));
  }

  function applyPendingCamera(): void {
    if (!pendingCameraRef.current || !size) return;
    const region = getRegion(pendingCameraRef.current, size);
    pendingCameraRef.current = null;
    mapRef.current?.animateToRegion(region, 0);
    // iOS reports no region change before it starts to render.
    reportRegion(region);
  }

  return {mapRef, applyPendingCamera, reportRegion};
}
