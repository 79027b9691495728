import {useTranslation} from 'react-i18next';

import {useRootNavigation} from '../../navigation/useRootNavigation';
import {BottomSheet} from '../../ui/sheets/BottomSheet';
import {PlaceRow} from '../places/PlaceRow';
import type {MapPlace} from './placeFilter';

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

  function openPlace(placeId: string): void {
    onClose();
    navigation.navigate('PlaceDetail', {placeId});
  }

  return (
    <BottomSheet
      isVisible
      title={t('map.placesHere', {count: places.length})}
      onClose={onClose}>
      {places.map(place => (
        <PlaceRow
          key={place.id}
          place={place}
          onPress={() => openPlace(place.id)}
        />
      ))}
    </BottomSheet>
  );
}
