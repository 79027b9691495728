import {useState} from 'react';
import {useTranslation} from 'react-i18next';

import type {RootScreenProps} from '../../../navigation/routes';
import {IconButton} from '../../../ui/IconButton';
import {ItemList} from '../../../ui/lists/ItemList';
import {StackScreen} from '../../../ui/screens/StackScreen';
import {SearchField} from '../../../ui/SearchField';
import {Stack} from '../../../ui/Stack';
import {EmptyInboxState} from './EmptyInboxState';
import {InboxMapView} from './InboxMapView';
import {InboxReportCard} from './InboxReportCard';
import {StatusFilterChips} from './StatusFilterChips';
import {useInbox} from './useInbox';

export function InboxScreen({navigation}: RootScreenProps<'StaffInbox'>) {
  const {t} = useTranslation();
  const inbox = useInbox();
  const [isMapVisible, setIsMapVisible] = useState(false);
  const emptyState = (
    <EmptyInboxState
      filter={inbox.filter}
      onClearFilters={inbox.clearFilters}
    />
  );

  function openReport(reportId: string) {
    navigation.navigate('StaffReportDetail', {reportId});
  }

  return (
    <StackScreen
      title={t('staff.inbox.title')}
      action={
        <IconButton
          icon={isMapVisible ? 'list-outline' : 'map-outline'}
          accessibilityLabel={t(
            isMapVisible ? 'staff.inbox.showList' : 'staff.inbox.showMap',
          )}
          onPress={() => setIsMapVisible(!isMapVisible)}
        />
      }>
      <Stack gap="xs">
        <Stack gutter>
          <SearchField
            placeholder={t('staff.inbox.search')}
            value={inbox.searchText}
            onChangeText={inbox.changeSearchText}
          />
        </Stack>
        <StatusFilterChips
          counts={inbox.counts}
          value={inbox.statusFilter}
          onChange={inbox.setStatusFilter}
        />
      </Stack>
      {isMapVisible ? (
        <InboxMapView
          filter={inbox.filter}
          emptyState={emptyState}
          onOpenReport={openReport}
        />
      ) : (
        <ItemList
          items={inbox.reports}
          query={inbox.listQuery}
          onRefresh={inbox.listQuery.refetch}
          emptyState={emptyState}
          renderItem={report => (
            <InboxReportCard
              report={report}
              onPress={() => openReport(report.id)}
            />
          )}
        />
      )}
    </StackScreen>
  );
}
