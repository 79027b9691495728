import {
  ERROR_STATUS_CODES,
  type ErrorCode,
} from '@townbell/domain/api/apiError';
import {
  type FieldError,
  type FieldErrors,
  getFieldErrors,
} from '@townbell/domain/validation/fieldErrors';
import type * as z from 'zod';

/** An expected failure. The API sends it as `{code, message, fieldErrors}`, and the CLI prints its message. */
export class ApiError extends Error {
  readonly statusCode: number;

  constructor(
    readonly code: ErrorCode,
    message: string,
    readonly fieldErrors?: FieldErrors,
  ) {
    super(message);
    this.statusCode = ERROR_STATUS_CODES[code];
  }
}

export function createNotFoundError(
  resourceName: string,
  id: string,
): ApiError {
  return new ApiError('not_found', `${resourceName} (${id}) does not exist`);
}

export function createFieldError(
  fieldPath: string,
  fieldError: FieldError,
  message: string,
): ApiError {
  return new ApiError('validation_failed', message, {[fieldPath]: fieldError});
}

const MAX_REPORTED_ISSUE_COUNT = 100;

export function createValidationError(error: z.ZodError): ApiError {
  const issues = error.issues.slice(0, MAX_REPORTED_ISSUE_COUNT);
  const message = issues
    .map(issue => `${issue.path.join('.') || 'input'}: ${issue.message}`)
    .join('; ');
  return new ApiError('validation_failed', message, getFieldErrors(issues));
}

/** Parses a caller's input, or throws `validation_failed` with an error for each field. */
export function parseInput<Schema extends z.ZodType>(
  schema: Schema,
  input: unknown,
): z.output<Schema> {
  const result = schema.safeParse(input);
  if (!result.success) throw createValidationError(result.error);
  return result.data;
}
