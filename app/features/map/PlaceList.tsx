import type {UseQueryResult} from '@tanstack/react-query';
import {useEffect, useRef} from 'react';
import {useTranslation} from 'react-i18next';
import type {FlatList} from 'react-native';

import {useCoarsePosition} from '../../services/device/usePosition';
import {useAppSelector} from '../../services/store/useAppSelector';
import {Banner} from '../../ui/Banner';
import {ItemList} from '../../ui/lists/ItemList';
import {EmptyState} from '../../ui/states/EmptyState';
import {usePermissionAction} from '../../ui/states/PermissionState';
import {LiveText} from '../../ui/LiveText';
import {PlaceRow} from '../places/PlaceRow';
import {useManualSync} from '../sync/useManualSync';
import type {MapPlace} from './placeFilter';
import {useNearestFirst} from './useNearestFirst';
import {useNoMatchContent} from './useNoMatchContent';

interface PlaceListProps {
  places: readonly MapPlace[];
  placesQuery: UseQueryResult<MapPlace[]>;
}

/** The map's results as a list, which is also its alternative for screen readers. */
export function PlaceList({places, placesQuery}: PlaceListProps) {
  const listRef = useRef<FlatList<MapPlace>>(null);
  const filter = useAppSelector(state => state.map.filter);
  const nearestPlaces = useNearestFirst(places);
  const noMatchContent = useNoMatchContent(Boolean(placesQuery.data?.length));
  const runSync = useManualSync();

  useEffect(() => {
    listRef.current?.scrollToOffset({offset: 0, animated: false});
  }, [filter]);

  return (
    <ItemList
      ref={listRef}
      items={nearestPlaces}
      query={placesQuery}
      renderItem={place => <PlaceRow place={place} />}
      header={places.length > 0 && <ListHeader placeCount={places.length} />}
      emptyState={<EmptyState icon="search-outline" {...noMatchContent} />}
      onRefresh={runSync}
    />
  );
}

function ListHeader({placeCount}: {placeCount: number}) {
  const {t} = useTranslation();
  const {position, permission} = useCoarsePosition();
  const permissionAction = usePermissionAction('location');

  return (
    <>
      {!permission.isGranted && (
        <Banner
          tone="primary"
          icon="location-outline"
          message={t('map.list.locationHint')}
          action={permissionAction}
        />
      )}
      <LiveText variant="small" color="textSecondary">
        {t(position ? 'map.list.nearestFirst' : 'map.list.alphabetical', {
          count: placeCount,
        })}
      </LiveText>
    </>
  );
}
