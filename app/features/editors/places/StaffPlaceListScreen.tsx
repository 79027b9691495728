import {createListPageSchema} from '@townbell/domain/api/listPage';
import {placeSchema} from '@townbell/domain/content/place';

import type {RootScreenProps} from '../../../navigation/routes';
import {PlaceSummaryCard} from '../../portal/places/PlaceSummaryCard';
import {ContentListScreen} from '../ContentListScreen';

const placePageSchema = createListPageSchema(placeSchema);

export function StaffPlaceListScreen({
  navigation,
}: RootScreenProps<'StaffPlaceList'>) {
  return (
    <ContentListScreen
      collection="places"
      icon="location-outline"
      pageSchema={placePageSchema}
      onAdd={() => navigation.navigate('PlaceEditor')}
      renderItem={place => (
        <PlaceSummaryCard
          hasChevron
          place={{...place, imageUrl: place.photoUrls[0] ?? null}}
          onPress={() =>
            navigation.navigate('PlaceEditor', {placeId: place.id})
          }
        />
      )}
    />
  );
}
