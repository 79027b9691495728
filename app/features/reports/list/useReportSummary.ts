import {useTranslation} from 'react-i18next';

import {joinDetails} from '../../../ui/format/joinDetails';
import {useFormatter} from '../../../ui/format/useFormatter';
import type {ListedReport} from '../data/localReport';

/** Returns the fields that screens show, whatever the report's state. `ownReport` is null until it is sent, and for a subscription. */
export function useReportSummary(listedReport: ListedReport) {
  const {t} = useTranslation();
  const {formatRelativeDate, formatRelativeDateTime} = useFormatter();

  if (listedReport.state !== 'sent') {
    const {state, values, listedAt} = listedReport;
    return {
      fields: values,
      privateFields: values,
      ownReport: null,
      status: state,
      subtitle: formatRelativeDateTime(listedAt),
    };
  }
  const {report} = listedReport;
  const ownReport = report.relation === 'reporter' ? report : null;
  return {
    fields: report,
    privateFields: ownReport,
    ownReport,
    status: report.status,
    subtitle: ownReport
      ? t('reports.referenceNumber', {number: ownReport.referenceNumber})
      : joinDetails(
          t('reports.subscription.label'),
          formatRelativeDate(report.createdAt),
        ),
  };
}
