import {createHash} from 'node:crypto';

import type * as z from 'zod';

import {createImportIssue, ImportError} from '../importIssues';
import {truncateText} from './importText';
import type {AddWarning} from './parsedFile';

/** 60 bits: short for sync, and a collision among 50,000 entries has a probability of 10⁻⁹. */
const ID_HASH_LENGTH = 10;
/** About one metre. Further digits are noise that every phone would download. */
const COORDINATE_DECIMAL_COUNT = 5;

export function createHashedId(prefix: string, keyParts: unknown[]): string {
  const hash = createHash('sha256')
    .update(JSON.stringify(keyParts))
    .digest('base64url');
  return `${prefix}-${hash.slice(0, ID_HASH_LENGTH)}`;
}

export function roundDegrees(degrees: number): number {
  // Adding 0 turns -0 into the 0 that JSON stores.
  return Number(degrees.toFixed(COORDINATE_DECIMAL_COUNT)) + 0;
}

/** Shortens `text` to the maximum length of `schema`, with a warning. */
export function fitText(
  field: string,
  text: string,
  schema: {maxLength: number | null},
  addWarning: AddWarning,
): string {
  const limit = schema.maxLength ?? Infinity;
  if (text.length > limit)
    addWarning(createImportIssue('text_truncated', {field, limit}));
  return truncateText(text, limit);
}

export function validateInput<Schema extends z.ZodType>(
  schema: Schema,
  input: z.input<Schema>,
): z.output<Schema> {
  const result = schema.safeParse(input);
  if (result.success) return result.data;
  throw new ImportError('invalid_field', {
    field: String(result.error.issues[0]?.path[0]),
  });
}
