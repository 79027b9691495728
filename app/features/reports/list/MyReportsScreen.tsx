import {useTranslation} from 'react-i18next';

import type {RootScreenProps} from '../../../navigation/routes';
import {NotificationOfferCard} from '../../../notifications/NotificationOfferCard';
import {useServices} from '../../../services/ServicesContext';
import {EntryTransition} from '../../../ui/EntryTransition';
import {ItemList} from '../../../ui/lists/ItemList';
import {StackScreen} from '../../../ui/screens/StackScreen';
import {EmptyState} from '../../../ui/states/EmptyState';
import {getReportQueue} from '../data/reportQueue';
import {useListedReports} from '../data/useLocalReports';
import {MyReportCard} from './MyReportCard';
import {RefreshFailureBanner} from './RefreshFailureBanner';
import {useReportRefresh} from './useReportRefresh';

export function MyReportsScreen({navigation}: RootScreenProps<'MyReports'>) {
  const {t} = useTranslation();
  const queue = getReportQueue(useServices());
  const reportsQuery = useListedReports();
  const {error: refreshError, refetch} = useReportRefresh();
  const hasSentReports = reportsQuery.data?.some(({state}) => state === 'sent');

  async function sendAndRefresh() {
    await queue.send();
    await refetch();
  }

  return (
    <StackScreen title={t('reports.list.title')}>
      <ItemList
        query={reportsQuery}
        items={reportsQuery.data}
        getKey={report => report.localId}
        renderItem={report => (
          <EntryTransition>
            <MyReportCard report={report} />
          </EntryTransition>
        )}
        onRefresh={sendAndRefresh}
        header={
          hasSentReports &&
          refreshError && (
            <RefreshFailureBanner
              error={refreshError}
              onRetry={() => void sendAndRefresh()}
            />
          )
        }
        footer={
          reportsQuery.data?.some(({state}) => state !== 'draft') && (
            <NotificationOfferCard placement="report" />
          )
        }
        emptyState={
          <EmptyState
            icon="megaphone-outline"
            title={t('reports.list.emptyTitle')}
            message={t('reports.list.emptyMessage')}
            action={{
              label: t('reports.list.emptyAction'),
              onPress: () => navigation.popTo('Tabs', {screen: 'Report'}),
            }}
          />
        }
      />
    </StackScreen>
  );
}
