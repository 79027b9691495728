import {useTranslation} from 'react-i18next';

import {useServices} from '../../services/ServicesContext';
import {evictTiles, MAX_TILE_CACHE_BYTES} from '../../services/tiles/tileCache';
import {useFormatter} from '../../ui/format/useFormatter';
import {MenuRow} from '../../ui/MenuRow';
import {MenuSection} from '../../ui/MenuSection';
import {Spinner} from '../../ui/Spinner';
import type {StorageUsage} from './useStorageUsage';
import {useTileRemoval} from './useTileRemoval';

const STORAGE_PARTS = [
  {name: 'content', icon: 'server-outline'},
  {name: 'thumbnails', icon: 'images-outline'},
  {name: 'reportPhotos', icon: 'camera-outline'},
  {name: 'townMap', icon: 'map-outline'},
  {name: 'mapCache', icon: 'layers-outline'},
] as const;

interface StorageSectionProps {
  byteCounts: StorageUsage['byteCounts'];
  onChange: () => Promise<unknown>;
}

export function StorageSection({byteCounts, onChange}: StorageSectionProps) {
  const {t} = useTranslation();
  const {formatByteSize} = useFormatter();
  const services = useServices();
  const clearing = useTileRemoval({
    prompt: {
      title: t('offlineData.storage.clearTitle'),
      message: t('offlineData.storage.clearMessage'),
      confirmLabel: t('offlineData.storage.clearConfirm'),
    },
    successMessage: t('offlineData.storage.cleared'),
    removeTiles: () => evictTiles(services, 0),
    onSettled: onChange,
  });
  const totalBytes = Object.values(byteCounts).reduce(
    (sum, byteCount) => sum + byteCount,
  );

  return (
    <MenuSection
      title={t('offlineData.storage.title', {size: formatByteSize(totalBytes)})}
      footer={t('offlineData.storage.footer', {
        size: formatByteSize(MAX_TILE_CACHE_BYTES),
      })}>
      {STORAGE_PARTS.filter(
        ({name}) => byteCounts[name] > 0 || name === 'mapCache',
      ).map(({name, icon}) => (
        <MenuRow
          key={name}
          icon={icon}
          label={t(`offlineData.storage.parts.${name}`)}
          value={formatByteSize(byteCounts[name])}
        />
      ))}
      {byteCounts.mapCache > 0 && (
        <MenuRow
          icon="trash-outline"
          color="danger"
          label={t('offlineData.storage.clear')}
          trailing={clearing.isPending ? <Spinner /> : null}
          isDisabled={clearing.isPending}
          onPress={clearing.onPress}
        />
      )}
    </MenuSection>
  );
}
