import {
  keepPreviousData,
  type QueryKey,
  useQuery,
  type UseQueryResult,
} from '@tanstack/react-query';

import {usePlatform} from '../../platform/PlatformContext';
import type {LocalDatabase} from '../../platform/PlatformServices';
import {getLocalQueryKey} from './queryKeys';

interface LocalQueryOptions {
  enabled?: boolean;
  /** Shows the previous key's data while a new key loads. Use it when the key holds a filter or the time. */
  keepsPreviousData?: boolean;
}

/**
 * Reads the phone's database, and reads again after each sync with changes. `key` must contain every value that
 * `read` uses, and `read` must return null in place of undefined.
 */
export function useLocalQuery<Data>(
  key: QueryKey,
  read: (database: LocalDatabase) => Data | Promise<Data>,
  {enabled = true, keepsPreviousData = false}: LocalQueryOptions = {},
): UseQueryResult<Data> {
  const {database} = usePlatform();
  return useQuery<Data>({
    queryKey: getLocalQueryKey(key),
    queryFn: () => read(database),
    staleTime: Infinity,
    enabled,
    placeholderData: keepsPreviousData ? keepPreviousData : undefined,
  });
}
