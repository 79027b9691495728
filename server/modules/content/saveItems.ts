import type {
  ContentByType,
  ContentType,
} from '@townbell/domain/content/contentTypes';

import {getChangedFields} from './getChangedFields';
import {recordEditedFields} from './importRecords';
import {type ItemDraft, storeItems} from './storeItems';
import type {ContentTransaction} from './writeContent';

/** Creates or replaces items for a person. The changed fields of imported items are recorded as edited. */
export async function saveItems<Type extends ContentType>(
  transaction: ContentTransaction,
  type: Type,
  drafts: readonly ItemDraft<Type>[],
): Promise<ContentByType[Type][]> {
  const results = await storeItems(transaction, type, drafts);
  const edits = results.flatMap(({item, previousItem, isChanged}) =>
    previousItem && isChanged
      ? [
          {
            id: item.id,
            fields: getChangedFields(previousItem, {
              ...item,
              updatedAt: previousItem.updatedAt,
            }),
          },
        ]
      : [],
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
