import {
  type HoursException,
  MAX_WEEKLY_INTERVAL_COUNT,
  type OpeningHours,
} from '@townbell/domain/hours/openingHours';
import {
  formatTimeOfDay,
  getWeekday,
  parseTimeOfDay,
} from '@townbell/domain/time/calendarDate';

export const WEEKDAYS = [1, 2, 3, 4, 5, 6, 7];
export const WORKDAYS = [1, 2, 3, 4, 5];
export const MAX_DAILY_INTERVAL_COUNT =
  MAX_WEEKLY_INTERVAL_COUNT / WEEKDAYS.length;

export type Interval = Pick<OpeningHours, 'opens' | 'closes'>;

export const DEFAULT_INTERVAL: Interval = {opens: '09:00', closes: '17:00'};
export const ALL_DAY_INTERVAL: Interval = {opens: '00:00', closes: '24:00'};

export function getIntervals(
  hours: readonly OpeningHours[],
  weekday: number,
): Interval[] {
  return hours
    .filter(row => row.weekday === weekday)
    .map(({opens, closes}) => ({opens, closes}));
}

/** Gives each of `weekdays` exactly `intervals`, and keeps the other days. */
export function setIntervals(
  hours: readonly OpeningHours[],
  weekdays: readonly number[],
  intervals: readonly Interval[],
): OpeningHours[] {
  return WEEKDAYS.flatMap(weekday =>
    (weekdays.includes(weekday) ? intervals : getIntervals(hours, weekday)).map(
      interval => ({weekday, ...interval}),
    ),
  );
}

/** Proposes an interval that starts one hour after the last one ends, and ends by midnight. */
export function getNextInterval(intervals: readonly Interval[]): Interval {
  const lastInterval = intervals.at(-1);
  if (!lastInterval) return DEFAULT_INTERVAL;
  const opensMinute = Math.min(
    parseTimeOfDay(lastInterval.closes) + 60,
    23 * 60,
  );
  const closesMinute = opensMinute + 3 * 60;
  return {
    opens: formatTimeOfDay(opensMinute),
    closes: closesMinute >= 24 * 60 ? '24:00' : formatTimeOfDay(closesMinute),
  };
}

/** Moves the start of `exception`. A one-day exception moves as a whole and keeps its intervals. */
export function setExceptionStart(
  exception: HoursException,
  startDate: string,
): HoursException {
  if (exception.startDate !== exception.endDate) {
    return {
      ...exception,
      startDate,
      endDate: exception.endDate < startDate ? startDate : exception.endDate,
    };
  }
  const intervals = getIntervals(
    exception.hours,
    getWeekday(exception.startDate),
  );
  return {
    ...exception,
    startDate,
    endDate: startDate,
    hours: setIntervals([], WEEKDAYS, intervals),
  };
}
