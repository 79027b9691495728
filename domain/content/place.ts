import * as z from 'zod';

import type {BoundingBox} from '../geo/boundingBox';
import {latitudeSchema, longitudeSchema} from '../geo/coordinates';
import {
  hoursExceptionSchema,
  MAX_HOURS_EXCEPTION_COUNT,
  weeklyHoursSchema,
} from '../hours/openingHours';
import {
  createOptionalSchema,
  createTextSchema,
  idSchema,
  mediaUrlSchema,
  webUrlSchema,
} from '../validation/fields';
import {createLocationRule} from '../validation/locationRule';
import {contentRecordShape} from './contentRecord';

export const PLACE_CATEGORIES = [
  'sight',
  'public_facility',
  'infrastructure',
  'retail',
  'business',
  'gastronomy',
] as const;
export const MAX_PLACE_PHOTO_COUNT = 10;

const BARE_WEB_ADDRESS =
  /^[\w\u00C0-\uD7FF-]+(\.[\w\u00C0-\uD7FF-]+)+([/?#]|$)/;

/** People write a website without its scheme, as in `www.town.example`. */
const websiteSchema = z
  .string()
  .overwrite(text => (BARE_WEB_ADDRESS.test(text) ? `https://${text}` : text))
  .pipe(webUrlSchema);

export const placeInputSchema = z.object({
  name: createTextSchema(1, 200),
  category: z.enum(PLACE_CATEGORIES),
  lat: latitudeSchema,
  lon: longitudeSchema,
  address: createTextSchema(0, 300).default(''),
  phone: createOptionalSchema(createTextSchema(1, 60)),
  website: createOptionalSchema(websiteSchema),
  description: createTextSchema(0, 5000).default(''),
  photoUrls: z.array(mediaUrlSchema).max(MAX_PLACE_PHOTO_COUNT).default([]),
  hours: weeklyHoursSchema.default([]),
  hoursExceptions: z
    .array(hoursExceptionSchema)
    .max(MAX_HOURS_EXCEPTION_COUNT)
    .default([]),
  panoramaTourId: createOptionalSchema(idSchema),
});

/** Returns `placeInputSchema` with the rule that the place lies in or near `boundingBox`. */
export function createPlaceInputSchema(boundingBox: BoundingBox) {
  return placeInputSchema.superRefine(createLocationRule(boundingBox));
}

/** The fields that a business may change on its own places. */
export const ownPlaceInputSchema = placeInputSchema.pick({
  hours: true,
  hoursExceptions: true,
  phone: true,
  website: true,
});

export const placeSchema = placeInputSchema.extend(contentRecordShape);

export type PlaceCategory = (typeof PLACE_CATEGORIES)[number];
export type PlaceInput = z.output<typeof placeInputSchema>;
export type Place = z.output<typeof placeSchema>;
