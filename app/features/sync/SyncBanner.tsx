import {useTranslation} from 'react-i18next';

import {useSyncStatus} from '../../services/sync/useSyncStatus';
import {useFormatter} from '../../ui/format/useFormatter';
import {IconText} from '../../ui/IconText';
import {useSyncProblem} from './useSyncProblem';
import {SyncProblemBanner} from './SyncProblemBanner';

/** While sync works, both of its states are one line, so that a routine sync does not move the content below. */
export function SyncBanner() {
  const {t} = useTranslation();
  const {formatDateTime} = useFormatter();
  const {isSyncing, lastSyncAt} = useSyncStatus();
  const problem = useSyncProblem();

  if (problem) return <SyncProblemBanner />;
  if (isSyncing || lastSyncAt === null)
    return <IconText icon="sync-outline" text={t('sync.updating')} />;
  return (
    <IconText
      icon="cloud-done-outline"
      text={t('sync.updated', {time: formatDateTime(lastSyncAt)})}
    />
  );
}
