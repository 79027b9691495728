import type {Patch} from '@townbell/domain/validation/patchSchema';
import type * as z from 'zod';

import {ApiError, parseInput} from '../../http/ApiError';
import {getChangedFields} from '../content/getChangedFields';

/**
 * Returns `record` with `patch` applied and validated as a whole. Throws `edit_conflict` if the record has changed since
 * `expectedUpdatedAt`, unless it already has the patch's values, as when a request is retried after a lost response.
 */
export function applyPatch<
  Input extends object,
  StoredRecord extends Input & {updatedAt: string},
>(
  record: StoredRecord,
  {expectedUpdatedAt = record.updatedAt, ...values}: Patch<NoInfer<Input>>,
  inputSchema: z.ZodType<Input>,
): StoredRecord {
  if (
    expectedUpdatedAt !== record.updatedAt &&
    getChangedFields(record, values).length > 0
  ) {
    throw new ApiError(
      'edit_conflict',
      `expectedUpdatedAt (${expectedUpdatedAt}) differs from the stored updatedAt (${record.updatedAt})`,
    );
  }
  return {...record, ...parseInput(inputSchema, {...record, ...values})};
}
