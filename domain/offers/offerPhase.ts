import {isOfferCurrent, type Offer} from '../content/offer';

export type OfferPhase = 'draft' | 'scheduled' | 'current' | 'ended';

/** An active offer counts as ended from `endsAt`, even before the server's job has changed its status. */
export function getOfferPhase(
  offer: Pick<Offer, 'status' | 'startsAt' | 'endsAt'>,
  now: Date,
): OfferPhase {
  if (offer.status !== 'active') return offer.status;
  if (isOfferCurrent(offer, now)) return 'current';
  return now.getTime() < Date.parse(offer.startsAt) ? 'scheduled' : 'ended';
}
