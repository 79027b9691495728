import {
  getApproximatePosition,
  type PublicReport,
} from '@townbell/domain/reports/publicReport';
import type {
  OwnReport,
  PrivateReport,
  SubscribedReport,
} from '@townbell/domain/reports/report';
import {
  historyEntrySchema,
  staffHistoryEntrySchema,
} from '@townbell/domain/reports/reportHistory';
import type {
  InboxReport,
  StaffReport,
} from '@townbell/domain/reports/staffReport';
import {getTownMidnight, getTownTime} from '@townbell/domain/time/townTime';

import type {HistoryRow, ReportRow} from './schema';

// Each view lists its fields, so that a new column is private until a view names it.

export function toPublicReport(
  report: ReportRow,
  timeZone: string,
): PublicReport {
  const {date} = getTownTime(report.createdAt, timeZone);
  return {
    id: report.id,
    category: report.category,
    status: report.status,
    ...getApproximatePosition(report),
    createdAt: getTownMidnight(date, timeZone).toISOString(),
  };
}

export function toSubscribedReport(
  report: ReportRow,
  timeZone: string,
): SubscribedReport {
  return {...toPublicReport(report, timeZone), relation: 'subscriber'};
}

function toPrivateReport(report: ReportRow): PrivateReport {
  return {
    id: report.id,
    referenceNumber: report.referenceNumber,
    category: report.category,
    description: report.description,
    status: report.status,
    lat: report.lat,
    lon: report.lon,
    photoUrls: Array.from(
      {length: report.photoCount},
      (_, index) => `/reports/${report.id}/photos/${index}`,
    ),
    contactName: report.contactName,
    contactEmail: report.contactEmail,
    staffReply: report.staffReply,
    erasedAt: report.erasedAt?.toISOString() ?? null,
    createdAt: report.createdAt.toISOString(),
    updatedAt: report.updatedAt.toISOString(),
  };
}

function serializeHistoryRow(row: HistoryRow) {
  return {...row, createdAt: row.createdAt.toISOString()};
}

export function toOwnReport(
  report: ReportRow,
  history: HistoryRow[],
): OwnReport {
  return {
    ...toPrivateReport(report),
    relation: 'reporter',
    localId: report.localId,
    deviceId: report.deviceId,
    history: history
      .filter(({type}) => type === 'status' || type === 'reply')
      .map(row => historyEntrySchema.parse(serializeHistoryRow(row))),
  };
}

export function toInboxReport(
  report: ReportRow,
  subscriberCount: number,
): InboxReport {
  return {...toPrivateReport(report), affectedCount: subscriberCount + 1};
}

export function toStaffReport(
  report: ReportRow,
  subscriberCount: number,
  history: HistoryRow[],
): StaffReport {
  return {
    ...toInboxReport(report, subscriberCount),
    history: history.map(row =>
      staffHistoryEntrySchema.parse(serializeHistoryRow(row)),
    ),
  };
}
