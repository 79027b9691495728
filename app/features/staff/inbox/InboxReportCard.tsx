import type {InboxReport} from '@townbell/domain/reports/staffReport';
import {useTranslation} from 'react-i18next';

import {Card} from '../../../ui/Card';
import {joinDetails} from '../../../ui/format/joinDetails';
import {useFormatter} from '../../../ui/format/useFormatter';
import {Row} from '../../../ui/Stack';
import {Text} from '../../../ui/Text';
import {ReportHeading} from '../../reports/ReportHeading';
import {AffectedBadge} from './AffectedBadge';

interface InboxReportCardProps {
  report: InboxReport;
  onPress?: () => void;
}

export function InboxReportCard({report, onPress}: InboxReportCardProps) {
  const {t} = useTranslation();
  const {formatRelativeDateTime} = useFormatter();
  const photoCount = report.photoUrls.length;

  return (
    <Card padding="lg" onPress={onPress}>
      <ReportHeading
        category={report.category}
        status={report.status}
        subtitle={t('reports.referenceNumber', {
          number: report.referenceNumber,
        })}
      />
      <Text numberOfLines={2}>{report.description}</Text>
      <Row wrap gap="xs" justify="space-between">
        <Text variant="small" color="textSecondary">
          {joinDetails(
            formatRelativeDateTime(report.createdAt),
            photoCount > 0 && t('staff.inbox.photoCount', {count: photoCount}),
          )}
        </Text>
        <AffectedBadge affectedCount={report.affectedCount} />
      </Row>
    </Card>
  );
}
