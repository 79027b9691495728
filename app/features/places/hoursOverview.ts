import {
  findHoursException,
  getHoursOnDate,
} from '@townbell/domain/hours/dailyHours';
import type {
  HoursException,
  OpeningHours,
  OpeningSchedule,
} from '@townbell/domain/hours/openingHours';
import {addDaysToDate} from '@townbell/domain/time/calendarDate';

const DAYS_PER_WEEK = 7;
const NOTICE_HORIZON_DAYS = 30;
const MAX_NOTICE_COUNT = 4;

export interface DayHours {
  date: string;
  intervals: OpeningHours[];
  isException: boolean;
}

function listDates(firstDate: string, dayCount: number): string[] {
  return Array.from({length: dayCount}, (_, dayOffset) =>
    addDaysToDate(firstDate, dayOffset),
  );
}

/** Returns the hours of the seven days that begin with `today`. */
export function getWeekHours(
  schedule: OpeningSchedule,
  today: string,
): DayHours[] {
  return listDates(today, DAYS_PER_WEEK).map(date => ({
    date,
    intervals: getHoursOnDate(schedule, date),
    isException: findHoursException(schedule, date) !== undefined,
  }));
}

/** Returns the first exceptions that take effect within 30 days from `today`, in the order in which they do. */
export function getUpcomingExceptions(
  schedule: OpeningSchedule,
  today: string,
): HoursException[] {
  const exceptions = listDates(today, NOTICE_HORIZON_DAYS).flatMap(
    date => findHoursException(schedule, date) ?? [],
  );
  return [...new Set(exceptions)].slice(0, MAX_NOTICE_COUNT);
}

export function isAllDay({opens, closes}: OpeningHours): boolean {
  return opens === '00:00' && (closes === '24:00' || closes === '00:00');
}
