import type {Locale} from '@townbell/domain/municipality/locale';
import type {StaffHistoryEntry} from '@townbell/domain/reports/reportHistory';
import type {ReportCategory} from '@townbell/domain/reports/reportInput';
import type {ReportStatus} from '@townbell/domain/reports/reportStatus';
import {
  doublePrecision,
  index,
  integer,
  pgTable,
  primaryKey,
  text,
  unique,
  uuid,
} from 'drizzle-orm/pg-core';

import {bytea, instant} from '../../database/columns';

export const reports = pgTable(
  'reports',
  {
    id: uuid().primaryKey().defaultRandom(),
    referenceNumber: text().notNull().unique(),
    deviceSecretHash: text().notNull(),
    localId: text().notNull(),
    deviceId: text(),
    category: text().$type<ReportCategory>().notNull(),
    description: text().notNull(),
    lat: doublePrecision().notNull(),
    lon: doublePrecision().notNull(),
    contactName: text(),
    contactEmail: text(),
    locale: text().$type<Locale>().notNull(),
    photoCount: integer().notNull(),
    status: text().$type<ReportStatus>().notNull(),
    staffReply: text(),
    /** The search key of the reference number and the description. */
    searchKey: text().notNull(),
    contactSearchKey: text().notNull(),
    closedAt: instant(),
    erasedAt: instant(),
    createdAt: instant().notNull(),
    updatedAt: instant().notNull(),
  },
  table => [
    unique().on(table.deviceSecretHash, table.localId),
    index().on(table.createdAt, table.referenceNumber),
    index().on(table.status, table.createdAt, table.referenceNumber),
    index().on(table.category, table.lat),
  ],
);

function createReportIdColumn() {
  return uuid()
    .notNull()
    .references(() => reports.id, {onDelete: 'cascade'});
}

export const reportPhotos = pgTable(
  'report_photos',
  {
    reportId: createReportIdColumn(),
    photoIndex: integer().notNull(),
    full: bytea().notNull(),
    thumbnail: bytea().notNull(),
  },
  table => [primaryKey({columns: [table.reportId, table.photoIndex]})],
);

export const reportHistory = pgTable(
  'report_history',
  {
    id: integer().primaryKey().generatedAlwaysAsIdentity(),
    reportId: createReportIdColumn(),
    type: text().$type<StaffHistoryEntry['type']>().notNull(),
    status: text().$type<ReportStatus>(),
    text: text(),
    recipientEmail: text(),
    authorName: text(),
    /** Identifies the request of a note or forward that had an `idempotencyKey`. */
    requestHash: text().unique(),
    createdAt: instant().notNull(),
  },
  table => [index().on(table.reportId)],
);

export const reportSubscriptions = pgTable(
  'report_subscriptions',
  {
    reportId: createReportIdColumn(),
    deviceSecretHash: text().notNull(),
    createdAt: instant().notNull(),
  },
  table => [
    primaryKey({columns: [table.reportId, table.deviceSecretHash]}),
    index().on(table.deviceSecretHash),
  ],
);

/** The last serial number of each town year. Unlike a sequence, it leaves no gap after a rollback. */
export const reportCounters = pgTable('report_counters', {
  year: integer().primaryKey(),
  serialNumber: integer().notNull(),
});

/** The number of reports in each status, so that an inbox page does not count all reports. */
export const reportStatusCounts = pgTable('report_status_counts', {
  status: text().$type<ReportStatus>().primaryKey(),
  reportCount: integer().notNull(),
});

export type ReportRow = typeof reports.$inferSelect;
export type HistoryRow = typeof reportHistory.$inferSelect;
