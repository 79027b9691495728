import type {ListPage} from '@townbell/domain/api/listPage';
import type {
  ManagedOffer,
  OfferListQuery,
} from '@townbell/domain/content/managedOffer';
import type {Offer} from '@townbell/domain/content/offer';
import {and, eq, type SQL} from 'drizzle-orm';

import {equalsAny} from '../../database/columns';
import type {Queryable} from '../../database/database';
import {createNotFoundError} from '../../http/ApiError';
import type {SessionCaller} from '../auth/callers';
import {findItems, listItems, selectItems} from '../content/contentQueries';
import {contentItems} from '../content/schema';
import {offerTakedowns} from './schema';

function createOwnershipCondition(caller: SessionCaller): SQL | undefined {
  return caller.role === 'business'
    ? eq(contentItems.businessId, caller.id)
    : undefined;
}

async function attachDetails(
  database: Queryable,
  offers: Offer[],
): Promise<ManagedOffer[]> {
  const places = await findItems(
    database,
    'place',
    offers.map(offer => offer.placeId),
  );
  const takedowns = await database
    .select()
    .from(offerTakedowns)
    .where(
      equalsAny(
        offerTakedowns.offerId,
        offers.map(offer => offer.id),
      ),
    );
  return offers.map(offer => ({
    ...offer,
    placeName: places.find(place => place.id === offer.placeId)?.name ?? '',
    isTakenDown: takedowns.some(takedown => takedown.offerId === offer.id),
  }));
}

/** Throws `not_found` also for another business's offer, so that a draft's existence stays private. */
export async function getOffer(
  database: Queryable,
  caller: SessionCaller,
  id: string,
): Promise<ManagedOffer> {
  const offers = await selectItems(
    database,
    'offer',
    and(eq(contentItems.id, id), createOwnershipCondition(caller)),
  );
  const [offer] = await attachDetails(database, offers);
  if (!offer) throw createNotFoundError('offer', id);
  return offer;
}

/** Lists the offers that `caller` may see, the latest start first. */
export async function listOffers(
  database: Queryable,
  caller: SessionCaller,
  {status, businessId, ...query}: OfferListQuery,
): Promise<ListPage<ManagedOffer>> {
  const condition = and(
    createOwnershipCondition(caller),
    status ? eq(contentItems.status, status) : undefined,
    businessId ? eq(contentItems.businessId, businessId) : undefined,
  );
  const page = await listItems(database, 'offer', {
    ...query,
    condition,
    direction: 'desc',
  });
  return {...page, items: await attachDetails(database, page.items)};
}
