import * as z from 'zod';

import {contentRecordShape} from '../content/contentRecord';
import {placeSchema} from '../content/place';
import {createTextSchema, idSchema} from '../validation/fields';
import {createPatchSchema} from '../validation/patchSchema';

const MAX_BUSINESS_PLACE_COUNT = 50;

export const businessInputSchema = z.object({
  name: createTextSchema(1, 200),
  placeIds: z.array(idSchema).max(MAX_BUSINESS_PLACE_COUNT).default([]),
  /** Suspending a business ends its sessions and its active offers, and refuses its access code. */
  isSuspended: z.boolean().default(false),
});

/** The body of `POST /businesses`. Repeating an `id` answers `already_exists`, because a code is shown only once. */
export const newBusinessSchema = businessInputSchema.extend({
  id: idSchema.optional(),
});

export const businessPatchSchema = createPatchSchema(businessInputSchema);

export const businessSchema = businessInputSchema.extend({
  ...contentRecordShape,
  places: z.array(
    placeSchema.pick({id: true, name: true, category: true, address: true}),
  ),
});

/** The response of `POST /businesses` and `POST /businesses/:id/access-code`. */
export const businessWithAccessCodeSchema = businessSchema.extend({
  accessCode: z.string(),
});

export type BusinessInput = z.output<typeof businessInputSchema>;
export type NewBusiness = z.output<typeof newBusinessSchema>;
export type BusinessPatch = z.output<typeof businessPatchSchema>;
export type Business = z.output<typeof businessSchema>;
export type BusinessWithAccessCode = z.output<
  typeof businessWithAccessCodeSchema
>;
