import type {ReportStatus} from '@townbell/domain/reports/reportStatus';
import type {TFunction} from 'i18next';

/** The status that a reporter reads as "Submitted" is "New" in the inbox. */
export function getStaffStatusLabel(
  status: ReportStatus,
  t: TFunction,
): string {
  return status === 'submitted'
    ? t('staff.inbox.newStatus')
    : t(`reports.statuses.${status}`);
}
