import type {FastifyRequest} from 'fastify';

import {ApiError} from './ApiError';

/** Room for the boundaries, the part headers and the text fields. */
const MAX_OVERHEAD_BYTES = 64 * 1024;

/**
 * Calls `readParts`, unless the declared length already shows that the files exceed `maxTotalFileBytes`. Fastify's
 * `bodyLimit` does not apply to multipart bodies. A malformed body becomes `validation_failed`.
 */
export async function readMultipartBody<Body>(
  request: FastifyRequest,
  maxTotalFileBytes: number,
  readParts: () => Promise<Body>,
): Promise<Body> {
  const contentLength = Number(request.headers['content-length']);
  if (contentLength > maxTotalFileBytes + MAX_OVERHEAD_BYTES) {
    throw new ApiError(
      'payload_too_large',
      `The upload (${contentLength} bytes) must have at most ${maxTotalFileBytes} bytes`,
    );
  }

  try {
    return await readParts();
  } catch (error) {
    // The plugin's own errors carry a status. Those of its parser and of JSON.parse do not.
    if (!(error instanceof Error) || 'statusCode' in error) throw error;
    throw new ApiError(
      'validation_failed',
      `The multipart body is malformed: ${error.message}`,
    );
  } finally {
    // Unread parts would stall the connection, and a phone reads the response only after it has sent the whole body.
    request.raw.unpipe().resume();
  }
}
