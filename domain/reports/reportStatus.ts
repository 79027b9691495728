import * as z from 'zod';

export const STAFF_SET_STATUSES = [
  'received',
  'in_progress',
  'resolved',
  'rejected',
] as const;
/** The statuses of a report on the server. */
export const REPORT_STATUSES = ['submitted', ...STAFF_SET_STATUSES] as const;

export const reportStatusSchema = z.enum(REPORT_STATUSES);

export type ReportStatus = (typeof REPORT_STATUSES)[number];
export type StaffSetStatus = (typeof STAFF_SET_STATUSES)[number];
/** The statuses of a report that exists only on the phone. */
export type UnsentStatus = 'draft' | 'queued';

export const OPEN_STATUSES: readonly ReportStatus[] = [
  'submitted',
  'received',
  'in_progress',
];

export function isOpenStatus(status: ReportStatus): boolean {
  return OPEN_STATUSES.includes(status);
}
