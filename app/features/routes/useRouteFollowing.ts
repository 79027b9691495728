import type {RouteLine} from '@townbell/domain/routes/routeLine';
import {useEffect, useRef, useState} from 'react';

import type {MapCamera, MapViewport} from '../../platform/map';
import {usePosition} from '../../services/device/usePosition';
import {TOWN_ZOOM} from '../../ui/map/TownMap';
import {useRouteProgress} from './useRouteProgress';

const FOLLOWING_ZOOM = 16;

export type RouteFollowing = ReturnType<typeof useRouteFollowing>;

/** Tracks the user on `line` whenever the permission allows it. While following, the camera moves with them. */
export function useRouteFollowing(
  line: RouteLine,
  overviewCamera: MapCamera,
  moveCamera: (camera: MapCamera) => void,
) {
  const {position, isUnavailable, permission} = usePosition();
  const progress = useRouteProgress(line, position);
  const markerPosition = progress?.isOnRoute ? progress.point : position;
  const [isRequested, setIsRequested] = useState(false);
  const isFollowing = isRequested && permission.isGranted;
  const zoomRef = useRef(FOLLOWING_ZOOM);

  useEffect(() => {
    if (!isFollowing || !markerPosition) return;
    const {lat, lon} = markerPosition;
    moveCamera({center: {lat, lon}, zoom: zoomRef.current});
  }, [isFollowing, markerPosition, moveCamera]);

  async function startFollowing(): Promise<void> {
    if (!permission.isGranted) await permission.request();
    setIsRequested(true);
  }

  function stopFollowing(): void {
    setIsRequested(false);
    moveCamera(overviewCamera);
  }

  /** Following keeps the user's zoom, as long as it shows the streets. */
  function recordZoom({zoom}: MapViewport): void {
    if (isFollowing) zoomRef.current = Math.max(zoom, TOWN_ZOOM);
  }

  return {
    progress,
    markerPosition,
    isFollowing,
    isPositionUnavailable: isUnavailable,
    isPermissionDenied: isRequested && !permission.isGranted,
    startFollowing: () => void startFollowing(),
    stopFollowing,
    recordZoom,
  };
}
