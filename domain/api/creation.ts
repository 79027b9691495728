import {idSchema} from '../validation/fields';

/**
 * Extends an input schema to a POST body. A client-generated `id` makes a retry idempotent: the server answers 200 with
 * the stored item in place of 201, or `already_exists` if the input differs from it.
 */
export const creationShape = {id: idSchema.optional()};
