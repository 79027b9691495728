import type {InboxReport} from '@townbell/domain/reports/staffReport';
import {getTownTime} from '@townbell/domain/time/townTime';
import {eq} from 'drizzle-orm';
import Papa from 'papaparse';

import type {Queryable} from '../../database/database';
import type {MunicipalityConfig} from '../../municipalityConfig';
import {toInboxReport} from './reportViews';
import {reports, reportSubscriptions} from './schema';

/** Without it, Excel reads UTF-8 as Windows-1252. */
const BYTE_ORDER_MARK = '\uFEFF';
/** Matches a cell that a spreadsheet would evaluate, but not a negative number. */
const FORMULA_START = /^(?!-\d+([.,]\d+)?$)[=+\-@\t\r＝＋－＠]/;
const COLUMN_NAMES = [
  'referenceNumber',
  'createdAt',
  'updatedAt',
  'status',
  'category',
  'description',
  'lat',
  'lon',
  'contactName',
  'contactEmail',
  'staffReply',
  'affectedCount',
  'photoCount',
];

/** Returns all reports, oldest first. */
export async function listAllReports(
  database: Queryable,
): Promise<InboxReport[]> {
  const rows = await database
    .select({
      report: reports,
      subscriberCount: database.$count(
        reportSubscriptions,
        eq(reportSubscriptions.reportId, reports.id),
      ),
    })
    .from(reports)
    .orderBy(reports.createdAt, reports.referenceNumber);
  return rows.map(({report, subscriberCount}) =>
    toInboxReport(report, subscriberCount),
  );
}

/** Uses the town's time zone, and the list and decimal separators that a spreadsheet in its locale expects. */
export function formatReportsCsv(
  inboxReports: InboxReport[],
  {locale, countryCode, timeZone}: MunicipalityConfig,
): string {
  const degreeFormat = new Intl.NumberFormat(
    locale === 'de' ? `de-${countryCode}` : locale,
    {maximumFractionDigits: 6},
  );
  const formatInstant = (instant: string) => {
    const {date, time} = getTownTime(instant, timeZone);
    return `${date} ${time}`;
  };
  const data = inboxReports.map(report => ({
    ...report,
    // A spreadsheet would read 2027-0001 as January 2027.
    referenceNumber: `#${report.referenceNumber}`,
    createdAt: formatInstant(report.createdAt),
    updatedAt: formatInstant(report.updatedAt),
    lat: degreeFormat.format(report.lat),
    lon: degreeFormat.format(report.lon),
    photoCount: report.photoUrls.length,
  }));
  const csv = Papa.unparse(
    {fields: COLUMN_NAMES, data},
    {
      delimiter: locale === 'de' ? ';' : ',',
      quotes: true,
      escapeFormulae: FORMULA_START,
    },
  );
  return `${BYTE_ORDER_MARK}${csv.trimEnd()}\r\n`;
}
