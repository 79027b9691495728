import {
  getDistanceM,
  METERS_PER_LATITUDE_DEGREE,
} from '@townbell/domain/geo/coordinates';
import {
  NEARBY_REPORT_RADIUS_M,
  type NearbyReportQuery,
  type PublicReport,
} from '@townbell/domain/reports/publicReport';
import {
  isOpenStatus,
  OPEN_STATUSES,
} from '@townbell/domain/reports/reportStatus';
import {and, between, eq, inArray} from 'drizzle-orm';

import type {CoreContext} from '../../context';
import {createNotFoundError} from '../../http/ApiError';
import {getReport} from './reportQueries';
import {toPublicReport} from './reportViews';
import {reports, reportSubscriptions} from './schema';

const MAX_NEARBY_REPORT_COUNT = 10;
const RADIUS_LATITUDE_DEG = NEARBY_REPORT_RADIUS_M / METERS_PER_LATITUDE_DEGREE;

/** Returns the open reports of the category within NEARBY_REPORT_RADIUS_M, nearest first. */
export async function findNearbyReports(
  {database, municipality}: CoreContext,
  query: NearbyReportQuery,
): Promise<PublicReport[]> {
  const candidates = await database
    .select()
    .from(reports)
    .where(
      and(
        eq(reports.category, query.category),
        inArray(reports.status, OPEN_STATUSES),
        between(
          reports.lat,
          query.lat - RADIUS_LATITUDE_DEG,
          query.lat + RADIUS_LATITUDE_DEG,
        ),
      ),
    );
  return candidates
    .filter(report => getDistanceM(query, report) <= NEARBY_REPORT_RADIUS_M)
    .map(report => toPublicReport(report, municipality.timeZone))
    .sort(
      (left, right) => getDistanceM(query, left) - getDistanceM(query, right),
    )
    .slice(0, MAX_NEARBY_REPORT_COUNT);
}

/** Idempotent. A reporter already follows their own report, and is not counted twice. */
export async function subscribeToReport(
  {database, clock, municipality}: CoreContext,
  reportId: string,
  deviceSecretHash: string,
): Promise<PublicReport> {
  const report = await getReport(database, reportId);
  if (!isOpenStatus(report.status))
    throw createNotFoundError('open report', reportId);

  if (report.deviceSecretHash !== deviceSecretHash) {
    await database
      .insert(reportSubscriptions)
      .values({reportId, deviceSecretHash, createdAt: clock.getNow()})
      .onConflictDoNothing();
  }
  return toPublicReport(report, municipality.timeZone);
}

export async function unsubscribeFromReport(
  {database}: CoreContext,
  reportId: string,
  deviceSecretHash: string,
): Promise<void> {
  await database
    .delete(reportSubscriptions)
    .where(
      and(
        eq(reportSubscriptions.reportId, reportId),
        eq(reportSubscriptions.deviceSecretHash, deviceSecretHash),
      ),
    );
}
