import {useTranslation} from 'react-i18next';

import {useSyncStatus} from '../../services/sync/useSyncStatus';
import {Banner} from '../../ui/Banner';
import {useFormatter} from '../../ui/format/useFormatter';
import {useSyncProblem} from './useSyncProblem';
import {useSyncRetry} from './useSyncRetry';

/** Names the problem and the age of the stored data. Renders nothing while sync works. */
export function SyncProblemBanner() {
  const {t} = useTranslation();
  const {formatDateTime} = useFormatter();
  const {lastSyncAt} = useSyncStatus();
  const problem = useSyncProblem();
  const retryAction = useSyncRetry();
  if (problem === null) return null;

  const problemText = t(`sync.problems.${problem}`);
  const message = lastSyncAt
    ? t('sync.dataFrom', {problem: problemText, time: formatDateTime(lastSyncAt)})
    : t('sync.dataIncomplete', {problem: problemText});

  if (problem === 'offline')
    return <Banner icon="cloud-offline-outline" message={message} />;
  return <Banner tone="warning" message={message} action={retryAction} />;
}
