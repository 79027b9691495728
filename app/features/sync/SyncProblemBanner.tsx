import {useTranslation} from 'react-i18next';

import {useSyncStatus} from '../../services/sync/useSyncStatus';
import {Banner} from '../../ui/Banner';
import {useFormatter} from '../../ui/format/useFormatter';
import {useSyncAction} from './useSyncAction';
import {useSyncProblem} from './useSyncProblem';

/** Names the problem and the age of the stored data. Renders nothing while sync works. */
export function SyncProblemBanner() {
  const {t} = useTranslation();
  const {formatDateTime} = useFormatter();
  const {lastSyncAt} = useSyncStatus();
  const problem = useSyncProblem();
  const retryAction = useSyncAction(t('common.retry'));
  if (problem === null) return null;

  const time = lastSyncAt && formatDateTime(lastSyncAt);
  if (problem === 'offline' && time)
    return (
      <Banner
        icon="cloud-offline-outline"
        message={t('sync.offline', {time})}
      />
    );
  return (
    <Banner
      tone="warning"
      icon={problem === 'storage' ? 'warning-outline' : 'cloud-offline-outline'}
      title={t(`sync.problems.${problem}`)}
      message={time ? t('sync.dataFrom', {time}) : t('sync.dataIncomplete')}
      action={retryAction}
    />
  );
}
