import {useTranslation} from 'react-i18next';

import {useServices} from '../../services/ServicesContext';
import {useSyncStatus} from '../../services/sync/useSyncStatus';
import {Button} from '../../ui/Button';
import {useFormatter} from '../../ui/format/useFormatter';
import {showToast} from '../../ui/showToast';
import {useManualSync} from '../sync/useManualSync';
import {useSyncProblem} from '../sync/useSyncProblem';
import {StatusPanel} from './StatusPanel';

export function TownDataPanel({
  onUpdated,
}: {
  onUpdated: () => Promise<unknown>;
}) {
  const {t} = useTranslation();
  const {formatRelativeDateTime, formatNumber} = useFormatter();
  const {thumbnails, jobs} = useServices();
  const runSync = useManualSync();
  const {isSyncing, lastSyncAt, downloadedItemCount: count} = useSyncStatus();
  const problem = useSyncProblem();
  const isCurrent = problem === null && lastSyncAt !== null;

  async function updateTownData(): Promise<void> {
    const {failure} = await runSync();
    if (failure) return;
    showToast(t('offlineData.townData.upToDate'), 'success');
    await thumbnails.reconcile();
    await onUpdated();
  }

  function getStatusText(): string {
    if (isSyncing && count > 0)
      return t('sync.firstDownload.progress', {
        count,
        formattedCount: formatNumber(count),
      });
    if (isSyncing) return t('sync.updating');
    if (lastSyncAt === null) return t('offlineData.townData.incomplete');
    return t('offlineData.townData.lastSync', {
      time: formatRelativeDateTime(lastSyncAt),
    });
  }

  return (
    <StatusPanel
      icon={isCurrent ? 'cloud-done' : 'cloud-offline'}
      tone={isCurrent ? 'success' : 'neutral'}
      title={t('offlineData.townData.title')}
      status={getStatusText()}
      description={t('offlineData.townData.description')}>
      <Button
        variant="tinted"
        icon="refresh"
        label={t('offlineData.townData.update')}
        isPending={isSyncing}
        isDisabled={problem === 'offline'}
        onPress={() => void jobs.run(updateTownData)}
      />
    </StatusPanel>
  );
}
