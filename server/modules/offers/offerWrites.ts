import type {ManagedOffer} from '@townbell/domain/content/managedOffer';
import {
  createOfferInputSchema,
  type Offer,
  type OfferInput,
} from '@townbell/domain/content/offer';
import type {Patch} from '@townbell/domain/validation/patchSchema';

import type {CoreContext} from '../../context';
import {ApiError, createFieldError, parseInput} from '../../http/ApiError';
import type {SessionCaller} from '../auth/callers';
import {getBusiness} from '../businesses/businessQueries';
import {getItem} from '../content/contentQueries';
import {deleteItems} from '../content/deleteItems';
import {saveItem} from '../content/saveItems';
import {type ContentTransaction, writeContent} from '../content/writeContent';
import {applyPatch} from '../editing/applyPatch';
import {
  createItemOnce,
  type CreationResult,
  saveEditedItem,
} from '../editing/editItems';
import {getOffer} from './offerQueries';
import {offerTakedowns} from './schema';

/** Reads the business inside the transaction, so that staff cannot suspend it or reassign the place in between. */
async function saveOwnOffer(
  transaction: ContentTransaction,
  draft: OfferInput & Pick<Offer, 'id' | 'businessId'>,
  previousOffer?: Offer,
): Promise<Offer> {
  const business = await getBusiness(transaction, draft.businessId);
  if (business.isSuspended)
    throw new ApiError(
      'business_suspended',
      `business (${business.id}) is suspended`,
    );
  if (!business.placeIds.includes(draft.placeId)) {
    throw createFieldError(
      'placeId',
      {code: 'not_own_place'},
      `placeId (${draft.placeId}) must be a place of this business`,
    );
  }
  const {lat, lon} = await getItem(transaction, 'place', draft.placeId);
  return saveEditedItem(
    transaction,
    'offer',
    {...draft, lat, lon},
    previousOffer,
  );
}

async function takeDownOffer(
  transaction: ContentTransaction,
  offer: Offer,
  {expectedUpdatedAt, status, ...otherValues}: Patch<OfferInput>,
): Promise<void> {
  if (status !== 'ended' || Object.keys(otherValues).length > 0) {
    throw new ApiError(
      'forbidden',
      'Staff can only set the status of an offer to ended',
    );
  }
  await saveItem(
    transaction,
    'offer',
    applyPatch(
      offer,
      {status, expectedUpdatedAt},
      createOfferInputSchema(transaction.now),
    ),
  );
  await transaction
    .insert(offerTakedowns)
    .values({offerId: offer.id, takenDownAt: transaction.now})
    .onConflictDoNothing();
}

export async function createOffer(
  context: CoreContext,
  caller: SessionCaller,
  input: OfferInput & {id?: string},
): Promise<CreationResult<ManagedOffer>> {
  const ownInput = {...input, businessId: caller.id};
  const {item, statusCode} = await createItemOnce(
    context,
    'offer',
    ownInput,
    (transaction, id) => {
      parseInput(createOfferInputSchema(transaction.now), input);
      return saveOwnOffer(transaction, {...ownInput, id});
    },
  );
  return {item: await getOffer(context.database, caller, item.id), statusCode};
}

export function updateOffer(
  context: CoreContext,
  caller: SessionCaller,
  id: string,
  patch: Patch<OfferInput>,
): Promise<ManagedOffer> {
  return writeContent(context, async transaction => {
    const offer = await getOffer(transaction, caller, id);
    if (caller.role !== 'business')
      await takeDownOffer(transaction, offer, patch);
    else if (offer.isTakenDown)
      throw new ApiError(
        'offer_taken_down',
        `offer (${id}) was taken down by staff`,
      );
    else
      await saveOwnOffer(
        transaction,
        applyPatch(offer, patch, createOfferInputSchema(transaction.now)),
        offer,
      );
    return getOffer(transaction, caller, id);
  });
}

export function deleteOffer(
  context: CoreContext,
  caller: SessionCaller,
  id: string,
): Promise<void> {
  return writeContent(context, async transaction => {
    const offer = await getOffer(transaction, caller, id);
    // Otherwise the owner could create the offer again under its id, to which news items link.
    if (offer.isTakenDown && caller.role === 'business')
      throw new ApiError(
        'offer_taken_down',
        `offer (${id}) was taken down by staff`,
      );
    await deleteItems(transaction, 'offer', [id]);
  });
}
