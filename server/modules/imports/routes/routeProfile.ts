import {type Coordinates, getDistanceM} from '@townbell/domain/geo/coordinates';

import type {TrackPoint} from './gpxDocument';

/** Segments whose ends are this close form one line. */
const MAX_JOIN_DISTANCE_M = 20;
/** A climb continues across a shorter gap, such as a paused recording, but not across a lift or a bus ride. */
const MAX_CLIMB_GAP_M = 500;
/** A rise or fall up to this height is taken for noise. */
const NOISE_THRESHOLD_M = 10;
const MEDIAN_RADIUS = {pointCount: 10, distanceM: 50};

export interface ProfilePoint extends Coordinates {
  /** Along the route, without gaps. */
  distanceM: number;
  /** 0 throughout if the file has no elevation. */
  elevationM: number;
  /** The distance from the previous point if the two are not connected, and otherwise 0. */
  gapM: number;
}

/** Replaces each point's elevation with the median of a window centred on it, which keeps steady slopes and both ends. */
function smoothElevations(points: ProfilePoint[]): ProfilePoint[] {
  return points.map((point, index) => {
    const elevationsM = [point.elevationM];
    for (let offset = 1; offset <= MEDIAN_RADIUS.pointCount; offset += 1) {
      const before = points[index - offset];
      const after = points[index + offset];
      if (
        !before ||
        !after ||
        after.distanceM - before.distanceM > 2 * MEDIAN_RADIUS.distanceM
      )
        break;
      elevationsM.push(before.elevationM, after.elevationM);
    }
    elevationsM.sort((left, right) => left - right);
    return {
      ...point,
      elevationM: elevationsM[(elevationsM.length - 1) / 2] ?? point.elevationM,
    };
  });
}

/** Returns the connected parts of the route. A point without elevation takes that of the last point with one. */
export function createProfile(segments: TrackPoint[][]): ProfilePoint[][] {
  const parts: ProfilePoint[][] = [];
  let elevationM =
    segments.flat().find(point => point.elevationM !== null)?.elevationM ?? 0;
  let previous: ProfilePoint | undefined;
  for (const segment of segments) {
    for (const [index, point] of segment.entries()) {
      const stepM = previous ? getDistanceM(previous, point) : 0;
      const gapM = index === 0 && stepM > MAX_JOIN_DISTANCE_M ? stepM : 0;
      if (!previous || gapM > 0) parts.push([]);
      elevationM = point.elevationM ?? elevationM;
      previous = {
        lat: point.lat,
        lon: point.lon,
        elevationM,
        gapM,
        distanceM: (previous?.distanceM ?? 0) + (stepM - gapM),
      };
      parts.at(-1)?.push(previous);
    }
  }
  return parts.map(smoothElevations);
}

/** Sums the climbs, each from its lowest to its highest point, that exceed the noise threshold. */
export function getAscentM(points: ProfilePoint[]): number {
  let ascentM = 0;
  let isClimbing = false;
  // The highest point of the current climb, or the lowest point since the last one.
  let extremeM = Infinity;
  for (const {elevationM, gapM} of points) {
    const changeM = elevationM - extremeM;
    if (
      gapM > MAX_CLIMB_GAP_M ||
      changeM < (isClimbing ? -NOISE_THRESHOLD_M : 0)
    ) {
      isClimbing = false;
      extremeM = elevationM;
    } else if (changeM > (isClimbing ? 0 : NOISE_THRESHOLD_M)) {
      isClimbing = true;
      extremeM = elevationM;
      ascentM += changeM;
    }
  }
  return ascentM;
}
