import type {Place} from '@townbell/domain/content/place';
import {useTranslation} from 'react-i18next';

import type {RootScreenProps} from '../../navigation/routes';
import {useRootNavigation} from '../../navigation/useRootNavigation';
import {useContentItem} from '../../services/content/useContentItem';
import {FloatingPill} from '../../ui/FloatingPill';
import {PhotoCarousel} from '../../ui/images/PhotoCarousel';
import {MapPreview} from '../../ui/map/MapPreview';
import {SELECTED_PLACE_MARKER_ICONS} from '../../ui/map/markerIcons';
import {Panel} from '../../ui/Panel';
import {DetailScreen} from '../../ui/screens/DetailScreen';
import {FallbackScreen} from '../../ui/screens/FallbackScreen';
import {Row} from '../../ui/Stack';
import {Text} from '../../ui/Text';
import {PlaceOffers} from '../offers/PlaceOffers';
import {SaveButton} from '../saved/SaveButton';
import {CategoryHero} from './CategoryHero';
import {OpeningHoursPanel} from './OpeningHoursPanel';
import {OpenStatusBadge} from './OpenStatusBadge';
import {PlaceActions} from './PlaceActions';
import {PlaceContact} from './PlaceContact';
import {PlaceEvents} from './PlaceEvents';
import {usePlaceSubtitle} from './usePlaceSubtitle';

export function PlaceDetailScreen({route}: RootScreenProps<'PlaceDetail'>) {
  const placeQuery = useContentItem('place', route.params.placeId);

  if (placeQuery.isError || !placeQuery.data)
    return <FallbackScreen query={placeQuery} />;
  return <PlaceDetails key={placeQuery.data.id} place={placeQuery.data} />;
}

function PlaceDetails({place}: {place: Place}) {
  const {t} = useTranslation();
  const navigation = useRootNavigation();
  const subtitle = usePlaceSubtitle(place);

  function showOnMap(): void {
    navigation.popTo('Tabs', {screen: 'Map', params: {placeId: place.id}});
  }

  return (
    <DetailScreen
      title={place.name}
      action={<SaveButton type="place" id={place.id} />}
      hero={
        place.photoUrls.length > 0 ? (
          <PhotoCarousel
            images={place.photoUrls}
            fallback={{category: place.category}}
          />
        ) : (
          <CategoryHero category={place.category} />
        )
      }
      subtitle={
        <Row wrap>
          <Text variant="small" color="textSecondary">
            {subtitle}
          </Text>
          <OpenStatusBadge place={place} />
        </Row>
      }
      bottomBar={<PlaceActions place={place} />}>
      <PlaceOffers placeId={place.id} />
      <PlaceContact place={place} />
      <OpeningHoursPanel place={place} />
      {place.description !== '' && (
        <Panel title={t('places.about')}>
          <Text selectable>{place.description}</Text>
        </Panel>
      )}
      <PlaceEvents placeId={place.id} />
      <MapPreview
        center={place}
        icon={SELECTED_PLACE_MARKER_ICONS[place.category]}
        accessibilityLabel={t('places.location', {name: place.name})}
        action={
          <FloatingPill
            icon="map-outline"
            label={t('places.showOnMap')}
            onPress={showOnMap}
          />
        }
      />
    </DetailScreen>
  );
}
