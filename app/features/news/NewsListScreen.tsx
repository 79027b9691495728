import {useTranslation} from 'react-i18next';

import {useLocalQuery} from '../../services/query/useLocalQuery';
import {ItemList} from '../../ui/lists/ItemList';
import {StackScreen} from '../../ui/screens/StackScreen';
import {SyncProblemBanner} from '../sync/SyncProblemBanner';
import {useManualSync} from '../sync/useManualSync';
import {useSyncProblem} from '../sync/useSyncProblem';
import {getNewsSummaries} from './newsQueries';
import {NewsRow} from './NewsRow';
import {NoNewsState} from './NoNewsState';

export function NewsListScreen() {
  const {t} = useTranslation();
  const newsQuery = useLocalQuery(['newsSummaries'], getNewsSummaries);
  const runSync = useManualSync();
  const syncProblem = useSyncProblem();

  return (
    <StackScreen title={t('news.all')}>
      <ItemList
        query={newsQuery}
        items={newsQuery.data}
        renderItem={newsItem => <NewsRow newsItem={newsItem} />}
        header={syncProblem && <SyncProblemBanner />}
        emptyState={<NoNewsState />}
        onRefresh={runSync}
      />
    </StackScreen>
  );
}
