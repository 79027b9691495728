import {randomUUID} from 'node:crypto';

import {
  type Business,
  businessInputSchema,
  type BusinessPatch,
  type BusinessWithAccessCode,
  type NewBusiness,
} from '@townbell/domain/businesses/business';
import {createSearchKey} from '@townbell/domain/search/searchText';
import {and, eq, not, sql} from 'drizzle-orm';

import type {CoreContext} from '../../context';
import {equalsAny} from '../../database/columns';
import {ApiError} from '../../http/ApiError';
import {selectItems} from '../content/contentQueries';
import {deleteItems} from '../content/deleteItems';
import {contentItems} from '../content/schema';
import {getNextUpdatedAt} from '../content/storeItems';
import {type ContentTransaction, writeContent} from '../content/writeContent';
import {applyPatch} from '../editing/applyPatch';
import {requireReferences} from '../editing/references';
import {endActiveOffers} from '../offers/endOffers';
import {generateAccessCode, hashAccessCode} from './accessCode';
import {getBusiness} from './businessQueries';
import {businesses} from './schema';

// Businesses change in content transactions, so that their places and offers cannot change at the same time.

const NEXT_SESSION_VERSION = sql`${businesses.sessionVersion} + 1`;

async function validatePlaceIds(
  transaction: ContentTransaction,
  placeIds: string[],
): Promise<string[]> {
  await requireReferences(
    transaction,
    placeIds.map(id => ({
      fieldPath: 'placeIds',
      targetType: 'place',
      targetId: id,
    })),
  );
  return [...new Set(placeIds)];
}

export function createBusiness(
  context: CoreContext,
  {id = randomUUID(), ...input}: NewBusiness,
): Promise<BusinessWithAccessCode> {
  const accessCode = generateAccessCode();
  return writeContent(context, async transaction => {
    const {rowCount} = await transaction
      .insert(businesses)
      .values({
        ...input,
        id,
        searchKey: createSearchKey(input.name),
        placeIds: await validatePlaceIds(transaction, input.placeIds),
        accessCodeHash: hashAccessCode(accessCode),
        updatedAt: transaction.now,
      })
      .onConflictDoNothing({target: businesses.id});
    if (rowCount === 0)
      throw new ApiError('already_exists', `business (${id}) already exists`);
    return {...(await getBusiness(transaction, id)), accessCode};
  });
}

/** Also ends the active offers that the business may no longer show. */
export function updateBusiness(
  context: CoreContext,
  id: string,
  patch: BusinessPatch,
): Promise<Business> {
  return writeContent(context, async transaction => {
    const business = await getBusiness(transaction, id);
    const {name, placeIds, isSuspended} = applyPatch(
      business,
      patch,
      businessInputSchema,
    );
    await transaction
      .update(businesses)
      .set({
        name,
        isSuspended,
        searchKey: createSearchKey(name),
        placeIds: await validatePlaceIds(transaction, placeIds),
        sessionVersion: isSuspended ? NEXT_SESSION_VERSION : undefined,
        updatedAt: new Date(
          getNextUpdatedAt(transaction.now, business.updatedAt),
        ),
      })
      .where(eq(businesses.id, id));

    const permittedPlaceIds = isSuspended ? [] : placeIds;
    await endActiveOffers(
      transaction,
      and(
        eq(contentItems.businessId, id),
        not(equalsAny(contentItems.placeId, permittedPlaceIds)),
      ),
    );
    return getBusiness(transaction, id);
  });
}

/** Replaces the access code and ends every session that began with the previous one. */
export async function rotateAccessCode(
  {database}: CoreContext,
  id: string,
): Promise<BusinessWithAccessCode> {
  const business = await getBusiness(database, id);
  const accessCode = generateAccessCode();
  await database
    .update(businesses)
    .set({
      accessCodeHash: hashAccessCode(accessCode),
      sessionVersion: NEXT_SESSION_VERSION,
    })
    .where(eq(businesses.id, id));
  return {...business, accessCode};
}

/** Deletes the business and its offers. Its places remain. */
export function deleteBusiness(
  context: CoreContext,
  id: string,
): Promise<void> {
  return writeContent(context, async transaction => {
    await getBusiness(transaction, id);
    const offers = await selectItems(
      transaction,
      'offer',
      eq(contentItems.businessId, id),
    );
    await deleteItems(
      transaction,
      'offer',
      offers.map(offer => offer.id),
    );
    await transaction.delete(businesses).where(eq(businesses.id, id));
  });
}
