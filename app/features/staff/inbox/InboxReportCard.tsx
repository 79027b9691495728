import type {InboxReport} from '@townbell/domain/reports/staffReport';
import {useTranslation} from 'react-i18next';

import {Card} from '../../../ui/Card';
import {joinDetails} from '../../../ui/format/joinDetails';
import {useFormatter} from '../../../ui/format/useFormatter';
import {ContentImage} from '../../../ui/images/ContentImage';
import {Row, Stack} from '../../../ui/Stack';
import {Text} from '../../../ui/Text';
import {ReportHeading} from '../../reports/ReportHeading';
import {usePrivatePhotos} from '../report/usePrivatePhotos';
import {getStaffStatusLabel} from '../getStaffStatusLabel';
import {AffectedBadge} from './AffectedBadge';

interface InboxReportCardProps {
  report: InboxReport;
  onPress: () => void;
}

export function InboxReportCard({report, onPress}: InboxReportCardProps) {
  const {t} = useTranslation();
  const {formatRelativeDateTime} = useFormatter();
  const photos = usePrivatePhotos(report.photoUrls, 'thumbnail');

  return (
    <Card padding="lg" gap="md" onPress={onPress}>
      <ReportHeading
        category={report.category}
        status={report.status}
        statusLabel={getStaffStatusLabel(report.status, t)}
        subtitle={t('reports.referenceNumber', {
          number: report.referenceNumber,
        })}
      />
      <Row gap="md" align="flex-start">
        <Stack gap="xs" fill>
          <Text numberOfLines={2}>{report.description}</Text>
          <Text variant="small" color="textSecondary">
            {joinDetails(
              formatRelativeDateTime(report.createdAt),
              photos.length > 0 &&
                t('staff.inbox.photoCount', {count: photos.length}),
            )}
          </Text>
        </Stack>
        {photos.length > 0 && <ContentImage image={photos[0]} size={64} />}
      </Row>
      <AffectedBadge affectedCount={report.affectedCount} />
    </Card>
  );
}
