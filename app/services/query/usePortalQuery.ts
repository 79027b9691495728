import {useQuery, type UseQueryResult} from '@tanstack/react-query';
import type * as z from 'zod';

import type {SessionKind} from '../../auth/sessionSlice';
import {useSessionStatus} from '../../auth/useSessionStatus';
import type {RequestOptions} from '../api/apiClient';
import {useServices} from '../ServicesContext';
import {getPortalQueryKey} from './queryKeys';

export interface PortalQueryOptions {
  query?: RequestOptions['query'];
  enabled?: boolean;
}

/** Fetches `path` with the session of `kind`, while that is signed in. */
export function usePortalQuery<Data>(
  kind: SessionKind,
  path: string,
  schema: z.ZodType<Data>,
  {query, enabled = true}: PortalQueryOptions = {},
): UseQueryResult<Data> {
  const {api} = useServices().sessions[kind];
  const isSignedIn = useSessionStatus(kind) === 'signedIn';
  return useQuery({
    queryKey: getPortalQueryKey(kind, [path, query]),
    queryFn: ({signal}) => api.get(path, schema, {query, signal}),
    enabled: enabled && isSignedIn,
  });
}
