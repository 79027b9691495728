import {
  DAILY_REPORT_LIMIT,
  type ReportInput,
} from '@townbell/domain/reports/reportInput';
import {getTownMidnight, getTownTime} from '@townbell/domain/time/townTime';
import {and, eq, gte, or} from 'drizzle-orm';

import type {ServerContext} from '../../context';
import {acquireAdvisoryLock} from '../../database/advisoryLocks';
import {type Queryable, runTransaction} from '../../database/database';
import {ApiError} from '../../http/ApiError';
import {encodeReportPhoto, insertReport, type NewReport} from './insertReport';
import {sendNewReportMailJob} from './mailJobs';
import {type ReportRow, reports} from './schema';

interface Submission {
  report: ReportRow;
  /** False if the device had already sent this `localId`. */
  isNew: boolean;
}

/** A report counts for its `deviceId` and for its secret, so that changing one of them does not reset the limit. */
async function enforceDailyLimit(
  database: Queryable,
  {input, deviceSecretHash, now}: NewReport,
  timeZone: string,
): Promise<void> {
  const dayStart = getTownMidnight(getTownTime(now, timeZone).date, timeZone);
  const reportCount = await database.$count(
    reports,
    and(
      gte(reports.createdAt, dayStart),
      or(
        eq(reports.deviceId, input.deviceId),
        eq(reports.deviceSecretHash, deviceSecretHash),
      ),
    ),
  );
  if (reportCount >= DAILY_REPORT_LIMIT)
    throw new ApiError('daily_limit_reached', 'Daily limit reached');
}

export async function submitReport(
  {database, clock, municipality, jobQueue}: ServerContext,
  deviceSecretHash: string,
  input: ReportInput,
  photoFiles: Buffer[],
): Promise<Submission> {
  const photos = await Promise.all(photoFiles.map(encodeReportPhoto));

  return runTransaction(database, async transaction => {
    // The reference number serialises these transactions anyway. Locking first makes both checks atomic too.
    await acquireAdvisoryLock(transaction, 'report-submission');
    const [storedReport] = await transaction
      .select()
      .from(reports)
      .where(
        and(
          eq(reports.deviceSecretHash, deviceSecretHash),
          eq(reports.localId, input.localId),
        ),
      );
    if (storedReport) return {report: storedReport, isNew: false};

    const newReport = {input, deviceSecretHash, photos, now: clock.getNow()};
    await enforceDailyLimit(transaction, newReport, municipality.timeZone);
    const report = await insertReport(transaction, newReport, municipality);
    await jobQueue.enqueue(transaction, sendNewReportMailJob, {
      reportId: report.id,
    });
    return {report, isNew: true};
  });
}
