import {MAX_OFFER_RADIUS_KM} from '@townbell/domain/offers/nearbyOffers';
import {useTranslation} from 'react-i18next';

import type {RootScreenProps} from '../../navigation/routes';
import {EntryTransition} from '../../ui/EntryTransition';
import {useFormatter} from '../../ui/format/useFormatter';
import {ItemList} from '../../ui/lists/ItemList';
import {StackScreen} from '../../ui/screens/StackScreen';
import {EmptyState} from '../../ui/states/EmptyState';
import {LiveText} from '../../ui/LiveText';
import {useManualSync} from '../sync/useManualSync';
import {useSyncAction} from '../sync/useSyncAction';
import {LocationBanner} from './LocationBanner';
import {OfferCard} from './OfferCard';
import {RadiusCard} from './RadiusCard';
import {useNearbyOffers} from './useNearbyOffers';

export function OffersNearbyScreen({
  navigation,
}: RootScreenProps<'OffersNearby'>) {
  const {t} = useTranslation();
  const {formatKilometers} = useFormatter();
  const runSync = useManualSync();
  const syncAction = useSyncAction(t('offers.none.action'));
  const {
    query,
    nearbyOffers,
    hasCurrentOffers,
    location,
    radiusKm,
    setRadiusKm,
  } = useNearbyOffers();
  const count = nearbyOffers.length;
  const canWidenRadius = radiusKm < MAX_OFFER_RADIUS_KM;

  const header = (
    <>
      {location.position ? (
        <RadiusCard radiusKm={radiusKm} onChange={setRadiusKm} />
      ) : (
        <LocationBanner
          isGranted={location.permission.isGranted}
          isUnavailable={location.isUnavailable}
        />
      )}
      {count > 0 && (
        <LiveText variant="small" color="textSecondary">
          {location.position
            ? t('offers.countByDistance', {count})
            : t('offers.countByEnd', {count})}
        </LiveText>
      )}
    </>
  );

  const emptyState = hasCurrentOffers ? (
    <EmptyState
      icon="pricetag-outline"
      title={t('offers.noneInRadius.title', {
        radius: formatKilometers(radiusKm),
      })}
      message={t('offers.noneInRadius.message')}
      action={
        canWidenRadius
          ? {
              label: t('offers.noneInRadius.action', {
                radius: formatKilometers(MAX_OFFER_RADIUS_KM),
              }),
              onPress: () => setRadiusKm(MAX_OFFER_RADIUS_KM),
            }
          : undefined
      }
    />
  ) : (
    <EmptyState
      icon="pricetag-outline"
      title={t('offers.none.title')}
      message={t('offers.none.message')}
      action={syncAction}
      actionVariant="tinted"
    />
  );

  return (
    <StackScreen title={t('offers.nearbyTitle')}>
      <ItemList
        items={nearbyOffers}
        query={query}
        getKey={({offer}) => offer.id}
        header={header}
        emptyState={emptyState}
        onRefresh={runSync}
        renderItem={({offer, distanceM}) => (
          <EntryTransition>
            <OfferCard
              offer={offer}
              distanceM={distanceM}
              onPress={() =>
                navigation.navigate('OfferDetail', {offerId: offer.id})
              }
            />
          </EntryTransition>
        )}
      />
    </StackScreen>
  );
}
