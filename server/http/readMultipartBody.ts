import type {FastifyRequest} from 'fastify';

import {ApiError} from './ApiError';

/** Room for the boundaries, the part headers and the text fields. */
const MAX_OVERHEAD_BYTES = 64 * 1024;

function createSizeError(
  byteCount: number,
  maxTotalFileBytes: number,
): ApiError {
  return new ApiError(
    'payload_too_large',
    `The upload (${byteCount} bytes or more) must have at most ${maxTotalFileBytes} bytes`,
  );
}

/** The plugin reports an oversized file only at its end, and a chunked body declares no length. */
function rejectOversizedStream(
  request: FastifyRequest,
  maxTotalFileBytes: number,
): Promise<never> {
  return new Promise((_resolve, reject) => {
    let byteCount = 0;
    request.raw.on('data', function countBytes(chunk: Buffer) {
      byteCount += chunk.length;
      if (byteCount <= maxTotalFileBytes + MAX_OVERHEAD_BYTES) return;
      request.raw.off('data', countBytes);
      reject(createSizeError(byteCount, maxTotalFileBytes));
    });
  });
}

/**
 * Calls `readParts`, and rejects as soon as the declared or received length shows that the files exceed
 * `maxTotalFileBytes`. Fastify's `bodyLimit` does not apply to multipart bodies. A malformed body becomes
 * `validation_failed`.
 */
export async function readMultipartBody<Body>(
  request: FastifyRequest,
  maxTotalFileBytes: number,
  readParts: () => Promise<Body>,
): Promise<Body> {
  const contentLength = Number(request.headers['content-length']);
  if (contentLength > maxTotalFileBytes + MAX_OVERHEAD_BYTES)
    throw createSizeError(contentLength, maxTotalFileBytes);

  try {
    return await Promise.race([
      readParts(),
      rejectOversizedStream(request, maxTotalFileBytes),
    ]);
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
