import {type Coordinates, getDistanceM} from '@townbell/domain/geo/coordinates';

/** A place that is farther away says nothing about where a pin is. */
const MAX_LANDMARK_DISTANCE_M = 300;

export function findNearestPlace<Place extends Coordinates>(
  places: readonly Place[],
  pin: Coordinates,
): {place: Place; distanceM: number} | null {
  let nearest = null;
  for (const place of places) {
    const distanceM = getDistanceM(pin, place);
    if (distanceM <= (nearest?.distanceM ?? MAX_LANDMARK_DISTANCE_M)) {
      nearest = {place, distanceM};
    }
  }
  return nearest;
}
