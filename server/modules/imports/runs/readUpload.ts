import {MAX_IMPORT_FILE_BYTES} from '@townbell/domain/imports/importRequest';
import type {FastifyRequest} from 'fastify';

import {createFieldError} from '../../../http/ApiError';
import {readMultipartBody} from '../../../http/readMultipartBody';
import {cleanText} from '../parsing/importText';
import type {ImportFile} from '../parsing/parsedFile';

const UPLOAD_LIMITS = {
  files: 1,
  fields: 1,
  fileSize: MAX_IMPORT_FILE_BYTES,
  fieldSize: 16 * 1024,
};

async function readParts(
  request: FastifyRequest,
): Promise<{file?: ImportFile; options?: unknown}> {
  let file: ImportFile | undefined;
  let options: unknown;
  for await (const part of request.parts({limits: UPLOAD_LIMITS})) {
    if (part.type === 'file') {
      const bytes = await part.toBuffer();
      // Despite its type, `filename` is undefined for a binary part that has none.
      const {filename = ''} = part as {filename?: string};
      if (part.fieldname === 'file')
        file = {bytes, fileName: cleanText(filename)};
    } else if (part.fieldname === 'options') {
      options =
        typeof part.value === 'string' ? JSON.parse(part.value) : part.value;
    }
  }
  return {file, options};
}

/** Reads the `file` part, and the `options` part as JSON that the caller validates. */
export async function readUpload(
  request: FastifyRequest,
): Promise<{file: ImportFile; options: unknown}> {
  const {file, options} = await readMultipartBody(
    request,
    MAX_IMPORT_FILE_BYTES,
    () => readParts(request),
  );
  if (!file)
    throw createFieldError(
      'file',
      {code: 'required'},
      'multipart part (file) is required',
    );
  return {file, options};
}
