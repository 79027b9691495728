import * as z from 'zod';

import {
  createOptionalSchema,
  createTextSchema,
  idSchema,
  instantSchema,
} from '../validation/fields';
import {validatePeriodOrder} from '../validation/period';
import {contentRecordShape} from './contentRecord';

export const eventInputSchema = z
  .object({
    title: createTextSchema(1, 200),
    description: createTextSchema(0, 10_000).default(''),
    startsAt: instantSchema,
    /** Exclusive. An all-day event runs from one town midnight to a later one. */
    endsAt: instantSchema,
    isAllDay: z.boolean().default(false),
    isCancelled: z.boolean().default(false),
    /** Free text in the town's language. */
    category: createTextSchema(1, 40),
    placeId: createOptionalSchema(idSchema),
    venueText: createOptionalSchema(createTextSchema(1, 300)),
  })
  .superRefine(validatePeriodOrder);

export const eventSchema = z.object({
  ...eventInputSchema.shape,
  ...contentRecordShape,
  /** Shared by the occurrences of a repeating event, each of which is an item of its own. */
  seriesId: idSchema.nullable(),
});

export type EventInput = z.output<typeof eventInputSchema>;
/** The specification's Event, named apart from the global `Event` type. */
export type TownEvent = z.output<typeof eventSchema>;
