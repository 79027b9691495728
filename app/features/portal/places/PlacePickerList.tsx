import {
  getSearchTerms,
  matchesSearchTerms,
} from '@townbell/domain/search/searchText';
import {useDeferredValue, useState} from 'react';
import {useTranslation} from 'react-i18next';

import {usePlaceSummaries} from '../../../services/content/usePlaceSummaries';
import {ItemList} from '../../../ui/lists/ItemList';
import {SearchField} from '../../../ui/SearchField';
import {Stack} from '../../../ui/Stack';
import {EmptyState} from '../../../ui/states/EmptyState';
import {NoMatchState} from '../NoMatchState';
import {PlaceSummaryCard} from './PlaceSummaryCard';

export function PlacePickerList({
  excludedIds,
  onSelect,
}: {
  excludedIds: readonly string[];
  onSelect: (placeId: string) => void;
}) {
  const {t} = useTranslation();
  const placesQuery = usePlaceSummaries();
  const [searchText, setSearchText] = useState('');
  const search = useDeferredValue(searchText.trim());
  const terms = getSearchTerms(search);
  const places = placesQuery.data?.filter(
    place =>
      matchesSearchTerms(place.searchKey, terms) &&
      !excludedIds.includes(place.id),
  );

  return (
    <Stack gap="xs" fill>
      <Stack gutter>
        <SearchField
          placeholder={t('portal.places.search')}
          value={searchText}
          onChangeText={setSearchText}
        />
      </Stack>
      <ItemList
        items={places}
        query={placesQuery}
        renderItem={place => (
          <PlaceSummaryCard place={place} onPress={() => onSelect(place.id)} />
        )}
        emptyState={
          search ? (
            <NoMatchState search={search} onClear={() => setSearchText('')} />
          ) : (
            <EmptyState
              icon="location-outline"
              title={t('portal.places.emptyTitle')}
              message={t('portal.places.emptyMessage')}
            />
          )
        }
      />
    </Stack>
  );
}
