import {asc, eq} from 'drizzle-orm';
import * as z from 'zod';

import {equalsAny} from '../../database/columns';
import type {Queryable} from '../../database/database';
import {createNotFoundError} from '../../http/ApiError';
import {
  type HistoryRow,
  reportHistory,
  type ReportRow,
  reports,
} from './schema';

export const reportParamsSchema = z.object({id: z.guid()});

/** Throws `not_found` if there is no such report. With `isLocked`, other writers wait until the transaction ends. */
export async function getReport(
  database: Queryable,
  reportId: string,
  {isLocked = false} = {},
): Promise<ReportRow> {
  const query = database.select().from(reports).where(eq(reports.id, reportId));
  const [report] = await (isLocked ? query.for('no key update') : query);
  if (!report) throw createNotFoundError('report', reportId);
  return report;
}

/** Returns the history entries of all `reportIds`, oldest first. */
export function getHistory(
  database: Queryable,
  reportIds: string[],
): Promise<HistoryRow[]> {
  return database
    .select()
    .from(reportHistory)
    .where(equalsAny(reportHistory.reportId, reportIds))
    .orderBy(asc(reportHistory.id));
}
