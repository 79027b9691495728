import {isOfferCurrent} from '@townbell/domain/content/offer';
import {getNearbyOffers} from '@townbell/domain/offers/nearbyOffers';
import {useMemo} from 'react';

import {useNow} from '../../services/device/useNow';
import {useCoarsePosition} from '../../services/device/usePosition';
import {useLocalQuery} from '../../services/query/useLocalQuery';
import {useSetting} from '../../services/settings/useSetting';
import {getOfferListings} from './offerQueries';

/** Never waits for a position: until there is one, `nearbyOffers` holds all current offers. */
export function useNearbyOffers() {
  const query = useLocalQuery(['offerListings'], getOfferListings);
  const now = useNow();
  const location = useCoarsePosition();
  const [radiusKm, setRadiusKm] = useSetting('offerRadiusKm');
  const {data: listings} = query;
  const {position} = location;

  const nearbyOffers = useMemo(
    () => getNearbyOffers(listings ?? [], {now, position, radiusKm}),
    [listings, now, position, radiusKm],
  );
  const hasCurrentOffers =
    listings?.some(offer => isOfferCurrent(offer, now)) ?? false;

  return {
    query,
    nearbyOffers,
    hasCurrentOffers,
    location,
    radiusKm,
    setRadiusKm,
  };
}
