import {useTranslation} from 'react-i18next';

import {useServices} from '../../services/ServicesContext';
import {useSyncStatus} from '../../services/sync/useSyncStatus';
import type {Action} from '../../ui/action';
import {showToast} from '../../ui/showToast';

/** A repeated failure leaves the screen as it was, so the action reports it with a toast. */
export function useSyncRetry(): Action {
  const {t} = useTranslation();
  const {sync} = useServices();
  const {isSyncing} = useSyncStatus();

  async function retrySync() {
    const {failure} = await sync.run('manual');
    if (failure) showToast(t(`sync.problems.${failure}`), 'error');
  }

  return {
    label: t('common.retry'),
    isPending: isSyncing,
    onPress: () => void retrySync(),
  };
}
