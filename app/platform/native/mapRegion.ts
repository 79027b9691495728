import {RADIANS_PER_DEGREE} from '@townbell/domain/geo/coordinates';
import type {Region} from 'react-native-maps';

import type {MapCamera, MapViewport} from '../map';

const TILE_SIZE = 256;

export interface MapSize {
  width: number;
  height: number;
}

/** Uses regions throughout, because Apple's camera has an altitude instead of a zoom level. */
export function getRegion(camera: MapCamera, size: MapSize): Region {
  if ('bounds' in camera) {
    const {south, west, north, east} = camera.bounds;
    return {
      latitude: (south + north) / 2,
      longitude: (west + east) / 2,
      latitudeDelta: north - south,
      longitudeDelta: east - west,
    };
  }

  const {center, zoom} = camera;
  const degreesPerPoint = 360 / (TILE_SIZE * 2 ** zoom);
  return {
    latitude: center.lat,
    longitude: center.lon,
    latitudeDelta:
      size.height * degreesPerPoint * Math.cos(center.lat * RADIANS_PER_DEGREE),
    longitudeDelta: size.width * degreesPerPoint,
  };
}

/** Also accepts a requested region, which the map widens along one axis to fill `size`. */
export function getViewport(region: Region, size: MapSize): MapViewport {
  const center = {lat: region.latitude, lon: region.longitude};
  const latitudeScale = Math.cos(center.lat * RADIANS_PER_DEGREE);
  const degreesPerPoint = Math.max(
    region.longitudeDelta / size.width,
    region.latitudeDelta / latitudeScale / size.height,
  );
  const halfWidthDeg = (size.width * degreesPerPoint) / 2;
  const halfHeightDeg = (size.height * degreesPerPoint * latitudeScale) / 2;
  return {
    center,
    zoom: Math.log2(360 / (TILE_SIZE * degreesPerPoint)),
    bounds: {
      south: center.lat - halfHeightDeg,
      west: center.lon - halfWidthDeg,
      north: center.lat + halfHeightDeg,
      east: center.lon + halfWidthDeg,
    },
  };
}
