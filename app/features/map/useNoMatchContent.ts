import {useTranslation} from 'react-i18next';
import {useDispatch} from 'react-redux';

import {useRefresh} from '../../services/sync/useRefresh';
import type {Action} from '../../ui/action';
import {resetFilter} from './mapSlice';

/** Returns what the map and the list say while they show no place. */
export function useNoMatchContent(hasPlaces: boolean): {
  title: string;
  message: string;
  action: Action;
} {
  const {t} = useTranslation();
  const dispatch = useDispatch();
  const {refresh, isRefreshing} = useRefresh();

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
    action: {
      label: t('map.noPlaces.refresh'),
      onPress: refresh,
      isPending: isRefreshing,
    },
  };
}
