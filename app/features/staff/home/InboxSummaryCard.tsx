import {inboxPageSchema} from '@townbell/domain/reports/staffReport';
import {useTranslation} from 'react-i18next';

import {useRootNavigation} from '../../../navigation/useRootNavigation';
import {usePortalQuery} from '../../../services/query/usePortalQuery';
import {Badge} from '../../../ui/Badge';
import {GlyphTile} from '../../../ui/GlyphTile';
import {RowCard} from '../../../ui/RowCard';
import {countReports} from '../inbox/statusFilter';

export function InboxSummaryCard() {
  const {t} = useTranslation();
  const navigation = useRootNavigation();
  const {data, error} = usePortalQuery(
    'staff',
    '/staff/reports',
    inboxPageSchema,
    {query: {limit: 1}},
  );
  const counts = data?.counts;
  const placeholder = error ? t('errors.loadFailed') : t('common.loading');
  const newCount = counts?.submitted ?? 0;

  return (
    <RowCard
      hasChevron
      title={t('staff.inbox.title')}
      subtitle={
        counts
          ? t('staff.home.openReports', {count: countReports(counts, 'open')})
          : placeholder
      }
      leading={<GlyphTile icon="file-tray-full-outline" size={64} />}
      onPress={() => navigation.navigate('StaffInbox')}>
      {newCount > 0 && (
        <Badge
          tone="brand"
          label={t('staff.home.newReports', {count: newCount})}
        />
      )}
    </RowCard>
  );
}
