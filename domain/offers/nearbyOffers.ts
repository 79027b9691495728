import {isOfferCurrent, type Offer} from '../content/offer';
import {type Coordinates, getDistanceM} from '../geo/coordinates';

export const MIN_OFFER_RADIUS_KM = 0.5;
export const MAX_OFFER_RADIUS_KM = 10;
export const DEFAULT_OFFER_RADIUS_KM = 2;

export interface NearbyOffer<Item extends Offer = Offer> {
  offer: Item;
  /** Null without a position. */
  distanceM: number | null;
}

interface NearbyOfferCriteria {
  now: Date;
  position: Coordinates | null;
  radiusKm: number;
}

function compareNearbyOffers(first: NearbyOffer, second: NearbyOffer): number {
  return (
    (first.distanceM ?? 0) - (second.distanceM ?? 0) ||
    Date.parse(first.offer.endsAt) - Date.parse(second.offer.endsAt)
  );
}

/**
 * Returns the current offers within `radiusKm` of `position`, nearest first, or all current offers when `position` is
 * null. At the same distance, the offer that ends first comes first.
 */
export function getNearbyOffers<Item extends Offer>(
  offers: readonly Item[],
  {now, position, radiusKm}: NearbyOfferCriteria,
): NearbyOffer<Item>[] {
  const radiusM = radiusKm * 1000;
  return offers
    .filter(offer => isOfferCurrent(offer, now))
    .map(offer => ({
      offer,
      distanceM: position && getDistanceM(position, offer),
    }))
    .filter(({distanceM}) => distanceM === null || distanceM <= radiusM)
    .sort(compareNearbyOffers);
}
