import type {ListPage, ListQuery} from '@townbell/domain/api/listPage';
import type {
  ContentByType,
  ContentType,
} from '@townbell/domain/content/contentTypes';
import {and, eq, type SQL, sql} from 'drizzle-orm';

import {equalsAny} from '../../database/columns';
import type {Queryable} from '../../database/database';
import {createKeyset, type KeysetOrder} from '../../database/keyset';
import {createSearchCondition} from '../../database/searchCondition';
import {createNotFoundError} from '../../http/ApiError';
import {contentItems} from './schema';

/** Returns the items of `type` that match `condition`, in list order. */
export async function selectItems<Type extends ContentType>(
  database: Queryable,
  type: Type,
  condition?: SQL,
): Promise<ContentByType[Type][]> {
  const rows = await database
    .select({item: sql<ContentByType[Type]>`${contentItems.item}`})
    .from(contentItems)
    .where(and(eq(contentItems.type, type), condition))
    .orderBy(contentItems.sortKey, contentItems.id);
  return rows.map(row => row.item);
}

/** Returns those of `ids` that exist. */
export function findItems<Type extends ContentType>(
  database: Queryable,
  type: Type,
  ids: readonly string[],
): Promise<ContentByType[Type][]> {
  return selectItems(database, type, equalsAny(contentItems.id, ids));
}

export async function findItem<Type extends ContentType>(
  database: Queryable,
  type: Type,
  id: string,
): Promise<ContentByType[Type] | undefined> {
  const [item] = await selectItems(database, type, eq(contentItems.id, id));
  return item;
}

/** Returns the item, or throws `not_found`. */
export async function getItem<Type extends ContentType>(
  database: Queryable,
  type: Type,
  id: string,
): Promise<ContentByType[Type]> {
  const item = await findItem(database, type, id);
  if (!item) throw createNotFoundError(type, id);
  return item;
}

interface ItemListOptions extends ListQuery {
  condition?: SQL;
  direction?: KeysetOrder['direction'];
}

export async function listItems<Type extends ContentType>(
  database: Queryable,
  type: Type,
  {condition, direction = 'asc', ...query}: ItemListOptions,
): Promise<ListPage<ContentByType[Type]>> {
  const {id, item, searchKey, sortKey} = contentItems;
  const keyset = createKeyset(
    {sortColumn: sortKey, idColumn: id, direction},
    query,
  );
  const rows = await database
    .select({id, sortKey, item: sql<ContentByType[Type]>`${item}`})
    .from(contentItems)
    .where(
      and(
        eq(contentItems.type, type),
        condition,
        createSearchCondition(searchKey, query.search),
        keyset.condition,
      ),
    )
    .orderBy(...keyset.orderBy)
    .limit(keyset.rowLimit);

  const page = keyset.createPage(rows, row => [row.sortKey, row.id]);
  return {...page, items: page.items.map(row => row.item)};
}
