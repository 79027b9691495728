import {
  ERROR_STATUS_CODES,
  type ErrorCode,
} from '@townbell/domain/api/apiError';
import type {FieldErrors} from '@townbell/domain/validation/fieldErrors';

/** `unreachable` means that no answer came from our server. The request may still have been processed. */
export type ApiErrorCode = ErrorCode | 'unreachable';

export class ApiError extends Error {
  override readonly name = 'ApiError';
  readonly code: ApiErrorCode;
  readonly fieldErrors: FieldErrors;

  constructor(
    code: ApiErrorCode,
    message: string,
    fieldErrors: FieldErrors = {},
  ) {
    super(message);
    this.code = code;
    this.fieldErrors = fieldErrors;
  }

  get isUnreachable(): boolean {
    return this.code === 'unreachable';
  }

  /** Whether the same request can succeed a few minutes later. Otherwise the server refused it. */
  get isTransient(): boolean {
    return (
      this.code === 'unreachable' ||
      this.code === 'too_many_requests' ||
      ERROR_STATUS_CODES[this.code] >= 500
    );
  }
}

export function hasErrorCode(error: unknown, code: ApiErrorCode): boolean {
  return error instanceof ApiError && error.code === code;
}
