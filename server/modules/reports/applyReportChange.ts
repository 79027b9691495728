import {
  isOpenStatus,
  type ReportStatus,
} from '@townbell/domain/reports/reportStatus';
import type {ReportChange} from '@townbell/domain/reports/staffReport';
import {eq} from 'drizzle-orm';

import type {Transaction} from '../../database/database';
import {getReport} from './reportQueries';
import {reportHistory, type ReportRow, reports} from './schema';
import {updateStatusCounts} from './statusCounts';

export interface HistoryAuthorship {
  authorName: string | null;
  now: Date;
}

/** `newStatus` and `newReply` are null where the change left the stored value as it was. */
export interface AppliedChange {
  previousReport: ReportRow;
  newStatus: ReportStatus | null;
  newReply: string | null;
}

/** Stores what `change` alters and appends it to the history. It notifies nobody. */
export async function applyReportChange(
  transaction: Transaction,
  reportId: string,
  change: ReportChange,
  {authorName, now}: HistoryAuthorship,
): Promise<AppliedChange> {
  const previousReport = await getReport(transaction, reportId, {
    isLocked: true,
  });
  const newStatus =
    change.status === previousReport.status ? null : (change.status ?? null);
  const newReply =
    change.staffReply === previousReport.staffReply ? null : change.staffReply;
  const entry = {reportId, authorName, createdAt: now};
  const isThisReport = eq(reports.id, reportId);

  if (newStatus !== null) {
    const closedAt = isOpenStatus(newStatus)
      ? null
      : (previousReport.closedAt ?? now);
    await transaction
      .update(reports)
      .set({status: newStatus, closedAt, updatedAt: now})
      .where(isThisReport);
    await transaction
      .insert(reportHistory)
      .values({...entry, type: 'status', status: newStatus});
    await updateStatusCounts(transaction, newStatus, previousReport.status);
  }
  if (newReply !== null) {
    await transaction
      .update(reports)
      .set({staffReply: newReply, updatedAt: now})
      .where(isThisReport);
    await transaction
      .insert(reportHistory)
      .values({...entry, type: 'reply', text: newReply});
  }
  return {previousReport, newStatus, newReply};
}
