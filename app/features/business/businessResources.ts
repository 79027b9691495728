import {managedOfferSchema} from '@townbell/domain/content/managedOffer';
import {placeSchema} from '@townbell/domain/content/place';

export const OFFER_RESOURCE = {
  kind: 'business',
  path: '/offers',
  itemSchema: managedOfferSchema,
} as const;
export const OWN_PLACE_RESOURCE = {
  kind: 'business',
  path: '/places',
  itemSchema: placeSchema,
} as const;
