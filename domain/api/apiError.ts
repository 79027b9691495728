import * as z from 'zod';

import {fieldErrorSchema} from '../validation/fieldErrors';

/** The HTTP status of each error code. The app translates by code. */
export const ERROR_STATUS_CODES = {
  validation_failed: 400,
  invalid_image: 400,
  invalid_file: 400,
  too_many_photos: 400,
  unauthorized: 401,
  invalid_code: 401,
  forbidden: 403,
  business_suspended: 403,
  offer_taken_down: 403,
  not_found: 404,
  edit_conflict: 409,
  already_exists: 409,
  last_staff_account: 409,
  payload_too_large: 413,
  unsupported_media_type: 415,
  daily_limit_reached: 429,
  too_many_requests: 429,
  internal_error: 500,
  service_unavailable: 503,
} as const;

export type ErrorCode = keyof typeof ERROR_STATUS_CODES;

export const errorResponseSchema = z.object({
  code: z.enum(Object.keys(ERROR_STATUS_CODES) as ErrorCode[]),
  message: z.string(),
  fieldErrors: z.record(z.string(), fieldErrorSchema).optional(),
});

export type ErrorResponse = z.output<typeof errorResponseSchema>;
