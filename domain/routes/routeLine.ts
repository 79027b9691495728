import type {Route} from '../content/route';
import {type Coordinates, getDistanceM} from '../geo/coordinates';

export type RouteGeometry = Pick<
  Route,
  'geometry' | 'elevationsM' | 'gapIndices' | 'lengthKm'
>;

export interface RoutePoint extends Coordinates {
  /** The distance along the route from its start. A gap adds none. */
  distanceM: number;
  elevationM: number | null;
}

export interface RouteLine {
  /** The connected parts of the route, in order. */
  parts: RoutePoint[][];
  lengthM: number;
}

/** Distances are scaled to `lengthKm`, which was measured before the geometry was simplified. */
export function createRouteLine(route: RouteGeometry): RouteLine {
  const gapIndices = new Set(route.gapIndices);
  const parts: RoutePoint[][] = [];
  let geometryLengthM = 0;
  route.geometry.forEach(([lat, lon], index) => {
    const part = gapIndices.has(index) ? undefined : parts.at(-1);
    const previousPoint = part?.at(-1);
    if (previousPoint)
      geometryLengthM += getDistanceM(previousPoint, {lat, lon});
    const point = {
      lat,
      lon,
      distanceM: geometryLengthM,
      elevationM: route.elevationsM?.[index] ?? null,
    };
    if (part) part.push(point);
    else parts.push([point]);
  });

  const lengthM = route.lengthKm * 1000;
  const scale = geometryLengthM > 0 ? lengthM / geometryLengthM : 0;
  for (const point of parts.flat()) point.distanceM *= scale;
  return {parts, lengthM};
}

function interpolateNumber(
  start: number,
  end: number,
  fraction: number,
): number {
  return start + (end - start) * fraction;
}

export function interpolateRoutePoint(
  start: RoutePoint,
  end: RoutePoint,
  fraction: number,
): RoutePoint {
  return {
    lat: interpolateNumber(start.lat, end.lat, fraction),
    lon: interpolateNumber(start.lon, end.lon, fraction),
    distanceM: interpolateNumber(start.distanceM, end.distanceM, fraction),
    elevationM:
      start.elevationM === null || end.elevationM === null
        ? null
        : interpolateNumber(start.elevationM, end.elevationM, fraction),
  };
}
