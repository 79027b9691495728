import {AR_RANGE_M} from '@townbell/domain/ar/placesInRange';
import {useTranslation} from 'react-i18next';

import {useRootNavigation} from '../../navigation/useRootNavigation';
import {useFormatter} from '../../ui/format/useFormatter';
import type {Surroundings} from './useSurroundings';

/** `emptyNotice` says why no place is shown. It is null while locating, and when there are places. */
export function useSurroundingsTexts({places, status}: Surroundings) {
  const {t} = useTranslation();
  const navigation = useRootNavigation();
  const range = useFormatter().formatMeters(AR_RANGE_M);
  const isEmpty = status === 'noPosition' || status === 'noPlaces';

  return {
    summary: t('ar.placeCount', {count: places.length, range}),
    emptyNotice: isEmpty
      ? {
          title: t(`ar.${status}.title`, {range}),
          message: t(`ar.${status}.message`),
          action: {
            label: t('ar.openMap'),
            onPress: () => navigation.popTo('Tabs', {screen: 'Map'}),
          },
        }
      : null,
  };
}
