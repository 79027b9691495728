import {
  CONTENT_SCHEMAS,
  type ContentByType,
  type ContentType,
} from '@townbell/domain/content/contentTypes';
import type {Place} from '@townbell/domain/content/place';
import {createSearchKey, foldText} from '@townbell/domain/search/searchText';
import {sql} from 'drizzle-orm';

import {equalsAny} from '../../database/columns';
import {parseInput} from '../../http/ApiError';
import {findItems, selectItems} from './contentQueries';
import {contentItems} from './schema';
import {type ContentTransaction, markItemsChanged} from './writeContent';

/** An item whose `updatedAt` the write path sets. */
export type ItemDraft<Type extends ContentType> = Omit<
  ContentByType[Type],
  'updatedAt'
> & {id: string};

interface StoredItem<Type extends ContentType> {
  item: ContentByType[Type];
  previousItem: ContentByType[Type] | undefined;
  /** False when the draft equals the stored item, which then keeps its `updatedAt` and its revision. */
  isChanged: boolean;
}

/** Returns a time after `previousUpdatedAt` even if the clock has not advanced, because edit conflicts depend on it. */
export function getNextUpdatedAt(
  now: Date,
  previousUpdatedAt: string | undefined,
): string {
  const earliestMs =
    previousUpdatedAt === undefined ? 0 : Date.parse(previousUpdatedAt) + 1;
  return new Date(Math.max(now.getTime(), earliestMs)).toISOString();
}

function getIndexKeys(item: ContentByType[ContentType]) {
  if ('name' in item)
    return {
      searchKey: createSearchKey(item.name),
      sortKey: foldText(item.name),
    };
  return {
    searchKey: createSearchKey(item.title),
    sortKey: 'publishedAt' in item ? item.publishedAt : item.startsAt,
  };
}

function compareWithStoredItem<Type extends ContentType>(
  type: Type,
  draft: ItemDraft<Type>,
  previousItem: ContentByType[Type] | undefined,
  now: Date,
): StoredItem<Type> {
  // Parsing also puts the fields in the schema's order, so equal items have equal JSON.
  const item = parseInput(CONTENT_SCHEMAS[type], {
    ...draft,
    updatedAt: getNextUpdatedAt(now, previousItem?.updatedAt),
  }) as ContentByType[Type];
  if (
    previousItem &&
    JSON.stringify({...item, updatedAt: previousItem.updatedAt}) ===
      JSON.stringify(previousItem)
  ) {
    return {item: previousItem, previousItem, isChanged: false};
  }
  return {item, previousItem, isChanged: true};
}

async function upsertRows(
  transaction: ContentTransaction,
  type: ContentType,
  items: ContentByType[ContentType][],
): Promise<void> {
  const rows = items.map(item => ({id: item.id, item, ...getIndexKeys(item)}));
  await transaction.execute(sql`
    insert into ${contentItems} (type, id, item, search_key, sort_key)
    select ${type}, id, item, "searchKey", "sortKey"
    from json_to_recordset(${JSON.stringify(rows)}) as (id text, item json, "searchKey" text, "sortKey" text)
    on conflict (type, id) do update
    set item = excluded.item, search_key = excluded.search_key, sort_key = excluded.sort_key`);
  markItemsChanged(
    transaction,
    type,
    items.map(item => item.id),
  );
}

async function moveOffersToPlaces(
  transaction: ContentTransaction,
  places: Place[],
): Promise<void> {
  const coordinatesById = new Map(
    places.map(({id, lat, lon}) => [id, {lat, lon}]),
  );
  const offers = await selectItems(
    transaction,
    'offer',
    equalsAny(contentItems.placeId, [...coordinatesById.keys()]),
  );
  await storeItems(
    transaction,
    'offer',
    offers.map(offer => ({...offer, ...coordinatesById.get(offer.placeId)})),
  );
}

/**
 * Creates or replaces items with distinct ids, in a constant number of statements. It is for imports, jobs and
 * cascades; a person's edit goes through `saveItems`, which also protects it from the next import.
 */
export async function storeItems<Type extends ContentType>(
  transaction: ContentTransaction,
  type: Type,
  drafts: readonly ItemDraft<Type>[],
): Promise<StoredItem<Type>[]> {
  if (drafts.length === 0) return [];

  const previousItems = await findItems(
    transaction,
    type,
    drafts.map(draft => draft.id),
  );
  const previousItemsById = new Map(previousItems.map(item => [item.id, item]));
  const results = drafts.map(draft =>
    compareWithStoredItem(
      type,
      draft,
      previousItemsById.get(draft.id),
      transaction.now,
    ),
  );

  const changedItems = results
    .filter(result => result.isChanged)
    .map(result => result.item);
  if (changedItems.length > 0) {
    await upsertRows(transaction, type, changedItems);
    if (type === 'place')
      await moveOffersToPlaces(transaction, changedItems as Place[]);
  }
  return results;
}
