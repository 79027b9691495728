import {idSchema} from '@townbell/domain/validation/fields';
import * as z from 'zod';

export const idParamsSchema = z.object({id: idSchema});

/** Send it with `reply.code(204).send()`. */
export const noContentResponse = {204: z.undefined().describe('No content')};

/** Describes a binary response in the OpenAPI document. */
export function describeBinaryResponse(
  description: string,
  contentType: string,
) {
  return {description, content: {[contentType]: {schema: z.unknown()}}};
}
