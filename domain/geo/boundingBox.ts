import * as z from 'zod';

import {
  type Coordinates,
  getDistanceM,
  latitudeSchema,
  longitudeSchema,
  offsetCoordinates,
} from './coordinates';

/** How far beyond its bounding box a municipality accepts reports and places, and serves tiles. */
export const MUNICIPALITY_MARGIN_M = 2000;

export const boundingBoxSchema = z
  .object({
    south: latitudeSchema,
    west: longitudeSchema,
    north: latitudeSchema,
    east: longitudeSchema,
  })
  .superRefine((box, context) => {
    for (const [lower, upper] of [
      ['south', 'north'],
      ['west', 'east'],
    ] as const) {
      if (box[lower] < box[upper]) continue;
      context.addIssue(
        `boundingBox.${lower} (${box[lower]}) must be less than boundingBox.${upper} (${box[upper]})`,
      );
    }
  });

export type BoundingBox = z.infer<typeof boundingBoxSchema>;

/** Returns whether `point` is inside `box` or at most MUNICIPALITY_MARGIN_M from it. */
export function isWithinMunicipality(
  point: Coordinates,
  box: BoundingBox,
): boolean {
  const nearestPoint = {
    lat: Math.min(Math.max(point.lat, box.south), box.north),
    lon: Math.min(Math.max(point.lon, box.west), box.east),
  };
  return getDistanceM(point, nearestPoint) <= MUNICIPALITY_MARGIN_M;
}

export function expandBoundingBox(
  box: BoundingBox,
  marginM: number,
): BoundingBox {
  const southWest = offsetCoordinates(
    {lat: box.south, lon: box.west},
    {northM: -marginM, eastM: -marginM},
  );
  const northEast = offsetCoordinates(
    {lat: box.north, lon: box.east},
    {northM: marginM, eastM: marginM},
  );
  return {
    south: southWest.lat,
    west: southWest.lon,
    north: northEast.lat,
    east: northEast.lon,
  };
}

/** Returns the smallest box that contains all `points`, which must not be empty. */
export function getBoundingBox(points: readonly Coordinates[]): BoundingBox {
  const box = {south: 90, west: 180, north: -90, east: -180};
  for (const {lat, lon} of points) {
    box.south = Math.min(box.south, lat);
    box.west = Math.min(box.west, lon);
    box.north = Math.max(box.north, lat);
    box.east = Math.max(box.east, lon);
  }
  return box;
}
