import type {BoundingBox} from './boundingBox';
import {type Coordinates, RADIANS_PER_DEGREE} from './coordinates';

export const TILE_LAYERS = ['standard', 'satellite'] as const;
export type TileLayer = (typeof TILE_LAYERS)[number];

/** A Web Mercator tile in the XYZ scheme. */
export interface TileAddress {
  z: number;
  x: number;
  y: number;
}

/** Inclusive tile indices at one zoom level. */
interface TileRange {
  minX: number;
  maxX: number;
  minY: number;
  maxY: number;
}

/** Returns the position of `point` in fractional tile indices. */
export function projectToTileSpace(
  {lat, lon}: Coordinates,
  zoom: number,
): {x: number; y: number} {
  const tileCount = 2 ** zoom;
  const mercatorY = Math.asinh(Math.tan(lat * RADIANS_PER_DEGREE));
  return {
    x: ((lon + 180) / 360) * tileCount,
    y: ((1 - mercatorY / Math.PI) / 2) * tileCount,
  };
}

export function getTileRange(box: BoundingBox, zoom: number): TileRange {
  const northWest = projectToTileSpace({lat: box.north, lon: box.west}, zoom);
  const southEast = projectToTileSpace({lat: box.south, lon: box.east}, zoom);
  return {
    minX: Math.floor(northWest.x),
    maxX: Math.floor(southEast.x),
    minY: Math.floor(northWest.y),
    maxY: Math.floor(southEast.y),
  };
}
