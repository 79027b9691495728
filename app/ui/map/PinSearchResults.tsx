import type {Coordinates} from '@townbell/domain/geo/coordinates';
import {
  getSearchTerms,
  matchesSearchTerms,
} from '@townbell/domain/search/searchText';
import {useTranslation} from 'react-i18next';

import {usePlaceSummaries} from '../../services/content/usePlaceSummaries';
import {GlyphTile} from '../GlyphTile';
import {ItemList} from '../lists/ItemList';
import {RowCard} from '../RowCard';
import {EmptyState} from '../states/EmptyState';

interface PinSearchResultsProps {
  searchText: string;
  onSelect: (pin: Coordinates) => void;
}

export function PinSearchResults({
  searchText,
  onSelect,
}: PinSearchResultsProps) {
  const {t} = useTranslation();
  const terms = getSearchTerms(searchText);
  const places = usePlaceSummaries().data?.filter(place =>
    matchesSearchTerms(place.searchKey, terms),
  );

  return (
    <ItemList
      items={places}
      renderItem={({name, address, category, lat, lon}) => (
        <RowCard
          title={name}
          subtitle={address}
          leading={<GlyphTile category={category} size={40} isRound />}
          onPress={() => onSelect({lat, lon})}
        />
      )}
      emptyState={
        <EmptyState
          icon="search-outline"
          title={t('pin.noResults.title')}
          message={t('pin.noResults.message')}
        />
      }
    />
  );
}
