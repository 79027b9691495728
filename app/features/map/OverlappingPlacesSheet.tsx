import {useTranslation} from 'react-i18next';

import {useRootNavigation} from '../../navigation/useRootNavigation';
import {ItemList} from '../../ui/lists/ItemList';
import {BottomSheet} from '../../ui/sheets/BottomSheet';
import {PlaceRow} from '../places/PlaceRow';
import type {MapPlace} from './placeFilter';

/** More places get a virtualised list in a full-height sheet. */
const MAX_COMPACT_PLACE_COUNT = 5;

interface OverlappingPlacesSheetProps {
  places: readonly MapPlace[];
  onClose: () => void;
}

/** Lists the places of a cluster that no zoom separates, such as the offices of one building. */
export function OverlappingPlacesSheet({
  places,
  onClose,
}: OverlappingPlacesSheetProps) {
  const {t} = useTranslation();
  const navigation = useRootNavigation();
  const isLongList = places.length > MAX_COMPACT_PLACE_COUNT;

  function openPlace(placeId: string): void {
    onClose();
    navigation.navigate('PlaceDetail', {placeId});
  }

  function renderPlace(place: MapPlace) {
    return (
      <PlaceRow
        key={place.id}
        place={place}
        onPress={() => openPlace(place.id)}
      />
    );
  }

  return (
    <BottomSheet
      isVisible
      hasCards
      isFullHeight={isLongList}
      title={t('map.placesHere', {count: places.length})}
      onClose={onClose}>
      {isLongList ? (
        <ItemList items={places} renderItem={renderPlace} emptyState={<></>} />
      ) : (
        places.map(renderPlace)
      )}
    </BottomSheet>
  );
}
