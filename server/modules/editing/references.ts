import type {
  ContentByType,
  ContentType,
} from '@townbell/domain/content/contentTypes';
import {and, eq} from 'drizzle-orm';

import type {Queryable} from '../../database/database';
import {createFieldError} from '../../http/ApiError';
import {contentItems} from '../content/schema';
import {images} from '../media/schema';
import {MEDIA_PATH_PREFIX} from '../media/storeImage';

interface Reference {
  fieldPath: string;
  targetType: ContentType | 'image';
  targetId: string;
}

type ReferenceFields = Partial<
  Pick<ContentByType['place'], 'photoUrls' | 'panoramaTourId'> &
    Pick<ContentByType['news'], 'imageUrl' | 'links'> &
    Pick<ContentByType['event'], 'placeId'> &
    Pick<ContentByType['tour'], 'scenes'>
> & {id: string};

function createImageReference(fieldPath: string, mediaUrl: string): Reference {
  return {
    fieldPath,
    targetType: 'image',
    targetId: mediaUrl.slice(MEDIA_PATH_PREFIX.length),
  };
}

function getReferences({
  imageUrl,
  placeId,
  panoramaTourId,
  photoUrls = [],
  scenes = [],
  links = [],
}: ReferenceFields): Reference[] {
  const references = [
    ...photoUrls.map((url, index) =>
      createImageReference(`photoUrls.${index}`, url),
    ),
    ...scenes.map((scene, index) =>
      createImageReference(`scenes.${index}.imageUrl`, scene.imageUrl),
    ),
    ...links.map((link, index) => ({...link, fieldPath: `links.${index}`})),
  ];
  if (imageUrl) references.push(createImageReference('imageUrl', imageUrl));
  if (placeId)
    references.push({
      fieldPath: 'placeId',
      targetType: 'place',
      targetId: placeId,
    });
  if (panoramaTourId)
    references.push({
      fieldPath: 'panoramaTourId',
      targetType: 'tour',
      targetId: panoramaTourId,
    });
  return references;
}

/** Returns the references that `item` adds. An existing link may point to a deleted item and must not block an edit. */
export function getAddedReferences(
  item: ReferenceFields,
  previousItem?: ReferenceFields,
): Reference[] {
  const previousReferences = previousItem ? getReferences(previousItem) : [];
  return getReferences(item).filter(
    ({targetType, targetId}) =>
      !previousReferences.some(
        previous =>
          previous.targetType === targetType && previous.targetId === targetId,
      ),
  );
}

function countTargets(
  database: Queryable,
  {targetType, targetId}: Reference,
): Promise<number> {
  if (targetType === 'image')
    return database.$count(images, eq(images.id, targetId));
  return database.$count(
    contentItems,
    and(eq(contentItems.type, targetType), eq(contentItems.id, targetId)),
  );
}

/** Throws a field error for the first reference whose target does not exist. */
export async function requireReferences(
  database: Queryable,
  references: Reference[],
): Promise<void> {
  for (const reference of references) {
    if ((await countTargets(database, reference)) > 0) continue;
    const {fieldPath, targetType, targetId} = reference;
    throw createFieldError(
      fieldPath,
      {code: 'not_found'},
      `${fieldPath}: ${targetType} (${targetId}) does not exist`,
    );
  }
}
