import * as z from 'zod';

import {creationShape} from '../api/creation';
import {listQuerySchema} from '../api/listPage';
import {addDaysToDate, getDayDifference} from '../time/calendarDate';
import {getTownInstant, getTownMidnight, getTownTime} from '../time/townTime';
import {addFieldIssue} from '../validation/fieldErrors';
import {dateSchema} from '../validation/fields';
import type {Period} from '../validation/period';
import {eventInputSchema} from './event';

/**
 * `monthly` keeps the day of the month and skips months without it. `monthlyByWeekday` keeps the weekday's position,
 * as in "the second Tuesday"; a fifth weekday means the last one.
 */
export const REPETITION_FREQUENCIES = [
  'weekly',
  'fortnightly',
  'monthly',
  'monthlyByWeekday',
] as const;
const MAX_REPETITION_DAYS = 731;
/** Which occurrences a PATCH or DELETE affects: one, or also the later ones of its series. */
export const SERIES_SCOPES = ['this', 'following'] as const;
export const EVENT_LIST_PERIODS = ['upcoming', 'past'] as const;

const repetitionSchema = z.object({
  frequency: z.enum(REPETITION_FREQUENCIES),
  /** The last town date on which an occurrence may start. */
  untilDate: dateSchema,
});

/** The body of `POST /events`, which answers with the first occurrence. */
export const newEventSchema = eventInputSchema.safeExtend({
  ...creationShape,
  repetition: repetitionSchema.nullable().default(null),
});
export const seriesScopeQuerySchema = z.object({
  scope: z.enum(SERIES_SCOPES).default('this'),
});
/** `past` lists the latest event first; otherwise the earliest comes first. */
export const eventListQuerySchema = listQuerySchema.extend({
  period: z.enum(EVENT_LIST_PERIODS).optional(),
});

export type Repetition = z.output<typeof repetitionSchema>;
export type NewEvent = z.output<typeof newEventSchema>;
export type SeriesScope = (typeof SERIES_SCOPES)[number];

function validateAllDayPeriod(
  event: Period,
  timeZone: string,
  context: z.RefinementCtx,
): void {
  for (const field of ['startsAt', 'endsAt'] as const) {
    const {date} = getTownTime(event[field], timeZone);
    if (getTownMidnight(date, timeZone).toISOString() === event[field])
      continue;
    addFieldIssue(
      context,
      [field],
      {code: 'invalid'},
      `${field} (${event[field]}) of an all-day event must be a midnight in ${timeZone}`,
    );
  }
}

function validateUntilDate(
  firstDate: string,
  untilDate: string,
  context: z.RefinementCtx,
): void {
  const path = ['repetition', 'untilDate'];
  const dayCount = getDayDifference(firstDate, untilDate);
  if (dayCount < 0) {
    addFieldIssue(
      context,
      path,
      {code: 'end_before_start'},
      `untilDate (${untilDate}) must not be before the first date (${firstDate})`,
    );
  } else if (dayCount > MAX_REPETITION_DAYS) {
    addFieldIssue(
      context,
      path,
      {code: 'period_too_long', limit: MAX_REPETITION_DAYS},
      `untilDate (${untilDate}) must be at most ${MAX_REPETITION_DAYS} days after the first date (${firstDate})`,
    );
  }
}

/** Returns `newEventSchema` with the rules that depend on the town's time zone. */
export function createNewEventSchema(timeZone: string) {
  return newEventSchema.superRefine((event, context) => {
    if (context.issues.length > 0) return;
    if (event.isAllDay) validateAllDayPeriod(event, timeZone, context);
    if (event.repetition)
      validateUntilDate(
        getTownTime(event.startsAt, timeZone).date,
        event.repetition.untilDate,
        context,
      );
  });
}

function getDayOfMonth(date: string): number {
  return Number(date.slice(8));
}

function isOccurrenceDate(
  date: string,
  firstDate: string,
  frequency: Repetition['frequency'],
): boolean {
  const weekCount = getDayDifference(firstDate, date) / 7;
  switch (frequency) {
    case 'weekly':
      return weekCount % 1 === 0;
    case 'fortnightly':
      return weekCount % 2 === 0;
    case 'monthly':
      return getDayOfMonth(date) === getDayOfMonth(firstDate);
    case 'monthlyByWeekday': {
      const position = Math.ceil(getDayOfMonth(firstDate) / 7);
      const isLastOfMonth = getDayOfMonth(addDaysToDate(date, 7)) <= 7;
      return (
        weekCount % 1 === 0 &&
        (position === 5
          ? isLastOfMonth
          : Math.ceil(getDayOfMonth(date) / 7) === position)
      );
    }
  }
}

/** Returns the town dates on which a series starts, beginning with `firstDate`. */
export function getOccurrenceDates(
  firstDate: string,
  {frequency, untilDate}: Repetition,
): string[] {
  const dayCount =
    Math.min(getDayDifference(firstDate, untilDate), MAX_REPETITION_DAYS) + 1;
  return Array.from({length: dayCount}, (_value, dayIndex) =>
    addDaysToDate(firstDate, dayIndex),
  ).filter(date => isOccurrenceDate(date, firstDate, frequency));
}

/** Moves `period` by whole days and keeps its wall-clock times, also across a daylight-saving transition. */
export function shiftPeriod(
  period: Period,
  dayCount: number,
  timeZone: string,
): Period {
  function shiftInstantMs(instant: string): number {
    const {date, time} = getTownTime(instant, timeZone);
    return getTownInstant(
      {date: addDaysToDate(date, dayCount), time},
      timeZone,
    ).getTime();
  }

  const startMs = shiftInstantMs(period.startsAt);
  const endMs = shiftInstantMs(period.endsAt);
  // A start in the skipped hour moves forward and can pass the end. The period then keeps its duration.
  const validEndMs =
    endMs > startMs
      ? endMs
      : startMs + Date.parse(period.endsAt) - Date.parse(period.startsAt);
  return {
    startsAt: new Date(startMs).toISOString(),
    endsAt: new Date(validEndMs).toISOString(),
  };
}
