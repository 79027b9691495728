import type {
  OfferInput,
  offerInputSchema,
} from '@townbell/domain/content/offer';
import {getDefaultOfferPeriod} from '@townbell/domain/offers/offerPeriod';
import type {UseFormReturn} from 'react-hook-form';
import type * as z from 'zod';

export type OfferFormValues = z.input<typeof offerInputSchema>;
export type OfferFormState = UseFormReturn<
  OfferFormValues,
  unknown,
  OfferInput
>;

interface InitialValueSources {
  editedOffer: OfferInput | null;
  /** Supplies everything but the period and the status. */
  copiedOffer: OfferInput | null;
  ownPlaceIds: readonly string[];
  now: Date;
  timeZone: string;
}

/** Only the title is missing from a new offer. A place that the business no longer has is replaced by its first. */
export function getInitialOfferValues({
  editedOffer,
  copiedOffer,
  ownPlaceIds,
  now,
  timeZone,
}: InitialValueSources): OfferFormValues {
  const source = editedOffer ?? copiedOffer;
  const {startsAt, endsAt} =
    editedOffer ?? getDefaultOfferPeriod(now, timeZone);
  return {
    placeId:
      ownPlaceIds.find(id => id === source?.placeId) ?? ownPlaceIds[0] ?? '',
    title: source?.title ?? '',
    text: source?.text ?? '',
    imageUrl: source?.imageUrl ?? null,
    discountLabel: source?.discountLabel ?? '',
    startsAt,
    endsAt,
    status: editedOffer?.status ?? 'active',
  };
}
