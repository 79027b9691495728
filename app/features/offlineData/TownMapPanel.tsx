import {useTranslation} from 'react-i18next';

import {useIsConnected} from '../../services/device/useIsConnected';
import {Banner} from '../../ui/Banner';
import {Button} from '../../ui/Button';
import {useFormatter} from '../../ui/format/useFormatter';
import {ProgressBar} from '../../ui/ProgressBar';
import {useAnnouncement} from '../../ui/useAnnouncement';
import {StatusPanel} from './StatusPanel';
import type {StorageUsage} from './useStorageUsage';
import {useTownMap} from './useTownMap';

const BYTES_PER_MEGABYTE = 1_000_000;

interface TownMapPanelProps {
  townName: string;
  usage: StorageUsage;
  onChange: () => Promise<unknown>;
}

export function TownMapPanel({
  townName,
  usage: {tiles, byteCounts},
  onChange,
}: TownMapPanelProps) {
  const {t} = useTranslation();
  const {formatByteSize, formatNumber} = useFormatter();
  const isConnected = useIsConnected();
  const {state, storedCount, failure, download, removal} = useTownMap(
    tiles,
    onChange,
  );
  const progress = storedCount / tiles.townMapTileCount;
  const estimatedBytes =
    Math.ceil(tiles.estimatedMissingBytes / BYTES_PER_MEGABYTE) *
    BYTES_PER_MEGABYTE;

  const progressText = t('offlineData.townMap.progress', {
    percent: Math.floor(progress * 100),
    stored: formatNumber(storedCount),
    total: formatNumber(tiles.townMapTileCount),
  });
  const statusText = {
    absent: t('offlineData.townMap.estimate', {
      size: formatByteSize(estimatedBytes),
    }),
    running: progressText,
    partial: progressText,
    complete: t('offlineData.townMap.complete', {
      size: formatByteSize(byteCounts.townMap),
    }),
  }[state];
  useAnnouncement(state === 'complete' ? statusText : null);

  return (
    <StatusPanel
      icon="map"
      tone={state === 'complete' ? 'success' : 'primary'}
      title={t('offlineData.townMap.title')}
      status={statusText}
      description={
        state === 'running'
          ? t('offlineData.townMap.keepOpen')
          : t('offlineData.townMap.description', {
              town: townName,
              zoom: tiles.townMapMaxZoom,
            })
      }>
      {(state === 'running' || state === 'partial') && (
        <ProgressBar
          progress={progress}
          accessibilityLabel={t('offlineData.townMap.progressLabel')}
        />
      )}
      {failure && (
        <Banner
          isAlert
          tone="warning"
          message={t(`offlineData.townMap.failures.${failure}`)}
        />
      )}
      {state === 'running' && (
        <Button
          variant="tinted"
          label={t('offlineData.townMap.cancel')}
          onPress={download.cancelDownload}
        />
      )}
      {(state === 'absent' || state === 'partial') && (
        <Button
          icon="download-outline"
          label={t(
            state === 'absent'
              ? 'offlineData.townMap.download'
              : 'offlineData.townMap.resume',
          )}
          isDisabled={!isConnected || removal.isPending}
          onPress={() => void download.startDownload()}
        />
      )}
      {(state === 'partial' || state === 'complete') && (
        <Button
          variant="danger"
          label={t('offlineData.townMap.remove')}
          {...removal}
        />
      )}
    </StatusPanel>
  );
}
