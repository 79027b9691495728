import * as z from 'zod';

import {instantSchema} from './fields';

export type Patch<Input> = Partial<Input> & {
  /** The `updatedAt` that the client edited. The server answers 409 if the stored value differs. */
  expectedUpdatedAt?: string;
};

/**
 * Returns the schema of a PATCH body. Unlike `partial()` it applies no defaults, so an absent field stays unchanged.
 * It omits cross-field rules: parse the merged result with `inputSchema`.
 */
export function createPatchSchema<Schema extends z.ZodObject>(
  inputSchema: Schema,
): z.ZodType<Patch<z.output<Schema>>> {
  const fields = Object.entries<z.core.$ZodType>(inputSchema.shape).map(
    ([name, field]) =>
      [
        name,
        z.optional(field instanceof z.ZodDefault ? field.unwrap() : field),
      ] as const,
  );
  const patchSchema: z.ZodType = z.object({
    ...Object.fromEntries(fields),
    expectedUpdatedAt: instantSchema.optional(),
  });
  return patchSchema as z.ZodType<Patch<z.output<Schema>>>;
}
