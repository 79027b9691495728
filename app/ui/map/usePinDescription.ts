import {isWithinMunicipality} from '@townbell/domain/geo/boundingBox';
import {
  type Coordinates,
  getBearingDeg,
} from '@townbell/domain/geo/coordinates';
import {useMemo} from 'react';
import {useTranslation} from 'react-i18next';

import {useMunicipality} from '../../services/content/useMunicipality';
import {usePlaceSummaries} from '../../services/content/usePlaceSummaries';
import {useFormatter} from '../format/useFormatter';
import {findNearestPlace} from './findNearestPlace';

const DIRECTIONS = ['north', 'east', 'south', 'west'] as const;
const SAME_POSITION_DISTANCE_M = 5;

/** Describes `pin` by the nearest place, as in "40 m north of Town hall", or else by its coordinates. */
export function usePinDescription(pin: Coordinates | null) {
  const {t} = useTranslation();
  const {formatDistance} = useFormatter();
  const municipality = useMunicipality();
  const {data: places} = usePlaceSummaries({enabled: pin !== null});
  const nearest = useMemo(
    () => pin && findNearestPlace(places ?? [], pin),
    [places, pin],
  );

  function describePin(point: Coordinates): string {
    if (!nearest) return `${point.lat.toFixed(5)}, ${point.lon.toFixed(5)}`;
    const {place, distanceM} = nearest;
    if (distanceM < SAME_POSITION_DISTANCE_M) return place.name;
    const direction =
      DIRECTIONS[Math.round(getBearingDeg(place, point) / 90)] ?? 'north';
    return t(`pin.relativeTo.${direction}`, {
      distance: formatDistance(distanceM),
      name: place.name,
    });
  }

  return {
    description: pin && describePin(pin),
    isOutside:
      pin !== null &&
      municipality !== null &&
      !isWithinMunicipality(pin, municipality.boundingBox),
  };
}
