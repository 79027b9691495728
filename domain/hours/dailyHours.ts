import {addDaysToDate, getWeekday, parseTimeOfDay} from '../time/calendarDate';
import {getTownTime, type TownTime} from '../time/townTime';
import type {
  HoursException,
  OpeningHours,
  OpeningSchedule,
} from './openingHours';

const NEXT_OPENING_HORIZON_DAYS = 366;

/** Returns the last exception that covers `date`. */
export function findHoursException(
  {hoursExceptions}: OpeningSchedule,
  date: string,
): HoursException | undefined {
  return hoursExceptions.findLast(
    ({startDate, endDate}) => startDate <= date && date <= endDate,
  );
}

/** Returns the weekly hours that apply on `date`. */
function getEffectiveHours(
  schedule: OpeningSchedule,
  date: string,
): OpeningHours[] {
  // Most places have no exceptions, and the map evaluates every place within one frame.
  if (schedule.hoursExceptions.length === 0) return schedule.hours;
  return findHoursException(schedule, date)?.hours ?? schedule.hours;
}

/** Returns the intervals that begin on `date`, in order. */
export function getHoursOnDate(
  schedule: OpeningSchedule,
  date: string,
): OpeningHours[] {
  const weekday = getWeekday(date);
  return getEffectiveHours(schedule, date)
    .filter(interval => interval.weekday === weekday)
    .sort(
      (first, second) =>
        parseTimeOfDay(first.opens) - parseTimeOfDay(second.opens),
    );
}

/** A seasonal place has intervals only in its exceptions. A closure alone says nothing about other dates. */
export function hasKnownHours({
  hours,
  hoursExceptions,
}: OpeningSchedule): boolean {
  return (
    hours.length > 0 ||
    hoursExceptions.some(exception => exception.hours.length > 0)
  );
}

/** Returns the start of the next interval after `now`, or null when none begins within a year. */
export function getNextOpening(
  schedule: OpeningSchedule,
  now: Date,
  timeZone: string,
): TownTime | null {
  if (!hasKnownHours(schedule)) return null;
  const current = getTownTime(now, timeZone);
  for (
    let dayOffset = 0;
    dayOffset <= NEXT_OPENING_HORIZON_DAYS;
    dayOffset += 1
  ) {
    const date = addDaysToDate(current.date, dayOffset);
    const interval = getHoursOnDate(schedule, date).find(
      ({opens}) => dayOffset > 0 || opens > current.time,
    );
    if (interval) return {date, time: interval.opens};
  }
  return null;
}
