import type * as z from 'zod';

import {addFieldIssue} from './fieldErrors';

export interface Period {
  startsAt: string;
  endsAt: string;
}

/** A `superRefine` rule that requires `endsAt` to be after `startsAt`. */
export function validatePeriodOrder(
  {startsAt, endsAt}: Period,
  context: z.RefinementCtx,
): void {
  if (endsAt > startsAt) return;
  addFieldIssue(
    context,
    ['endsAt'],
    {code: 'end_before_start'},
    `endsAt (${endsAt}) must be after startsAt (${startsAt})`,
  );
}
