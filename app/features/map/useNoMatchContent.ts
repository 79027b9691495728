import {useTranslation} from 'react-i18next';
import {useDispatch} from 'react-redux';

import type {Action} from '../../ui/action';
import {useSyncAction} from '../sync/useSyncAction';
import {resetFilter} from './mapSlice';

/** Returns what the map and the list say while they show no place. */
export function useNoMatchContent(hasPlaces: boolean): {
  title: string;
  message: string;
  action: Action;
} {
  const {t} = useTranslation();
  const dispatch = useDispatch();
  const syncAction = useSyncAction(t('map.noPlaces.refresh'));

  if (hasPlaces) {
    return {
      title: t('map.noMatch.title'),
      message: t('map.noMatch.message'),
      action: {
        label: t('map.noMatch.reset'),
        onPress: () => dispatch(resetFilter()),
      },
    };
  }
  return {
    title: t('map.noPlaces.title'),
    message: t('map.noPlaces.message'),
    action: syncAction,
  };
}
