import {OPEN_STATUSES} from '@townbell/domain/reports/reportStatus';
import {
  type InboxFilter,
  type InboxMap,
  type InboxPage,
  type InboxQuery,
  MAX_REPORT_PIN_COUNT,
  type StaffReport,
} from '@townbell/domain/reports/staffReport';
import {and, count, desc, eq, inArray, or, type SQL} from 'drizzle-orm';

import {equalsAny} from '../../database/columns';
import type {Queryable} from '../../database/database';
import {createKeyset} from '../../database/keyset';
import {createSearchCondition} from '../../database/searchCondition';
import {getHistory, getReport} from './reportQueries';
import {toInboxReport, toStaffReport} from './reportViews';
import {reports, reportStatusCounts, reportSubscriptions} from './schema';

const REFERENCE_NUMBER = /^\d{4}-\d{4,}$/;

/** A whole reference number selects that report alone, and not others whose text contains the same digits. */
function createInboxSearchCondition(search = ''): SQL | undefined {
  if (REFERENCE_NUMBER.test(search)) return eq(reports.referenceNumber, search);
  return or(
    createSearchCondition(reports.searchKey, search),
    createSearchCondition(reports.contactSearchKey, search),
  );
}

function createFilterCondition({status, search}: InboxFilter): SQL | undefined {
  const statusCondition =
    status &&
    inArray(reports.status, status === 'open' ? OPEN_STATUSES : [status]);
  return and(statusCondition, createInboxSearchCondition(search));
}

async function countByStatus(
  database: Queryable,
  search: string | undefined,
): Promise<InboxPage['counts']> {
  const searchCondition = createInboxSearchCondition(search);
  const rows = searchCondition
    ? await database
        .select({status: reports.status, reportCount: count()})
        .from(reports)
        .where(searchCondition)
        .groupBy(reports.status)
    : await database.select().from(reportStatusCounts);
  const counts = {
    submitted: 0,
    received: 0,
    in_progress: 0,
    resolved: 0,
    rejected: 0,
  };
  for (const {status, reportCount} of rows) counts[status] = reportCount;
  return counts;
}

async function countSubscribers(
  database: Queryable,
  reportIds: string[],
): Promise<Map<string, number>> {
  const rows = await database
    .select({reportId: reportSubscriptions.reportId, subscriberCount: count()})
    .from(reportSubscriptions)
    .where(equalsAny(reportSubscriptions.reportId, reportIds))
    .groupBy(reportSubscriptions.reportId);
  return new Map(
    rows.map(({reportId, subscriberCount}) => [reportId, subscriberCount]),
  );
}

export async function listInbox(
  database: Queryable,
  query: InboxQuery,
): Promise<InboxPage> {
  const keyset = createKeyset(
    {
      sortColumn: reports.createdAt,
      idColumn: reports.referenceNumber,
      direction: 'desc',
    },
    query,
  );
  const [rows, counts] = await Promise.all([
    database
      .select()
      .from(reports)
      .where(and(createFilterCondition(query), keyset.condition))
      .orderBy(...keyset.orderBy)
      .limit(keyset.rowLimit),
    countByStatus(database, query.search),
  ]);
  const {items, nextCursor} = keyset.createPage(rows, row => [
    row.createdAt,
    row.referenceNumber,
  ]);

  const subscriberCounts = await countSubscribers(
    database,
    items.map(({id}) => id),
  );
  return {
    items: items.map(report =>
      toInboxReport(report, subscriberCounts.get(report.id) ?? 0),
    ),
    nextCursor,
    counts,
  };
}

export async function listInboxPins(
  database: Queryable,
  filter: InboxFilter,
): Promise<InboxMap> {
  const {id, referenceNumber, category, status, lat, lon} = reports;
  const pins = await database
    .select({id, referenceNumber, category, status, lat, lon})
    .from(reports)
    .where(createFilterCondition(filter))
    .orderBy(desc(reports.createdAt))
    .limit(MAX_REPORT_PIN_COUNT + 1);
  return {
    items: pins.slice(0, MAX_REPORT_PIN_COUNT),
    isTruncated: pins.length > MAX_REPORT_PIN_COUNT,
  };
}

export async function getStaffReport(
  database: Queryable,
  reportId: string,
): Promise<StaffReport> {
  const [report, subscriberCount, history] = await Promise.all([
    getReport(database, reportId),
    database.$count(
      reportSubscriptions,
      eq(reportSubscriptions.reportId, reportId),
    ),
    getHistory(database, [reportId]),
  ]);
  return toStaffReport(report, subscriberCount, history);
}
