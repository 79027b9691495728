import {
  type Coordinates,
  getBearingDeg,
  getDistanceM,
  METERS_PER_LATITUDE_DEGREE,
} from '../geo/coordinates';

export const AR_RANGE_M = 500;
const RANGE_LATITUDE_DEG = AR_RANGE_M / METERS_PER_LATITUDE_DEGREE;

export interface PlaceInRange<Place> {
  place: Place;
  distanceM: number;
  bearingDeg: number;
}

/** Returns the places within AR_RANGE_M of `position`, nearest first. */
export function findPlacesInRange<Place extends Coordinates>(
  places: readonly Place[],
  position: Coordinates,
): PlaceInRange<Place>[] {
  const placesInRange: PlaceInRange<Place>[] = [];
  for (const place of places) {
    if (Math.abs(place.lat - position.lat) > RANGE_LATITUDE_DEG) continue;
    const distanceM = getDistanceM(position, place);
    if (distanceM <= AR_RANGE_M)
      placesInRange.push({
        place,
        distanceM,
        bearingDeg: getBearingDeg(position, place),
      });
  }
  return placesInRange.sort(
    (first, second) => first.distanceM - second.distanceM,
  );
}
