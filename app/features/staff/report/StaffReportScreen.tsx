import {useTranslation} from 'react-i18next';

import type {RootScreenProps} from '../../../navigation/routes';
import {Banner} from '../../../ui/Banner';
import {Button} from '../../../ui/Button';
import {getErrorMessage} from '../../../ui/format/getErrorMessage';
import {Panel} from '../../../ui/Panel';
import {FallbackScreen} from '../../../ui/screens/FallbackScreen';
import {ScrollContent} from '../../../ui/screens/ScrollContent';
import {StackScreen} from '../../../ui/screens/StackScreen';
import {ReportHistory} from '../../reports/ReportHistory';
import {ReportActionSection} from './ReportActionSection';
import {ReporterSection} from './ReporterSection';
import {ReportOverviewPanel} from './ReportOverviewPanel';
import {ReportPositionPanel} from './ReportPositionPanel';
import {useStaffReport} from './useStaffReport';

export function StaffReportScreen({
  route,
  navigation,
}: RootScreenProps<'StaffReportDetail'>) {
  const {t} = useTranslation();
  const reportQuery = useStaffReport(route.params.reportId);
  const report = reportQuery.data;
  if (!report) return <FallbackScreen query={reportQuery} />;

  const actions = (
    <>
      <Button
        fill
        variant="tinted"
        label={t('staff.note.action')}
        accessibilityLabel={t('staff.note.title')}
        onPress={() => navigation.navigate('StaffReportNote', route.params)}
      />
      <Button
        fill
        label={t('staff.reply.title')}
        onPress={() => navigation.navigate('StaffReportReply', route.params)}
      />
    </>
  );
  return (
    <StackScreen
      title={t('reports.referenceNumber', {number: report.referenceNumber})}
      bottomBar={actions}>
      <ScrollContent onRefresh={reportQuery.refetch}>
        {reportQuery.isError && (
          <Banner
            isAlert
            tone="warning"
            message={getErrorMessage(reportQuery.error, t)}
            action={{
              label: t('common.retry'),
              onPress: () => void reportQuery.refetch(),
            }}
          />
        )}
        <ReportOverviewPanel report={report} />
        <ReportPositionPanel report={report} />
        <ReporterSection report={report} />
        <Panel title={t('staff.report.history')} gap="md">
          <ReportHistory entries={report.history} />
        </Panel>
        <ReportActionSection report={report} />
      </ScrollContent>
    </StackScreen>
  );
}
