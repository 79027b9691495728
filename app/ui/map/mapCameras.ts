import {
  expandBoundingBox,
  getBoundingBox,
  isWithinMunicipality,
} from '@townbell/domain/geo/boundingBox';
import {type Coordinates, getDistanceM} from '@townbell/domain/geo/coordinates';
import type {Municipality} from '@townbell/domain/municipality/municipality';

import type {MapCamera} from '../../platform/map';
import {STREET_ZOOM, TOWN_ZOOM} from './TownMap';

/** Keeps the outermost markers clear of the floating controls. */
const OVERVIEW_MARGIN_RATIO = 0.5;
const MIN_OVERVIEW_MARGIN_M = 100;

/** Centres on `position` when it is in town, and on the town centre otherwise. */
export function getInitialCamera(
  {center, boundingBox}: Municipality,
  position: Coordinates | null,
): MapCamera {
  const {lat, lon} =
    position && isWithinMunicipality(position, boundingBox) ? position : center;
  return {center: {lat, lon}, zoom: TOWN_ZOOM};
}

export function getStreetCamera({lat, lon}: Coordinates): MapCamera {
  return {center: {lat, lon}, zoom: STREET_ZOOM};
}

/** Shows all `points`, which must not be empty. */
export function getOverviewCamera(points: readonly Coordinates[]): MapCamera {
  const box = getBoundingBox(points);
  const diagonalM = getDistanceM(
    {lat: box.south, lon: box.west},
    {lat: box.north, lon: box.east},
  );
  const marginM = Math.max(
    MIN_OVERVIEW_MARGIN_M,
    diagonalM * OVERVIEW_MARGIN_RATIO,
  );
  return {bounds: expandBoundingBox(box, marginM)};
}
