import {ApiError} from './ApiError';

/** Rethrows a failure to read a multipart body. The plugin gives a status to exceeded limits, but none to syntax errors. */
export function throwMultipartError(error: unknown): never {
  if (!(error instanceof Error) || 'statusCode' in error) throw error;
  throw new ApiError(
    'validation_failed',
    `The multipart body is malformed: ${error.message}`,
  );
}
