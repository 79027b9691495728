import {
  MAX_WEEKLY_INTERVAL_COUNT,
  type OpeningSchedule,
} from '@townbell/domain/hours/openingHours';
import type {
  ImportIssue,
  ImportIssueCode,
} from '@townbell/domain/imports/importIssue';
import {addDaysToDate} from '@townbell/domain/time/calendarDate';
import {getTownTime} from '@townbell/domain/time/townTime';
import OpeningHoursRules from 'opening_hours';

import {createImportIssue, getErrorMessage} from '../importIssues';
import type {ParseContext} from '../parsing/parsedFile';
import {compactSchedule} from './compactSchedule';
import {type CalendarDay, evaluateDays, listDays} from './evaluateDays';

/** Counted from the last day of the previous month, this covers the next 12 months on each day of the current one. */
const PERIOD_DAY_COUNT = 399;
const WEEK_DAY_COUNT = 7;
const MAX_EXPRESSION_LENGTH = 1000;
/** The library's warnings that mean it has guessed what the expression says. */
const GUESS_WARNING_TYPES = new Set([
  'ambiguous_word',
  'interpreted_as_year',
  'vague',
]);
const SOLAR_EVENT = /sunrise|sunset|dawn|dusk/;

export interface HoursConversion {
  /** Empty, which means "Hours unknown", when there is a warning. */
  schedule: OpeningSchedule;
  warning: ImportIssue | null;
}

export type ConvertHours = (expression: string) => HoursConversion;

function evaluateRules(
  rules: OpeningHoursRules,
  startDate: string,
  period: CalendarDay[],
): OpeningSchedule | ImportIssueCode {
  const warningTypes = rules.getStructuredWarnings().map(({type}) => type);
  if (warningTypes.some(type => GUESS_WARNING_TYPES.has(type)))
    return 'hours_unreadable';
  if (SOLAR_EVENT.test(rules.prettifyValue())) return 'hours_indefinite';

  const days = evaluateDays(
    rules,
    startDate,
    rules.isWeekStable() ? period.slice(0, WEEK_DAY_COUNT) : period,
  );
  const intervals = days?.flatMap(day => day.intervals) ?? [];
  if (!days || intervals.length === 0) return 'hours_indefinite';
  // The library reads "9-5" as 09:00 to 05:00.
  if (
    warningTypes.includes('without_minutes') &&
    intervals.some(({opens, closes}) => closes < opens && opens < '12:00')
  ) {
    return 'hours_unreadable';
  }

  const schedule = compactSchedule(days);
  const isTooDetailed = [schedule, ...schedule.hoursExceptions].some(
    ({hours}) => hours.length > MAX_WEEKLY_INTERVAL_COUNT,
  );
  return isTooDetailed ? 'hours_unreadable' : schedule;
}

/**
 * Returns a memoized function that converts OpenStreetMap opening_hours expressions. Its results stay the same
 * throughout a calendar month. The library shifts times that the process's time zone skips for daylight saving,
 * which is why the parser process runs in UTC.
 */
export function createHoursConverter({town, now}: ParseContext): ConvertHours {
  const currentMonth = getTownTime(now, town.timeZone).date.slice(0, 7);
  const startDate = addDaysToDate(`${currentMonth}-01`, -1);
  const period = listDays(startDate, PERIOD_DAY_COUNT);
  const location = {
    lat: town.boundingBox.south,
    lon: town.boundingBox.west,
    address: {
      country_code: town.countryCode.toLowerCase(),
      state: town.regionName ?? '',
    },
  };

  function evaluateExpression(
    expression: string,
  ): OpeningSchedule | ImportIssueCode {
    if (expression.length > MAX_EXPRESSION_LENGTH) return 'hours_unreadable';
    try {
      return evaluateRules(
        new OpeningHoursRules(expression, location),
        startDate,
        period,
      );
    } catch (error) {
      // The library throws plain strings, without a code.
      return /no holidays|no public holiday|no school holiday/i.test(
        getErrorMessage(error),
      )
        ? 'hours_holidays_unknown'
        : 'hours_unreadable';
    }
  }

  const conversions = new Map<string, HoursConversion>();
  return expression => {
    let conversion = conversions.get(expression);
    if (!conversion) {
      const outcome = evaluateExpression(expression);
      conversion =
        typeof outcome === 'string'
          ? {
              schedule: {hours: [], hoursExceptions: []},
              warning: createImportIssue(outcome, {value: expression}),
            }
          : {schedule: outcome, warning: null};
      conversions.set(expression, conversion);
    }
    return conversion;
  };
}
