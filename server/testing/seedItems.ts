import type {
  ContentByType,
  ContentType,
} from '@townbell/domain/content/contentTypes';

import type {Server} from '../createServer';
import {saveItem, saveItems} from '../modules/content/saveItems';
import type {ItemDraft} from '../modules/content/storeItems';
import {writeContent} from '../modules/content/writeContent';

export function seedItem<Type extends ContentType>(
  {context}: Server,
  type: Type,
  draft: ItemDraft<Type>,
): Promise<ContentByType[Type]> {
  return writeContent(context, transaction =>
    saveItem(transaction, type, draft),
  );
}

export function seedItems<Type extends ContentType>(
  {context}: Server,
  type: Type,
  drafts: ItemDraft<Type>[],
): Promise<ContentByType[Type][]> {
  return writeContent(context, transaction =>
    saveItems(transaction, type, drafts),
  );
}
