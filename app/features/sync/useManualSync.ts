import {useTranslation} from 'react-i18next';

import {useServices} from '../../services/ServicesContext';
import type {SyncResult} from '../../services/sync/downloadChanges';
import {showToast} from '../../ui/showToast';

/** Returns the sync of pull to refresh and of a button. A failure can leave the screen as it was, so it shows a toast. */
export function useManualSync(): () => Promise<SyncResult> {
  const {t} = useTranslation();
  const {sync} = useServices();

  return async function runSync() {
    const result = await sync.run('manual');
    if (result.failure)
      showToast(t(`sync.problems.${result.failure}`), 'error');
    return result;
  };
}
