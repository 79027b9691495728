import {
  type Coordinates,
  getDistanceM,
  RADIANS_PER_DEGREE,
} from '../geo/coordinates';
import {
  interpolateRoutePoint,
  type RouteLine,
  type RoutePoint,
} from './routeLine';

const OFF_ROUTE_DISTANCE_M = 50;
/** Legs whose distances from the user differ by less than this are indistinguishable by GPS. */
const LEG_AMBIGUITY_M = 25;
// The cost of each metre of movement along the route, relative to a metre of distance from it. Moving backward costs
// more, which selects the return leg once the user has turned around.
const FORWARD_COST = 0.5;
const BACKWARD_COST = 1.5;
const MAX_REFERENCE_LEAD_M = 100;

interface Projection {
  point: RoutePoint;
  /** The distance between the user and `point`. */
  offsetM: number;
}

export interface RouteProgress extends Projection {
  isOnRoute: boolean;
  /** The furthest recent distance along the route, which the next call uses to choose between legs. */
  referenceDistanceM: number;
}

/** Returns each point of `part` at which the distance to `position` has a local minimum. */
function findProjections(
  part: RoutePoint[],
  position: Coordinates,
): Projection[] {
  const lonScale = Math.cos(position.lat * RADIANS_PER_DEGREE);
  const points: RoutePoint[] = [];
  let start: RoutePoint | undefined;
  let isApproaching = true;
  for (const end of part) {
    if (start) {
      const east = (end.lon - start.lon) * lonScale;
      const north = end.lat - start.lat;
      const squaredLength = east * east + north * north;
      if (squaredLength === 0) continue;
      const fraction =
        ((position.lon - start.lon) * lonScale * east +
          (position.lat - start.lat) * north) /
        squaredLength;
      if (fraction > 0 && fraction < 1)
        points.push(interpolateRoutePoint(start, end, fraction));
      else if (fraction <= 0 && isApproaching) points.push(start);
      isApproaching = fraction >= 1;
    }
    start = end;
  }
  if (start && isApproaching) points.push(start);
  return points.map(point => ({point, offsetM: getDistanceM(position, point)}));
}

function getProjectionCost(
  {point, offsetM}: Projection,
  referenceDistanceM: number,
): number {
  const advanceM = point.distanceM - referenceDistanceM;
  return (
    offsetM +
    (advanceM >= 0 ? advanceM * FORWARD_COST : -advanceM * BACKWARD_COST)
  );
}

/** Snaps `position` to the line. Where legs overlap or cross, it takes the one that continues `previous`. */
export function getRouteProgress(
  line: RouteLine,
  position: Coordinates,
  previous: RouteProgress | null,
): RouteProgress {
  const referenceDistanceM = previous?.referenceDistanceM ?? 0;
  const projections = line.parts.flatMap(part =>
    findProjections(part, position),
  );
  const nearest = projections.reduce((best, candidate) =>
    candidate.offsetM < best.offsetM ? candidate : best,
  );
  if (nearest.offsetM > OFF_ROUTE_DISTANCE_M)
    return {...nearest, isOnRoute: false, referenceDistanceM};

  const selected = projections
    .filter(({offsetM}) => offsetM <= nearest.offsetM + LEG_AMBIGUITY_M)
    .reduce((best, candidate) =>
      getProjectionCost(candidate, referenceDistanceM) <
      getProjectionCost(best, referenceDistanceM)
        ? candidate
        : best,
    );
  const {distanceM} = selected.point;
  return {
    ...selected,
    isOnRoute: true,
    referenceDistanceM: Math.min(
      Math.max(referenceDistanceM, distanceM),
      distanceM + MAX_REFERENCE_LEAD_M,
    ),
  };
}
