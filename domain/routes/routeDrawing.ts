import {getBoundingBox} from '../geo/boundingBox';
import {RADIANS_PER_DEGREE} from '../geo/coordinates';
import type {RouteLine, RoutePoint} from './routeLine';

/** Drawings are SVG paths in a square of this side, so that a coordinate is also a percentage. */
export const DRAWING_SIZE = 100;
const MAX_DRAWN_POINT_COUNT = 250;
/** Limits the vertical exaggeration of a nearly flat route. */
const MIN_ELEVATION_SPAN_M = 50;
/** The area stays visible below the lowest point. */
const PROFILE_HEIGHT = 0.8 * DRAWING_SIZE;

interface DrawingPoint {
  x: number;
  y: number;
}

export interface ElevationProfile {
  lowestM: number;
  highestM: number;
  linePath: string;
  areaPath: string;
  projectPoint: (point: RoutePoint) => DrawingPoint;
}

/** Projects about MAX_DRAWN_POINT_COUNT points of the line, among them both ends of each part. */
function projectParts(
  line: RouteLine,
  projectPoint: (point: RoutePoint) => DrawingPoint,
): DrawingPoint[][] {
  const minStepM = line.lengthM / MAX_DRAWN_POINT_COUNT;
  return line.parts.map(part => {
    let nextDistanceM = 0;
    const points: DrawingPoint[] = [];
    for (const point of part) {
      if (point.distanceM < nextDistanceM && point !== part.at(-1)) continue;
      points.push(projectPoint(point));
      nextDistanceM = point.distanceM + minStepM;
    }
    return points;
  });
}

function createPath(points: DrawingPoint[]): string {
  return `M${points.map(({x, y}) => `${x.toFixed(1)} ${y.toFixed(1)}`).join('L')}`;
}

/** Returns the line as seen from above, centred and undistorted, with north at the top. */
export function getRouteOutline(line: RouteLine): {
  path: string;
  start: DrawingPoint | undefined;
} {
  const {south, west, north, east} = getBoundingBox(line.parts.flat());
  const lonScale = Math.cos(south * RADIANS_PER_DEGREE);
  const extent = Math.max(north - south, (east - west) * lonScale) || 1;
  const parts = projectParts(line, ({lat, lon}) => ({
    x: (0.5 + ((lon - (west + east) / 2) * lonScale) / extent) * DRAWING_SIZE,
    y: (0.5 - (lat - (south + north) / 2) / extent) * DRAWING_SIZE,
  }));
  return {path: parts.map(createPath).join(''), start: parts[0]?.[0]};
}

/** Returns null when the route has no elevations. */
export function getElevationProfile(line: RouteLine): ElevationProfile | null {
  const elevationsM = line.parts
    .flat()
    .flatMap(point => point.elevationM ?? []);
  if (elevationsM.length === 0 || line.lengthM === 0) return null;
  const lowestM = Math.min(...elevationsM);
  const highestM = Math.max(...elevationsM);
  const spanM = Math.max(highestM - lowestM, MIN_ELEVATION_SPAN_M);

  function projectPoint({distanceM, elevationM}: RoutePoint): DrawingPoint {
    return {
      x: (distanceM / line.lengthM) * DRAWING_SIZE,
      y: (1 - ((elevationM ?? lowestM) - lowestM) / spanM) * PROFILE_HEIGHT,
    };
  }

  const parts = projectParts(line, projectPoint);
  return {
    lowestM,
    highestM,
    linePath: parts.map(createPath).join(''),
    areaPath: `${createPath(parts.flat())}V${DRAWING_SIZE}H0Z`,
    projectPoint,
  };
}
