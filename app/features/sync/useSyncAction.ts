import {useSyncStatus} from '../../services/sync/useSyncStatus';
import type {Action} from '../../ui/action';
import {useManualSync} from './useManualSync';

export function useSyncAction(label: string): Action {
  const runSync = useManualSync();
  const {isSyncing} = useSyncStatus();
  return {label, isPending: isSyncing, onPress: () => void runSync()};
}
