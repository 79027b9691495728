import type {Coordinates} from '@townbell/domain/geo/coordinates';
import type * as L from 'leaflet';

import type {MapCamera, MapViewport} from '../../../app/platform/map';

export function toLatLng({lat, lon}: Coordinates): L.LatLngTuple {
  return [lat, lon];
}

export function toCoordinates({lat, lng}: L.LatLng): Coordinates {
  return {lat, lon: lng};
}

export function getViewport(map: L.Map): MapViewport {
  const bounds = map.getBounds();
  return {
    center: toCoordinates(map.getCenter()),
    zoom: map.getZoom(),
    bounds: {
      south: bounds.getSouth(),
      west: bounds.getWest(),
      north: bounds.getNorth(),
      east: bounds.getEast(),
    },
  };
}

export function moveCamera(map: L.Map, camera: MapCamera, isAnimated: boolean) {
  if ('center' in camera) {
    map.setView(toLatLng(camera.center), camera.zoom, {animate: isAnimated});
    return;
  }
  const {south, west, north, east} = camera.bounds;
  map.fitBounds(
    [
      [south, west],
      [north, east],
    ],
    {animate: isAnimated},
  );
}
