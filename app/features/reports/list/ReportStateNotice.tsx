import {useTranslation} from 'react-i18next';

import {Banner} from '../../../ui/Banner';
import type {ListedReport} from '../data/localReport';
import {RefusalBanner} from '../RefusalBanner';
import {useQueueMessage} from './useQueueMessage';

/** Explains why a report has no history yet, or lacks some of its content. */
export function ReportStateNotice({report}: {report: ListedReport}) {
  const {t} = useTranslation();
  const {message, retry} = useQueueMessage();

  if (report.state === 'draft')
    return <RefusalBanner refusal={report.refusal} />;
  if (report.state === 'queued') {
    return (
      <Banner
        tone={retry ? 'warning' : 'neutral'}
        icon="time-outline"
        message={message}
        action={retry}
      />
    );
  }
  if (report.report.relation === 'subscriber') {
    return (
      <Banner
        tone="info"
        icon="notifications-outline"
        message={t('reports.subscription.explanation')}
      />
    );
  }
  return report.report.erasedAt === null ? null : (
    <Banner
      icon="shield-checkmark-outline"
      message={t('reports.detail.erased')}
    />
  );
}
