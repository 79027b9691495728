import {
  ERROR_STATUS_CODES,
  errorResponseSchema,
} from '@townbell/domain/api/apiError';
import type {AxiosResponse} from 'axios';
import * as z from 'zod';

import {ApiError} from './ApiError';

const NO_CONTENT_STATUS = 204;

/** The schema of a 204 response, or of a body that the caller does not need. */
export const ignoredBodySchema = z.unknown().transform(() => undefined);

/** Returns the JSON body of a successful response, and throws the `ApiError` for any other response. */
export function getResponseBody(
  {status, data}: AxiosResponse<unknown>,
  requestLine: string,
): unknown {
  if (status === NO_CONTENT_STATUS) return null;
  if (status < 300 && typeof data === 'object' && data !== null) return data;

  const refusal = errorResponseSchema.safeParse(data).data;
  if (refusal) {
    throw new ApiError(refusal.code, refusal.message, refusal.fieldErrors);
  }
  // A proxy or captive portal answered. Only its size limit is permanent.
  throw new ApiError(
    status === ERROR_STATUS_CODES.payload_too_large
      ? 'payload_too_large'
      : 'unreachable',
    `${requestLine} returned status ${status} without an API body`,
  );
}

export function parseResponseBody<Body>(
  schema: z.ZodType<Body>,
  body: unknown,
  requestLine: string,
): Body {
  const result = schema.safeParse(body);
  if (result.success) return result.data;
  throw new ApiError(
    'internal_error',
    `${requestLine} returned an invalid body: ${z.prettifyError(result.error)}`,
  );
}
