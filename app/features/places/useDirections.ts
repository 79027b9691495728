import {useTranslation} from 'react-i18next';

import {usePlatform} from '../../platform/PlatformContext';
import type {Action} from '../../ui/action';
import {useOpenUrl} from '../../ui/useOpenUrl';
import {type Destination, getDirectionsUrl} from './placeUrls';

/** Returns the "Route here" action, which opens the device's maps app. */
export function useDirections(destination: Destination): Action {
  const {t} = useTranslation();
  const {device} = usePlatform();
  const openUrl = useOpenUrl();
  return {
    label: t('places.routeHere'),
    icon: 'navigate',
    onPress: () => openUrl(getDirectionsUrl(destination, device.os)),
  };
}
