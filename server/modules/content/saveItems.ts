import {isDeepStrictEqual} from 'node:util';

import type {ContentByType, ContentType} from '@townbell/domain/content/contentTypes';

import {recordEditedFields} from './importRecords';
import {type ItemDraft, storeItems} from './storeItems';
import type {ContentTransaction} from './writeContent';

function getChangedFields(previousItem: object, item: object): string[] {
  const previousValues = new Map<string, unknown>(Object.entries(previousItem));
  return Object.entries(item)
    .filter(([field, value]) => field !== 'updatedAt' && !isDeepStrictEqual(value, previousValues.get(field)))
    .map(([field]) => field);
}

/** Creates or replaces items for a person. The changed fields of imported items are recorded as edited. */
export async function saveItems<Type extends ContentType>(
  transaction: ContentTransaction,
  type: Type,
  drafts: readonly ItemDraft<Type>[],
): Promise<ContentByType[Type][]> {
  const results = await storeItems(transaction, type, drafts);
  const edits = results.flatMap(({item, previousItem, isChanged}) =>
    previousItem && isChanged ? [{id: item.id, fields: getChangedFields(previousItem, item)}] : [],
  );
  await recordEditedFields(transaction, type, edits);
  return results.map(result => result.item);
}

export async function saveItem<Type extends ContentType>(
  transaction: ContentTransaction,
  type: Type,
  draft: ItemDraft<Type>,
): Promise<ContentByType[Type]> {
  const [item] = await saveItems(transaction, type, [draft]);
  if (!item) throw new Error(`saveItems must return ${type} (${draft.id})`);
  return item;
}
