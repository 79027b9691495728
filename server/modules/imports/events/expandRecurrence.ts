import ICAL from 'ical.js';

import {ImportError} from '../importIssues';
import {type CalendarTime, getInstantMs} from './calendarTime';

const SUPPORTED_FREQUENCIES = new Set(['DAILY', 'WEEKLY', 'MONTHLY', 'YEARLY']);
const MAX_OCCURRENCE_COUNT = 1000;
/** Enough for a daily rule that started 50 years ago. */
const MAX_STEP_COUNT = 20_000;
const MAX_FILE_STEP_COUNT = 500_000;

/** Limits the work of all rules of one file together. */
export interface StepBudget {
  remainingStepCount: number;
}

export function createStepBudget(): StepBudget {
  return {remainingStepCount: MAX_FILE_STEP_COUNT};
}

interface ExpansionWindow {
  /** Earlier starts are not returned. */
  fromMs: number;
  untilMs: number;
}

function createUnsupportedError(rule: ICAL.Recur): ImportError {
  return new ImportError('recurrence_unsupported', {value: rule.toString()});
}

/** The library's iterator never returns from a rule without a match, such as 30 February. This one ends after `lastYear`. */
function createBoundedIterator(
  rule: ICAL.Recur,
  dtstart: ICAL.Time,
  lastYear: number,
  budget: StepBudget,
): ICAL.RecurIterator {
  let stepCount = 0;
  class BoundedIterator extends ICAL.RecurIterator {
    override check_contracting_rules(): boolean {
      stepCount += 1;
      budget.remainingStepCount -= 1;
      if (budget.remainingStepCount < 0)
        throw new ImportError('file_too_complex');
      if (stepCount > MAX_STEP_COUNT) throw createUnsupportedError(rule);
      return this.last.year > lastYear || super.check_contracting_rules();
    }
  }
  return new BoundedIterator({rule, dtstart});
}

/** Returns the last instant that UNTIL includes. A date includes that whole day. */
function getUntilMs(until: ICAL.Time, start: CalendarTime): number {
  if (until.zone === ICAL.Timezone.utcTimezone)
    return until.toJSDate().getTime();
  const endOfDay = ICAL.Time.fromDateTimeString(
    `${until.toString().slice(0, 10)}T23:59:59`,
  );
  return start.resolveInstant(until.isDate ? endOfDay : until);
}

/** Returns the starts of `rule` within `window`. Throws for a rule that repeats more often than a town calendar can show. */
export function expandRecurrence(
  rule: ICAL.Recur,
  start: CalendarTime,
  window: ExpansionWindow,
  budget: StepBudget,
): CalendarTime[] {
  if (!SUPPORTED_FREQUENCIES.has(rule.freq)) throw createUnsupportedError(rule);
  const untilMs = Math.min(
    window.untilMs,
    rule.until ? getUntilMs(rule.until, start) : Infinity,
  );
  if (untilMs < window.fromMs) return [];

  // The library would compare UNTIL with wall-clock times, so it is applied here.
  const openRule = rule.clone();
  openRule.until = null;
  const iterator = createBoundedIterator(
    openRule,
    start.wallClock,
    new Date(untilMs).getUTCFullYear() + 1,
    budget,
  );
  const firstYear = new Date(window.fromMs).getUTCFullYear() - 1;
  const starts: CalendarTime[] = [];
  for (;;) {
    // The library's types omit the null that ends the iteration.
    const wallClock = iterator.next() as ICAL.Time | null;
    if (!wallClock) return starts;
    if (wallClock.year < firstYear) continue;
    const occurrence = {...start, wallClock: wallClock.clone()};
    const startMs = getInstantMs(occurrence);
    if (startMs > untilMs) return starts;
    if (startMs >= window.fromMs) starts.push(occurrence);
    if (starts.length > MAX_OCCURRENCE_COUNT)
      throw createUnsupportedError(rule);
  }
}
