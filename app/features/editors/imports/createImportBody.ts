import {MAX_IMPORT_FILE_BYTES} from '@townbell/domain/imports/importRequest';

import type {FileStore, TemporaryFile} from '../../../platform/storage';
import {ApiError} from '../../../services/api/ApiError';

/** Returns the multipart body of an import route. A file over the limit is refused without an upload. */
export async function createImportBody(
  files: FileStore,
  file: TemporaryFile,
): Promise<FormData> {
  if (file.sizeBytes > MAX_IMPORT_FILE_BYTES) {
    throw new ApiError(
      'payload_too_large',
      `file.sizeBytes (${file.sizeBytes}) must be at most ${MAX_IMPORT_FILE_BYTES}`,
    );
  }
  const body = new FormData();
  await files.appendUpload(body, 'file', file);
  return body;
}
