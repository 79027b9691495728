import type {ErasureScope} from '@townbell/domain/reports/staffReport';
import {MS_PER_DAY} from '@townbell/domain/time/durations';
import {and, eq, isNull, lt, type SQL, sql} from 'drizzle-orm';

import type {CoreContext} from '../../context';
import {equalsAny} from '../../database/columns';
import {runTransaction, type Transaction} from '../../database/database';
import type {ScheduledJob} from '../../jobs/Job';
import type {HistoryAuthorship} from './applyReportChange';
import {getReport} from './reportQueries';
import {reportHistory, reportPhotos, reports} from './schema';

/** Removes the contact details, device id and photos of the reports that match `condition`, once for each. */
export async function eraseReports(
  transaction: Transaction,
  condition: SQL,
  {authorName, now}: HistoryAuthorship,
): Promise<void> {
  const erasedReports = await transaction
    .update(reports)
    .set({
      contactName: null,
      contactEmail: null,
      contactSearchKey: '',
      deviceId: null,
      photoCount: 0,
      erasedAt: now,
      updatedAt: now,
    })
    .where(and(condition, isNull(reports.erasedAt)))
    .returning({id: reports.id});
  const reportIds = erasedReports.map(({id}) => id);

  await transaction
    .delete(reportPhotos)
    .where(equalsAny(reportPhotos.reportId, reportIds));
  for (const reportId of reportIds) {
    await transaction
      .insert(reportHistory)
      .values({reportId, type: 'erasure', authorName, createdAt: now});
  }
}

export function erasePersonalData(
  {database, clock}: CoreContext,
  reportId: string,
  scope: ErasureScope,
  authorName: string,
): Promise<void> {
  return runTransaction(database, async transaction => {
    const {deviceSecretHash, contactEmail} = await getReport(
      transaction,
      reportId,
    );
    const isSameDevice = eq(reports.deviceSecretHash, deviceSecretHash);
    const isSameReporter = sql`(${isSameDevice} or ${reports.contactEmail} = ${contactEmail})`;
    const condition =
      scope === 'report' ? eq(reports.id, reportId) : isSameReporter;
    await eraseReports(transaction, condition, {
      authorName,
      now: clock.getNow(),
    });
  });
}

export const eraseClosedReportsJob: ScheduledJob = {
  name: 'erase-closed-reports',
  cron: '23 3 * * *',
  run({database, clock, municipality}) {
    const now = clock.getNow();
    const cutoff = new Date(
      now.getTime() - municipality.reportRetentionDays * MS_PER_DAY,
    );
    return runTransaction(database, transaction =>
      eraseReports(transaction, lt(reports.closedAt, cutoff), {
        authorName: null,
        now,
      }),
    );
  },
};
