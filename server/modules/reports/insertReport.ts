import type {Municipality} from '@townbell/domain/municipality/municipality';
import {formatReferenceNumber} from '@townbell/domain/reports/report';
import {
  REPORT_PHOTO_MAX_SIDE_PX,
  type ReportInput,
} from '@townbell/domain/reports/reportInput';
import {createSearchKey} from '@townbell/domain/search/searchText';
import {getTownTime} from '@townbell/domain/time/townTime';
import {sql} from 'drizzle-orm';

import type {Transaction} from '../../database/database';
import {encodeImage} from '../media/encodeImage';
import {
  reportCounters,
  reportHistory,
  reportPhotos,
  type ReportRow,
  reports,
} from './schema';
import {updateStatusCounts} from './statusCounts';

const THUMBNAIL_MAX_SIDE_PX = 400;
/** Anyone can send a report, and an interlaced file of a few kilobytes decodes to as much as 8 bytes a pixel. */
const MAX_BUFFERED_PIXEL_COUNT = 2 * REPORT_PHOTO_MAX_SIDE_PX ** 2;

interface EncodedPhoto {
  full: Buffer;
  thumbnail: Buffer;
}

export interface NewReport {
  input: ReportInput;
  deviceSecretHash: string;
  photos: EncodedPhoto[];
  now: Date;
}

export async function encodeReportPhoto(bytes: Buffer): Promise<EncodedPhoto> {
  const full = await encodeImage(
    bytes,
    REPORT_PHOTO_MAX_SIDE_PX,
    MAX_BUFFERED_PIXEL_COUNT,
  );
  const thumbnail = await encodeImage(full.bytes, THUMBNAIL_MAX_SIDE_PX);
  return {full: full.bytes, thumbnail: thumbnail.bytes};
}

function getInsertedRow<Row>([row]: Row[]): Row {
  if (row === undefined)
    throw new Error('INSERT … RETURNING must return a row');
  return row;
}

async function allocateReferenceNumber(
  transaction: Transaction,
  now: Date,
  timeZone: string,
): Promise<string> {
  const year = Number(getTownTime(now, timeZone).date.slice(0, 4));
  const counters = await transaction
    .insert(reportCounters)
    .values({year, serialNumber: 1})
    .onConflictDoUpdate({
      target: reportCounters.year,
      set: {serialNumber: sql`${reportCounters.serialNumber} + 1`},
    })
    .returning();
  return formatReferenceNumber(year, getInsertedRow(counters).serialNumber);
}

/** Stores a report with its photos and its first history entry. It checks no limit and notifies nobody. */
export async function insertReport(
  transaction: Transaction,
  {input, deviceSecretHash, photos, now}: NewReport,
  {timeZone, locale}: Pick<Municipality, 'timeZone' | 'locale'>,
): Promise<ReportRow> {
  const referenceNumber = await allocateReferenceNumber(
    transaction,
    now,
    timeZone,
  );
  const report = getInsertedRow(
    await transaction
      .insert(reports)
      .values({
        ...input,
        referenceNumber,
        deviceSecretHash,
        locale: input.locale ?? locale,
        photoCount: photos.length,
        status: 'submitted',
        searchKey: createSearchKey(`${referenceNumber} ${input.description}`),
        contactSearchKey: createSearchKey(
          [input.contactName, input.contactEmail].join(' '),
        ),
        createdAt: now,
        updatedAt: now,
      })
      .returning(),
  );

  await transaction.insert(reportHistory).values({
    reportId: report.id,
    type: 'status',
    status: 'submitted',
    createdAt: now,
  });
  for (const [photoIndex, photo] of photos.entries()) {
    await transaction
      .insert(reportPhotos)
      .values({reportId: report.id, photoIndex, ...photo});
  }
  await updateStatusCounts(transaction, report.status);
  return report;
}
