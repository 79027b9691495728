import {getSearchTerms} from '@townbell/domain/search/searchText';
import {and, type Column, like, type SQL} from 'drizzle-orm';

/** Selects the rows whose `searchKeyColumn`, written with `createSearchKey`, contains every term of `search`. */
export function createSearchCondition(
  searchKeyColumn: Column,
  search = '',
): SQL | undefined {
  return and(
    ...getSearchTerms(search).map(term => like(searchKeyColumn, `%${term}%`)),
  );
}
