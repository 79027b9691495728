import {
  findNearestPoint,
  getPointAt,
  getPointCoordinates,
  getPointDistance,
  offsetFromLine,
  type Point,
} from './planGeometry';
import {getStreet, STREETS} from './streets';
import {getRiverDistanceM} from './terrain';

const SETBACK_M = 16;
const MIN_RIVER_DISTANCE_M = 35;

/** Returns the coordinates and address of the roadside position nearest to `target`. */
export function locateAddress(target: Point) {
  const {street, index} = STREETS.map(street => ({
    street,
    ...findNearestPoint(street.points, target),
  })).reduce((nearest, candidate) =>
    candidate.distanceM < nearest.distanceM ? candidate : nearest,
  );
  const [position = target] = [SETBACK_M, -SETBACK_M]
    .map(acrossM => offsetFromLine(street.points, index, acrossM))
    .filter(point => getRiverDistanceM(point) > MIN_RIVER_DISTANCE_M)
    .sort(
      (first, second) =>
        getPointDistance(first, target) - getPointDistance(second, target),
    );
  const houseNumber =
    1 + (Math.round((Math.abs(position[0]) + Math.abs(position[1])) / 9) % 60);
  return {
    ...getPointCoordinates(position),
    address: `${street.name} ${houseNumber}`,
  };
}

/** One section of a route, from the end of the previous section to the street's point nearest to `to`. */
export interface RouteLeg {
  streetName: string;
  to: Point;
}

export function traceLegs(start: Point, legs: readonly RouteLeg[]): Point[] {
  const track: Point[] = [];
  for (const {streetName, to} of legs) {
    const {points} = getStreet(streetName);
    const startIndex = findNearestPoint(
      points,
      track.length > 0 ? getPointAt(track, track.length) : start,
    ).index;
    const endIndex = findNearestPoint(points, to).index;
    const section = points.slice(
      Math.min(startIndex, endIndex),
      Math.max(startIndex, endIndex) + 1,
    );
    track.push(...(startIndex < endIndex ? section : section.reverse()));
  }
  return track;
}
