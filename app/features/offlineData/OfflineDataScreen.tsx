import {useTranslation} from 'react-i18next';

import {useMunicipality} from '../../services/content/useMunicipality';
import {FallbackScreen} from '../../ui/screens/FallbackScreen';
import {ScrollContent} from '../../ui/screens/ScrollContent';
import {StackScreen} from '../../ui/screens/StackScreen';
import {FirstDownloadScreen} from '../sync/FirstDownloadScreen';
import {SyncProblemBanner} from '../sync/SyncProblemBanner';
import {StorageSection} from './StorageSection';
import {TownDataPanel} from './TownDataPanel';
import {TownMapPanel} from './TownMapPanel';
import {useStorageUsage} from './useStorageUsage';

export function OfflineDataScreen() {
  const {t} = useTranslation();
  const municipality = useMunicipality();
  const usageQuery = useStorageUsage();
  const {data: usage, refetch} = usageQuery;
  const title = t('offlineData.title');

  if (!municipality) return <FirstDownloadScreen title={title} />;
  if (!usage) return <FallbackScreen title={title} query={usageQuery} />;
  return (
    <StackScreen title={title}>
      <ScrollContent>
        <SyncProblemBanner />
        <TownDataPanel onUpdated={refetch} />
        <TownMapPanel
          townName={municipality.name}
          usage={usage}
          onChange={refetch}
        />
        <StorageSection byteCounts={usage.byteCounts} onChange={refetch} />
      </ScrollContent>
    </StackScreen>
  );
}
