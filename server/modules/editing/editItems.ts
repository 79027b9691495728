import {randomUUID} from 'node:crypto';

import type {
  ContentByType,
  ContentType,
} from '@townbell/domain/content/contentTypes';

import type {CoreContext} from '../../context';
import {ApiError} from '../../http/ApiError';
import {findItem} from '../content/contentQueries';
import {getChangedFields} from '../content/getChangedFields';
import {saveItem} from '../content/saveItems';
import type {ItemDraft} from '../content/storeItems';
import {type ContentTransaction, writeContent} from '../content/writeContent';
import {getAddedReferences, requireReferences} from './references';

/** Saves one item from an editing route, provided that the images and items it newly refers to exist. */
export async function saveEditedItem<Type extends ContentType>(
  transaction: ContentTransaction,
  type: Type,
  draft: ItemDraft<Type>,
  previousItem?: ContentByType[Type],
): Promise<ContentByType[Type]> {
  await requireReferences(transaction, getAddedReferences(draft, previousItem));
  return saveItem(transaction, type, draft);
}

export interface CreationResult<Item> {
  item: Item;
  statusCode: 200 | 201;
}

/**
 * Calls `createItem` in a content transaction unless an item with `input.id` exists. That item is returned for a retried
 * request. If it differs from `input`, returning it would silently lose the input, so `already_exists` is thrown.
 */
export function createItemOnce<Type extends ContentType>(
  context: CoreContext,
  type: Type,
  input: {id?: string},
  createItem: (
    transaction: ContentTransaction,
    id: string,
  ) => Promise<ContentByType[Type]>,
): Promise<CreationResult<ContentByType[Type]>> {
  const id = input.id ?? randomUUID();
  return writeContent(context, async transaction => {
    const item = await findItem(transaction, type, id);
    if (!item)
      return {item: await createItem(transaction, id), statusCode: 201};
    if (getChangedFields(item, input).length === 0)
      return {item, statusCode: 200};
    throw new ApiError(
      'already_exists',
      `${type} (${id}) already exists with other values`,
    );
  });
}
