import * as z from 'zod';

import {addFieldIssue} from '../validation/fieldErrors';
import {createTextSchema, dateSchema} from '../validation/fields';

export const MAX_WEEKLY_INTERVAL_COUNT = 56;
export const MAX_HOURS_EXCEPTION_COUNT = 400;

/** Monday is weekday 1. When `closes` is not after `opens`, the interval ends on the following day. */
const openingHoursSchema = z.object({
  weekday: z.int().min(1).max(7),
  opens: z.string().regex(/^([01]\d|2[0-3]):[0-5]\d$/),
  closes: z.string().regex(/^(([01]\d|2[0-3]):[0-5]\d|24:00)$/),
});

export const weeklyHoursSchema = z
  .array(openingHoursSchema)
  .max(MAX_WEEKLY_INTERVAL_COUNT);

/** Replaces the weekly hours on an inclusive range of town dates. Empty `hours` means closed. */
export const hoursExceptionSchema = z
  .object({
    startDate: dateSchema,
    endDate: dateSchema,
    hours: weeklyHoursSchema,
    note: createTextSchema(0, 100).optional(),
  })
  .superRefine(({startDate, endDate}, context) => {
    if (endDate >= startDate) return;
    addFieldIssue(
      context,
      ['endDate'],
      {code: 'end_before_start'},
      `endDate (${endDate}) must not be before startDate (${startDate})`,
    );
  });

export type OpeningHours = z.infer<typeof openingHoursSchema>;
export type HoursException = z.infer<typeof hoursExceptionSchema>;

export interface OpeningSchedule {
  hours: OpeningHours[];
  hoursExceptions: HoursException[];
}
