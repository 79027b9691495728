import {useTranslation} from 'react-i18next';

import {usePlatform} from '../../platform/PlatformContext';
import type {Action} from '../action';
import {type Destination, getDirectionsUrl} from './externalUrls';
import {useOpenUrl} from './useOpenUrl';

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
