import {
  CONTENT_SCHEMAS,
  type ContentByType,
  type ContentType,
} from '@townbell/domain/content/contentTypes';
import type * as z from 'zod';

const SCHEMAS_BY_TYPE: {[Type in ContentType]: z.ZodType<ContentByType[Type]>} =
  CONTENT_SCHEMAS;

/** Unlike an index into `CONTENT_SCHEMAS`, this keeps the output type tied to a generic `type`. */
export function getContentSchema<Type extends ContentType>(
  type: Type,
): z.ZodType<ContentByType[Type]> {
  return SCHEMAS_BY_TYPE[type];
}
