import {keepPreviousData, useInfiniteQuery} from '@tanstack/react-query';
import type {ListPage} from '@townbell/domain/api/listPage';
import {useMemo} from 'react';
import type * as z from 'zod';

import type {SessionKind} from '../../auth/sessionSlice';
import {useSessionStatus} from '../../auth/useSessionStatus';
import {useServices} from '../ServicesContext';
import {getPortalQueryKey} from './queryKeys';
import type {PortalQueryOptions} from './usePortalQuery';

/**
 * Fetches a paged list with the session of `kind`. `pageSchema` comes from `createListPageSchema`. When `query`
 * changes, the previous items stay visible and `listQuery.isPlaceholderData` is true.
 */
export function usePortalList<Page extends ListPage<unknown>>(
  kind: SessionKind,
  path: string,
  pageSchema: z.ZodType<Page>,
  {query, enabled = true}: PortalQueryOptions = {},
) {
  const {api} = useServices().sessions[kind];
  const isSignedIn = useSessionStatus(kind) === 'signedIn';
  const listQuery = useInfiniteQuery({
    queryKey: getPortalQueryKey(kind, [path, query, 'pages']),
    queryFn: ({pageParam, signal}) =>
      api.get(path, pageSchema, {query: {...query, cursor: pageParam}, signal}),
    initialPageParam: undefined as string | undefined,
    getNextPageParam: page => page.nextCursor,
    placeholderData: keepPreviousData,
    enabled: enabled && isSignedIn,
  });
  const pages = listQuery.data?.pages;
  const items = useMemo(
    (): Page['items'][number][] => pages?.flatMap(page => page.items) ?? [],
    [pages],
  );

  return {items, firstPage: pages?.[0], listQuery};
}
