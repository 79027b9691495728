import {ownReportSchema} from '@townbell/domain/reports/report';
import type {ReportInput} from '@townbell/domain/reports/reportInput';

import {ApiError, type ApiErrorCode} from '../../../services/api/ApiError';
import type {AppServices} from '../../../services/appServices';
import {resolveLocale} from '../../../locales/resolveLocale';
import type {DraftReport, QueuedReport, SentReport} from './localReport';
import {getOwnerKey} from './lostReports';

/** The answers that concern the report itself. After any other failure it stays queued. */
const REFUSAL_CODES: readonly ApiErrorCode[] = [
  'daily_limit_reached',
  'validation_failed',
  'invalid_image',
  'too_many_photos',
  'payload_too_large',
  'unsupported_media_type',
];

async function createBody(
  {platform: {files, device}, settings, getDeviceIdentity}: AppServices,
  {localId, values: {photoPaths, ...fields}}: QueuedReport,
): Promise<FormData> {
  const input: ReportInput = {
    ...fields,
    localId,
    deviceId: (await getDeviceIdentity()).deviceId,
    locale: resolveLocale(
      device.getLanguageTags(),
      settings.get('localeOverride'),
    ),
  };
  const body = new FormData();
  body.append('report', JSON.stringify(input));
  // A missing file would make each attempt fail.
  for (const path of photoPaths.filter(path => files.exists(path))) {
    await files.appendUpload(body, 'photos', {
      uri: files.getUri(path),
      name: 'photo.jpg',
      mimeType: 'image/jpeg',
    });
  }
  return body;
}

/** Resolves to the report's next state, and rejects when it must stay queued. `localId` makes a repetition harmless. */
export async function uploadReport(
  services: AppServices,
  queuedReport: QueuedReport,
): Promise<SentReport | DraftReport> {
  const {localId, listedAt, values} = queuedReport;
  try {
    const body = await createBody(services, queuedReport);
    const report = await services.deviceApi.post(
      '/reports',
      body,
      ownReportSchema,
    );
    return {
      state: 'sent',
      localId,
      listedAt,
      report,
      ownerKey: await getOwnerKey(services),
      photoPaths: values.photoPaths,
    };
  } catch (error) {
    if (!(error instanceof ApiError && REFUSAL_CODES.includes(error.code)))
      throw error;
    const refusal = {code: error.code, fieldErrors: error.fieldErrors};
    return {state: 'draft', localId, listedAt, values, refusal};
  }
}
