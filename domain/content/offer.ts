import * as z from 'zod';

import {coordinatesSchema} from '../geo/coordinates';
import {MS_PER_DAY} from '../time/durations';
import {addFieldIssue} from '../validation/fieldErrors';
import {
  createOptionalSchema,
  createTextSchema,
  idSchema,
  instantSchema,
  mediaUrlSchema,
} from '../validation/fields';
import {type Period, validatePeriodOrder} from '../validation/period';
import {contentRecordShape} from './contentRecord';

export const OFFER_STATUSES = ['draft', 'active', 'ended'] as const;
export const OFFER_TITLE_MAX_LENGTH = 60;
export const OFFER_TEXT_MAX_LENGTH = 500;
export const DISCOUNT_LABEL_MAX_LENGTH = 20;
export const OFFER_MAX_DURATION_DAYS = 90;

function validateOfferDuration(
  {startsAt, endsAt}: Period,
  context: z.RefinementCtx,
): void {
  const durationMs = Date.parse(endsAt) - Date.parse(startsAt);
  if (durationMs > OFFER_MAX_DURATION_DAYS * MS_PER_DAY) {
    addFieldIssue(
      context,
      ['endsAt'],
      {code: 'period_too_long', limit: OFFER_MAX_DURATION_DAYS},
      `endsAt (${endsAt}) must be at most ${OFFER_MAX_DURATION_DAYS} days after startsAt (${startsAt})`,
    );
  }
}

export const offerInputSchema = z
  .object({
    placeId: idSchema,
    title: createTextSchema(1, OFFER_TITLE_MAX_LENGTH),
    text: createTextSchema(0, OFFER_TEXT_MAX_LENGTH).default(''),
    imageUrl: createOptionalSchema(mediaUrlSchema),
    discountLabel: createOptionalSchema(
      createTextSchema(1, DISCOUNT_LABEL_MAX_LENGTH),
    ),
    startsAt: instantSchema,
    endsAt: instantSchema,
    status: z.enum(OFFER_STATUSES).default('active'),
  })
  .superRefine(validatePeriodOrder)
  .superRefine(validateOfferDuration);

/** Returns `offerInputSchema` with the rule that an offer which is not ended must end after `now`. */
export function createOfferInputSchema(now: Date) {
  return offerInputSchema.superRefine(({endsAt, status}, context) => {
    if (status !== 'ended' && Date.parse(endsAt) <= now.getTime()) {
      addFieldIssue(
        context,
        ['endsAt'],
        {code: 'end_in_past'},
        `endsAt (${endsAt}) must be after the current time (${now.toISOString()})`,
      );
    }
  });
}

export const offerSchema = z.object({
  ...offerInputSchema.shape,
  ...contentRecordShape,
  ...coordinatesSchema.shape,
  businessId: idSchema,
});

export type OfferStatus = (typeof OFFER_STATUSES)[number];
export type OfferInput = z.output<typeof offerInputSchema>;
export type Offer = z.output<typeof offerSchema>;

/** The phone applies this rule itself, so that an offer starts and ends on time without a connection. */
export function isOfferCurrent(
  offer: Pick<Offer, 'status' | 'startsAt' | 'endsAt'>,
  now: Date,
): boolean {
  const nowMs = now.getTime();
  return (
    offer.status === 'active' &&
    Date.parse(offer.startsAt) <= nowMs &&
    nowMs < Date.parse(offer.endsAt)
  );
}
