import {useAppSelector} from '../store/useAppSelector';
import type {SyncStatus} from './syncSlice';

export function useSyncStatus(): SyncStatus {
  return useAppSelector(state => state.sync.status);
}
