import {useIsConnected} from '../../services/device/useIsConnected';
import {useAppSelector} from '../../services/store/useAppSelector';
import type {SyncFailure} from '../../services/sync/downloadChanges';

/** A missing connection takes precedence, because no other failure can be resolved without one. */
export function useSyncProblem(): SyncFailure | 'offline' | null {
  const failure = useAppSelector(state => state.sync.status.failure);
  return useIsConnected() ? failure : 'offline';
}
