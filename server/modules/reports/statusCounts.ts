import type {ReportStatus} from '@townbell/domain/reports/reportStatus';
import {sql} from 'drizzle-orm';

import type {Transaction} from '../../database/database';
import {reportStatusCounts} from './schema';

/** Must accompany each write of a report's status. `previousStatus` is omitted for a new report. */
export async function updateStatusCounts(
  transaction: Transaction,
  newStatus: ReportStatus,
  previousStatus?: ReportStatus,
): Promise<void> {
  const changes = [{status: newStatus, reportCount: 1}];
  if (previousStatus) changes.push({status: previousStatus, reportCount: -1});
  // Opposite changes would deadlock if they locked their rows in different orders.
  changes.sort((left, right) => left.status.localeCompare(right.status));
  await transaction
    .insert(reportStatusCounts)
    .values(changes)
    .onConflictDoUpdate({
      target: reportStatusCounts.status,
      set: {
        reportCount: sql`${reportStatusCounts.reportCount} + excluded.report_count`,
      },
    });
}
