import {useTranslation} from 'react-i18next';

import {useRootNavigation} from '../../navigation/useRootNavigation';
import {useMunicipality} from '../../services/content/useMunicipality';
import {useNow} from '../../services/device/useNow';
import {useFormatter} from '../../ui/format/useFormatter';
import {IconButton} from '../../ui/IconButton';
import {ScrollContent} from '../../ui/screens/ScrollContent';
import {TabScreen} from '../../ui/screens/TabScreen';
import {ErrorState} from '../../ui/states/ErrorState';
import {ListSkeleton} from '../../ui/states/Skeleton';
import {OfferStrip} from '../offers/OfferStrip';
import {SyncBanner} from '../sync/SyncBanner';
import {TownDataGate} from '../sync/TownDataGate';
import {useManualSync} from '../sync/useManualSync';
import {HomeFeed} from './HomeFeed';
import {useHomeContent} from './useHomeContent';
import {WarningBanner} from './WarningBanner';

function HomeContent() {
  const contentQuery = useHomeContent();

  if (contentQuery.isPending) return <ListSkeleton />;
  if (contentQuery.isError)
    return (
      <ErrorState error={contentQuery.error} onRetry={contentQuery.refetch} />
    );
  const {warnings, news, events} = contentQuery.data;
  return (
    <>
      {warnings.map(warning => (
        <WarningBanner key={warning.id} warning={warning} />
      ))}
      <OfferStrip />
      <HomeFeed news={news} events={events} />
    </>
  );
}

export function HomeScreen() {
  const {t} = useTranslation();
  const navigation = useRootNavigation();
  const {formatLongDate} = useFormatter();
  const runSync = useManualSync();
  const now = useNow();
  const title = useMunicipality()?.name ?? t('home.appName');

  return (
    <TownDataGate title={title}>
      <TabScreen
        title={title}
        overline={formatLongDate(now)}
        action={
          <IconButton
            variant="floating"
            icon="search-outline"
            accessibilityLabel={t('search.open')}
            onPress={() => navigation.navigate('Search')}
          />
        }>
        <ScrollContent onRefresh={runSync}>
          <SyncBanner />
          <HomeContent />
        </ScrollContent>
      </TabScreen>
    </TownDataGate>
  );
}
