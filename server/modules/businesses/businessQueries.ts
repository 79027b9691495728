import type {ListPage, ListQuery} from '@townbell/domain/api/listPage';
import type {Business} from '@townbell/domain/businesses/business';
import {and, eq} from 'drizzle-orm';

import type {Queryable} from '../../database/database';
import {createKeyset} from '../../database/keyset';
import {createSearchCondition} from '../../database/searchCondition';
import {createNotFoundError} from '../../http/ApiError';
import {findItems} from '../content/contentQueries';
import {businesses} from './schema';

async function attachPlaces(
  database: Queryable,
  rows: (typeof businesses.$inferSelect)[],
): Promise<Business[]> {
  const places = await findItems(
    database,
    'place',
    rows.flatMap(row => row.placeIds),
  );
  return rows.map(({id, name, placeIds, isSuspended, updatedAt}) => ({
    id,
    name,
    placeIds,
    isSuspended,
    updatedAt: updatedAt.toISOString(),
    places: places.filter(place => placeIds.includes(place.id)),
  }));
}

/** Returns the business, or throws `not_found`. */
export async function getBusiness(
  database: Queryable,
  id: string,
): Promise<Business> {
  const [business] = await attachPlaces(
    database,
    await database.select().from(businesses).where(eq(businesses.id, id)),
  );
  if (!business) throw createNotFoundError('business', id);
  return business;
}

export async function listBusinesses(
  database: Queryable,
  query: ListQuery,
): Promise<ListPage<Business>> {
  const keyset = createKeyset(
    {
      sortColumn: businesses.searchKey,
      idColumn: businesses.id,
      direction: 'asc',
    },
    query,
  );
  const rows = await database
    .select()
    .from(businesses)
    .where(
      and(
        createSearchCondition(businesses.searchKey, query.search),
        keyset.condition,
      ),
    )
    .orderBy(...keyset.orderBy)
    .limit(keyset.rowLimit);

  const page = keyset.createPage(rows, row => [row.searchKey, row.id]);
  return {...page, items: await attachPlaces(database, page.items)};
}
