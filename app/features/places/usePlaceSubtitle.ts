import {getDistanceM} from '@townbell/domain/geo/coordinates';
import {useTranslation} from 'react-i18next';

import {useCoarsePosition} from '../../services/device/usePosition';
import {joinDetails} from '../../ui/format/joinDetails';
import {useFormatter} from '../../ui/format/useFormatter';
import type {PlaceListing} from './placeListing';

/** Returns "Food & drink · 180 m", or the category alone while the user's position is unknown. */
export function usePlaceSubtitle(place: PlaceListing): string {
  const {t} = useTranslation();
  const {formatDistance} = useFormatter();
  const {position} = useCoarsePosition();
  return joinDetails(
    t(`common.placeCategories.${place.category}`),
    position && formatDistance(getDistanceM(position, place)),
  );
}
