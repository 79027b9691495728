import {useTranslation} from 'react-i18next';

import {useRootNavigation} from '../../../navigation/useRootNavigation';
import {Card} from '../../../ui/Card';
import {Text} from '../../../ui/Text';
import {isSubscription, type ListedReport} from '../data/localReport';
import {RefusalBanner} from '../RefusalBanner';
import {ReportHeading} from '../ReportHeading';
import {ReportProgress} from './ReportProgress';
import {useQueueMessage} from './useQueueMessage';
import {useReportSummary} from './useReportSummary';

function QueueMessage() {
  return (
    <Text variant="small" color="textSecondary">
      {useQueueMessage().message}
    </Text>
  );
}

export function MyReportCard({report}: {report: ListedReport}) {
  const {t} = useTranslation();
  const navigation = useRootNavigation();
  const {fields, privateFields, ownReport, status, subtitle} =
    useReportSummary(report);
  const screenName =
    report.state === 'draft' ? 'ReportDraftEditor' : 'MyReportDetail';

  return (
    <Card
      padding="lg"
      onPress={() =>
        navigation.navigate(screenName, {localId: report.localId})
      }>
      <ReportHeading
        category={fields.category}
        status={status}
        subtitle={subtitle}
      />
      {privateFields && (
        <Text numberOfLines={3}>{privateFields.description}</Text>
      )}
      {ownReport && <ReportProgress report={ownReport} />}
      {report.state === 'queued' && <QueueMessage />}
      {report.state === 'draft' && <RefusalBanner refusal={report.refusal} />}
      {isSubscription(report) && (
        <Text variant="small" color="textSecondary">
          {t('reports.subscription.summary')}
        </Text>
      )}
    </Card>
  );
}
