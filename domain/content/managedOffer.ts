import * as z from 'zod';

import {listQuerySchema} from '../api/listPage';
import {idSchema} from '../validation/fields';
import {OFFER_STATUSES, offerSchema} from './offer';

/** An offer as the routes under `/offers` return it to its owner and to staff. */
export const managedOfferSchema = offerSchema.extend({
  placeName: z.string(),
  /** Staff ended the offer, and its owner can no longer change it. */
  isTakenDown: z.boolean(),
});

export const offerListQuerySchema = listQuerySchema.extend({
  status: z.enum(OFFER_STATUSES).optional(),
  /** For staff. A business always gets its own offers. */
  businessId: idSchema.optional(),
});

export type ManagedOffer = z.output<typeof managedOfferSchema>;
export type OfferListQuery = z.output<typeof offerListQuerySchema>;
