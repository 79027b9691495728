import type {
  ContentByType,
  ContentType,
} from '@townbell/domain/content/contentTypes';
import type {Place} from '@townbell/domain/content/place';
import {and, arrayOverlaps, eq, sql} from 'drizzle-orm';

import {equalsAny} from '../../database/columns';
import {businesses} from '../businesses/schema';
import {offerTakedowns} from '../offers/schema';
import {selectItems} from './contentQueries';
import {matchImportRecords} from './importRecords';
import {contentItems, importRecords} from './schema';
import {storeItems} from './storeItems';
import {type ContentTransaction, markItemsChanged} from './writeContent';

/** Deletes the places' offers and assignments. Their events remain, with the place's name as the venue. */
async function removePlaceReferences(
  transaction: ContentTransaction,
  places: Place[],
): Promise<void> {
  const placeIds = places.map(place => place.id);
  const isAtDeletedPlace = equalsAny(contentItems.placeId, placeIds);

  const offers = await selectItems(transaction, 'offer', isAtDeletedPlace);
  await deleteItems(
    transaction,
    'offer',
    offers.map(offer => offer.id),
  );

  const namesById = new Map<string | null, string>(
    places.map(place => [place.id, place.name]),
  );
  const events = await selectItems(transaction, 'event', isAtDeletedPlace);
  await storeItems(
    transaction,
    'event',
    events.map(event => ({
      ...event,
      placeId: null,
      venueText: event.venueText ?? namesById.get(event.placeId) ?? null,
    })),
  );

  await transaction
    .update(businesses)
    .set({
      placeIds: sql`array(select place_id from unnest(${businesses.placeIds}) place_id where place_id <> all(${sql.param(placeIds)}))`,
    })
    .where(arrayOverlaps(businesses.placeIds, placeIds));
}

async function removeTourReferences(
  transaction: ContentTransaction,
  tourIds: readonly string[],
): Promise<void> {
  const places = await selectItems(
    transaction,
    'place',
    equalsAny(contentItems.panoramaTourId, tourIds),
  );
  await storeItems(
    transaction,
    'place',
    places.map(place => ({...place, panoramaTourId: null})),
  );
}

async function deleteRows(
  transaction: ContentTransaction,
  type: ContentType,
  ids: readonly string[],
): Promise<ContentByType[ContentType][]> {
  const rows = await transaction
    .delete(contentItems)
    .where(and(eq(contentItems.type, type), equalsAny(contentItems.id, ids)))
    .returning({item: contentItems.item});
  const items = rows.map(row => row.item);
  if (items.length === 0) return items;

  markItemsChanged(transaction, type, ids);
  if (type === 'place')
    await removePlaceReferences(transaction, items as Place[]);
  if (type === 'tour') await removeTourReferences(transaction, ids);
  if (type === 'offer')
    await transaction
      .delete(offerTakedowns)
      .where(equalsAny(offerTakedowns.offerId, ids));
  return items;
}

/** Deletes items for a person, so that no import restores them. Unknown ids are ignored. */
export async function deleteItems(
  transaction: ContentTransaction,
  type: ContentType,
  ids: readonly string[],
): Promise<void> {
  await deleteRows(transaction, type, ids);
  await transaction
    .update(importRecords)
    .set({isDeleted: true, openingHoursExpression: null})
    .where(matchImportRecords(type, ids));
}

/** Deletes items that left their source, with their provenance, so that a later import can create them again. */
export async function deleteImportedItems(
  transaction: ContentTransaction,
  type: ContentType,
  ids: readonly string[],
): Promise<void> {
  await deleteRows(transaction, type, ids);
  await transaction.delete(importRecords).where(matchImportRecords(type, ids));
}
