import {
  addDaysToDate,
  formatTimeOfDay,
  getWeekday,
} from '@townbell/domain/time/calendarDate';
import {MINUTES_PER_DAY, MS_PER_DAY} from '@townbell/domain/time/durations';
import type OpeningHoursRules from 'opening_hours';

import type {DayHours} from './compactSchedule';

/** Days evaluated on either side, so that no interval of the period is cut at its edge. */
const MARGIN_DAY_COUNT = 2;

export type CalendarDay = Omit<DayHours, 'intervals'>;

export function listDays(startDate: string, dayCount: number): CalendarDay[] {
  return Array.from({length: dayCount}, (_, index) => {
    const date = addDaysToDate(startDate, index);
    return {date, weekday: getWeekday(date)};
  });
}

function getLocalMidnight(date: string): Date {
  return new Date(`${date}T00:00`);
}

/** The library expresses wall-clock times as dates in the process's time zone. */
function getWallClockMinutes(time: Date, startDateMs: number): number {
  const dateMs = Date.UTC(time.getFullYear(), time.getMonth(), time.getDate());
  return (
    ((dateMs - startDateMs) / MS_PER_DAY) * MINUTES_PER_DAY +
    time.getHours() * 60 +
    time.getMinutes()
  );
}

/** Joins adjacent ranges, which the library reports apart when their comments differ. */
function mergeRanges(ranges: {start: number; end: number}[]) {
  const mergedRanges: typeof ranges = [];
  for (const range of ranges) {
    const previousRange = mergedRanges.at(-1);
    if (previousRange?.end === range.start) previousRange.end = range.end;
    else mergedRanges.push(range);
  }
  return mergedRanges;
}

/** Returns the hours of each of the consecutive `period` days, or null if the state is unknown at any time. */
export function evaluateDays(
  rules: OpeningHoursRules,
  startDate: string,
  period: CalendarDay[],
): DayHours[] | null {
  const openIntervals = rules.getOpenIntervals(
    getLocalMidnight(addDaysToDate(startDate, -MARGIN_DAY_COUNT)),
    getLocalMidnight(
      addDaysToDate(startDate, period.length + MARGIN_DAY_COUNT),
    ),
  );
  if (openIntervals.some(([, , isUnknown]) => isUnknown)) return null;

  const startDateMs = Date.parse(startDate);
  const ranges = openIntervals.map(([opensAt, closesAt]) => ({
    start: getWallClockMinutes(opensAt, startDateMs),
    end: getWallClockMinutes(closesAt, startDateMs),
  }));
  const days = period.map((day): DayHours => ({...day, intervals: []}));
  for (const {start, end} of mergeRanges(ranges)) {
    // A range below 24 hours belongs to its opening day. A longer one is split at each midnight.
    const isSplit = end - start >= MINUTES_PER_DAY;
    for (let partStart = start; partStart < end;) {
      const dayIndex = Math.floor(partStart / MINUTES_PER_DAY);
      const dayStart = dayIndex * MINUTES_PER_DAY;
      const partEnd = isSplit ? Math.min(end, dayStart + MINUTES_PER_DAY) : end;
      const closingMinute = partEnd - dayStart;
      days[dayIndex]?.intervals.push({
        opens: formatTimeOfDay(partStart - dayStart),
        closes: formatTimeOfDay(
          closingMinute > MINUTES_PER_DAY
            ? closingMinute - MINUTES_PER_DAY
            : closingMinute,
        ),
      });
      partStart = partEnd;
    }
  }
  return days;
}
