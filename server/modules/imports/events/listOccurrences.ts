import {MS_PER_DAY} from '@townbell/domain/time/durations';
import ICAL from 'ical.js';

import {ImportError} from '../importIssues';
import type {AddWarning} from '../parsing/parsedFile';
import {
  type CalendarTime,
  getCalendarDate,
  getInstantMs,
  type ReadTimes,
} from './calendarTime';
import {type EventTiming, readEventTiming} from './eventPeriod';
import {expandRecurrence, type StepBudget} from './expandRecurrence';

const EXPANSION_DAY_COUNT = 366;

interface Occurrence {
  /** The original start, which still identifies an occurrence after it is moved. Null for a single event. */
  key: string | null;
  timing: EventTiming;
  /** The occurrence's own component, if it has one. */
  override: ICAL.Component | null;
}

interface OccurrenceContext {
  readTimes: ReadTimes;
  stepBudget: StepBudget;
  now: Date;
}

function getOccurrenceKey(time: CalendarTime, isAllDay: boolean): string {
  const text = isAllDay
    ? getCalendarDate(time)
    : new Date(getInstantMs(time)).toISOString().slice(0, 16);
  return text.replace(/\D/g, '');
}

function listSeriesOccurrences(
  master: ICAL.Component,
  timing: EventTiming,
  {readTimes, stepBudget, now}: OccurrenceContext,
): Occurrence[] {
  const window = {
    fromMs: now.getTime() - timing.durationMs - MS_PER_DAY,
    untilMs: now.getTime() + EXPANSION_DAY_COUNT * MS_PER_DAY,
  };
  const ruleStarts = master
    .getAllProperties('rrule')
    .map(property => property.getFirstValue())
    .filter(rule => rule instanceof ICAL.Recur)
    .flatMap(rule => expandRecurrence(rule, timing.start, window, stepBudget));
  const excludedKeys = new Set(
    readTimes(master, 'exdate').map(time =>
      getOccurrenceKey(time, timing.isAllDay || time.wallClock.isDate),
    ),
  );
  return [timing.start, ...ruleStarts, ...readTimes(master, 'rdate')]
    .filter(start => !excludedKeys.has(getOccurrenceKey(start, true)))
    .map(start => ({
      key: getOccurrenceKey(start, timing.isAllDay),
      timing: {...timing, start},
      override: null,
    }))
    .filter(({key}) => !excludedKeys.has(key));
}

function readOverride(
  override: ICAL.Component,
  series: EventTiming | undefined,
  readTimes: ReadTimes,
  addWarning: AddWarning,
): Occurrence {
  const range = override
    .getFirstProperty('recurrence-id')
    ?.getParameter('range');
  if (typeof range === 'string')
    throw new ImportError('recurrence_unsupported', {value: `RANGE=${range}`});
  const timing = readEventTiming(override, {readTimes, series}, addWarning);
  const [originalStart = timing.start] = readTimes(override, 'recurrence-id');
  // Some producers name an occurrence of a timed series by its date alone.
  if (series && !series.isAllDay && originalStart.wallClock.isDate) {
    const {year, month, day} = originalStart.wallClock;
    const wallClock = Object.assign(series.start.wallClock.clone(), {
      year,
      month,
      day,
    });
    return {
      key: getOccurrenceKey({...series.start, wallClock}, false),
      timing,
      override,
    };
  }
  return {
    key: getOccurrenceKey(originalStart, (series ?? timing).isAllDay),
    timing,
    override,
  };
}

/** Returns the occurrences of an event, with recurrences expanded for 12 months. Some may already be over. */
export function listOccurrences(
  {
    master,
    overrides,
  }: {master: ICAL.Component | null; overrides: ICAL.Component[]},
  context: OccurrenceContext,
  addWarning: AddWarning,
): Occurrence[] {
  const timing = master
    ? readEventTiming(master, context, addWarning)
    : undefined;
  const isSeries =
    overrides.length > 0 ||
    ['rrule', 'rdate'].some(name => master?.hasProperty(name));
  if (timing && !isSeries) return [{key: null, timing, override: null}];

  const occurrences = [
    ...(master && timing ? listSeriesOccurrences(master, timing, context) : []),
    ...overrides.map(override =>
      readOverride(override, timing, context.readTimes, addWarning),
    ),
  ];
  return [
    ...new Map(
      occurrences.map(occurrence => [occurrence.key, occurrence]),
    ).values(),
  ];
}
