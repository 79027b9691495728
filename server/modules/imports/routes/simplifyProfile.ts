import {MAX_ROUTE_POINT_COUNT} from '@townbell/domain/content/route';
import {
  METERS_PER_LATITUDE_DEGREE,
  RADIANS_PER_DEGREE,
} from '@townbell/domain/geo/coordinates';
import simplify from 'simplify-js';

import {ImportError} from '../importIssues';
import type {ProfilePoint} from './routeProfile';

const INITIAL_TOLERANCE_M = 2;

/** Keeps the points that shape either the line on the map or the elevation chart. */
function simplifyPart(
  points: ProfilePoint[],
  toleranceM: number,
): ProfilePoint[] {
  const metersPerLongitudeDegree =
    METERS_PER_LATITUDE_DEGREE *
    Math.cos((points[0]?.lat ?? 0) * RADIANS_PER_DEGREE);
  const mapPoints = points.map(({lat, lon}) => ({
    x: lon * metersPerLongitudeDegree,
    y: lat * METERS_PER_LATITUDE_DEGREE,
  }));
  const chartPoints = points.map(({distanceM, elevationM}) => ({
    x: distanceM,
    y: elevationM,
  }));
  const keptPoints = new Set<unknown>([
    ...simplify(mapPoints, toleranceM),
    ...simplify(chartPoints, toleranceM),
  ]);
  return points.filter(
    (_, index) =>
      keptPoints.has(mapPoints[index]) || keptPoints.has(chartPoints[index]),
  );
}

/** Simplifies the parts with the smallest tolerance that brings the route within its point limit. */
export function simplifyProfile(parts: ProfilePoint[][]): ProfilePoint[] {
  // Both ends of each part always remain.
  if (parts.length * 2 > MAX_ROUTE_POINT_COUNT)
    throw new ImportError('file_too_complex');
  for (let toleranceM = INITIAL_TOLERANCE_M; ; toleranceM *= 2) {
    const points = parts.flatMap(part => simplifyPart(part, toleranceM));
    if (points.length <= MAX_ROUTE_POINT_COUNT) return points;
  }
}
