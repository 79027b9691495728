import type {Multipart} from '@fastify/multipart';
import {
  MAX_REPORT_PHOTO_COUNT,
  REPORT_PHOTO_MAX_BYTES,
} from '@townbell/domain/reports/reportInput';
import type {FastifyRequest} from 'fastify';

import {ApiError, createFieldError} from '../../http/ApiError';
import {readMultipartBody} from '../../http/readMultipartBody';

const MAX_FIELD_BYTES = 32 * 1024;
const MULTIPART_LIMITS = {
  fileSize: REPORT_PHOTO_MAX_BYTES,
  fieldSize: MAX_FIELD_BYTES,
  /** The report, its photos, and one surplus photo, which gets an error of its own. */
  parts: MAX_REPORT_PHOTO_COUNT + 2,
};

interface ReportUpload {
  /** Parsed JSON that is not validated yet. */
  report: unknown;
  photos: Buffer[];
}

async function readReportPart(part: Multipart): Promise<unknown> {
  if (part.type === 'field' && part.valueTruncated) {
    throw new ApiError(
      'payload_too_large',
      `part (report) must have at most ${MAX_FIELD_BYTES} bytes`,
    );
  }
  // The multipart plugin has already parsed a field of the type application/json.
  const value =
    part.type === 'file' ? (await part.toBuffer()).toString() : part.value;
  return typeof value === 'string' ? JSON.parse(value) : value;
}

async function readParts(request: FastifyRequest): Promise<ReportUpload> {
  const upload: ReportUpload = {report: undefined, photos: []};
  for await (const part of request.parts({limits: MULTIPART_LIMITS})) {
    if (part.fieldname === 'report') {
      upload.report = await readReportPart(part);
    } else if (part.fieldname !== 'photos' || part.type !== 'file') {
      throw createFieldError(
        part.fieldname,
        {code: 'invalid'},
        `part (${part.fieldname}) must be the field report or a file named photos`,
      );
    } else if (upload.photos.length === MAX_REPORT_PHOTO_COUNT) {
      throw new ApiError(
        'too_many_photos',
        `A report has at most ${MAX_REPORT_PHOTO_COUNT} photos`,
      );
    } else {
      upload.photos.push(await part.toBuffer());
    }
  }
  return upload;
}

/** Reads the body of `POST /reports` into memory, and stops at the first part that exceeds a limit. */
export function readReportUpload(
  request: FastifyRequest,
): Promise<ReportUpload> {
  return readMultipartBody(
    request,
    MAX_REPORT_PHOTO_COUNT * REPORT_PHOTO_MAX_BYTES,
    () => readParts(request),
  ).catch((error: unknown) => {
    if (
      !(
        error instanceof request.server.multipartErrors.RequestFileTooLargeError
      )
    )
      throw error;
    throw new ApiError(
      'payload_too_large',
      `A photo must have at most ${REPORT_PHOTO_MAX_BYTES} bytes`,
    );
  });
}
