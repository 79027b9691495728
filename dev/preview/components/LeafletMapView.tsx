import 'leaflet/dist/leaflet.css';

import * as L from 'leaflet';
import {useEffect, useImperativeHandle, useRef} from 'react';

import type {MapCamera, MapViewProps} from '../../../app/platform/map';
import {usePlatform} from '../../../app/platform/PlatformContext';
import {CachedTileLayer} from './CachedTileLayer';
import {moveCamera, toLatLng} from './leafletGeometry';
import {useLeafletMap} from './useLeafletMap';

export function LeafletMapView({ref, ...props}: MapViewProps) {
  const {markers, polylines, tileLayer, isInteractive} = props;
  const {urlTemplate, cacheDirectory, maxZoom, isOffline} = tileLayer;
  const {files} = usePlatform();
  const {containerRef, map, markerLayer} = useLeafletMap(props);
  const pendingCameraRef = useRef<MapCamera>(null);

  useImperativeHandle(
    ref,
    () => ({
      moveCamera(camera, {isAnimated}) {
        if (map) moveCamera(map, camera, isAnimated);
        else pendingCameraRef.current = camera;
      },
    }),
    [map],
  );

  useEffect(() => {
    if (map && pendingCameraRef.current)
      moveCamera(map, pendingCameraRef.current, false);
  }, [map]);

  useEffect(() => {
    if (!map) return;
    const layer = new CachedTileLayer(
      {urlTemplate, cacheDirectory, maxZoom, isOffline},
      files,
    ).addTo(map);
    return () => void layer.remove();
  }, [map, files, urlTemplate, cacheDirectory, maxZoom, isOffline]);

  useEffect(() => {
    if (!map || !polylines) return;
    const lines = L.layerGroup(
      polylines.map(({points, color, width}) =>
        L.polyline(points.map(toLatLng), {
          color,
          weight: width,
          interactive: false,
        }),
      ),
    ).addTo(map);
    return () => void lines.remove();
  }, [map, polylines]);

  useEffect(() => markerLayer?.update(markers), [markerLayer, markers]);

  return (
    <div className={isInteractive ? 'fill map' : 'fill map map-static'}>
      <div
        ref={containerRef}
        role="group"
        aria-label={props.accessibilityLabel}
        style={{height: '100%', background: props.backgroundColor}}
      />
    </div>
  );
}
