import {useTranslation} from 'react-i18next';

import type {RootScreenProps} from '../../navigation/routes';
import {ItemList} from '../../ui/lists/ItemList';
import {StackScreen} from '../../ui/screens/StackScreen';
import {PlaceRow} from '../places/PlaceRow';
import {NoPlacesState} from './NoPlacesState';
import {useBusinessAccount} from './useBusinessAccount';

export function OwnPlaceListScreen({
  navigation,
}: RootScreenProps<'OwnPlaceList'>) {
  const {t} = useTranslation();
  const {query, business} = useBusinessAccount();

  return (
    <StackScreen title={t('business.places.title')}>
      <ItemList
        items={business?.places}
        query={query}
        onRefresh={query.refetch}
        emptyState={<NoPlacesState onRetry={query.refetch} />}
        renderItem={place => (
          <PlaceRow
            place={place}
            onPress={() =>
              navigation.navigate('OwnPlaceEditor', {placeId: place.id})
            }
          />
        )}
      />
    </StackScreen>
  );
}
