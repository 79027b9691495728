import * as z from 'zod';

const FIELD_ERROR_CODES = [
  'required',
  'invalid',
  'too_short',
  'too_long',
  'too_many',
  'invalid_email',
  'not_found',
  'already_exists',
  'not_own_place',
  'end_before_start',
  'end_in_past',
  'period_too_long',
  'outside_municipality',
] as const;

export const fieldErrorSchema = z.object({
  code: z.enum(FIELD_ERROR_CODES),
  /** The violated bound, for codes that have one. */
  limit: z.number().optional(),
});

export type FieldError = z.infer<typeof fieldErrorSchema>;
/** Keyed by the dotted path of the field, such as `hours.0.opens`. */
export type FieldErrors = Record<string, FieldError>;

/** Reports a cross-field rule violation from inside `superRefine`. */
export function addFieldIssue(
  context: z.RefinementCtx,
  path: PropertyKey[],
  fieldError: FieldError,
  message: string,
): void {
  context.addIssue({code: 'custom', path, message, params: fieldError});
}

function getFieldError(issue: z.core.$ZodIssue): FieldError {
  switch (issue.code) {
    case 'invalid_type':
    case 'invalid_value':
      return {code: 'required'};
    case 'too_small':
      if (issue.origin === 'number') return {code: 'invalid'};
      return issue.minimum === 1
        ? {code: 'required'}
        : {code: 'too_short', limit: Number(issue.minimum)};
    case 'too_big':
      if (issue.origin === 'number') return {code: 'invalid'};
      return {
        code: issue.origin === 'array' ? 'too_many' : 'too_long',
        limit: Number(issue.maximum),
      };
    case 'invalid_format':
      return {code: issue.format === 'email' ? 'invalid_email' : 'invalid'};
    case 'custom':
      return fieldErrorSchema.safeParse(issue.params).data ?? {code: 'invalid'};
    default:
      return {code: 'invalid'};
  }
}

/** Returns the first error of each field. Forms and API responses both use this format. */
export function getFieldErrors(
  issues: readonly z.core.$ZodIssue[],
): FieldErrors {
  const fieldErrors: FieldErrors = {};
  for (const issue of issues) {
    fieldErrors[issue.path.join('.')] ??= getFieldError(issue);
  }
  return fieldErrors;
}
