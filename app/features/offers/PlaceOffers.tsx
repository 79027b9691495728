import {isOfferCurrent, type Offer} from '@townbell/domain/content/offer';
import {StyleSheet, View} from 'react-native';

import {useRootNavigation} from '../../navigation/useRootNavigation';
import {useNow} from '../../services/device/useNow';
import {useLocalQuery} from '../../services/query/useLocalQuery';
import {DiscountBadge} from '../../ui/Badge';
import {Icon} from '../../ui/Icon';
import {RowCard} from '../../ui/RowCard';
import {getPlaceOfferListings} from './offerQueries';
import {useValidityLabel} from './useValidityLabel';

function PlaceOfferRow({offer}: {offer: Offer}) {
  const navigation = useRootNavigation();
  const validityLabel = useValidityLabel(offer);
  return (
    <RowCard
      tone="primary"
      title={offer.title}
      subtitle={validityLabel}
      leading={
        <View style={styles.leading}>
          {offer.discountLabel === null ? (
            <Icon name="pricetag" color="primary" />
          ) : (
            <DiscountBadge label={offer.discountLabel} />
          )}
        </View>
      }
      hasChevron
      onPress={() => navigation.navigate('OfferDetail', {offerId: offer.id})}
    />
  );
}

/** One card for each current offer of the place, as direct children of the parent's stack. */
export function PlaceOffers({placeId}: {placeId: string}) {
  const {data: listings = []} = useLocalQuery(
    ['placeOffers', placeId],
    database => getPlaceOfferListings(database, placeId),
  );
  const now = useNow();
  return listings
    .filter(offer => isOfferCurrent(offer, now))
    .map(offer => <PlaceOfferRow key={offer.id} offer={offer} />);
}

const styles = StyleSheet.create({leading: {maxWidth: '40%'}});
