import {getNearbyOffers} from '@townbell/domain/offers/nearbyOffers';

import {useNow} from '../../services/device/useNow';
import {useCoarsePosition} from '../../services/device/usePosition';
import {useLocalQuery} from '../../services/query/useLocalQuery';
import {useSetting} from '../../services/settings/useSetting';
import {getNearestOfferListings} from './offerQueries';

const MAX_TILE_COUNT = 5;

/** Reads only the offers that Home can show, and never waits for a position. */
export function useOfferStrip() {
  const now = useNow();
  const {position} = useCoarsePosition();
  const [radiusKm] = useSetting('offerRadiusKm');
  const {data} = useLocalQuery(
    ['offerStrip', now.toISOString(), position],
    database => ({
      position,
      listings: getNearestOfferListings(database, {
        now,
        position,
        limit: MAX_TILE_COUNT,
      }),
    }),
    {keepsPreviousData: true},
  );
  // Until the read for a new position arrives, the previous offers keep the position that selected them.
  const {listings = [], position: origin = null} = data ?? {};

  return {
    nearbyOffers: getNearbyOffers(listings, {now, position: origin, radiusKm}),
    hasCurrentOffers: listings.length > 0,
    hasPosition: origin !== null,
    radiusKm,
  };
}
