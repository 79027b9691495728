import {useTranslation} from 'react-i18next';

import {useSyncStatus} from '../../services/sync/useSyncStatus';
import {useFormatter} from '../../ui/format/useFormatter';
import {Spinner} from '../../ui/Spinner';
import {Row} from '../../ui/Stack';
import {EmptyState} from '../../ui/states/EmptyState';
import {Text} from '../../ui/Text';
import {useSyncAction} from './useSyncAction';
import {useSyncProblem} from './useSyncProblem';

function DownloadProgress({itemCount}: {itemCount: number}) {
  const {t} = useTranslation();
  const {formatNumber} = useFormatter();

  return (
    <EmptyState
      title={t('sync.firstDownload.progressTitle')}
      message={t('sync.firstDownload.progressMessage')}>
      <Row aria-live="polite">
        <Spinner />
        <Text variant="smallStrong" color="primary">
          {itemCount === 0
            ? t('sync.firstDownload.starting')
            : t('sync.firstDownload.progress', {
                count: itemCount,
                formattedCount: formatNumber(itemCount),
              })}
        </Text>
      </Row>
    </EmptyState>
  );
}

export function FirstDownloadState() {
  const {t} = useTranslation();
  const {isSyncing, downloadedItemCount} = useSyncStatus();
  const problem = useSyncProblem();
  const retryAction = useSyncAction(t('common.retry'));

  if (problem === null || (isSyncing && problem !== 'offline'))
    return <DownloadProgress itemCount={downloadedItemCount} />;
  return (
    <EmptyState
      title={
        problem === 'storage'
          ? t('sync.problems.storage')
          : t('sync.firstDownload.title')
      }
      message={t(`sync.firstDownload.messages.${problem}`)}
      action={retryAction}
    />
  );
}
