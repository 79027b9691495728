import type {Coordinates} from '@townbell/domain/geo/coordinates';
import {DEFAULT_TILE_SIZE_PX} from '@townbell/domain/municipality/municipality';
import {memo, useMemo} from 'react';
import {type LatLng, Marker, Polyline, UrlTile} from 'react-native-maps';
import {shallowEqual} from 'react-redux';

import type {MapMarker, MapPolyline, MapTileLayer} from '../map';
import {getFileUri} from './fileStore';

const TILE_MAX_AGE_SECONDS = 30 * 24 * 60 * 60;

function toLatLng({lat, lon}: Coordinates): LatLng {
  return {latitude: lat, longitude: lon};
}

export function TileOverlay({layer}: {layer: MapTileLayer}) {
  const tileCachePath = useMemo(
    () => getFileUri(layer.cacheDirectory),
    [layer.cacheDirectory],
  );
  return (
    <UrlTile
      urlTemplate={layer.urlTemplate}
      tileCachePath={tileCachePath}
      tileCacheMaxAge={TILE_MAX_AGE_SECONDS}
      maximumNativeZ={layer.maxZoom}
      tileSize={layer.tileSizePx ?? DEFAULT_TILE_SIZE_PX}
      offlineMode={layer.isOffline}
      shouldReplaceMapContent
      zIndex={-1}
    />
  );
}

export function PolylineOverlay({
  polyline,
  zIndex,
}: {
  polyline: MapPolyline;
  zIndex: number;
}) {
  const coordinates = useMemo(
    () => polyline.points.map(toLatLng),
    [polyline.points],
  );
  return (
    <Polyline
      coordinates={coordinates}
      strokeColor={polyline.color}
      strokeWidth={polyline.width}
      lineCap="round"
      lineJoin="round"
      zIndex={zIndex}
    />
  );
}

/** Uses `image`, because Android redraws a marker's child views into a bitmap every 40 ms. */
function ImageMarker({marker}: {marker: MapMarker}) {
  const isAnchoredAtBottom = marker.icon.anchor === 'bottom';
  return (
    <Marker
      identifier={marker.id}
      coordinate={toLatLng(marker)}
      image={marker.icon.source}
      // Google Maps reads `anchor`, and Apple Maps reads `centerOffset`.
      anchor={{x: 0.5, y: isAnchoredAtBottom ? 1 : 0.5}}
      centerOffset={{x: 0, y: isAnchoredAtBottom ? -marker.icon.height / 2 : 0}}
      zIndex={marker.zIndex}
      tracksViewChanges={false}
      accessibilityLabel={marker.accessibilityLabel}
    />
  );
}

/** Compares by value, because each pan creates new objects for the clusters that stay in view. */
export const MarkerOverlay = memo(ImageMarker, (previous, next) =>
  shallowEqual(previous.marker, next.marker),
);
