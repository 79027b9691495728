import type {QueryClient, QueryKey} from '@tanstack/react-query';

import type {SessionKind} from '../../auth/sessionSlice';

export function getLocalQueryKey(key: QueryKey): QueryKey {
  return ['local', ...key];
}

/** Signing out removes every query under its session's key. */
export function getPortalQueryKey(
  kind: SessionKind,
  key: QueryKey = [],
): QueryKey {
  return ['portal', kind, ...key];
}

/** Call it after a write to a feature's own table. Without `keyPrefix` it invalidates every local query. */
export function invalidateLocalQueries(
  queryClient: QueryClient,
  keyPrefix: QueryKey = [],
): Promise<void> {
  return queryClient.invalidateQueries({queryKey: getLocalQueryKey(keyPrefix)});
}
