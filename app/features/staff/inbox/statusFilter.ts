import {
  OPEN_STATUSES,
  REPORT_STATUSES,
  type ReportStatus,
} from '@townbell/domain/reports/reportStatus';
import type {InboxPage} from '@townbell/domain/reports/staffReport';

export const STATUS_FILTERS = ['all', 'open', ...REPORT_STATUSES] as const;

export type StatusFilter = (typeof STATUS_FILTERS)[number];

export function countReports(
  counts: InboxPage['counts'],
  filter: StatusFilter,
): number {
  if (filter !== 'all' && filter !== 'open') return counts[filter];
  const statuses: readonly ReportStatus[] =
    filter === 'open' ? OPEN_STATUSES : REPORT_STATUSES;
  return statuses.reduce((sum, status) => sum + counts[status], 0);
}
