import type {UseQueryResult} from '@tanstack/react-query';
import {type Session, sessionSchema} from '@townbell/domain/auth/session';

import {usePortalQuery} from '../services/query/usePortalQuery';
import type {SessionKind} from './sessionSlice';

/** Fetches the signed-in account: its role and name, and a business's own places. */
export function useAccount(kind: SessionKind): UseQueryResult<Session> {
  return usePortalQuery(kind, '/auth/session', sessionSchema);
}
