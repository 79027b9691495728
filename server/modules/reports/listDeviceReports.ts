import type {ListPage, ListQuery} from '@townbell/domain/api/listPage';
import type {DeviceReport} from '@townbell/domain/reports/report';
import {and, eq} from 'drizzle-orm';

import type {CoreContext} from '../../context';
import {createKeyset} from '../../database/keyset';
import {getHistory} from './reportQueries';
import {toOwnReport, toSubscribedReport} from './reportViews';
import {reports, reportSubscriptions} from './schema';

/** Sorts a subscribed report by the time of the subscription, so that the cursor does not reveal when it was sent. */
async function selectPage(
  {database}: CoreContext,
  deviceSecretHash: string,
  query: Omit<ListQuery, 'search'>,
) {
  const ownKeyset = createKeyset(
    {sortColumn: reports.createdAt, idColumn: reports.id, direction: 'desc'},
    query,
  );
  const subscribedKeyset = createKeyset(
    {
      sortColumn: reportSubscriptions.createdAt,
      idColumn: reports.id,
      direction: 'desc',
    },
    query,
  );
  const rowLists = await Promise.all([
    database
      .select({report: reports, listedAt: reports.createdAt})
      .from(reports)
      .where(
        and(
          eq(reports.deviceSecretHash, deviceSecretHash),
          ownKeyset.condition,
        ),
      )
      .orderBy(...ownKeyset.orderBy)
      .limit(ownKeyset.rowLimit),
    database
      .select({report: reports, listedAt: reportSubscriptions.createdAt})
      .from(reportSubscriptions)
      .innerJoin(reports, eq(reports.id, reportSubscriptions.reportId))
      .where(
        and(
          eq(reportSubscriptions.deviceSecretHash, deviceSecretHash),
          subscribedKeyset.condition,
        ),
      )
      .orderBy(...subscribedKeyset.orderBy)
      .limit(subscribedKeyset.rowLimit),
  ]);

  const rows = rowLists
    .flat()
    .sort(
      (left, right) =>
        right.listedAt.getTime() - left.listedAt.getTime() ||
        (left.report.id < right.report.id ? 1 : -1),
    );
  return ownKeyset.createPage(rows, ({listedAt, report}) => [
    listedAt,
    report.id,
  ]);
}

/** Lists the reports that a device has sent or subscribed to. */
export async function listDeviceReports(
  context: CoreContext,
  deviceSecretHash: string,
  query: Omit<ListQuery, 'search'>,
): Promise<ListPage<DeviceReport>> {
  const page = await selectPage(context, deviceSecretHash, query);
  const history = await getHistory(
    context.database,
    page.items.map(({report}) => report.id),
  );
  const items = page.items.map(({report}) =>
    report.deviceSecretHash === deviceSecretHash
      ? toOwnReport(
          report,
          history.filter(entry => entry.reportId === report.id),
        )
      : toSubscribedReport(report, context.municipality.timeZone),
  );
  return {items, nextCursor: page.nextCursor};
}
