import {isDeepStrictEqual} from 'node:util';

import {
  createPlaceInputSchema,
  ownPlaceInputSchema,
  type Place,
  type PlaceInput,
} from '@townbell/domain/content/place';
import type {Patch} from '@townbell/domain/validation/patchSchema';

import type {CoreContext} from '../../context';
import {ApiError} from '../../http/ApiError';
import type {SessionCaller} from '../auth/callers';
import {getItem} from '../content/contentQueries';
import {findImportRecords} from '../content/importRecords';
import {type ContentTransaction, writeContent} from '../content/writeContent';
import {applyPatch} from '../editing/applyPatch';
import {saveEditedItem} from '../editing/editItems';

const OWNER_FIELDS = [
  ...Object.keys(ownPlaceInputSchema.shape),
  'expectedUpdatedAt',
];

function authorizeOwner(
  ownPlaceIds: string[],
  id: string,
  patch: Patch<PlaceInput>,
): void {
  if (!ownPlaceIds.includes(id))
    throw new ApiError(
      'forbidden',
      `place (${id}) does not belong to this business`,
    );

  const forbiddenFields = Object.keys(patch).filter(
    field => !OWNER_FIELDS.includes(field),
  );
  if (forbiddenFields.length > 0)
    throw new ApiError(
      'forbidden',
      `A business cannot change: ${forbiddenFields.join(', ')}`,
    );
}

/** Exceptions that were generated from an imported expression would override newly entered weekly hours. */
async function dropGeneratedExceptions(
  transaction: ContentTransaction,
  place: Place,
  previousPlace: Place,
): Promise<Place> {
  if (isDeepStrictEqual(place.hours, previousPlace.hours)) return place;

  const [importRecord] = await findImportRecords(transaction, 'place', [
    place.id,
  ]);
  if (!importRecord?.openingHoursExpression) return place;

  const hoursExceptions = place.hoursExceptions.filter(
    exception =>
      !previousPlace.hoursExceptions.some(generatedException =>
        isDeepStrictEqual(exception, generatedException),
      ),
  );
  return {...place, hoursExceptions};
}

export async function updatePlace(
  context: CoreContext,
  caller: SessionCaller,
  id: string,
  patch: Patch<PlaceInput>,
): Promise<Place> {
  if (caller.role === 'business') authorizeOwner(caller.placeIds, id, patch);

  return writeContent(context, async transaction => {
    const previousPlace = await getItem(transaction, 'place', id);
    const place = applyPatch(
      previousPlace,
      patch,
      createPlaceInputSchema(context.municipality.boundingBox),
    );
    return saveEditedItem(
      transaction,
      'place',
      await dropGeneratedExceptions(transaction, place, previousPlace),
      previousPlace,
    );
  });
}
