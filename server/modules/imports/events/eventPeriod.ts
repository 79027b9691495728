import {
  addDaysToDate,
  getDayDifference,
} from '@townbell/domain/time/calendarDate';
import {
  MS_PER_DAY,
  MS_PER_HOUR,
  MS_PER_SECOND,
} from '@townbell/domain/time/durations';
import {getTownMidnight} from '@townbell/domain/time/townTime';
import type {Period} from '@townbell/domain/validation/period';
import ICAL from 'ical.js';

import {createImportIssue, ImportError} from '../importIssues';
import type {AddWarning} from '../parsing/parsedFile';
import {
  type CalendarTime,
  getCalendarDate,
  getInstantMs,
  type ReadTimes,
} from './calendarTime';
import {readText} from './eventFields';

const DEFAULT_DURATION_MS = MS_PER_HOUR;

export interface EventTiming {
  start: CalendarTime;
  isAllDay: boolean;
  /** Whole days for an all-day event. */
  durationMs: number;
}

function readDurationMs(
  component: ICAL.Component,
  {start, isAllDay}: Omit<EventTiming, 'durationMs'>,
  readTimes: ReadTimes,
): number | null {
  const [end] = readTimes(component, 'dtend');
  if (end) {
    return isAllDay
      ? getDayDifference(getCalendarDate(start), getCalendarDate(end)) *
          MS_PER_DAY
      : getInstantMs(end) - getInstantMs(start);
  }
  const duration = component.getFirstPropertyValue('duration');
  return duration instanceof ICAL.Duration
    ? duration.toSeconds() * MS_PER_SECOND
    : null;
}

/** Reads the start and duration of an event, or of an occurrence that overrides one of `series`. */
export function readEventTiming(
  component: ICAL.Component,
  {readTimes, series}: {readTimes: ReadTimes; series?: EventTiming},
  addWarning: AddWarning,
): EventTiming {
  const start =
    readTimes(component, 'dtstart')[0] ??
    readTimes(component, 'recurrence-id')[0];
  if (!start)
    throw new ImportError('malformed_event', {detail: 'DTSTART is missing'});
  const isAllDay =
    start.wallClock.isDate ||
    readText([component], 'x-microsoft-cdo-alldayevent') === 'TRUE';
  const durationMs =
    readDurationMs(component, {start, isAllDay}, readTimes) ??
    series?.durationMs ??
    0;
  if (durationMs < 0) throw new ImportError('end_before_start');
  if (isAllDay)
    return {
      start,
      isAllDay,
      durationMs: Math.max(1, Math.ceil(durationMs / MS_PER_DAY)) * MS_PER_DAY,
    };
  if (durationMs === 0) addWarning(createImportIssue('end_missing'));
  return {start, isAllDay, durationMs: durationMs || DEFAULT_DURATION_MS};
}

export function getEventPeriod(
  {start, isAllDay, durationMs}: EventTiming,
  townTimeZone: string,
): Period {
  if (!isAllDay) {
    const startMs = getInstantMs(start);
    return {
      startsAt: new Date(startMs).toISOString(),
      endsAt: new Date(startMs + durationMs).toISOString(),
    };
  }
  const date = getCalendarDate(start);
  return {
    startsAt: getTownMidnight(date, townTimeZone).toISOString(),
    endsAt: getTownMidnight(
      addDaysToDate(date, durationMs / MS_PER_DAY),
      townTimeZone,
    ).toISOString(),
  };
}
